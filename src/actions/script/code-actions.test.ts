import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildStep, createTestRuntime } from '../../../test/support/test-runtime';
import { listScriptVariables } from '../../script/script-variables';

jest.setTimeout(60_000);

let app;
beforeAll(async () => {
  app = await createTestRuntime();
});

function runCode(actionType, code, inputs = {}, params = {}) {
  const step = buildStep(actionType, { code, outputName: 'output', ...params });
  return app.runSteps([step], { inputs });
}

describe.each([
  {
    type: 'runJavaScript',
    update: 'variables.items.push(variables.text); variables.count = 2; return "{{text}}"',
    print: 'console.log("a", 1)',
    failure: 'variables.count = 2;\n\nmissing()',
    recursion: 'function f() { f() } f()',
    endlessLoop: 'print("started"); while (true) {}',
  },
  {
    type: 'runPython',
    update:
      'variables["items"].append(variables["text"]); variables["count"] = 2; result = "{{text}}"',
    print: 'print("a", 1)',
    failure: 'variables["count"] = 2\n\nmissing()',
    recursion: 'def f(): f()\nf()',
    endlessLoop: 'print("started")\nwhile True: pass',
  },
])('$type', ({ type, update, print, failure, recursion, endlessLoop }) => {
  test('reads and writes variables as data', async () => {
    const text = '"); ї\n\\';
    const { variables } = await runCode(type, update, { items: ['007'], text });
    expect(variables).toEqual({ items: ['007', text], text, count: 2, output: '{{text}}' });
  });

  test('logs printed output', async () => {
    expect((await runCode(type, print)).log.entries[0].message).toBe('a 1');
  });

  test('names the line of an error', async () => {
    expect((await runCode(type, failure)).run.message).toMatch(/^Line 3: .*missing/);
  });

  test('changes no variable when it fails', async () => {
    expect((await runCode(type, failure, { count: 1 })).variables.count).toBe(1);
  });

  test('fails on deep recursion', async () => {
    expect((await runCode(type, recursion)).run.message).toMatch(/stack|recursion/i);
  });

  test('ends an endless loop and keeps its output', async () => {
    const { log } = await runCode(type, endlessLoop, {}, { timeoutSeconds: 1 });
    expect(log.entries[0].message).toMatch(/^started\s+The script was stopped after 1 s/);
  });
});

test('a memory blow-up ends with an error', async () => {
  const code = 'const a = []; while (true) a.push(new ArrayBuffer(2e7))';
  expect((await runCode('runJavaScript', code)).run.message).toContain('too much memory');
});

test('Stop ends a catastrophic pattern, and the next script runs', async () => {
  const code = '/^(a+)+$/.test("a".repeat(60) + "b")';
  const macro = await app.saveMacro([buildStep('runJavaScript', { code, timeoutSeconds: 600 })]);
  const { runId, result } = app.runtime.runs.startRun({ macro });
  await new Promise((resolve) => setTimeout(resolve, 300));
  await app.runtime.runs.stopRun(runId);
  expect((await result).run.status).toBe('stopped');
  expect(await app.runAction('runJavaScript', { code: 'return 1' })).toBe(1);
});

test('a script reads a variable whose name it computes', async () => {
  const code = 'return variables["a" + 1]';
  expect(await app.runAction('runJavaScript', { code }, { a1: 5 })).toBe(5);
});

test('a script deletes a variable', async () => {
  const { variables } = await runCode('runJavaScript', 'delete variables.old', { old: 1 });
  expect(variables).not.toHaveProperty('old');
});

test('a script cannot list the secrets of a run', async () => {
  await app.runtime.secrets.setSecret('token', 'abcdef123');
  const inputs = { size: '{{length(secret.token)}}' };
  const { variables } = await runCode('runJavaScript', 'return variables', {}, { inputs });
  expect(JSON.stringify(variables.output)).not.toContain('abcdef123');
  expect(variables.output.size).toBe(9);
});

test('an invalid variable name fails before any variable changes', async () => {
  const code = 'variables.a = 1; variables["b c"] = 2';
  const { run, variables } = await runCode('runJavaScript', code);
  expect([run.status, variables]).toEqual(['failed', {}]);
});

test('the editor learns which variables a script assigns', () => {
  const code = 'variables.a = variables.b == 1; variables["c"] ??= 2';
  expect(listScriptVariables(code, 'javascript').assignedNames).toEqual(['a', 'c']);
});

test('runScriptFile runs a file by its extension', async () => {
  writeFileSync(path.join(app.filesDirectory, 'sum.js'), '\uFEFFreturn variables.a + 1;\r\n');
  expect(await app.runAction('runScriptFile', { path: 'sum.js' }, { a: 1 })).toBe(2);
});

test('runScriptFile asks for the language of another extension', async () => {
  await expect(app.runAction('runScriptFile', { path: 'a.txt' })).rejects.toThrow('its language');
});

test('renderTemplate substitutes once', async () => {
  const params = { template: 'Hi {{name}}\nBye' };
  expect(await app.runAction('renderTemplate', params, { name: '{{x}}' })).toBe('Hi {{x}}\nBye');
});
