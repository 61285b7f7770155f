import { md5 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';
import { strToU8 } from 'fflate';
import { parseUrl } from '../../network/url';

export interface DigestOptions {
  /** The WWW-Authenticate header of the server's 401 response. */
  challenge: string;
  method: string;
  url: string;
  username: string;
  password: string;
  clientNonce: string;
}

/** RFC 7616 with qop=auth. Each challenge answers one request, so the nonce count is always 1. */
export function createDigestAuthorization(options: DigestOptions): string {
  const { challenge, method, username, password, clientNonce } = options;
  const {
    realm,
    nonce,
    opaque,
    algorithm = 'MD5',
  } = Object.fromEntries(
    [...challenge.matchAll(/(\w+)=(?:"([^"]*)"|([^\s,]+))/g)].map(
      ([, name = '', quoted, plain]) => [name, quoted ?? plain],
    ),
  );
  const hashFunction = algorithm.toUpperCase() === 'SHA-256' ? sha256 : md5;
  const hashParts = (...parts: unknown[]): string =>
    hex.encode(hashFunction(strToU8(parts.join(':'))));
  const { pathname, search } = parseUrl(options.url);
  const uri = pathname + search;
  const nonceCount = '00000001';
  const response = hashParts(
    hashParts(username, realm, password),
    nonce,
    nonceCount,
    clientNonce,
    'auth',
    hashParts(method, uri),
  );
  const quotedFields = Object.entries({
    username,
    realm,
    uri,
    nonce,
    cnonce: clientNonce,
    response,
    opaque,
  })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}`);
  return `Digest ${quotedFields.join(', ')}, algorithm=${algorithm}, qop=auth, nc=${nonceCount}`;
}
