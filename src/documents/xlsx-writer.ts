import { utils } from '@e965/xlsx';
import type { Element } from '@xmldom/xmldom';
import { createUnknownColumnError } from '../files/csv-append';
import { convertGridToTable, convertTableToGrid, type Grid } from '../formats/table-grid';
import { UserError } from '../i18n/user-error';
import { convertToText } from '../macro/values/conversion';
import { getColumnNames, type Table } from '../macro/values/table';
import { getField } from '../macro/values/value';
import {
  createElement,
  listChildren,
  listDescendants,
  OfficePackage,
  RELATIONSHIP_NAMESPACE,
  unzipPackage,
} from './office-package';
import { deleteFormulaResults, WorksheetEditor } from './worksheet-editor';
import { readSheetGrid } from './xlsx-reader';

const NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const SHEET_NAME_PATTERN = /^(?!')[^\\/?*[\]:\p{Cc}]{1,31}$/u;
/** The children of a workbook that the schema puts before calcPr. */
const LEADING_ELEMENTS = ['sheets', 'functionGroups', 'externalReferences', 'definedNames'];

/** Makes a formula without a result count as a filled cell, so that no appended row overwrites it. */
const FORMULA_MARKER = '=';

export interface SheetWriteOptions {
  sheetName?: string;
  mode: 'append' | 'replace' | 'atCell';
  startCell: string;
  hasHeader: boolean;
}

interface CellBlock {
  rows: Grid;
  rowIndex: number;
  columnIndex: number;
  styleRowIndex?: number;
}

function createWorkbook(): OfficePackage {
  const workbook = OfficePackage.createEmpty('XLSX');
  workbook.addPart('', {
    target: 'xl/workbook.xml',
    type: 'officeDocument',
    contentType: `${CONTENT_TYPE_PREFIX}.sheet.main+xml`,
    content: `<workbook xmlns="${NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets/></workbook>`,
  });
  return workbook;
}

function addSheet(workbook: OfficePackage, sheets: Element, name: string): Element {
  if (!SHEET_NAME_PATTERN.test(name) || name.endsWith("'")) {
    throw new UserError('documents.error.sheetName', { name });
  }
  const relationshipId = workbook.addPart(workbook.getMainPartName(), {
    target: 'worksheets/sheet#.xml',
    type: 'worksheet',
    contentType: `${CONTENT_TYPE_PREFIX}.worksheet+xml`,
    content: `<worksheet xmlns="${NAMESPACE}"><sheetFormatPr defaultColWidth="16" defaultRowHeight="15"/><sheetData/></worksheet>`,
  });
  const sheetIds = listChildren(sheets).map((sheet) => Number(sheet.getAttribute('sheetId')));
  const sheet = createElement(sheets, 'sheet', {
    name,
    sheetId: `${Math.max(0, ...sheetIds) + 1}`,
  });
  sheet.setAttributeNS(RELATIONSHIP_NAMESPACE, 'r:id', relationshipId);
  sheets.appendChild(sheet);
  return sheet;
}

/** Formula results are stale after an edit, and the calculation chain may name a cleared cell. */
function requestRecalculation(workbook: OfficePackage, root: Element): void {
  workbook
    .listRelatedParts(workbook.getMainPartName(), 'worksheet')
    .filter(({ name }) => workbook.matchesPart(name, /<(\w+:)?f[ >]/))
    .forEach(({ name }) => deleteFormulaResults(workbook.openPart(name)));
  workbook.deleteRelatedParts(workbook.getMainPartName(), 'calcChain');
  const previous = listChildren(root).filter(({ localName }) =>
    LEADING_ELEMENTS.includes(localName!),
  );
  const settings =
    listChildren(root, 'calcPr')[0] ??
    (root.insertBefore(createElement(root, 'calcPr'), previous.at(-1)!.nextSibling) as Element);
  settings.setAttribute('fullCalcOnLoad', '1');
}

/** Puts each value under the header of its column, below the last filled row. */
function planAppend(grid: Grid, table: Table, hasHeader: boolean): CellBlock | undefined {
  const lastIndex = grid.reduce(
    (last, cells, index) => (cells.some((cell) => cell !== '') ? index : last),
    -1,
  );
  if (lastIndex < 0) {
    return undefined;
  }
  const position = { rowIndex: lastIndex + 1, columnIndex: 0, styleRowIndex: lastIndex };
  if (!hasHeader) {
    return { ...position, rows: convertTableToGrid(table).slice(1) };
  }
  const textRows = Array.from(grid, (cells = []) =>
    Array.from(cells, (cell) => convertToText(cell ?? '')),
  );
  const columnNames = getColumnNames(table);
  const headerIndex = textRows.findIndex((cells) =>
    columnNames.every((name) => cells.includes(name)),
  );
  if (headerIndex < 0) {
    const sheetColumnNames = getColumnNames(convertGridToTable(grid));
    throw createUnknownColumnError(table, sheetColumnNames);
  }
  return {
    ...position,
    styleRowIndex: lastIndex > headerIndex ? lastIndex : undefined,
    rows: table.map((row) => textRows[headerIndex]!.map((name) => getField(row, name))),
  };
}

function planBlock(table: Table, { mode, startCell, hasHeader }: SheetWriteOptions): CellBlock {
  const address = mode === 'atCell' ? startCell.trim().toUpperCase() : 'A1';
  if (!/^[A-Z]{1,3}[1-9]\d*$/.test(address)) {
    throw new UserError('documents.error.cellAddress', { address: startCell });
  }
  const { r: rowIndex, c: columnIndex } = utils.decode_cell(address);
  return { rowIndex, columnIndex, rows: convertTableToGrid(table).slice(hasHeader ? 0 : 1) };
}

/** Creates the workbook when bytes is undefined, and the sheet when it is missing. */
export async function writeSheetTable(
  bytes: Uint8Array | undefined,
  table: Table,
  options: SheetWriteOptions,
  yieldControl: () => Promise<void>,
): Promise<Uint8Array> {
  const workbook = bytes
    ? new OfficePackage(unzipPackage(bytes, 'XLSX'), 'XLSX')
    : createWorkbook();
  const root = workbook.openPart(workbook.getMainPartName());
  const [sheets] = listDescendants(root, 'sheets');
  if (!sheets) {
    throw new UserError('documents.error.damaged', { format: 'XLSX' });
  }
  const existingSheet = listChildren(sheets).find((sheet) =>
    options.sheetName
      ? sheet.getAttribute('name')?.toLowerCase() === options.sheetName.toLowerCase()
      : (sheet.getAttribute('state') ?? 'visible') === 'visible',
  );
  const sheet = existingSheet ?? addSheet(workbook, sheets, options.sheetName || 'Sheet1');
  const part = workbook
    .listRelatedParts(workbook.getMainPartName(), 'worksheet')
    .find(({ id }) => id === sheet.getAttributeNS(RELATIONSHIP_NAMESPACE, 'id'));
  const editor = new WorksheetEditor(workbook.openPart(part?.name ?? ''));
  if (options.mode === 'replace') {
    editor.clearValues();
  }
  const grid =
    bytes && existingSheet && options.mode === 'append'
      ? readSheetGrid(bytes, { ...options, uncalculatedValue: FORMULA_MARKER })
      : [];
  const block = planAppend(grid, table, options.hasHeader) ?? planBlock(table, options);
  for (const [offset, values] of block.rows.entries()) {
    editor.writeRow(block.rowIndex + offset, block.columnIndex, values, block.styleRowIndex);
    await yieldControl();
  }
  requestRecalculation(workbook, root);
  return workbook.saveBytes();
}
