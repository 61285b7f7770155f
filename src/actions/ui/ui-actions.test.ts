import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createFixedTree, createRectangle } from '../../../dev/stand-ins/automation/fixed-trees';
import { buildStep, createTestRuntime } from '../../../test/support/test-runtime';

let app;
let phone;

beforeAll(async () => {
  app = await createTestRuntime();
  phone = app.platform.simulatedPhone;
  writeFileSync(path.join(app.filesDirectory, 'report.pdf'), 'PDF');
});

beforeEach(() => phone.reset());

function runIn(appName, actionType, params = {}) {
  phone.launchApp(`com.example.${appName}`);
  return app.runAction(actionType, params);
}

const point = { x: 500, y: 1000 };
const otherPoint = { x: 500, y: 400 };
const twoPoints = [{ point }, { point: otherPoint }];
const line = { startPoint: point, endPoint: otherPoint };
const tap = { type: 'tap', ...point };

test.each([
  ['launcher', 'openApp', { appIdentifier: 'clock' }, { packageName: 'com.example.clock' }],
  [
    'launcher',
    'openAppActivity',
    { appIdentifier: 'Chat', activityName: '.Main' },
    { intents: [{ className: 'com.example.chat.Main' }] },
  ],
  ['clock', 'closeApp', { appIdentifier: 'Clock' }, { packageName: 'com.example.launcher' }],
  ['clock', 'doubleTapPoint', { point }, { gestures: [tap, tap] }],
  ['clock', 'longPressPoint', { point }, { gestures: [{ type: 'longPress', durationMs: 800 }] }],
  ['clock', 'repeatTap', { point, tapCount: 3 }, { gestures: [tap, tap, tap] }],
  [
    'clock',
    'tapPoint',
    { point: { x: 50, y: 25, unit: 'percent' } },
    { gestures: [{ x: 540, y: 600 }] },
  ],
  ['clock', 'tapRandomPoint', { region: { ...point, width: 1, height: 1 } }, { gestures: [tap] }],
  ['clock', 'tapMultiplePoints', { points: twoPoints }, { gestures: [point, otherPoint] }],
  [
    'clock',
    'drawGesturePath',
    { points: twoPoints },
    { gestures: [{ points: [point, otherPoint] }] },
  ],
  ['clock', 'dragBetweenPoints', line, { gestures: [{ type: 'drag' }] }],
  [
    'clock',
    'pinchScreen',
    {},
    { gestures: [{ points: [{ x: 432 }, { x: 216 }] }, { points: [{ x: 648 }, { x: 864 }] }] },
  ],
  ['orders', 'swipeBetweenPoints', line, { scrollOffset: 600 }],
  ['orders', 'swipeInDirection', { direction: 'up' }, { scrollOffset: 1200 }],
  [
    'clock',
    'tapElement',
    { element: { resourceId: 'timer_button' } },
    { values: { isTimerRunning: true } },
  ],
  ['clock', 'doubleTapElement', { element: 'Start' }, { gestures: [{ y: 915 }, { y: 915 }] }],
  [
    'clock',
    'longPressElement',
    { element: 'Start' },
    { gestures: [{ type: 'longPress', y: 915 }] },
  ],
  ['clock', 'tapNearElement', { element: '09:30' }, { values: { weekend_alarm: true } }],
  [
    'clock',
    'tapAllElements',
    { element: { className: 'Switch' } },
    { values: { weekday_alarm: true, weekend_alarm: true } },
  ],
  ['clock', 'setCheckedState', { element: '07:00' }, { values: { weekday_alarm: true } }],
  ['clock', 'setCheckedState', { element: '07:00', isChecked: false }, { gestures: [] }],
  [
    'launcher',
    'dragElement',
    { element: 'Clock', targetElement: 'Chat' },
    { gestures: [{ type: 'drag', points: [{ x: 180 }, { x: 900 }] }] },
  ],
  [
    'orders',
    'swipeElement',
    { element: 'Order 2' },
    { gestures: [{ points: [{ x: 918 }, { x: 162 }] }] },
  ],
  ['orders', 'scrollContainer', {}, { scrollOffset: 1200 }],
  ['orders', 'scrollToElement', { element: 'Order 20' }, { scrollOffset: 2000 }],
  ['orders', 'scrollToEdge', {}, { scrollOffset: 10_000 }],
  ['orders', 'pullToRefresh', {}, { gestures: [{ points: [{ y: 720 }, { y: 1920 }] }] }],
  ['signup', 'focusElement', { element: 'Email' }, { focusedId: 'email' }],
  ['signup', 'setSliderValue', { element: 'Budget', value: 75 }, { values: { budget: 75 } }],
  [
    'signup',
    'selectDropdownOption',
    { element: 'Country', option: 'Poland' },
    { values: { country: 'Poland' } },
  ],
  [
    'signup',
    'setElementText',
    { element: 'Your name', text: 'Grüße Привет 😀', mode: 'append' },
    { values: { name: 'Grüße Привет 😀' } },
  ],
  ['signup', 'clearElementText', { element: 'Name' }, { values: { name: '' } }],
  ['clock', 'pressKey', { key: 'home' }, { packageName: 'com.example.launcher' }],
  ['clock', 'pressBack', {}, { packageName: 'com.example.launcher' }],
  ['clock', 'pressHome', {}, { packageName: 'com.example.launcher' }],
  ['clock', 'hideKeyboard', {}, { packageName: 'com.example.clock' }],
  ['clock', 'openRecents', {}, { panel: 'recents' }],
  ['clock', 'openNotificationShade', {}, { panel: 'notifications' }],
  ['clock', 'openQuickSettings', {}, { panel: 'quickSettings' }],
  ['clock', 'openPowerMenu', {}, { panel: 'powerMenu' }],
  ['clock', 'lockScreen', {}, { isLocked: true }],
])('in %s, %s with %j changes the phone', async (appName, actionType, params, expected) => {
  await runIn(appName, actionType, params);
  expect(phone.state.getState()).toMatchObject(expected);
});

