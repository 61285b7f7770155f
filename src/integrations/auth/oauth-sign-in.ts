import { sha256 } from '@noble/hashes/sha2.js';
import { base64urlnopad } from '@scure/base';
import { strToU8 } from 'fflate';
import { UserError } from '../../i18n/user-error';
import { appendQuery, parseUrl } from '../../network/url';
import type { Token } from '../connection-store';
import type { OAuthSettings } from '../connector-schema';
import type { ConnectorSession } from '../connector-session';
import { renderAddress } from '../requests/address';
import { renderObject } from '../requests/template';
import { requestOAuthToken } from './tokens';

/** Fixed, because most providers compare the registered redirect address exactly. */
export const REDIRECT_PORT = 53682;

/** Shows the provider's page at url and resolves to the address that it redirects to. */
export type Authorizer = (url: string) => Promise<string>;

/** A WebView intercepts its redirect. For the system browser, the app listens on this address. */
export function getRedirectUri({ usesSystemBrowser }: OAuthSettings): string {
  return `http://${usesSystemBrowser ? '127.0.0.1' : 'localhost'}:${REDIRECT_PORT}/`;
}

/** RFC 7636, method S256. */
export function createCodeChallenge(codeVerifier: string): string {
  return base64urlnopad.encode(sha256(strToU8(codeVerifier)));
}

/** The authorization code grant with PKCE. */
export async function signInWithOAuth(
  session: ConnectorSession,
  auth: OAuthSettings,
  authorize: Authorizer,
): Promise<Token> {
  const createRandomText = (): string =>
    base64urlnopad.encode(session.services.platform.random.getRandomBytes(32));
  const codeVerifier = createRandomText();
  const state = createRandomText();
  const scope = session.createScope();
  const query = renderObject(
    {
      response_type: 'code',
      client_id: '{clientId}',
      redirect_uri: getRedirectUri(auth),
      ...(auth.scope && { scope: auth.scope }),
      ...auth.authorizeQuery,
      state,
      code_challenge: createCodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
    },
    scope,
  );
  const url = appendQuery(renderAddress(auth.authorizeUrl, scope), Object.entries(query));
  const result = parseUrl(await authorize(url)).searchParams;
  const code = result.get('code');
  const service = session.connector.name;
  if (result.get('state') !== state) {
    throw new UserError('integrations.error.signInMismatch', { service });
  }
  if (!code) {
    const reason = result.get('error_description') ?? result.get('error') ?? '';
    throw new UserError('integrations.error.signInDenied', { service, reason });
  }
  const grant = {
    grant_type: 'authorization_code',
    code: '{code}',
    code_verifier: '{codeVerifier}',
    redirect_uri: getRedirectUri(auth),
  };
  return requestOAuthToken(session, auth, grant, { code, codeVerifier });
}
