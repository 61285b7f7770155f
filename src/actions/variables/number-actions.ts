import { compileExpression } from '../../engine/expressions/expression';
import { roundNumber as roundHalfUp } from '../../engine/expressions/functions';
import { parseTemplate } from '../../engine/expressions/template';
import { parseLocaleNumber } from '../../formats/number-text';
import { translate } from '../../i18n/i18n';
import { UserError } from '../../i18n/user-error';
import { convertToText, createValueError, normalizeNumber } from '../../macro/values/conversion';
import type { Value } from '../../macro/values/value';
import { defineAction, defineGroup } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineNumberParam,
  defineParam,
  defineTextParam,
  defineValueParam,
  makeOptional,
  type KindOptions,
  type TextSettings,
} from '../params';
import { DECIMAL_COUNT_PARAM, defineLocaleParam, LIST_PARAM, NUMBER_PARAM } from './data-params';
import { createIntegerSampler } from './randomness';
import { collectNumbers, STATISTICS } from './statistics';

const NUMBER_OUTPUT = { type: 'number', defaultName: 'number', mock: 42 } as const;
const SIZE_UNITS = ['byte', 'kilobyte', 'megabyte', 'gigabyte', 'terabyte'] as const;
const FORMULA_SETTINGS: KindOptions<TextSettings> = {
  isIdentifier: true,
  placeholder: '(price + 5) * 2',
};
const MAX_BASE_DIGIT_COUNT = 1_000;

function assertOrdered(min: number, max: number): void {
  if (min > max) {
    throw new UserError('dataError.reversedRange', { min, max });
  }
}

/** Each template becomes an operand, so a variable's value is never read as part of the formula. */
function compileFormula(stored: Value): ReturnType<typeof compileExpression> {
  const source = parseTemplate(convertToText(stored))
    .map((segment) => (segment.type === 'literal' ? segment.text : `(${segment.source})`))
    .join('');
  return compileExpression(source.replace(/^\s*=/, ''));
}

const calculateExpression = defineAction({
  type: 'calculateExpression',
  icon: 'calculator',
  params: {
    expression: defineParam('text', FORMULA_SETTINGS, {
      compileValue: (stored) => compileFormula(stored).resolve,
      validateValue: compileFormula,
      listReferences(stored) {
        const { references, optionalReferences } = compileFormula(stored);
        return { required: references, optional: optionalReferences };
      },
    }),
    decimalCount: { ...DECIMAL_COUNT_PARAM, isAdvanced: true },
  },
  output: { ...NUMBER_OUTPUT, defaultName: 'result' },
  suggestedNextTypes: ['formatNumber'],
  example: { expression: '(16 + 5) * 2' },
  executeStep: ({ expression: result, decimalCount }) =>
    typeof result === 'number' && decimalCount !== undefined
      ? roundHalfUp(result, decimalCount)
      : result,
});

const roundNumber = defineAction({
  type: 'roundNumber',
  icon: 'decimals-arrow-left',
  params: {
    number: NUMBER_PARAM,
    decimalCount: defineNumberParam({
      min: -15,
      max: 15,
      isInteger: true,
      defaultValue: 0,
      labelKey: 'data.decimalCount',
    }),
    mode: defineChoiceParam({ options: ['nearest', 'up', 'down', 'towardZero'] }),
    multiple: makeOptional(defineNumberParam({ min: 1e-9, isAdvanced: true })),
  },
  output: NUMBER_OUTPUT,
  example: { number: 3.14159, decimalCount: 2 },
  executeStep({ number, decimalCount, mode, multiple }) {
    const round = {
      nearest: (value: number) => roundHalfUp(value, 0),
      up: Math.ceil,
      down: Math.floor,
      towardZero: Math.trunc,
    }[mode];
    const factor = multiple === undefined ? 10 ** decimalCount : 1 / multiple;
    return normalizeNumber(round(normalizeNumber(number * factor)) / factor);
  },
});

const clampNumber = defineAction({
  type: 'clampNumber',
  icon: 'chevrons-right-left',
  params: {
    number: NUMBER_PARAM,
    min: defineNumberParam({ defaultValue: 0 }),
    max: defineNumberParam({ defaultValue: 100 }),
  },
  output: NUMBER_OUTPUT,
  example: { number: 120, min: 0, max: 100 },
  executeStep({ number, min, max }) {
    assertOrdered(min, max);
    return Math.min(max, Math.max(min, number));
  },
});