test.each([
  ['chat', 'readScreenText', {}, 'Alex\nAre you coming tonight?\nSend'],
  ['clock', 'readElementText', { element: { resourceId: 'time' } }, '09:41'],
  ['orders', 'readValueByLabel', { label: 'Order 2' }, '$12.00'],
  [
    'clock',
    'getElementProperties',
    { element: 'Start' },
    expect.objectContaining({ x: 540, y: 915, isClickable: true }),
  ],
  [
    'clock',
    'findElements',
    { element: { className: 'Button' } },
    [expect.objectContaining({ text: 'Start' })],
  ],
  ['clock', 'countElements', { element: { className: 'Switch' } }, 2],
  ['clock', 'hasElement', { element: 'Stop' }, false],
  ['clock', 'hasText', { text: 'timer' }, true],
  [
    'clock',
    'getUiTree',
    {},
    expect.arrayContaining([expect.objectContaining({ text: '07:00', depth: 2 })]),
  ],
  ['clock', 'isKeyboardVisible', {}, false],
  ['clock', 'dismissDialog', {}, false],
  ['clock', 'getForegroundApp', {}, { packageName: 'com.example.clock', label: 'Clock' }],
  ['clock', 'isAppInstalled', { appIdentifier: 'Maps' }, false],
  [
    'clock',
    'listInstalledApps',
    { includesSystemApps: false },
    ['Chat', 'Orders', 'Sign up'].map((label) => expect.objectContaining({ label })),
  ],
  [
    'clock',
    'getAppInfo',
    { appIdentifier: 'Chat' },
    expect.objectContaining({ updatedAt: '2026-12-14T10:00:00.000Z' }),
  ],
  ['clock', 'waitForElement', { element: 'Start' }, expect.objectContaining({ text: 'Start' })],
  [
    'clock',
    'waitForAnyElement',
    { elements: [{ element: 'Stop' }, { element: 'Start' }] },
    expect.objectContaining({ index: 2 }),
  ],
])('in %s, %s with %j returns its result', async (appName, actionType, params, expected) => {
  expect(await runIn(appName, actionType, params)).toEqual(expected);
});

