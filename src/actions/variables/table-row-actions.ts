import { getArrayIndex } from '../../engine/expressions/member-access';
import { UserError } from '../../i18n/user-error';
import {
  createTable as declareTable,
  getColumnNames,
  getDeclaredColumnNames,
} from '../../macro/values/table';
import { setField, type ValueObject } from '../../macro/values/value';
import { defineAction, defineGroup } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineDeferredValueParam,
  defineKeyValueParam,
  defineRowsParam,
  defineTableParam,
  defineVariableNameParam,
} from '../params';
import {
  COLUMN_PARAM,
  FALLBACK_PARAMS,
  NAME_LIST_PARAM,
  POSITION_PARAM,
  resolveFallback,
  TABLE_PARAM,
  VALUE_PARAM,
} from './data-params';
import { BATCH_SIZE, createSizeGuard, replaceItems } from './iteration';
import {
  assertColumns,
  assertDistinctColumns,
  createRow,
  createRowNotFoundError,
  createRowTest,
  EXAMPLE_CONDITIONS,
  EXAMPLE_TABLE,
  findRow,
  getCell,
  getTableVariable,
  INDEXED_TABLE_PARAM,
  ROW_CONDITION_PARAMS,
  ROW_NAMES,
  TABLE_OUTPUT,
} from './table-access';
import { isEmptyValue } from '../../macro/values/comparison';

const TABLE_NAME_PARAM = defineVariableNameParam({
  access: 'update',
  labelKey: 'data.tableVariable',
});
const ROW_POSITION_PARAM = { ...POSITION_PARAM, labelKey: 'data.rowPosition' as const };
const ROW_OUTPUT = {
  type: 'json' as const,
  defaultName: 'foundRow',
  mock: { name: 'Coffee', price: 9 },
};

const createTable = defineAction({
  type: 'createTable',
  icon: 'table',
  params: { columnNames: NAME_LIST_PARAM, rows: defineTableParam({ defaultValue: [] }) },
  output: TABLE_OUTPUT,
  suggestedNextTypes: ['addTableRow'],
  example: { columnNames: ['name', 'price'] },
  executeStep({ columnNames, rows }) {
    assertDistinctColumns(columnNames);
    const allNames = [...new Set([...columnNames, ...getColumnNames(rows)])];
    return declareTable(
      allNames,
      rows.map((row) => createRow(allNames, (name) => getCell(row, name))),
    );
  },
});

const addTableRow = defineAction({
  type: 'addTableRow',
  icon: 'between-horizontal-end',
  params: {
    variableName: defineVariableNameParam({ access: 'upsert', labelKey: 'data.tableVariable' }),
    cells: defineKeyValueParam(),
    placement: defineChoiceParam({
      options: ['end', 'start', 'position'],
      optionKeyPrefix: 'data.placement',
      labelKey: 'data.placement',
      isAdvanced: true,
    }),
    position: {
      ...ROW_POSITION_PARAM,
      isAdvanced: true,
      isVisible: ({ placement }) => placement === 'position',
    },
  },
  example: {
    variableName: 'table',
    cells: [
      { key: 'name', value: 'Juice' },
      { key: 'price', value: 3 },
    ],
  },
  executeStep({ variableName, cells, placement, position }, { variables }) {
    if (variables.findValue(variableName) === undefined) {
      variables.setValue(variableName, declareTable([], []));
    }
    const table = getTableVariable(variables, variableName);
    const knownNames = getDeclaredColumnNames(table) ?? Object.keys(table[0] ?? {});
    const columnNames = [...new Set([...knownNames, ...cells.map(([name]) => name)])];
    const values: ValueObject = Object.fromEntries(cells);
    const index = placement === 'position' ? getArrayIndex(position, table.length + 1) : 0;
    variables.mutateValue(
      variableName,
      createRow(columnNames, (name) => getCell(values, name)),
      (_table, row) => {
        table.splice(placement === 'end' ? table.length : index, 0, row);
        // A new column is filled in once, so that `{{row.name}}` works on the earlier rows too.
        for (const name of columnNames.slice(knownNames.length)) {
          table.forEach((otherRow) => setField(otherRow, name, getCell(otherRow, name)));
        }
        declareTable(columnNames, table);
      },
    );
  },
});

