import { enableAdb, enableRoot } from '../../test/support/shell-backends';
import { createTestRuntime } from '../../test/support/test-runtime';
import { getCenter } from '../automation/geometry';
import { PlatformError } from '../platform/platform-error';
import { DUMP_COMMAND } from './input-commands';

const SIGN_UP_PACKAGE = 'com.example.signup';

async function createBackend(name, canStartUiServer = true) {
  const testRuntime = await createTestRuntime();
  const { platform, runtime } = testRuntime;
  platform.simulatedShell.conditions.setState({ canStartUiServer });
  await { adb: enableAdb, root: enableRoot }[name]?.(testRuntime);
  platform.simulatedPhone.launchApp(SIGN_UP_PACKAGE);
  const backend = runtime.shell.screenBackends[name] ?? platform.accessibility;
  return { ...testRuntime, backend, phone: platform.simulatedPhone };
}

async function findNode(backend, id) {
  return (await backend.readTree()).nodes.find(({ resourceId }) => resourceId.endsWith(`/${id}`));
}

async function tapNode(backend, id) {
  const point = getCenter((await findNode(backend, id)).bounds);
  await backend.performGesture([{ points: [point], startMs: 0, durationMs: 50 }]);
}

describe.each([
  ['accessibility', 'accessibility', true],
  ['ADB with the server', 'adb', true],
  ['ADB with input and uiautomator', 'adb', false],
  ['root with the server', 'root', true],
  ['root with input and uiautomator', 'root', false],
])('%s', (_title, name, canStartUiServer) => {
  let backend, phone, platform, runtime;
  beforeAll(async () => {
    ({ backend, phone, platform, runtime } = await createBackend(name, canStartUiServer));
  });
  beforeEach(() => {
    phone.reset();
    phone.launchApp(SIGN_UP_PACKAGE);
  });

  test('reads the same tree as the phone holds', async () => {
    const dropOptionalFields = ({ range: _range, isExpanded: _isExpanded, ...node }) => node;
    const [tree, expected] = [await backend.readTree(), phone.readTree()];
    expect({ ...tree, nodes: tree.nodes.map(dropOptionalFields) }).toEqual({
      ...expected,
      nodes: expected.nodes.map(dropOptionalFields),
    });
  });

  test('a tap reaches its element once', async () => {
    await tapNode(backend, 'terms');
    expect((await findNode(backend, 'terms')).isChecked).toBe(true);
    expect(phone.state.getState().gestures).toHaveLength(1);
  });

  const start = { x: 500, y: 2200 };
  const end = { x: 500, y: 2000 };
  test.each([
    ['longPress', { points: [start], durationMs: 800 }],
    ['swipe', { points: [start, end], durationMs: 300 }],
    ['drag', { points: [start, end], durationMs: 300, holdMs: 600 }],
  ])('performs a %s', async (type, stroke) => {
    await backend.performGesture([{ ...stroke, startMs: 0 }]);
    expect(phone.state.getState().gestures).toMatchObject([{ type, points: stroke.points }]);
  });

  test.each([
    'Grüße Привет 😀',
    'a$a',
    '#general',
    '~/notes',
    `it's "x" & y`,
    '50%sale now',
    '%s%%s',
  ])('types %s unchanged', async (text) => {
    await tapNode(backend, 'name');
    await backend.typeText(text);
    expect((await findNode(backend, 'name')).text).toBe(text);
  });

  test('types a password and never reads it', async () => {
    await tapNode(backend, 'password');
    await backend.typeText('hunter 2');
    expect(phone.state.getState().values.password).toBe('hunter 2');
    expect(JSON.stringify(await backend.readTree())).not.toContain('hunter');
  });

  test.each(['recents', 'notifications', 'quickSettings', 'powerMenu'])(
    'opens %s',
    async (action) => {
      await backend.performGlobalAction(action);
      expect(phone.state.getState().panel).toBe(action);
    },
  );

  test('reports its loss', async () => {
    platform.simulatedAccessibility.setState({ status: 'unbound' });
    await runtime.shell.adb.forgetTransports();
    await runtime.settings.updateSettings({ rootOptIn: false });
    expect(await backend.isAvailable()).toBe(false);
    await expect(backend.readTree()).rejects.toMatchObject({ code: 'BACKEND_DISCONNECTED' });
  });
});

describe('without the resident server', () => {
  test('an idle-state error gives no tree, and never the earlier one', async () => {
    const { backend, platform } = await createBackend('adb', false);
    await backend.readTree();
    platform.simulatedShell.addCommandHandler(({ command }) =>
      command === DUMP_COMMAND ? { stderr: 'ERROR: could not get idle state.' } : undefined,
    );
    expect([await backend.readTree(), await backend.readTree()]).toEqual([null, null]);
  });

  test('a gesture whose connection dropped is not sent again', async () => {
    const { backend, platform } = await createBackend('adb', false);
    platform.simulatedShell.addCommandHandler(() => {
      throw new PlatformError('SHELL_DISCONNECTED', 'The stream closed.');
    });
    const gesture = backend.performGesture([
      { points: [{ x: 1, y: 2 }], startMs: 0, durationMs: 50 },
    ]);
    await expect(gesture).rejects.toMatchObject({ code: 'BACKEND_DISCONNECTED' });
    expect(platform.simulatedShell.commands).toHaveLength(1);
  });

  test('a gesture with two fingers is refused', async () => {
    const { backend } = await createBackend('adb', false);
    const stroke = { points: [{ x: 1, y: 2 }], startMs: 0, durationMs: 300 };
    await expect(backend.performGesture([stroke, stroke])).rejects.toThrow('several fingers');
  });
});

test('a gesture during which the server was lost does not fall back to input', async () => {
  const { backend, platform } = await createBackend('adb');
  jest
    .spyOn(platform.shellScreen, 'sendServerRequest')
    .mockRejectedValue(new PlatformError('SHELL_DISCONNECTED', 'The stream closed.'));
  const gesture = backend.performGesture([
    { points: [{ x: 1, y: 2 }], startMs: 0, durationMs: 50 },
  ]);
  await expect(gesture).rejects.toMatchObject({ code: 'BACKEND_DISCONNECTED' });
  expect(platform.simulatedShell.commands).toEqual([]);
});

describe('a macro on a fixed dump', () => {
  const DUMP = `<hierarchy><node package="com.example" enabled="true" bounds="[0,0][720,1600]">
    <node text="Done" enabled="true" bounds="[100,200][300,260]" /></node></hierarchy>`;

  async function createDumpRuntime() {
    const testRuntime = await createTestRuntime();
    testRuntime.platform.simulatedAccessibility.setState({ status: 'off' });
    testRuntime.platform.simulatedShell.serveUiDump(DUMP);
    await enableAdb(testRuntime);
    return testRuntime;
  }

  test('taps through the input command', async () => {
    const { runAction, platform } = await createDumpRuntime();
    await runAction('tapText', { text: 'Done' });
    expect(platform.simulatedShell.commands.at(-1).command).toBe('input tap 200 230');
  });

  test('keeps polling through two idle-state errors', async () => {
    const { runAction, platform } = await createDumpRuntime();
    const errors = Array(2).fill({ stderr: 'ERROR: could not get idle state.' });
    platform.simulatedShell.addCommandHandler(() => errors.pop());
    await runAction('waitForText', { text: 'Done' });
    expect(errors).toEqual([]);
  });
});
