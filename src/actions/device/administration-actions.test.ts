import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { enableRoot } from '../../../test/support/shell-backends';
import { createTestRuntime } from '../../../test/support/test-runtime';
import { PlatformError } from '../../platform/platform-error';
import { administrationActions } from './administration-actions';

const appIdentifier = 'com.example.notes';
let runAction, platform, filesDirectory, system, app;

beforeEach(async () => {
  const testRuntime = await createTestRuntime();
  await enableRoot(testRuntime);
  ({ runAction, platform, filesDirectory } = testRuntime);
  ({ system } = platform.simulatedShell);
  app = system.packages.get(appIdentifier);
  writeFileSync(path.join(filesDirectory, 'notes.apk'), 'PK content');
});

function answerCommand(prefix, result) {
  platform.simulatedShell.addCommandHandler(({ command }) =>
    command.startsWith(prefix) ? result : undefined,
  );
}

test('installApk streams the file to the package manager', async () => {
  const requests = [];
  platform.simulatedShell.addCommandHandler((request) => void requests.push(request));
  await runAction('installApk', { path: 'notes.apk' });
  expect(requests.at(-1)).toMatchObject({
    command: 'pm install -r --user 0 -S 10',
    inputPath: expect.stringMatching(/notes\.apk$/),
  });
});

test('installApk shows why Android refused the file', async () => {
  answerCommand('pm install', { stdout: 'Failure [INSTALL_FAILED_VERSION_DOWNGRADE]\n' });
  await expect(runAction('installApk', { path: 'notes.apk' })).rejects.toThrow('DOWNGRADE');
});

test('uninstallApp asks first by default', async () => {
  await runAction('uninstallApp', { appIdentifier });
  expect(platform.simulatedPhone.state.getState().intents).toMatchObject([
    { action: 'android.intent.action.DELETE', data: `package:${appIdentifier}` },
  ]);
});

test('uninstallApp can remove an app without asking', async () => {
  await runAction('uninstallApp', { appIdentifier, method: 'silent' });
  expect(system.packages.has(appIdentifier)).toBe(false);
});

test('setAppEnabled toggles an app', async () => {
  const toggleApp = () => runAction('setAppEnabled', { appIdentifier, state: 'toggle' });
  expect([await toggleApp(), app.isEnabled, await toggleApp()]).toEqual([false, false, true]);
});

test('setAppPermission grants a permission by its short name', async () => {
  await runAction('setAppPermission', {
    appIdentifier,
    permission: 'custom',
    customName: 'READ_LOGS',
  });
  expect([...app.permissions]).toEqual(['android.permission.READ_LOGS']);
});

test('another user’s grant does not count', async () => {
  const stdout = '    User 0: x\n    User 10: x\n        android.permission.CAMERA: granted=true\n';
  answerCommand('dumpsys', { stdout });
  await expect(
    runAction('setAppPermission', { appIdentifier, permission: 'camera' }),
  ).rejects.toThrow('didn’t change');
});

test('clearAppData clears the app', async () => {
  await runAction('clearAppData', { appIdentifier });
  expect(app.hasData).toBe(false);
});

test.each([
  ['com.tapwren', 'Tapwren itself'],
  ['Notes', 'isn’t a package name'],
  ['com.example.note', 'isn’t installed'],
])('clearAppData refuses %s', async (packageName, message) => {
  await expect(runAction('clearAppData', { appIdentifier: packageName })).rejects.toThrow(message);
});

test.each([
  ['setAppEnabled', 'pm disable-user', { appIdentifier }],
  ['uninstallApp', 'pm uninstall', { appIdentifier, method: 'silent' }],
  ['clearAppData', 'pm clear', { appIdentifier }],
  ['setSystemProperty', 'setprop', { name: 'debug.layout', value: 'true' }],
  ['writeProtectedFile', 'cat /', { path: '/data/note', text: 'new' }],
])('%s fails when the change does not show afterwards', async (actionType, prefix, params) => {
  answerCommand(prefix, {});
  await expect(runAction(actionType, params)).rejects.toThrow('didn’t make the change');
});

test('readLogcat returns the newest matching lines as rows', async () => {
  expect(await runAction('readLogcat', { tag: 'Chat', searchText: 'NETWORK' })).toEqual([
    {
      time: '2027-01-11T08:00:01.500Z',
      level: 'warning',
      tag: 'Chat',
      message: 'Retrying: no network',
      processId: 2210,
    },
  ]);
});

test('readLogcat leaves out lower levels', async () => {
  expect(await runAction('readLogcat', { minLevel: 'error' })).toMatchObject([{ level: 'error' }]);
});

test('a property that was set can be read', async () => {
  await runAction('setSystemProperty', { name: 'debug.note', value: "it's $on" });
  expect(await runAction('getSystemProperty', { name: 'debug.note' })).toBe("it's $on");
});

test('a property that is not set fails the step', async () => {
  await expect(runAction('getSystemProperty', { name: 'debug.none' })).rejects.toThrow('isn’t set');
});

test.each([
  ['rebootDevice', { mode: 'recovery' }, 'reboot recovery'],
  ['shutDownDevice', {}, 'shutdown'],
])('%s asks the power manager', async (actionType, params, expected) => {
  await runAction(actionType, params);
  expect(system.powerRequests).toEqual([expected]);
});

test('losing the shell during a restart is no failure', async () => {
  platform.simulatedShell.addCommandHandler(() => {
    throw new PlatformError('SHELL_DISCONNECTED', 'The shell ended.');
  });
  await expect(runAction('rebootDevice')).resolves.toBeUndefined();
});

test('a protected file can be written, extended and read', async () => {
  const filePath = "/data/it's here.txt";
  await runAction('writeProtectedFile', { path: filePath, text: '$(id)' });
  await runAction('writeProtectedFile', { path: filePath, text: '\nmore', mode: 'append' });
  expect(await runAction('readProtectedFile', { path: filePath })).toBe('$(id)\nmore');
});

test('a missing protected file fails with the reason', async () => {
  await expect(runAction('readProtectedFile', { path: '/none' })).rejects.toThrow('No such file');
});

test('a variable cannot leave the directory of a protected path', async () => {
  await expect(
    runAction('readProtectedFile', { path: '/data/notes/{{name}}' }, { name: '../system/key' }),
  ).rejects.toThrow('full path');
});

test('every privileged action says what to set up when it has no backend', async () => {
  const withoutBackend = await createTestRuntime();
  for (const { type, example } of administrationActions.filter(({ privilege }) => privilege)) {
    writeFileSync(path.join(withoutBackend.filesDirectory, 'notes.apk'), 'PK');
    const params = type === 'installApk' ? { path: 'notes.apk' } : example;
    await expect(withoutBackend.runAction(type, params)).rejects.toThrow(
      'Settings › Screen control',
    );
  }
});
