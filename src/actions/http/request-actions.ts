import type { FileReader } from '../../files/file-reader';
import { getFileName } from '../../files/user-path';
import { parseJson } from '../../formats/json';
import { UserError } from '../../i18n/user-error';
import type { StepParams } from '../../macro/macro';
import { convertToText } from '../../macro/values/conversion';
import { isValueObject } from '../../macro/values/value';
import { assertSuccess, convertResponseToValue } from '../../network/response';
import { encodeQuery } from '../../network/url';
import type { MultipartPart } from '../../platform/network';
import { defineAction, type ResolvedParams } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineCodeParam,
  defineJsonParam,
  defineKeyValueParam,
  definePathParam,
  defineTextParam,
  makeOptional,
  type KeyValuePair,
} from '../params';
import {
  acceptJson,
  buildRequest,
  CONNECTION_PARAMS,
  createJsonPayload,
  sendChecked,
  type Payload,
} from './connection';
import { defineBodyParam, defineUrlParam } from './http-params';

export const RESPONSE_OUTPUT = {
  type: 'json',
  defaultName: 'response',
  mock: { statusCode: 200, headers: {}, body: '' },
} as const;

const hasBody = ({ method }: StepParams): boolean => method !== 'GET' && method !== 'HEAD';

function showForBodyTypes(...bodyTypes: string[]): (params: StepParams) => boolean {
  return (params) => hasBody(params) && bodyTypes.includes(String(params.bodyType));
}

function createFormPayload(fields: KeyValuePair[]): Payload {
  return {
    body: { type: 'text', text: encodeQuery(fields) },
    contentType: 'application/x-www-form-urlencoded',
  };
}

export function createTextParts(fields: KeyValuePair[]): MultipartPart[] {
  return fields.map(([name, value]) => ({ name, text: convertToText(value) }));
}

export async function describeUpload(
  path: string,
  fileReader: FileReader,
): Promise<{ fileName: string; mimeType: string; localPath: string }> {
  const { default: mime } = await import('mime/lite');
  return {
    fileName: getFileName(path),
    mimeType: mime.getType(path) ?? 'application/octet-stream',
    localPath: await fileReader.resolveLocalPath(path),
  };
}

const BODY_PARAMS = {
  bodyType: defineChoiceParam({
    options: ['json', 'form', 'multipart', 'text', 'file', 'none'],
    isVisible: hasBody,
  }),
  body: makeOptional(defineBodyParam({ isVisible: showForBodyTypes('json', 'text') })),
  fields: defineKeyValueParam({ isVisible: showForBodyTypes('form', 'multipart') }),
  path: definePathParam({ isVisible: showForBodyTypes('file') }),
};

async function buildPayload(
  { bodyType, body, fields, path }: ResolvedParams<typeof BODY_PARAMS>,
  fileReader: FileReader,
): Promise<Payload | undefined> {
  switch (bodyType) {
    case 'json':
      return body && createJsonPayload(body.readJsonText());
    case 'text':
      return (
        body && {
          body: { type: 'text', text: body.readText() },
          contentType: 'text/plain; charset=utf-8',
        }
      );
    case 'form':
      return createFormPayload(fields);
    case 'multipart':
      return { body: { type: 'multipart', parts: createTextParts(fields) } };
    case 'file': {
      const { localPath, mimeType } = await describeUpload(path, fileReader);
      return { body: { type: 'file', localPath }, contentType: mimeType };
    }
    case 'none':
      return undefined;
  }
}

export const sendHttpRequest = defineAction({
  type: 'sendHttpRequest',
  icon: 'globe',
  params: {
    method: defineChoiceParam({
      options: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE', 'HEAD', 'OPTIONS'],
      isVerbatim: true,
    }),
    url: defineUrlParam(),
    ...BODY_PARAMS,
    ...CONNECTION_PARAMS,
    failsOnErrorStatus: defineBooleanParam({ defaultValue: true, isAdvanced: true }),
  },
  output: RESPONSE_OUTPUT,
  effects: ['http', 'fileReader'],
  risks: ['sendsData'],
  suggestedNextTypes: ['evaluateCondition'],
  example: {
    method: 'POST',
    url: 'https://example.com/notes',
    bodyType: 'json',
    body: '{"text": "Hello"}',
  },
  async executeStep(params, context) {
    const payload = hasBody({ method: params.method })
      ? await buildPayload(params, context.fileReader)
      : undefined;
    const response = await context.http.sendRequest(
      buildRequest(params, context, params.method, payload),
      params,
    );
    if (params.failsOnErrorStatus) {
      assertSuccess(response);
    }
    context.log.addMessage(`HTTP ${response.statusCode}`);
    return convertResponseToValue(response);
  },
});

