import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import { convertToText } from '../macro/values/conversion';
import { createTable, getColumnNames, type Table } from '../macro/values/table';
import { getField, setField, type Value, type ValueObject } from '../macro/values/value';
import { removeSummaryRows, startsWithSecondHeader } from './summary-rows';

/** Rows of cells, as a spreadsheet or a CSV file holds them. Rows may be short or sparse. */
export type Grid = (Value | undefined)[][];

export interface GridOptions {
  /** true by default. Without a header the columns are named "Column 1", "Column 2". */
  hasHeader?: boolean;
  /** Counted from 1. When omitted, title rows above the header are detected and skipped. */
  headerRowNumber?: number;
  /** Rejects a row with filled cells past the header row, which in CSV means a missing quote. */
  isWidthChecked?: boolean;
  /** When false, rows of units and totals are dropped and a header of two rows is refused. */
  keepsSummaryRows?: boolean;
}

const SAMPLE_ROW_COUNT = 50;

function isBlankCell(cell: Value | undefined): boolean {
  return cell === undefined || cell === null || (typeof cell === 'string' && cell.trim() === '');
}

/** The number of cells up to and including the last filled one. */
function getRowWidth(row: Grid[number] = []): number {
  let width = row.length;
  while (width > 0 && isBlankCell(row[width - 1])) {
    width--;
  }
  return width;
}

/** The most frequent positive count, and the larger one on a tie. */
export function getTypicalCount(counts: number[]): number {
  const frequencies = new Map<number, number>();
  for (const count of counts.filter((candidate) => candidate > 0)) {
    frequencies.set(count, (frequencies.get(count) ?? 0) + 1);
  }
  return (
    [...frequencies].sort((left, right) => right[1] - left[1] || right[0] - left[0])[0]?.[0] ?? 0
  );
}

/** A title is at most half as wide as the table, or narrower than it and above an empty row. */
function findHeaderIndex(grid: Grid): number {
  const startIndex = Math.max(
    0,
    grid.findIndex((row) => getRowWidth(row) > 0),
  );
  const rows = Array.from(
    grid.slice(startIndex, startIndex + SAMPLE_ROW_COUNT),
    (row) => row ?? [],
  );
  const widths = rows.map((row) => getRowWidth(row));
  const tableWidth = getTypicalCount(widths.filter((width) => width > 1));
  const offset = rows.findIndex((row, index) => {
    const width = widths[index]!;
    const filledCount = row.filter((cell) => !isBlankCell(cell)).length;
    const isTitle =
      width * 2 <= tableWidth ||
      (filledCount === 1 && tableWidth > 2) ||
      (width < tableWidth && widths[index + 1] === 0);
    return !isTitle;
  });
  return startIndex + Math.max(0, offset);
}

/** Names blank columns by position and numbers repeated names: "Price", "Price 2". */
export function createUniqueColumnNames(headerCells: Grid[number]): string[] {
  const names = Array.from(headerCells, (cell, index) =>
    isBlankCell(cell)
      ? translate('data.columnName', { number: index + 1 })
      : convertToText(cell ?? '').trim(),
  );
  const takenNames = new Set(names);
  const lastSuffixes = new Map<string, number>();
  return names.map((name) => {
    let suffix = lastSuffixes.get(name);
    if (suffix === undefined) {
      lastSuffixes.set(name, 1);
      return name;
    }
    do {
      suffix++;
    } while (takenNames.has(`${name} ${suffix}`));
    lastSuffixes.set(name, suffix);
    takenNames.add(`${name} ${suffix}`);
    return `${name} ${suffix}`;
  });
}

/** Drops title rows, empty rows, and columns with neither a name nor a value. A missing cell is ''. */
export function convertGridToTable(grid: Grid, options: GridOptions = {}): Table {
  const {
    hasHeader = true,
    headerRowNumber,
    isWidthChecked = false,
    keepsSummaryRows = true,
  } = options;
  if (hasHeader && headerRowNumber !== undefined && headerRowNumber > grid.length) {
    throw new UserError('dataError.noHeaderRow', { rowNumber: headerRowNumber });
  }
  const headerIndex = hasHeader ? (headerRowNumber ?? findHeaderIndex(grid) + 1) - 1 : -1;
  const headerCells = grid[headerIndex] ?? [];
  const usedColumns = Array.from(headerCells, (cell) => !isBlankCell(cell));
  const dataRows: Grid = [];
  for (let rowIndex = headerIndex + 1; rowIndex < grid.length; rowIndex++) {
    const cells = grid[rowIndex] ?? [];
    const width = getRowWidth(cells);
    if (isWidthChecked && hasHeader && width > headerCells.length) {
      throw new UserError('dataError.rowTooWide', {
        rowNumber: rowIndex + 1,
        cellCount: width,
        columnCount: headerCells.length,
      });
    }
    for (let index = 0; index < width; index++) {
      usedColumns[index] ||= !isBlankCell(cells[index]);
    }
    if (width > 0) {
      dataRows.push(cells);
    }
  }
  const isLayoutChecked = hasHeader && !keepsSummaryRows;
  if (
    isLayoutChecked &&
    headerRowNumber === undefined &&
    startsWithSecondHeader(headerCells, dataRows)
  ) {
    throw new UserError('dataError.twoHeaderRows', {
      first: headerIndex + 1,
      second: headerIndex + 2,
    });
  }
  const columns = createUniqueColumnNames(usedColumns.map((_isUsed, index) => headerCells[index]))
    .map((name, index) => ({ name, index }))
    .filter(({ index }) => usedColumns[index]);
  const rows = (isLayoutChecked ? removeSummaryRows(dataRows) : dataRows).map((cells) => {
    const row: ValueObject = {};
    for (let position = 0; position < columns.length; position++) {
      const { name, index } = columns[position]!;
      setField(row, name, cells[index] ?? '');
    }
    return row;
  });
  return createTable(
    columns.map(({ name }) => name),
    rows,
  );
}

/** The first row holds columnNames. A missing cell is ''. */
export function convertTableToGrid(table: Table, columnNames = getColumnNames(table)): Value[][] {
  return [columnNames, ...table.map((row) => columnNames.map((name) => getField(row, name) ?? ''))];
}
