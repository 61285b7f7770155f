import { TZDate, tzOffset } from '@date-fns/tz';
import { loadDateLocale } from '../../formats/date-locale';
import { UserError } from '../../i18n/user-error';
import { createValueError, normalizeNumber } from '../../macro/values/conversion';
import { formatDateTime } from '../../macro/values/date-time';
import { defineAction, defineGroup } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineDateTimeParam,
  defineNumberParam,
  defineTextParam,
  defineTimeOfDayParam,
  defineWeekdaysParam,
  makeOptional,
  WEEKDAYS,
} from '../params';
import { defineLocaleParam, LATITUDE_PARAM, LONGITUDE_PARAM } from './data-params';
import {
  DATE_OUTPUT,
  DATE_PARAMS,
  formatZonedDate,
  getNowVariant,
  OPTIONAL_TIME_ZONE_PARAM,
  resolveDate,
} from './date-params';

const UNIT_MS = { seconds: 1000, minutes: 60_000, hours: 3_600_000 };
const UNITS = [
  'seconds',
  'minutes',
  'hours',
  'days',
  'workdays',
  'weeks',
  'months',
  'years',
] as const;
const UNIT_TEXTS = { optionKeyPrefix: 'data.timeUnit', labelKey: 'data.timeUnit' } as const;

function isClockUnit(unit: string): unit is keyof typeof UNIT_MS {
  return unit in UNIT_MS;
}

const addToDate = defineAction({
  type: 'addToDate',
  icon: 'calendar-plus',
  params: {
    ...DATE_PARAMS,
    amount: defineNumberParam({ defaultValue: 1 }),
    unit: defineChoiceParam({ options: UNITS, defaultValue: 'days', ...UNIT_TEXTS }),
  },
  output: DATE_OUTPUT,
  suggestedNextTypes: ['formatDate'],
  example: { date: '2027-03-14', amount: 7, unit: 'days' },
  getSentenceVariant: getNowVariant,
  async executeStep({ amount, unit, ...params }, { clock }) {
    const date = resolveDate(params, clock);
    if (isClockUnit(unit)) {
      return formatZonedDate(new TZDate(date.getTime() + amount * UNIT_MS[unit], date.timeZone));
    }
    if (!Number.isInteger(amount)) {
      throw createValueError('error.notInteger', amount);
    }
    const { add, addBusinessDays } = await import('./date-functions');
    return formatZonedDate(
      unit === 'workdays' ? addBusinessDays(date, amount) : add(date, { [unit]: amount }),
    );
  },
});

const getDateDifference = defineAction({
  type: 'getDateDifference',
  icon: 'calendar-range',
  params: {
    startDate: makeOptional(defineDateTimeParam()),
    endDate: makeOptional(defineDateTimeParam()),
    unit: defineChoiceParam({ options: ['calendarDays', ...UNITS], ...UNIT_TEXTS }),
    isAbsolute: defineBooleanParam({ isAdvanced: true }),
    timeZone: OPTIONAL_TIME_ZONE_PARAM,
  },
  output: { type: 'number', defaultName: 'difference', mock: 7 },
  example: { startDate: '2027-03-14', endDate: '2027-03-21' },
  getSentenceVariant: ({ startDate, endDate }) =>
    startDate ? (endDate ? undefined : 'since') : 'until',
  async executeStep({ startDate, endDate, unit, isAbsolute, timeZone }, { clock }) {
    const start = resolveDate({ date: startDate, timeZone }, clock);
    const end = resolveDate({ date: endDate, timeZone }, clock);
    const dates = await import('./date-functions');
    const calendarDifferences = {
      calendarDays: dates.differenceInCalendarDays,
      days: dates.differenceInDays,
      workdays: dates.differenceInBusinessDays,
      weeks: dates.differenceInWeeks,
      months: dates.differenceInMonths,
      years: dates.differenceInYears,
    };
    const difference = isClockUnit(unit)
      ? Math.trunc((end.getTime() - start.getTime()) / UNIT_MS[unit])
      : calendarDifferences[unit](end, start);
    return normalizeNumber(isAbsolute ? Math.abs(difference) : difference);
  },
});

const getDateParts = defineAction({
  type: 'getDateParts',
  icon: 'calendar-1',
  params: { ...DATE_PARAMS, locale: defineLocaleParam({ isAdvanced: true }) },
  output: {
    type: 'json',
    defaultName: 'dateParts',
    mock: {
      year: 2027,
      month: 3,
      day: 14,
      hour: 9,
      minute: 30,
      second: 0,
      weekday: 7,
      weekdayName: 'Sunday',
      monthName: 'March',
      week: 10,
      quarter: 1,
      dayOfYear: 73,
      daysInMonth: 31,
      isWeekend: true,
    },
  },
  example: { date: '2027-03-14 09:30' },
  getSentenceVariant: getNowVariant,
  async executeStep(params, { clock }) {
    const { format, getDayOfYear, getDaysInMonth, getISODay, getISOWeek } =
      await import('./date-functions');
    const locale = await loadDateLocale(params.locale.tag);
    const date = resolveDate(params, clock);
    return {
      year: date.getFullYear(),
      month: date.getMonth() + 1,
      day: date.getDate(),
      hour: date.getHours(),
      minute: date.getMinutes(),
      second: date.getSeconds(),
      weekday: getISODay(date),
      weekdayName: format(date, 'cccc', { locale }),
      monthName: format(date, 'LLLL', { locale }),
      week: getISOWeek(date),
      quarter: Math.floor(date.getMonth() / 3) + 1,
      dayOfYear: getDayOfYear(date),
      daysInMonth: getDaysInMonth(date),
      isWeekend: getISODay(date) > 5,
    };
  },
});