export const fetchJson = defineAction({
  type: 'fetchJson',
  icon: 'cloud-download',
  params: { url: defineUrlParam(), ...CONNECTION_PARAMS },
  output: { type: 'json', defaultName: 'data' },
  effects: ['http'],
  risks: ['sendsData'],
  suggestedNextTypes: ['repeatForEach'],
  example: { url: 'https://example.com/status.json' },
  async executeStep(params, context) {
    return parseJson(
      (await sendChecked(acceptJson(buildRequest(params, context)), params, context)).bodyText,
    );
  },
});

export const postJson = defineAction({
  type: 'postJson',
  icon: 'send',
  params: {
    url: defineUrlParam(),
    data: defineJsonParam({ defaultValue: {} }),
    method: defineChoiceParam({
      options: ['POST', 'PUT', 'PATCH'],
      isVerbatim: true,
      isAdvanced: true,
    }),
    ...CONNECTION_PARAMS,
  },
  output: RESPONSE_OUTPUT,
  effects: ['http'],
  risks: ['sendsData'],
  example: { url: 'https://example.com/hook', data: { text: 'Hello' } },
  async executeStep(params, context) {
    const request = buildRequest(
      params,
      context,
      params.method,
      createJsonPayload(JSON.stringify(params.data)),
    );
    return convertResponseToValue(await sendChecked(acceptJson(request), params, context));
  },
});

export const submitHttpForm = defineAction({
  type: 'submitHttpForm',
  icon: 'clipboard-list',
  params: {
    url: defineUrlParam(),
    fields: defineKeyValueParam(),
    isMultipart: defineBooleanParam({ isAdvanced: true }),
    ...CONNECTION_PARAMS,
  },
  output: RESPONSE_OUTPUT,
  effects: ['http'],
  risks: ['sendsData'],
  example: { url: 'https://example.com/contact', fields: [{ key: 'message', value: 'Hello' }] },
  async executeStep(params, context) {
    const payload: Payload = params.isMultipart
      ? { body: { type: 'multipart', parts: createTextParts(params.fields) } }
      : createFormPayload(params.fields);
    return convertResponseToValue(
      await sendChecked(buildRequest(params, context, 'POST', payload), params, context),
    );
  },
});

export const sendGraphqlQuery = defineAction({
  type: 'sendGraphqlQuery',
  icon: 'hexagon',
  params: {
    url: defineUrlParam(),
    document: defineCodeParam({ language: 'graphql' }),
    variables: defineJsonParam({ defaultValue: {} }),
    operationName: makeOptional(defineTextParam({ isIdentifier: true, isAdvanced: true })),
    ...CONNECTION_PARAMS,
  },
  output: { type: 'json', defaultName: 'data' },
  effects: ['http'],
  risks: ['sendsData'],
  example: { url: 'https://example.com/graphql', document: '{ viewer { name } }' },
  async executeStep(params, context) {
    const payload = createJsonPayload(
      JSON.stringify({
        query: params.document,
        variables: params.variables,
        operationName: params.operationName,
      }),
    );
    const response = await sendChecked(
      acceptJson(buildRequest(params, context, 'POST', payload)),
      params,
      context,
    );
    const result = parseJson(response.bodyText);
    const { data, errors } = isValueObject(result)
      ? result
      : { data: undefined, errors: undefined };
    if (data === undefined || (Array.isArray(errors) && errors.length > 0)) {
      const reasons = [errors ?? result]
        .flat()
        .map((error) => convertToText(isValueObject(error) ? (error.message ?? error) : error));
      throw new UserError(
        'network.error.graphql',
        { reason: reasons.join('; ').slice(0, 500) },
        { response: convertResponseToValue(response) },
      );
    }
    return data;
  },
});

export const clearCookies = defineAction({
  type: 'clearCookies',
  icon: 'cookie',
  params: {
    domain: makeOptional(defineTextParam({ isIdentifier: true, placeholder: 'example.com' })),
  },
  effects: ['http'],
  example: {},
  getSentenceVariant: ({ domain }) => (domain ? 'domain' : undefined),
  executeStep: ({ domain }, { http }) => http.clearCookies(domain?.trim().toLowerCase()),
});
