import type {
  ActivityRequest,
  CalendarOccurrence,
  Contact,
} from '../../../src/platform/device-communication';
import type {
  BatteryState,
  DeviceEventSource,
  HeadphoneState,
  ScreenState,
} from '../../../src/platform/device-events';
import type {
  ActiveNotification,
  NotificationContent,
} from '../../../src/platform/device-notifications';
import type {
  DoNotDisturbMode,
  RingerMode,
  SwitchName,
  VolumeStream,
} from '../../../src/platform/device-settings';
import type {
  BluetoothDevice,
  LocationFix,
  SensorName,
  UsageEvent,
} from '../../../src/platform/device-status';

export interface SimulatedDeviceState {
  enabledSources: DeviceEventSource[];
  screen: ScreenState;
  battery: BatteryState;
  headphones: HeadphoneState;
  /** The network that the phone joins while Wi-Fi is on. */
  ssid: string | null;
  bluetoothDevices: BluetoothDevice[];
  switches: Record<SwitchName, boolean>;
  /** By `table.name`. */
  settings: Record<string, string>;
  ringerMode: RingerMode;
  doNotDisturbMode: DoNotDisturbMode;
  volumes: Record<VolumeStream, number>;
  isFlashlightOn: boolean;
  screenHolds: Record<string, number>;
  clipboardText: string;
  /** Posted by other apps. */
  notifications: ActiveNotification[];
  macroNotifications: NotificationContent[];
  reminders: { content: NotificationContent; epochMs: number }[];
  contacts: Contact[];
  calendarEvents: CalendarOccurrence[];
  nextAlarmEpochMs: number | null;
  usageEvents: UsageEvent[];
  sensorValues: Partial<Record<SensorName, number[]>>;
  location: LocationFix;
  /** Changes are accepted without effect, as some vendors' builds do. */
  ignoresChanges: boolean;
  hasSignal: boolean;
  startedActivities: ActivityRequest[];
  /** What left no other trace: messages, calls, vibrations, prompts and notification actions. */
  history: string[];
}

export function createInitialDeviceState(): SimulatedDeviceState {
  return {
    enabledSources: [],
    screen: { isOn: true, isLocked: false },
    battery: { level: 80, powerSource: 'none', isCharging: false, temperatureCelsius: 28.5 },
    headphones: { type: 'none', name: '' },
    ssid: 'Home',
    bluetoothDevices: [{ name: 'Car', address: '00:11:22:33:44:55', isConnected: false }],
    switches: {
      wifi: true,
      mobileData: true,
      airplaneMode: false,
      bluetooth: true,
      nfc: false,
      location: true,
      batterySaver: false,
      darkMode: false,
      autoSync: true,
    },
    settings: {
      'system.screen_brightness': '128',
      'system.screen_brightness_mode': '1',
      'system.screen_off_timeout': '30000',
      'system.accelerometer_rotation': '1',
      'system.user_rotation': '0',
      'system.font_scale': '1.0',
    },
    ringerMode: 'normal',
    doNotDisturbMode: 'off',
    volumes: { media: 8, ring: 5, notification: 5, alarm: 6 },
    isFlashlightOn: false,
    screenHolds: {},
    clipboardText: '',
    notifications: [],
    macroNotifications: [],
    reminders: [],
    contacts: [],
    calendarEvents: [],
    nextAlarmEpochMs: null,
    usageEvents: [],
    sensorValues: {
      light: [320],
      proximity: [5],
      acceleration: [0, 0, 9.81],
      pressure: [1013.2],
      steps: [4200],
    },
    location: {
      latitude: 52.52,
      longitude: 13.405,
      accuracyMeters: 12,
      altitudeMeters: 34,
      speedMetersPerSecond: 0,
      ageMs: 0,
    },
    ignoresChanges: false,
    hasSignal: true,
    startedActivities: [],
    history: [],
  };
}
