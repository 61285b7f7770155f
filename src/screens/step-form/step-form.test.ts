import { buildStep, createTestRuntime } from '../../../test/support/test-runtime';
import { formatTypedTime, parseTypedNumber } from '../../components/values/value-editing';
import { compileTemplate } from '../../engine/expressions/template';
import { listMacrosUsingVariable } from '../variables/variable-usage';
import { changeCriteria } from './controls/element-criteria';
import { splitAtMatches } from './controls/pattern-matches';
import { createUniqueName, removeBlankParams } from './step-params';
import { listSampleVariables, readTrialOutcome, startTrial } from './step-trial';
import { formatFieldExpression, moveSelectionOutOfTemplates } from './templates/template-editing';

let runtime;
let saveMacro;
beforeAll(async () => {
  ({ runtime, saveMacro } = await createTestRuntime());
});

describe('typed values', () => {
  test.each([
    ['1,5', 1.5],
    ['-0,125', -0.125],
    ['3.', 3],
    ['1,000', '1,000'],
    ['1,2,3', '1,2,3'],
    ['', ''],
  ])('the number %j is read as %j', (text, expected) => {
    expect(parseTypedNumber(text)).toBe(expected);
  });

  test.each([
    ['730', '7:30'],
    ['0:730', '07:30'],
    ['7:3', '73'],
  ])('the time %j is shown as %j', (text, expected) => {
    expect(formatTypedTime(text)).toBe(expected);
  });
});

describe('templates', () => {
  test.each(['price', 'unit price', '12" size', 'ціна', 'a.b', 'a\\b'])(
    'the inserted column %j reads that column',
    (columnName) => {
      const expression = formatFieldExpression(
        { name: 'rows', type: 'table', fieldNames: [] },
        columnName,
      );
      expect(compileTemplate(`{{${expression}}}`)({ findValue: () => [{ [columnName]: 7 }] })).toBe(
        7,
      );
    },
  );

  test('a caret inside a template moves to its end', () => {
    expect(moveSelectionOutOfTemplates('a {{ b }} c', { start: 5, end: 5 })).toEqual({
      start: 9,
      end: 9,
    });
  });
});

describe('parameters', () => {
  test('a proposed name gets the lowest free number', () => {
    expect(createUniqueName('text', new Set(['text', 'text2']))).toBe('text3');
  });

  test('empty text is kept only where it differs from a text default', () => {
    const definitions = { separator: { defaultValue: ',' }, limit: { defaultValue: 1 } };
    expect(removeBlankParams(definitions, { separator: '', limit: '', outputName: '' })).toEqual({
      separator: '',
    });
  });

  test('editing the criteria of an element keeps an anchor that has no text', () => {
    const anchor = { relation: 'below', criteria: { resourceId: 'title' } };
    expect(changeCriteria({ anchor }, { text: 'OK' })).toEqual({ anchor, text: 'OK' });
  });

  test('a pattern that also matches empty text highlights only its real matches', () => {
    expect(splitAtMatches('\\d*', {}, 'a12')).toEqual([
      { text: 'a', isMatch: false },
      { text: '12', isMatch: true },
    ]);
  });
});

describe('a trial', () => {
  async function tryStep(actionType, params) {
    const action = runtime.registry.get(actionType);
    const variables = listSampleVariables(action, params, [], (name) => name === 'total');
    const samples = Object.fromEntries(
      variables.map(({ name, initialValue }) => [name, initialValue]),
    );
    const macro = await saveMacro([]);
    const request = { macro, action, params, samples, isDry: true };
    return readTrialOutcome(await startTrial(runtime, request).result, request);
  }

  test('has samples for the fields of loop and trigger', async () => {
    const { changedVariables } = await tryStep('setVariable', {
      variableName: 'line',
      value: '{{loop.index + 1}} {{"loop"}}: {{trigger.text}}',
    });
    expect(changedVariables).toEqual({ line: '2 loop: Order 42 is ready' });
  });

  test('has a number as the sample of a variable that is compared by size', async () => {
    const conditions = [{ leftOperand: '{{price}}', operator: 'greaterThan', rightOperand: '3' }];
    expect(await tryStep('evaluateCondition', { conditions })).toMatchObject({ output: true });
  });

  test('gives the result of a condition', async () => {
    const conditions = [{ leftOperand: '2', operator: 'greaterThan', rightOperand: '3' }];
    expect(await tryStep('evaluateCondition', { conditions })).toMatchObject({
      status: 'ok',
      output: false,
    });
  });

  test('reports a failure that the step would ignore in a run', async () => {
    const params = { variableName: 'x', value: '{{1 / 0}}', onError: 'continue' };
    expect((await tryStep('setVariable', params)).status).toBe('failed');
  });

  test('that is dry leaves the globals unchanged', async () => {
    runtime.globals.store.setValue('total', 5);
    await tryStep('incrementVariable', { variableName: 'total' });
    expect(runtime.globals.store.findValue('total')).toBe(5);
  });
});

test.each([
  ['reads it', buildStep('writeLog', { message: '{{total + 1}}' }), 1],
  ['writes it', buildStep('setVariable', { variableName: 'total', value: 1 }), 1],
  ['is unknown and reads it', buildStep('futureAction', { text: '{{total}}' }), 1],
  ['only has the word in its text', buildStep('writeLog', { message: 'total {{row.total}}' }), 0],
])(
  'the usage of a variable is counted for a step that %s',
  async (_description, step, expectedCount) => {
    const macro = await saveMacro([step]);
    expect(listMacrosUsingVariable('total', [macro], [], runtime.registry)).toHaveLength(
      expectedCount,
    );
  },
);
