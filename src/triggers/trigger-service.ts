import { isEqual } from 'es-toolkit';
import type { DeviceEventHub } from '../device/device-event-hub';
import { translate } from '../i18n/i18n';
import type { ValueObject } from '../macro/values/value';
import type { OverlayFeature } from '../overlay/overlay-feature';
import type { DeviceEvent, DeviceEventSource } from '../platform/device-events';
import type { CoreServices } from '../runtime/core-services';
import { logWarning } from '../runtime/run-alerts';
import { ChangeNotifier } from '../storage/change-notifier';
import {
  createEmptyTriggerSet,
  loadTriggerSet,
  type ActiveTrigger,
  type TriggerSet,
} from './active-triggers';
import { EventRouter } from './event-router';
import { ManualEntryPoints } from './manual-entry-points';
import { ScheduledMacros } from './scheduled-macros';
import { Scheduler } from './scheduler';
import { SourceSubscriptions } from './source-subscriptions';
import { listDeferralSources } from './trigger-constraints';
import { TriggerDispatcher } from './trigger-dispatcher';
import { mergeDeclaredFields } from './trigger-inspection';
import { TriggerStates } from './trigger-states';

/** The sources that Android delivers to a process that is not running. */
const WAKE_SOURCES: DeviceEventSource[] = [
  'notification',
  'bluetooth',
  'boot',
  'shortcut',
  'wakeup',
];

/** Keeps sources, the alarm, shortcuts and the foreground service in line with the stored triggers. */
export class TriggerService extends ChangeNotifier {
  readonly states: TriggerStates;
  readonly dispatcher: TriggerDispatcher;
  readonly router: EventRouter;
  readonly subscriptions: SourceSubscriptions;
  readonly entryPoints: ManualEntryPoints;
  readonly scheduledMacros: ScheduledMacros;
  /** Android refused the foreground service that the triggers need. */
  isServiceRefused = false;
  private readonly scheduler: Scheduler;
  private triggerSet = createEmptyTriggerSet();
  /** Empty while triggers are paused. */
  private armedTriggers: ActiveTrigger[] = [];
  private deferringTriggers: ActiveTrigger[] = [];
  private wakeSources: DeviceEventSource[] | undefined;
  private isReloadNeeded = true;
  private isUpdateQueued = false;
  private lastUpdate: Promise<void> = Promise.resolve();

  constructor(
    private readonly core: CoreServices,
    hub: DeviceEventHub,
    overlay: OverlayFeature,
  ) {
    super();
    const { platform } = core;
    this.states = new TriggerStates(platform.database);
    this.dispatcher = new TriggerDispatcher(core, hub, this.states);
    this.router = new EventRouter(platform.clock, this.states, this.dispatcher);
    this.subscriptions = new SourceSubscriptions(hub, platform.clock, (event) =>
      this.handleEvent(event),
    );
    this.entryPoints = new ManualEntryPoints(platform.shortcuts, overlay, this.dispatcher);
    this.scheduledMacros = new ScheduledMacros(core);
    this.scheduler = new Scheduler(platform, this.states, this.dispatcher, this.scheduledMacros);
  }

  async start(): Promise<void> {
    const { macroRepository, triggerRepository, settings, globals, platform } = this.core;
    const requestReload = (): void => {
      this.isReloadNeeded = true;
      void this.requestUpdate();
    };
    this.lastUpdate = this.states.load().catch(logWarning);
    macroRepository.subscribeToChanges(requestReload);
    triggerRepository.subscribeToChanges(requestReload);
    settings.subscribe(
      (state, previous) =>
        state.areTriggersPaused !== previous.areTriggersPaused && requestReload(),
    );
    globals.subscribeToChanges((name) => this.triggerSet.globalNames.has(name) && requestReload());
    platform.appLifecycle.subscribeToResume(() => void this.refresh());
    this.dispatcher.subscribeToChanges(() => void this.requestUpdate());
    this.subscriptions.subscribeToChanges(() => this.notifyListeners());
    await this.requestUpdate();
    // The sources now have subscribers, so Android stores no further event.
    (await platform.backgroundEvents.takeStoredEvents()).forEach((event) =>
      this.handleEvent(event),
    );
  }

  /** Resolves once every earlier change of the stored triggers is in effect. */
  async getTriggerSet(): Promise<TriggerSet> {
    await this.lastUpdate;
    return this.triggerSet;
  }

