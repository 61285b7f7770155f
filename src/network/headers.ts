import { base64 } from '@scure/base';
import { strToU8 } from 'fflate';
import { UserError } from '../i18n/user-error';
import type { HttpHeader } from '../platform/network';

export function findHeader(headers: HttpHeader[], lowercaseName: string): string | undefined {
  return headers.find(([name]) => name.toLowerCase() === lowercaseName)?.[1];
}

/** Adds the header unless headers has one of that name. */
export function addDefaultHeader(headers: HttpHeader[], name: string, value: string): HttpHeader[] {
  return findHeader(headers, name.toLowerCase()) === undefined
    ? [...headers, [name, value]]
    : headers;
}

export function encodeBasicCredentials(username: string, password: string): string {
  return base64.encode(strToU8(`${username}:${password}`));
}

/** A line break in a value would add a header of its own. */
export function validateHeaders(headers: HttpHeader[]): void {
  for (const [name, value] of headers) {
    if (!/^[\w!#$%&'*+.^`|~-]+$/.test(name)) {
      throw new UserError('network.error.headerName', { name });
    }
    if (/[^\t\x20-\x7e\x80-\uffff]/.test(value)) {
      throw new UserError('network.error.headerValue', { name });
    }
  }
}

/** Reads Retry-After as seconds or as a date. */
export function readRetryDelayMs(headers: HttpHeader[], epochMs: number): number | undefined {
  const value = findHeader(headers, 'retry-after')?.trim() ?? '';
  const delayMs = /^\d+(\.\d+)?$/.test(value) ? Number(value) * 1000 : Date.parse(value) - epochMs;
  return Number.isNaN(delayMs) ? undefined : Math.max(0, delayMs);
}

/** Returns the target of the Link header's `rel="next"`. */
export function findNextLink(headers: HttpHeader[]): string | undefined {
  const links = headers
    .filter(([name]) => name === 'link')
    .flatMap(([, value]) => [...value.matchAll(/<([^<>]*)>([^<]*)/g)]);
  return links.find(([, , attributes]) => /rel="?(\w+ )*next\b/i.test(attributes ?? ''))?.[1];
}
