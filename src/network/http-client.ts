import { UserError } from '../i18n/user-error';
import type { Clock } from '../platform/core';
import type {
  HttpHeader,
  HttpRequest,
  HttpResponse,
  HttpTransport,
  ProgressListener,
} from '../platform/network';
import type { CookieJars } from './cookie-jars';
import {
  addDefaultHeader,
  encodeBasicCredentials,
  findHeader,
  readRetryDelayMs,
  validateHeaders,
} from './headers';
import { nameHostOnFailure, NetworkError } from './network-error';
import { parseUrl, resolveUrl, type ParsedUrl } from './url';

const MAX_REDIRECT_COUNT = 10;
const MAX_RETRY_DELAY_MS = 60_000;
const REDIRECT_STATUS_CODES = [301, 302, 303, 307, 308];
const RETRY_STATUS_CODES = [408, 429, 502, 503, 504];
const IDEMPOTENT_METHODS = ['GET', 'HEAD', 'OPTIONS', 'PUT', 'DELETE'];
/** Any other header may be a credential, so it stays with the origin that it was written for. */
const CROSS_ORIGIN_HEADER_NAMES = ['accept', 'accept-language', 'range', 'user-agent'];

export interface ClientRequest extends HttpRequest {
  /** true by default. */
  followsRedirects?: boolean;
  /** Further attempts after a connection failure or a busy server, for idempotent methods only. */
  retryCount?: number;
  /** Requests with the same name share cookies. Without one, no cookie is kept. */
  cookieJarName?: string;
  onProgress?: ProgressListener;
}

export interface ClientResponse extends HttpResponse {
  /** The address after redirects. */
  url: string;
}

/** Removes what belongs to the request's origin, for an address that another origin serves. */
export function redirectRequest(request: ClientRequest, url: string): ClientRequest {
  if (parseUrl(url).origin === parseUrl(request.url).origin) {
    return { ...request, url };
  }
  const headers = request.headers.filter(([name]) =>
    CROSS_ORIGIN_HEADER_NAMES.includes(name.toLowerCase()),
  );
  const isSameHost = parseUrl(url).hostname === parseUrl(request.url).hostname;
  return {
    ...request,
    url,
    headers,
    trustedFingerprint: isSameHost ? request.trustedFingerprint : undefined,
  };
}

function followRedirect(
  request: ClientRequest,
  statusCode: number,
  location: string,
): ClientRequest {
  const url = resolveUrl(location, request.url);
  const redirected = redirectRequest(request, url);
  const becomesGet =
    statusCode === 303 ? request.method !== 'HEAD' : statusCode <= 302 && request.method === 'POST';
  if (becomesGet) {
    const headers = redirected.headers.filter(
      ([name]) => !name.toLowerCase().startsWith('content-'),
    );
    return { ...redirected, method: 'GET', headers, body: undefined };
  }
  if (request.body && parseUrl(url).origin !== parseUrl(request.url).origin) {
    throw new UserError('network.error.bodyRedirected', { host: parseUrl(url).host });
  }
  return redirected;
}

/** Moves `user:password@` from the address to an Authorization header. */
function extractCredentials(url: ParsedUrl, headers: HttpHeader[]): HttpHeader[] {
  if (url.username === '' && url.password === '') {
    return headers;
  }
  const credentials = encodeBasicCredentials(
    decodeURIComponent(url.username),
    decodeURIComponent(url.password),
  );
  url.username = url.password = '';
  return addDefaultHeader(headers, 'Authorization', `Basic ${credentials}`);
}

/** Adds redirects, cookies and retries to the transport. Every outside request goes through it. */
export class HttpClient {
  constructor(
    private readonly transport: HttpTransport,
    private readonly clock: Clock,
    private readonly cookieJars: CookieJars,
  ) {}

  /** Resolves for any status code. Rejects with a NetworkError when no response arrived. */
  async sendRequest(clientRequest: ClientRequest, signal?: AbortSignal): Promise<ClientResponse> {
    const url = parseUrl(clientRequest.url);
    const headers = extractCredentials(url, clientRequest.headers);
    let request: ClientRequest = { ...clientRequest, url: url.href, headers };
    validateHeaders(headers);
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
      const response = await this.sendWithRetries(request, signal);
      const location = REDIRECT_STATUS_CODES.includes(response.statusCode)
        ? findHeader(response.headers, 'location')
        : undefined;
      if (location === undefined || request.followsRedirects === false) {
        return { ...response, url: request.url };
      }
      request = followRedirect(request, response.statusCode, location);
    }
    throw new UserError('network.error.tooManyRedirects', {
      host: url.host,
      limit: MAX_REDIRECT_COUNT,
    });
  }

  private async sendWithRetries(
    request: ClientRequest,
    signal?: AbortSignal,
  ): Promise<HttpResponse> {
    const retryCount = IDEMPOTENT_METHODS.includes(request.method) ? (request.retryCount ?? 0) : 0;
    for (let attemptIndex = 0; attemptIndex < retryCount; attemptIndex++) {
      let delayMs = Math.min(1000 * 2 ** attemptIndex, MAX_RETRY_DELAY_MS);
      try {
        const response = await this.sendOnce(request, signal);
        delayMs = readRetryDelayMs(response.headers, this.clock.getEpochMs()) ?? delayMs;
        if (!RETRY_STATUS_CODES.includes(response.statusCode) || delayMs > MAX_RETRY_DELAY_MS) {
          return response;
        }
      } catch (error) {
        if (!(error instanceof NetworkError && error.code === 'CONNECTION_FAILED')) {
          throw error;
        }
      }
      await this.clock.sleep(delayMs, signal);
    }
    return this.sendOnce(request, signal);
  }

  private async sendOnce(
    { followsRedirects, retryCount, cookieJarName, onProgress, ...request }: ClientRequest,
    signal?: AbortSignal,
  ): Promise<HttpResponse> {
    const url = parseUrl(request.url);
    const cookies = cookieJarName ? await this.cookieJars.getCookieHeader(cookieJarName, url) : '';
    const headers = addDefaultHeader(
      cookies ? addDefaultHeader(request.headers, 'Cookie', cookies) : request.headers,
      'User-Agent',
      'Tapwren',
    );
    const response = await nameHostOnFailure(
      url.host,
      this.transport.sendRequest({ ...request, headers }, signal, onProgress),
    );
    if (cookieJarName) {
      await this.cookieJars.storeCookies(cookieJarName, url, response.headers);
    }
    return response;
  }
}
