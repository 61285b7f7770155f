import { createUniqueColumnNames } from '../../formats/table-grid';
import { isEmptyValue } from '../../macro/values/comparison';
import { convertToText } from '../../macro/values/conversion';
import { createTable, getColumnNames, type Table } from '../../macro/values/table';
import type { Value, ValueObject } from '../../macro/values/value';
import { defineAction, defineGroup } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineRowsParam,
  defineTableParam,
  defineTextParam,
  makeOptional,
} from '../params';
import {
  COLUMN_PARAM,
  defineLocaleParam,
  DIRECTION_PARAM,
  IGNORE_CASE_PARAM,
  NAME_LIST_PARAM,
  TABLE_PARAM,
} from './data-params';
import { deduplicateItems, getEqualityKey, groupItems, type EqualityKey } from './grouping';
import { assertSize, createSizeGuard, filterItems, forEachItem, mapItems } from './iteration';
import { SORT_ORDER_PARAM, sortItems } from './sorting';
import { collectNumbers, STATISTICS } from './statistics';
import {
  assertColumns,
  assertDistinctColumns,
  createRow,
  createRowTest,
  EXAMPLE_CONDITIONS,
  EXAMPLE_TABLE,
  getCell,
  ROW_CONDITION_PARAMS,
  TABLE_OUTPUT,
} from './table-access';

const AGGREGATES = [
  'count',
  'sum',
  'mean',
  'median',
  'minimum',
  'maximum',
  'countDistinct',
  'first',
  'last',
  'join',
  'list',
] as const;

function createKeyReader(
  columnNames: string[],
  ignoreCase: boolean,
): (row: ValueObject) => EqualityKey {
  const [firstName = ''] = columnNames;
  return columnNames.length === 1
    ? (row) => getEqualityKey(getCell(row, firstName), ignoreCase)
    : (row) =>
        JSON.stringify(columnNames.map((name) => getEqualityKey(getCell(row, name), ignoreCase)));
}

function calculateAggregate(
  aggregate: (typeof AGGREGATES)[number],
  rows: Table,
  columnName = '',
): Value {
  if (aggregate === 'count') {
    return rows.length;
  }
  const cells = rows.map((row) => getCell(row, columnName)).filter((cell) => !isEmptyValue(cell));
  switch (aggregate) {
    case 'countDistinct':
      return new Set(cells.map((cell) => getEqualityKey(cell, false))).size;
    case 'first':
      return cells[0] ?? '';
    case 'last':
      return cells.at(-1) ?? '';
    case 'join':
      return cells.map(convertToText).join(', ');
    case 'list':
      return cells;
    default:
      return cells.length > 0 || aggregate === 'sum'
        ? STATISTICS[aggregate](collectNumbers(cells))
        : '';
  }
}

const filterTable = defineAction({
  type: 'filterTable',
  icon: 'funnel',
  params: {
    table: TABLE_PARAM,
    ...ROW_CONDITION_PARAMS,
    isInverted: defineBooleanParam({ isAdvanced: true, labelKey: 'data.isInverted' }),
  },
  output: TABLE_OUTPUT,
  suggestedNextTypes: ['sortTable', 'formatTable'],
  example: { table: EXAMPLE_TABLE, conditions: EXAMPLE_CONDITIONS },
  getSentenceVariant: ({ isInverted }) => (isInverted === true ? 'inverted' : undefined),
  async executeStep({ table, isInverted, ...filter }, { clock }) {
    const isMatch = createRowTest(filter);
    return createTable(
      getColumnNames(table),
      await filterItems(table, clock, (row, index) => isMatch(row, index) !== isInverted),
    );
  },
});

