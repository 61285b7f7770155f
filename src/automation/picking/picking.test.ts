import { createTestRuntime } from '../../../test/support/test-runtime';
import { PlatformError } from '../../platform/platform-error';
import { PALETTES } from '../../theme/tokens';
import { pickWithOverlay } from './overlay-picking';
import { buildPickedValue } from './picked-value';
import { captureOtherApp, captureScreen } from './screen-capture';
import { dragArea, selectAtPoint, selectParent } from './selection';
import { ThumbnailStore } from './thumbnails';

const SIZE = { width: 1080, height: 2400 };
const PASSWORD_POINT = { x: 120, y: 930 };
const SUBMIT_POINT = { x: 540, y: 1800 };

let app;
let phone;

beforeAll(async () => {
  app = await createTestRuntime();
  phone = app.platform.simulatedPhone;
});

beforeEach(() => {
  jest.restoreAllMocks();
  phone.reset();
  phone.launchApp('com.example.signup');
});

const capture = (kind) => captureScreen(app.runtime, app.platform.accessibility, kind);
const findThumbnail = (id) => new ThumbnailStore(app.runtime).findThumbnail(id);
const createCommand = (command) => ({ type: 'command', command });

async function pickAt(kind, point) {
  const screen = await capture(kind);
  return buildPickedValue(app.runtime, screen, kind, selectAtPoint(screen, kind, point));
}

/** Answers each request of the overlay with the next input, and returns what it showed. */
async function operateOverlay(kind, inputs) {
  const requestInput = jest
    .spyOn(app.platform.pickerOverlay, 'requestInput')
    .mockImplementation(async () => inputs.shift());
  const { signal } = new AbortController();
  const result = await pickWithOverlay(app.runtime, { kind, colors: PALETTES.dark, signal });
  return { result, contents: requestInput.mock.calls.map(([content]) => content) };
}

describe('picked values', () => {
  test('a picked element is tapped by its step', async () => {
    await app.runAction('tapElement', { element: await pickAt('element', { x: 400, y: 1550 }) });
    expect(phone.state.getState().values.terms).toBe(true);
  });

  test('a point remembers its screen size', async () => {
    expect(await pickAt('point', SUBMIT_POINT)).toMatchObject({
      ...SUBMIT_POINT,
      screenSize: SIZE,
    });
  });

  test('a tap for an area takes the bounds of the element', async () => {
    const expected = { x: 60, y: 1720, width: 960, height: 150 };
    expect(await pickAt('region', SUBMIT_POINT)).toMatchObject(expected);
  });

  test('a colour is read from the screenshot', async () => {
    expect(await pickAt('color', { x: 10, y: 2000 })).toBe('#F4F5F9');
  });

  test('a picked text holds no template', async () => {
    phone.state.setState({ values: { name: 'Ada {{secret.pin}}' } });
    expect(await pickAt('text', { x: 200, y: 450 })).toBe('Ada');
  });

  test('the parent of a label is its row', async () => {
    phone.launchApp('com.example.orders');
    const screen = await capture('element');
    const label = selectAtPoint(screen, 'element', { x: 100, y: 380 });
    expect(selectParent(screen.tree, label).node.resourceId).toMatch(/\/order$/);
  });
});

describe('thumbnails', () => {
  test('a password field looks the same whatever it holds', async () => {
    const images = [];
    for (const password of ['a', 'a much longer password']) {
      phone.state.setState({ values: { password } });
      images.push(
        (await findThumbnail((await pickAt('element', PASSWORD_POINT)).thumbnailId)).image,
      );
    }
    expect(images[0].pngBase64).toBe(images[1].pngBase64);
  });

  test('only those that a macro uses outlive a day', async () => {
    const [used, unused] = [
      await pickAt('point', SUBMIT_POINT),
      await pickAt('point', SUBMIT_POINT),
    ];
    await app.saveMacro([{ actionType: 'tapPoint', params: { point: used } }]);
    await app.clock.sleep(25 * 60 * 60 * 1000);
    await new ThumbnailStore(app.runtime).deleteUnusedThumbnails();
    expect(await findThumbnail(used.thumbnailId)).not.toBeNull();
    expect(await findThumbnail(unused.thumbnailId)).toBeNull();
  });
});

