import type { Unsubscribe } from './core';
import type { ActiveNotification } from './device-notifications';
import type { LocationFix } from './device-status';

export type NetworkState = {
  /** The transport of the default network. */
  type: 'none' | 'wifi' | 'mobile' | 'ethernet' | 'other';
  /** Android has verified that the default network reaches the internet. */
  isOnline: boolean;
  isMetered: boolean;
  isVpn: boolean;
  /** Also true for a Wi-Fi network that is not the default one. */
  isWifiConnected: boolean;
  /** null without Wi-Fi, without the location permission, or with location turned off. */
  ssid: string | null;
};

export type ScreenState = { isOn: boolean; isLocked: boolean };

export type BatteryState = {
  /** From 0 to 100. */
  level: number;
  powerSource: 'none' | 'ac' | 'usb' | 'wireless' | 'dock';
  /** False while plugged in when the battery is full or charging is paused. */
  isCharging: boolean;
  temperatureCelsius: number;
};

export type HeadphoneState = { type: 'none' | 'wired' | 'bluetooth'; name: string };

export type BluetoothEvent = { name: string; address: string; isConnected: boolean };

/** Exactly one field is set: a launcher shortcut has its trigger's id, a tile its number. */
export type ShortcutEvent = { triggerId: string | null; tileNumber: number | null };

/** Sources that report their whole state: once when they are enabled, and then on each change. */
export interface DeviceStates {
  network: NetworkState;
  screen: ScreenState;
  battery: BatteryState;
  headphones: HeadphoneState;
}

export interface DeviceEventPayloads extends DeviceStates {
  /** A notification was posted or updated. */
  notification: ActiveNotification;
  bluetooth: BluetoothEvent;
  /** Another app came to the front, according to the usage statistics. */
  foregroundApp: { packageName: string; appName: string };
  location: LocationFix;
  boot: Record<string, never>;
  /** `restore`: Android cleared the alarms, or the time or the time zone changed. */
  wakeup: { reason: 'alarm' | 'restore' };
  shortcut: ShortcutEvent;
}

export type DeviceEventSource = keyof DeviceEventPayloads;

export type DeviceEvent = {
  [Source in DeviceEventSource]: {
    source: Source;
    epochMs: number;
    payload: DeviceEventPayloads[Source];
  };
}[DeviceEventSource];

/** Reports without filtering, so a state may repeat. Subscribe through DeviceEventHub. */
export interface DeviceEventSources {
  /** Calls apply in the order made. Enabling rejects with NOTIFICATION_LISTENER_UNAVAILABLE. */
  setSourceEnabled(source: DeviceEventSource, isEnabled: boolean): Promise<void>;
  /** Works whether or not source is enabled. */
  getState<Source extends keyof DeviceStates>(source: Source): Promise<DeviceStates[Source]>;
  subscribeToEvents(listener: (event: DeviceEvent) => void): Unsubscribe;
}