const sortTable = defineAction({
  type: 'sortTable',
  icon: 'arrow-down-wide-narrow',
  params: {
    table: TABLE_PARAM,
    columnName: COLUMN_PARAM,
    direction: DIRECTION_PARAM,
    furtherKeys: defineRowsParam({
      fields: { columnName: COLUMN_PARAM, direction: DIRECTION_PARAM },
    }),
    sortOrder: SORT_ORDER_PARAM,
    locale: defineLocaleParam({
      isAdvanced: true,
      isVisible: ({ sortOrder }) => sortOrder === 'locale',
    }),
  },
  output: TABLE_OUTPUT,
  suggestedNextTypes: ['getTableRow', 'formatTable'],
  example: { table: EXAMPLE_TABLE, columnName: 'price', direction: 'descending' },
  async executeStep({ table, furtherKeys, sortOrder, locale, ...firstKey }, { clock }) {
    const keys = [firstKey, ...furtherKeys];
    assertColumns(
      table,
      keys.map(({ columnName }) => columnName),
    );
    const criteria = keys.map(({ columnName, direction }) => ({
      getValue: (row: ValueObject) => getCell(row, columnName),
      direction,
      sortOrder,
    }));
    return createTable(getColumnNames(table), await sortItems(table, criteria, locale.tag, clock));
  },
});

const groupTable = defineAction({
  type: 'groupTable',
  icon: 'sigma',
  params: {
    table: TABLE_PARAM,
    columnNames: NAME_LIST_PARAM,
    aggregates: defineRowsParam({
      defaultValue: [{ aggregate: 'count' }],
      fields: {
        aggregate: defineChoiceParam({
          options: AGGREGATES,
          optionKeyPrefix: 'data.aggregate',
          labelKey: 'data.aggregate',
        }),
        columnName: { ...COLUMN_PARAM, isVisible: ({ aggregate }) => aggregate !== 'count' },
        resultName: makeOptional(defineTextParam()),
      },
    }),
    ignoreCase: IGNORE_CASE_PARAM,
  },
  output: { ...TABLE_OUTPUT, defaultName: 'summary', mock: [{ name: 'Tea', count: 2 }] },
  suggestedNextTypes: ['sortTable', 'formatTable'],
  example: {
    table: EXAMPLE_TABLE,
    columnNames: ['name'],
    aggregates: [{ aggregate: 'sum', columnName: 'price', resultName: 'total' }],
  },
  async executeStep({ table, columnNames, aggregates, ignoreCase }, { clock }) {
    assertColumns(table, [
      ...columnNames,
      ...aggregates.flatMap(({ columnName }) => columnName ?? []),
    ]);
    const resultNames = [
      ...columnNames,
      ...aggregates.map(
        ({ aggregate, columnName, resultName }) =>
          resultName ?? (columnName ? `${columnName}_${aggregate}` : aggregate),
      ),
    ];
    assertDistinctColumns(resultNames);
    const groups =
      columnNames.length === 0
        ? [table]
        : [...(await groupItems(table, clock, createKeyReader(columnNames, ignoreCase))).values()];
    const rows = await mapItems(groups, clock, (groupRows) => {
      const cells = [
        ...columnNames.map((name) => getCell(groupRows[0], name)),
        ...aggregates.map(({ aggregate, columnName }) =>
          calculateAggregate(aggregate, groupRows, columnName),
        ),
      ];
      return createRow(resultNames, (_name, index) => cells[index] ?? null);
    });
    return createTable(resultNames, rows);
  },
});

