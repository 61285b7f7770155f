import type { DevicePlatform } from '../../platform/device';
import type { DeviceEvent, DeviceEventSources } from '../../platform/device-events';
import type { MacroNotifications, NotificationTap } from '../../platform/device-notifications';
import NativeDeviceClipboard from '../specs/NativeDeviceClipboard';
import NativeDeviceEvents from '../specs/NativeDeviceEvents';
import NativeDeviceHardware from '../specs/NativeDeviceHardware';
import NativeDeviceSettings from '../specs/NativeDeviceSettings';
import NativeMacroNotifications from '../specs/NativeMacroNotifications';
import NativeNotificationAccess from '../specs/NativeNotificationAccess';
import { androidCommunication } from './android-communication';
import {
  androidDeviceInformation,
  androidDeviceStatus,
  androidPositioning,
} from './android-device-status';

const deviceEventSources: DeviceEventSources = {
  setSourceEnabled: (source, isEnabled) => NativeDeviceEvents.setSourceEnabled(source, isEnabled),
  getState: async (source) => JSON.parse(await NativeDeviceEvents.getStateJson(source)),
  subscribeToEvents(listener) {
    const subscription = NativeDeviceEvents.onEvent((json) =>
      listener(JSON.parse(json) as DeviceEvent),
    );
    return () => subscription.remove();
  },
};

const macroNotifications: MacroNotifications = {
  showNotification: (content) => NativeMacroNotifications.showNotification(JSON.stringify(content)),
  listNotificationIds: () => NativeMacroNotifications.listNotificationIds(),
  scheduleReminder: (content, epochMs) =>
    NativeMacroNotifications.scheduleReminder(JSON.stringify(content), epochMs),
  cancelNotification: (id) => NativeMacroNotifications.cancelNotification(id),
  cancelAllNotifications: () => NativeMacroNotifications.cancelAllNotifications(),
  takeTaps: async () =>
    (await NativeMacroNotifications.takeTaps()).map((json) => JSON.parse(json) as NotificationTap),
  subscribeToTaps(listener) {
    const subscription = NativeMacroNotifications.onTapStored(listener);
    return () => subscription.remove();
  },
};

export function createAndroidDevicePlatform(): DevicePlatform {
  return {
    deviceEventSources,
    macroNotifications,
    notificationAccess: NativeNotificationAccess,
    communication: androidCommunication,
    clipboard: NativeDeviceClipboard,
    deviceSettings: NativeDeviceSettings,
    deviceHardware: NativeDeviceHardware,
    deviceStatus: androidDeviceStatus,
    deviceInformation: androidDeviceInformation,
    positioning: androidPositioning,
  };
}
