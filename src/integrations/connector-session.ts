import { mapValues, pickBy } from 'es-toolkit';
import { Redactor } from '../engine/redactor';
import { translate } from '../i18n/i18n';
import { createUuid } from '../macro/uuid';
import type { ValueObject } from '../macro/values/value';
import { truncateText } from '../macro/values/value-preview';
import { findHeader, readRetryDelayMs } from '../network/headers';
import type { HttpClient } from '../network/http-client';
import type { Platform } from '../platform/platform';
import { authorizeRequest } from './auth/authorize-request';
import { findExchange, renewToken } from './auth/tokens';
import type { Connection, ConnectionStore, Token } from './connection-store';
import { getFields, isReadOnly } from './connector';
import type {
  Auth,
  Connector,
  ErrorRules,
  RequestTemplate,
  SavingRequest,
} from './connector-schema';
import { buildRequest } from './requests/build-request';
import { extendScope, type TemplateScope } from './requests/template';
import {
  extractSavedValues,
  findReason,
  matchesAnyRule,
  parseBody,
  type ServiceResponse,
} from './responses/read-response';
import { ServiceError, type FailureKind } from './service-error';

export const DEFAULT_TIMEOUT_SECONDS = 30;
const MAX_RETRY_COUNT = 2;
const MAX_RETRY_DELAY_MS = 60_000;
const RETRY_STATUS_CODES = [429, 502, 503, 504];
/** A token this close to its end is renewed before the request. */
const EXPIRY_MARGIN_MS = 60_000;
const MAX_REASON_LENGTH = 300;

export interface SessionServices {
  platform: Platform;
  httpClient: HttpClient;
  connections: ConnectionStore;
}

export interface SessionOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Receives every credential and token before it is used. */
  registerSecret?(value: string): void;
}

interface SendOptions {
  pageUrl?: string;
  downloadPath?: string;
}

/** Providers rotate refresh tokens, so concurrent steps must share one renewal. */
const pendingRenewals = new WeakMap<Connection, Promise<void>>();

/** Sends the requests of one step, or of one connection test, with one connection. */
export class ConnectorSession {
  private readonly redactor = new Redactor();

  constructor(
    readonly services: SessionServices,
    readonly connector: Connector,
    readonly connection: Connection,
    private readonly options: SessionOptions = {},
  ) {}

  /** values take precedence over the connection's fields, except where they are undefined. */
  createScope(values: TemplateScope['values'] = {}): TemplateScope {
    const { clock, random } = this.services.platform;
    const fieldValues = mapValues(
      getFields(this.connector),
      (field, name) => this.connection.credentials[name] || field.default,
    );
    const [firstByte = 0, ...otherBytes] = random.getRandomBytes(4);
    return {
      timeZone: clock.getTimeZone(),
      values: {
        $uuid: createUuid(random),
        $random: otherBytes.reduce((sum, byte) => sum * 256 + byte, firstByte >> 1) || 1,
        $now: new Date(clock.getEpochMs()).toISOString(),
        $timeZone: clock.getTimeZone(),
        ...fieldValues,
        ...this.connection.token?.values,
        ...pickBy(values, (value) => value !== undefined),
      },
    };
  }

  /** Resolves to a successful response. Rejects with a ServiceError or a NetworkError. */
  async sendRequest(
    template: RequestTemplate,
    values: TemplateScope['values'] = {},
    sendOptions: SendOptions = {},
  ): Promise<ServiceResponse> {
    const { connections } = this.services;
    try {
      const response = await this.sendWithToken(template, values, sendOptions);
      await connections.saveStatus(this.connector.id, this.connection, 'connected');
      return response;
    } catch (error) {
      if (error instanceof ServiceError && error.kind === 'unauthorized') {
        await connections.saveStatus(this.connector.id, this.connection, 'expired');
      }
      throw error;
    }
  }

  /** Sends a request that obtains a token. Stop does not cancel it, or a rotated token would be lost. */
  async sendTokenRequest(
    template: RequestTemplate,
    values: ValueObject,
    auth: Auth,
  ): Promise<ServiceResponse> {
    const connection = { ...this.connection, token: undefined };
    const connector = { ...this.connector, auth, fields: getFields(this.connector) };
    const session = new ConnectorSession(this.services, connector, connection);
    Object.values(values).forEach((value) => session.registerSecret(String(value)));
    try {
      return await session.sendOnce(template, values, {});
    } catch (error) {
      const isRefused =
        error instanceof ServiceError && error.kind === 'refused' && error.details.statusCode < 500;
      throw isRefused ? new ServiceError('unauthorized', connector.name, error.details) : error;
    }
  }

  extractSavedValues(
    response: ServiceResponse,
    { save }: SavingRequest,
    values?: TemplateScope['values'],
  ): ValueObject {
    return extractSavedValues(response, save, this.connector.name, this.createScope(values));
  }

  private async sendWithToken(
    ...request: Parameters<ConnectorSession['sendOnce']>
  ): Promise<ServiceResponse> {
    const { auth } = this.connector;
    if (auth.type !== 'oauth2' && !findExchange(auth)) {
      return this.sendWithRetries(...request);
    }
    const { token } = this.connection;
    const renewalTimeMs = (token?.expiresAtMs ?? Infinity) - EXPIRY_MARGIN_MS;
    if (!token || renewalTimeMs <= this.services.platform.clock.getEpochMs()) {
      await this.replaceToken(token);
      return this.sendWithRetries(...request);
    }
    try {
      return await this.sendWithRetries(...request);
    } catch (error) {
      if (!(error instanceof ServiceError && error.kind === 'unauthorized')) {
        throw error;
      }
      // The service turned the request away unprocessed, so sending it again changes state once.
      await this.replaceToken(token, error);
      return this.sendWithRetries(...request);
    }
  }

