import { TZDate } from '@date-fns/tz';
import type { Locale } from 'date-fns';
import { loadDateLocale } from '../../formats/date-locale';
import { parseDateText } from '../../formats/date-text';
import { UserError } from '../../i18n/user-error';
import { createValueError } from '../../macro/values/conversion';
import { defineAction, defineGroup } from '../define-action';
import {
  defineChoiceParam,
  defineDateTimeParam,
  defineNumberParam,
  defineTextParam,
  makeOptional,
} from '../params';
import { defineLocaleParam } from './data-params';
import {
  DATE_OUTPUT,
  DATE_PARAMS,
  formatZonedDate,
  getNowVariant,
  OPTIONAL_TIME_ZONE_PARAM,
  resolveDate,
  TIME_ZONE_PARAM,
} from './date-params';

const STYLE_PATTERNS = {
  dateTime: 'PPp',
  shortDate: 'P',
  longDate: 'PPP',
  fullDate: 'PPPP',
  time: 'p',
  weekday: 'EEEE',
  month: 'LLLL',
  isoDate: 'yyyy-MM-dd',
  fileName: 'yyyy-MM-dd_HH-mm-ss',
  iso: "yyyy-MM-dd'T'HH:mm:ssXXX",
};
type DateStyle = keyof typeof STYLE_PATTERNS | 'custom';
const OTHER_STYLES = [
  'shortDate',
  'longDate',
  'fullDate',
  'time',
  'weekday',
  'month',
  'isoDate',
  'fileName',
  'custom',
] as const;
const STYLE_TEXTS = { optionKeyPrefix: 'data.dateStyle', labelKey: 'data.dateStyle' } as const;
const PATTERN_SETTINGS = {
  isIdentifier: true,
  labelKey: 'data.datePattern' as const,
  suggestions: ['dd.MM.yyyy', 'MM/dd/yyyy', 'yyyy-MM-dd HH:mm', 'HH:mm:ss', 'EEE, d MMM', 'h:mm a'],
};
const FORMAT_PARAMS = {
  pattern: defineTextParam({
    ...PATTERN_SETTINGS,
    defaultValue: 'dd.MM.yyyy HH:mm',
    isVisible: ({ style }) => style === 'custom',
  }),
  locale: defineLocaleParam({ isAdvanced: true }),
};
/** Unix times in seconds stay below this until the year 5138, and those in milliseconds pass it in 1973. */
const MIN_MILLISECOND_TIMESTAMP = 1e11;

/** People write YYYY and DD for the year and day. In Unicode patterns they mean week year and day of year. */
function normalizePattern(pattern: string): string {
  return pattern.replace(/'[^']*'|Y+|D+|\bA\b/g, (token) =>
    token.startsWith("'") ? token : token.toLowerCase(),
  );
}

function createPatternError(pattern: string): UserError {
  return createValueError('dataError.datePattern', pattern);
}

async function formatStyledDate(
  date: TZDate,
  style: DateStyle,
  pattern: string,
  localeTag: string,
): Promise<string> {
  const { format } = await import('./date-functions');
  const locale = await loadDateLocale(localeTag);
  try {
    return format(date, style === 'custom' ? normalizePattern(pattern) : STYLE_PATTERNS[style], {
      locale,
    });
  } catch {
    throw createPatternError(pattern);
  }
}

async function parseWithPattern(
  text: string,
  pattern: string,
  now: TZDate,
  locale: Locale,
): Promise<TZDate> {
  const { parse } = await import('./date-functions');
  let date: TZDate;
  try {
    date = parse(text.trim(), normalizePattern(pattern), now, { locale });
  } catch {
    throw createPatternError(pattern);
  }
  if (Number.isNaN(date.getTime())) {
    throw new UserError('dataError.patternMismatch', { value: text.slice(0, 120), pattern });
  }
  return date;
}

const getCurrentDate = defineAction({
  type: 'getCurrentDate',
  icon: 'calendar-clock',
  params: {
    style: defineChoiceParam({ options: ['iso', 'dateTime', ...OTHER_STYLES], ...STYLE_TEXTS }),
    ...FORMAT_PARAMS,
    timeZone: OPTIONAL_TIME_ZONE_PARAM,
  },
  output: { ...DATE_OUTPUT, defaultName: 'now' },
  suggestedNextTypes: ['formatDate', 'addToDate'],
  example: {},
  executeStep({ style, pattern, locale, timeZone }, { clock }) {
    const now = resolveDate({ timeZone }, clock);
    return style === 'iso'
      ? formatZonedDate(now)
      : formatStyledDate(now, style, pattern, locale.tag);
  },
});

