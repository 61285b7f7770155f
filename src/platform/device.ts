import type { Communication } from './device-communication';
import type { DeviceEventSources } from './device-events';
import type { MacroNotifications, NotificationAccess } from './device-notifications';
import type { DeviceHardware, DeviceSettings } from './device-settings';
import type { DeviceInformation, DeviceStatus, Positioning } from './device-status';

export interface Clipboard {
  /**
   * Android requires input focus, so a background call briefly shows a transparent activity.
   * Rejects with CLIPBOARD_UNAVAILABLE or BACKGROUND_START_BLOCKED.
   */
  readText(): Promise<string>;
  /** isSensitive hides text from the system's clipboard preview. */
  writeText(text: string, isSensitive: boolean): Promise<void>;
  clearContent(): Promise<void>;
}

export interface DevicePlatform {
  deviceEventSources: DeviceEventSources;
  macroNotifications: MacroNotifications;
  notificationAccess: NotificationAccess;
  communication: Communication;
  clipboard: Clipboard;
  deviceSettings: DeviceSettings;
  deviceHardware: DeviceHardware;
  deviceStatus: DeviceStatus;
  deviceInformation: DeviceInformation;
  positioning: Positioning;
}
