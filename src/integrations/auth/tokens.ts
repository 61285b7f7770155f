import { UserError } from '../../i18n/user-error';
import { convertToText, readNumber } from '../../macro/values/conversion';
import type { Value, ValueObject } from '../../macro/values/value';
import type { Token } from '../connection-store';
import type { Auth, OAuthSettings, SavingRequest } from '../connector-schema';
import type { ConnectorSession } from '../connector-session';
import { readPath } from '../responses/response-path';
import { createAssertion } from './service-account';

const TUYA_EXCHANGE: SavingRequest = {
  request: 'GET /v1.0/token?grant_type=1',
  save: {
    accessToken: ['result.access_token', 'access-token'],
    expiresInSeconds: ['result.expire_time', 7200],
  },
};

/** The request that turns the connection's fields into a token, for the auth types that have one. */
export function findExchange(auth: Auth): SavingRequest | undefined {
  if (auth.type === 'tuya') {
    return TUYA_EXCHANGE;
  }
  return auth.type === 'tokenExchange' ? auth.exchange : undefined;
}

function getExpiryMs(session: ConnectorSession, lifetimeSeconds: Value = null): number | undefined {
  const seconds = readNumber(lifetimeSeconds);
  return seconds ? session.services.platform.clock.getEpochMs() + seconds * 1000 : undefined;
}

/** Posts a grant to the token endpoint. grant holds templates; values fills their placeholders. */
export async function requestOAuthToken(
  session: ConnectorSession,
  auth: OAuthSettings,
  grant: Record<string, string>,
  values: ValueObject,
): Promise<Token> {
  const { body } = await session.sendTokenRequest(
    {
      request: `POST ${auth.tokenUrl}`,
      headers: { Accept: 'application/json' },
      form: {
        ...grant,
        client_id: '{clientId}',
        ...(!auth.usesBasicClientAuth && { client_secret: '{clientSecret}' }),
      },
      errors: { when: [{ path: 'error' }] },
    },
    values,
    auth.usesBasicClientAuth
      ? { type: 'basic', username: '{clientId}', password: '{clientSecret}' }
      : { type: 'none' },
  );
  const accessToken = readPath(body, 'access_token');
  if (typeof accessToken !== 'string') {
    throw new UserError('integrations.error.unexpectedResponse', {
      service: session.connector.name,
    });
  }
  return {
    values: { accessToken },
    // A provider that does not rotate refresh tokens sends none with a refreshed access token.
    refreshToken:
      convertToText(readPath(body, 'refresh_token') ?? values.refreshToken ?? '') || undefined,
    expiresAtMs: getExpiryMs(session, readPath(body, 'expires_in')),
  };
}

/** Gets a new token without the user. Returns undefined when only signing in again can give one. */
export async function renewToken(session: ConnectorSession): Promise<Token | undefined> {
  const { auth } = session.connector;
  const { serviceAccount } = session.connection;
  if (auth.type === 'oauth2' && serviceAccount) {
    const assertion = await createAssertion(session.services.platform, serviceAccount, auth);
    const grant = {
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion: '{assertion}',
    };
    return requestOAuthToken(session, auth, grant, { assertion });
  }
  if (auth.type === 'oauth2') {
    const refreshToken = session.connection.token?.refreshToken;
    const grant = { grant_type: 'refresh_token', refresh_token: '{refreshToken}' };
    return refreshToken ? requestOAuthToken(session, auth, grant, { refreshToken }) : undefined;
  }
  const exchange = findExchange(auth);
  if (!exchange) {
    return undefined;
  }
  const response = await session.sendTokenRequest(exchange, {}, auth);
  const { expiresInSeconds, ...values } = session.extractSavedValues(response, exchange);
  return { values, expiresAtMs: getExpiryMs(session, expiresInSeconds) };
}
