import { translate } from '../i18n/i18n';
import type { ServerResponse } from '../platform/server';

const COMMON_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'; sandbox",
  'referrer-policy': 'same-origin',
  'x-content-type-options': 'nosniff',
};

const ERROR_STATUSES = {
  invalidRequest: 400,
  missingPin: 401,
  wrongPin: 401,
  foreignHost: 403,
  foreignOrigin: 403,
  notFound: 404,
  macroNotFound: 404,
  runNotFound: 404,
  webhookNotFound: 404,
  methodNotAllowed: 405,
  skipped: 409,
  lockedOut: 429,
  tooManyRuns: 429,
  internalError: 500,
} as const;

export type ApiErrorCode = keyof typeof ERROR_STATUSES;

/** Ends a request with the status of code. The message is written for the user. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message = translate(`server.api.${code}`),
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** headers have lowercase names, and replace the defaults. */
export function buildResponse(
  status: number,
  mediaType: string,
  body: string,
  headers: Record<string, string> = {},
): ServerResponse {
  return {
    status,
    headers: { ...COMMON_HEADERS, 'content-type': `${mediaType}; charset=utf-8`, ...headers },
    body,
  };
}

export function buildJsonResponse(
  status: number,
  body: unknown,
  headers?: Record<string, string>,
): ServerResponse {
  return buildResponse(status, 'application/json', `${JSON.stringify(body)}\n`, headers);
}

export function buildErrorResponse({ code, message, headers }: ApiError): ServerResponse {
  return buildJsonResponse(ERROR_STATUSES[code], { error: code, message }, headers);
}
