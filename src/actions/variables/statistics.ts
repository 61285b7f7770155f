import { isEmptyValue } from '../../macro/values/comparison';
import { convertToNumber, normalizeNumber } from '../../macro/values/conversion';
import type { Value } from '../../macro/values/value';

/** Skips blank values, and throws for any other value that is not a number. */
export function collectNumbers(values: Value[]): number[] {
  return values.filter((value) => !isEmptyValue(value)).map(convertToNumber);
}

/** Compensated summation: 100,000 prices add up without a rounding error in the cents. */
function calculateSum(numbers: number[]): number {
  let sum = 0;
  let compensation = 0;
  for (const number of numbers) {
    const nextSum = sum + number;
    compensation +=
      Math.abs(sum) >= Math.abs(number) ? sum - nextSum + number : number - nextSum + sum;
    sum = nextSum;
  }
  return normalizeNumber(sum + compensation);
}

function calculateMean(numbers: number[]): number {
  return normalizeNumber(calculateSum(numbers) / numbers.length);
}

function calculateMedian(numbers: number[]): number {
  const sorted = Float64Array.from(numbers).sort();
  return calculateMean([sorted[(sorted.length - 1) >> 1]!, sorted[sorted.length >> 1]!]);
}

/** Of a sample, as a spreadsheet's STDEV. */
function calculateStandardDeviation(numbers: number[]): number {
  const mean = calculateMean(numbers);
  const squareSum = calculateSum(numbers.map((number) => (number - mean) ** 2));
  return normalizeNumber(Math.sqrt(squareSum / Math.max(1, numbers.length - 1)));
}

/** Each needs at least one number, except sum. */
export const STATISTICS = {
  sum: calculateSum,
  mean: calculateMean,
  median: calculateMedian,
  minimum: (numbers: number[]) => numbers.reduce((left, right) => Math.min(left, right)),
  maximum: (numbers: number[]) => numbers.reduce((left, right) => Math.max(left, right)),
  standardDeviation: calculateStandardDeviation,
};
