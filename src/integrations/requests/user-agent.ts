import { findHeader } from '../../network/headers';
import type { HttpHeader } from '../../platform/network';

/** Several services require a User-Agent that identifies the client. */
export function setUserAgent(headers: HttpHeader[], connectorId: string): HttpHeader[] {
  return [
    ...headers.filter(([name]) => name.toLowerCase() !== 'user-agent'),
    ['User-Agent', `Tapwren (${connectorId})`],
  ];
}

export function readConnectorId(headers: HttpHeader[]): string | undefined {
  return /^Tapwren \((\w+)\)$/.exec(findHeader(headers, 'user-agent') ?? '')?.[1];
}
