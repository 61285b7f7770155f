import { read, SSF, utils, type CellObject, type ParsingOptions, type WorkBook } from '@e965/xlsx';
import { convertGridToTable, type Grid, type GridOptions } from '../formats/table-grid';
import { UserError } from '../i18n/user-error';
import { normalizeNumber } from '../macro/values/conversion';
import type { Table } from '../macro/values/table';
import type { Value } from '../macro/values/value';
import { isCompoundFile, unzipPackage } from './office-package';

export interface SheetOptions extends GridOptions {
  /** The first visible sheet by default. */
  sheetName?: string;
  /** Every cell is the text that the spreadsheet shows. */
  isFormatted?: boolean;
  /** The value of a formula without a saved result. When omitted, such a formula is an error. */
  uncalculatedValue?: string;
}

function parseWorkbook(bytes: Uint8Array, options: ParsingOptions): WorkBook {
  // The library has no size limit, and would read bytes of any other format as CSV.
  if (!isCompoundFile(bytes)) {
    unzipPackage(bytes, 'XLSX', { isCheckOnly: true });
  }
  try {
    return read(bytes, { type: 'array', dense: true, cellNF: true, cellHTML: false, ...options });
  } catch (error) {
    const isEncrypted = /password|encrypt/i.test((error as Error).message);
    throw new UserError(
      isEncrypted ? 'documents.error.officeEncrypted' : 'documents.error.damaged',
      { format: 'XLSX' },
    );
  }
}

/** Dates become ISO text, and a number shown with leading zeros keeps them. */
function readCell(cell: CellObject, isDate1904: boolean): Value {
  const format = String(cell.z ?? '');
  if (cell.t !== 'n' || typeof cell.v !== 'number') {
    const value = cell.t === 'e' ? cell.w : (cell.v as Value | undefined);
    return typeof value === 'string' ? value.trim() : (value ?? '');
  }
  if (SSF.is_date(format) && !/\[h+\]/i.test(format)) {
    const dateFormat = Number.isInteger(cell.v) ? 'yyyy-mm-dd' : 'yyyy-mm-dd"T"hh:mm:ss';
    return SSF.format(cell.v < 1 ? 'hh:mm:ss' : dateFormat, cell.v, { date1904: isDate1904 });
  }
  if (SSF.is_date(format) || /^0{2}[0\\ -]*$/.test(format)) {
    return cell.w ?? cell.v;
  }
  return Math.abs(cell.v) >= 1e15 && Math.abs(cell.v) < 1e21
    ? String(cell.v)
    : normalizeNumber(cell.v);
}

function readWorkbookGrid(workbook: WorkBook, options: SheetOptions): Grid {
  const { SheetNames: names, Workbook: properties } = workbook;
  const name = names.find((candidate, index) =>
    options.sheetName
      ? candidate.toLowerCase() === options.sheetName.toLowerCase()
      : !properties?.Sheets?.[index]?.Hidden,
  );
  if (name === undefined) {
    throw new UserError('documents.error.noSheet', {
      name: options.sheetName ?? '',
      sheets: names.join(', '),
    });
  }
  const rows = workbook.Sheets[name]?.['!data'];
  if (!workbook.Sheets[name]) {
    throw new UserError('documents.error.damaged', { format: 'XLSX' });
  }
  return (rows ?? []).map((cells, rowIndex) =>
    cells.map((cell, columnIndex) => {
      if (cell.f && cell.t === 'z') {
        if (options.uncalculatedValue !== undefined) {
          return options.uncalculatedValue;
        }
        const address = utils.encode_cell({ r: rowIndex, c: columnIndex });
        throw new UserError('documents.error.notCalculated', { address });
      }
      return options.isFormatted ? (cell.w ?? '') : readCell(cell, !!properties?.WBProps?.date1904);
    }),
  );
}

export function readSheetGrid(bytes: Uint8Array, options: SheetOptions): Grid {
  return readWorkbookGrid(parseWorkbook(bytes, { sheetStubs: true }), options);
}

/** A first sheet of one column in front of a wider one is probably a cover, so the user must choose. */
function assertNoCoverSheet({ SheetNames, Sheets, Workbook: properties }: WorkBook): void {
  const [firstName, ...otherNames] = SheetNames.filter(
    (_name, index) => !properties?.Sheets?.[index]?.Hidden,
  );
  const hasSeveralColumns = (name: string): boolean =>
    (Sheets[name]?.['!data'] ?? []).some(
      (cells) => cells.filter((cell) => cell.v !== undefined).length > 1,
    );
  if (
    firstName !== undefined &&
    !hasSeveralColumns(firstName) &&
    otherNames.some(hasSeveralColumns)
  ) {
    throw new UserError('dataError.coverSheet', {
      name: firstName,
      sheets: [firstName, ...otherNames].join(', '),
    });
  }
}

export function readSheetTable(bytes: Uint8Array, options: SheetOptions): Table {
  const workbook = parseWorkbook(bytes, { sheetStubs: true });
  if (!options.sheetName) {
    assertNoCoverSheet(workbook);
  }
  return convertGridToTable(readWorkbookGrid(workbook, options), options);
}