describe('screens that limit picking', () => {
  const protectScreen = () =>
    jest.spyOn(phone, 'takeScreenshot').mockRejectedValue(new PlatformError('SECURE_WINDOW', ''));

  test('a locked phone is refused', async () => {
    phone.state.setState({ isLocked: true });
    await expect(capture('point')).rejects.toThrow('locked');
  });

  test('a screen without a tree has no elements', async () => {
    phone.treeSource = () => null;
    await expect(capture('element')).rejects.toThrow('exposes no elements');
  });

  test('a protected screen still has elements', async () => {
    protectScreen();
    expect(await pickAt('element', SUBMIT_POINT)).toMatchObject({ label: 'Create account' });
  });

  test('a black screenshot counts as protected', async () => {
    jest
      .spyOn(app.platform.simulatedDisplay, 'svgSource')
      .mockReturnValue(
        '<svg xmlns="http://www.w3.org/2000/svg" width="1080" height="2400"><rect width="1080" height="2400"/></svg>',
      );
    await expect(capture('image')).rejects.toThrow('protects its screen');
  });

  test('Tapwren returns to the front after a failed capture', async () => {
    phone.treeSource = () => null;
    app.environment.conditions.setState({ isAppInForeground: false });
    const request = { kind: 'element', signal: new AbortController().signal, onCountdown() {} };
    await expect(captureOtherApp(app.runtime, request)).rejects.toThrow('exposes no elements');
    expect(app.platform.appLifecycle.isInForeground()).toBe(true);
  });
});

test('a floating button is hidden during a capture', async () => {
  const { overlay } = app.runtime;
  const { state } = app.platform.simulatedOverlays;
  const { takeScreenshot } = phone;
  let exclusion;
  jest.spyOn(phone, 'takeScreenshot').mockImplementation(() => {
    exclusion = state.getState().exclusion;
    return takeScreenshot.call(phone);
  });
  await overlay.showButton(
    'run',
    { label: 'Run', icon: 'play', color: '#000000', onTap() {} },
    'top',
  );
  await capture('point');
  await overlay.hideButton('run');
  expect(exclusion.isWholeScreen).toBe(true);
});

describe('the overlay', () => {
  test('a drag in any direction selects an area', async () => {
    const touch = { type: 'touch', start: { x: 500, y: 600 }, end: { x: 100, y: 200 } };
    const inputs = [createCommand('capture'), touch, createCommand('confirm')];
    const { result } = await operateOverlay('region', inputs);
    expect(result.selection.bounds).toEqual({ left: 100, top: 200, right: 500, bottom: 600 });
  });

  test('a failed capture is explained on the bar', async () => {
    phone.treeSource = () => null;
    const { contents } = await operateOverlay('element', ['capture', 'cancel'].map(createCommand));
    expect(contents[1].message).toContain('exposes no elements');
  });

  test('an abort removes it', async () => {
    const controller = new AbortController();
    const { simulatedPickerOverlay } = app.platform;
    const unsubscribe = simulatedPickerOverlay.subscribe(() => controller.abort());
    const request = { kind: 'point', colors: PALETTES.dark, signal: controller.signal };
    const result = await pickWithOverlay(app.runtime, request);
    unsubscribe();
    expect([result, simulatedPickerOverlay.getState().content]).toEqual([undefined, null]);
  });
});

test.each([
  ['from a corner resizes', [305, 305], [405, 355], [100, 100, 400, 350]],
  ['from inside moves, up to the edge of the screen', [200, 200], [0, 250], [0, 150, 200, 350]],
  ['from outside draws anew', [500, 500], [2000, 600], [500, 500, 1080, 600]],
])('a drag %s', (_title, [startX, startY], [endX, endY], [left, top, right, bottom]) => {
  const drag = { start: { x: startX, y: startY }, end: { x: endX, y: endY }, gripRadius: 20 };
  const { bounds } = dragArea(SIZE, { left: 100, top: 100, right: 300, bottom: 300 }, drag);
  expect(bounds).toEqual({ left, top, right, bottom });
});
