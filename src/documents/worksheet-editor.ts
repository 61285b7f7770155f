import { utils } from '@e965/xlsx';
import type { Element } from '@xmldom/xmldom';
import { UserError } from '../i18n/user-error';
import { convertToText } from '../macro/values/conversion';
import type { Value } from '../macro/values/value';
import {
  createElement,
  listChildren,
  listDescendants,
  removeElement,
  removeInvalidXmlCharacters,
} from './office-package';

const MAX_ROW_COUNT = 1_048_576;
const MAX_COLUMN_COUNT = 16_384;
const MAX_CELL_LENGTH = 32_767;

function clearCell(cell: Element): void {
  listChildren(cell).forEach(removeElement);
  ['t', 'cm', 'vm'].forEach((name) => cell.removeAttribute(name));
}

/** Text is stored as an inline string, which a spreadsheet never evaluates. */
function fillCell(cell: Element, value: Value): void {
  const formula = listChildren(cell, 'f')[0];
  const text = removeInvalidXmlCharacters(convertToText(value));
  const address = cell.getAttribute('r') ?? '';
  if (formula?.getAttribute('ref')?.includes(':')) {
    throw new UserError('documents.error.sharedFormula', { address });
  }
  if (text.length > MAX_CELL_LENGTH) {
    throw new UserError('documents.error.cellTooLong', { address, limit: MAX_CELL_LENGTH });
  }
  clearCell(cell);
  if (typeof value === 'number' || typeof value === 'boolean') {
    cell.setAttribute('t', typeof value === 'number' ? 'n' : 'b');
    cell.appendChild(createElement(cell, 'v')).textContent = String(Number(value));
  } else if (text !== '') {
    cell.setAttribute('t', 'inlineStr');
    const textElement = createElement(cell, 't', { 'xml:space': 'preserve' });
    // A spreadsheet decodes `_x0041_` as a character unless the underscore is escaped.
    textElement.textContent = text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
    cell.appendChild(createElement(cell, 'is')).appendChild(textElement);
  }
}

/** Returns the children by zero-based index. One without an `r` attribute follows the previous one. */
function indexChildren(
  parent: Element,
  localName: string,
  decodeIndex: (reference: string) => number,
): Element[] {
  const children: Element[] = [];
  for (const child of listChildren(parent, localName)) {
    const reference = child.getAttribute('r');
    children[reference ? decodeIndex(reference) : children.length] = child;
  }
  return children;
}

function insertChild(parent: Element, children: Element[], index: number, child: Element): Element {
  let nextIndex = index + 1;
  while (nextIndex < children.length && !children[nextIndex]) {
    nextIndex++;
  }
  const nextChild = children[nextIndex];
  if (nextChild) {
    parent.insertBefore(child, nextChild);
  } else {
    parent.appendChild(child);
  }
  children[index] = child;
  return child;
}

/** LibreOffice and file viewers show a formula's saved result without recalculating it. */
export function deleteFormulaResults(worksheet: Element): void {
  for (const formula of listDescendants(worksheet, 'f')) {
    const cell = formula.parentNode as Element;
    listChildren(cell, 'v').forEach(removeElement);
    cell.removeAttribute('t');
  }
}

/** Changes cell values in a worksheet's XML, and keeps styles, widths, merges and charts. */
export class WorksheetEditor {
  private readonly sheetData: Element;
  private readonly rows: Element[];

  constructor(worksheet: Element) {
    const [sheetData] = listChildren(worksheet, 'sheetData');
    if (!sheetData) {
      throw new UserError('documents.error.damaged', { format: 'XLSX' });
    }
    this.sheetData = sheetData;
    this.rows = indexChildren(sheetData, 'row', utils.decode_row);
    // The optional used range would be stale.
    listChildren(worksheet, 'dimension').forEach(removeElement);
  }

  clearValues(): void {
    listDescendants(this.sheetData, 'c').forEach(clearCell);
  }

  /** Skips undefined values. A new cell takes its style from the row at styleRowIndex. */
  writeRow(
    rowIndex: number,
    startColumnIndex: number,
    values: (Value | undefined)[],
    styleRowIndex = -1,
  ): void {
    if (rowIndex >= MAX_ROW_COUNT || startColumnIndex + values.length > MAX_COLUMN_COUNT) {
      throw new UserError('documents.error.sheetFull');
    }
    const { sheetData, rows } = this;
    const row =
      rows[rowIndex] ??
      insertChild(
        sheetData,
        rows,
        rowIndex,
        createElement(sheetData, 'row', { r: `${rowIndex + 1}` }),
      );
    row.removeAttribute('spans');
    const cells = this.listCells(rowIndex);
    const styleCells = this.listCells(styleRowIndex);
    values.forEach((value, offset) => {
      if (value === undefined) {
        return;
      }
      const columnIndex = startColumnIndex + offset;
      const address = utils.encode_cell({ r: rowIndex, c: columnIndex });
      const style = styleCells[columnIndex]?.getAttribute('s');
      const attributes = { r: address, ...(style ? { s: style } : {}) };
      fillCell(
        cells[columnIndex] ??
          insertChild(row, cells, columnIndex, createElement(row, 'c', attributes)),
        value,
      );
    });
  }

  private listCells(rowIndex: number): Element[] {
    const row = this.rows[rowIndex];
    return row ? indexChildren(row, 'c', (address) => utils.decode_cell(address).c) : [];
  }
}
