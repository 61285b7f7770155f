import { parseJson } from '../../formats/json';
import { translate } from '../../i18n/i18n';
import { UserError } from '../../i18n/user-error';
import { LIMITS } from '../../macro/limits';
import { convertToText } from '../../macro/values/conversion';
import { getField, isValueObject, type Value } from '../../macro/values/value';
import { createValueTooLargeError, measureValue } from '../../macro/values/value-copy';
import { findNextLink } from '../../network/headers';
import {
  redirectRequest,
  type ClientRequest,
  type ClientResponse,
} from '../../network/http-client';
import { assertSuccess } from '../../network/response';
import { parseUrl, resolveUrl } from '../../network/url';
import { defineAction, type ResolvedParams } from '../define-action';
import { defineChoiceParam, defineNumberParam, defineTextParam } from '../params';
import { acceptJson, buildRequest, CONNECTION_PARAMS } from './connection';
import { defineUrlParam } from './http-params';

const PAGING_PARAMS = {
  itemsField: defineTextParam({ defaultValue: '', isIdentifier: true, placeholder: 'data.items' }),
  pagingMode: defineChoiceParam({
    options: ['linkHeader', 'nextUrl', 'cursor', 'offset', 'pageNumber'],
  }),
  nextField: defineTextParam({
    isIdentifier: true,
    placeholder: 'next',
    isVisible: ({ pagingMode }) => pagingMode === 'nextUrl' || pagingMode === 'cursor',
  }),
  parameterName: defineTextParam({
    isIdentifier: true,
    suggestions: ['cursor', 'offset', 'page'],
    isVisible: ({ pagingMode }) => pagingMode !== 'linkHeader' && pagingMode !== 'nextUrl',
  }),
  maxPageCount: defineNumberParam({
    defaultValue: 100,
    min: 1,
    max: 10_000,
    isInteger: true,
    isAdvanced: true,
  }),
};

interface Page {
  response: ClientResponse;
  body: Value;
  itemCount: number;
}

/** fieldPath is dotted, such as `data.items`. An empty one selects value itself. */
export function findNestedField(value: Value, fieldPath: string): Value | undefined {
  const fieldNames = fieldPath.split('.').filter(Boolean);
  return fieldNames.reduce<Value | undefined>(
    (parent, name) => (isValueObject(parent) ? getField(parent, name) : undefined),
    value,
  );
}

function findNextUrl(
  { pagingMode, nextField, parameterName }: ResolvedParams<typeof PAGING_PARAMS>,
  { response, body, itemCount }: Page,
): string | undefined {
  const url = parseUrl(response.url);
  if (pagingMode === 'offset' || pagingMode === 'pageNumber') {
    const position = url.searchParams.get(parameterName);
    url.searchParams.set(
      parameterName,
      String(
        pagingMode === 'offset' ? Number(position ?? 0) + itemCount : Number(position ?? 1) + 1,
      ),
    );
    return itemCount > 0 ? url.href : undefined;
  }
  const next =
    pagingMode === 'linkHeader'
      ? findNextLink(response.headers)
      : convertToText(findNestedField(body, nextField) || '');
  if (next && pagingMode === 'cursor') {
    url.searchParams.set(parameterName, next);
    return url.href;
  }
  return next ? resolveUrl(next, url.href) : undefined;
}

export const fetchAllPages = defineAction({
  type: 'fetchAllPages',
  icon: 'files',
  params: { url: defineUrlParam(), ...PAGING_PARAMS, ...CONNECTION_PARAMS },
  output: { type: 'list', defaultName: 'items' },
  effects: ['http'],
  risks: ['sendsData'],
  suggestedNextTypes: ['repeatForEach'],
  example: {
    url: 'https://example.com/orders',
    itemsField: 'orders',
    pagingMode: 'pageNumber',
    parameterName: 'page',
  },
  async executeStep(params, context) {
    const pages: Value[][] = [];
    let size = 0;
    let request: ClientRequest = acceptJson(buildRequest(params, context));
    for (;;) {
      const response = await context.http.sendRequest(request, params);
      assertSuccess(response);
      const body = parseJson(response.bodyText);
      const items = findNestedField(body, params.itemsField);
      if (!Array.isArray(items)) {
        throw new UserError('network.error.noItems', {
          fieldNames: isValueObject(body) ? Object.keys(body).join(', ') : '',
        });
      }
      size += measureValue(items);
      if (size > LIMITS.valueBytes) {
        throw createValueTooLargeError();
      }
      if (pages.length >= params.maxPageCount && items.length > 0) {
        throw new UserError('network.error.tooManyPages', { limit: params.maxPageCount });
      }
      pages.push(items);
      context.log.setProgress(translate('network.log.pages', { count: pages.length }));
      const nextUrl = findNextUrl(params, { response, body, itemCount: items.length });
      if (nextUrl === undefined || nextUrl === response.url || pages.length > params.maxPageCount) {
        return pages.flat();
      }
      request = redirectRequest(request, nextUrl);
    }
  },
});
