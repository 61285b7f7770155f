import { formatCsv, parseCsv, parseCsvGrid, type CsvWriteOptions } from '../formats/csv';
import { UserError } from '../i18n/user-error';
import { getColumnNames, type Table } from '../macro/values/table';
import type { FileWriter } from './file-writer';
import { appendText, readTextFile, type TextEncoding } from './text-files';

const DELIMITER_NAMES = { ',': 'comma', ';': 'semicolon', '\t': 'tab', '|': 'pipe' } as const;
const SAMPLE_LENGTH = 64 * 1024;

/** For rows with a column that the file's header lacks, whose values would otherwise be lost. */
export function createUnknownColumnError(rows: Table, columnNames: string[]): UserError {
  const name = getColumnNames(rows).find((candidate) => !columnNames.includes(candidate)) ?? '';
  return new UserError('files.error.unknownColumn', { name, columns: columnNames.join(', ') });
}

/** Follows an existing file's columns, separator, decimal mark and line ending. */
export async function appendCsvRows(
  files: FileWriter,
  path: string,
  rows: Table,
  options: Pick<CsvWriteOptions, 'delimiter'> & { encoding: TextEncoding },
): Promise<void> {
  const { encoding } = options;
  const { text } = (await files.findInfo(path))
    ? await readTextFile(files, path, encoding)
    : { text: '' };
  if (text.trim() === '') {
    const format = { encoding, hasBom: true, lineEnding: '\r\n' };
    return appendText(files, path, await formatCsv(rows, options), format);
  }
  const sample = getLeadingRows(text);
  const { grid, delimiter } = await parseCsvGrid(sample);
  const columnNames = getColumnNames(await parseCsv(sample, { numberFormat: 'text' }));
  if (!getColumnNames(rows).every((name) => columnNames.includes(name))) {
    throw createUnknownColumnError(rows, columnNames);
  }
  const isCrlf = sample.includes('\r\n');
  const newText = await formatCsv(rows, {
    columnNames: alignWithHeader(columnNames, grid),
    hasHeader: false,
    delimiter: DELIMITER_NAMES[delimiter as keyof typeof DELIMITER_NAMES],
    hasDecimalComma: delimiter !== ',' && grid.flat().some((cell) => /^-?\d+,\d+$/.test(cell)),
    lineEnding: isCrlf ? 'crlf' : 'lf',
  });
  return appendText(files, path, newText, { encoding, lineEnding: isCrlf ? '\r\n' : '\n' });
}

/** Cuts a long file at a line break outside quotes. */
function getLeadingRows(text: string): string {
  const sample = text.slice(0, text.indexOf('\n', SAMPLE_LENGTH) + 1);
  return sample !== '' && sample.split('"').length % 2 === 1 ? sample : text;
}

/** The table omits empty columns, which a new row must skip too. */
function alignWithHeader(columnNames: string[], grid: string[][]): string[] {
  const header = grid
    .map((cells) => cells.map((cell) => cell.trim()))
    .find((cells) => columnNames.every((name) => cells.includes(name)));
  return header ?? columnNames;
}
