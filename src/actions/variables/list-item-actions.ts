import { getArrayIndex } from '../../engine/expressions/member-access';
import type { VariableScope } from '../../engine/variables/variable-scope';
import { UserError } from '../../i18n/user-error';
import { areValuesEqual } from '../../macro/values/comparison';
import { convertToText, normalizeNumber } from '../../macro/values/conversion';
import type { Value } from '../../macro/values/value';
import { defineAction, defineGroup } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineListParam,
  defineNumberParam,
  defineVariableNameParam,
} from '../params';
import {
  FALLBACK_PARAMS,
  IGNORE_CASE_PARAM,
  LIST_PARAM,
  POSITION_PARAM,
  resolveFallback,
  VALUE_PARAM,
} from './data-params';
import { replaceItems } from './iteration';
import { createIntegerSampler, sampleItems } from './randomness';

const MAX_RANGE_LENGTH = 1_000_000;
const LIST_NAME_PARAM = defineVariableNameParam({
  access: 'update',
  labelKey: 'data.listVariable',
});
const ITEM_OUTPUT = { type: 'any', defaultName: 'item', mock: 'milk' } as const;
const EXAMPLE_LIST = ['milk', 'eggs', 'bread'];

/** Returns the variable's own list. Change it only inside variables.mutateValue. */
function getListVariable(variables: VariableScope, name: string): Value[] {
  const list = variables.getValue(name);
  if (!Array.isArray(list)) {
    throw new UserError('dataError.notListVariable', { name });
  }
  return list;
}

function createItemTest(value: Value, ignoreCase: boolean): (item: Value) => boolean {
  const lowerText = ignoreCase ? convertToText(value).toLowerCase() : undefined;
  return (item) =>
    areValuesEqual(item, value) || (ignoreCase && convertToText(item).toLowerCase() === lowerText);
}

const createList = defineAction({
  type: 'createList',
  icon: 'list',
  params: { items: defineListParam({ defaultValue: [] }) },
  output: { type: 'list', defaultName: 'list', mock: EXAMPLE_LIST },
  suggestedNextTypes: ['addListItem'],
  example: { items: EXAMPLE_LIST },
  executeStep: ({ items }) => items,
});

const createNumberRange = defineAction({
  type: 'createNumberRange',
  icon: 'list-ordered',
  params: {
    start: defineNumberParam({ defaultValue: 1 }),
    end: defineNumberParam({ defaultValue: 10 }),
    increment: defineNumberParam({ defaultValue: 1 }),
  },
  output: { type: 'list', defaultName: 'numbers', mock: [1, 2, 3] },
  example: { start: 1, end: 10 },
  executeStep({ start, end, increment }) {
    if (increment === 0) {
      throw new UserError('error.zeroIncrement');
    }
    const length = Math.floor(normalizeNumber((end - start) / increment)) + 1;
    if (length > MAX_RANGE_LENGTH) {
      throw new UserError('dataError.rangeTooLong', { limit: MAX_RANGE_LENGTH });
    }
    // Rounding to a fixed scale also clears the noise near zero, as in -0.3 + 3 × 0.1.
    const removeNoise = (number: number): number =>
      Number.isInteger(number) ? number : normalizeNumber(Number(number.toFixed(12)));
    return Array.from({ length }, (_item, index) => removeNoise(start + index * increment));
  },
});

const getListItem = defineAction({
  type: 'getListItem',
  icon: 'list-indent-increase',
  params: { list: LIST_PARAM, position: POSITION_PARAM, ...FALLBACK_PARAMS },
  output: ITEM_OUTPUT,
  example: { list: EXAMPLE_LIST, position: 1 },
  executeStep({ list, position, ...fallback }) {
    const item = list[position < 0 ? list.length + position : position - 1];
    return item === undefined
      ? resolveFallback(
          fallback,
          new UserError('error.itemNotFound', { position, count: list.length }),
        )
      : item;
  },
});

const setListItem = defineAction({
  type: 'setListItem',
  icon: 'pencil',
  params: { variableName: LIST_NAME_PARAM, position: POSITION_PARAM, value: VALUE_PARAM },
  example: { variableName: 'list', position: 1, value: 'oat milk' },
  executeStep({ variableName, position, value }, { variables }) {
    const list = getListVariable(variables, variableName);
    const index = getArrayIndex(position, list.length);
    variables.mutateValue(variableName, value, (_list, item) => (list[index] = item));
  },
});

const addListItem = defineAction({
  type: 'addListItem',
  icon: 'list-plus',
  params: {
    variableName: defineVariableNameParam({ access: 'upsert', labelKey: 'data.listVariable' }),
    value: VALUE_PARAM,
    placement: defineChoiceParam({
      options: ['end', 'start', 'position'],
      optionKeyPrefix: 'data.placement',
      labelKey: 'data.placement',
    }),
    position: { ...POSITION_PARAM, isVisible: ({ placement }) => placement === 'position' },
    isDuplicateSkipped: defineBooleanParam({ isAdvanced: true }),
  },
  example: { variableName: 'list', value: 'butter' },
  executeStep({ variableName, value, placement, position, isDuplicateSkipped }, { variables }) {
    if (variables.findValue(variableName) === undefined) {
      variables.setValue(variableName, []);
    }
    const list = getListVariable(variables, variableName);
    if (isDuplicateSkipped && list.some(createItemTest(value, false))) {
      return;
    }
    const index = placement === 'position' ? getArrayIndex(position, list.length + 1) : 0;
    variables.mutateValue(variableName, value, (_list, item) =>
      placement === 'end' ? list.push(item) : list.splice(index, 0, item),
    );
  },
});

