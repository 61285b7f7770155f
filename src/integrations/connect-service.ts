import { mapValues } from 'es-toolkit';
import { translate } from '../i18n/i18n';
import { getErrorMessage, UserError } from '../i18n/user-error';
import type { Macro } from '../macro/macro';
import { convertToText } from '../macro/values/conversion';
import { NetworkError } from '../network/network-error';
import { parseUrl } from '../network/url';
import type { BackgroundService } from '../runtime/background-service';
import { REDIRECT_PORT, signInWithOAuth, type Authorizer } from './auth/oauth-sign-in';
import type { Connection } from './connection-store';
import { getConnectorId, type Credentials } from './connector';
import type { Connector, SavingRequest } from './connector-schema';
import {
  ConnectorSession,
  DEFAULT_TIMEOUT_SECONDS,
  type SessionServices,
} from './connector-session';
import { renderAddress } from './requests/address';
import { readSourcePath } from './responses/read-response';
import { ServiceError } from './service-error';

export interface ConnectAttempt {
  services: SessionServices;
  connector: Connector;
  /** Receives the token and the approved certificate. */
  connection: Connection;
  signal: AbortSignal;
  authorize: Authorizer;
  approveCertificate(host: string, fingerprint: string): Promise<boolean>;
}

/** Sends the connector's test request, and returns the name of the account where it has one. */
export async function testConnection(session: ConnectorSession): Promise<string | undefined> {
  const { test } = session.connector;
  if (!test) {
    return undefined;
  }
  const response = await session.sendRequest(test);
  const account = test.account === undefined ? undefined : readSourcePath(response, test.account);
  return account ? convertToText(account) : undefined;
}

function createSession({
  services,
  connector,
  connection,
  signal,
}: ConnectAttempt): ConnectorSession {
  return new ConnectorSession(services, connector, connection, { signal });
}

/** Offers to pin the certificate when the user's own server fails verification, and tries again. */
async function withCertificateApproval<Result>(
  attempt: ConnectAttempt,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  const { services, connector, connection } = attempt;
  try {
    return await sendRequest();
  } catch (error) {
    const isOwnServer = /^(https:\/\/)?\{/.test(connector.baseUrl);
    if (!(error instanceof NetworkError && error.code === 'TLS_FAILED' && isOwnServer)) {
      throw error;
    }
    const origin = /^(https:\/\/)?[^/]+/.exec(connector.baseUrl)![0];
    const url = parseUrl(renderAddress(origin, createSession(attempt).createScope()));
    const fingerprint = await services.platform.sockets.readFingerprint({
      host: url.hostname,
      port: Number(url.port) || 443,
      timeoutMs: DEFAULT_TIMEOUT_SECONDS * 1000,
    });
    if (!(await attempt.approveCertificate(url.host, fingerprint))) {
      throw new UserError('integrations.error.certificateDeclined', { host: url.host });
    }
    connection.trustedFingerprint = fingerprint;
    return sendRequest();
  }
}

/** Signs in where that is needed, tests the connection, and saves it only when the test passes. */
export async function connectService(attempt: ConnectAttempt): Promise<void> {
  const { services, connector, connection } = attempt;
  const session = createSession(attempt);
  if (connector.auth.type === 'oauth2' && !connection.serviceAccount) {
    connection.token = await signInWithOAuth(session, connector.auth, attempt.authorize);
  }
  const accountName = await withCertificateApproval(attempt, () => testConnection(session));
  if (!attempt.signal.aborted) {
    await services.connections.saveConnection(connector.id, connection, accountName);
  }
}

/** Returns the fields that a device hands out after its button was pressed. */
export async function pairDevice(
  attempt: ConnectAttempt,
  pairing: SavingRequest,
): Promise<Credentials> {
  const session = createSession({
    ...attempt,
    connector: { ...attempt.connector, auth: { type: 'none' } },
  });
  const response = await withCertificateApproval(attempt, () => session.sendRequest(pairing));
  return mapValues(session.extractSavedValues(response, pairing), convertToText);
}

/** The service keeps Android from freezing the app, and with it the listener, behind the browser. */
export async function authorizeInBrowser(
  { platform }: SessionServices,
  backgroundService: BackgroundService,
  url: string,
  signal: AbortSignal,
): Promise<string> {
  try {
    await backgroundService.setHold('signIn', translate('integrations.signIn.waiting'));
    const pageText = translate('integrations.signIn.returnToApp');
    return await platform.signIn.authorizeInBrowser({ url, port: REDIRECT_PORT, pageText }, signal);
  } finally {
    await backgroundService.setHold('signIn', null);
  }
}

/** A step's message points to the Integrations tab, which is no help to someone who is there. */
export function describeConnectionFailure(connector: Connector, error: unknown): string {
  return error instanceof ServiceError && error.kind === 'unauthorized'
    ? translate('integrations.error.credentialsRefused', {
        service: connector.name,
        reason: error.reason,
      })
    : getErrorMessage(error);
}

export function listDependentMacros(macros: Macro[], connectorId: string): Macro[] {
  return macros.filter(({ graph }) =>
    graph.steps.some(({ actionType }) => getConnectorId(actionType) === connectorId),
  );
}