const joinTables = defineAction({
  type: 'joinTables',
  icon: 'table-cells-merge',
  params: {
    table: TABLE_PARAM,
    otherTable: defineTableParam({ labelKey: 'data.otherTable' }),
    columnName: COLUMN_PARAM,
    otherColumnName: makeOptional(defineTextParam()),
    joinType: defineChoiceParam({ options: ['left', 'inner', 'full', 'anti'] }),
    ignoreCase: IGNORE_CASE_PARAM,
  },
  output: TABLE_OUTPUT,
  example: { table: EXAMPLE_TABLE, otherTable: [{ name: 'Tea', stock: 12 }], columnName: 'name' },
  async executeStep(
    { table, otherTable, columnName, otherColumnName = columnName, joinType, ignoreCase },
    { clock },
  ) {
    assertColumns(table, [columnName]);
    assertColumns(otherTable, [otherColumnName]);
    const getKey = createKeyReader([columnName], ignoreCase);
    const otherGroups = await groupItems(
      otherTable,
      clock,
      createKeyReader([otherColumnName], ignoreCase),
    );
    const unkeyedRows = otherGroups.get('') ?? [];
    // Two empty cells do not match, as in SQL.
    otherGroups.delete('');
    const leftNames = [...new Set([...getColumnNames(table), columnName])];
    if (joinType === 'anti') {
      return createTable(
        leftNames,
        await filterItems(table, clock, (row) => !otherGroups.has(getKey(row))),
      );
    }
    const rightNames = getColumnNames(otherTable).filter((name) => name !== otherColumnName);
    const names = createUniqueColumnNames([...leftNames, ...rightNames]);
    const keys = await mapItems(table, clock, getKey);
    // Repeated keys multiply rows. Even an empty row takes about this much memory.
    const minRowSize = 8 * names.length;
    assertSize(
      keys.reduce<number>((count, key) => count + (otherGroups.get(key)?.length ?? 1) - 1, 0) *
        minRowSize,
    );
    const rows: Table = [];
    const guardSize = createSizeGuard();
    const addRow = (left: ValueObject, right?: ValueObject): void => {
      rows.push(
        guardSize(
          createRow(names, (_name, index) =>
            index < leftNames.length
              ? getCell(left, leftNames[index]!)
              : getCell(right, rightNames[index - leftNames.length]!),
          ),
        ),
      );
    };
    await forEachItem(table, clock, (row, index) => {
      const matches = otherGroups.get(keys[index]!);
      if (matches) {
        matches.forEach((match) => addRow(row, match));
      } else if (joinType !== 'inner') {
        addRow(row);
      }
    });
    if (joinType === 'full') {
      keys.forEach((key) => otherGroups.delete(key));
      await forEachItem([...otherGroups.values(), unkeyedRows].flat(), clock, (row) =>
        addRow({ [columnName]: getCell(row, otherColumnName) }, row),
      );
    }
    return createTable(names, rows);
  },
});

const appendTable = defineAction({
  type: 'appendTable',
  icon: 'table-rows-split',
  params: { table: TABLE_PARAM, otherTable: defineTableParam({ labelKey: 'data.otherTable' }) },
  output: TABLE_OUTPUT,
  suggestedNextTypes: ['deduplicateTable'],
  example: { table: EXAMPLE_TABLE, otherTable: [{ name: 'Juice', price: 3 }] },
  async executeStep({ table, otherTable }, { clock }) {
    const names = [...new Set([...getColumnNames(table), ...getColumnNames(otherTable)])];
    assertSize(names.length * (table.length + otherTable.length));
    return createTable(
      names,
      await mapItems(table.concat(otherTable), clock, (row) =>
        createRow(names, (name) => getCell(row, name)),
      ),
    );
  },
});

const deduplicateTable = defineAction({
  type: 'deduplicateTable',
  icon: 'copy-x',
  params: {
    table: TABLE_PARAM,
    columnNames: NAME_LIST_PARAM,
    keptRow: defineChoiceParam({ options: ['first', 'last'] }),
    ignoreCase: IGNORE_CASE_PARAM,
  },
  output: TABLE_OUTPUT,
  example: { table: EXAMPLE_TABLE, columnNames: ['name'] },
  async executeStep({ table, columnNames, keptRow, ignoreCase }, { clock }) {
    assertColumns(table, columnNames);
    const allNames = getColumnNames(table);
    const getKey = createKeyReader(columnNames.length > 0 ? columnNames : allNames, ignoreCase);
    return createTable(allNames, await deduplicateItems(table, clock, getKey, keptRow));
  },
});

export const tableQueryActions = defineGroup('variables', 'tables', [
  filterTable,
  sortTable,
  groupTable,
  joinTables,
  appendTable,
  deduplicateTable,
]);
