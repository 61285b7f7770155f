import { memoize } from 'es-toolkit';
import { i18n, translate } from './i18n';
import type { TranslationKey } from './translation-key';

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const DURATION_UNITS = [
  { key: 'format.days', unitMs: DAY_MS },
  { key: 'format.hours', unitMs: HOUR_MS },
  { key: 'format.minutes', unitMs: MINUTE_MS },
  { key: 'format.seconds', unitMs: SECOND_MS },
] as const;

const BYTE_UNITS = [
  { key: 'format.gigabytes', unitSize: 1024 ** 3 },
  { key: 'format.megabytes', unitSize: 1024 ** 2 },
  { key: 'format.kilobytes', unitSize: 1024 },
] as const;

const NEARBY_DAY_KEYS: Record<number, TranslationKey> = {
  [-1]: 'format.yesterday',
  0: 'format.today',
  1: 'format.tomorrow',
};

// On Android each Intl constructor is a slow call into Java, so formatters are reused.
const getNumberFormat = memoize(
  (args: [string, Intl.NumberFormatOptions]) => new Intl.NumberFormat(...args),
  { getCacheKey: (args) => JSON.stringify(args) },
);
const getDateTimeFormat = memoize(
  (args: [string, Intl.DateTimeFormatOptions]) => new Intl.DateTimeFormat(...args),
  { getCacheKey: (args) => JSON.stringify(args) },
);

export interface TimeOptions {
  /** Pass `clock.getTimeZone()`: Hermes keeps the zone that was current when the app started. */
  timeZone?: string;
  precision?: 'minutes' | 'seconds' | 'milliseconds';
}

export function formatNumber(value: number, maximumFractionDigits = 3): string {
  return getNumberFormat([i18n.language, { maximumFractionDigits }]).format(value);
}

function formatQuantity(key: TranslationKey, value: number): string {
  return translate(key, { value: formatNumber(value, 1) });
}

/** "412 ms", "1.2 s", and from one minute on the two largest units: "2 h 5 min". */
export function formatDuration(durationMs: number): string {
  if (Math.round(durationMs) < SECOND_MS) {
    return formatQuantity('format.milliseconds', Math.round(durationMs));
  }
  if (durationMs < MINUTE_MS) {
    return formatQuantity('format.seconds', durationMs / SECOND_MS);
  }
  const firstIndex = DURATION_UNITS.findIndex(({ unitMs }) => durationMs >= unitMs);
  const parts: string[] = [];
  let remainingMs = durationMs;
  for (const { key, unitMs } of DURATION_UNITS.slice(firstIndex, firstIndex + 2)) {
    if (remainingMs >= unitMs) {
      parts.push(formatQuantity(key, Math.floor(remainingMs / unitMs)));
    }
    remainingMs %= unitMs;
  }
  return parts.join(' ');
}

/** "512 B", "1.5 KB", "20 MB". */
export function formatByteSize(byteCount: number): string {
  const unit = BYTE_UNITS.find(({ unitSize }) => byteCount >= unitSize);
  return unit
    ? formatQuantity(unit.key, byteCount / unit.unitSize)
    : formatQuantity('format.bytes', byteCount);
}

/** "14:32", "14:32:08" or "14:32:08.112". */
export function formatTime(
  epochMs: number,
  { timeZone, precision = 'minutes' }: TimeOptions = {},
): string {
  const second = precision === 'minutes' ? undefined : '2-digit';
  const time = getDateTimeFormat([
    i18n.language,
    { timeZone, hourCycle: 'h23', hour: '2-digit', minute: '2-digit', second },
  ]).format(epochMs);
  return precision === 'milliseconds'
    ? `${time}.${String(Math.floor(epochMs % SECOND_MS)).padStart(3, '0')}`
    : time;
}

/** "Jan 11, 2027". */
export function formatDate(epochMs: number, { timeZone }: TimeOptions = {}): string {
  return getDateTimeFormat([
    i18n.language,
    { timeZone, year: 'numeric', month: 'short', day: 'numeric' },
  ]).format(epochMs);
}

/** Counts the calendar days in timeZone from 1970-01-01 to epochMs. */
function getEpochDay(epochMs: number, timeZone: string | undefined): number {
  const [month = 1, day, year = 1970] = getDateTimeFormat([
    'en-US',
    { timeZone, year: 'numeric', month: 'numeric', day: 'numeric' },
  ])
    .format(epochMs)
    .split('/')
    .map(Number);
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

/** "Today", "Yesterday", "Tomorrow" or the date. */
export function formatDay(epochMs: number, nowMs: number, options: TimeOptions = {}): string {
  const dayOffset = getEpochDay(epochMs, options.timeZone) - getEpochDay(nowMs, options.timeZone);
  const key = NEARBY_DAY_KEYS[dayOffset];
  return key ? translate(key) : formatDate(epochMs, options);
}

/** "Today, 14:32". */
export function formatDateTime(epochMs: number, nowMs: number, options: TimeOptions = {}): string {
  return translate('format.dateTime', {
    date: formatDay(epochMs, nowMs, options),
    time: formatTime(epochMs, options),
  });
}

/** "just now", "2 h ago" or "in 5 min"; from seven days on, the date. */
export function formatRelativeTime(
  epochMs: number,
  nowMs: number,
  options: TimeOptions = {},
): string {
  const distanceMs = Math.abs(epochMs - nowMs);
  const isFuture = epochMs > nowMs;
  const unit = DURATION_UNITS.find(({ unitMs }) => distanceMs >= unitMs);
  if (!unit || (!isFuture && distanceMs < MINUTE_MS)) {
    return translate('format.justNow');
  }
  if (distanceMs >= 7 * DAY_MS) {
    return formatDate(epochMs, options);
  }
  const duration = formatQuantity(unit.key, Math.floor(distanceMs / unit.unitMs));
  return translate(isFuture ? 'format.fromNow' : 'format.ago', { duration });
}
