import { TZDate } from '@date-fns/tz';
import type { StepClock } from '../../engine/step-context';
import { translate } from '../../i18n/i18n';
import { UserError } from '../../i18n/user-error';
import { defineAction, defineGroup } from '../define-action';
import {
  defineChoiceParam,
  defineDateTimeParam,
  defineDurationParam,
  defineTimeOfDayParam,
  formatSeconds,
  type TimeOfDay,
} from '../params';

/** A wait for a wall-clock time reads the clock this often, in case the user changes it. */
const WALL_CLOCK_CHECK_INTERVAL_MS = 15 * 60_000;

const waitForDuration = defineAction({
  type: 'waitForDuration',
  icon: 'hourglass',
  params: { durationSeconds: defineDurationParam({ defaultValue: 1 }) },
  example: { durationSeconds: 2 },
  executeStep: ({ durationSeconds }, { clock }) => clock.sleep(durationSeconds * 1000),
});

const waitForRandomDuration = defineAction({
  type: 'waitForRandomDuration',
  icon: 'shuffle',
  params: {
    minSeconds: defineDurationParam({ defaultValue: 1 }),
    maxSeconds: defineDurationParam({ defaultValue: 3 }),
  },
  example: { minSeconds: 1, maxSeconds: 3 },
  async executeStep({ minSeconds, maxSeconds }, { clock, log }) {
    if (minSeconds > maxSeconds) {
      throw new UserError('error.reversedDurations');
    }
    const durationMs = Math.round((minSeconds + Math.random() * (maxSeconds - minSeconds)) * 1000);
    log.addMessage(translate('log.waited', { duration: formatSeconds(durationMs / 1000) }));
    await clock.sleep(durationMs);
  },
});

export function getNextTimeOfDayMs({ hour, minute }: TimeOfDay, clock: StepClock): number {
  const nowMs = clock.getEpochMs();
  const timeZone = clock.getTimeZone();
  const now = new TZDate(nowMs, timeZone);
  const getTimeMs = (dayOffset: number): number =>
    new TZDate(
      now.getFullYear(),
      now.getMonth(),
      now.getDate() + dayOffset,
      hour,
      minute,
      timeZone,
    ).getTime();
  return getTimeMs(0) > nowMs ? getTimeMs(0) : getTimeMs(1);
}

const waitUntilTime = defineAction({
  type: 'waitUntilTime',
  icon: 'alarm-clock',
  params: {
    mode: defineChoiceParam({ options: ['timeOfDay', 'dateTime'] }),
    time: defineTimeOfDayParam({
      defaultValue: '08:00',
      isVisible: ({ mode }) => mode === 'timeOfDay',
    }),
    dateTime: defineDateTimeParam({ isVisible: ({ mode }) => mode === 'dateTime' }),
  },
  example: { time: '08:00' },
  getSentenceVariant: ({ mode }) => (mode === 'dateTime' ? 'dateTime' : undefined),
  async executeStep({ mode, time, dateTime }, { clock }) {
    const targetMs =
      mode === 'dateTime' ? dateTime(clock.getTimeZone()) : getNextTimeOfDayMs(time, clock);
    while (clock.getEpochMs() < targetMs) {
      await clock.sleep(Math.min(targetMs - clock.getEpochMs(), WALL_CLOCK_CHECK_INTERVAL_MS));
    }
  },
});

export const timeWaitActions = defineGroup('wait', 'time', [
  waitForDuration,
  waitForRandomDuration,
  waitUntilTime,
]);
