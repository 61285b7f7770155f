import { buildStep, createTestRuntime } from '../../test/support/test-runtime';
import { buildLog, buildTree } from '../../test/support/step-trees';
import { cullLayout, layOutCanvas } from './canvas-layout';
import { getPointAfter } from './step-entries';
import { clearStalePositions, storePositions } from './step-positions';
import { moveSteps } from './tree-edits';

let registry;
beforeAll(async () => {
  ({ registry } = (await createTestRuntime()).runtime);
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