const scaleNumber = defineAction({
  type: 'scaleNumber',
  icon: 'scaling',
  params: {
    number: NUMBER_PARAM,
    sourceMin: defineNumberParam({ defaultValue: 0 }),
    sourceMax: defineNumberParam({ defaultValue: 100 }),
    targetMin: defineNumberParam({ defaultValue: 0 }),
    targetMax: defineNumberParam({ defaultValue: 255 }),
    isClamped: defineBooleanParam({ defaultValue: true, isAdvanced: true }),
  },
  output: NUMBER_OUTPUT,
  suggestedNextTypes: ['roundNumber'],
  example: { number: 40 },
  executeStep({ number, sourceMin, sourceMax, targetMin, targetMax, isClamped }) {
    if (sourceMin === sourceMax) {
      throw new UserError('dataError.emptyRange');
    }
    const ratio = (number - sourceMin) / (sourceMax - sourceMin);
    return normalizeNumber(
      targetMin + (isClamped ? Math.min(1, Math.max(0, ratio)) : ratio) * (targetMax - targetMin),
    );
  },
});

const generateRandomNumber = defineAction({
  type: 'generateRandomNumber',
  icon: 'dice-5',
  params: {
    min: defineNumberParam({ defaultValue: 1 }),
    max: defineNumberParam({ defaultValue: 100 }),
    decimalCount: defineNumberParam({
      min: 0,
      max: 10,
      isInteger: true,
      defaultValue: 0,
      isAdvanced: true,
      labelKey: 'data.decimalCount',
    }),
  },
  output: { ...NUMBER_OUTPUT, defaultName: 'randomNumber' },
  example: { min: 1, max: 6 },
  executeStep({ min, max, decimalCount }, { random }) {
    assertOrdered(min, max);
    const factor = 10 ** decimalCount;
    const lowest = Math.ceil(normalizeNumber(min * factor));
    const count = Math.floor(normalizeNumber(max * factor)) - lowest + 1;
    if (count < 1 || !Number.isSafeInteger(count)) {
      throw new UserError('dataError.randomRange', { min, max });
    }
    return normalizeNumber((lowest + createIntegerSampler(random)(count)) / factor);
  },
});

const parseNumber = defineAction({
  type: 'parseNumber',
  icon: 'hash',
  params: { text: defineValueParam({ labelKey: 'data.text' }), locale: defineLocaleParam() },
  output: { ...NUMBER_OUTPUT, mock: 1234.56 },
  suggestedNextTypes: ['evaluateCondition', 'calculateExpression'],
  example: { text: '1.234,56 €', locale: 'de' },
  executeStep: ({ text, locale }) =>
    typeof text === 'number' ? text : parseLocaleNumber(convertToText(text), locale.tag),
});

const formatNumber = defineAction({
  type: 'formatNumber',
  icon: 'banknote',
  params: {
    number: NUMBER_PARAM,
    style: defineChoiceParam({ options: ['decimal', 'currency', 'percent'] }),
    currency: defineTextParam({
      defaultValue: 'USD',
      isIdentifier: true,
      suggestions: ['USD', 'EUR', 'GBP', 'UAH', 'PLN', 'RUB', 'CHF'],
      isVisible: ({ style }) => style === 'currency',
    }),
    decimalCount: DECIMAL_COUNT_PARAM,
    isGrouped: defineBooleanParam({ defaultValue: true, isAdvanced: true }),
    locale: defineLocaleParam({ isAdvanced: true }),
  },
  output: { type: 'text', defaultName: 'formattedNumber', mock: '1,234.50' },
  example: { number: 1234.5, style: 'currency', currency: 'EUR' },
  executeStep({ number, style, currency, decimalCount, isGrouped, locale }) {
    if (!/^[a-z]{3}$/i.test(currency)) {
      throw createValueError('dataError.notCurrency', currency);
    }
    const formatter = new Intl.NumberFormat(locale.tag, {
      style,
      currency: currency.toUpperCase(),
      useGrouping: isGrouped,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits:
        decimalCount ?? { decimal: 10, percent: 2, currency: undefined }[style],
    });
    // Android's formatter rounds half to even, so the number is rounded first.
    const digitCount =
      (formatter.resolvedOptions().maximumFractionDigits ?? 2) + (style === 'percent' ? 2 : 0);
    return formatter.format(roundHalfUp(number, digitCount));
  },
});

