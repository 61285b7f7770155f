import { convertGridToTable } from '../../formats/table-grid';
import { areValuesEqual, isEmptyValue } from '../../macro/values/comparison';
import {
  convertToBoolean,
  convertToList,
  convertToNumber,
  convertToTable,
  convertToText,
  createValueError,
  getValueType as getTypeOfValue,
  normalizeNumber,
  VALUE_CONVERTERS,
} from '../../macro/values/conversion';
import { VALUE_TYPES, type Value, type ValueType } from '../../macro/values/value';
import { defineAction, defineGroup } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineKeyValueParam,
  defineNumberParam,
  defineParam,
  defineRowsParam,
  defineTextParam,
  defineValueParam,
  defineVariableNameParam,
} from '../params';
import { splitLines } from './characters';
import {
  FALLBACK_PARAMS,
  IGNORE_CASE_PARAM,
  readJsonValue,
  resolveFallback,
  VALUE_PARAM,
} from './data-params';
import { resolveOrNull } from '../../engine/expressions/expression';
import { compileStoredValue } from '../../engine/expressions/template';

function convertToType(value: Value, type: ValueType): Value {
  switch (type) {
    case 'json':
      return readJsonValue(value);
    case 'list':
      return typeof value === 'string' && !/^\s*\[/.test(value)
        ? splitLines(value)
        : convertToList(readJsonValue(value));
    case 'table': {
      const rows = value === '' ? [] : readJsonValue(value);
      return Array.isArray(rows) && rows.every(Array.isArray)
        ? convertGridToTable(rows)
        : convertToTable(rows);
    }
    case 'number':
      return typeof value === 'boolean' ? Number(value) : convertToNumber(value);
    default:
      return VALUE_CONVERTERS[type](value);
  }
}

const setVariable = defineAction({
  type: 'setVariable',
  icon: 'braces',
  params: {
    variableName: defineVariableNameParam({ access: 'assign' }),
    valueType: defineChoiceParam({
      options: ['auto', ...VALUE_TYPES],
      optionKeyPrefix: 'valueType',
    }),
    value: defineValueParam({ defaultValue: '', typeParamName: 'valueType' }),
    target: defineChoiceParam({ options: ['auto', 'local', 'global'], isAdvanced: true }),
  },
  example: { variableName: 'greeting', value: 'Hello' },
  executeStep({ variableName, valueType, value, target }, { variables }) {
    variables.setValue(
      variableName,
      valueType === 'auto' ? value : convertToType(value, valueType),
      target,
    );
  },
});

const deleteVariable = defineAction({
  type: 'deleteVariable',
  icon: 'eraser',
  canFail: false,
  params: { variableName: defineVariableNameParam({ access: 'inspect' }) },
  example: { variableName: 'greeting' },
  executeStep: ({ variableName }, { variables }) => variables.deleteValue(variableName),
});

const hasVariable = defineAction({
  type: 'hasVariable',
  icon: 'variable',
  isCondition: true,
  params: {
    variableName: defineVariableNameParam({ access: 'inspect' }),
    isValueRequired: defineBooleanParam(),
  },
  output: { type: 'bool', defaultName: 'isSet', mock: true },
  example: { variableName: 'greeting' },
  executeStep({ variableName, isValueRequired }, { variables }) {
    const value = variables.findValue(variableName);
    return value !== undefined && !(isValueRequired && isEmptyValue(value));
  },
});

const incrementVariable = defineAction({
  type: 'incrementVariable',
  icon: 'diff',
  params: {
    variableName: defineVariableNameParam({ access: 'upsert' }),
    amount: defineNumberParam({ defaultValue: 1 }),
  },
  example: { variableName: 'count', amount: 1 },
  executeStep({ variableName, amount }, { variables }) {
    const current = convertToNumber(variables.findValue(variableName) ?? 0);
    variables.setValue(variableName, normalizeNumber(current + amount));
  },
});

const toggleVariable = defineAction({
  type: 'toggleVariable',
  icon: 'toggle-left',
  params: { variableName: defineVariableNameParam({ access: 'upsert' }) },
  example: { variableName: 'isQuiet' },
  executeStep({ variableName }, { variables }) {
    variables.setValue(variableName, !convertToBoolean(variables.findValue(variableName) ?? false));
  },
});

const appendToVariable = defineAction({
  type: 'appendToVariable',
  icon: 'text-cursor-input',
  params: {
    variableName: defineVariableNameParam({ access: 'upsert' }),
    value: VALUE_PARAM,
    separator: defineTextParam({ defaultValue: '', suggestions: [', ', '; '] }),
    isOnNewLine: defineBooleanParam(),
  },
  example: { variableName: 'report', value: 'Done', isOnNewLine: true },
  executeStep({ variableName, value, separator, isOnNewLine }, { variables }) {
    const current = variables.findValue(variableName) ?? '';
    if (Array.isArray(current)) {
      variables.mutateValue(variableName, value, (_list, item) => current.push(item));
    } else if (typeof current === 'object') {
      throw createValueError('dataError.notAppendable', current);
    } else {
      const prefix = current === '' ? '' : `${current}${separator}${isOnNewLine ? '\n' : ''}`;
      variables.setValue(variableName, prefix + convertToText(value));
    }
  },
});

const convertValue = defineAction({
  type: 'convertValue',
  icon: 'replace',
  params: {
    value: VALUE_PARAM,
    valueType: defineChoiceParam({ options: VALUE_TYPES, optionKeyPrefix: 'valueType' }),
  },
  output: { type: 'any', defaultName: 'converted', mock: 42 },
  example: { value: '42', valueType: 'number' },
  executeStep: ({ value, valueType }) => convertToType(value, valueType),
});

const getValueType = defineAction({
  type: 'getValueType',
  icon: 'shapes',
  params: { value: VALUE_PARAM },
  output: { type: 'text', defaultName: 'valueType', mock: 'text' },
  example: { value: 'Hello' },
  executeStep: ({ value }) => getTypeOfValue(value),
});

const mapValue = defineAction({
  type: 'mapValue',
  icon: 'arrow-right-left',
  params: {
    value: VALUE_PARAM,
    mappings: defineKeyValueParam(),
    defaultValue: defineValueParam({
      defaultValue: '',
      isVisible: ({ ifMissing }) => ifMissing === 'useDefault',
      labelKey: 'data.defaultValue',
    }),
    ifMissing: { ...FALLBACK_PARAMS.ifMissing, defaultValue: 'useDefault' },
    ignoreCase: IGNORE_CASE_PARAM,
  },
  output: { type: 'any', defaultName: 'mapped', mock: 'Germany' },
  example: { value: 'DE', mappings: [{ key: 'DE', value: 'Germany' }], defaultValue: 'Unknown' },
  executeStep({ value, mappings, ignoreCase, ...fallback }) {
    const mapping = mappings.find(
      ([key]) =>
        areValuesEqual(key, value) ||
        (ignoreCase && key.toLowerCase() === convertToText(value).toLowerCase()),
    );
    return mapping
      ? mapping[1]
      : resolveFallback(fallback, createValueError('dataError.noMapping', value));
  },
});

/** A value whose variable or field may be absent, which then counts as empty. */
const CANDIDATE_PARAM = defineParam(
  'value',
  { defaultValue: '' },
  {
    compileValue: (stored) => resolveOrNull(compileStoredValue(stored)),
    listReferences(stored) {
      const { required, optional } = VALUE_PARAM.listReferences(stored);
      return { required: [], optional: [...required, ...optional] };
    },
  },
);

const coalesceValues = defineAction({
  type: 'coalesceValues',
  icon: 'list-start',
  params: { candidates: defineRowsParam({ fields: { value: CANDIDATE_PARAM }, minRowCount: 1 }) },
  output: { type: 'any', defaultName: 'firstValue', mock: 'Guest' },
  example: { candidates: [{ value: '' }, { value: 'Guest' }] },
  executeStep: ({ candidates }) =>
    candidates.find(({ value }) => !isEmptyValue(value))?.value ?? '',
});

export const variableActions = defineGroup('variables', 'variables', [
  setVariable,
  incrementVariable,
  toggleVariable,
  appendToVariable,
  deleteVariable,
  hasVariable,
  convertValue,
  getValueType,
  mapValue,
  coalesceValues,
]);
