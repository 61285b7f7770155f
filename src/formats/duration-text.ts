import { createValueError, normalizeNumber } from '../macro/values/conversion';

/** Unit names in the app's languages. Months and years have no fixed length. */
const UNIT_SECONDS: [pattern: RegExp, seconds: number][] = [
  [/^(ms|msec|mil+is\p{L}*|мс|м[иі]л+[иі]с\p{L}*)$/u, 0.001],
  [/^(s|se[ckg]\p{L}*|с|сек\p{L}*)$/u, 1],
  [/^(m|min\p{L}*|м|мин\p{L}*|хв\p{L}*)$/u, 60],
  [
    /^(h|hrs?|hours?|std|stunden?|heures?|horas?|or[ae]|godz\p{L}*|ч|час\p{L}*|год|годин\p{L}*)$/u,
    3600,
  ],
  [/^(d|days?|tage?n?|j|jours?|días?|giorn[oi]|dzień|dni|д|дн\p{L}*|день)$/u, 86_400],
  [
    /^(w|wks?|weeks?|wochen?|semaines?|semanas?|settiman[ae]|ty[dg]\p{L}*|нед\p{L}*|тиж\p{L}*)$/u,
    604_800,
  ],
];
const PART_PATTERN = /(\d+(?:[.,]\d+)?)\s*(\p{L}*)/gu;
const MAX_TEXT_LENGTH = 200;

function readUnsignedDuration(text: string, shortClockUnitSeconds: number): number {
  if (/^\d+(:[0-5]\d){1,2}(\.\d+)?$/.test(text)) {
    const parts = text.split(':').map(Number);
    return (
      parts.reduce((total, part) => total * 60 + part) *
      (parts.length === 2 ? shortClockUnitSeconds : 1)
    );
  }
  // ISO 8601: an M before the T means months.
  const isIsoText = /^p[\dt]/.test(text);
  const parts = [...(isIsoText ? text.replace('t', ' ') : text).matchAll(PART_PATTERN)];
  if (parts.length === 0 || (isIsoText && /^[^t]*m/.test(text))) {
    return NaN;
  }
  let totalSeconds = 0;
  // A number without a unit is in seconds, or in minutes after hours, as in "1h30".
  let implicitUnitSeconds = 1;
  for (const [, amount = '', unitName = ''] of parts) {
    const unitSeconds =
      unitName === ''
        ? implicitUnitSeconds
        : (UNIT_SECONDS.find(([pattern]) => pattern.test(unitName))?.[1] ?? NaN);
    totalSeconds += Number(amount.replace(',', '.')) * unitSeconds;
    implicitUnitSeconds = unitSeconds === 3600 || unitSeconds === 60 ? unitSeconds / 60 : NaN;
  }
  return totalSeconds;
}

/** Returns seconds. shortClockUnitSeconds is the unit of the last part of "1:30": 1 or 60. */
export function parseDurationText(source: string, shortClockUnitSeconds: number): number {
  const text = source.trim().toLowerCase();
  const seconds =
    text.length > MAX_TEXT_LENGTH
      ? NaN
      : readUnsignedDuration(text.replace(/^-/, ''), shortClockUnitSeconds);
  if (Number.isNaN(seconds)) {
    throw createValueError('dataError.notDuration', source);
  }
  return normalizeNumber(text.startsWith('-') ? -seconds : seconds);
}
