import { createStep } from './macro';
import { buildGraphFromOutline } from './step-outline';
import { buildStepGraph, buildStepTree } from './step-tree';

function buildGraph(links) {
  const steps = Object.entries(links).map(([id, nextIds]) => ({
    ...createStep({ id, macroId: 'm', actionType: 'addComment', params: {} }),
    nextIds,
  }));
  return { entryStepId: 'a', steps };
}

function buildOutlineGraph(outlines) {
  let nextId = 0;
  return buildGraphFromOutline(outlines, 'm', () => String(nextId++));
}

const nestBlocks = (depth) =>
  depth === 0
    ? [{ actionType: 'a' }]
    : [{ actionType: 'a', blocks: { loop: nestBlocks(depth - 1) } }];

test('a graph survives conversion to a tree and back', () => {
  const graph = buildOutlineGraph([
    { actionType: 'a', blocks: { then: nestBlocks(2), else: nestBlocks(0) } },
    { actionType: 'b' },
  ]);
  expect(buildStepGraph(buildStepTree(graph))).toEqual(graph);
});

test('unconnected steps are kept as detached sequences', () => {
  const { detachedSequences } = buildStepTree(buildGraph({ a: [], b: ['c'], c: [] }));
  expect(detachedSequences.map((sequence) => sequence.map(({ step }) => step.id))).toEqual([
    ['b', 'c'],
  ]);
});

test.each([
  [{ a: ['b'], b: ['a'] }, 'form a cycle'],
  [{ a: [], b: ['c'], c: ['b'] }, 'form a cycle'],
  [{ a: ['x'] }, '“x”, which does not exist'],
  [{ a: ['c'], b: ['c'], c: [] }, 'More than one step leads to “c”'],
  [{ a: ['b', 'c'], b: [], c: [] }, 'on the same branch'],
])('the links %j are refused with their defect', (links, expected) => {
  expect(() => buildStepTree(buildGraph(links))).toThrow(expected);
});

test('5,000 steps are accepted and one more is refused', () => {
  const buildSequence = (length) =>
    buildStepTree(buildOutlineGraph(Array.from({ length }, () => ({ actionType: 'a' }))));
  expect(buildSequence(5000).sequence).toHaveLength(5000);
  expect(() => buildSequence(5001)).toThrow('up to 5000 steps');
});

test('50 levels of blocks are accepted and one more is refused', () => {
  expect(buildStepTree(buildOutlineGraph(nestBlocks(50))).sequence).toHaveLength(1);
  expect(() => buildStepTree(buildOutlineGraph(nestBlocks(51)))).toThrow('up to 50 levels');
});
