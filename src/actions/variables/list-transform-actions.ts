import { chunk } from 'es-toolkit';
import { createTable, getDeclaredColumnNames, type Table } from '../../macro/values/table';
import type { Value } from '../../macro/values/value';
import { defineAction, defineGroup } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineConditionsParam,
  defineDeferredValueParam,
  defineListParam,
  defineMatchModeParam,
  defineNumberParam,
  defineRowsParam,
  makeOptional,
} from '../params';
import {
  defineLocaleParam,
  DIRECTION_PARAM,
  IGNORE_CASE_PARAM,
  LIST_PARAM,
  RANGE_PARAMS,
  sliceRange,
} from './data-params';
import { deduplicateItems, getEqualityKey, groupItems, type EqualityKey } from './grouping';
import { assertSize, createSizeGuard, filterItems, mapItems } from './iteration';
import { sampleItems } from './randomness';
import { SORT_ORDER_PARAM, sortItems } from './sorting';
import { LIMITS } from '../../macro/limits';

const EXAMPLE_LIST = ['milk', 'eggs', 'bread'];
const LIST_OUTPUT = { type: 'list' as const, defaultName: 'list', mock: EXAMPLE_LIST };
const ITEM_NAMES = ['item', 'index'];

/** A table that goes through a list action keeps its column order. */
function inheritColumns(source: Value[], items: Value[]): Value[] {
  const columnNames = getDeclaredColumnNames(source);
  return columnNames ? createTable(columnNames, items as Table) : items;
}

const sliceList = defineAction({
  type: 'sliceList',
  icon: 'scissors',
  params: { list: LIST_PARAM, ...RANGE_PARAMS },
  output: LIST_OUTPUT,
  example: { list: EXAMPLE_LIST, startPosition: 1, endPosition: 2 },
  executeStep: ({ list, ...range }) => inheritColumns(list, sliceRange(list, range)),
});

const sortList = defineAction({
  type: 'sortList',
  icon: 'arrow-down-a-z',
  params: {
    list: LIST_PARAM,
    direction: DIRECTION_PARAM,
    sortOrder: SORT_ORDER_PARAM,
    locale: defineLocaleParam({
      isAdvanced: true,
      isVisible: ({ sortOrder }) => sortOrder === 'locale',
    }),
    sortKey: makeOptional(defineDeferredValueParam({ localNames: ['item'], isAdvanced: true })),
  },
  output: LIST_OUTPUT,
  example: { list: EXAMPLE_LIST },
  async executeStep({ list, direction, sortOrder, locale, sortKey }, { clock }) {
    const getValue = (item: Value): Value => (sortKey ? sortKey({ item }) : item);
    return inheritColumns(
      list,
      await sortItems(list, [{ getValue, direction, sortOrder }], locale.tag, clock),
    );
  },
});

const reverseList = defineAction({
  type: 'reverseList',
  icon: 'arrow-down-up',
  params: { list: LIST_PARAM },
  output: LIST_OUTPUT,
  example: { list: EXAMPLE_LIST },
  executeStep: ({ list }) => inheritColumns(list, [...list].reverse()),
});

const shuffleList = defineAction({
  type: 'shuffleList',
  icon: 'shuffle',
  params: { list: LIST_PARAM },
  output: LIST_OUTPUT,
  example: { list: EXAMPLE_LIST },
  executeStep: ({ list }, { random }) =>
    inheritColumns(list, sampleItems(list, list.length, random)),
});

const deduplicateList = defineAction({
  type: 'deduplicateList',
  icon: 'copy-x',
  params: { list: LIST_PARAM, ignoreCase: IGNORE_CASE_PARAM },
  output: LIST_OUTPUT,
  example: { list: ['milk', 'eggs', 'milk'] },
  executeStep: async ({ list, ignoreCase }, { clock }) =>
    inheritColumns(
      list,
      await deduplicateItems(list, clock, (item) => getEqualityKey(item, ignoreCase)),
    ),
});

const filterList = defineAction({
  type: 'filterList',
  icon: 'list-filter',
  params: {
    list: LIST_PARAM,
    conditions: defineConditionsParam({
      localNames: ITEM_NAMES,
      defaultValue: [{ leftOperand: '{{item}}', operator: 'isNotEmpty', rightOperand: '' }],
    }),
    matchMode: defineMatchModeParam(),
    isInverted: defineBooleanParam({ isAdvanced: true, labelKey: 'data.isInverted' }),
  },
  output: LIST_OUTPUT,
  example: {
    list: [4, 15, 23],
    conditions: [{ leftOperand: '{{item}}', operator: 'greaterThan', rightOperand: 10 }],
  },
  getSentenceVariant: ({ isInverted }) => (isInverted === true ? 'inverted' : undefined),
  executeStep: async ({ list, conditions, matchMode, isInverted }, { clock }) =>
    inheritColumns(
      list,
      await filterItems(
        list,
        clock,
        (item, index) => conditions(matchMode, { item, index: index + 1 }) !== isInverted,
      ),
    ),
});

