export type SettingsTable = 'system' | 'secure' | 'global';

export type SwitchName =
  | 'wifi'
  | 'mobileData'
  | 'airplaneMode'
  | 'bluetooth'
  | 'nfc'
  | 'location'
  | 'batterySaver'
  | 'darkMode'
  | 'autoSync';

export type RingerMode = 'normal' | 'vibrate' | 'silent';
export type DoNotDisturbMode = 'off' | 'priority' | 'alarms' | 'silence';
export type VolumeStream = 'media' | 'ring' | 'notification' | 'alarm';

/** Android may ignore a change without an error, so callers read the value back. */
export interface DeviceSettings {
  /** Rejects with SETTING_PROTECTED when apps may not read name. */
  getSetting(table: SettingsTable, name: string): Promise<string | null>;
  /** Rejects with SETTING_PROTECTED when apps may not write name. */
  putSystemSetting(name: string, value: string): Promise<void>;
  /** Rejects with HARDWARE_MISSING. */
  isSwitchOn(name: SwitchName): Promise<boolean>;
  /** Returns false when this Android version does not let an app change the switch. */
  trySetSwitch(name: SwitchName, isOn: boolean): Promise<boolean>;
  /** Shows the system's own prompt. Rejects with BACKGROUND_START_BLOCKED. */
  openSwitchPrompt(name: 'wifi' | 'bluetooth', isOn: boolean): Promise<void>;
  /** Shows the system's prompt to save and join a network. Rejects with BACKGROUND_START_BLOCKED. */
  openWifiPrompt(ssid: string, security: 'open' | 'wpa2' | 'wpa3', password: string): Promise<void>;
  getRingerMode(): Promise<RingerMode>;
  setRingerMode(mode: RingerMode): Promise<void>;
  getDoNotDisturbMode(): Promise<DoNotDisturbMode>;
  setDoNotDisturbMode(mode: DoNotDisturbMode): Promise<void>;
}

export interface DeviceHardware {
  wakeScreen(): Promise<void>;
  /** Keeps the screen on for durationMs, replacing the hold named holdName. 0 releases it. */
  holdScreenOn(holdName: string, durationMs: number): Promise<void>;
  /** timingsMs alternates vibration and pause. Rejects with HARDWARE_MISSING. */
  startVibration(timingsMs: number[], strengthPercent: number): Promise<void>;
  cancelVibration(): Promise<void>;
  /** Both reject with HARDWARE_MISSING or FLASHLIGHT_BUSY. */
  isFlashlightOn(): Promise<boolean>;
  setFlashlight(isOn: boolean): Promise<void>;
}
