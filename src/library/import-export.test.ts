import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { buildStep, createTestRuntime } from '../../test/support/test-runtime';
import { defineChoiceParam } from '../actions/params/choice-params';
import { defineRowsParam } from '../actions/params/row-params';
import { defineSecretParam } from '../actions/params/text-params';
import { createTable, getDeclaredColumnNames } from '../macro/values/table';
import { listCapabilities } from './macro-capabilities';

let testRuntime;
let runtime;

beforeEach(async () => {
  testRuntime = await createTestRuntime();
  runtime = testRuntime.runtime;
});

async function importText(text, target = runtime) {
  const plan = await target.library.planImport(text);
  await target.library.applyImport(plan);
  return plan;
}

async function exportSteps(outlines, name = undefined) {
  return runtime.library.exportMacro((await testRuntime.saveMacro(outlines, name)).id);
}

function registerAction(type, fields) {
  runtime.registry.set(type, { ...runtime.registry.get('writeLog'), type, ...fields });
}

function saveTrigger(macroId, config) {
  const trigger = {
    id: runtime.createId(),
    macroId,
    type: 'webhook',
    config,
    enabled: true,
    lastFiredAt: null,
  };
  return runtime.triggerRepository.saveTrigger(trigger);
}

/** Replaces ids with list indexes. */
function normalizeGraph({ entryStepId, steps }) {
  const getIndex = (stepId) => steps.findIndex(({ id }) => id === stepId);
  return {
    entryIndex: getIndex(entryStepId),
    steps: steps.map(({ id, macroId, nextIds, ...fields }) => ({
      ...fields,
      nextIndexes: nextIds.map(getIndex),
    })),
  };
}

test('export then import preserves any graph', async () => {
  const { outlines } = fc.letrec((tie) => ({
    outlines: fc.array(tie('outline'), { maxLength: 3 }),
    outline: fc.record({
      actionType: fc.constantFrom('writeLog', 'evaluateCondition', 'repeatSteps'),
      params: fc.record({
        message: fc.string({ unit: 'grapheme' }),
        extra: fc.jsonValue({ maxDepth: 2 }).map((value) => JSON.parse(JSON.stringify(value))),
      }),
      disabled: fc.boolean(),
      breakpoint: fc.boolean(),
      blocks: fc.oneof(
        { maxDepth: 2 },
        fc.constant({}),
        fc.record({ then: tie('outlines'), else: tie('outlines'), loop: tie('outlines') }),
      ),
    }),
  }));
  await fc.assert(
    fc.asyncProperty(outlines, async (steps) => {
      const macro = await testRuntime.saveMacro(steps);
      const { macros } = await importText((await runtime.library.exportMacro(macro.id)).text);
      const imported = await runtime.macroRepository.findMacro(macros[0].macro.id);
      expect(normalizeGraph(imported.graph)).toEqual(normalizeGraph(macro.graph));
    }),
    { seed: 9, numRuns: 40 },
  );
});

