import type { DeviceEvent, DeviceEventSource } from './device-events';
import type { Coordinates } from './device-status';

/** Lets events reach triggers while JavaScript is not running. */
export interface BackgroundEvents {
  /**
   * An event of these sources starts JavaScript. While the source has no subscriber, the event is
   * stored first. The list is kept across restarts.
   */
  setWakeSources(sources: DeviceEventSource[]): Promise<void>;
  /** Returns and deletes the stored events, oldest first. */
  takeStoredEvents(): Promise<DeviceEvent[]>;
  /** Replaces the one alarm, which raises a `wakeup` event. null cancels it. */
  setAlarm(epochMs: number | null): Promise<void>;
}

export type Shortcut = { triggerId: string; label: string; tileNumber: number | null };

/** Launcher shortcuts and Quick Settings tiles. A tap raises a `shortcut` event. */
export interface Shortcuts {
  /** A pinned shortcut that is not listed is disabled, and a tap on it shows disabledMessage. */
  setShortcuts(shortcuts: Shortcut[], disabledMessage: string): Promise<void>;
  /** Asks the user to add it to the home screen. Rejects with PINNING_UNSUPPORTED. */
  pinShortcut(shortcut: Shortcut): Promise<void>;
}

export type Place = Coordinates & { address: string };

export interface Geocoder {
  /** Uses the phone's own address service. Rejects with GEOCODER_UNAVAILABLE. */
  findPlaces(query: string): Promise<Place[]>;
}

export interface TriggersPlatform {
  backgroundEvents: BackgroundEvents;
  shortcuts: Shortcuts;
  geocoder: Geocoder;
}
