import { formatDateTime } from '../../macro/values/date-time';
import { defineAction } from '../define-action';
import {
  defineBooleanParam,
  defineDurationParam,
  defineTextParam,
  defineTimeOfDayParam,
  defineWeekdaysParam,
  WEEKDAYS,
} from '../params';

const EXTRA_PREFIX = 'android.intent.extra.alarm';

const clockAppParams = {
  label: defineTextParam({ labelKey: 'device.param.label', defaultValue: '' }),
  showsClockApp: defineBooleanParam({ labelKey: 'device.param.showsClockApp', isAdvanced: true }),
};

const setAlarm = defineAction({
  type: 'setAlarm',
  icon: 'alarm-clock-plus',
  params: {
    time: defineTimeOfDayParam({ defaultValue: '07:00' }),
    weekdays: defineWeekdaysParam({ defaultValue: [] }),
    ...clockAppParams,
    vibrates: defineBooleanParam({ defaultValue: true, isAdvanced: true }),
  },
  effects: ['communication'],
  example: { time: '07:00', label: 'Wake up' },
  executeStep: ({ time, weekdays, label, showsClockApp, vibrates }, { communication }) =>
    communication.startActivity({
      action: 'android.intent.action.SET_ALARM',
      uri: null,
      extras: {
        [`${EXTRA_PREFIX}.HOUR`]: time.hour,
        [`${EXTRA_PREFIX}.MINUTES`]: time.minute,
        [`${EXTRA_PREFIX}.MESSAGE`]: label,
        [`${EXTRA_PREFIX}.VIBRATE`]: vibrates,
        [`${EXTRA_PREFIX}.SKIP_UI`]: !showsClockApp,
        // java.util.Calendar counts Sunday as 1.
        ...(weekdays.length > 0 && {
          [`${EXTRA_PREFIX}.DAYS`]: weekdays.map((weekday) => WEEKDAYS.indexOf(weekday) + 1),
        }),
      },
    }),
});

const startTimer = defineAction({
  type: 'startTimer',
  icon: 'timer',
  params: {
    durationSeconds: defineDurationParam({ defaultValue: 300, minSeconds: 1, maxSeconds: 86_400 }),
    ...clockAppParams,
  },
  effects: ['communication'],
  example: { durationSeconds: 300, label: 'Tea' },
  executeStep: ({ durationSeconds, label, showsClockApp }, { communication }) =>
    communication.startActivity({
      action: 'android.intent.action.SET_TIMER',
      uri: null,
      extras: {
        [`${EXTRA_PREFIX}.LENGTH`]: Math.round(durationSeconds),
        [`${EXTRA_PREFIX}.MESSAGE`]: label,
        [`${EXTRA_PREFIX}.SKIP_UI`]: !showsClockApp,
      },
    }),
});

const getNextAlarm = defineAction({
  type: 'getNextAlarm',
  icon: 'alarm-clock-check',
  params: {},
  effects: ['communication'],
  output: {
    type: 'json',
    defaultName: 'alarm',
    mock: {
      isSet: true,
      time: '2027-01-12T07:00:00+01:00',
      minutesLeft: 480,
      packageName: 'com.android.deskclock',
    },
  },
  suggestedNextTypes: ['evaluateCondition'],
  example: {},
  async executeStep(_params, { communication, clock }) {
    const alarm = await communication.getNextAlarm();
    return {
      isSet: alarm !== null,
      time: alarm && formatDateTime(alarm.epochMs, clock.getTimeZone()),
      minutesLeft: alarm && Math.ceil((alarm.epochMs - clock.getEpochMs()) / 60_000),
      packageName: alarm && alarm.packageName,
    };
  },
});

export const clockActions = [setAlarm, startTimer, getNextAlarm];
