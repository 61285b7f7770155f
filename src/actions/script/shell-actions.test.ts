import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { systemClock } from '../../../dev/stand-ins/core/clocks';
import { enableAdb, enableRoot } from '../../../test/support/shell-backends';
import { buildStep, createTestRuntime } from '../../../test/support/test-runtime';

let testRuntime;
beforeAll(async () => {
  testRuntime = await createTestRuntime({ clock: systemClock });
});

function runCommand(command, params = {}, inputs = {}) {
  return testRuntime.runAction('runShellCommand', { command, ...params }, inputs);
}

test('a command returns its output, its errors and its exit code', async () => {
  expect(await runCommand('echo out; echo err >&2; exit 3')).toEqual({
    stdout: 'out\n',
    stderr: 'err\n',
    exitCode: 3,
  });
});

test.each(['echo {{text}}', 'echo "{{text}}"', "echo '{{text}}'"])(
  '%s prints the text and runs nothing else',
  async (command) => {
    const { stdout } = await runCommand(command, {}, { text: '$(id); x' });
    expect(stdout).toBe('$(id); x\n');
  },
);

test('adjacent variables stay apart from the text around them', async () => {
  const { stdout } = await runCommand(
    'printf %s a{{first}}{{second}}b',
    {},
    { first: 1, second: 2 },
  );
  expect(stdout).toBe('a12b');
});

test('a command starts in the files directory', async () => {
  writeFileSync(path.join(testRuntime.filesDirectory, 'note.txt'), 'saved');
  expect((await runCommand('cat note.txt')).stdout).toBe('saved');
});

test('the input reaches the command', async () => {
  const { stdout } = await runCommand('sort', { inputText: 'b\na\n', trimsOutput: true });
  expect(stdout).toBe('a\nb');
});

test('with failsOnError an exit code fails the step and shows the error output', async () => {
  await expect(runCommand('echo broken >&2; exit 2', { failsOnError: true })).rejects.toThrow(
    'exit code 2: broken',
  );
});

test('a command that exceeds its timeout fails the step', async () => {
  await expect(runCommand('sleep 20', { timeoutSeconds: 1 })).rejects.toThrow('in time');
});

test('a dry run starts no command', async () => {
  const step = buildStep('runShellCommand', { command: 'touch created' });
  await testRuntime.runSteps([step], { isDry: true });
  expect(existsSync(path.join(testRuntime.filesDirectory, 'created'))).toBe(false);
});

describe.each([
  ['runAdbCommand', enableAdb, 'ADB isn’t connected', 'uid=2000'],
  ['runRootCommand', enableRoot, 'needs root', 'uid=0'],
])('%s', (actionType, enableBackend, message, expectedOutput) => {
  test('fails without its backend', async () => {
    const { runAction } = await createTestRuntime();
    await expect(runAction(actionType, { command: 'id' })).rejects.toThrow(message);
  });

  test('runs as its user', async () => {
    await enableBackend(testRuntime);
    const { stdout } = await testRuntime.runAction(actionType, { command: 'id' });
    expect(stdout).toContain(expectedOutput);
  });
});
