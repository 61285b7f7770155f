import { formatDate, formatTime } from '../i18n/format';
import { translate } from '../i18n/i18n';
import { formatDateTime } from '../macro/values/date-time';
import type { Platform } from '../platform/platform';
import type { ActiveTrigger } from './active-triggers';
import { getNextRunTime, type Schedule } from './definitions/schedule-trigger';
import type { ScheduledMacros } from './scheduled-macros';
import { createRefusal, type TriggerDispatcher } from './trigger-dispatcher';
import type { TriggerStates } from './trigger-states';

const MINUTE_MS = 60_000;
/** A later run counts as missed. Doze delays an exact alarm by up to 9 minutes, an inexact one by an hour. */
const GRACE_PERIODS_MS = { exact: 15 * MINUTE_MS, inexact: 75 * MINUTE_MS };
/** A clock that is set back by less than this does not repeat a run. */
const MAX_CLOCK_CORRECTION_MS = 120 * MINUTE_MS;

/**
 * Keeps Android's one alarm at the earliest due time. The due times are stored, and an alarm only
 * prompts a comparison with them, so a repeated or an early alarm starts nothing.
 */
export class Scheduler {
  private hasClockChanged = true;
  /** True at first, because an earlier process may have left one. */
  private hasAlarm = true;

  constructor(
    private readonly platform: Platform,
    private readonly states: TriggerStates,
    private readonly dispatcher: TriggerDispatcher,
    private readonly scheduledMacros: ScheduledMacros,
  ) {}

  /** Makes the next processDueRuns recompute every due time that lies ahead. */
  invalidateDueTimes(): void {
    this.hasClockChanged = true;
  }

  /** Sets the next alarm, then starts what is due. Returns the alarm's time. Calls must not overlap. */
  async processDueRuns(triggers: ActiveTrigger[]): Promise<number | null> {
    const { clock, backgroundEvents } = this.platform;
    const nowMs = clock.getEpochMs();
    const timeZone = clock.getTimeZone();
    const isRecomputed = this.hasClockChanged;
    this.hasClockChanged = false;
    const dueTimes = await Promise.all(
      triggers.map((active) => this.advanceSchedule(active, nowMs, timeZone, isRecomputed)),
    );
    const dueEntries = await this.scheduledMacros.deleteEntries(({ epochMs }) => epochMs <= nowMs);
    const [nextEntry] = await this.scheduledMacros.listEntries();
    const nextEpochMs = triggers.reduce(
      (earliestMs, active) =>
        Math.min(earliestMs, this.states.getState(active).schedule?.dueEpochMs ?? Infinity),
      nextEntry?.epochMs ?? Infinity,
    );
    const alarmEpochMs = nextEpochMs === Infinity ? null : nextEpochMs;
    if (alarmEpochMs !== null || this.hasAlarm) {
      await backgroundEvents.setAlarm(alarmEpochMs);
      this.hasAlarm = alarmEpochMs !== null;
    }

    for (const [index, dueEpochMs] of dueTimes.entries()) {
      if (dueEpochMs !== null) {
        await this.fireSchedule(triggers[index]!, dueEpochMs, timeZone);
      }
    }
    for (const entry of dueEntries) {
      await this.scheduledMacros.startEntry(entry, await this.isLate(entry.epochMs));
    }
    return alarmEpochMs;
  }

  /** Stores the trigger's next due time. Returns the due time that has passed, if one has. */
  private async advanceSchedule(
    active: ActiveTrigger,
    nowMs: number,
    timeZone: string,
    isRecomputed: boolean,
  ): Promise<number | null> {
    const stored = this.states.getState(active).schedule;
    const passedEpochMs =
      stored && (stored.dueEpochMs ?? Infinity) <= nowMs ? stored.dueEpochMs : null;
    if (passedEpochMs === null && stored?.timeZone === timeZone && !isRecomputed) {
      return null;
    }
    const lastDueEpochMs = passedEpochMs ?? stored?.lastDueEpochMs ?? null;
    const isSmallCorrection =
      lastDueEpochMs !== null && lastDueEpochMs - nowMs < MAX_CLOCK_CORRECTION_MS;
    const afterEpochMs = isSmallCorrection ? Math.max(nowMs, lastDueEpochMs) : nowMs;
    const dueEpochMs = getNextRunTime(active.params as Schedule, afterEpochMs, timeZone);
    if (dueEpochMs !== stored?.dueEpochMs || timeZone !== stored.timeZone) {
      await this.states.updateState(active, { schedule: { dueEpochMs, lastDueEpochMs, timeZone } });
    }
    return passedEpochMs;
  }

  private async fireSchedule(
    active: ActiveTrigger,
    dueEpochMs: number,
    timeZone: string,
  ): Promise<void> {
    const isLate = await this.isLate(dueEpochMs);
    const time = formatTime(dueEpochMs, { timeZone });
    const firing = {
      triggerData: { scheduledTime: formatDateTime(dueEpochMs, timeZone), isLate },
      causeDetail: translate('triggers.log.scheduled', {
        time: isLate
          ? translate('format.dateTime', { date: formatDate(dueEpochMs, { timeZone }), time })
          : time,
      }),
    };
    await (isLate && (active.params as Schedule).ifMissed === 'skip'
      ? this.dispatcher.refuseFiring(
          active,
          firing,
          createRefusal('missed', translate('triggers.skip.missed')),
        )
      : this.dispatcher.fireTrigger(active, firing));
  }

  private async isLate(dueEpochMs: number): Promise<boolean> {
    const { clock, permissions } = this.platform;
    const isExact = (await permissions.getStatus('exactAlarms')) === 'granted';
    return clock.getEpochMs() - dueEpochMs > GRACE_PERIODS_MS[isExact ? 'exact' : 'inexact'];
  }
}
