import { TZDate } from '@date-fns/tz';
import { UserError } from '../../i18n/user-error';
import { areValuesEqual } from '../../macro/values/comparison';
import { isValueObject } from '../../macro/values/value';
import { defineAction, defineGroup } from '../define-action';
import {
  defineConditionsParam,
  defineDurationParam,
  defineListParam,
  defineMatchModeParam,
  defineNumberParam,
  defineTextParam,
  defineTimeOfDayParam,
  defineValueParam,
  defineWeekdaysParam,
  makeOptional,
  WEEKDAYS,
  type TimeOfDay,
} from '../params';

const EXAMPLE_CONDITIONS = [{ leftOperand: '12', operator: 'greaterThan', rightOperand: '10' }];

const evaluateCondition = defineAction({
  type: 'evaluateCondition',
  icon: 'split',
  isCondition: true,
  params: { conditions: defineConditionsParam(), matchMode: defineMatchModeParam() },
  example: { conditions: EXAMPLE_CONDITIONS },
  executeStep: ({ conditions, matchMode }) => conditions(matchMode),
});

const switchValue = defineAction({
  type: 'switchValue',
  icon: 'git-fork',
  outlets: ['then', 'else'],
  params: { value: defineValueParam() },
  suggestedNextTypes: ['matchCase'],
  example: { value: 'red' },
  async executeStep({ value }, { flow }) {
    const state = { value, isMatched: false };
    await flow.runBlock('then', { switch: state });
    if (!state.isMatched) {
      await flow.runBlock('else');
    }
  },
});

const matchCase = defineAction({
  type: 'matchCase',
  icon: 'equal',
  outlets: ['then'],
  requiredParent: 'switchValue',
  canFail: false,
  params: {
    value: defineValueParam({ defaultValue: '' }),
    otherValues: defineListParam({ defaultValue: [], isAdvanced: true }),
  },
  example: { value: 'red' },
  async executeStep({ value, otherValues }, { flow, variables }) {
    const state = variables.findValue('switch');
    if (!isValueObject(state)) {
      throw new UserError('error.outsideSwitch');
    }
    if (
      !state.isMatched &&
      [value, ...otherValues].some((candidate) => areValuesEqual(state.value ?? null, candidate))
    ) {
      state.isMatched = true;
      await flow.runBlock('then');
    }
  },
});

const chooseRandomBranch = defineAction({
  type: 'chooseRandomBranch',
  icon: 'dices',
  isCondition: true,
  params: {
    probabilityPercent: defineNumberParam({
      defaultValue: 50,
      min: 0,
      max: 100,
      unitKey: 'unit.percent',
    }),
  },
  example: { probabilityPercent: 50 },
  executeStep: ({ probabilityPercent }) => Math.random() * 100 < probabilityPercent,
});

const assertCondition = defineAction({
  type: 'assertCondition',
  icon: 'shield-check',
  params: {
    conditions: defineConditionsParam(),
    matchMode: defineMatchModeParam(),
    message: makeOptional(defineTextParam()),
  },
  example: { conditions: EXAMPLE_CONDITIONS, message: 'The total is too low' },
  executeStep({ conditions, matchMode, message }) {
    if (!conditions(matchMode)) {
      throw message
        ? new UserError('error.assertionMessage', { message })
        : new UserError('error.assertionFailed');
    }
  },
});

/** True from start up to, but not including, end. The range may cross midnight. */
export function isWithinTimeRange(time: TimeOfDay, start: TimeOfDay, end: TimeOfDay): boolean {
  const [minute, startMinute, endMinute] = [time, start, end].map(
    (item) => item.hour * 60 + item.minute,
  ) as [number, number, number];
  return startMinute < endMinute
    ? minute >= startMinute && minute < endMinute
    : minute >= startMinute || minute < endMinute;
}

const isTimeInRange = defineAction({
  type: 'isTimeInRange',
  icon: 'clock',
  isCondition: true,
  params: {
    startTime: defineTimeOfDayParam({ defaultValue: '22:00' }),
    endTime: defineTimeOfDayParam({ defaultValue: '07:00' }),
  },
  example: { startTime: '22:00', endTime: '07:00' },
  executeStep({ startTime, endTime }, { clock }) {
    const now = new TZDate(clock.getEpochMs(), clock.getTimeZone());
    return isWithinTimeRange(
      { hour: now.getHours(), minute: now.getMinutes() },
      startTime,
      endTime,
    );
  },
});

const matchDayOfWeek = defineAction({
  type: 'matchDayOfWeek',
  icon: 'calendar-days',
  isCondition: true,
  params: { days: defineWeekdaysParam({ defaultValue: WEEKDAYS.slice(1, 6) }) },
  example: { days: ['saturday', 'sunday'] },
  executeStep({ days }, { clock }) {
    const dayIndex = new TZDate(clock.getEpochMs(), clock.getTimeZone()).getDay();
    return days.some((day) => day === WEEKDAYS[dayIndex]);
  },
});

const throttleRun = defineAction({
  type: 'throttleRun',
  icon: 'timer-reset',
  isCondition: true,
  params: {
    intervalSeconds: defineDurationParam({ defaultValue: 3600, minSeconds: 1 }),
    key: defineTextParam({ defaultValue: '', isAdvanced: true }),
  },
  effects: ['stepState'],
  example: { intervalSeconds: 3600 },
  async executeStep({ intervalSeconds, key }, { stepState, clock }) {
    const nowMs = clock.getEpochMs();
    const stored = await stepState.loadState();
    // A time in the future means that the clock was set back; it must not block until then.
    const recentEntries = Object.entries(isValueObject(stored) ? stored : {}).filter(
      ([, passedAtMs]) =>
        typeof passedAtMs === 'number' &&
        passedAtMs <= nowMs &&
        nowMs - passedAtMs < intervalSeconds * 1000,
    );
    if (recentEntries.some(([recentKey]) => recentKey === key)) {
      return false;
    }
    await stepState.saveState(Object.fromEntries([...recentEntries, [key, nowMs]]));
    return true;
  },
});

export const conditionActions = defineGroup('logic', 'conditions', [
  evaluateCondition,
  switchValue,
  matchCase,
  chooseRandomBranch,
  assertCondition,
  isTimeInRange,
  matchDayOfWeek,
  throttleRun,
]);
