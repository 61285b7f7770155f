import type { DeviceEventHub } from '../device/device-event-hub';
import { Redactor } from '../engine/redactor';
import type { RunHandle, RunRequest } from '../engine/run-request';
import { formatDuration } from '../i18n/format';
import { translate } from '../i18n/i18n';
import { getErrorMessage } from '../i18n/user-error';
import { LIMITS } from '../macro/limits';
import { formatDateTime } from '../macro/values/date-time';
import type { ValueObject } from '../macro/values/value';
import type { CoreServices } from '../runtime/core-services';
import { logWarning } from '../runtime/run-alerts';
import { ChangeNotifier } from '../storage/change-notifier';
import type { ActiveTrigger } from './active-triggers';
import { RateLimiter } from './rate-limiter';
import { findConditionFailure, isReadyToRun } from './trigger-constraints';
import type { Firing } from './trigger-definition';
import type { TriggerStates } from './trigger-states';

/** Slows down macros that trigger each other. */
export const MAX_STARTS_PER_MINUTE = 60;
/** Keeps a burst from flooding the log. Further refusals are only counted. */
export const MAX_LOGGED_REFUSALS_PER_MINUTE = 20;

export type RefusalReason =
  'paused' | 'inactive' | 'conditions' | 'cooldown' | 'missed' | 'rateLimit' | 'queueFull';

/** message is written for the user. */
export type FireOutcome =
  | { status: 'started'; handle: RunHandle }
  | { status: 'deferred'; message: string }
  | { status: 'skipped' | 'dropped'; reason: RefusalReason; message: string };

type Refusal = Extract<FireOutcome, { reason: RefusalReason }>;

export function createRefusal(reason: RefusalReason, message: string): Refusal {
  return {
    status: reason === 'rateLimit' || reason === 'queueFull' ? 'dropped' : 'skipped',
    reason,
    message,
  };
}

/** Takes a firing through conditions, cooldown, rate limit and deferral. Notifies when deferred firings change. */
export class TriggerDispatcher extends ChangeNotifier {
  private readonly starts: RateLimiter;
  private readonly loggedRefusals: RateLimiter;

  constructor(
    private readonly core: CoreServices,
    private readonly device: DeviceEventHub,
    private readonly states: TriggerStates,
  ) {
    super();
    this.starts = new RateLimiter(core.platform.clock);
    this.loggedRefusals = new RateLimiter(core.platform.clock);
  }

  async fireTrigger(active: ActiveTrigger, bareFiring: Firing): Promise<FireOutcome> {
    const firing = this.addCommonFields(active, bareFiring);
    const { deferUntil } = active.constraints;
    const refusal =
      (await this.checkConditions(active, firing)) ?? this.admitFiring(active, firing);
    if (refusal) {
      return this.refuseFiring(active, firing, refusal);
    }
    return (await isReadyToRun(deferUntil, this.device))
      ? this.startRun(active, firing)
      : this.deferFiring(active, firing);
  }

  /** Logs a firing that does not run. */
  async refuseFiring(
    active: ActiveTrigger,
    firing: Firing,
    refusal: Refusal,
  ): Promise<FireOutcome> {
    if (
      this.loggedRefusals.tryAcquire(
        `${active.trigger.id}:${refusal.reason}`,
        MAX_LOGGED_REFUSALS_PER_MINUTE,
      )
    ) {
      const request = await this.createRequest(active, this.addCommonFields(active, firing));
      if (request) {
        await this.core.runs.logSkippedRun(request, refusal.message);
      }
    }
    return refusal;
  }

  /** Starts the trigger's deferred runs if the phone is now unlocked or online, as it requires. */
  async releaseDeferredFirings(active: ActiveTrigger): Promise<void> {
    if (!(await isReadyToRun(active.constraints.deferUntil, this.device))) {
      return;
    }
    const { deferredFirings = [] } = this.states.getState(active);
    if (deferredFirings.length === 0) {
      return;
    }
    await this.states.updateState(active, { deferredFirings: [] });
    for (const { firedEpochMs, ...firing } of deferredFirings) {
      const duration = formatDuration(this.core.platform.clock.getEpochMs() - firedEpochMs);
      await this.startRun(active, {
        ...firing,
        causeDetail: translate('triggers.log.wasDeferred', {
          detail: firing.causeDetail,
          duration,
        }),
      });
    }
    this.notifyListeners();
  }

