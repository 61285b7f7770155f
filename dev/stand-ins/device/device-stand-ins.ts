import { isEqual } from 'es-toolkit';
import type { DevicePlatform } from '../../../src/platform/device';
import type { AutomationStandIns } from '../automation/automation-stand-ins';
import type { SimulatedPhone } from '../automation/simulated-phone';
import type { StandInEnvironment } from '../environment';
import { createCommunication } from './communication-stand-in';
import { DeviceSimulator } from './device-simulator';
import { createMacroNotifications, createNotificationAccess } from './notification-stand-ins';
import { createDeviceHardware, createDeviceSettings } from './settings-stand-ins';
import { createDeviceStatus, createPositioning, deviceInformation } from './status-stand-ins';

export interface DeviceStandIns extends DevicePlatform {
  simulatedDevice: DeviceSimulator;
}

/** Device events and screen steps see one display, so a change of either state reaches the other. */
function linkScreenStates(device: DeviceSimulator, phone: SimulatedPhone): void {
  device.state.subscribe(({ screen }, previous) => {
    if (!isEqual(screen, previous.screen)) {
      phone.state.setState(screen);
    }
  });
  phone.state.subscribe(({ isOn, isLocked }) => {
    const screen = { isOn, isLocked };
    if (!isEqual(screen, device.state.getState().screen)) {
      device.state.setState({ screen });
    }
  });
}

export function createDeviceStandIns(
  environment: StandInEnvironment,
  { simulatedPhone }: AutomationStandIns,
): DeviceStandIns {
  const device = new DeviceSimulator(environment);
  linkScreenStates(device, simulatedPhone);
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