  /** The declared `{{trigger.*}}` fields of the macro's triggers, with example values. */
  getDeclaredFields(macroId: string): ValueObject {
    return mergeDeclaredFields(
      this.triggerSet.allTriggers.filter((trigger) => trigger.macroId === macroId),
    );
  }

  /** Retries what a missing permission or Android has prevented. */
  refresh(): Promise<void> {
    this.subscriptions.renewSubscriptions();
    return this.requestUpdate();
  }

  /** Updates never overlap, and requests that arrive during one share the next. */
  requestUpdate(): Promise<void> {
    if (!this.isUpdateQueued) {
      this.isUpdateQueued = true;
      this.lastUpdate = this.lastUpdate
        .then(() => {
          this.isUpdateQueued = false;
          return this.applyUpdate();
        })
        .catch(logWarning);
    }
    return this.lastUpdate;
  }

  private handleEvent(event: DeviceEvent): void {
    if (event.source === 'wakeup') {
      if (event.payload.reason === 'restore') {
        this.scheduler.invalidateDueTimes();
      }
      void this.requestUpdate();
      return;
    }
    this.router.routeEvent(event).catch(logWarning);
    if (event.source === 'screen' || event.source === 'network') {
      this.releaseDeferredFirings();
    }
  }

  private releaseDeferredFirings(): void {
    this.deferringTriggers.forEach(
      (active) => void this.dispatcher.releaseDeferredFirings(active).catch(logWarning),
    );
  }

  private async applyUpdate(): Promise<void> {
    if (this.isReloadNeeded) {
      await this.reloadTriggers();
    }
    const triggers = this.armedTriggers;
    const alarmEpochMs = await this.scheduler.processDueRuns(
      triggers.filter(({ trigger }) => trigger.type === 'schedule'),
    );
    this.deferringTriggers = triggers.filter(
      (active) => this.states.getState(active).deferredFirings?.length,
    );
    const sources = new Set([
      ...triggers.flatMap(({ definition }) => definition.source ?? []),
      ...this.deferringTriggers.flatMap(({ constraints }) =>
        listDeferralSources(constraints.deferUntil),
      ),
      // After a reboot or an update, this source restarts the runtime for all the others.
      ...(triggers.length > 0 || alarmEpochMs !== null ? ['wakeup' as const] : []),
    ]);
    this.subscriptions.setSources(sources);
    this.releaseDeferredFirings();
    await this.updateWakeSources(WAKE_SOURCES.filter((source) => sources.has(source)));
    await this.entryPoints.setTriggers(triggers);
    await this.updateServiceHold(alarmEpochMs !== null);
    this.notifyListeners();
  }

  private async reloadTriggers(): Promise<void> {
    this.isReloadNeeded = false;
    this.triggerSet = await loadTriggerSet(this.core);
    const { activeTriggers } = this.triggerSet;
    const armedTriggers = this.core.settings.getState().areTriggersPaused
      ? new Map<string, ActiveTrigger>()
      : activeTriggers;
    this.armedTriggers = [...armedTriggers.values()];
    const deletion = this.states.deleteObsoleteStates(armedTriggers);
    this.router.setTriggers(this.armedTriggers);
    await deletion;
  }

  private async updateWakeSources(sources: DeviceEventSource[]): Promise<void> {
    if (!isEqual(sources, this.wakeSources)) {
      await this.core.platform.backgroundEvents.setWakeSources(sources);
      this.wakeSources = sources;
    }
  }

  private async updateServiceHold(hasAlarm: boolean): Promise<void> {
    const { platform, backgroundService } = this.core;
    // The server and the overlay hold the service themselves, so only triggers with a source count.
    const isListening = this.armedTriggers.some(
      ({ definition }) => definition.source && !definition.canStartApp,
    );
    // Android lets an exact alarm start the service, but not an inexact one.
    const isAlarmInexact =
      hasAlarm && (await platform.permissions.getStatus('exactAlarms')) !== 'granted';
    const isHeld = isListening || isAlarmInexact || this.deferringTriggers.length > 0;
    this.isServiceRefused = await backgroundService
      .setHold('triggers', isHeld ? translate('triggers.serviceText') : null)
      .then(
        () => false,
        () => isHeld,
      );
  }
}
