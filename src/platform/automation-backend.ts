import type { BackendName } from '../macro/run';
import type { Point, Size, UiNode, UiTree } from './automation-tree';
import type { Unsubscribe } from './core';

/** One finger. It rests at its first point for holdMs, then follows points during durationMs. */
export interface Stroke {
  /** A single point is a tap or a long press. */
  points: Point[];
  /** From the start of the gesture. Strokes that overlap in time are separate fingers. */
  startMs: number;
  durationMs: number;
  /** Only for the single stroke of a drag. */
  holdMs?: number;
  /** A single stroke rests this long before it lifts, so that it does not fling. May be ignored. */
  restMs?: number;
}

/** What a backend needs to find a node of an earlier tree again. */
export type NodeLocator = Pick<UiNode, 'bounds' | 'className' | 'resourceId'>;

export type NodeAction =
  | { type: 'focus' | 'expand' | 'collapse' | 'paste' | 'copy' | 'imeEnter' }
  | { type: 'setText'; text: string }
  | { type: 'setSelection'; start: number; end: number }
  | { type: 'setProgress'; value: number };

export type GlobalAction =
  | 'back'
  | 'home'
  | 'recents'
  | 'notifications'
  | 'closeNotifications'
  | 'quickSettings'
  | 'powerMenu'
  | 'lockScreen';

export interface ScreenState {
  isOn: boolean;
  isLocked: boolean;
  size: Size;
}

export interface Screenshot extends Size {
  /** Absolute path of a PNG file in the cache. Later screenshots replace it, so copy it to keep it. */
  path: string;
}

/**
 * Reads and operates the screen. A call rejects with BACKEND_DISCONNECTED when the service, the
 * connection or the shell is gone.
 */
export interface ScreenBackend {
  readonly name: BackendName;
  /** True only when a call would work now: a service that is switched on but not bound is not. */
  isAvailable(): Promise<boolean>;
  /** Calls listener when isAvailable may have changed. */
  subscribeToAvailability(listener: () => void): Unsubscribe;
  /** Returns null when the screen cannot be read at this moment. Never returns an earlier tree. */
  readTree(): Promise<UiTree | null>;
  /** Events flow only while there is a listener. A backend without events never calls it. */
  subscribeToChanges(listener: () => void): Unsubscribe;
  /** Resolves when the gesture has ended. Rejects with GESTURE_CANCELLED; never sends it again. */
  performGesture(strokes: Stroke[]): Promise<void>;
  /** Returns false when the node or the backend does not support action; the caller falls back. */
  performNodeAction(node: NodeLocator, action: NodeAction): Promise<boolean>;
  /** Inserts any Unicode text at the cursor of the focused field. Rejects with TEXT_INPUT_FAILED. */
  typeText(text: string): Promise<void>;
  /** keyCode is a KeyEvent constant. Returns false when this backend cannot send that key. */
  pressKey(keyCode: number, isLongPress: boolean): Promise<boolean>;
  /** Rejects with GLOBAL_ACTION_FAILED. */
  performGlobalAction(action: GlobalAction): Promise<void>;
  /** Rejects with SECURE_WINDOW or SCREENSHOT_FAILED. */
  takeScreenshot(): Promise<Screenshot>;
}

/** The display as the app itself sees it, the same for every backend. */
export interface ScreenControl {
  getState(): Promise<ScreenState>;
  /** Turns the display on and keeps it on, or lets it time out again. */
  setKeptOn(isKeptOn: boolean): Promise<void>;
  /**
   * Shows the floating Stop button at the right or left edge and returns its bounds. Returns null
   * when neither the accessibility service nor the overlay permission allows a window.
   */
  showStopButton(label: string, edge: 'left' | 'right'): Promise<UiNode['bounds'] | null>;
  /** A transparent button stays out of screenshots and still takes a tap. */
  setStopButtonTransparent(isTransparent: boolean): Promise<void>;
  hideStopButton(): Promise<void>;
  subscribeToStopButton(listener: () => void): Unsubscribe;
}

export interface AccessibilityBackend extends ScreenBackend {
  /** The switch in Android's settings. It can be on while the service is not bound. */
  isEnabledInSettings(): Promise<boolean>;
  /** Opens Android's accessibility settings. */
  openSettings(): Promise<void>;
}
