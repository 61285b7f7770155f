import { base64, base64urlnopad } from '@scure/base';
import { strToU8 } from 'fflate';
import { UserError } from '../../i18n/user-error';
import type { Platform } from '../../platform/platform';
import type { OAuthSettings } from '../connector-schema';

export interface ServiceAccount {
  email: string;
  /** PKCS #8, as Base64. */
  privateKey: string;
}

const ASSERTION_LIFETIME_SECONDS = 3600;
const PEM_PATTERN = /^-----BEGIN PRIVATE KEY-----([\w+/=\s]+)-----END PRIVATE KEY-----/;

/** Reads Google's key file. Its token_uri is ignored, so that no file can choose the host. */
export function parseServiceAccount(keyFileText: string): ServiceAccount {
  try {
    const keyFile = JSON.parse(keyFileText) as { client_email: string; private_key: string };
    const privateKey = PEM_PATTERN.exec(keyFile.private_key)![1]!.replace(/\s/g, '');
    return { email: keyFile.client_email.trim(), privateKey };
  } catch {
    throw new UserError('platformError.INVALID_RSA_KEY');
  }
}

/** The signed JWT of RFC 7523 that the token endpoint exchanges for an access token. */
export async function createAssertion(
  { clock, signIn }: Platform,
  { email, privateKey }: ServiceAccount,
  { scope, tokenUrl }: OAuthSettings,
): Promise<string> {
  const issuedAt = Math.floor(clock.getEpochMs() / 1000);
  const claims = {
    iss: email,
    scope,
    aud: tokenUrl,
    iat: issuedAt,
    exp: issuedAt + ASSERTION_LIFETIME_SECONDS,
  };
  const signedText = [{ alg: 'RS256', typ: 'JWT' }, claims]
    .map((part) => base64urlnopad.encode(strToU8(JSON.stringify(part))))
    .join('.');
  const signature = await signIn.signRs256(privateKey, signedText);
  return `${signedText}.${base64urlnopad.encode(base64.decode(signature))}`;
}
