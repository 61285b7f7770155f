import { isEqual } from 'es-toolkit';
import { UserError } from '../i18n/user-error';
import { convertToText } from '../macro/values/conversion';
import { isValueObject, type Value } from '../macro/values/value';
import { findNextLink } from '../network/headers';
import { resolveUrl } from '../network/url';
import { isReadOnly } from './connector';
import type { Operation, Paging } from './connector-schema';
import type { ConnectorSession } from './connector-session';
import { isEmpty, type TemplateScope } from './requests/template';
import {
  extractOutput,
  readSourcePath,
  type ExtractionSource,
  type ServiceResponse,
} from './responses/read-response';

type Values = TemplateScope['values'];

interface PageLocator {
  $page?: Value;
  pageUrl?: string;
}

/** Ends a listing whose service keeps answering with empty pages and new cursors. */
const MAX_PAGE_COUNT = 500;

/** Sends the requests in `before`, and returns values with what they saved. */
export async function runEarlierRequests(
  session: ConnectorSession,
  { before = [] }: Operation,
  values: Values,
): Promise<Values> {
  const allValues = { ...values };
  for (const template of before) {
    const response = await session.sendRequest(template, allValues);
    Object.assign(allValues, session.extractSavedValues(response, template, allValues));
  }
  return allValues;
}

function listRows(
  { items, entries }: Operation,
  response: ServiceResponse,
  scope: TemplateScope,
): ExtractionSource[] {
  const rows = readSourcePath(response, items ?? entries ?? '', scope);
  if (entries !== undefined) {
    return Object.entries(isValueObject(rows) ? rows : {})
      .filter(([, body]) => !isEqual(body, {}))
      .map(([key, body]) => ({ key, body }));
  }
  // XML has no lists: a single element is the row itself.
  return (isEmpty(rows) ? [] : [rows!].flat()).map((body) => ({ body }));
}

function getFirstPage(paging: Paging | undefined): PageLocator {
  return paging?.type === 'page' || paging?.type === 'offset'
    ? { $page: paging.start ?? (paging.type === 'page' ? 1 : 0) }
    : {};
}

function findNextPage(
  paging: Paging,
  { $page }: PageLocator,
  response: ServiceResponse,
  rowCount: number,
): PageLocator | undefined {
  if (paging.type === 'page' || paging.type === 'offset') {
    const increment = paging.type === 'page' ? 1 : rowCount;
    return rowCount < paging.pageSize ? undefined : { $page: Number($page) + increment };
  }
  if (paging.type === 'url' && paging.endsWithEmptyPage && rowCount === 0) {
    return undefined;
  }
  const next =
    paging.type === 'linkHeader'
      ? findNextLink(response.headers)
      : readSourcePath(response, paging.next);
  if (!next || next === $page) {
    return undefined;
  }
  if (paging.type === 'cursor') {
    const hasMore = paging.hasMore === undefined || readSourcePath(response, paging.hasMore);
    return hasMore && hasMore !== 'false' ? { $page: next } : undefined;
  }
  return { pageUrl: resolveUrl(convertToText(next), response.url) };
}

async function collectRows(
  session: ConnectorSession,
  operation: Operation,
  values: Values,
): Promise<Value[]> {
  const { paging, output } = operation;
  const maxItemCount = paging ? Number(values.maxItems) : Infinity;
  const scope = session.createScope(values);
  const rows: ExtractionSource[] = [];
  let page: PageLocator | undefined = getFirstPage(paging);
  for (let pageIndex = 0; page && rows.length < maxItemCount; pageIndex++) {
    const { $page, pageUrl } = page;
    const nextRequest = paging?.type === 'cursor' && pageIndex > 0 ? paging.nextRequest : undefined;
    const response = await session.sendRequest(
      nextRequest ?? operation,
      { ...values, $page },
      { pageUrl },
    );
    const pageRows = listRows(operation, response, scope);
    pageRows.forEach((row) => rows.push(row));
    page = paging && findNextPage(paging, page, response, pageRows.length);
    if (pageIndex >= MAX_PAGE_COUNT) {
      throw new UserError('integrations.error.unexpectedResponse', {
        service: session.connector.name,
      });
    }
  }
  return rows
    .slice(0, maxItemCount)
    .map((row) => (output ? extractOutput(row, output, scope) : row.body));
}

export function isListing({ items, entries }: Operation): boolean {
  return (items ?? entries) !== undefined;
}

/** Sends the operation's own request, or one for each page, and returns its named outputs. */
export async function runOperation(
  session: ConnectorSession,
  operation: Operation,
  values: Values,
): Promise<Value | undefined> {
  if (isListing(operation)) {
    return collectRows(session, operation, values);
  }
  const response = await session.sendRequest(operation, values);
  const output =
    operation.output && extractOutput(response, operation.output, session.createScope(values));
  // Several services answer a query for an unknown symbol or id with status 200 and no value.
  if (isReadOnly(operation) && Array.isArray(operation.output) && output === null) {
    throw new UserError('integrations.error.unexpectedResponse', {
      service: session.connector.name,
    });
  }
  return output;
}
