import type { DeviceEvent } from '../../platform/device-events';
import type { TriggersPlatform } from '../../platform/triggers';
import NativeTriggers from '../specs/NativeTriggers';

export function createAndroidTriggersPlatform(): TriggersPlatform {
  return {
    backgroundEvents: {
      setWakeSources: (sources) => NativeTriggers.setWakeSources(JSON.stringify(sources)),
      takeStoredEvents: async () =>
        (await NativeTriggers.takeStoredEvents()).map((json) => JSON.parse(json) as DeviceEvent),
      setAlarm: (epochMs) =>
        epochMs === null ? NativeTriggers.cancelAlarm() : NativeTriggers.setAlarm(epochMs),
    },
    shortcuts: {
      setShortcuts: (shortcuts, disabledMessage) =>
        NativeTriggers.setShortcuts(JSON.stringify(shortcuts), disabledMessage),
      pinShortcut: (shortcut) => NativeTriggers.pinShortcut(JSON.stringify(shortcut)),
    },
    geocoder: {
      findPlaces: async (query) => JSON.parse(await NativeTriggers.findPlacesJson(query)),
    },
  };
}
