import type { StepContext } from '../../engine/step-context';
import { convertToText } from '../../macro/values/conversion';
import { addDefaultHeader, encodeBasicCredentials } from '../../network/headers';
import type { ClientRequest, ClientResponse } from '../../network/http-client';
import type { StepHttp } from '../../network/network-feature';
import { assertSuccess } from '../../network/response';
import { appendQuery } from '../../network/url';
import type { HttpBody, HttpHeader } from '../../platform/network';
import type { ResolvedParams } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineKeyValueParam,
  defineNumberParam,
  defineSecretParam,
  defineTextParam,
  defineTimeoutParam,
  makeOptional,
  type KeyValuePair,
} from '../params';
import { defineFingerprintParam } from './http-params';

const CREDENTIAL_HEADER_PATTERN = /auth|cookie|token|secret|api-?key/i;
/** Masking a shorter value, such as "1", would make the log unreadable. */
const MIN_CREDENTIAL_LENGTH = 6;

/** The parameters that every HTTP action has after its own. Only sign-in is shown at first. */
export const CONNECTION_PARAMS = {
  authType: defineChoiceParam({
    options: ['none', 'bearer', 'basic', 'header'],
    optionKeyPrefix: 'network.authType',
    labelKey: 'network.param.authType',
  }),
  authHeaderName: defineTextParam({
    defaultValue: 'X-API-Key',
    isIdentifier: true,
    labelKey: 'network.param.authHeaderName',
    isVisible: ({ authType }) => authType === 'header',
  }),
  username: defineTextParam({
    isIdentifier: true,
    labelKey: 'network.param.username',
    isVisible: ({ authType }) => authType === 'basic',
  }),
  credential: defineSecretParam({
    labelKey: 'network.param.credential',
    isVisible: ({ authType }) => authType !== 'none',
  }),
  query: defineKeyValueParam({ labelKey: 'network.param.query', isAdvanced: true }),
  headers: defineKeyValueParam({ labelKey: 'network.param.headers', isAdvanced: true }),
  timeoutSeconds: defineTimeoutParam({
    defaultValue: 30,
    labelKey: 'network.param.timeout',
    isAdvanced: true,
  }),
  retryCount: defineNumberParam({
    defaultValue: 1,
    min: 0,
    max: 5,
    isInteger: true,
    labelKey: 'network.param.retryCount',
    isAdvanced: true,
  }),
  followsRedirects: defineBooleanParam({
    defaultValue: true,
    labelKey: 'network.param.followsRedirects',
    isAdvanced: true,
  }),
  keepsCookies: defineBooleanParam({
    defaultValue: true,
    labelKey: 'network.param.keepsCookies',
    isAdvanced: true,
  }),
  trustedFingerprint: makeOptional(
    defineFingerprintParam({ labelKey: 'network.param.trustedFingerprint', isAdvanced: true }),
  ),
};

export type Connection = ResolvedParams<typeof CONNECTION_PARAMS> & { url: string };
export type HttpContext = StepContext & { http: StepHttp };

export interface Payload {
  body: HttpBody;
  contentType?: string;
}

export function convertToHeaders(pairs: KeyValuePair[], { run }: StepContext): HttpHeader[] {
  return pairs.map(([name, value]) => {
    const text = convertToText(value).trim();
    const credential = text.replace(/^(Bearer|Basic|Token) +/i, '');
    if (CREDENTIAL_HEADER_PATTERN.test(name) && credential.length >= MIN_CREDENTIAL_LENGTH) {
      run.registerSecret(credential);
    }
    return [name.trim(), text];
  });
}

function listAuthHeaders({
  authType,
  authHeaderName,
  username,
  credential,
}: Connection): KeyValuePair[] {
  switch (authType) {
    case 'bearer':
      return [['Authorization', `Bearer ${credential}`]];
    case 'basic':
      return [['Authorization', `Basic ${encodeBasicCredentials(username, credential)}`]];
    case 'header':
      return [[authHeaderName, credential]];
    case 'none':
      return [];
  }
}

export function buildRequest(
  connection: Connection,
  context: StepContext,
  method = 'GET',
  payload?: Payload,
): ClientRequest {
  const { url, query, timeoutSeconds, retryCount, followsRedirects, trustedFingerprint } =
    connection;
  const headers = convertToHeaders(
    [...connection.headers, ...listAuthHeaders(connection)],
    context,
  );
  return {
    method,
    url: appendQuery(url, query),
    headers: payload?.contentType
      ? addDefaultHeader(headers, 'Content-Type', payload.contentType)
      : headers,
    body: payload?.body,
    timeoutMs: timeoutSeconds * 1000,
    retryCount,
    followsRedirects,
    trustedFingerprint,
  };
}

/** Sends request and fails the step for a status of 400 or above. */
export async function sendChecked(
  request: ClientRequest,
  { keepsCookies }: Connection,
  { http, log }: HttpContext,
): Promise<ClientResponse> {
  const response = await http.sendRequest(request, { keepsCookies });
  assertSuccess(response);
  log.addMessage(`HTTP ${response.statusCode}`);
  return response;
}

export function createJsonPayload(jsonText: string): Payload {
  return { body: { type: 'text', text: jsonText }, contentType: 'application/json' };
}

export function acceptJson(request: ClientRequest): ClientRequest {
  return { ...request, headers: addDefaultHeader(request.headers, 'Accept', 'application/json') };
}
