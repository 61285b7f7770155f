import { containsValue, isEmptyValue } from '../../macro/values/comparison';
import {
  convertToList,
  convertToNumber,
  convertToText,
  normalizeNumber,
} from '../../macro/values/conversion';
import type { Value } from '../../macro/values/value';

type ExpressionFunction = (first: Value, ...rest: Value[]) => Value;

/** Rounds half away from zero, as people do: 1.005 to two digits is 1.01. */
export function roundNumber(number: number, digitCount: number): number {
  const factor = 10 ** digitCount;
  const magnitude = Math.round(normalizeNumber(Math.abs(number) * factor)) / factor;
  return normalizeNumber(Math.sign(number) * magnitude);
}

function wrapMathFunction(calculate: (number: number) => number): ExpressionFunction {
  return (value) => normalizeNumber(calculate(convertToNumber(value)));
}

/** The function accepts separate numbers, lists of numbers or both. */
function wrapReducer(
  reduce: (left: number, right: number) => number,
  initial: number,
): ExpressionFunction {
  return (...values) => {
    const numbers = values
      .flatMap((value) => (Array.isArray(value) ? value : [value]))
      .map(convertToNumber);
    return normalizeNumber(numbers.reduce((left, right) => reduce(left, right), initial));
  };
}

export const EXPRESSION_FUNCTIONS = new Map<string, ExpressionFunction>([
  ['abs', wrapMathFunction(Math.abs)],
  ['floor', wrapMathFunction(Math.floor)],
  ['ceil', wrapMathFunction(Math.ceil)],
  ['sqrt', wrapMathFunction(Math.sqrt)],
  ['sin', wrapMathFunction(Math.sin)],
  ['cos', wrapMathFunction(Math.cos)],
  ['tan', wrapMathFunction(Math.tan)],
  ['ln', wrapMathFunction(Math.log)],
  ['log10', wrapMathFunction(Math.log10)],
  [
    'round',
    (value, digitCount = 0) => roundNumber(convertToNumber(value), convertToNumber(digitCount)),
  ],
  ['min', wrapReducer(Math.min, Infinity)],
  ['max', wrapReducer(Math.max, -Infinity)],
  ['sum', wrapReducer((left, right) => left + right, 0)],
  ['number', convertToNumber],
  ['text', convertToText],
  ['length', (value) => (Array.isArray(value) ? value : convertToText(value)).length],
  ['upper', (value) => convertToText(value).toUpperCase()],
  ['lower', (value) => convertToText(value).toLowerCase()],
  ['trim', (value) => convertToText(value).trim()],
  [
    'join',
    (list, separator = ', ') =>
      convertToList(list).map(convertToText).join(convertToText(separator)),
  ],
  ['contains', (container, item = '') => containsValue(container, item)],
  ['isEmpty', isEmptyValue],
]);
