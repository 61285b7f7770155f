import { UserError } from '../i18n/user-error';
import { getColumnNames, type Table } from '../macro/values/table';
import { setField } from '../macro/values/value';
import { isIdentifierText, readGroupedNumber, type DecimalSeparator } from './number-text';

interface NumberColumn {
  name: string;
  /** The separators under which every filled cell is a number. */
  separators: DecimalSeparator[];
  /** A cell whose value depends on the separator, such as 1,234. */
  ambiguousText?: string;
}

const SHORT_INTEGER_PATTERN = /^(?:-?[1-9]\d{0,14}|0|)$/;
const SHORT_DECIMAL_PATTERN = /^(?:-?(?:[1-9]\d{0,14}|0)(?:\.\d+)?|)$/;
/** Product codes and short hashes, such as 12E345, that only look like scientific notation. */
const CODE_PATTERN = /^\d+e\d+$/i;

function inspectColumn(table: Table, name: string, candidates: DecimalSeparator[]): NumberColumn {
  const column: NumberColumn = { name, separators: candidates };
  for (let index = 0; index < table.length && column.separators.length > 0; index++) {
    const text = String(table[index]![name]).trim();
    const isSettled = column.separators.length === 1 && column.separators[0] === '.';
    if (!(isSettled ? SHORT_DECIMAL_PATTERN : SHORT_INTEGER_PATTERN).test(text)) {
      column.separators =
        isIdentifierText(text) || CODE_PATTERN.test(text)
          ? []
          : column.separators.filter(
              (candidate) => readGroupedNumber(text, candidate) !== undefined,
            );
      column.ambiguousText ??= /[.,]/.test(text) ? text : undefined;
    }
  }
  return column;
}

export interface NumberColumnOptions {
  /** When omitted, each column's own cells decide, then the other columns. */
  separator?: DecimalSeparator;
  /** Reads an undecided 1.234 as a decimal, which is what a comma-separated file means by it. */
  isPointAssumed: boolean;
  yieldControl(): Promise<void>;
}

/** Converts, in place, each text column whose filled cells are all numbers and none an identifier. */
export async function convertNumberColumns(
  table: Table,
  options: NumberColumnOptions,
): Promise<void> {
  const columns: NumberColumn[] = [];
  for (const name of getColumnNames(table)) {
    columns.push(inspectColumn(table, name, options.separator ? [options.separator] : ['.', ',']));
    await options.yieldControl();
  }
  const provenSeparators = new Set(
    columns.flatMap(({ separators }) => (separators.length === 1 ? separators : [])),
  );

  function selectSeparator({ name, separators, ambiguousText }: NumberColumn): DecimalSeparator {
    if (separators.length === 1 || ambiguousText === undefined) {
      return separators[0]!;
    }
    if (provenSeparators.size === 1) {
      return [...provenSeparators][0]!;
    }
    if (options.isPointAssumed && ambiguousText.includes('.')) {
      return '.';
    }
    throw new UserError('dataError.ambiguousNumber', { value: ambiguousText, columnName: name });
  }

  for (const column of columns.filter(({ separators }) => separators.length > 0)) {
    const separator = selectSeparator(column);
    for (const row of table) {
      setField(
        row,
        column.name,
        readGroupedNumber(String(row[column.name]).trim(), separator) ?? '',
      );
    }
    await options.yieldControl();
  }
}