describe('import', () => {
  test('macros and triggers arrive disabled and with new ids', async () => {
    const original = await testRuntime.saveMacro([buildStep('writeLog', { message: 'a' })]);
    await saveTrigger(original.id, {});
    const { macros } = await importText((await runtime.library.exportMacro(original.id)).text);
    const imported = await runtime.macroRepository.findMacro(macros[0].macro.id);
    expect(imported.enabled).toBe(false);
    expect(imported.graph.entryStepId).not.toBe(original.graph.entryStepId);
    expect(await runtime.triggerRepository.listTriggers(imported.id)).toMatchObject([
      { enabled: false },
    ]);
  });

  test('a name clash numbers the new macro within the length limit', async () => {
    const name = 'x'.repeat(80);
    const { text } = await exportSteps([], name);
    await importText(text);
    await importText(text);
    const names = (await runtime.macroRepository.listSummaries()).map((macro) => macro.name);
    expect(names).toEqual([`${'x'.repeat(76)} (2)`, `${'x'.repeat(76)} (3)`, name]);
  });

  test.each([
    ['id', ({ id, name }) => ({ id, name })],
    ['name', ({ name }) => name],
  ])(
    'a macro called by %s is exported too, and the caller uses its copy',
    async (_form, buildReference) => {
      const callee = await testRuntime.saveMacro(
        [buildStep('returnValue', { value: 7 })],
        'Callee',
      );
      const { text } = await exportSteps([
        buildStep('runMacro', { macro: buildReference(callee), outputName: 'result' }),
      ]);
      const { macros } = await importText(text);
      await runtime.deleteMacro(callee.id);
      const { result } = await runtime.library.startMacro(macros[0].macro.id);
      expect((await result).variables.result).toBe(7);
    },
  );

  test('an unknown action becomes a disabled step that keeps its parameters', async () => {
    const { macros } = await importText(
      (await exportSteps([buildStep('teleport', { to: ['Mars'] })])).text,
    );
    const { text } = await runtime.library.exportMacro(macros[0].macro.id);
    expect(macros[0].warnings).toContainEqual(expect.stringContaining('no action “teleport”'));
    expect(JSON.parse(text).macros[0].graph.steps).toMatchObject([
      { actionType: 'teleport', params: { to: ['Mars'] }, disabled: true },
    ]);
  });

  test('credential aliases are dropped', async () => {
    const steps = [{ id: 'a', actionType: 'writeLog', params: { credentialAlias: 'mail' } }];
    const { macros } = await importText(
      JSON.stringify({ schemaVersion: 1, macros: [{ name: 'A', graph: { steps } }] }),
    );
    expect(macros[0].macro.graph.steps[0].params).toEqual({});
  });

  test('a defect in the second macro imports nothing', async () => {
    const macros = [
      { name: 'Valid', graph: { steps: [] } },
      { name: 'Damaged', graph: { entryStepId: 'a', steps: [] } },
    ];
    await expect(importText(JSON.stringify({ schemaVersion: 1, macros }))).rejects.toThrow(
      '“Damaged”',
    );
    expect(await runtime.macroRepository.listSummaries()).toEqual([]);
  });
});

describe('backup', () => {
  test('a restored table keeps its columns', async () => {
    runtime.globals.store.setValue('rows', createTable(['b', 'a'], []));
    const { runtime: target } = await createTestRuntime();
    await importText((await runtime.library.exportBackup()).text, target);
    expect(getDeclaredColumnNames(target.globals.store.findValue('rows'))).toEqual(['b', 'a']);
  });

  test('a restore keeps the value of an existing global', async () => {
    runtime.globals.store.setValue('count', 1);
    const { text } = await runtime.library.exportBackup();
    runtime.globals.store.setValue('count', 2);
    await importText(text);
    expect(runtime.globals.store.findValue('count')).toBe(2);
  });

  test('exportMacroBackup writes a file that imports', async () => {
    const writtenPath = await testRuntime.runAction('exportMacroBackup');
    const text = readFileSync(path.join(testRuntime.filesDirectory, writtenPath), 'utf8');
    expect((await importText(text)).macros).toHaveLength(1);
  });

  test('exportMacroBackup keeps an earlier backup by default', async () => {
    const firstPath = await testRuntime.runAction('exportMacroBackup');
    expect(await testRuntime.runAction('exportMacroBackup')).not.toBe(firstPath);
  });

  test('exportMacroBackup fails outside the allowed directories', async () => {
    await expect(testRuntime.runAction('exportMacroBackup', { path: '../a.json' })).rejects.toThrow(
      '..',
    );
  });
});

