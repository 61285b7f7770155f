import type { PermissionName } from '../../platform/permissions';

export interface PermissionMapping {
  grantMethod: 'dialog' | 'settingsPage';
  /** Android permissions that the manifest must declare, without `android.permission.`. */
  manifestNames: string[];
}

const ANDROID_12 = 31;
const ANDROID_13 = 33;

// Android 12 ignores a request for the fine location that does not include the coarse one.
const LOCATION = ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'];

function defineDialog(...manifestNames: string[]): PermissionMapping {
  return { grantMethod: 'dialog', manifestNames };
}

function defineSettingsPage(...manifestNames: string[]): PermissionMapping {
  return { grantMethod: 'settingsPage', manifestNames };
}

/** A dialog without manifestNames is a permission that this apiLevel grants at installation. */
export function getPermissionMappings(apiLevel: number): Record<PermissionName, PermissionMapping> {
  const isAndroid13OrLater = apiLevel >= ANDROID_13;
  return {
    notifications: isAndroid13OrLater ? defineDialog('POST_NOTIFICATIONS') : defineSettingsPage(),
    location: defineDialog(...LOCATION),
    backgroundLocation: defineDialog(...LOCATION, 'ACCESS_BACKGROUND_LOCATION'),
    microphone: defineDialog('RECORD_AUDIO'),
    camera: defineDialog('CAMERA'),
    photos: defineDialog(isAndroid13OrLater ? 'READ_MEDIA_IMAGES' : 'READ_EXTERNAL_STORAGE'),
    readContacts: defineDialog('READ_CONTACTS'),
    writeContacts: defineDialog('READ_CONTACTS', 'WRITE_CONTACTS'),
    readCalendar: defineDialog('READ_CALENDAR'),
    writeCalendar: defineDialog('READ_CALENDAR', 'WRITE_CALENDAR'),
    sendSms: defineDialog('SEND_SMS'),
    callPhone: defineDialog('CALL_PHONE'),
    phoneState: defineDialog('READ_PHONE_STATE'),
    bluetooth: apiLevel >= ANDROID_12 ? defineDialog('BLUETOOTH_CONNECT') : defineDialog(),
    nearbyWifi: isAndroid13OrLater
      ? defineDialog('NEARBY_WIFI_DEVICES')
      : defineDialog(...LOCATION),
    activityRecognition: defineDialog('ACTIVITY_RECOGNITION'),
    overlay: defineSettingsPage('SYSTEM_ALERT_WINDOW'),
    notificationAccess: defineSettingsPage(),
    usageAccess: defineSettingsPage('PACKAGE_USAGE_STATS'),
    writeSettings: defineSettingsPage('WRITE_SETTINGS'),
    doNotDisturb: defineSettingsPage('ACCESS_NOTIFICATION_POLICY'),
    exactAlarms: defineSettingsPage('SCHEDULE_EXACT_ALARM'),
    unrestrictedBattery: defineSettingsPage('REQUEST_IGNORE_BATTERY_OPTIMIZATIONS'),
  };
}
