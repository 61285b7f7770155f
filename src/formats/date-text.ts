import type { Locale } from 'date-fns';
import { createValueError } from '../macro/values/conversion';
import { parseDateTime } from '../macro/values/date-time';

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface DateTextOptions {
  /** Required for text such as 01/02/2027, which is valid in both orders. */
  dateOrder?: DateOrder;
  /** The languages of month names. */
  locales: Locale[];
  timeZone: string;
  /** `YYYY-MM-DD`. It completes text without a year or without a date. */
  today: string;
}

type DateFields = [year: number, month: number, day: number];

const MAX_TEXT_LENGTH = 200;
const ISO_PATTERN = /^\d{4}-\d\d-\d\d(?:T[\d:.]+(?:Z|[+-][\d:]+)?)?$/;
const TIME_PATTERN =
  /\b(\d\d?)(?::(\d\d)(?::(\d\d)(?:\.\d+)?)?|(?=\s*[ap]\.?m\b))(?:\s*([ap])\.?m\b\.?)?\s*(Z\b|GMT|UTC)?\s*([+-]\d\d?(?::?\d\d)?)?/i;
/** Abbreviations such as EST and IST name different zones in different countries. */
const ZONE_ABBREVIATION_PATTERN = /^[A-Z]{1,4}[TK]\b/;
const CENTURY_PIVOT_YEAR = 69;

function padDigits(number: number | string): string {
  return String(number).padStart(2, '0');
}

function findMonth(text: string, locales: Locale[]): number | undefined {
  // From the end, because a weekday comes first and may look like a month ("mar." in French).
  for (const word of (text.match(/\p{L}{3,}\.?/gu) ?? []).reverse()) {
    for (const { match } of locales) {
      for (const width of ['wide', 'abbreviated'] as const) {
        const result = match.month(word, { width });
        if (result && /^\.?$/.test(result.rest)) {
          return result.value + 1;
        }
      }
    }
  }
  return undefined;
}

function readDateFields(
  dateText: string,
  source: string,
  options: DateTextOptions,
): DateFields | undefined {
  const today = options.today.split('-').map(Number) as DateFields;
  if (dateText.trim() === '') {
    return today;
  }
  const digitGroups: string[] = dateText.match(/\d+/g) ?? [];
  const isYearFirst = digitGroups[0]?.length === 4;
  const numbers = digitGroups.map(Number);
  const month = findMonth(dateText, options.locales);
  if (month !== undefined) {
    const [day, year = today[0]] = isYearFirst ? [numbers[1], numbers[0]] : numbers;
    return day === undefined || numbers.length > 2 ? undefined : [year, month, day];
  }
  const [first, second, third = today[0]] = numbers;
  if (first === undefined || second === undefined || numbers.length > 3) {
    return undefined;
  }
  if (isYearFirst) {
    return [first, second, third];
  }
  if (!options.dateOrder && first <= 12 && second <= 12 && first !== second) {
    throw createValueError('dataError.ambiguousDate', source);
  }
  const isDayFirst = options.dateOrder ? options.dateOrder === 'dayFirst' : first > 12;
  return isDayFirst ? [third, second, first] : [third, first, second];
}

function formatIsoTime([
  ,
  hourText,
  minute = '00',
  second = '00',
  period,
  utcName,
  offset,
]: RegExpExecArray): string {
  const hour = period ? (Number(hourText) % 12) + (/p/i.test(period) ? 12 : 0) : Number(hourText);
  const zone = offset?.replace(/^([+-])(\d)(?=:|$|\d\d$)/, '$10$2') ?? (utcName ? 'Z' : '');
  return `T${padDigits(hour)}:${minute}:${second}${zone}`;
}

/** Reads a date as people write it and returns epoch milliseconds. Refuses an ambiguous one. */
export function parseDateText(source: string, options: DateTextOptions): number {
  const text = source.trim();
  const unreadableError = createValueError('dataError.unreadableDate', text);
  if (text === '' || text.length > MAX_TEXT_LENGTH) {
    throw unreadableError;
  }
  let isoText = text;
  if (!ISO_PATTERN.test(text)) {
    const time = TIME_PATTERN.exec(text);
    const textAfterTime = time ? text.slice(time.index + time[0].length) : '';
    if (ZONE_ABBREVIATION_PATTERN.test(textAfterTime)) {
      throw createValueError('dataError.zoneAbbreviation', text);
    }
    const fields = readDateFields(`${text.slice(0, time?.index)} ${textAfterTime}`, text, options);
    if (!fields) {
      throw unreadableError;
    }
    const [year, month, day] = fields;
    const fullYear = year >= 100 ? year : year + (year < CENTURY_PIVOT_YEAR ? 2000 : 1900);
    isoText = `${fullYear}-${padDigits(month)}-${padDigits(day)}${time ? formatIsoTime(time) : ''}`;
  }
  try {
    return parseDateTime(isoText, options.timeZone);
  } catch {
    throw unreadableError;
  }
}