describe('no secret is exported', () => {
  test.each([
    ['a secret parameter', [buildStep('signIn', { code: 'hunter2' })]],
    ['a secret cell of a row', [buildStep('signIn', { accounts: [{ code: 'hunter2' }] })]],
    [
      'a header row',
      [buildStep('sendHttpRequest', { headers: [{ key: 'X-API-Key', value: 'hunter2' }] })],
    ],
    ['a header object', [buildStep('sendHttpRequest', { headers: { Cookie: 'id=hunter2' } })]],
    ['a URL', [buildStep('sendHttpRequest', { url: 'https://example.com/?apikey=hunter2' })]],
    ['an unknown action', [buildStep('teleport', { password: 'hunter2' })]],
    ['a variable', [buildStep('setVariable', { variableName: 'botToken', value: 'hunter2' })]],
    [
      'a password field',
      [buildStep('typeText', { text: 'hunter2', element: { alternatives: [{ text: 'Пароль' }] } })],
    ],
    [
      'a tapped password field',
      [buildStep('tapText', { text: 'Password' }), buildStep('typeText', { text: 'hunter2' })],
    ],
  ])('from %s', async (_location, outlines) => {
    const code = defineSecretParam();
    registerAction('signIn', { params: { code, accounts: defineRowsParam({ fields: { code } }) } });
    const { text, redactedNames } = await exportSteps(outlines, 'Login');
    expect(text).not.toContain('hunter2');
    expect(redactedNames).toEqual(['Login']);
  });

  test('from a trigger, which loses the field', async () => {
    const macro = await testRuntime.saveMacro([]);
    await saveTrigger(macro.id, { token: 'hunter2', method: 'POST' });
    const { text } = await runtime.library.exportMacro(macro.id);
    expect(JSON.parse(text).macros[0].triggers[0].config).toEqual({ method: 'POST' });
  });

  test('from a global variable', async () => {
    runtime.globals.store.setValue('apiKey', 'hunter2');
    expect((await runtime.library.exportBackup()).text).not.toContain('hunter2');
  });

  test('but a choice that is named like a credential is kept', async () => {
    registerAction('signIn', { params: { auth: defineChoiceParam({ options: ['basic'] }) } });
    expect((await exportSteps([buildStep('signIn', { auth: 'basic' })])).redactedNames).toEqual([]);
  });

  test('but a reference to a saved secret is kept', async () => {
    const headers = [{ key: 'Authorization', value: 'Bearer {{secret.mail}}' }];
    const { text } = await exportSteps([buildStep('sendHttpRequest', { headers })]);
    expect(text).toContain('Bearer {{secret.mail}}');
  });
});

describe('the review', () => {
  async function listStepCapabilities(traits, params = {}) {
    registerAction('probe', traits);
    return listCapabilities(
      runtime.registry,
      await testRuntime.saveMacro([buildStep('probe', params)]),
    );
  }

  test.each([
    ['root', { effects: ['rootShell'] }],
    ['shell', { privilege: 'shell' }],
    ['sms', { permissions: ['sendSms'] }],
    ['runsCode', { risks: ['runsCode'] }],
    ['device', { effects: ['effectOfALaterVersion'] }],
  ])('lists %s for %j', async (type, traits) => {
    expect(await listStepCapabilities(traits)).toContainEqual(expect.objectContaining({ type }));
  });

  test.each([
    ['https://bank.example@other.example/a', 'other.example'],
    ['other.example/a', 'other.example'],
    ['https://bank.example{{suffix}}/a', 'addresses chosen while it runs'],
    ['{{address}}?next=https://bank.example', 'addresses chosen while it runs'],
  ])('names the real host of %s', async (url, host) => {
    const capabilities = await listStepCapabilities(
      { category: 'http', effects: ['http'] },
      { url },
    );
    expect(capabilities).toEqual([{ type: 'network', details: [host] }]);
  });

  test('lists the screen for a step that only waits for text', async () => {
    const macro = await testRuntime.saveMacro([buildStep('waitForText', { text: 'Done' })]);
    expect(listCapabilities(runtime.registry, macro)).toMatchObject([{ type: 'screen' }]);
  });

  test('names the secrets that a step reads', async () => {
    expect(await listStepCapabilities({}, { message: 'a {{secret.bank}}' })).toEqual([
      { type: 'secrets', details: ['bank'] },
    ]);
  });
});

test('a duplicate is disabled and has its own name', async () => {
  const macro = await testRuntime.saveMacro([buildStep('writeLog', { message: 'a' })], 'Daily');
  const { id } = await runtime.library.duplicateMacro(macro.id);
  expect(await runtime.macroRepository.findSummary(id)).toMatchObject({
    name: 'Daily (2)',
    enabled: false,
    stepCount: 1,
  });
});
