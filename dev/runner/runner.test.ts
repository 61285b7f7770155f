import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildGraphFromOutline } from '../../src/macro/step-outline';

const directory = mkdtempSync(path.join(tmpdir(), 'tapwren-runner-test-'));
afterAll(() => rmSync(directory, { recursive: true }));

const TAP_STEP = { actionType: 'tapPoint', params: { point: { x: 540, y: 1200 } } };

function runCommand(...args) {
  const { status, stdout } = spawnSync(
    process.execPath,
    [path.join(__dirname, 'launch.mjs'), ...args],
    {
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  return { exitCode: status, ...JSON.parse(stdout) };
}

function writeTestFile(fileName, text) {
  writeFileSync(path.join(directory, fileName), text);
  return path.join(directory, fileName);
}

function runSteps(outlines, ...options) {
  let stepCount = 0;
  const graph = buildGraphFromOutline(outlines, 'macro', () => `step${++stepCount}`);
  const text = JSON.stringify({ schemaVersion: 1, macros: [{ name: 'Test', graph }] });
  return runCommand('run-macro', writeTestFile('macro.json', text), ...options);
}

test('describe-catalog lists the actions with their parameters', () => {
  expect(runCommand('describe-catalog').actions).toContainEqual(
    expect.objectContaining({
      actionType: 'setVariable',
      params: expect.objectContaining({ variableName: expect.anything() }),
    }),
  );
});

test('a successful run prints its variables and exits with 0', () => {
  expect(
    runSteps([{ actionType: 'setVariable', params: { variableName: 'name', value: 'Grüße' } }]),
  ).toMatchObject({
    exitCode: 0,
    status: 'ok',
    variables: { name: 'Grüße' },
    steps: [{ result: 'ok' }],
  });
});

test('--ui-dump taps an element of that screen through ADB', () => {
  const dumpPath = writeTestFile(
    'screen.xml',
    `<hierarchy rotation="0"><node package="com.example" bounds="[0,0][1080,2400]" enabled="true">
      <node text="Start" package="com.example" clickable="true" enabled="true" bounds="[400,1000][600,1200]"/>
    </node></hierarchy>`,
  );
  expect(
    runSteps([{ actionType: 'tapText', params: { text: 'Start' } }], '--ui-dump', dumpPath),
  ).toMatchObject({
    backend: 'adb',
    gestures: [{ type: 'tap', x: 500, y: 1100 }],
  });
});

test('--dry-run performs no gesture', () => {
  expect(runSteps([TAP_STEP], '--dry-run')).toMatchObject({ status: 'ok', gestures: [] });
});

test('--no-backend fails a screen step and exits with 1', () => {
  expect(runSteps([TAP_STEP], '--no-backend')).toMatchObject({
    exitCode: 1,
    error: expect.stringContaining('No execution backend available'),
  });
});

test('a refused file prints the reason and exits with 2', () => {
  expect(
    runCommand('run-macro', writeTestFile('truncated.json', '{"schemaVersion": 1,')),
  ).toMatchObject({
    exitCode: 2,
    error: expect.stringContaining('cut off'),
  });
});