test.each([
  ['openApp', { appIdentifier: 'Clok' }, 'Did you mean Clock?'],
  ['tapPoint', { point: { x: 5000, y: 1 } }, 'outside the screen'],
  ['tapText', { text: 'Create account' }, 'stayed disabled'],
  ['tapNearElement', { element: 'Sign up' }, 'nothing to tap'],
  ['setCheckedState', { element: 'Name' }, 'not a switch'],
  ['setExpandedState', { element: 'Name' }, 'whether it is expanded'],
  ['setSliderValue', { element: 'Budget', value: 101 }, '100'],
  ['selectDropdownOption', { element: 'Country', option: 'Polen' }, '“Poland”'],
  ['setElementText', { element: 'Country', text: 'x' }, 'not a field'],
  ['typeText', { text: 'x' }, 'No field has the cursor'],
  ['pressKey', { key: 'tab' }, 'ADB or root'],
  ['readElementText', { element: { resourceId: 'password' } }, 'password field'],
  ['getFocusedElement', {}, 'has the focus'],
  ['scrollToElement', { element: 'Imprint' }, 'end of the list'],
  ['collectListItems', {}, 'Nothing on the screen scrolls'],
  ['openUrl', { url: 'not a link' }, 'not a web address'],
  ['openUrl', { url: "https://example.com{{'.evil.test'}}" }, '.evil.test'],
  ['sendBroadcast', {}, 'Enter an action'],
  ['waitForElementAbsent', { element: 'Name' }, 'timed out'],
  ['waitForElementState', { element: 'Create account' }, 'not in the expected state'],
  ['waitForApp', { appIdentifier: 'Chat' }, 'timed out'],
  ['waitForScreenChange', {}, 'timed out'],
])('%s with %j fails on the sign-up form and says why', async (actionType, params, message) => {
  await expect(runIn('signup', actionType, params)).rejects.toThrow(message);
});

test.each([
  ['openUrl', { url: 'example.com/?q={{text}}' }, { data: 'https://example.com/?q=a%26b%20%231' }],
  ['openUrl', { url: 'notes:{{text}}' }, { data: 'notes:a%26b%20%231' }],
  ['openMapLocation', { address: '{{text}}' }, { data: 'geo:0,0?q=a%26b%20%231' }],
  ['openSystemSettings', { page: 'wifi' }, { action: 'android.settings.WIFI_SETTINGS' }],
  ['openAppSettings', { appIdentifier: 'Chat' }, { data: 'package:com.example.chat' }],
  ['searchWeb', { query: '{{text}}' }, { extras: [{ name: 'query', value: 'a&b #1' }] }],
  [
    'shareText',
    { text: 'Hi', appIdentifier: 'Chat' },
    { packageName: 'com.example.chat', isChooserShown: false },
  ],
  ['openFile', { path: 'report.pdf' }, { mimeType: 'application/pdf', file: { role: 'data' } }],
  ['shareFile', { path: 'report.pdf' }, { isChooserShown: true, file: { role: 'stream' } }],
  ['sendIntent', { action: 'a.B', flags: ['clearTop'] }, { target: 'activity', flags: 0x04000000 }],
  [
    'sendBroadcast',
    { action: 'a.B', extras: [{ name: 'n', type: 'int', value: '7' }] },
    { target: 'broadcast', extras: [{ value: 7 }] },
  ],
])('%s with %j sends its intent', async (actionType, params, expected) => {
  await app.runAction(actionType, params, { text: 'a&b #1' });
  expect(phone.state.getState().intents).toMatchObject([expected]);
});

test.each([
  [
    'a sent message',
    'chat',
    [
      ['tapText', { text: 'Message' }],
      ['typeText', { text: 'Yes 👍', isSubmitted: true }],
    ],
    { messages: [{}, { text: 'Yes 👍' }] },
  ],
  [
    'a message sent with Enter',
    'chat',
    [
      ['setElementText', { element: 'Message', text: 'Hi' }],
      ['pressImeAction', {}],
    ],
    { messages: [{}, { text: 'Hi' }] },
  ],
  [
    'a replaced selection',
    'chat',
    [
      ['setElementText', { element: 'Message', text: '😀bc' }],
      ['selectTextRange', { firstPosition: 2, lastPosition: 2 }],
      ['typeText', { text: 'X' }],
    ],
    { values: { message: '😀Xc' } },
  ],
  [
    'an accepted dialog',
    'orders',
    [
      ['tapText', { text: 'Order 3' }],
      ['dismissDialog', { button: 'positive' }],
    ],
    { values: { 'Order 3': true } },
  ],
  [
    'a closed shade',
    'clock',
    [
      ['openNotificationShade', {}],
      ['closeNotificationShade', {}],
    ],
    { panel: null },
  ],
  [
    'an unlocked phone',
    'clock',
    [
      ['lockScreen', {}],
      ['unlockScreen', {}],
    ],
    { isLocked: false, isOn: true },
  ],
  [
    'the previous app',
    'clock',
    [
      ['openApp', { appIdentifier: 'Chat' }],
      ['switchToPreviousApp', {}],
    ],
    { packageName: 'com.example.clock' },
  ],
])('a macro ends with %s', async (_name, appName, steps, expected) => {
  phone.launchApp(`com.example.${appName}`);
  await app.runSteps(steps.map(([actionType, params]) => buildStep(actionType, params)));
  expect(phone.state.getState()).toMatchObject(expected);
});

