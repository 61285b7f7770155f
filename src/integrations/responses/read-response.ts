import { isEqual, mapValues } from 'es-toolkit';
import { parseJson } from '../../formats/json';
import { UserError } from '../../i18n/user-error';
import { convertToText, readNumber } from '../../macro/values/conversion';
import { isValueObject, type Value, type ValueObject } from '../../macro/values/value';
import { findHeader } from '../../network/headers';
import type { ClientResponse } from '../../network/http-client';
import type { Extraction, RequestTemplate, ResponseRule } from '../connector-schema';
import { isEmpty, type TemplateScope } from '../requests/template';
import { readPath, readPathMatches } from './response-path';
import { listWebDavEntries } from './web-dav';

export interface ServiceResponse extends ClientResponse {
  body: Value;
}

const HEADER_PATH_PREFIX = '$headers.';
const USUAL_MESSAGE_PATHS = [
  'error_description',
  'error.message',
  'message',
  'errors.0.message',
  'errors.0.detail',
  'errors.0',
  'errorMessages.0',
  'error_summary',
  'description',
  'detail',
  'error',
  'error.0',
  'msg',
  'Message',
  'Error.Message',
];

function parseJsonOrText(text: string): Value {
  try {
    return /^\s*([[{"]|null\s*$)/.test(text) ? parseJson(text) : text;
  } catch {
    return text;
  }
}

async function parseXmlBody(text: string): Promise<Value> {
  const { parseXml } = await import('../../formats/xml');
  return parseXml(text, { listElementNames: [], areNamespacesRemoved: true });
}

export async function parseBody(
  { statusCode, bodyText }: ClientResponse,
  format: RequestTemplate['response'],
): Promise<Value> {
  if (statusCode >= 300 || bodyText.trim() === '') {
    return bodyText.startsWith('<?xml')
      ? parseXmlBody(bodyText).catch(() => bodyText)
      : format === 'jsonLines' && statusCode < 300
        ? []
        : parseJsonOrText(bodyText);
  }
  switch (format) {
    case 'text':
      return bodyText;
    case 'xml':
      return parseXmlBody(bodyText);
    case 'webDav':
      return listWebDavEntries(await parseXmlBody(bodyText));
    case 'csv':
      return (await import('../../formats/csv')).parseCsv(bodyText, { hasHeader: true });
    case 'jsonLines':
      return bodyText.trim().split('\n').map(parseJson);
    default:
      return parseJsonOrText(bodyText);
  }
}

function matchesRule(value: Value, { equals, notEquals, oneOf }: ResponseRule): boolean {
  if (notEquals !== undefined) {
    return !isEqual(value, notEquals);
  }
  const expectedValues = equals === undefined ? oneOf : [equals];
  return expectedValues?.some((expected) => isEqual(value, expected)) ?? !isEmpty(value);
}

export function matchesAnyRule(body: Value, rules: ResponseRule[] = []): boolean {
  return rules.some((rule) =>
    readPathMatches(body, rule.path).some((value) => matchesRule(value, rule)),
  );
}

/** The service's own explanation of a failure. Empty for an HTML page. */
export function findReason(body: Value, messagePaths: string[] = []): string {
  const message = [...messagePaths, ...USUAL_MESSAGE_PATHS]
    .flatMap((path) => readPathMatches(body, path))
    .find((value) => typeof value === 'string' && value !== '');
  const reason = convertToText(message ?? body).trim();
  return reason.startsWith('<') ? '' : reason;
}

/** Services send prices as text and ids as numbers, so the mock decides between the two. */
function convertToMockType(value: Value | undefined, mock: Value): Value {
  if (typeof mock === 'number' && typeof value === 'string') {
    return readNumber(value.replace(',', '.')) ?? value;
  }
  return typeof mock === 'string' && typeof value === 'number' ? String(value) : (value ?? null);
}

export interface ExtractionSource {
  body: Value;
  headers?: ClientResponse['headers'];
  /** The row's key in an object of rows. */
  key?: string;
}

export function readSourcePath(
  { body, headers = [], key }: ExtractionSource,
  path: string,
  scope?: TemplateScope,
): Value | undefined {
  if (path.startsWith(HEADER_PATH_PREFIX)) {
    return findHeader(headers, path.slice(HEADER_PATH_PREFIX.length).toLowerCase());
  }
  return path === '$key' ? key : readPath(body, path, scope);
}

/** A value that the response lacks is null. */
export function extractOutput(
  source: ExtractionSource,
  output: Extraction | Record<string, Extraction>,
  scope?: TemplateScope,
): Value {
  const extractValue = ([path, mock]: Extraction): Value =>
    convertToMockType(readSourcePath(source, path, scope), mock);
  return Array.isArray(output) ? extractValue(output) : mapValues(output, extractValue);
}

/** Extracts the values that later requests need, and fails when the response lacks one. */
export function extractSavedValues(
  response: ServiceResponse,
  extractions: Record<string, Extraction>,
  service: string,
  scope?: TemplateScope,
): ValueObject {
  const values = extractOutput(response, extractions, scope);
  if (!isValueObject(values) || Object.values(values).includes(null)) {
    throw new UserError('integrations.error.unexpectedResponse', { service });
  }
  return values;
}
