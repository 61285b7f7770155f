import { compilePattern } from '../../engine/expressions/pattern';
import { extendScope, type Resolver } from '../../engine/expressions/scope';
import { compileStoredValue } from '../../engine/expressions/template';
import type { ParamDefinition } from '../../engine/param-definition';
import { translate } from '../../i18n/i18n';
import type { TranslationKey } from '../../i18n/translation-key';
import { UserError } from '../../i18n/user-error';
import type { SentencePart } from '../../macro/sentence';
import {
  areValuesEqual,
  compareValues,
  containsValue,
  isEmptyValue,
} from '../../macro/values/comparison';
import {
  convertToBoolean,
  convertToTable,
  convertToText,
  readNumber,
} from '../../macro/values/conversion';
import { isValueObject, type Value, type ValueObject } from '../../macro/values/value';
import { defineChoiceParam, type ChoiceSettings } from './choice-params';
import { defineParam, type KindOptions } from './define-param';
import { definePatternParam } from './text-params';
import { describeAnyValue } from './value-params';

const OPERATOR_TESTS = {
  equals: areValuesEqual,
  notEquals: (left, right) => !areValuesEqual(left, right),
  greaterThan: (left, right) => compareValues(left, right) > 0,
  greaterThanOrEqual: (left, right) => compareValues(left, right) >= 0,
  lessThan: (left, right) => compareValues(left, right) < 0,
  lessThanOrEqual: (left, right) => compareValues(left, right) <= 0,
  contains: containsValue,
  notContains: (left, right) => !containsValue(left, right),
  startsWith: (left, right) => convertToText(left).startsWith(convertToText(right)),
  endsWith: (left, right) => convertToText(left).endsWith(convertToText(right)),
  matchesRegex: (left, right, ignoreCase) =>
    compilePattern(convertToText(right), { ignoreCase }).matcher(convertToText(left)).find(),
  isEmpty: isEmptyValue,
  isNotEmpty: (left) => !isEmptyValue(left),
  isTrue: convertToBoolean,
  isFalse: (left) => !convertToBoolean(left),
  isNumber: (left) => readNumber(left) !== undefined,
} satisfies Record<string, (left: Value, right: Value, ignoreCase: boolean) => boolean>;

export type ConditionOperator = keyof typeof OPERATOR_TESTS;
/** The label of an operator is the text `operator.<name>`. */
export const CONDITION_OPERATORS = Object.keys(OPERATOR_TESTS) as ConditionOperator[];
/** Operators without a right operand. */
export const UNARY_OPERATORS: readonly string[] = [
  'isEmpty',
  'isNotEmpty',
  'isTrue',
  'isFalse',
  'isNumber',
];

export type MatchMode = 'all' | 'any';
/** Evaluates the rows with the variables' current values. localValues provide `item` or `row`. */
export type ConditionTest = (matchMode: MatchMode, localValues?: ValueObject) => boolean;

export interface ConditionSettings {
  localNames?: string[];
}

function foldCase(value: Value): Value {
  if (Array.isArray(value)) {
    return value.map(foldCase);
  }
  return typeof value === 'string' ? value.toLowerCase() : value;
}

/** A row is `{ leftOperand, operator, rightOperand, ignoreCase? }`. */
function compileRow(row: ValueObject): Resolver<boolean> {
  const operator = CONDITION_OPERATORS.find((candidate) => candidate === row.operator);
  if (!operator) {
    throw new UserError('error.unknownOption', {
      value: convertToText(row.operator ?? ''),
      options: CONDITION_OPERATORS.join(', '),
    });
  }
  const ignoreCase = row.ignoreCase === true;
  const isPattern = operator === 'matchesRegex';
  const rightOperand = UNARY_OPERATORS.includes(operator) ? '' : (row.rightOperand ?? '');
  const left = compileStoredValue(row.leftOperand ?? '');
  const right = isPattern
    ? definePatternParam().compileValue(rightOperand)
    : compileStoredValue(rightOperand);
  const testOperands: (left: Value, right: Value, ignoreCase: boolean) => boolean =
    OPERATOR_TESTS[operator];
  if (ignoreCase && !isPattern) {
    return (scope) => testOperands(foldCase(left(scope)), foldCase(right(scope)), true);
  }
  return (scope) => testOperands(left(scope), right(scope), ignoreCase);
}

function describeConditions(stored: Value): SentencePart[] {
  const [row, ...otherRows] = Array.isArray(stored) ? stored.filter(isValueObject) : [];
  if (!row) {
    return [{ type: 'value', text: '…' }];
  }
  const operator = convertToText(row.operator ?? 'equals');
  const parts: SentencePart[] = [
    ...describeAnyValue(row.leftOperand ?? ''),
    { type: 'text', text: ` ${translate(`operator.${operator}` as TranslationKey)}` },
  ];
  if (!UNARY_OPERATORS.includes(operator)) {
    parts.push({ type: 'text', text: ' ' }, ...describeAnyValue(row.rightOperand ?? ''));
  }
  if (otherRows.length > 0) {
    parts.push({
      type: 'text',
      text: ` ${translate('param.moreConditions', { count: otherRows.length })}`,
    });
  }
  return parts;
}

export function defineConditionsParam(
  options: KindOptions<ConditionSettings> = {},
): ParamDefinition<ConditionTest, ConditionSettings> {
  return defineParam(
    'conditions',
    { labelKey: 'param.conditions' as const, ...options },
    {
      localNames: options.localNames,
      describeValue: describeConditions,
      compileValue(stored) {
        const rows = convertToTable(stored).map(compileRow);
        if (rows.length === 0) {
          throw new UserError('error.tooFewRows', { count: 1 });
        }
        return (outerScope): ConditionTest =>
          (matchMode, localValues) => {
            const scope = localValues ? extendScope(outerScope, localValues) : outerScope;
            return matchMode === 'all'
              ? rows.every((row) => row(scope))
              : rows.some((row) => row(scope));
          };
      },
    },
  );
}

/** Shown once the action's `conditions` parameter has several rows. */
export function defineMatchModeParam(): ParamDefinition<MatchMode, ChoiceSettings> {
  return defineChoiceParam({
    options: ['all', 'any'],
    optionKeyPrefix: 'matchMode',
    labelKey: 'param.matchMode',
    isVisible: ({ conditions }) => Array.isArray(conditions) && conditions.length > 1,
  });
}