const formatFileSize = defineAction({
  type: 'formatFileSize',
  icon: 'hard-drive',
  params: {
    byteCount: defineNumberParam({ min: 0 }),
    base: defineChoiceParam({ options: ['1000', '1024'], isVerbatim: true, isAdvanced: true }),
    decimalCount: defineNumberParam({
      min: 0,
      max: 6,
      isInteger: true,
      defaultValue: 1,
      isAdvanced: true,
      labelKey: 'data.decimalCount',
    }),
    locale: defineLocaleParam({ isAdvanced: true }),
  },
  output: { type: 'text', defaultName: 'fileSize', mock: '1.5 MB' },
  example: { byteCount: 1_500_000 },
  executeStep({ byteCount, base, decimalCount, locale }) {
    const getSize = (exponent: number): number =>
      roundHalfUp(byteCount / Number(base) ** exponent, decimalCount);
    let exponent = 0;
    while (exponent < SIZE_UNITS.length - 1 && getSize(exponent) >= Number(base)) {
      exponent++;
    }
    const size = new Intl.NumberFormat(locale.tag, { maximumFractionDigits: decimalCount }).format(
      getSize(exponent),
    );
    return translate(`data.size.${SIZE_UNITS[exponent]!}`, { size });
  },
});

const convertNumberBase = defineAction({
  type: 'convertNumberBase',
  icon: 'binary',
  params: {
    text: defineTextParam({ isIdentifier: true, labelKey: 'data.number' }),
    sourceBase: defineNumberParam({ min: 2, max: 36, isInteger: true, defaultValue: 10 }),
    targetBase: defineNumberParam({ min: 2, max: 36, isInteger: true, defaultValue: 16 }),
    isUpperCase: defineBooleanParam({
      defaultValue: true,
      isAdvanced: true,
      labelKey: 'data.isUpperCase',
    }),
  },
  output: { type: 'text', defaultName: 'converted', mock: 'FF' },
  example: { text: '255', sourceBase: 10, targetBase: 16 },
  executeStep({ text, sourceBase, targetBase, isUpperCase }) {
    const prefixPattern =
      ({ 2: /^0b/i, 8: /^0o/i, 16: /^(0x|#)/i } as Record<number, RegExp>)[sourceBase] ?? /^/;
    const sign = text.trim().startsWith('-') ? '-' : '';
    const digitText = text.replace(/\s/g, '').slice(sign.length).replace(prefixPattern, '');
    if (digitText.length > MAX_BASE_DIGIT_COUNT) {
      throw createValueError('dataError.tooManyDigits', text);
    }
    const digits = [...digitText].map((digit) => parseInt(digit, sourceBase));
    if (digits.length === 0 || digits.some(Number.isNaN)) {
      throw new UserError('dataError.notInBase', { value: text, base: sourceBase });
    }
    const result = digits
      .reduce((total, digit) => total * BigInt(sourceBase) + BigInt(digit), BigInt(0))
      .toString(targetBase);
    return sign + (isUpperCase ? result.toUpperCase() : result);
  },
});

const calculateStatistics = defineAction({
  type: 'calculateStatistics',
  icon: 'sigma',
  params: { list: LIST_PARAM },
  output: {
    type: 'json',
    defaultName: 'statistics',
    mock: {
      count: 3,
      sum: 18,
      mean: 6,
      median: 5,
      minimum: 4,
      maximum: 9,
      standardDeviation: 2.65,
    },
  },
  example: { list: [4, 5, 9] },
  executeStep({ list }) {
    const numbers = collectNumbers(list);
    if (numbers.length === 0) {
      throw new UserError('dataError.emptyList');
    }
    const results = Object.entries(STATISTICS).map(([name, calculate]) => [
      name,
      calculate(numbers),
    ]);
    return { count: numbers.length, ...Object.fromEntries(results) };
  },
});

export const numberActions = defineGroup('variables', 'numbers', [
  calculateExpression,
  parseNumber,
  formatNumber,
  roundNumber,
  clampNumber,
  scaleNumber,
  generateRandomNumber,
  calculateStatistics,
  formatFileSize,
  convertNumberBase,
]);
