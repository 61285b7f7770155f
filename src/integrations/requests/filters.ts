import { TZDate } from '@date-fns/tz';
import { base64, base64urlnopad } from '@scure/base';
import { format } from 'date-fns/format';
import { strToU8 } from 'fflate';
import { convertTableToGrid } from '../../formats/table-grid';
import {
  convertToBoolean,
  convertToList,
  convertToNumber,
  convertToTable,
  convertToText,
  createValueError,
  normalizeNumber,
} from '../../macro/values/conversion';
import { parseDateTime } from '../../macro/values/date-time';
import type { Value } from '../../macro/values/value';

/** A class, so that no JSON value from a macro can pose as a file and name a local path. */
export class UploadFile {
  constructor(
    readonly details: { fileName: string; mimeType: string; localPath: string },
    readonly size: number,
    /** Read only for a request that embeds the file in text. */
    readonly bytes: Uint8Array = new Uint8Array(),
  ) {}
}

export type TemplateValue = Value | UploadFile;

type Filter = (value: Value, argument: string, timeZone: string) => Value;

export function escapeMarkup(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function formatDate(value: Value, pattern: string, timeZone: string): string {
  return format(new TZDate(parseDateTime(value, timeZone), timeZone), pattern);
}

function parseColor(value: Value): number[] {
  const match = /^#?([\da-f]{2})([\da-f]{2})([\da-f]{2})$/i.exec(convertToText(value).trim());
  if (!match) {
    throw createValueError('error.notColor', value);
  }
  return match.slice(1).map((digits) => parseInt(digits, 16));
}

/** With an empty variable, `Backups/{name}` would address the whole directory. */
function requireFileName(path: Value): Value {
  if (/(^|\/)[\s.]*$/.test(convertToText(path))) {
    throw createValueError('integrations.error.invalidId', path);
  }
  return path;
}

/** For an integer in a JSON text body, which may be too large for a JavaScript number. */
function requireDigits(id: Value): string {
  const text = convertToText(id);
  if (!/^[1-9]\d*$/.test(text)) {
    throw createValueError('integrations.error.invalidId', id);
  }
  return text;
}

/** Excel reads a cell as if it were typed, so a formula or an id needs the apostrophe of text. */
function protectCells(value: Value): Value {
  if (Array.isArray(value)) {
    return value.map(protectCells);
  }
  const isPlainNumber =
    typeof value === 'string' && String(Number(value)) === value && value.length <= 15;
  return typeof value === 'string' && !isPlainNumber && /^[=+\-@']|^\d+$/.test(value)
    ? `'${value}`
    : value;
}

const VALUE_FILTERS: Record<string, Filter> = {
  text: convertToText,
  number: convertToNumber,
  json: (value) => JSON.stringify(value),
  join: (value, separator) =>
    convertToList(value)
      .map(convertToText)
      .join(separator || ','),
  split: (value, separator) =>
    convertToText(value)
      .split(separator || ',')
      .map((item) => item.trim())
      .filter(Boolean),
  upper: (value) => convertToText(value).toUpperCase(),
  lower: (value) => convertToText(value).toLowerCase(),
  not: (value) => !convertToBoolean(value),
  times: (value, factor) => normalizeNumber(convertToNumber(value) * Number(factor)),
  round: (value) => Math.round(convertToNumber(value)),
  after: (value, separator) => convertToText(value).split(separator).at(-1)!,
  before: (value, separator) => convertToText(value).split(separator)[0]!,
  unix: (value, _argument, timeZone) => Math.floor(parseDateTime(value, timeZone) / 1000),
  unixMs: (value, _argument, timeZone) => parseDateTime(value, timeZone),
  date: (value, _argument, timeZone) => formatDate(value, 'yyyy-MM-dd', timeZone),
  format: formatDate,
  base64: (value) => base64.encode(strToU8(convertToText(value))),
  base64url: (value) => base64urlnopad.encode(strToU8(convertToText(value))),
  path: (value) => convertToText(value).replace(/^\/+/, ''),
  directory: (value) => convertToText(value).replace(/\/*$/, '/').replace(/^\/+/, ''),
  requireName: requireFileName,
  requireDigits,
  urlDecode: (value) => decodeURIComponent(convertToText(value)),
  html: (value) => escapeMarkup(convertToText(value)),
  lineBreaks: (value) => convertToText(value).replace(/\r\n?|\n/g, '<br>'),
  quote: (value) => convertToText(value).replaceAll("'", "''"),
  backslash: (value) => convertToText(value).replace(/['"\\]/g, '\\$&'),
  grid: (value) => convertTableToGrid(convertToTable(value)),
  cells: protectCells,
  rgb: parseColor,
};

const FILE_FILTERS: Record<string, (file: UploadFile) => Value> = {
  name: (file) => file.details.fileName,
  mimeType: (file) => file.details.mimeType,
  size: (file) => file.size,
  base64: (file) => base64.encode(file.bytes),
  base64url: (file) => base64urlnopad.encode(file.bytes),
};

/** filterSource is `name` or `name:argument`. */
export function applyFilter(value: TemplateValue, filterSource: string, timeZone: string): Value {
  const [filterName = '', ...argumentParts] = filterSource.split(':');
  const result =
    value instanceof UploadFile
      ? FILE_FILTERS[filterName]?.(value)
      : VALUE_FILTERS[filterName]?.(value, argumentParts.join(':'), timeZone);
  if (result === undefined) {
    throw new Error(`The filter "${filterName}" does not exist for this type of value.`);
  }
  return result;
}
