import { convertToText } from '../macro/values/conversion';
import type { Value } from '../macro/values/value';
import { readGroupedNumber, type DecimalSeparator } from './number-text';

type Row = (Value | undefined)[];

const SAMPLE_ROW_COUNT = 20;
const TOTAL_LABEL_PATTERN =
  /^((grand )?totale?s?|sum(me|a)?|gesamt(summe)?|razem|итого|всего|разом|усього|всього):?$/i;

const getCellText = (cell: Row[number]): string => convertToText(cell ?? '').trim();

function readCellNumber(cell: Row[number], separator: DecimalSeparator): number | undefined {
  return typeof cell === 'number' ? cell : readGroupedNumber(getCellText(cell), separator);
}

function isNumberCell(cell: Row[number]): boolean {
  return (readCellNumber(cell, '.') ?? readCellNumber(cell, ',')) !== undefined;
}

/** The indexes of the columns in which the first rows hold numbers and nothing else. */
function listNumberColumns(rows: Row[]): number[] {
  const sample = rows.slice(0, SAMPLE_ROW_COUNT);
  return Array.from(sample[0] ?? [], (_cell, index) => index).filter((index) => {
    const cells = sample.map((row) => row[index]).filter((cell) => getCellText(cell) !== '');
    return cells.length > 0 && cells.every(isNumberCell);
  });
}

/** True when the first row has words, without digits, above every column of numbers. */
function hasWordsAboveNumbers([firstRow = [], ...otherRows]: Row[]): boolean {
  const numberColumns = listNumberColumns(otherRows);
  return (
    numberColumns.length > 0 &&
    numberColumns.every(
      (index) => getCellText(firstRow[index]) !== '' && !isNumberCell(firstRow[index]),
    )
  );
}

/** True when the header has gaps that the first row fills with names, as under merged group names. */
export function startsWithSecondHeader(headerCells: Row, rows: Row[]): boolean {
  const firstRow = Array.from(rows[0] ?? [], getCellText);
  const hasGapAfterName = firstRow.some(
    (_text, index) => index > 0 && getCellText(headerCells[index]) === '',
  );
  return hasGapAfterName && !firstRow.includes('') && hasWordsAboveNumbers(rows);
}

/** True when the first row is empty except for words above the columns of numbers. */
function startsWithUnits(rows: Row[]): boolean {
  const numberColumns = listNumberColumns(rows.slice(1));
  const hasTextColumn = (rows[1]?.length ?? 0) > numberColumns.length;
  const areOtherCellsEmpty = (rows[0] ?? []).every(
    (cell, index) => numberColumns.includes(index) || getCellText(cell) === '',
  );
  return hasTextColumn && areOtherCellsEmpty && hasWordsAboveNumbers(rows);
}

/** True when the last row is labelled as a total and one of its numbers is its column's sum. */
function endsWithTotal(rows: Row[]): boolean {
  const lastRow = rows[rows.length - 1] ?? [];
  if (rows.length < 3 || !lastRow.some((cell) => TOTAL_LABEL_PATTERN.test(getCellText(cell)))) {
    return false;
  }
  return (['.', ','] as const).some((separator) =>
    lastRow.some((cell, index) => {
      const total = readCellNumber(cell, separator);
      const sum = rows
        .slice(0, -1)
        .reduce((partialSum, row) => partialSum + (readCellNumber(row[index], separator) ?? 0), 0);
      return total !== undefined && total !== 0 && Math.abs(sum - total) < 0.01;
    }),
  );
}

/** Removes a row of units below the header and a row of totals below the data. */
export function removeSummaryRows(rows: Row[]): Row[] {
  const dataRows = startsWithUnits(rows) ? rows.slice(1) : rows;
  return endsWithTotal(dataRows) ? dataRows.slice(0, -1) : dataRows;
}
