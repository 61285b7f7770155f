import type { StepContext } from '../engine/step-context';
import { UserError } from '../i18n/user-error';
import type { Value } from '../macro/values/value';
import type { Clipboard } from '../platform/device';
import type { Communication } from '../platform/device-communication';
import type { DeviceEventPayloads, DeviceEventSource } from '../platform/device-events';
import type { MacroNotifications, NotificationAccess } from '../platform/device-notifications';
import type { DeviceHardware, DeviceSettings } from '../platform/device-settings';
import type {
  DeviceInformation,
  DeviceStatus,
  LocationFix,
  SensorName,
} from '../platform/device-status';
import type { CoreServices } from '../runtime/core-services';
import { provideService, type Feature } from '../runtime/feature';
import { DocumentCollection } from '../storage/document-collection';
import { DeviceEventHub } from './device-event-hub';
import { runWithTimeout, waitForSubscription, type Subscribe } from './device-waits';
import { locateDevice, type LocationRequest } from './location';
import { startNotificationTaps } from './notification-taps';
import type { SettingsSnapshot } from './settings-snapshot';

/** None is read-only: the device's state is private, so a dry run simulates queries too. */
export interface DeviceEffects {
  /** Each wait returns null after timeoutMs, and has no limit without it. */
  deviceEvents: Pick<DeviceEventHub, 'getState'> & {
    /** For a state source, the current state counts too. */
    waitForEvent<Source extends DeviceEventSource>(
      source: Source,
      isMatch: (payload: DeviceEventPayloads[Source]) => boolean,
      timeoutMs?: number,
    ): Promise<DeviceEventPayloads[Source] | null>;
  };
  globalChanges: {
    findGlobal(name: string): Value | undefined;
    /** Returns the name of the next global that is written. */
    waitForWrite(isMatch: (name: string) => boolean, timeoutMs?: number): Promise<string | null>;
  };
  macroNotifications: MacroNotifications;
  /** Returns the id of a macro, which stays valid when the macro is renamed. */
  resolveMacroId: (macroReference: string) => Promise<string>;
  notificationAccess: NotificationAccess;
  communication: Communication;
  clipboard: Clipboard;
  deviceSettings: DeviceSettings;
  settingsSnapshots: DocumentCollection<SettingsSnapshot>;
  deviceHardware: DeviceHardware;
  deviceStatus: DeviceStatus;
  deviceInformation: DeviceInformation;
  sensors: {
    readSensor(name: SensorName, timeoutMs: number): Promise<number[] | null>;
    getLocation(request: LocationRequest): Promise<LocationFix>;
  };
}

export interface DeviceFeature extends Feature<DeviceEffects> {
  events: DeviceEventHub;
}

export function createDeviceFeature(core: CoreServices): DeviceFeature {
  const { platform, globals, macroRepository } = core;
  const events = new DeviceEventHub(platform.deviceEventSources);

  function waitIdle<Result>(
    { clock, signal }: StepContext,
    timeoutMs: number | undefined,
    subscribe: Subscribe<Result>,
  ): Promise<Result | null> {
    return clock.waitIdle(() =>
      runWithTimeout(platform.clock, signal, timeoutMs, (waitSignal) =>
        waitForSubscription(waitSignal, subscribe),
      ),
    );
  }

  function createDeviceEvents(context: StepContext): DeviceEffects['deviceEvents'] {
    return {
      getState: (source) => events.getState(source),
      waitForEvent: (source, isMatch, timeoutMs) =>
        waitIdle(context, timeoutMs, (accept, fail) => {
          const { ready, unsubscribe } = events.subscribeToSource(
            source,
            (payload) => isMatch(payload) && accept(payload),
          );
          ready.catch(fail);
          return unsubscribe;
        }),
    };
  }

  function createGlobalChanges(context: StepContext): DeviceEffects['globalChanges'] {
    return {
      findGlobal: (name) => globals.store.findValue(name),
      waitForWrite: (isMatch, timeoutMs) =>
        waitIdle<string>(context, timeoutMs, (accept, fail) =>
          globals.subscribeToChanges((name) => {
            // This runs inside the writer's step, which an error of isMatch must not fail.
            try {
              if (isMatch(name)) {
                accept(name);
              }
            } catch (error) {
              fail(error);
            }
          }),
        ),
    };
  }

  function createSensors({ signal }: StepContext): DeviceEffects['sensors'] {
    return {
      readSensor: (name, timeoutMs) =>
        runWithTimeout(platform.clock, signal, timeoutMs, (readSignal) =>
          platform.deviceStatus.readSensor(name, readSignal),
        ),
      getLocation: (request) => locateDevice(platform, request, signal),
    };
  }

  async function resolveMacroId(macroReference: string): Promise<string> {
    const macro = await macroRepository.findMacro(macroReference);
    if (!macro) {
      throw new UserError('error.macroNotFound', { name: macroReference });
    }
    return macro.id;
  }

  return {
    events,
    effects: {
      deviceEvents: { createService: createDeviceEvents },
      globalChanges: { createService: createGlobalChanges },
      sensors: { createService: createSensors },
      macroNotifications: provideService(platform.macroNotifications),
      resolveMacroId: provideService(resolveMacroId),
      notificationAccess: provideService(platform.notificationAccess),
      communication: provideService(platform.communication),
      clipboard: provideService(platform.clipboard),
      deviceSettings: provideService(platform.deviceSettings),
      settingsSnapshots: provideService(
        new DocumentCollection(platform.database, 'settingsSnapshots'),
      ),
      deviceHardware: provideService(platform.deviceHardware),
      deviceStatus: provideService(platform.deviceStatus),
      deviceInformation: provideService(platform.deviceInformation),
    },
    start: () => startNotificationTaps(core),
  };
}
