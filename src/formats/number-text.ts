import { createValueError } from '../macro/values/conversion';

export type DecimalSeparator = '.' | ',';

const MAX_EXACT_DIGIT_COUNT = 15;
const GROUPED_PATTERNS: Record<DecimalSeparator, RegExp> = {
  // The second alternative is the Indian grouping, 12,34,567.
  '.': /^(?:\d*|[1-9]\d{0,2}(?:[, ']\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.\d+)?(?:e[+-]?\d+)?$/i,
  ',': /^(?:\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,\d+)?(?:e[+-]?\d+)?$/i,
};
const PLAIN_INTEGER_PATTERN = /^-?\d+$/;
const PLAIN_DECIMAL_PATTERN = /^-?\d+(?:\.\d+)?$/;
const NUMBER_IN_TEXT_PATTERN =
  /(?:\d{1,3}(?:[ \u00A0\u2009\u202F'’]\d{3}(?!\d))+|\d+|\B[.,]\d+)(?:[.,]\d+)*(?:e[+-]?\d+)?/gi;
/** A minus sign before the digits, possibly before a currency sign, that is not a hyphen in a word or range. */
const MINUS_PREFIX_PATTERN = /(?:^|[\s(:=$€£¥₴₽₹])[-−–](?:[$€£¥₴₽₹]\s?)?$/;

export function getDecimalSeparator(locale: string): DecimalSeparator {
  return new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
}

/** True for digits that a number would damage: a leading zero or plus sign, or too many of them. */
export function isIdentifierText(text: string): boolean {
  return (
    /^(?:0\d|\+\d[\d ]{6})/.test(text) ||
    (text.length > MAX_EXACT_DIGIT_COUNT &&
      PLAIN_INTEGER_PATTERN.test(text) &&
      !Number.isSafeInteger(Number(text)))
  );
}

/** Reads text that is exactly one number, with optional grouping, under one decimal separator. */
export function readGroupedNumber(text: string, separator: DecimalSeparator): number | undefined {
  if ((separator === '.' ? PLAIN_DECIMAL_PATTERN : PLAIN_INTEGER_PATTERN).test(text)) {
    return Number.isFinite(Number(text)) ? Number(text) : undefined;
  }
  const digits = text
    .replace(/^[-−+]/, '')
    .replace(/[\u00A0\u2009\u202F]/g, ' ')
    .replace(/’/g, "'");
  if (!/^[.,]?\d/.test(digits) || !GROUPED_PATTERNS[separator].test(digits)) {
    return undefined;
  }
  const magnitude = Number(
    separator === '.'
      ? digits.replace(/[, ']/g, '')
      : digits.replace(/[. ']/g, '').replace(',', '.'),
  );
  if (!Number.isFinite(magnitude)) {
    return undefined;
  }
  return /^[-−]/.test(text) ? 0 - magnitude : magnitude;
}

export interface NumberMatch {
  text: string;
  /** undefined when the digits form no single number, as in a date or a version. */
  value: number | undefined;
}

/** Finds the numbers in text. separator decides only where both readings are valid, as in 1,234. */
export function findNumbers(text: string, separator: DecimalSeparator): NumberMatch[] {
  return Array.from(text.matchAll(NUMBER_IN_TEXT_PATTERN), ({ 0: digits, index }) => {
    const isNegative = MINUS_PREFIX_PATTERN.test(text.slice(Math.max(0, index - 4), index));
    const signedText = isNegative ? `-${digits}` : digits;
    const value =
      readGroupedNumber(signedText, separator) ??
      readGroupedNumber(signedText, separator === '.' ? ',' : '.');
    return { text: signedText, value };
  });
}

/** Reads the one number in text, ignoring currency signs, units and words around it. */
export function parseLocaleNumber(text: string, locale: string): number {
  const [match, ...otherMatches] = findNumbers(text, getDecimalSeparator(locale));
  if (otherMatches.length > 0) {
    throw createValueError('dataError.severalNumbers', text);
  }
  if (match?.value === undefined) {
    throw createValueError('error.notNumber', text);
  }
  if (Math.abs(match.value) > Number.MAX_SAFE_INTEGER && !/e/i.test(match.text)) {
    throw createValueError('dataError.tooManyDigits', text);
  }
  const isAccountingNegative = /^\s*\([\d\s.,$€£¥₴₽₹]+\)\s*$|\d[-−]\s*$/.test(text);
  return isAccountingNegative ? 0 - Math.abs(match.value) : match.value;
}
