import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base64, hex } from '@scure/base';
import { strToU8 } from 'fflate';
import { findHeader } from '../../network/headers';
import { parseUrl } from '../../network/url';
import type { HttpHeader } from '../../platform/network';
import type { ServiceRequest } from '../requests/build-request';
import { hashText, sortPairs } from './aws-signature';

interface SigningOptions {
  secret: string;
  /** Unix milliseconds. */
  timestamp: string;
  nonce: string;
}

export function createSwitchBotHeaders({
  token,
  secret,
  timestamp,
  nonce,
}: SigningOptions & { token: string }): HttpHeader[] {
  const signature = hmac(sha256, strToU8(secret), strToU8(token + timestamp + nonce));
  return [
    ['Authorization', token],
    ['t', timestamp],
    ['nonce', nonce],
    ['sign', base64.encode(signature)],
  ];
}

export function createTuyaHeaders(
  { method, url, headers, body }: ServiceRequest,
  options: SigningOptions & { clientId: string; accessToken?: string },
): HttpHeader[] {
  const { clientId, secret, timestamp, nonce } = options;
  const { pathname, searchParams } = parseUrl(url);
  const accessToken = pathname.startsWith('/v1.0/token') ? '' : (options.accessToken ?? '');
  const query = sortPairs([...searchParams])
    .map((pair) => pair.join('='))
    .join('&');
  const signedHeaderNames = findHeader(headers, 'signature-headers')?.split(':') ?? [];
  const stringToSign = [
    method,
    hashText(body?.type === 'text' ? body.text : ''),
    signedHeaderNames.map((name) => `${name}:${findHeader(headers, name)}\n`).join(''),
    pathname + (query && `?${query}`),
  ].join('\n');
  const message = clientId + accessToken + timestamp + nonce + stringToSign;
  const tuyaHeaders: HttpHeader[] = [
    ['client_id', clientId],
    ['t', timestamp],
    ['nonce', nonce],
    ['sign_method', 'HMAC-SHA256'],
    ['sign', hex.encode(hmac(sha256, strToU8(secret), strToU8(message))).toUpperCase()],
  ];
  return accessToken ? [...tuyaHeaders, ['access_token', accessToken]] : tuyaHeaders;
}
