import { chunk } from 'es-toolkit';
import type * as Papa from 'papaparse';
import { UserError } from '../i18n/user-error';
import { convertToText } from '../macro/values/conversion';
import type { Table } from '../macro/values/table';
import type { Value } from '../macro/values/value';
import { removeCodeFence } from './code-fence';
import { convertNumberColumns } from './number-columns';
import { readGroupedNumber } from './number-text';
import { convertGridToTable, convertTableToGrid, getTypicalCount } from './table-grid';

/** In the order of preference when several fit: a comma also occurs inside numbers and text. */
const DELIMITERS = { tab: '\t', semicolon: ';', pipe: '|', comma: ',' } as const;
export type CsvDelimiter = keyof typeof DELIMITERS;

const SAMPLE_LENGTH = 64 * 1024;
const BATCH_ROW_COUNT = 1_000;
const SAMPLE_ROW_COUNT = 50;
/** No text file contains this character, so it reads each line as one cell. */
const NO_DELIMITER = '\0';
/** Text that a spreadsheet would run. Signed numbers and phone numbers cannot call a function. */
const FORMULA_PATTERN = /^(?:[=@\t\r]|[+-](?![\d\s.,()-]*$))/;

export interface CsvReadOptions {
  delimiter?: CsvDelimiter | 'auto';
  hasHeader?: boolean;
  headerRowNumber?: number;
  keepsSummaryRows?: boolean;
  /** The decimal separator of number columns. `text` converts nothing. */
  numberFormat?: 'auto' | 'point' | 'comma' | 'text';
  isTrimmed?: boolean;
}

export interface CsvWriteOptions {
  delimiter?: CsvDelimiter;
  hasHeader?: boolean;
  hasDecimalComma?: boolean;
  isAlwaysQuoted?: boolean;
  lineEnding?: 'crlf' | 'lf';
  /** The columns to write, in order. All by default. */
  columnNames?: string[];
}

async function loadPapa(): Promise<typeof Papa> {
  return (await import('papaparse')).default;
}

/** Papa's own detection fails on title rows and takes decimal commas for separators. */
function detectDelimiter(papa: typeof Papa, text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH).trim();
  const [firstLine = '', ...otherLines] = sample.split('\n', SAMPLE_ROW_COUNT).filter(Boolean);
  const isDecimalCommaColumn =
    !/[,;|\t]/.test(firstLine) &&
    otherLines.every((line) => readGroupedNumber(line, ',') !== undefined);
  let best = { delimiter: NO_DELIMITER, rowCount: 0 };
  for (const delimiter of isDecimalCommaColumn ? [] : Object.values(DELIMITERS)) {
    const cellCounts = papa
      .parse<string[]>(sample, {
        delimiter,
        newline: '\n',
        preview: SAMPLE_ROW_COUNT,
        skipEmptyLines: true,
      })
      .data.map((cells) => cells.length);
    const typicalCount = getTypicalCount(cellCounts.filter((count) => count > 1));
    const rowCount = cellCounts.filter((count) => count === typicalCount).length;
    const isFirstRowSplit = (cellCounts[0] ?? 0) > 1;
    const isTableBelowTitle =
      rowCount > 1 && rowCount * 2 > cellCounts.length - cellCounts.indexOf(typicalCount);
    if ((isFirstRowSplit || isTableBelowTitle) && rowCount > best.rowCount) {
      best = { delimiter, rowCount };
    }
  }
  return best.delimiter;
}

/** Returns the raw cells and the separator character. Handles a BOM, any line ending and `sep=`. */
export async function parseCsvGrid(
  source: string,
  delimiterName: CsvDelimiter | 'auto' = 'auto',
): Promise<{ grid: string[][]; delimiter: string }> {
  const papa = await loadPapa();
  if (source.slice(0, SAMPLE_LENGTH).includes('\0')) {
    throw new UserError('dataError.notPlainText');
  }
  const normalizedText = removeCodeFence(source)
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?/g, '\n');
  const declaration = /^"?sep=(.)"?[,;\t]*\n/i.exec(normalizedText.slice(0, 200));
  const text = declaration ? normalizedText.slice(declaration[0].length) : normalizedText;
  const delimiter =
    delimiterName === 'auto'
      ? (declaration?.[1] ?? detectDelimiter(papa, text))
      : DELIMITERS[delimiterName];
  // Without `newline`, Papa's own detection takes quadratic time on Hermes.
  const { data, errors } = papa.parse<string[]>(text, { delimiter, newline: '\n' });
  if (errors[0]) {
    throw new UserError('dataError.csvQuote', { rowNumber: (errors[0].row ?? 0) + 1 });
  }
  return { grid: data, delimiter };
}

function unescapeFormula(cell: string): string {
  return cell[0] === "'" && FORMULA_PATTERN.test(cell.slice(1)) ? cell.slice(1) : cell;
}

/** Pass the step's `clock.yieldControl`, so that Stop works on a large file. */
export async function parseCsv(
  source: string,
  options: CsvReadOptions = {},
  yieldControl: () => Promise<void> = () => Promise.resolve(),
): Promise<Table> {
  const {
    hasHeader,
    headerRowNumber,
    keepsSummaryRows = false,
    numberFormat = 'auto',
    isTrimmed = true,
  } = options;
  const { grid, delimiter } = await parseCsvGrid(source, options.delimiter);
  await yieldControl();
  const cleanGrid = grid.map((cells) =>
    cells.map((cell) => unescapeFormula(isTrimmed ? cell.trim() : cell)),
  );
  await yieldControl();
  const table = convertGridToTable(cleanGrid, {
    hasHeader,
    headerRowNumber,
    keepsSummaryRows,
    isWidthChecked: true,
  });
  if (numberFormat !== 'text') {
    await convertNumberColumns(table, {
      separator: ({ auto: undefined, point: '.', comma: ',' } as const)[numberFormat],
      isPointAssumed: delimiter === ',',
      yieldControl,
    });
  }
  return table;
}

/** Ends without a line break. Text that a spreadsheet would run as a formula gets an apostrophe. */
export async function formatCsv(
  table: Table,
  options: CsvWriteOptions = {},
  yieldControl: () => Promise<void> = () => Promise.resolve(),
): Promise<string> {
  const { delimiter = 'comma', hasHeader = true, lineEnding = 'crlf' } = options;

  function formatCell(cell: Value): string {
    const text = convertToText(cell);
    if (typeof cell === 'number') {
      return options.hasDecimalComma ? text.replace('.', ',') : text;
    }
    return FORMULA_PATTERN.test(text) ? `'${text}` : text;
  }

  const rows = convertTableToGrid(table, options.columnNames).slice(hasHeader ? 0 : 1);
  const papa = await loadPapa();
  const newline = lineEnding === 'crlf' ? '\r\n' : '\n';
  const config = {
    delimiter: DELIMITERS[delimiter],
    newline,
    quotes: options.isAlwaysQuoted ?? false,
  };
  const parts: string[] = [];
  for (const batch of chunk(rows, BATCH_ROW_COUNT)) {
    parts.push(
      papa.unparse(
        batch.map((cells) => cells.map(formatCell)),
        config,
      ),
    );
    await yieldControl();
  }
  return parts.join(newline);
}
