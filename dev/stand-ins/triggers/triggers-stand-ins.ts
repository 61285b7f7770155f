import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Shortcut, TriggersPlatform } from '../../../src/platform/triggers';
import type { AutomationStandIns } from '../automation/automation-stand-ins';
import { SIMULATED_APPS } from '../automation/phone-apps';
import type { DeviceStandIns } from '../device/device-stand-ins';
import type { StandInEnvironment } from '../environment';

const ALARM_CHECK_INTERVAL_MS = 500;

const PLACES = [
  { address: 'Alexanderplatz, 10178 Berlin', latitude: 52.5219, longitude: 13.4132 },
  { address: 'Potsdamer Platz, 10785 Berlin', latitude: 52.5096, longitude: 13.376 },
];

export interface SimulatedTriggerState {
  alarmEpochMs: number | null;
  shortcuts: Shortcut[];
  pinnedLabels: string[];
}

export type TriggersStandIns = TriggersPlatform & {
  simulatedTriggers: {
    state: StoreApi<SimulatedTriggerState>;
    /** Raises the alarm if the clock has reached it, without waiting for the next check. */
    deliverDueAlarm(): void;
  };
};

export function createTriggersStandIns(
  { clock }: StandInEnvironment,
  { simulatedDevice: device, simulatedPhone }: DeviceStandIns & AutomationStandIns,
): TriggersStandIns {
  const state = createStore<SimulatedTriggerState>(() => ({
    alarmEpochMs: null,
    shortcuts: [],
    pinnedLabels: [],
  }));
  let alarmTimer: ReturnType<typeof setInterval> | undefined;

  // It polls, because a sleep on an automatic VirtualClock would repeat a schedule without end.
  function setAlarm(alarmEpochMs: number | null): void {
    state.setState({ alarmEpochMs });
    clearInterval(alarmTimer);
    if (alarmEpochMs !== null) {
      alarmTimer = setInterval(deliverDueAlarm, ALARM_CHECK_INTERVAL_MS);
      // Only Node's timers have unref, which lets the process end.
      (alarmTimer as { unref?(): void }).unref?.();
    }
  }

  function deliverDueAlarm(): void {
    if ((state.getState().alarmEpochMs ?? Infinity) <= clock.getEpochMs()) {
      setAlarm(null);
      device.emitEvent('wakeup', { reason: 'alarm' });
    }
  }

  simulatedPhone.state.subscribe(({ packageName }, previous) => {
    if (packageName !== previous.packageName) {
      const appName =
        SIMULATED_APPS.find((app) => app.packageName === packageName)?.label ?? packageName;
      device.emitEvent('foregroundApp', { packageName, appName });
    }
  });
  device.state.subscribe(({ location, enabledSources, switches }, previous) => {
    if (
      switches.location &&
      (location !== previous.location || enabledSources !== previous.enabledSources)
    ) {
      device.emitEvent('location', location);
    }
  });

  return {
    backgroundEvents: {
      setWakeSources: async (sources) => void (device.wakeSources = sources),
      takeStoredEvents: async () => device.storedEvents.splice(0),
      setAlarm: async (epochMs) => setAlarm(epochMs),
    },
    shortcuts: {
      setShortcuts: async (shortcuts) => state.setState({ shortcuts }),
      pinShortcut: async ({ label }) =>
        state.setState(({ pinnedLabels }) => ({ pinnedLabels: [...pinnedLabels, label] })),
    },
    geocoder: {
      findPlaces: async (query) =>
        PLACES.filter(({ address }) => address.toLowerCase().includes(query.toLowerCase())),
    },
    simulatedTriggers: { state, deliverDueAlarm },
  };
}
