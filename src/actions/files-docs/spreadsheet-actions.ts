import { appendCsvRows } from '../../files/csv-append';
import { encodeText, readTextFile } from '../../files/text-files';
import { formatCsv, parseCsv } from '../../formats/csv';
import { CSV_READ_PARAMS, CSV_WRITE_PARAMS, HEADER_PARAMS } from '../../formats/csv-params';
import { UserError } from '../../i18n/user-error';
import { createTable } from '../../macro/values/table';
import { defineAction } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineKeyValueParam,
  defineTableParam,
  defineTextParam,
  makeOptional,
} from '../params';
import { defineConflictParam, definePathParam } from '../params/path-params';
import { definePathOutput, ENCODING_PARAM, MAX_DOCUMENT_BYTES } from './file-params';

const EXAMPLE_TABLE = [{ Item: 'Tea', Price: 3.5 }];
const TABLE_OUTPUT = { type: 'table' as const, defaultName: 'rows', mock: EXAMPLE_TABLE };
const TABLE_PARAM = defineTableParam({ labelKey: 'files.param.table' });
const SHEET_PARAM = makeOptional(defineTextParam({ labelKey: 'files.param.sheetName' }));
const CSV_EXTENSIONS = ['csv', 'tsv', 'txt'];

export const spreadsheetActions = [
  defineAction({
    type: 'readCsvFile',
    icon: 'sheet',
    params: {
      path: definePathParam({ extensions: CSV_EXTENSIONS }),
      ...CSV_READ_PARAMS,
      encoding: ENCODING_PARAM,
    },
    effects: ['fileReader'],
    output: TABLE_OUTPUT,
    example: { path: 'prices.csv' },
    async executeStep({ path, encoding, ...options }, { fileReader, clock }) {
      const { text } = await readTextFile(fileReader, path, encoding);
      return parseCsv(text, options, () => clock.yieldControl());
    },
  }),
  defineAction({
    type: 'writeCsvFile',
    icon: 'sheet',
    params: {
      path: definePathParam({ access: 'write', extensions: CSV_EXTENSIONS }),
      table: TABLE_PARAM,
      ifExists: defineConflictParam(),
      ...CSV_WRITE_PARAMS,
      encoding: ENCODING_PARAM,
      hasBom: defineBooleanParam({ defaultValue: true, isAdvanced: true }),
    },
    effects: ['fileWriter'],
    output: definePathOutput('prices.csv'),
    example: { path: 'prices.csv', table: EXAMPLE_TABLE },
    async executeStep({ path, table, ifExists, ...options }, { fileWriter }) {
      const text = await formatCsv(table, options);
      const lineEnding = options.lineEnding === 'crlf' ? '\r\n' : '\n';
      const bytes = encodeText(text && text + lineEnding, options);
      return fileWriter.writeBytes(path, bytes, ifExists);
    },
  }),
  defineAction({
    type: 'appendCsvRow',
    icon: 'between-horizontal-end',
    params: {
      path: definePathParam({ access: 'write', extensions: CSV_EXTENSIONS }),
      row: defineKeyValueParam(),
      delimiter: { ...CSV_WRITE_PARAMS.delimiter, isAdvanced: true },
      encoding: ENCODING_PARAM,
    },
    effects: ['fileWriter'],
    example: { path: 'prices.csv', row: [{ key: 'Item', value: 'Tea' }] },
    executeStep({ path, row, ...options }, { fileWriter }) {
      if (row.length === 0) {
        throw new UserError('files.error.emptyRow');
      }
      const columnNames = row.map(([name]) => name);
      const rows = createTable(columnNames, [Object.fromEntries(row)]);
      return fileWriter.runExclusively(() => appendCsvRows(fileWriter, path, rows, options));
    },
  }),
  defineAction({
    type: 'readXlsxSheet',
    icon: 'file-spreadsheet',
    params: {
      path: definePathParam({ extensions: ['xlsx', 'xlsm', 'xls', 'ods'] }),
      sheetName: SHEET_PARAM,
      ...HEADER_PARAMS,
      isFormatted: defineBooleanParam({ isAdvanced: true }),
      skipsUncalculated: defineBooleanParam({ isAdvanced: true }),
    },
    effects: ['fileReader'],
    output: TABLE_OUTPUT,
    example: { path: 'prices.xlsx' },
    async executeStep({ path, skipsUncalculated, ...options }, { fileReader }) {
      const { readSheetTable } = await import('../../documents/xlsx-reader');
      const uncalculatedValue = skipsUncalculated ? '' : undefined;
      return readSheetTable(await fileReader.readBytes(path), { ...options, uncalculatedValue });
    },
  }),
  defineAction({
    type: 'writeXlsxSheet',
    icon: 'file-spreadsheet',
    params: {
      path: definePathParam({ access: 'write', extensions: ['xlsx', 'xlsm'] }),
      table: TABLE_PARAM,
      sheetName: SHEET_PARAM,
      mode: defineChoiceParam({ options: ['append', 'replace', 'atCell'] }),
      startCell: defineTextParam({
        defaultValue: 'A1',
        isIdentifier: true,
        isVisible: ({ mode }) => mode === 'atCell',
      }),
      hasHeader: defineBooleanParam({ defaultValue: true }),
    },
    effects: ['fileWriter'],
    output: definePathOutput('prices.xlsx'),
    example: { path: 'prices.xlsx', table: EXAMPLE_TABLE },
    async executeStep({ path, table, ...options }, { fileWriter, clock }) {
      const { writeSheetTable } = await import('../../documents/xlsx-writer');
      return fileWriter.runExclusively(async () => {
        const oldBytes = (await fileWriter.findInfo(path))
          ? await fileWriter.readBytes(path, MAX_DOCUMENT_BYTES)
          : undefined;
        const bytes = await writeSheetTable(oldBytes, table, options, () => clock.yieldControl());
        return fileWriter.writeBytes(path, bytes, 'overwrite');
      });
    },
  }),
];
