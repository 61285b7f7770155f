import type { Bounds, IntentRequest, Point, Size } from '../../../src/platform/automation';

export const SCREEN_SIZE: Size = { width: 1080, height: 2400 };
export const STATUS_BAR_BOUNDS: Bounds = { left: 0, top: 0, right: 1080, bottom: 110 };
export const KEYBOARD_BOUNDS: Bounds = { left: 0, top: 1640, right: 1080, bottom: 2400 };
export const LAUNCHER_PACKAGE = 'com.example.launcher';

export interface RecordedGesture extends Point {
  type: 'tap' | 'longPress' | 'swipe' | 'drag';
  points: Point[];
  durationMs: number;
}

/** What the apps on the simulated phone remember. */
export interface AppData {
  /** The content of each field, checkbox, dropdown and slider, by widget id. */
  values: Record<string, string | number | boolean>;
  scrollOffset: number;
  messages: { text: string; isOwn: boolean }[];
  popup:
    | { type: 'dialog'; title: string; message: string; changes: AppData['values'] }
    | { type: 'options'; id: string; options: string[]; top: number }
    | null;
}

export interface PhoneState extends AppData {
  packageName: string;
  previousPackageName: string;
  panel: 'recents' | 'notifications' | 'quickSettings' | 'powerMenu' | null;
  focusedId: string | null;
  /** null: the cursor is at the end of the focused field. */
  selection: { start: number; end: number } | null;
  isKeyboardVisible: boolean;
  clipboard: string;
  isOn: boolean;
  isKeptOn: boolean;
  isLocked: boolean;
  /** The lock screen's PIN. Empty: a swipe unlocks. */
  pin: string;
  /** Tests set it. The apps are always laid out for SCREEN_SIZE. */
  screenSize: Size;
  stopButton: Bounds | null;
  isStopButtonTransparent: boolean;
  gestures: RecordedGesture[];
  pressedKeyCodes: number[];
  intents: IntentRequest[];
}

export function createAppData(): AppData {
  return {
    values: {},
    scrollOffset: 0,
    messages: [{ text: 'Are you coming tonight?', isOwn: false }],
    popup: null,
  };
}

export function createPhoneState(): PhoneState {
  return {
    ...createAppData(),
    packageName: LAUNCHER_PACKAGE,
    previousPackageName: LAUNCHER_PACKAGE,
    panel: null,
    focusedId: null,
    selection: null,
    isKeyboardVisible: false,
    clipboard: '',
    isOn: true,
    isKeptOn: false,
    isLocked: false,
    pin: '',
    screenSize: SCREEN_SIZE,
    stopButton: null,
    isStopButtonTransparent: false,
    gestures: [],
    pressedKeyCodes: [],
    intents: [],
  };
}

export function getAppSwitch(state: PhoneState, packageName: string): Partial<PhoneState> {
  const isNewApp = packageName !== state.packageName && state.packageName !== LAUNCHER_PACKAGE;
  return {
    packageName,
    previousPackageName: isNewApp ? state.packageName : state.previousPackageName,
    panel: null,
    popup: null,
    focusedId: null,
    isKeyboardVisible: false,
  };
}
