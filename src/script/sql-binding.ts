import { UserError } from '../i18n/user-error';
import { convertToText } from '../macro/values/conversion';
import type { Value } from '../macro/values/value';
import type { BoundStatement, SqlCell } from '../platform/script';
import { VALUE_MARKER, type SqlToken } from './sql-statements';

/** The limit of SQLite 3.28. */
export const MAX_PARAMETER_COUNT = 999;

export function convertToCell(value: Value): SqlCell {
  if (typeof value === 'boolean') {
    return Number(value);
  }
  return value === null || typeof value === 'number' ? value : convertToText(value);
}

/** A quoted text with templates is bound whole, so `'%{{x}}%'` is one parameter. */
function buildQuotedText({ text, valueIndex }: SqlToken, values: Value[]): string {
  return text
    .slice(1, -1)
    .replaceAll("''", "'")
    .split(VALUE_MARKER)
    .map(
      (part, index) => (index === 0 ? '' : convertToText(values[valueIndex + index - 1]!)) + part,
    )
    .join('');
}

function isInsideInList(tokens: SqlToken[], index: number): boolean {
  return tokens[index - 1]?.text === '(' && tokens[index - 2]?.text.toUpperCase() === 'IN';
}

/** values has one item for each marker of the parsed SQL. None of them enters the SQL text. */
export function bindStatement(tokens: SqlToken[], values: Value[]): BoundStatement {
  const parameters: SqlCell[] = [];

  function bindCells(cells: SqlCell[]): string {
    if (parameters.length + cells.length > MAX_PARAMETER_COUNT) {
      throw new UserError('sql.error.tooManyValues', { max: MAX_PARAMETER_COUNT });
    }
    parameters.push(...cells);
    // The space keeps a following digit from numbering the parameter.
    return `${cells.map(() => '?').join(', ')} `;
  }

  function renderToken(token: SqlToken, index: number): string {
    if (token.text === VALUE_MARKER) {
      const value = values[token.valueIndex]!;
      const items = Array.isArray(value) && isInsideInList(tokens, index) ? value : [value];
      return bindCells(items.map(convertToCell));
    }
    return token.text.includes(VALUE_MARKER)
      ? bindCells([buildQuotedText(token, values)])
      : token.text;
  }

  const sql = tokens
    .map((token, index) => (token.hasLeadingSpace ? ' ' : '') + renderToken(token, index))
    .join('');
  return { sql: sql.trim(), parameters };
}
