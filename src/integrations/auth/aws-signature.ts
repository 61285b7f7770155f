import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';
import { strToU8 } from 'fflate';
import { encodeUrlComponent, parseUrl } from '../../network/url';
import type { HttpHeader } from '../../platform/network';
import type { ServiceRequest } from '../requests/build-request';

export interface AwsSigningOptions {
  accessKeyId: string;
  secretAccessKey: string;
  region: string;
  service: string;
  epochMs: number;
}

export function hashText(text: string): string {
  return hex.encode(sha256(strToU8(text)));
}

/** RFC 3986: everything but unreserved characters. */
function encodeStrictly(text: string): string {
  return encodeUrlComponent(text).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

export function sortPairs(pairs: [string, string][]): [string, string][] {
  const getSortKey = ([name, value]: [string, string]): string => `${name}\0${value}`;
  return [...pairs].sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
}

/** Signature Version 4. A streamed file is sent as an unsigned payload, which S3 accepts. */
export function signAwsRequest(
  request: ServiceRequest,
  { accessKeyId, secretAccessKey, region, service, epochMs }: AwsSigningOptions,
): ServiceRequest {
  const { method, body = { type: 'text', text: '' } } = request;
  const url = parseUrl(request.url);
  const isS3 = service === 's3';
  const timestamp = new Date(epochMs).toISOString().replace(/[-:]|\.\d+/g, '');
  const scopeParts = [timestamp.slice(0, 8), region, service, 'aws4_request'];
  const payloadHash = body.type === 'text' ? hashText(body.text) : 'UNSIGNED-PAYLOAD';
  const headers: HttpHeader[] = [...request.headers, ['X-Amz-Date', timestamp]];
  if (isS3) {
    headers.push(['X-Amz-Content-Sha256', payloadHash]);
  }
  // The transport may add a charset to Content-Type, so that header stays unsigned.
  const signedHeaders = sortPairs(
    [...headers, ['host', url.host] as HttpHeader]
      .map(([name, value]): HttpHeader => [name.toLowerCase(), value.trim().replace(/ +/g, ' ')])
      .filter(([name]) => name !== 'content-type'),
  );
  const signedNames = signedHeaders.map(([name]) => name).join(';');
  const segments = url.pathname.split('/').map((part) => encodeStrictly(decodeURIComponent(part)));
  const query = sortPairs(
    [...url.searchParams].map(([name, value]) => [encodeStrictly(name), encodeStrictly(value)]),
  )
    .map((pair) => pair.join('='))
    .join('&');
  const canonicalRequest = [
    method,
    (isS3 ? segments : segments.map(encodeStrictly)).join('/'),
    query,
    ...signedHeaders.map((header) => header.join(':')),
    '',
    signedNames,
    payloadHash,
  ].join('\n');
  const scope = scopeParts.join('/');
  const stringToSign = ['AWS4-HMAC-SHA256', timestamp, scope, hashText(canonicalRequest)].join(
    '\n',
  );
  const signature = [...scopeParts, stringToSign].reduce<Uint8Array>(
    (key, text) => hmac(sha256, key, strToU8(text)),
    strToU8(`AWS4${secretAccessKey}`),
  );
  headers.push([
    'Authorization',
    `AWS4-HMAC-SHA256 Credential=${accessKeyId}/${scope}, SignedHeaders=${signedNames}, Signature=${hex.encode(signature)}`,
  ]);
  return { ...request, url: url.origin + segments.join('/') + (query && `?${query}`), headers };
}
