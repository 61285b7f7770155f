import fc from 'fast-check';
import { buildStep, createTestRuntime } from '../../test/support/test-runtime';
import { UserError } from '../i18n/user-error';
import { LIMITS } from '../macro/limits';
import { createEmptyMacro, createStep } from '../macro/macro';
import { buildGraphFromOutline } from '../macro/step-outline';
import { buildStepGraph, buildStepTree } from '../macro/step-tree';
import { cullLayout, doRectsIntersect, layOutCanvas } from './canvas-layout';
import { VariableTracker } from './debug-snapshot';
import { EditorStorage } from './editor-storage';
import { createEditorStore, hasUnsavedChanges } from './editor-store';
import { buildListModel, findAdjacentPoints } from './list-rows';
import { getPointAfter, getStepEntries, START_POINT } from './step-entries';
import { clearPositions, clearStalePositions, storePositions } from './step-positions';
import { findProblems } from './step-problems';
import { listScopeVariables } from './step-scope';
import {
  cloneNodes,
  connectSteps,
  disconnectSteps,
  insertNodes,
  listOutermostNodes,
  moveSteps,
  removeSteps,
  updateSteps,
  wrapSteps,
} from './tree-edits';

let testRuntime;
let registry;
beforeAll(async () => {
  testRuntime = await createTestRuntime();
  registry = testRuntime.runtime.registry;
});

const buildLog = (message = 'text', blocks = {}) => buildStep('writeLog', { message }, blocks);
const buildLoop = (...steps) => buildStep('repeatSteps', {}, { loop: steps });
const buildSet = (variableName, value = '1') => buildStep('setVariable', { variableName, value });

/** The ids are the step numbers: '1', '2' and so on. */
function buildTree(...outlines) {
  let stepCount = 0;
  return buildStepTree(buildGraphFromOutline(outlines, 'macro', () => String(++stepCount)));
}

/** Each id is indented by one dot for each enclosing block. */
function listIds(tree) {
  return [...getStepEntries(tree).values()].map(({ step, depth }) => '.'.repeat(depth) + step.id);
}

function createNode(id, actionType = 'writeLog') {
  return { step: createStep({ id, macroId: 'macro', actionType, params: {} }), blocks: {} };
}

describe('tree edits', () => {
  const tree = buildTree(buildLog(), buildLoop(buildLog()), buildLog());
  const loopStart = { anchorId: '2', branch: 'loop' };

  test.each([
    ['into a block', ['4'], loopStart, ['1', '2', '.4', '.3']],
    ['out of a block', ['3'], START_POINT, ['3', '1', '2', '4']],
    ['with their blocks', ['2'], getPointAfter('4'), ['1', '4', '2', '.3']],
    ['to a point after one of them', ['1', '4'], getPointAfter('4'), ['2', '.3', '1', '4']],
  ])('steps move %s', (_name, stepIds, point, expected) => {
    expect(listIds(moveSteps(tree, stepIds, point))).toEqual(expected);
  });

  test('a block cannot move into itself', () => {
    expect(() => moveSteps(tree, ['2'], getPointAfter('3'))).toThrow('cannot move into itself');
  });

  test('a wrapper takes the position of the first wrapped step', () => {
    const wrapper = createNode('w', 'repeatSteps').step;
    expect(listIds(wrapSteps(tree, ['4', '2'], wrapper, 'loop'))).toEqual([
      '1',
      'w',
      '.2',
      '..3',
      '.4',
    ]);
  });

  test('an insertion past the step limit is refused', () => {
    const nodes = Array.from({ length: LIMITS.stepCount }, (_item, index) =>
      createNode(`n${index}`),
    );
    expect(() => insertNodes(tree, START_POINT, nodes)).toThrow(/up to 5,?000 steps/);
  });

  test('a detached sequence is connected in front of the steps that follow the outlet', () => {
    const detachedTree = disconnectSteps(tree, getPointAfter('2'));
    expect(listIds(connectSteps(detachedTree, loopStart, '4'))).toEqual(['1', '2', '.4', '.3']);
  });

  test.each([
    ['to the same step', '1', '1', 'lead to itself'],
    ['to an earlier step', '3', '1', 'back to an earlier one'],
    ['to a step that has a predecessor', '1', '4', 'Only one connection'],
    ['that exists', '1', '2', 'already connected'],
  ])('a connection %s is refused with its reason', (_name, sourceId, targetId, reason) => {
    expect(() => connectSteps(tree, getPointAfter(sourceId), targetId)).toThrow(reason);
  });

  test('the point above a step that follows a block is the end of that block', () => {
    const { dropTargets } = buildListModel(tree, registry);
    const { above } = findAdjacentPoints(tree, dropTargets, getStepEntries(tree).get('4'));
    expect(above).toEqual(getPointAfter('3'));
  });

  test('a collapsed block has no rows', () => {
    const { rows } = buildListModel(tree, registry, new Set(['2']));
    expect(rows.map(({ key }) => key)).toEqual(['step:1', 'step:2', 'step:4', 'macroEnd']);
  });
});

