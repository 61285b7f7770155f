import { PlatformError } from '../../../src/platform/platform-error';

/** Maps a Node network error to the code that the phone reports. */
export function convertNetworkError(error: unknown): PlatformError {
  if (error instanceof PlatformError) {
    return error;
  }
  const { code = '', message } = error as NodeJS.ErrnoException;
  if (code === 'ABORT_ERR') {
    return new PlatformError('CANCELLED', message);
  }
  if (code === 'ENOTFOUND' || code === 'EAI_AGAIN') {
    return new PlatformError('HOST_NOT_FOUND', message);
  }
  return new PlatformError(
    /CERT|TLS|SSL|EPROTO|SIGNATURE/.test(code) ? 'TLS_FAILED' : 'CONNECTION_FAILED',
    message,
  );
}

export function createTimeoutError(): PlatformError {
  return new PlatformError('NETWORK_TIMEOUT', 'timeoutMs elapsed.');
}