const updateTableRows = defineAction({
  type: 'updateTableRows',
  icon: 'table-properties',
  params: {
    variableName: TABLE_NAME_PARAM,
    ...ROW_CONDITION_PARAMS,
    changes: defineRowsParam({
      fields: {
        columnName: COLUMN_PARAM,
        value: defineDeferredValueParam({
          localNames: ROW_NAMES,
          defaultValue: '',
          labelKey: 'data.value',
        }),
      },
      minRowCount: 1,
    }),
  },
  output: { type: 'number', defaultName: 'updatedCount', mock: 1 },
  example: {
    variableName: 'table',
    conditions: EXAMPLE_CONDITIONS,
    changes: [{ columnName: 'price', value: '{{row.price - 1}}' }],
  },
  executeStep({ variableName, changes, ...filter }, { variables }) {
    const table = getTableVariable(variables, variableName);
    assertColumns(
      table,
      changes.map(({ columnName }) => columnName),
    );
    const isMatch = createRowTest(filter);
    const guardSize = createSizeGuard();
    // Every value is computed before the first write, so a failure leaves the table unchanged.
    const matches = table.flatMap((row, index) =>
      isMatch(row, index) ? [{ row, index: index + 1 }] : [],
    );
    const newValues = matches.map((match) => changes.map(({ value }) => guardSize(value(match))));
    variables.mutateValue(variableName, newValues, (_table, copies) =>
      matches.forEach(({ row }, matchIndex) =>
        changes.forEach(({ columnName }, changeIndex) =>
          setField(row, columnName, copies[matchIndex]![changeIndex] ?? null),
        ),
      ),
    );
    return matches.length;
  },
});

const deleteTableRows = defineAction({
  type: 'deleteTableRows',
  icon: 'list-x',
  params: {
    variableName: TABLE_NAME_PARAM,
    mode: defineChoiceParam({ options: ['conditions', 'position', 'all'] }),
    conditions: {
      ...ROW_CONDITION_PARAMS.conditions,
      isVisible: ({ mode }) => mode === 'conditions',
    },
    matchMode: ROW_CONDITION_PARAMS.matchMode,
    position: { ...ROW_POSITION_PARAM, isVisible: ({ mode }) => mode === 'position' },
  },
  output: { type: 'number', defaultName: 'deletedCount', mock: 1 },
  example: { variableName: 'table', conditions: EXAMPLE_CONDITIONS },
  getSentenceVariant: ({ mode }) => (mode === 'position' || mode === 'all' ? mode : undefined),
  executeStep({ variableName, mode, position, ...filter }, { variables }) {
    const table = getTableVariable(variables, variableName);
    const columnNames = getDeclaredColumnNames(table) ?? getColumnNames(table);
    if (mode === 'position' && !findRow(table, position)) {
      throw createRowNotFoundError(table, position);
    }
    const isMatch = createRowTest(filter);
    const keptRows =
      mode === 'conditions' ? table.filter((row, index) => !isMatch(row, index)) : [];
    return variables.mutateValue(variableName, null, () => {
      declareTable(columnNames, table);
      return mode === 'position'
        ? table.splice(getArrayIndex(position, table.length), 1).length
        : replaceItems(table, keptRows);
    });
  },
});

const getTableRow = defineAction({
  type: 'getTableRow',
  icon: 'rows-3',
  params: { table: INDEXED_TABLE_PARAM, position: ROW_POSITION_PARAM, ...FALLBACK_PARAMS },
  output: ROW_OUTPUT,
  example: { table: EXAMPLE_TABLE, position: 2 },
  executeStep: ({ table, position, ...fallback }) =>
    findRow(table, position) ?? resolveFallback(fallback, createRowNotFoundError(table, position)),
});

