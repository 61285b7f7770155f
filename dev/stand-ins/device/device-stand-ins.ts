import type { DevicePlatform } from '../../../src/platform/device';
import type { StandInEnvironment } from '../environment';
import { createCommunication } from './communication-stand-in';
import { DeviceSimulator } from './device-simulator';
import { createMacroNotifications, createNotificationAccess } from './notification-stand-ins';
import { createDeviceHardware, createDeviceSettings } from './settings-stand-ins';
import { createDeviceStatus, createPositioning, deviceInformation } from './status-stand-ins';

export interface DeviceStandIns extends DevicePlatform {
  simulatedDevice: DeviceSimulator;
}

export function createDeviceStandIns(environment: StandInEnvironment): DeviceStandIns {
  const device = new DeviceSimulator(environment);
  return {
    simulatedDevice: device,
    deviceEventSources: device.eventSources,
    macroNotifications: createMacroNotifications(device),
    notificationAccess: createNotificationAccess(device),
    communication: createCommunication(device),
    clipboard: {
      async readText() {
        device.assertCanStartActivity();
        return device.state.getState().clipboardText;
      },
      writeText: async (clipboardText) => device.state.setState({ clipboardText }),
      clearContent: async () => device.state.setState({ clipboardText: '' }),
    },
    deviceSettings: createDeviceSettings(device),
    deviceHardware: createDeviceHardware(device),
    deviceStatus: createDeviceStatus(device),
    deviceInformation,
    positioning: createPositioning(device),
  };
}
