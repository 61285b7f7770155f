import fc from 'fast-check';
import { createTestRuntime } from '../../test/support/test-runtime';
import { buildLog, buildLoop, buildTree, createNode, listIds } from '../../test/support/step-trees';
import { UserError } from '../i18n/user-error';
import { createEmptyMacro } from '../macro/macro';
import { buildStepGraph, buildStepTree } from '../macro/step-tree';
import { doRectsIntersect, layOutCanvas } from './canvas-layout';
import { createEditorStore } from './editor-store';
import { buildListModel } from './list-rows';
import { getStepEntries } from './step-entries';
import { clearPositions, storePositions } from './step-positions';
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

let registry;
beforeAll(async () => {
  ({ registry } = (await createTestRuntime()).runtime);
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