  private addCommonFields({ trigger }: ActiveTrigger, firing: Firing): Firing {
    const { clock } = this.core.platform;
    const time = firing.triggerData.time ?? formatDateTime(clock.getEpochMs(), clock.getTimeZone());
    return { ...firing, triggerData: { ...firing.triggerData, type: trigger.type, time } };
  }

  private async checkConditions(
    { constraints }: ActiveTrigger,
    { triggerData }: Firing,
  ): Promise<Refusal | null> {
    const message = await findConditionFailure(
      constraints,
      triggerData,
      this.core.platform.clock,
      this.device,
    ).catch((error: unknown) =>
      translate('triggers.skip.conditionError', { message: getErrorMessage(error) }),
    );
    return message === null ? null : createRefusal('conditions', message);
  }

  /** Synchronous, so that two firings in flight cannot both pass the cooldown. */
  private admitFiring(active: ActiveTrigger, { cooldownKey = '' }: Firing): Refusal | null {
    const nowMs = this.core.platform.clock.getEpochMs();
    const cooldownMs = (active.constraints.cooldownSeconds ?? 0) * 1000;
    // A start in the future means that the clock was set back.
    const cooldownStarts = (this.states.getState(active).cooldownStarts ?? []).filter(
      ([, startMs]) => startMs <= nowMs && nowMs < startMs + cooldownMs,
    );
    const [, startMs] = cooldownStarts.find(([key]) => key === cooldownKey) ?? [];
    if (startMs !== undefined) {
      return createRefusal(
        'cooldown',
        translate('triggers.skip.cooldown', {
          duration: formatDuration(startMs + cooldownMs - nowMs),
        }),
      );
    }
    const limit = active.definition.maxStartsPerMinute ?? MAX_STARTS_PER_MINUTE;
    if (!this.starts.tryAcquire(`${active.trigger.macroId}:${limit}`, limit)) {
      return createRefusal('rateLimit', translate('triggers.skip.rateLimit', { limit }));
    }
    if (cooldownMs > 0) {
      void this.states.updateState(active, {
        cooldownStarts: [...cooldownStarts, [cooldownKey, nowMs]],
      });
    }
    return null;
  }

  private async deferFiring(active: ActiveTrigger, firing: Firing): Promise<FireOutcome> {
    const { deferredFirings = [] } = this.states.getState(active);
    if (deferredFirings.length >= LIMITS.queuedRunCount) {
      return this.refuseFiring(
        active,
        firing,
        createRefusal(
          'queueFull',
          translate('triggers.skip.tooManyDeferred', { limit: LIMITS.queuedRunCount }),
        ),
      );
    }
    const firedEpochMs = this.core.platform.clock.getEpochMs();
    const { secrets, ...fields } = firing;
    const triggerData = new Redactor(secrets).redactValue(firing.triggerData) as ValueObject;
    await this.states.updateState(active, {
      deferredFirings: [...deferredFirings, { ...fields, triggerData, firedEpochMs }],
    });
    this.notifyListeners();
    return {
      status: 'deferred',
      message: translate('triggers.log.deferred', {
        until: translate(`triggers.deferUntil.${active.constraints.deferUntil}`),
      }),
    };
  }

  private async startRun(active: ActiveTrigger, firing: Firing): Promise<FireOutcome> {
    const { runs, triggerRepository, platform } = this.core;
    const request = await this.createRequest(active, firing);
    if (!request) {
      return createRefusal('inactive', translate('triggers.skip.inactive'));
    }
    const isQueued = runs.activeRuns
      .getState()
      .runs.some(({ run }) => run.macroId === request.macro.id && run.mode !== 'dry');
    const causeDetail = isQueued
      ? translate('triggers.log.queued', { detail: firing.causeDetail })
      : firing.causeDetail;
    // Before the run's own writes, whose change notification then shows this time too.
    triggerRepository
      .recordFiring(active.trigger.id, new Date(platform.clock.getEpochMs()).toISOString())
      .catch(logWarning);
    const handle = runs.startRun({ ...request, causeDetail });
    return handle.isDropped
      ? createRefusal('queueFull', (await handle.result).run.message)
      : { status: 'started', handle };
  }

  /** Returns null when the macro was turned off or deleted meanwhile. */
  private async createRequest(
    { trigger }: ActiveTrigger,
    { cooldownKey, ...fields }: Firing,
  ): Promise<RunRequest | null> {
    const macro = await this.core.macroRepository.findMacro(trigger.macroId);
    return macro?.enabled ? { ...fields, macro, cause: trigger.type, triggerId: trigger.id } : null;
  }
}
