import { tz, TZDate } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { convertToText, createValueError } from './conversion';
import type { Value } from './value';

/** Reads ISO 8601 text, which is local to timeZone unless it has an offset, or epoch milliseconds. */
export function parseDateTime(value: Value, timeZone: string): number {
  const text = convertToText(value).trim();
  const isIsoText = /^\d{4}-\d\d-\d\d/.test(text);
  const epochMs = isIsoText ? parseISO(text, { in: tz(timeZone) }).getTime() : value;
  if (typeof epochMs !== 'number' || Number.isNaN(new Date(epochMs).getTime())) {
    throw createValueError('error.notDate', value);
  }
  return epochMs;
}

/** Dates in variables are ISO 8601 text with the offset of their time zone. */
export function formatDateTime(epochMs: number, timeZone: string): string {
  return formatISO(new TZDate(epochMs, timeZone));
}
