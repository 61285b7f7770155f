import { UserError } from '../i18n/user-error';
import { isValueObject, type Value } from '../macro/values/value';
import { previewValue } from '../macro/values/value-preview';
import { removeCodeFence } from './code-fence';
import { isIdentifierText } from './number-text';

// Each pattern matches strings first, so that their content is never rewritten.
const STRING_SOURCE = String.raw`"[^"\\]*(?:\\.[^"\\]*)*"?`;
const NUMBER_PATTERN = new RegExp(String.raw`${STRING_SOURCE}|-?\d[\d.eE+-]*`, 'g');
const COMMENT_PATTERN = new RegExp(String.raw`${STRING_SOURCE}|//.*|/\*[^]*?(?:\*/|$)`, 'g');
const TRAILING_COMMA_PATTERN = new RegExp(String.raw`${STRING_SOURCE}|,(?=\s*[\]}])`, 'g');

function quoteIdentifiers(text: string): string {
  return text.replace(NUMBER_PATTERN, (token) => (isIdentifierText(token) ? `"${token}"` : token));
}

function removeOutsideStrings(text: string, pattern: RegExp): string {
  return text.replace(pattern, (token) => (token[0] === '"' ? token : ''));
}

/** Reads JSON as people edit it (comments, trailing commas, leading zeros) and JSON Lines. */
function parseEditedJson(source: string): Value {
  const text = quoteIdentifiers(
    removeOutsideStrings(removeOutsideStrings(source, COMMENT_PATTERN), TRAILING_COMMA_PATTERN),
  ).trim();
  const lines = text.split(/[\r\n]+/).filter((line) => line.trim() !== '');
  const isJsonLines =
    lines.length > 1 && lines.every((line) => /^\s*(\{.*\}|\[.*\])\s*$/.test(line));
  return JSON.parse(isJsonLines ? `[${lines.join(',')}]` : text) as Value;
}

function createSyntaxError(text: string, error: Error): UserError {
  if (text === '') {
    return new UserError('dataError.jsonEmpty');
  }
  if (text.startsWith('<')) {
    return new UserError('dataError.jsonIsMarkup');
  }
  if (/[{[,:]\s*['“”„‘]/.test(text.slice(0, 200))) {
    return new UserError('dataError.jsonQuotes');
  }
  return new UserError('dataError.jsonSyntax', {
    value: previewValue(text, 60),
    detail: error.message,
  });
}

/** Integers that a number cannot hold exactly, and those with a leading zero, become text. */
export function parseJson(source: string): Value {
  // trim also removes a byte order mark.
  const text = removeCodeFence(source).trim();
  try {
    return JSON.parse(/\d{16}/.test(text) ? quoteIdentifiers(text) : text) as Value;
  } catch {
    try {
      return parseEditedJson(text);
    } catch (error) {
      throw createSyntaxError(text, error as Error);
    }
  }
}

export interface JsonWriteOptions {
  /** 0 writes one line. 2 by default. */
  indentSize?: number;
  areKeysSorted?: boolean;
}

function sortKeys(_key: string, value: Value): Value {
  return isValueObject(value)
    ? Object.fromEntries(Object.entries(value).sort(([left], [right]) => (left < right ? -1 : 1)))
    : value;
}

export function formatJson(value: Value, options: JsonWriteOptions = {}): string {
  return JSON.stringify(
    value,
    options.areKeysSorted ? sortKeys : undefined,
    options.indentSize ?? 2,
  );
}
