import { encodeBasicCredentials } from '../../network/headers';
import type { HttpHeader } from '../../platform/network';
import type { Auth } from '../connector-schema';
import { convertToHeaders, type ServiceRequest } from '../requests/build-request';
import { renderObject, renderText, type TemplateScope } from '../requests/template';
import { signAwsRequest } from './aws-signature';
import { createDigestAuthorization } from './digest';
import { createSwitchBotHeaders, createTuyaHeaders } from './hmac-signatures';

export interface AuthContext {
  /** The connection's fields, and accessToken once there is one. */
  scope: TemplateScope;
  epochMs: number;
  nonce: string;
  digestChallenge?: string;
  registerSecret(value: string): void;
}

function createLoginHeaders(
  auth: Extract<Auth, { type: 'basic' | 'digest' }>,
  { method, url }: ServiceRequest,
  { scope, nonce, digestChallenge: challenge, registerSecret }: AuthContext,
): HttpHeader[] {
  const username = renderText(auth.username, scope);
  const password = renderText(auth.password, scope);
  if (username === undefined || password === undefined) {
    return [];
  }
  if (auth.type === 'basic') {
    const credentials = encodeBasicCredentials(username, password);
    registerSecret(credentials);
    return [['Authorization', `Basic ${credentials}`]];
  }
  const options = { method, url, username, password, clientNonce: nonce };
  return challenge ? [['Authorization', createDigestAuthorization({ challenge, ...options })]] : [];
}

/** Adds the headers of auth. Credentials in the path, query or body are there already. */
export function authorizeRequest(
  auth: Auth,
  request: ServiceRequest,
  context: AuthContext,
): ServiceRequest {
  const { scope, epochMs, nonce } = context;
  const render = (template: string): string => renderText(template, scope) ?? '';
  const addHeaders = (headers: HttpHeader[]): ServiceRequest => ({
    ...request,
    headers: [...request.headers, ...headers],
  });
  const addAuthorization = (template: string): ServiceRequest =>
    addHeaders(convertToHeaders(renderObject({ Authorization: template }, scope)));
  const timestamp = String(epochMs);

  switch (auth.type) {
    case 'none':
    case 'path':
    case 'query':
    case 'body':
      return request;
    case 'bearer':
      return addAuthorization(`Bearer ${auth.token ?? '{token}'}`);
    case 'header':
      return addHeaders(convertToHeaders(renderObject(auth.headers, scope)));
    case 'basic':
    case 'digest':
      return addHeaders(createLoginHeaders(auth, request, context));
    case 'oauth2':
    case 'tokenExchange':
      return addAuthorization(`${auth.tokenPrefix ?? 'Bearer'} {accessToken}`);
    case 'awsSigV4':
      return signAwsRequest(request, {
        accessKeyId: render('{accessKeyId}'),
        secretAccessKey: render('{secretAccessKey}'),
        region: render(auth.region),
        service: auth.service,
        epochMs,
      });
    case 'switchBot':
      return addHeaders(
        createSwitchBotHeaders({
          token: render('{token}'),
          secret: render('{secret}'),
          timestamp,
          nonce,
        }),
      );
    case 'tuya':
      return addHeaders(
        createTuyaHeaders(request, {
          clientId: render('{clientId}'),
          secret: render('{clientSecret}'),
          accessToken: render('{accessToken}'),
          timestamp,
          nonce,
        }),
      );
  }
}