describe('any sequence of edits', () => {
  const PROPERTY_OPTIONS = { seed: 6, numRuns: 150 };
  const ACTION_TYPES = ['writeLog', 'evaluateCondition', 'repeatSteps', 'catchError'];
  let idCount = 0;
  const createId = () => `id${++idCount}`;
  const getCurrentPositions = (tree) =>
    new Map(layOutCanvas(tree, registry).nodes.map((node) => [node.step.id, node]));
  const LIST_EDITS = {
    insert: (tree, { point, number }) =>
      insertNodes(tree, point, [createNode(createId(), ACTION_TYPES[number % 4])]),
    move: (tree, { stepIds, point }) => moveSteps(tree, stepIds, point),
    wrap: (tree, { stepIds }) =>
      wrapSteps(tree, stepIds, createNode(createId(), 'repeatSteps').step, 'loop'),
    duplicate: (tree, { stepIds, point }) =>
      insertNodes(tree, point, cloneNodes(listOutermostNodes(tree, stepIds), 'macro', createId)),
    remove: (tree, { stepIds }) => removeSteps(tree, stepIds.slice(0, 1)),
    disable: (tree, { stepIds }) => updateSteps(tree, stepIds, { disabled: true }),
    addErrorBlock: (tree, { stepIds }) =>
      updateSteps(tree, stepIds, { params: { onError: 'else' } }),
  };
  const EDITS = {
    ...LIST_EDITS,
    disconnect: (tree, { point }) => disconnectSteps(tree, point),
    connect: (tree, { point, stepIds }) =>
      connectSteps(tree, point, tree.detachedSequences[0]?.[0].step.id ?? stepIds[0] ?? 'absent'),
    drag: (tree, { stepIds, number }) =>
      storePositions(tree, getCurrentPositions(tree).set(stepIds[0], { x: number, y: -number })),
    tidy: (tree) => clearPositions(tree),
  };

  function generateEdits(names) {
    const edit = fc.record({
      name: fc.constantFrom('insert', 'insert', ...names),
      number: fc.nat(999),
      indices: fc.array(fc.nat(999), { minLength: 1, maxLength: 3 }),
    });
    return fc.array(edit, { maxLength: 25, size: 'max' });
  }

  function applyEdit(tree, { name, number, indices }) {
    const ids = [...getStepEntries(tree).keys()];
    const { dropTargets } = buildListModel(tree, registry);
    const stepIds = ids.length === 0 ? [] : indices.map((index) => ids[index % ids.length]);
    try {
      return EDITS[name](tree, {
        stepIds,
        number,
        point: dropTargets[number % dropTargets.length].point,
      });
    } catch (error) {
      if (error instanceof UserError) {
        return tree;
      }
      throw error;
    }
  }

  test('keeps a valid graph with the same steps', () => {
    fc.assert(
      fc.property(generateEdits(Object.keys(EDITS)), (edits) => {
        const tree = edits.reduce(applyEdit, buildTree());
        expect(listIds(buildStepTree(buildStepGraph(tree)))).toEqual(listIds(tree));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('loses no step unless it removes one', () => {
    const names = Object.keys(EDITS).filter((name) => name !== 'remove');
    fc.assert(
      fc.property(generateEdits(names), (edits) => {
        let tree = buildTree();
        for (const edit of edits) {
          const previousIds = [...getStepEntries(tree).keys()];
          tree = applyEdit(tree, edit);
          expect(previousIds.filter((id) => !getStepEntries(tree).has(id))).toEqual([]);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('is undone and redone exactly', () => {
    fc.assert(
      fc.property(generateEdits(Object.keys(EDITS)), (edits) => {
        const graph = buildStepGraph(buildTree(buildLog(), buildLoop(buildLog())));
        const { getState } = createEditorStore(
          { ...createEmptyMacro('macro', 'Name', 0), graph },
          false,
        );
        const serializeGraph = () => JSON.stringify(buildStepGraph(getState().document.tree));
        const initialJson = serializeGraph();
        edits.forEach((edit) =>
          getState().updateDocument({ tree: applyEdit(getState().document.tree, edit) }),
        );
        const editedJson = serializeGraph();
        edits.forEach(() => getState().undo());
        expect(serializeGraph()).toBe(initialJson);
        edits.forEach(() => getState().redo());
        expect(serializeGraph()).toBe(editedJson);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('is laid out without overlapping nodes once tidied', () => {
    fc.assert(
      fc.property(generateEdits(Object.keys(EDITS)), (edits) => {
        const { nodes } = layOutCanvas(
          clearPositions(edits.reduce(applyEdit, buildTree())),
          registry,
        );
        expect(
          nodes.some((node) =>
            nodes.some((other) => other !== node && doRectsIntersect(node, other)),
          ),
        ).toBe(false);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('canvas layout', () => {
  const tree = buildTree(buildLog(), buildLog(), buildLog());
  const listIdsByTop = (laidOutTree) =>
    layOutCanvas(laidOutTree, registry)
      .nodes.sort((first, second) => first.y - second.y)
      .map(({ step }) => step.id);

  test('a list reorder shows in the same order after nodes were dragged', () => {
    const draggedTree = storePositions(
      tree,
      new Map([
        ['1', { x: 5, y: 100 }],
        ['2', { x: 9, y: 300 }],
        ['3', { x: 0, y: 500 }],
      ]),
    );
    const reorderedTree = clearStalePositions(
      draggedTree,
      moveSteps(draggedTree, ['3'], getPointAfter('1')),
    );
    expect(listIdsByTop(reorderedTree)).toEqual(['1', '3', '2']);
  });

  test('both blocks of a condition end at its join', () => {
    const condition = buildStep('evaluateCondition', {}, { then: [buildLog(), buildLog()] });
    const { edges, joins } = layOutCanvas(buildTree(condition), registry);
    const ends = edges
      .filter(({ targetId }) => targetId === null)
      .map(({ waypoints }) => waypoints.at(-1));
    expect(ends).toEqual([
      { x: 0, y: joins[0].y },
      { x: 0, y: joins[0].y },
    ]);
  });

  test('culling drops the nodes outside the area', () => {
    const { nodes } = cullLayout(layOutCanvas(tree, registry), {
      x: -100,
      y: 0,
      width: 200,
      height: 100,
    });
    expect(nodes.map(({ step }) => step.id)).toEqual(['1']);
  });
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

describe('storage', () => {
  async function openWithDraft(macroId, name) {
    const storage = new EditorStorage(testRuntime.runtime);
    const store = await storage.openMacro(macroId);
    store.getState().updateDocument({ name });
    await storage.saveDraft(store.getState());
    return { storage, store };
  }

  test('saving a new macro deletes its draft', async () => {
    const { storage, store } = await openWithDraft(undefined, 'Drafted');
    await storage.saveMacro(store);
    expect(hasUnsavedChanges((await storage.openMacro()).getState())).toBe(false);
  });

  test('a draft that is written during the first save is not offered as a new macro', async () => {
    const { storage, store } = await openWithDraft(undefined, 'Saved slowly');
    const stateBeforeSave = store.getState();
    await storage.saveMacro(store);
    await storage.saveDraft(stateBeforeSave);
    expect((await storage.openMacro()).getState().document.name).toBe('');
  });

  test('steps copied to a macro also reach its draft', async () => {
    const { id } = await testRuntime.saveMacro([buildLog()]);
    const { storage } = await openWithDraft(id, 'Renamed');
    await storage.appendNodes(id, buildTree(buildLog()).sequence);
    const { document } = (await storage.openMacro(id)).getState();
    expect([document.name, document.tree.sequence.length]).toEqual(['Renamed', 2]);
  });

  test('saving during a run does not change that run', async () => {
    const macro = await testRuntime.saveMacro([buildStep('waitForDuration'), buildSet('count')]);
    const { storage, store } = await openWithDraft(macro.id, 'Emptied');
    const { result } = testRuntime.runtime.runs.startRun({ macro: store.getState().baseMacro });
    store.getState().updateDocument({ tree: buildTree() });
    await storage.saveMacro(store);
    expect((await result).variables).toHaveProperty('count');
  });
});

test('a list that changes in place between two pauses is marked as changed', () => {
  const items = [1];
  const session = {
    listVariables: () => [
      { name: 'items', value: items, scope: 'local' },
      { name: 'count', value: 1, scope: 'local' },
    ],
  };
  const tracker = new VariableTracker();
  tracker.recordPause(session);
  items.push(2);
  tracker.recordPause(session);
  expect(tracker.listVariables(session).map(({ isChanged }) => isChanged)).toEqual([true, false]);
});
