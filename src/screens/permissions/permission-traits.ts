import type { PermissionName } from '../../platform/permissions';
import { ChangeNotifier } from '../../storage/change-notifier';
import type { IconName } from '../../theme/tokens';

export interface PermissionTraits {
  icon: IconName;
  /** Selects the text that says what Android shows next. */
  instruction: 'dialog' | 'settingsPage' | 'allTheTime';
}

export const PERMISSION_TRAITS: Record<PermissionName, PermissionTraits> = {
  notifications: { icon: 'bell', instruction: 'dialog' },
  location: { icon: 'map-pin', instruction: 'dialog' },
  backgroundLocation: { icon: 'map-pinned', instruction: 'allTheTime' },
  microphone: { icon: 'mic', instruction: 'dialog' },
  camera: { icon: 'camera', instruction: 'dialog' },
  photos: { icon: 'images', instruction: 'dialog' },
  readContacts: { icon: 'contact', instruction: 'dialog' },
  writeContacts: { icon: 'user-plus', instruction: 'dialog' },
  readCalendar: { icon: 'calendar', instruction: 'dialog' },
  writeCalendar: { icon: 'calendar-plus', instruction: 'dialog' },
  sendSms: { icon: 'message-square', instruction: 'dialog' },
  callPhone: { icon: 'phone', instruction: 'dialog' },
  phoneState: { icon: 'signal', instruction: 'dialog' },
  bluetooth: { icon: 'bluetooth', instruction: 'dialog' },
  nearbyWifi: { icon: 'wifi', instruction: 'dialog' },
  activityRecognition: { icon: 'footprints', instruction: 'dialog' },
  overlay: { icon: 'layers', instruction: 'settingsPage' },
  notificationAccess: { icon: 'bell-ring', instruction: 'settingsPage' },
  usageAccess: { icon: 'app-window', instruction: 'settingsPage' },
  writeSettings: { icon: 'sliders-horizontal', instruction: 'settingsPage' },
  doNotDisturb: { icon: 'moon', instruction: 'settingsPage' },
  exactAlarms: { icon: 'alarm-clock', instruction: 'settingsPage' },
  unrestrictedBattery: { icon: 'battery-charging', instruction: 'settingsPage' },
};

export const PERMISSION_NAMES = Object.keys(PERMISSION_TRAITS) as PermissionName[];

/** Notified after each request, so that every screen that shows a status reads it again. */
export const permissionChanges = new ChangeNotifier();