const mapList = defineAction({
  type: 'mapList',
  icon: 'wand',
  params: {
    list: LIST_PARAM,
    value: defineDeferredValueParam({ localNames: ITEM_NAMES, defaultValue: '{{item}}' }),
  },
  output: LIST_OUTPUT,
  suggestedNextTypes: ['joinText'],
  example: { list: EXAMPLE_LIST, value: '{{index}}. {{item}}' },
  executeStep({ list, value }, { clock }) {
    const guardSize = createSizeGuard();
    return mapItems(list, clock, (item, index) => guardSize(value({ item, index: index + 1 })));
  },
});

const concatenateLists = defineAction({
  type: 'concatenateLists',
  icon: 'combine',
  params: {
    list: LIST_PARAM,
    otherList: defineListParam(),
    furtherLists: defineRowsParam({ fields: { list: LIST_PARAM }, isAdvanced: true }),
  },
  output: LIST_OUTPUT,
  suggestedNextTypes: ['deduplicateList'],
  example: { list: ['milk'], otherList: ['eggs', 'bread'] },
  executeStep({ list, otherList, furtherLists }) {
    const lists = [list, otherList, ...furtherLists.map((row) => row.list)];
    assertSize(lists.reduce((count, items) => count + items.length, 0));
    return lists.flat();
  },
});

const compareLists = defineAction({
  type: 'compareLists',
  icon: 'git-compare',
  params: { list: LIST_PARAM, otherList: defineListParam(), ignoreCase: IGNORE_CASE_PARAM },
  output: {
    type: 'json',
    defaultName: 'comparison',
    mock: { hasChanges: true, added: ['bread'], removed: ['milk'], common: ['eggs'] },
  },
  example: { list: ['milk', 'eggs'], otherList: ['eggs', 'bread'] },
  async executeStep({ list, otherList, ignoreCase }, { clock }) {
    const getKey = (item: Value): EqualityKey => getEqualityKey(item, ignoreCase);
    const oldGroups = await groupItems(list, clock, getKey);
    const newGroups = await groupItems(otherList, clock, getKey);
    const selectItems = (
      groups: typeof oldGroups,
      isSelected: (key: EqualityKey) => boolean,
    ): Value[] =>
      [...groups].filter(([key]) => isSelected(key)).map(([, items]) => items[0] ?? null);
    const added = selectItems(newGroups, (key) => !oldGroups.has(key));
    const removed = selectItems(oldGroups, (key) => !newGroups.has(key));
    return {
      hasChanges: added.length + removed.length > 0,
      added,
      removed,
      common: selectItems(oldGroups, (key) => newGroups.has(key)),
    };
  },
});

const flattenList = defineAction({
  type: 'flattenList',
  icon: 'list-collapse',
  params: {
    list: LIST_PARAM,
    depth: makeOptional(defineNumberParam({ min: 1, isInteger: true, isAdvanced: true })),
  },
  output: LIST_OUTPUT,
  example: { list: [['milk', 'eggs'], ['bread']] },
  executeStep: ({ list, depth = LIMITS.valueDepth }) => (list as unknown[]).flat(depth) as Value[],
});

const chunkList = defineAction({
  type: 'chunkList',
  icon: 'group',
  params: {
    list: LIST_PARAM,
    size: defineNumberParam({ min: 1, isInteger: true, defaultValue: 10 }),
  },
  output: { type: 'list', defaultName: 'batches', mock: [['milk', 'eggs'], ['bread']] },
  example: { list: EXAMPLE_LIST, size: 2 },
  executeStep: ({ list, size }) => chunk(list, size).map((items) => inheritColumns(list, items)),
});

const countListValues = defineAction({
  type: 'countListValues',
  icon: 'chart-bar-decreasing',
  params: {
    list: LIST_PARAM,
    order: defineChoiceParam({ options: ['frequency', 'appearance'] }),
    ignoreCase: IGNORE_CASE_PARAM,
  },
  output: { type: 'table', defaultName: 'counts', mock: [{ value: 'milk', count: 2 }] },
  suggestedNextTypes: ['formatTable'],
  example: { list: ['milk', 'eggs', 'milk'] },
  async executeStep({ list, order, ignoreCase }, { clock }) {
    const groups = await groupItems(list, clock, (item) => getEqualityKey(item, ignoreCase));
    const rows = [...groups.values()].map((items) => ({
      value: items[0] ?? null,
      count: items.length,
    }));
    return createTable(
      ['value', 'count'],
      order === 'frequency' ? rows.sort((left, right) => right.count - left.count) : rows,
    );
  },
});

export const listTransformActions = defineGroup('variables', 'lists', [
  filterList,
  sortList,
  mapList,
  sliceList,
  reverseList,
  shuffleList,
  deduplicateList,
  concatenateLists,
  compareLists,
  flattenList,
  chunkList,
  countListValues,
]);
