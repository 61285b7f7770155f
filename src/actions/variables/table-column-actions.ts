import { formatTableAsText } from '../../formats/table-text';
import { createUniqueColumnNames } from '../../formats/table-grid';
import { createTable, getColumnNames } from '../../macro/values/table';
import { defineAction, defineGroup } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineDeferredValueParam,
  defineNumberParam,
  defineTextParam,
  makeOptional,
} from '../params';
import { COLUMN_PARAM, NAME_LIST_PARAM, TABLE_PARAM } from './data-params';
import { createSizeGuard, mapItems } from './iteration';
import {
  assertColumns,
  assertDistinctColumns,
  createRow,
  EXAMPLE_TABLE,
  getCell,
  ROW_NAMES,
  TABLE_OUTPUT,
} from './table-access';

const addTableColumn = defineAction({
  type: 'addTableColumn',
  icon: 'between-vertical-end',
  params: {
    table: TABLE_PARAM,
    columnName: COLUMN_PARAM,
    value: defineDeferredValueParam({ localNames: ROW_NAMES, defaultValue: '' }),
    isFirst: defineBooleanParam({ isAdvanced: true }),
  },
  output: TABLE_OUTPUT,
  example: { table: EXAMPLE_TABLE, columnName: 'gross', value: '{{row.price * 1.2}}' },
  async executeStep({ table, columnName, value, isFirst }, { clock }) {
    const columnNames = [
      ...new Set(
        isFirst ? [columnName, ...getColumnNames(table)] : [...getColumnNames(table), columnName],
      ),
    ];
    const guardSize = createSizeGuard();
    const rows = await mapItems(table, clock, (row, index) =>
      createRow(columnNames, (name) =>
        guardSize(name === columnName ? value({ row, index: index + 1 }) : getCell(row, name)),
      ),
    );
    return createTable(columnNames, rows);
  },
});

const selectTableColumns = defineAction({
  type: 'selectTableColumns',
  icon: 'columns-2',
  params: {
    table: TABLE_PARAM,
    mode: defineChoiceParam({ options: ['keep', 'remove'] }),
    columnNames: { ...NAME_LIST_PARAM, defaultValue: undefined },
  },
  output: TABLE_OUTPUT,
  example: { table: EXAMPLE_TABLE, columnNames: ['name'] },
  async executeStep({ table, mode, columnNames }, { clock }) {
    assertColumns(table, columnNames);
    const keptNames =
      mode === 'keep'
        ? [...new Set(columnNames)]
        : getColumnNames(table).filter((name) => !columnNames.includes(name));
    return createTable(
      keptNames,
      await mapItems(table, clock, (row) => createRow(keptNames, (name) => getCell(row, name))),
    );
  },
});

const renameTableColumn = defineAction({
  type: 'renameTableColumn',
  icon: 'text-cursor-input',
  params: { table: TABLE_PARAM, columnName: COLUMN_PARAM, newName: defineTextParam() },
  output: TABLE_OUTPUT,
  example: { table: EXAMPLE_TABLE, columnName: 'name', newName: 'product' },
  async executeStep({ table, columnName, newName }, { clock }) {
    assertColumns(table, [columnName]);
    const oldNames = getColumnNames(table);
    const newNames = oldNames.map((name) => (name === columnName ? newName : name));
    assertDistinctColumns(newNames);
    return createTable(
      newNames,
      await mapItems(table, clock, (row) =>
        createRow(newNames, (_name, index) => getCell(row, oldNames[index]!)),
      ),
    );
  },
});

const transposeTable = defineAction({
  type: 'transposeTable',
  icon: 'rotate-cw-square',
  params: { table: TABLE_PARAM },
  output: { ...TABLE_OUTPUT, mock: [{ name: 'price', Tea: 4, Coffee: 9 }] },
  example: { table: EXAMPLE_TABLE },
  async executeStep({ table }, { clock }) {
    const [headerName, ...otherNames] = getColumnNames(table);
    if (headerName === undefined) {
      return createTable([], []);
    }
    const columnNames = createUniqueColumnNames([
      headerName,
      ...table.map((row) => getCell(row, headerName)),
    ]);
    const guardSize = createSizeGuard();
    const rows = await mapItems(otherNames, clock, (oldName) =>
      guardSize(
        createRow(columnNames, (_name, index) =>
          index === 0 ? oldName : getCell(table[index - 1], oldName),
        ),
      ),
    );
    return createTable(columnNames, rows);
  },
});

const formatTable = defineAction({
  type: 'formatTable',
  icon: 'sheet',
  params: {
    table: TABLE_PARAM,
    format: defineChoiceParam({ options: ['text', 'records', 'markdown', 'html'] }),
    maxRowCount: makeOptional(defineNumberParam({ min: 1, isInteger: true, isAdvanced: true })),
  },
  output: {
    type: 'text',
    defaultName: 'tableText',
    mock: 'name    price\nTea         4\nCoffee      9',
  },
  example: { table: EXAMPLE_TABLE, format: 'markdown' },
  executeStep: ({ table, format, maxRowCount }) =>
    formatTableAsText(createTable(getColumnNames(table), table.slice(0, maxRowCount)), format),
});

export const tableColumnActions = defineGroup('variables', 'tables', [
  addTableColumn,
  selectTableColumns,
  renameTableColumn,
  transposeTable,
  formatTable,
]);
