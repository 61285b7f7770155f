import { groupBy } from 'es-toolkit';
import { translate } from '../i18n/i18n';
import type { Clock } from '../platform/core';
import type { DeviceEvent, DeviceEventSource } from '../platform/device-events';
import { logWarning } from '../runtime/run-alerts';
import type { ActiveTrigger } from './active-triggers';
import { EventDeduplicator } from './event-deduplicator';
import type { Firing } from './trigger-definition';
import { createRefusal, type FireOutcome, type TriggerDispatcher } from './trigger-dispatcher';
import type { TriggerStates } from './trigger-states';

/** An older stored event belongs to a start that failed, and the user no longer expects its run. */
const MAX_EVENT_AGE_MS = 15 * 60_000;

/** Sources whose triggers need the current value as the baseline of detectRisingEdge. */
const BASELINE_SOURCES: DeviceEventSource[] = ['battery', 'network', 'location'];

/** An event that matches no trigger is `filtered`. Any other counts once for each trigger. */
export type EventCounts = Record<FireOutcome['status'] | 'filtered', number>;

/** Hands each device event to the triggers of its source. */
export class EventRouter {
  readonly eventCounts: EventCounts = {
    started: 0,
    deferred: 0,
    skipped: 0,
    dropped: 0,
    filtered: 0,
  };
  private readonly deduplicator = new EventDeduplicator();
  private readonly lastPayloads = new Map<DeviceEventSource, unknown>();
  private triggersBySource: Record<string, ActiveTrigger[]> = {};

  constructor(
    private readonly clock: Clock,
    private readonly states: TriggerStates,
    private readonly dispatcher: TriggerDispatcher,
  ) {}

  setTriggers(triggers: ActiveTrigger[]): void {
    this.triggersBySource = groupBy(triggers, ({ definition }) => definition.source ?? '');
    for (const [source, payload] of this.lastPayloads) {
      const sourceTriggers = this.triggersBySource[source];
      if (!sourceTriggers) {
        this.lastPayloads.delete(source);
      } else if (BASELINE_SOURCES.includes(source)) {
        const timeZone = this.clock.getTimeZone();
        sourceTriggers
          .filter((active) => this.states.getState(active).isInside === undefined)
          .forEach((active) => this.matchEvent(active, payload, null, timeZone));
      }
    }
  }

  async routeEvent(event: DeviceEvent): Promise<void> {
    const triggers = this.triggersBySource[event.source];
    if (!triggers) {
      return;
    }
    const previousPayload = this.lastPayloads.get(event.source) ?? null;
    this.lastPayloads.set(event.source, event.payload);
    const timeZone = this.clock.getTimeZone();
    const isExpired = this.clock.getEpochMs() - event.epochMs > MAX_EVENT_AGE_MS;
    const outcomes: Promise<FireOutcome>[] = [];
    for (const active of this.deduplicator.isRedundant(event) ? [] : triggers) {
      const firing = this.matchEvent(active, event.payload, previousPayload, timeZone);
      if (firing) {
        outcomes.push(
          isExpired
            ? this.dispatcher.refuseFiring(
                active,
                firing,
                createRefusal('missed', translate('triggers.skip.missed')),
              )
            : this.dispatcher.fireTrigger(active, firing),
        );
      }
    }
    if (outcomes.length === 0) {
      this.eventCounts.filtered++;
    }
    (await Promise.all(outcomes)).forEach(({ status }) => this.eventCounts[status]++);
  }

  private matchEvent(
    active: ActiveTrigger,
    payload: unknown,
    previousPayload: unknown,
    timeZone: string,
  ): Firing | null {
    try {
      // triggersBySource pairs each matcher with the payloads of its own source.
      return (
        active.matchEvent?.(payload as never, {
          triggerId: active.trigger.id,
          timeZone,
          previousPayload: previousPayload as never,
          detectRisingEdge: (isInside, initialValue) =>
            this.detectRisingEdge(active, isInside, initialValue),
        }) ?? null
      );
    } catch (error) {
      // One failing trigger must not keep the event from the others.
      logWarning(error);
      return null;
    }
  }

  private detectRisingEdge(
    active: ActiveTrigger,
    isInside: boolean | null,
    initialValue?: boolean,
  ): boolean {
    const wasInside = this.states.getState(active).isInside;
    const newValue = isInside ?? wasInside ?? initialValue;
    if (newValue !== wasInside) {
      void this.states.updateState(active, { isInside: newValue });
    }
    return wasInside === false && isInside === true;
  }
}
