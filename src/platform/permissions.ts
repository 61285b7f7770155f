/** A permission as the user knows it. src/native maps each to its Android permissions. */
export type PermissionName =
  // Requested with a system dialog.
  | 'notifications'
  | 'location'
  | 'backgroundLocation'
  | 'microphone'
  | 'camera'
  | 'photos'
  | 'readContacts'
  | 'writeContacts'
  | 'readCalendar'
  | 'writeCalendar'
  | 'sendSms'
  | 'callPhone'
  | 'phoneState'
  | 'bluetooth'
  | 'nearbyWifi'
  | 'activityRecognition'
  // Granted on a page of the system settings.
  | 'overlay'
  | 'notificationAccess'
  | 'usageAccess'
  | 'writeSettings'
  | 'doNotDisturb'
  | 'exactAlarms'
  | 'unrestrictedBattery';

/** `blocked`: Android no longer shows the dialog, so only the app's settings page can grant it. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the dialog or the settings page, and resolves once the user is back in the app. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openAppSettings(): Promise<void>;
}
