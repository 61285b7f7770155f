import { MUTED_COLOR, SIMULATED_APPS, type SimulatedApp } from './phone-apps';
import { getAppSwitch, KEYBOARD_BOUNDS, STATUS_BAR_BOUNDS, type PhoneState } from './phone-state';
import { createBounds, createText, type PhoneWindow, type Widget } from './widgets';

const SYSTEM_PACKAGE = 'com.android.systemui';
const KEY_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const PANEL_TITLES = {
  recents: 'Recent apps',
  notifications: 'Notifications',
  quickSettings: 'Quick settings',
  powerMenu: 'Power menu',
};

function createPage(children: Widget[], color = '#F4F5F9'): Widget {
  return { kind: 'page', bounds: createBounds(0, 0, 1080, 2400), color, children };
}

function createHeadline(text: string, top: number, fontSize: number): Widget {
  return createText(text, createBounds(60, top, 960, fontSize + 40), {
    fontSize,
    isCentered: true,
  });
}

function createAppIcon(state: PhoneState, app: SimulatedApp, index: number): Widget {
  return {
    kind: 'appIcon',
    id: 'icon',
    text: app.label,
    color: app.color,
    iconPath: app.iconPath,
    bounds: createBounds(60 + index * 240, 1860, 240, 280),
    getChanges: () => getAppSwitch(state, app.packageName),
  };
}

function buildLauncher(state: PhoneState): Widget {
  return createPage(
    [
      createHeadline('09:41', 380, 210),
      createHeadline('Monday, 11 January', 640, 50),
      ...SIMULATED_APPS.map((app, index) => createAppIcon(state, app, index)),
    ],
    'url(#wallpaper)',
  );
}

function buildPopup(state: PhoneState, popup: NonNullable<PhoneState['popup']>): Widget {
  const getChanges = (changes: PhoneState['values']) => (): Partial<PhoneState> => ({
    popup: null,
    values: { ...state.values, ...changes },
  });
  if (popup.type === 'options') {
    return {
      kind: 'card',
      bounds: createBounds(60, popup.top, 960, popup.options.length * 130),
      children: popup.options.map((option, index) =>
        createText(option, createBounds(100, popup.top + index * 130, 880, 130), {
          getChanges: getChanges({ [popup.id]: option }),
        }),
      ),
    };
  }
  return {
    kind: 'card',
    bounds: createBounds(80, 920, 920, 520),
    children: [
      createText(popup.title, createBounds(140, 980, 800, 90), { fontSize: 60, isBold: true }),
      createText(popup.message, createBounds(140, 1090, 800, 70), {
        fontSize: 42,
        color: MUTED_COLOR,
      }),
      {
        kind: 'button',
        id: 'android:id/button2',
        text: 'Cancel',
        color: MUTED_COLOR,
        bounds: createBounds(340, 1260, 290, 120),
        getChanges: getChanges({}),
      },
      {
        kind: 'button',
        id: 'android:id/button1',
        text: 'OK',
        bounds: createBounds(660, 1260, 290, 120),
        getChanges: getChanges(popup.changes),
      },
    ],
  };
}

function buildKeyboard(): Widget {
  const createKey = (text: string, left: number, rowIndex: number, width: number): Widget => ({
    kind: 'key',
    text,
    bounds: createBounds(left, KEYBOARD_BOUNDS.top + 30 + rowIndex * 165, width, 145),
  });
  const letterKeys = KEY_ROWS.flatMap((letters, rowIndex) =>
    [...letters].map((letter, index) =>
      createKey(letter, 546 - letters.length * 53 + index * 106, rowIndex, 94),
    ),
  );
  return {
    kind: 'page',
    color: '#DADDE6',
    bounds: KEYBOARD_BOUNDS,
    children: [
      ...letterKeys,
      createKey('Del', 16, 3, 200),
      createKey('Space', 228, 3, 624),
      createKey('Enter', 864, 3, 200),
    ],
  };
}

function buildSystemPage(state: PhoneState): Widget | undefined {
  if (state.isLocked) {
    const prompt = state.pin ? 'Enter your PIN' : 'Swipe up to unlock';
    return createPage(
      [createHeadline('09:41', 600, 260), createHeadline(prompt, 2000, 46)],
      'url(#wallpaper)',
    );
  }
  return state.panel
    ? createPage([createHeadline(PANEL_TITLES[state.panel], 300, 70)], '#DADDE6')
    : undefined;
}

/** Every window that is drawn, topmost first. */
export function listDrawnWindows(state: PhoneState): PhoneWindow[] {
  const { packageName, popup } = state;
  const app = SIMULATED_APPS.find((item) => item.packageName === packageName);
  const systemPage = buildSystemPage(state);
  const statusBar: Widget = {
    kind: 'page',
    color: 'none',
    bounds: STATUS_BAR_BOUNDS,
    children: [createText('9:41', createBounds(70, 30, 160, 60), { fontSize: 38, isBold: true })],
  };
  const windows: PhoneWindow[] = [{ type: 'system', packageName: SYSTEM_PACKAGE, root: statusBar }];
  if (systemPage) {
    return [...windows, { type: 'system', packageName: SYSTEM_PACKAGE, root: systemPage }];
  }
  if (state.isKeyboardVisible) {
    windows.push({ type: 'keyboard', packageName: 'com.example.keyboard', root: buildKeyboard() });
  }
  if (popup) {
    windows.push({ type: 'application', packageName, root: buildPopup(state, popup) });
  }
  const root = app ? createPage(app.buildWidgets(state)) : buildLauncher(state);
  return [...windows, { type: 'application', packageName, root }];
}

/** As on Android, the window behind a popup can be neither read nor touched. */
export function listActiveWindows(state: PhoneState): PhoneWindow[] {
  const windows = listDrawnWindows(state);
  return windows.filter(({ type }) => type === 'application').length > 1
    ? windows.slice(0, -1)
    : windows;
}