  /** Does nothing when another step has replaced staleToken already. */
  private async replaceToken(staleToken: Token | undefined, cause?: ServiceError): Promise<void> {
    const { connection, connector } = this;
    if (connection.token === staleToken && !pendingRenewals.has(connection)) {
      const renewal = renewToken(this).then(async (token) => {
        if (!token) {
          const reason = translate('integrations.error.signInEnded');
          throw (
            cause ?? new ServiceError('unauthorized', connector.name, { statusCode: 401, reason })
          );
        }
        connection.token = token;
        await this.services.connections.saveToken(connector.id, connection);
      });
      pendingRenewals.set(
        connection,
        renewal.finally(() => pendingRenewals.delete(connection)),
      );
    }
    await pendingRenewals.get(connection);
  }

  private async sendWithRetries(
    ...request: Parameters<ConnectorSession['sendOnce']>
  ): Promise<ServiceResponse> {
    const retryCount = isReadOnly(request[0]) ? MAX_RETRY_COUNT : 0;
    for (let attemptIndex = 0; attemptIndex < retryCount; attemptIndex++) {
      try {
        return await this.sendOnce(...request);
      } catch (error) {
        const details = error instanceof ServiceError ? error.details : undefined;
        const delayMs = (details?.retryAfterSeconds ?? 2 ** attemptIndex) * 1000;
        if (
          !RETRY_STATUS_CODES.includes(details?.statusCode ?? 0) ||
          delayMs > MAX_RETRY_DELAY_MS
        ) {
          throw error;
        }
        await this.services.platform.clock.sleep(delayMs, this.options.signal);
      }
    }
    return this.sendOnce(...request);
  }

  private async sendOnce(
    template: RequestTemplate,
    values: TemplateScope['values'],
    { pageUrl, downloadPath }: SendOptions,
  ): Promise<ServiceResponse> {
    const { connector, connection } = this;
    const { platform, httpClient } = this.services;
    const { signal, timeoutMs = DEFAULT_TIMEOUT_SECONDS * 1000 } = this.options;
    this.registerCredentials();
    const connectionScope = this.createScope();
    const scope = extendScope(
      connectionScope,
      pickBy(values, (value) => value !== undefined),
    );
    const { request, isOwnHost } = buildRequest({
      connector,
      template,
      connectionScope,
      scope,
      pageUrl,
    });

    const transmitRequest = (digestChallenge?: string): ReturnType<HttpClient['sendRequest']> => {
      const authorizedRequest = authorizeRequest(
        isOwnHost ? connector.auth : { type: 'none' },
        request,
        {
          scope: connectionScope,
          epochMs: platform.clock.getEpochMs(),
          nonce: createUuid(platform.random),
          digestChallenge,
          registerSecret: (value) => this.registerSecret(value),
        },
      );
      const trustedFingerprint = isOwnHost ? connection.trustedFingerprint : undefined;
      return httpClient.sendRequest(
        {
          ...authorizedRequest,
          timeoutMs,
          downloadPath,
          trustedFingerprint,
          charset: template.charset,
        },
        signal,
      );
    };

    let reply = await transmitRequest();
    const challenge = findHeader(reply.headers, 'www-authenticate');
    if (connector.auth.type === 'digest' && reply.statusCode === 401 && challenge) {
      reply = await transmitRequest(challenge);
    }
    const response = { ...reply, body: await parseBody(reply, template.response) };
    this.assertSuccess(response, { ...connector.errors, ...template.errors }, isOwnHost);
    return response;
  }

  private assertSuccess(response: ServiceResponse, rules: ErrorRules, isOwnHost: boolean): void {
    const { statusCode, headers, body } = response;
    if (matchesAnyRule(body, rules.unless)) {
      return;
    }
    const isUnauthorized =
      (statusCode === 401 && !matchesAnyRule(body, rules.forbidden)) ||
      matchesAnyRule(body, rules.unauthorized);
    const hasSuccessStatus = statusCode < 300 || rules.successStatusCodes?.includes(statusCode);
    if (hasSuccessStatus && !isUnauthorized && !matchesAnyRule(body, rules.when)) {
      return;
    }
    let kind: FailureKind = statusCode === 429 ? 'rateLimited' : 'refused';
    if (isUnauthorized && isOwnHost) {
      kind = 'unauthorized';
    }
    const delayMs = readRetryDelayMs(headers, this.services.platform.clock.getEpochMs());
    const reason = this.redactor.redactText(findReason(body, rules.message));
    throw new ServiceError(kind, this.connector.name, {
      statusCode,
      reason: truncateText(reason, MAX_REASON_LENGTH),
      ...(delayMs !== undefined && { retryAfterSeconds: Math.ceil(delayMs / 1000) }),
    });
  }

  private registerCredentials(): void {
    const { credentials, token } = this.connection;
    const secretFields = pickBy(getFields(this.connector), ({ type }) => type === 'secret');
    Object.keys(secretFields).forEach((name) => this.registerSecret(credentials[name] ?? ''));
    this.registerSecret(String(token?.values.accessToken ?? ''));
    this.registerSecret(token?.refreshToken ?? '');
  }

  private registerSecret(value: string): void {
    this.redactor.registerSecret(value);
    this.options.registerSecret?.(value);
  }
}
