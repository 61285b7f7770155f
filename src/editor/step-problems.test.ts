import { buildStep, createTestRuntime } from '../../test/support/test-runtime';
import { buildLog, buildLoop, buildSet, buildTree } from '../../test/support/step-trees';
import { getStepEntries, START_POINT } from './step-entries';
import { activateLanguage } from '../i18n/languages';
import { findProblems } from './step-problems';
import { listScopeVariables } from './step-scope';
import { disconnectSteps } from './tree-edits';

let registry;
beforeAll(async () => {
  ({ registry } = (await createTestRuntime()).runtime);
});

describe('problems', () => {
  const environment = {
    storedNames: new Set(['total']),
    missingPermissions: new Set(['camera']),
    hasScreenBackend: false,
    hasShell: false,
    hasRoot: false,
  };
  const listMessages = (tree, actions = registry) =>
    [...findProblems(tree, actions, environment).values()].flat().map(({ message }) => message);

  test.each([
    ['an empty required parameter', [buildStep('setVariable')], 'Fill this in'],
    ['a variable that is set later', [buildLog('{{count}}'), buildSet('count')], 'sets “count”'],
    [
      'a variable of a disabled step',
      [{ ...buildSet('count'), disabled: true }, buildLog('{{count}}')],
      'sets “count”',
    ],
    ['a loop value outside a loop', [buildLog('{{loop.index}}')], 'sets “loop”'],
    ['a missing secret', [buildLog('{{secret.pin}}')], 'secret “pin”'],
    ['a break outside a loop', [buildStep('breakLoop')], 'only inside a loop'],
    ['a case outside its switch', [buildStep('matchCase')], 'only directly inside'],
    ['an unknown action', [buildStep('futureAction')], 'Update Tapwren'],
  ])('%s is flagged', (_name, outlines, message) => {
    expect(listMessages(buildTree(...outlines))).toContainEqual(expect.stringContaining(message));
  });

  test.each([
    ['an earlier variable', [buildSet('count'), buildLog('{{count}}')]],
    ['a global variable', [buildLog('{{total}}')]],
    ['a loop value in its loop', [buildLoop(buildLog('{{loop.index}}'), buildStep('breakLoop'))]],
    [
      'the error in a catch block',
      [buildStep('catchError', {}, { else: [buildLog('{{error.message}}')] })],
    ],
    ['a disabled step', [{ ...buildLog('{{count}}'), disabled: true }]],
  ])('%s is not flagged', (_name, outlines) => {
    expect(listMessages(buildTree(...outlines))).toEqual([]);
  });

  test.each([
    [{ permissions: ['camera'] }, 'Allow “Camera” first'],
    [{ effects: ['screen'] }, 'Set up screen control first'],
    [{ privilege: 'shell' }, 'Needs ADB or root'],
    [{ privilege: 'root' }, 'Needs root'],
  ])('an action with %j says what it lacks', (traits, message) => {
    const actions = new Map([['writeLog', { ...registry.get('writeLog'), ...traits }]]);
    expect(listMessages(buildTree(buildLog()), actions)).toEqual([message]);
  });

  test('a problem follows a change of the language', async () => {
    const tree = buildTree(buildStep('setVariable'));
    const englishMessages = listMessages(tree);
    await activateLanguage('de');
    const germanMessages = listMessages(tree);
    await activateLanguage('en');
    expect(germanMessages).not.toContain(englishMessages[0]);
  });

  test('a disconnected step is flagged', () => {
    expect(listMessages(disconnectSteps(buildTree(buildLog()), START_POINT))).toEqual([
      expect.stringContaining('Does not run'),
    ]);
  });

  test('a form is offered the earlier variables and the values of the enclosing loop', () => {
    const tree = buildTree(buildSet('before'), buildLoop(buildLog()), buildSet('after'));
    const variables = listScopeVariables(tree, getStepEntries(tree).get('3'), registry);
    expect(variables.map(({ name }) => name)).toEqual(['before', 'loop', 'trigger']);
  });
});
