import { range } from 'es-toolkit';
import type { ResolvedParams } from '../../actions/define-action';
import {
  defineChoiceParam,
  defineDateTimeParam,
  defineDurationParam,
  defineMultiChoiceParam,
  defineParam,
  defineTimeOfDayParam,
  defineWeekdaysParam,
  WEEKDAYS,
} from '../../actions/params';
import type { ParamDefinition } from '../../engine/param-definition';
import { createWeeklyCron, getNextCronTime } from '../../formats/cron';
import { UserError } from '../../i18n/user-error';
import type { StepParams } from '../../macro/macro';
import { convertToText } from '../../macro/values/conversion';
import { defineTrigger } from '../trigger-definition';

const WORKDAYS: string[] = WEEKDAYS.slice(1, 6);

function requireSelection<Result, Settings>(
  param: ParamDefinition<Result, Settings>,
): ParamDefinition<Result, Settings> {
  return {
    ...param,
    validateValue(stored) {
      param.validateValue(stored);
      if (Array.isArray(stored) && stored.length === 0) {
        throw new UserError('triggers.error.noDays');
      }
    },
  };
}

const cronExpression = defineParam(
  'text',
  {
    isIdentifier: true,
    placeholder: '*/15 9-17 * * 1-5',
    isVisible: ({ mode }: StepParams) => mode === 'cron',
  },
  {
    parseValue(value) {
      const expression = convertToText(value).trim();
      if (expression.split(/\s+/).length > 5) {
        throw new UserError('triggers.error.cronSeconds');
      }
      // Throws for an invalid expression.
      getNextCronTime(expression, 0, 'UTC');
      return expression;
    },
  },
);

const params = {
  mode: defineChoiceParam({ options: ['weekly', 'interval', 'monthly', 'once', 'cron'] }),
  time: defineTimeOfDayParam({
    defaultValue: '08:00',
    isVisible: ({ mode }) => mode === 'weekly' || mode === 'monthly',
  }),
  days: requireSelection(
    defineWeekdaysParam({
      defaultValue: [...WEEKDAYS],
      isVisible: ({ mode }) => mode === 'weekly',
    }),
  ),
  monthDays: requireSelection(
    defineMultiChoiceParam({
      options: [...range(1, 32).map(String), 'last'],
      defaultValue: ['1'],
      isVisible: ({ mode }) => mode === 'monthly',
    }),
  ),
  intervalSeconds: defineDurationParam({
    defaultValue: 3600,
    minSeconds: 60,
    isVisible: ({ mode }) => mode === 'interval',
  }),
  dateTime: defineDateTimeParam({ isVisible: ({ mode }) => mode === 'once' }),
  cronExpression,
  ifMissed: defineChoiceParam({ options: ['skip', 'run'] }),
};

export type Schedule = ResolvedParams<typeof params>;

/** Returns the first time after afterEpochMs, or null when there is none. */
export function getNextRunTime(
  schedule: Schedule,
  afterEpochMs: number,
  timeZone: string,
): number | null {
  const { mode, time } = schedule;
  switch (mode) {
    case 'once': {
      const epochMs = schedule.dateTime(timeZone);
      return epochMs > afterEpochMs ? epochMs : null;
    }
    case 'interval': {
      // Multiples of the interval do not drift with late alarms, restarts or clock changes.
      const intervalMs = Math.round(schedule.intervalSeconds * 1000);
      return (Math.floor(afterEpochMs / intervalMs) + 1) * intervalMs;
    }
    case 'weekly': {
      const dayNumbers = schedule.days.map((day) => WEEKDAYS.indexOf(day));
      return getNextCronTime(createWeeklyCron(time, dayNumbers), afterEpochMs, timeZone);
    }
    case 'monthly': {
      const days = schedule.monthDays.map((day) => (day === 'last' ? 'L' : day)).join(',');
      return getNextCronTime(`${time.minute} ${time.hour} ${days} * *`, afterEpochMs, timeZone);
    }
    case 'cron':
      return getNextCronTime(schedule.cronExpression, afterEpochMs, timeZone);
  }
}

/** Returns fewer than runCount times when the schedule ends. */
export function listNextRunTimes(
  schedule: Schedule,
  afterEpochMs: number,
  timeZone: string,
  runCount: number,
): number[] {
  const times: number[] = [];
  while (times.length < runCount) {
    const epochMs = getNextRunTime(schedule, times.at(-1) ?? afterEpochMs, timeZone);
    if (epochMs === null) {
      break;
    }
    times.push(epochMs);
  }
  return times;
}

function getSentenceVariant({ mode, days }: StepParams): string | undefined {
  if (mode !== 'weekly' || !Array.isArray(days)) {
    return convertToText(mode ?? '');
  }
  if (WEEKDAYS.every((day) => days.includes(day))) {
    return 'daily';
  }
  return days.length === WORKDAYS.length && WORKDAYS.every((day) => days.includes(day))
    ? 'workdays'
    : undefined;
}

export const scheduleTrigger = defineTrigger({
  type: 'schedule',
  icon: 'clock',
  color: 'amber',
  params,
  canStartApp: true,
  sample: { scheduledTime: '2027-01-11T08:00:00+01:00', isLate: false },
  example: { mode: 'weekly', time: '08:00', days: WORKDAYS },
  getSentenceVariant,
});