const getTableCell = defineAction({
  type: 'getTableCell',
  icon: 'grid-2x2',
  params: {
    table: INDEXED_TABLE_PARAM,
    position: ROW_POSITION_PARAM,
    columnName: COLUMN_PARAM,
    ...FALLBACK_PARAMS,
  },
  output: { type: 'any', defaultName: 'cell', mock: 9 },
  example: { table: EXAMPLE_TABLE, position: 2, columnName: 'price' },
  executeStep({ table, position, columnName, ...fallback }) {
    assertColumns(table, [columnName]);
    const row = findRow(table, position);
    return row
      ? getCell(row, columnName)
      : resolveFallback(fallback, createRowNotFoundError(table, position));
  },
});

const setTableCell = defineAction({
  type: 'setTableCell',
  icon: 'square-pen',
  params: {
    variableName: TABLE_NAME_PARAM,
    position: ROW_POSITION_PARAM,
    columnName: COLUMN_PARAM,
    value: VALUE_PARAM,
  },
  example: { variableName: 'table', position: 1, columnName: 'price', value: 5 },
  executeStep({ variableName, position, columnName, value }, { variables }) {
    const table = getTableVariable(variables, variableName);
    assertColumns(table, [columnName]);
    const row = findRow(table, position);
    if (!row) {
      throw createRowNotFoundError(table, position);
    }
    variables.mutateValue(variableName, value, (_table, cell) => setField(row, columnName, cell));
  },
});

const getTableColumn = defineAction({
  type: 'getTableColumn',
  icon: 'columns-3',
  params: {
    table: TABLE_PARAM,
    columnName: COLUMN_PARAM,
    areEmptyCellsSkipped: defineBooleanParam({ isAdvanced: true }),
  },
  output: { type: 'list', defaultName: 'column', mock: [4, 9] },
  suggestedNextTypes: ['calculateStatistics', 'joinText'],
  example: { table: EXAMPLE_TABLE, columnName: 'price' },
  executeStep({ table, columnName, areEmptyCellsSkipped }) {
    assertColumns(table, [columnName]);
    return table
      .map((row) => getCell(row, columnName))
      .filter((cell) => !areEmptyCellsSkipped || !isEmptyValue(cell));
  },
});

const getTableSize = defineAction({
  type: 'getTableSize',
  icon: 'ruler',
  params: {
    table: INDEXED_TABLE_PARAM,
    result: defineChoiceParam({ options: ['rowCount', 'columnCount', 'columnNames'] }),
  },
  output: { type: 'any', defaultName: 'tableSize', mock: 2 },
  example: { table: EXAMPLE_TABLE },
  executeStep({ table, result }) {
    if (result === 'rowCount') {
      return table.length;
    }
    return result === 'columnCount' ? getColumnNames(table).length : getColumnNames(table);
  },
});

const findTableRow = defineAction({
  type: 'findTableRow',
  icon: 'search',
  params: {
    table: INDEXED_TABLE_PARAM,
    ...ROW_CONDITION_PARAMS,
    result: defineChoiceParam({ options: ['row', 'position'], isAdvanced: true }),
    isFromEnd: defineBooleanParam({ isAdvanced: true, labelKey: 'data.isFromEnd' }),
    ...FALLBACK_PARAMS,
  },
  output: ROW_OUTPUT,
  example: { table: EXAMPLE_TABLE, conditions: EXAMPLE_CONDITIONS },
  async executeStep(params, { clock }) {
    const { table, result, isFromEnd } = params;
    const isMatch = createRowTest(params);
    for (let offset = 0; offset < table.length; offset++) {
      const index = isFromEnd ? table.length - 1 - offset : offset;
      if (isMatch(table[index]!, index)) {
        return result === 'row' ? table[index] : index + 1;
      }
      if ((offset + 1) % BATCH_SIZE === 0) {
        await clock.yieldControl();
      }
    }
    return resolveFallback(params, new UserError('dataError.noMatchingRow'));
  },
});

export const tableRowActions = defineGroup('variables', 'tables', [
  createTable,
  addTableRow,
  findTableRow,
  updateTableRows,
  deleteTableRows,
  getTableRow,
  getTableCell,
  setTableCell,
  getTableColumn,
  getTableSize,
]);
