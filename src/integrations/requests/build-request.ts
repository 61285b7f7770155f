import { UserError } from '../../i18n/user-error';
import { convertToText } from '../../macro/values/conversion';
import { isValueObject, type Value, type ValueObject } from '../../macro/values/value';
import { addDefaultHeader } from '../../network/headers';
import { appendQuery, encodeQuery, parseUrl } from '../../network/url';
import type { HttpBody, HttpHeader, HttpRequest, MultipartPart } from '../../platform/network';
import { splitRequestLine } from '../connector';
import type { Connector, RequestTemplate } from '../connector-schema';
import { resolveTarget } from './address';
import { escapeMarkup } from './filters';
import { buildMimeMessage } from './mime';
import {
  extendScope,
  findFile,
  renderObject,
  renderText,
  renderValue,
  type TemplateScope,
} from './template';
import { setUserAgent } from './user-agent';

export type ServiceRequest = Pick<HttpRequest, 'method' | 'url' | 'headers' | 'body'>;

export interface RequestInput {
  connector: Connector;
  template: RequestTemplate;
  /** The connection's values alone. The host and the credentials come only from here. */
  connectionScope: TemplateScope;
  scope: TemplateScope;
  /** Replaces the template's address with that of a further page on the same origin. */
  pageUrl?: string;
}

interface Payload {
  body: HttpBody;
  contentType?: string;
}

export function convertToHeaders(object: ValueObject): HttpHeader[] {
  return Object.entries(object).map(([name, value]) => [name, convertToText(value)]);
}

export function createFormPayload(fields: ValueObject): Required<Payload> {
  return {
    body: { type: 'text', text: encodeQuery(Object.entries(fields)) },
    contentType: 'application/x-www-form-urlencoded',
  };
}

function createJsonPayload(json: Value): Payload {
  return { body: { type: 'text', text: JSON.stringify(json) }, contentType: 'application/json' };
}

function buildParts(template: ValueObject, scope: TemplateScope): MultipartPart[] {
  return Object.entries(template).flatMap(([name, partTemplate]): MultipartPart[] => {
    const file = findFile(partTemplate, scope);
    return file
      ? [{ name, ...file.details }]
      : convertToTextParts(renderObject({ [name]: partTemplate }, scope));
  });
}

function convertToTextParts(fields: ValueObject): MultipartPart[] {
  return Object.entries(fields).flatMap(([name, value]) =>
    [value].flat().map((item) => ({ name, text: convertToText(item) })),
  );
}

function buildPayload(
  { json, form, multipart, graphql, text, file, contentType = '' }: RequestTemplate,
  scope: TemplateScope,
  authValues: ValueObject,
): Payload | undefined {
  if (json !== undefined) {
    const value =
      renderValue(json, scope) ?? (isValueObject(json) ? renderObject(json, scope) : {});
    return createJsonPayload(isValueObject(value) ? { ...value, ...authValues } : value);
  }
  if (form) {
    return createFormPayload({ ...renderObject(form, scope), ...authValues });
  }
  if (multipart) {
    const parts = [...convertToTextParts(authValues), ...buildParts(multipart, scope)];
    return { body: { type: 'multipart', parts } };
  }
  if (graphql) {
    const variables = renderObject(graphql.variables ?? {}, scope);
    return createJsonPayload({ query: graphql.query, variables });
  }
  if (text !== undefined) {
    const rendered = renderText(text, scope, (value, { filters }) =>
      /xml|html/.test(contentType) && !filters.includes('html')
        ? escapeMarkup(value).replaceAll('"', '&quot;')
        : value,
    );
    return {
      body: { type: 'text', text: rendered ?? '' },
      contentType: 'text/plain; charset=utf-8',
    };
  }
  const details = findFile(file, scope)?.details;
  return (
    details && {
      body: { type: 'file', localPath: details.localPath },
      contentType: details.mimeType,
    }
  );
}

/** Adds the pairs whose names the address does not have yet. */
function appendMissingQuery(url: string, query: ValueObject): string {
  const { searchParams } = parseUrl(url);
  return appendQuery(
    url,
    Object.entries(query).filter(([name]) => !searchParams.has(name)),
  );
}

/** Renders everything but the authorization headers, which need the finished request. */
export function buildRequest(input: RequestInput): { request: ServiceRequest; isOwnHost: boolean } {
  const { connector, template, connectionScope, pageUrl } = input;
  const { auth } = connector;
  const { trustedOrigins = [] } = template;
  const scope = template.mime
    ? extendScope(input.scope, { $mime: buildMimeMessage(template.mime, input.scope) })
    : input.scope;
  const { method, target } = splitRequestLine(template);
  const address = resolveTarget(connector.baseUrl, target, connectionScope, scope);
  const { url } = address;
  const isOwnHost = address.isOwnHost || trustedOrigins.includes(parseUrl(url).origin);
  if (pageUrl && parseUrl(pageUrl).origin !== parseUrl(url).origin) {
    throw new UserError('integrations.error.unexpectedResponse', { service: connector.name });
  }
  const renderForService = (templates: ValueObject | false | undefined): ValueObject =>
    templates && isOwnHost ? renderObject(templates, connectionScope) : {};

  const authValues = renderForService(auth.type === 'body' && auth.values);
  const payload = buildPayload(template, scope, authValues);
  const hasBodyFields = (template.json ?? template.form ?? template.multipart) !== undefined;
  const stepUrl =
    pageUrl ?? appendQuery(url, Object.entries(renderObject(template.query ?? {}, scope)));
  const headers = setUserAgent(
    convertToHeaders({
      ...renderForService(connector.headers),
      ...renderObject(template.headers ?? {}, scope),
    }),
    connector.id,
  );
  const contentType = template.contentType ?? payload?.contentType;
  return {
    isOwnHost,
    request: {
      method,
      url: appendMissingQuery(stepUrl, {
        ...renderForService(connector.query),
        ...renderForService(auth.type === 'query' && auth.query),
        ...(hasBodyFields ? {} : authValues),
      }),
      headers: contentType ? addDefaultHeader(headers, 'Content-Type', contentType) : headers,
      body: payload?.body,
    },
  };
}
