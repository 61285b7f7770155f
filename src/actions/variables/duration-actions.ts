import { loadDateLocale } from '../../formats/date-locale';
import { parseDurationText } from '../../formats/duration-text';
import type { StepClock } from '../../engine/step-context';
import { UserError } from '../../i18n/user-error';
import { normalizeNumber } from '../../macro/values/conversion';
import { isValueObject, type ValueObject } from '../../macro/values/value';
import { defineAction, defineGroup } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineNumberParam,
  defineTextParam,
  defineVariableNameParam,
} from '../params';
import { defineLocaleParam } from './data-params';

const UNIT_SECONDS = { days: 86_400, hours: 3600, minutes: 60, seconds: 1 };
const UNIT_PARAM = defineChoiceParam({
  options: ['seconds', 'milliseconds', 'minutes', 'hours', 'days'],
  optionKeyPrefix: 'data.timeUnit',
  labelKey: 'data.timeUnit',
});

function getUnitSeconds(unit: keyof typeof UNIT_SECONDS | 'milliseconds'): number {
  return unit === 'milliseconds' ? 0.001 : UNIT_SECONDS[unit];
}

function formatClockDuration(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const parts = [...(hours > 0 ? [hours] : []), Math.floor(seconds / 60) % 60, seconds % 60];
  return parts.map((part, index) => String(part).padStart(index === 0 ? 1 : 2, '0')).join(':');
}

async function formatWordDuration(
  seconds: number,
  maxUnitCount: number,
  localeTag: string,
): Promise<string> {
  const { formatDuration: formatParts } = await import('./date-functions');
  let remainingSeconds = seconds;
  const parts = Object.entries(UNIT_SECONDS).flatMap(([unit, unitSeconds]) => {
    const count = Math.floor(remainingSeconds / unitSeconds);
    remainingSeconds -= count * unitSeconds;
    return count > 0 ? [[unit, count]] : [];
  });
  const duration =
    seconds === 0 ? { seconds: 0 } : Object.fromEntries(parts.slice(0, maxUnitCount));
  return formatParts(duration, { zero: true, locale: await loadDateLocale(localeTag) });
}

const parseDuration = defineAction({
  type: 'parseDuration',
  icon: 'hourglass',
  params: {
    text: defineTextParam({ labelKey: 'data.text', placeholder: '1 h 30 min' }),
    unit: UNIT_PARAM,
    shortClockFormat: defineChoiceParam({ options: ['minutesSeconds', 'hoursMinutes'] }),
  },
  output: { type: 'number', defaultName: 'duration', mock: 5400 },
  example: { text: '1 h 30 min' },
  executeStep: ({ text, unit, shortClockFormat }) =>
    normalizeNumber(
      parseDurationText(text, shortClockFormat === 'hoursMinutes' ? 60 : 1) / getUnitSeconds(unit),
    ),
});

const formatDuration = defineAction({
  type: 'formatDuration',
  icon: 'hourglass',
  params: {
    duration: defineNumberParam(),
    unit: UNIT_PARAM,
    style: defineChoiceParam({ options: ['words', 'clock'] }),
    maxUnitCount: defineNumberParam({
      min: 1,
      max: 4,
      isInteger: true,
      defaultValue: 4,
      isAdvanced: true,
      isVisible: ({ style }) => style === 'words',
    }),
    locale: defineLocaleParam({ isAdvanced: true, isVisible: ({ style }) => style === 'words' }),
  },
  output: { type: 'text', defaultName: 'formattedDuration', mock: '1 hour 30 minutes' },
  example: { duration: 5400 },
  async executeStep({ duration, unit, style, maxUnitCount, locale }) {
    const seconds = Math.round(Math.abs(duration) * getUnitSeconds(unit));
    const text =
      style === 'clock'
        ? formatClockDuration(seconds)
        : await formatWordDuration(seconds, maxUnitCount, locale.tag);
    return duration < 0 && seconds > 0 ? `-${text}` : text;
  },
});

/** Elapsed time ignores changes of the phone's clock but restarts at boot, which a global outlives. */
function createStopwatch(clock: StepClock, isGlobal: boolean): ValueObject {
  return isGlobal ? { startEpochMs: clock.getEpochMs() } : { startElapsedMs: clock.getElapsedMs() };
}

const startStopwatch = defineAction({
  type: 'startStopwatch',
  icon: 'timer',
  params: {
    variableName: defineVariableNameParam({ access: 'assign', defaultValue: 'stopwatch' }),
    isGlobal: defineBooleanParam(),
  },
  suggestedNextTypes: ['readStopwatch'],
  example: { variableName: 'stopwatch' },
  executeStep({ variableName, isGlobal }, { variables, clock }) {
    const stopwatch = createStopwatch(clock, isGlobal || variables.isGlobal(variableName));
    variables.setValue(variableName, stopwatch, isGlobal ? 'global' : 'auto');
  },
});

const readStopwatch = defineAction({
  type: 'readStopwatch',
  icon: 'timer-reset',
  params: {
    variableName: defineVariableNameParam({ access: 'update', defaultValue: 'stopwatch' }),
    unit: UNIT_PARAM,
    isRestarted: defineBooleanParam({ isAdvanced: true }),
  },
  output: { type: 'number', defaultName: 'elapsed', mock: 12.5 },
  suggestedNextTypes: ['formatDuration'],
  example: { variableName: 'stopwatch' },
  executeStep({ variableName, unit, isRestarted }, { variables, clock }) {
    const stopwatch = variables.findValue(variableName);
    const { startEpochMs, startElapsedMs } = isValueObject(stopwatch)
      ? stopwatch
      : ({} as ValueObject);
    const isGlobal = startEpochMs !== undefined;
    const startMs = startEpochMs ?? startElapsedMs;
    if (typeof startMs !== 'number') {
      throw new UserError('dataError.notStopwatch', { name: variableName });
    }
    const elapsedMs = Math.round((isGlobal ? clock.getEpochMs() : clock.getElapsedMs()) - startMs);
    if (isRestarted) {
      variables.setValue(variableName, createStopwatch(clock, isGlobal));
    }
    return normalizeNumber(elapsedMs / (getUnitSeconds(unit) * 1000));
  },
});

export const durationActions = defineGroup('variables', 'dates', [
  parseDuration,
  formatDuration,
  startStopwatch,
  readStopwatch,
]);
