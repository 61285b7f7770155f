import { UserError } from '../i18n/user-error';
import { getErrorCode } from '../platform/platform-error';

const NETWORK_ERROR_CODES = [
  'HOST_NOT_FOUND',
  'CONNECTION_FAILED',
  'NETWORK_TIMEOUT',
  'TLS_FAILED',
  'RESPONSE_TOO_LARGE',
] as const;
export type NetworkErrorCode = (typeof NETWORK_ERROR_CODES)[number];

/** No response arrived. The message names the host only, because a URL can hold a token. */
export class NetworkError extends UserError {
  constructor(
    readonly code: NetworkErrorCode,
    host: string,
  ) {
    super(`network.error.${code}`, { host });
  }
}

/** Turns a platform's network rejection into a NetworkError for host. */
export async function nameHostOnFailure<Result>(
  host: string,
  pending: Promise<Result>,
): Promise<Result> {
  try {
    return await pending;
  } catch (error) {
    const code = NETWORK_ERROR_CODES.find((candidate) => candidate === getErrorCode(error));
    throw code ? new NetworkError(code, host) : error;
  }
}
