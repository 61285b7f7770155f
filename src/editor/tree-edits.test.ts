import { createTestRuntime } from '../../test/support/test-runtime';
import { buildLog, buildLoop, buildTree, createNode, listIds } from '../../test/support/step-trees';
import { LIMITS } from '../macro/limits';
import { buildListModel, findAdjacentPoints } from './list-rows';
import { getPointAfter, getStepEntries, START_POINT } from './step-entries';
import { connectSteps, disconnectSteps, insertNodes, moveSteps, wrapSteps } from './tree-edits';

let registry;
beforeAll(async () => {
  ({ registry } = (await createTestRuntime()).runtime);
});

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