test('fillForm sets each kind of control through its label', async () => {
  const values = {
    Name: 'Ada',
    Password: 'hunter22',
    Country: 'Spain',
    Budget: '40',
    'I accept the terms': 'true',
  };
  await runIn('signup', 'fillForm', {
    fields: Object.entries(values).map(([element, value]) => ({ element, value })),
  });
  expect(phone.state.getState().values).toEqual({
    name: 'Ada',
    password: 'hunter22',
    country: 'Spain',
    budget: 40,
    terms: true,
  });
});

test('pasteText inserts the clipboard', async () => {
  phone.state.setState({ clipboard: 'Ada' });
  await runIn('signup', 'pasteText', { element: 'Name' });
  expect(phone.state.getState().values.name).toBe('Ada');
});

test('readScreenText omits a password even when a backend reports it', async () => {
  const bounds = createRectangle(0, 0, 100, 100);
  phone.treeSource = () =>
    createFixedTree([
      { text: 'Log in', bounds },
      { text: 'hunter22', isPassword: true },
    ]);
  expect(await app.runAction('readScreenText')).toBe('Log in');
});

test('collectListItems reads every row once', async () => {
  const rows = await runIn('orders', 'collectListItems');
  expect(rows.map(({ text1 }) => text1)).toEqual(
    Array.from({ length: 60 }, (_, index) => `Order ${index + 1}`),
  );
});

test('a PIN is refused without ADB or root', async () => {
  phone.state.setState({ isLocked: true, pin: '4821' });
  await expect(app.runAction('unlockScreen', { pin: '4821' })).rejects.toThrow('needs ADB or root');
});

test.each([
  ['waitForElementAbsent', { element: 'Stop' }],
  ['waitForElementState', { element: '07:00', state: 'unchecked' }],
  ['waitForApp', { appIdentifier: 'Clock' }],
  ['waitForAppExit', { appIdentifier: 'Chat' }],
  ['waitForScreenIdle', {}],
])('%s with %j ends on the clock', async (actionType, params) => {
  phone.launchApp('com.example.clock');
  const { run } = await app.runSteps([buildStep(actionType, params)]);
  expect(run.status).toBe('ok');
});

test('copyElementText puts the text on the clipboard', async () => {
  await runIn('clock', 'copyElementText', { element: { resourceId: 'time' } });
  expect(await app.platform.clipboard.readText()).toBe('09:41');
});

test.each([
  ['expand', 1],
  ['collapse', 0],
])('setExpandedState asked to %s a collapsed section taps %i times', async (state, tapCount) => {
  phone.treeSource = () => createFixedTree([{ text: 'Advanced', isExpanded: false }]);
  await app.runAction('setExpandedState', { element: 'Advanced', state });
  expect(phone.state.getState().gestures).toHaveLength(tapCount);
});

test('tapAllElements taps each element of a list that shrinks', async () => {
  const buttons = [0, 200, 400].map((top) => ({
    text: 'Delete',
    bounds: createRectangle(0, top, 200, top + 100),
  }));
  phone.treeSource = () =>
    createFixedTree(buttons.slice(0, 3 - phone.state.getState().gestures.length));
  expect(await app.runAction('tapAllElements', { element: 'Delete' })).toBe(3);
});

test('getFocusedElement describes the field with the cursor', async () => {
  await runIn('signup', 'focusElement', { element: 'Email' });
  expect(await app.runAction('getFocusedElement')).toMatchObject({ hint: 'you@example.com' });
});

test('waitForScreenChange ends at the first different screen', async () => {
  const texts = ['Loading', 'Loading', 'Done', 'Later'];
  phone.treeSource = () => createFixedTree([{ text: texts.shift() }]);
  await app.runAction('waitForScreenChange');
  expect(texts).toEqual(['Later']);
});
