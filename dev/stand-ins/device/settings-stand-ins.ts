import type { DeviceHardware, DeviceSettings } from '../../../src/platform/device-settings';
import { PlatformError } from '../../../src/platform/platform-error';
import type { DeviceSimulator } from './device-simulator';
import { createInitialDeviceState } from './simulated-device-state';

/** As on Android 13 and later, where an app can change no switch but auto-sync. */
export function createDeviceSettings(device: DeviceSimulator): DeviceSettings {
  const { getState } = device.state;
  const publicSettings = createInitialDeviceState().settings;
  return {
    getSetting: async (table, name) => getState().settings[`${table}.${name}`] ?? null,
    async putSystemSetting(name, value) {
      if (!(`system.${name}` in publicSettings)) {
        throw new PlatformError('SETTING_PROTECTED', name);
      }
      device.putSetting('system', name, value);
    },
    isSwitchOn: async (name) => getState().switches[name],
    async trySetSwitch(name, isOn) {
      if (name === 'autoSync') {
        device.setSwitch(name, isOn);
      }
      return name === 'autoSync';
    },
    openSwitchPrompt: async (name) => device.addHistory(`Prompt to change ${name}`),
    openWifiPrompt: async (ssid) => device.addHistory(`Prompt to join ${ssid}`),
    getRingerMode: async () => getState().ringerMode,
    setRingerMode: async (ringerMode) => device.applyChange({ ringerMode }),
    getDoNotDisturbMode: async () => getState().doNotDisturbMode,
    setDoNotDisturbMode: async (doNotDisturbMode) => device.applyChange({ doNotDisturbMode }),
  };
}

export function createDeviceHardware(device: DeviceSimulator): DeviceHardware {
  const { getState, setState } = device.state;
  return {
    wakeScreen: async () => device.applyChange({ screen: { ...getState().screen, isOn: true } }),
    async holdScreenOn(holdName, durationMs) {
      const holds = Object.entries({ ...getState().screenHolds, [holdName]: durationMs });
      setState({ screenHolds: Object.fromEntries(holds.filter(([, holdMs]) => holdMs > 0)) });
    },
    startVibration: async (timingsMs) => device.addHistory(`Vibration ${timingsMs.join(' ')}`),
    cancelVibration: async () => device.addHistory('Vibration cancelled'),
    isFlashlightOn: async () => getState().isFlashlightOn,
    setFlashlight: async (isFlashlightOn) => device.applyChange({ isFlashlightOn }),
  };
}