const removeListItem = defineAction({
  type: 'removeListItem',
  icon: 'list-minus',
  params: {
    variableName: LIST_NAME_PARAM,
    mode: defineChoiceParam({ options: ['position', 'firstMatch', 'everyMatch'] }),
    position: { ...POSITION_PARAM, isVisible: ({ mode }) => mode === 'position' },
    value: { ...VALUE_PARAM, isVisible: ({ mode }) => mode !== 'position' },
    ignoreCase: { ...IGNORE_CASE_PARAM, isVisible: ({ mode }) => mode !== 'position' },
  },
  output: { type: 'number', defaultName: 'removedCount', mock: 1 },
  example: { variableName: 'list', position: 1 },
  getSentenceVariant: ({ mode }) =>
    mode === 'firstMatch' || mode === 'everyMatch' ? 'value' : undefined,
  executeStep({ variableName, mode, position, value, ignoreCase }, { variables }) {
    const list = getListVariable(variables, variableName);
    const isMatch = createItemTest(value, ignoreCase);
    if (mode === 'everyMatch') {
      const keptItems = list.filter((item) => !isMatch(item));
      return variables.mutateValue(variableName, null, () => replaceItems(list, keptItems));
    }
    const index =
      mode === 'position' ? getArrayIndex(position, list.length) : list.findIndex(isMatch);
    return index < 0
      ? 0
      : variables.mutateValue(variableName, null, () => list.splice(index, 1).length);
  },
});

const popListItem = defineAction({
  type: 'popListItem',
  icon: 'list-end',
  params: {
    variableName: LIST_NAME_PARAM,
    side: defineChoiceParam({ options: ['last', 'first'] }),
    ...FALLBACK_PARAMS,
  },
  output: ITEM_OUTPUT,
  example: { variableName: 'list' },
  executeStep({ variableName, side, ...fallback }, { variables }) {
    const list = getListVariable(variables, variableName);
    return list.length === 0
      ? resolveFallback(fallback, new UserError('dataError.emptyList'))
      : variables.mutateValue(
          variableName,
          null,
          () => (side === 'last' ? list.pop() : list.shift()) ?? null,
        );
  },
});

const getListLength = defineAction({
  type: 'getListLength',
  icon: 'tally-4',
  params: { list: LIST_PARAM },
  output: { type: 'number', defaultName: 'itemCount', mock: 3 },
  example: { list: EXAMPLE_LIST },
  executeStep: ({ list }) => list.length,
});

const hasListItem = defineAction({
  type: 'hasListItem',
  icon: 'list-check',
  isCondition: true,
  params: { list: LIST_PARAM, value: VALUE_PARAM, ignoreCase: IGNORE_CASE_PARAM },
  output: { type: 'bool', defaultName: 'isInList', mock: true },
  example: { list: EXAMPLE_LIST, value: 'eggs' },
  executeStep: ({ list, value, ignoreCase }) => list.some(createItemTest(value, ignoreCase)),
});

const findListIndex = defineAction({
  type: 'findListIndex',
  icon: 'search',
  params: {
    list: LIST_PARAM,
    value: VALUE_PARAM,
    isFromEnd: defineBooleanParam({ isAdvanced: true, labelKey: 'data.isFromEnd' }),
    ignoreCase: IGNORE_CASE_PARAM,
  },
  output: { type: 'number', defaultName: 'position', mock: 2 },
  example: { list: EXAMPLE_LIST, value: 'eggs' },
  executeStep({ list, value, isFromEnd, ignoreCase }) {
    const isMatch = createItemTest(value, ignoreCase);
    return (isFromEnd ? list.map(isMatch).lastIndexOf(true) : list.findIndex(isMatch)) + 1;
  },
});

const pickRandomItem = defineAction({
  type: 'pickRandomItem',
  icon: 'dice-3',
  params: {
    list: LIST_PARAM,
    count: defineNumberParam({ min: 1, isInteger: true, defaultValue: 1, isAdvanced: true }),
  },
  output: ITEM_OUTPUT,
  example: { list: EXAMPLE_LIST },
  executeStep({ list, count }, { random }) {
    if (list.length === 0) {
      throw new UserError('dataError.emptyList');
    }
    return count === 1
      ? list[createIntegerSampler(random)(list.length)]
      : sampleItems(list, Math.min(count, list.length), random);
  },
});

export const listItemActions = defineGroup('variables', 'lists', [
  createList,
  createNumberRange,
  getListItem,
  addListItem,
  setListItem,
  removeListItem,
  popListItem,
  getListLength,
  hasListItem,
  findListIndex,
  pickRandomItem,
]);