const PERIOD_LENGTHS = {
  day: { days: 1 },
  week: { weeks: 1 },
  month: { months: 1 },
  quarter: { months: 3 },
  year: { years: 1 },
};

const truncateDate = defineAction({
  type: 'truncateDate',
  icon: 'calendar-fold',
  params: {
    ...DATE_PARAMS,
    boundary: defineChoiceParam({ options: ['start', 'end'] }),
    period: defineChoiceParam({ options: ['day', 'week', 'month', 'quarter', 'year'] }),
    firstWeekday: defineChoiceParam({
      options: ['monday', 'sunday', 'saturday'],
      optionKeyPrefix: 'weekday',
      isVisible: ({ period }) => period === 'week',
    }),
  },
  output: DATE_OUTPUT,
  example: { date: '2027-03-14 09:30', boundary: 'start', period: 'month' },
  getSentenceVariant: getNowVariant,
  async executeStep({ boundary, period, firstWeekday, ...params }, { clock }) {
    const dates = await import('./date-functions');
    const weekStartsOn = ({ monday: 1, sunday: 0, saturday: 6 } as const)[firstWeekday];
    const getStart: (date: TZDate) => TZDate = {
      day: dates.startOfDay<TZDate>,
      week: (date: TZDate) => dates.startOfWeek(date, { weekStartsOn }),
      month: dates.startOfMonth<TZDate>,
      quarter: dates.startOfQuarter<TZDate>,
      year: dates.startOfYear<TZDate>,
    }[period];
    const start = getStart(resolveDate(params, clock));
    const nextStart = getStart(dates.add(start, PERIOD_LENGTHS[period]));
    return formatZonedDate(
      boundary === 'start' ? start : new TZDate(nextStart.getTime() - 1000, start.timeZone),
    );
  },
});

const getNextOccurrence = defineAction({
  type: 'getNextOccurrence',
  icon: 'calendar-arrow-down',
  params: {
    mode: defineChoiceParam({ options: ['time', 'cron'] }),
    time: defineTimeOfDayParam({ defaultValue: '09:00', isVisible: ({ mode }) => mode === 'time' }),
    days: defineWeekdaysParam({ defaultValue: [], isVisible: ({ mode }) => mode === 'time' }),
    cronExpression: defineTextParam({
      isIdentifier: true,
      suggestions: ['*/15 * * * *', '0 9 * * 1-5', '0 8 1 * *', '0 18 L * *'],
      isVisible: ({ mode }) => mode === 'cron',
    }),
    date: { ...DATE_PARAMS.date, isAdvanced: true },
    timeZone: OPTIONAL_TIME_ZONE_PARAM,
  },
  output: { ...DATE_OUTPUT, defaultName: 'nextDate' },
  suggestedNextTypes: ['formatRelativeDate'],
  example: { time: '09:00', days: ['monday'] },
  getSentenceVariant: ({ mode, days }) =>
    mode === 'cron' ? 'cron' : Array.isArray(days) && days.length > 0 ? 'days' : undefined,
  async executeStep({ mode, time, days, cronExpression, ...params }, { clock }) {
    const { createWeeklyCron, getNextCronTime } = await import('../../formats/cron');
    const start = resolveDate(params, clock);
    const expression =
      mode === 'cron'
        ? cronExpression
        : createWeeklyCron(
            time,
            days.map((day) => WEEKDAYS.indexOf(day)),
          );
    const epochMs = getNextCronTime(expression, start.getTime(), start.timeZone!);
    if (epochMs === null) {
      throw new UserError('dataError.noOccurrence', { expression });
    }
    return formatDateTime(epochMs, start.timeZone!);
  },
});

const getSunTimes = defineAction({
  type: 'getSunTimes',
  icon: 'sunrise',
  params: { latitude: LATITUDE_PARAM, longitude: LONGITUDE_PARAM, ...DATE_PARAMS },
  output: {
    type: 'json',
    defaultName: 'sun',
    mock: {
      dawn: '2027-03-14T05:51:00+01:00',
      sunrise: '2027-03-14T06:25:00+01:00',
      noon: '2027-03-14T12:16:00+01:00',
      goldenHour: '2027-03-14T17:22:00+01:00',
      sunset: '2027-03-14T18:08:00+01:00',
      dusk: '2027-03-14T18:42:00+01:00',
      daylightSeconds: 42_180,
      isDaylight: true,
    },
  },
  example: { latitude: 52.52, longitude: 13.405 },
  async executeStep({ latitude, longitude, ...params }, { clock }) {
    const { getTimes } = await import('suncalc');
    const date = resolveDate(params, clock);
    const timeZone = date.timeZone!;
    const times = getTimes(
      new Date(date.getTime()),
      latitude,
      longitude,
      0,
      tzOffset(timeZone, date),
    );
    const { sunrise, sunset, alwaysUp = false } = times;
    const formatTime = (time: Date | null): string | null =>
      time && formatDateTime(time.getTime(), timeZone);
    return {
      dawn: formatTime(times.dawn),
      sunrise: formatTime(sunrise),
      noon: formatTime(times.solarNoon),
      goldenHour: formatTime(times.goldenHour),
      sunset: formatTime(sunset),
      dusk: formatTime(times.dusk),
      daylightSeconds:
        sunrise && sunset
          ? Math.round((sunset.getTime() - sunrise.getTime()) / 1000)
          : Number(alwaysUp) * 86_400,
      isDaylight:
        sunrise || sunset ? (!sunrise || date >= sunrise) && (!sunset || date < sunset) : alwaysUp,
    };
  },
});

export const dateCalculationActions = defineGroup('variables', 'dates', [
  addToDate,
  getDateDifference,
  getDateParts,
  truncateDate,
  getNextOccurrence,
  getSunTimes,
]);
