import { tzOffset, TZDate } from '@date-fns/tz';
import type { StepClock } from '../../engine/step-context';
import { UserError } from '../../i18n/user-error';
import { convertToText, createValueError } from '../../macro/values/conversion';
import { formatDateTime } from '../../macro/values/date-time';
import {
  defineDateTimeParam,
  defineParam,
  makeOptional,
  type DateTimeParam,
  type TextSettings,
  type KindOptions,
} from '../params';

const MAX_YEAR = 9999;
const TIME_ZONE_SETTINGS: KindOptions<TextSettings> = {
  isIdentifier: true,
  placeholder: 'Europe/Berlin',
  labelKey: 'data.timeZone',
  suggestions: [
    'UTC',
    'Europe/London',
    'Europe/Berlin',
    'Europe/Paris',
    'Europe/Madrid',
    'Europe/Rome',
    'Europe/Warsaw',
    'Europe/Kyiv',
    'Europe/Moscow',
    'America/New_York',
    'America/Chicago',
    'America/Los_Angeles',
    'America/Sao_Paulo',
    'Asia/Dubai',
    'Asia/Kolkata',
    'Asia/Shanghai',
    'Asia/Tokyo',
    'Australia/Sydney',
  ],
};

export const TIME_ZONE_PARAM = defineParam('text', TIME_ZONE_SETTINGS, {
  parseValue(value) {
    const timeZone = convertToText(value).trim();
    if (Number.isNaN(tzOffset(timeZone, new Date(0)))) {
      throw createValueError('dataError.notTimeZone', value);
    }
    return timeZone;
  },
});

export const OPTIONAL_TIME_ZONE_PARAM = {
  ...makeOptional(TIME_ZONE_PARAM),
  isAdvanced: true,
  labelKey: 'data.optionalTimeZone' as const,
};

/** A date that defaults to now, and a time zone that defaults to the phone's. */
export const DATE_PARAMS = {
  date: makeOptional(defineDateTimeParam({ labelKey: 'data.date' })),
  timeZone: OPTIONAL_TIME_ZONE_PARAM,
};

export const DATE_OUTPUT = {
  type: 'text',
  defaultName: 'date',
  mock: '2027-03-14T09:30:00+01:00',
} as const;

export function resolveDate(
  params: { date?: DateTimeParam; timeZone?: string },
  clock: StepClock,
): TZDate {
  const timeZone = params.timeZone ?? clock.getTimeZone();
  return new TZDate(params.date?.(timeZone) ?? clock.getEpochMs(), timeZone);
}

/** Returns the ISO text that variables hold. */
export function formatZonedDate(date: TZDate): string {
  if (!(date.getFullYear() >= 1 && date.getFullYear() <= MAX_YEAR)) {
    throw new UserError('dataError.dateOutOfRange');
  }
  return formatDateTime(date.getTime(), date.timeZone!);
}

/** Selects the sentence variant `now` for a step without a date. */
export function getNowVariant({ date }: { date?: unknown }): string | undefined {
  return date === undefined || date === '' ? 'now' : undefined;
}
