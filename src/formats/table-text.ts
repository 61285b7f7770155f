import { escape as escapeHtml } from 'es-toolkit';
import { LIMITS } from '../macro/limits';
import { convertToText } from '../macro/values/conversion';
import type { Table } from '../macro/values/table';
import type { Value } from '../macro/values/value';
import { createValueTooLargeError } from '../macro/values/value-copy';
import { convertTableToGrid } from './table-grid';

const LINE_BREAK_PATTERN = /\r\n?|\n/g;

function formatAlignedText(grid: Value[][]): string {
  const rows = grid.map((cells) =>
    cells.map((cell) => convertToText(cell).replace(LINE_BREAK_PATTERN, ' ')),
  );
  const widths = rows[0]!.map((_name, index) =>
    rows.reduce((width, cells) => Math.max(width, cells[index]!.length), 0),
  );
  // One long cell pads every row.
  if (widths.reduce((sum, width) => sum + width, 0) * rows.length > LIMITS.valueBytes) {
    throw createValueTooLargeError();
  }
  const padCell = (text: string, index: number): string =>
    typeof grid[1]?.[index] === 'number'
      ? text.padStart(widths[index]!)
      : text.padEnd(widths[index]!);
  return rows.map((cells) => cells.map(padCell).join('  ').trimEnd()).join('\n');
}

function formatRecords([names = [], ...rows]: Value[][]): string {
  return rows
    .map((cells) =>
      cells.map((cell, index) => `${names[index]}: ${convertToText(cell)}`).join('\n'),
    )
    .join('\n\n');
}

function formatMarkdown([names = [], ...rows]: Value[][]): string {
  const escapeCell = (cell: Value): string =>
    convertToText(cell)
      .replace(/[\\|*_`<[]/g, '\\$&')
      .replace(LINE_BREAK_PATTERN, '<br>');
  const rule = names.map((_name, index) => (typeof rows[0]?.[index] === 'number' ? '--:' : '---'));
  return [names, rule, ...rows]
    .map((cells) => `| ${cells.map(escapeCell).join(' | ')} |`)
    .join('\n');
}

function formatHtml([names = [], ...rows]: Value[][]): string {
  const formatRow = (cells: Value[], tag: string): string =>
    `<tr>${cells.map((cell) => `<${tag}>${escapeHtml(convertToText(cell)).replace(LINE_BREAK_PATTERN, '<br>')}</${tag}>`).join('')}</tr>`;
  return [
    '<table>',
    formatRow(names, 'th'),
    ...rows.map((cells) => formatRow(cells, 'td')),
    '</table>',
  ].join('\n');
}

const FORMATTERS = {
  text: formatAlignedText,
  records: formatRecords,
  markdown: formatMarkdown,
  html: formatHtml,
};

/** Cell text never becomes markup. */
export function formatTableAsText(table: Table, format: keyof typeof FORMATTERS): string {
  return FORMATTERS[format](convertTableToGrid(table));
}
