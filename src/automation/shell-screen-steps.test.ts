import { enableAdb } from '../../test/support/shell-backends';
import { buildStep, createTestRuntime } from '../../test/support/test-runtime';
import { PlatformError } from '../platform/platform-error';
import { AppControl } from './app-control';

describe.each([
  ['the resident server', true],
  ['input and uiautomator', false],
])('with accessibility switched on but not bound, ADB with %s', (_title, canStartUiServer) => {
  let app;
  let phone;

  beforeAll(async () => {
    app = await createTestRuntime();
    phone = app.platform.simulatedPhone;
    app.platform.simulatedShell.conditions.setState({ canStartUiServer });
    app.platform.simulatedAccessibility.setState({ status: 'unbound' });
    await enableAdb(app);
  });

  beforeEach(() => {
    phone.reset();
    phone.launchApp('com.example.signup');
  });

  test('runs the step', async () => {
    const { run } = await app.runSteps([buildStep('tapText', { text: 'I accept the terms' })]);
    expect(run).toMatchObject({ status: 'ok', backend: 'adb' });
  });

  test.each([
    ['append', 'Ada Grüße Привет 😀'],
    ['replace', 'Grüße Привет 😀'],
  ])('can %s any Unicode text', async (mode, expected) => {
    phone.state.setState({ values: { name: 'Ada ' } });
    await app.runAction('setElementText', { element: 'Name', text: 'Grüße Привет 😀', mode });
    expect(phone.state.getState().values.name).toBe(expected);
  });

  test('unlocks with the PIN', async () => {
    phone.state.setState({ isOn: false, isLocked: true, pin: '4821' });
    await app.runAction('unlockScreen', { pin: '4821' });
    expect(phone.state.getState().isLocked).toBe(false);
  });

  test('tries a wrong PIN once', async () => {
    phone.state.setState({ isLocked: true, pin: '4821' });
    await expect(app.runAction('unlockScreen', { pin: '1111' })).rejects.toThrow('only once');
    expect(phone.state.getState().pressedKeyCodes).toEqual([8, 8, 8, 8, 66]);
  });

  test('force stops an app', async () => {
    app.platform.simulatedShell.addCommandHandler(({ command }) =>
      command.startsWith('am ') ? {} : undefined,
    );
    await app.runAction('closeApp', { appIdentifier: 'Sign up' });
    expect(app.platform.simulatedShell.commands.pop().command).toBe(
      'am force-stop com.example.signup',
    );
  });
});

test('a start that Android blocks in the background goes through the shell', async () => {
  const apps = {
    sendIntent: () => Promise.reject(new PlatformError('BACKGROUND_START_BLOCKED', '')),
  };
  const runScript = jest.fn(async () => ({ stdout: '', stderr: '', exitCode: 0 }));
  const control = new AppControl(apps, { isAvailable: async () => true, runScript });
  await control.sendIntent({ target: 'activity', data: 'https://example.com/?a=1&b=$(id)' });
  expect(runScript).toHaveBeenCalledWith(
    "am start -d 'https://example.com/?a=1&b=$(id)' -f 268435456",
  );
});

// Up to Android 15 a dump has no hint attribute, and an empty field's hint is its text.
test.each(['append', 'replace'])(
  '%s ignores a hint that a dump reports as the text',
  async (mode) => {
    const app = await createTestRuntime();
    const { simulatedPhone: phone, simulatedShell, simulatedAccessibility } = app.platform;
    simulatedShell.conditions.setState({ canStartUiServer: false });
    simulatedAccessibility.setState({ status: 'off' });
    await enableAdb(app);
    const backend = app.runtime.shell.screenBackends.adb;
    const readTree = backend.readTree.bind(backend);
    jest.spyOn(backend, 'readTree').mockImplementation(async () => {
      const tree = await readTree();
      return {
        ...tree,
        nodes: tree.nodes.map((node) => ({ ...node, text: node.text || node.hint, hint: '' })),
      };
    });
    phone.launchApp('com.example.signup');
    await app.runAction('setElementText', { element: 'Your name', text: 'Grüße 😀', mode });
    expect(phone.state.getState().values.name).toBe('Grüße 😀');
  },
);

test('a wait continues on ADB when the accessibility service is lost during it', async () => {
  const app = await createTestRuntime();
  const { simulatedPhone: phone, simulatedAccessibility } = app.platform;
  await enableAdb(app);
  jest.spyOn(app.platform.accessibility, 'readTree').mockImplementationOnce(async () => {
    simulatedAccessibility.setState({ status: 'unbound' });
    phone.launchApp('com.example.clock');
    return null;
  });
  const { run } = await app.runSteps([buildStep('tapText', { text: 'Start' })]);
  expect([run.backend, phone.state.getState().values.isTimerRunning]).toEqual(['adb', true]);
});