const parseDate = defineAction({
  type: 'parseDate',
  icon: 'calendar-search',
  params: {
    text: defineTextParam({ labelKey: 'data.text' }),
    dateOrder: defineChoiceParam({ options: ['auto', 'dayFirst', 'monthFirst'] }),
    pattern: makeOptional(defineTextParam({ ...PATTERN_SETTINGS, isAdvanced: true })),
    locale: defineLocaleParam({ isAdvanced: true }),
    timeZone: OPTIONAL_TIME_ZONE_PARAM,
  },
  output: DATE_OUTPUT,
  suggestedNextTypes: ['getDateDifference', 'formatDate'],
  example: { text: '14 March 2027 9:30' },
  async executeStep({ text, dateOrder, pattern, locale, timeZone }, { clock }) {
    const now = resolveDate({ timeZone }, clock);
    const dateLocale = await loadDateLocale(locale.tag);
    if (pattern !== undefined) {
      return formatZonedDate(await parseWithPattern(text, pattern, now, dateLocale));
    }
    // The app's language says nothing about where the text came from, so only a chosen one counts.
    const localeOrder = dateLocale.code === 'en-US' ? 'monthFirst' : 'dayFirst';
    const epochMs = parseDateText(text, {
      dateOrder: dateOrder === 'auto' ? (locale.isExplicit ? localeOrder : undefined) : dateOrder,
      locales: [dateLocale, await loadDateLocale('en')],
      timeZone: now.timeZone!,
      today: formatZonedDate(now).slice(0, 10),
    });
    return formatZonedDate(new TZDate(epochMs, now.timeZone));
  },
});

const formatDate = defineAction({
  type: 'formatDate',
  icon: 'calendar-days',
  params: {
    ...DATE_PARAMS,
    style: defineChoiceParam({ options: ['dateTime', 'iso', ...OTHER_STYLES], ...STYLE_TEXTS }),
    ...FORMAT_PARAMS,
  },
  output: { type: 'text', defaultName: 'formattedDate', mock: 'Mar 14, 2027, 9:30 AM' },
  example: { date: '2027-03-14 09:30', style: 'longDate' },
  getSentenceVariant: getNowVariant,
  executeStep: (params, { clock }) =>
    formatStyledDate(resolveDate(params, clock), params.style, params.pattern, params.locale.tag),
});

const formatRelativeDate = defineAction({
  type: 'formatRelativeDate',
  icon: 'clock-fading',
  params: {
    date: defineDateTimeParam(),
    style: defineChoiceParam({ options: ['distance', 'calendar'] }),
    baseDate: makeOptional(defineDateTimeParam({ isAdvanced: true })),
    locale: defineLocaleParam({ isAdvanced: true }),
  },
  output: { type: 'text', defaultName: 'relativeDate', mock: 'in 3 days' },
  example: { date: '2027-03-14 09:30' },
  async executeStep({ date, style, baseDate, locale }, { clock }) {
    const { formatDistanceStrict, formatRelative } = await import('./date-functions');
    const format = style === 'distance' ? formatDistanceStrict : formatRelative;
    const options = { addSuffix: true, locale: await loadDateLocale(locale.tag) };
    return format(resolveDate({ date }, clock), resolveDate({ date: baseDate }, clock), options);
  },
});

const convertTimeZone = defineAction({
  type: 'convertTimeZone',
  icon: 'globe',
  params: {
    date: DATE_PARAMS.date,
    targetTimeZone: TIME_ZONE_PARAM,
    style: defineChoiceParam({ options: ['iso', 'dateTime', ...OTHER_STYLES], ...STYLE_TEXTS }),
    ...FORMAT_PARAMS,
    timeZone: OPTIONAL_TIME_ZONE_PARAM,
  },
  output: DATE_OUTPUT,
  example: { date: '2027-03-14 09:30', targetTimeZone: 'Asia/Tokyo' },
  getSentenceVariant: getNowVariant,
  executeStep: (params, { clock }) =>
    formatStyledDate(
      resolveDate(params, clock).withTimeZone(params.targetTimeZone),
      params.style,
      params.pattern,
      params.locale.tag,
    ),
});

const convertUnixTime = defineAction({
  type: 'convertUnixTime',
  icon: 'clock-4',
  params: {
    direction: defineChoiceParam({ options: ['toDate', 'toTimestamp'] }),
    timestamp: defineNumberParam({ isVisible: ({ direction }) => direction === 'toDate' }),
    date: { ...DATE_PARAMS.date, isVisible: ({ direction }) => direction === 'toTimestamp' },
    unit: defineChoiceParam({ options: ['auto', 'seconds', 'milliseconds'] }),
    timeZone: OPTIONAL_TIME_ZONE_PARAM,
  },
  output: { ...DATE_OUTPUT, type: 'any', defaultName: 'converted' },
  example: { direction: 'toDate', timestamp: 1_800_000_000 },
  getSentenceVariant: (params) =>
    params.direction === 'toTimestamp' ? (getNowVariant(params) ?? 'toTimestamp') : undefined,
  executeStep({ direction, timestamp, date, unit, timeZone }, { clock }) {
    if (direction === 'toTimestamp') {
      const epochMs = resolveDate({ date, timeZone }, clock).getTime();
      return unit === 'milliseconds' ? epochMs : Math.floor(epochMs / 1000);
    }
    const isInMs =
      unit === 'auto' ? Math.abs(timestamp) >= MIN_MILLISECOND_TIMESTAMP : unit === 'milliseconds';
    return formatZonedDate(
      resolveDate({ date: () => (isInMs ? timestamp : timestamp * 1000), timeZone }, clock),
    );
  },
});

export const dateTextActions = defineGroup('variables', 'dates', [
  getCurrentDate,
  formatDate,
  parseDate,
  formatRelativeDate,
  convertTimeZone,
  convertUnixTime,
]);
