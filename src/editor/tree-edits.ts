import { UserError } from '../i18n/user-error';
import { LIMITS } from '../macro/limits';
import { OUTLETS, type Outlet, type Step } from '../macro/macro';
import type { StepNode, StepTree } from '../macro/step-tree';
import {
  arePointsEqual,
  getStepEntries,
  listEnclosingBlocks,
  START_POINT,
  type InsertionPoint,
} from './step-entries';

// No function mutates its tree. An edit that the graph cannot hold throws a UserError.

/** startPoint is the outlet that leads to sequence; null for a detached sequence. */
type SequenceMapper = (sequence: StepNode[], startPoint: InsertionPoint | null) => StepNode[];

/** Applies mapSequence to every sequence, innermost first. Empty blocks are not visited. */
function mapSequences(tree: StepTree, mapSequence: SequenceMapper): StepTree {
  function visitSequence(sequence: StepNode[], startPoint: InsertionPoint | null): StepNode[] {
    return mapSequence(sequence.map(visitNode), startPoint);
  }

  function visitNode(node: StepNode): StepNode {
    let result = node;
    for (const outlet of OUTLETS) {
      const block = node.blocks[outlet];
      if (block?.length) {
        const startPoint = { anchorId: node.step.id, branch: outlet };
        result = replaceBlock(result, outlet, visitSequence(block, startPoint));
      }
    }
    return result;
  }

  return {
    sequence: visitSequence(tree.sequence, START_POINT),
    detachedSequences: tree.detachedSequences
      .map((sequence) => visitSequence(sequence, null))
      .filter((sequence) => sequence.length > 0),
  };
}

function replaceBlock(node: StepNode, outlet: Outlet, block: StepNode[]): StepNode {
  return { step: node.step, blocks: { ...node.blocks, [outlet]: block } };
}

/** Replaces the steps from point to the end of their sequence with the result of replaceTail. */
function spliceAtPoint(
  tree: StepTree,
  { anchorId, branch }: InsertionPoint,
  replaceTail: (tail: StepNode[]) => StepNode[],
): StepTree {
  if (anchorId === null) {
    return { ...tree, sequence: replaceTail(tree.sequence) };
  }
  if (!getStepEntries(tree).has(anchorId)) {
    throw new UserError('editor.error.stepRemoved');
  }
  return mapSequences(tree, (sequence) => {
    const index = sequence.findIndex((node) => node.step.id === anchorId);
    if (index === -1) {
      return sequence;
    }
    if (branch === 'none') {
      return [...sequence.slice(0, index + 1), ...replaceTail(sequence.slice(index + 1))];
    }
    return sequence.map((node) =>
      node.step.id === anchorId
        ? replaceBlock(node, branch, replaceTail(node.blocks[branch] ?? []))
        : node,
    );
  });
}

function assertWithinLimits(tree: StepTree): StepTree {
  const entries = getStepEntries(tree);
  if (entries.size > LIMITS.stepCount) {
    throw new UserError('error.tooManySteps', { limit: LIMITS.stepCount });
  }
  if ([...entries.values()].some((entry) => entry.depth > LIMITS.blockDepth)) {
    throw new UserError('error.blocksTooDeep', { limit: LIMITS.blockDepth });
  }
  return tree;
}

export function insertNodes(tree: StepTree, point: InsertionPoint, nodes: StepNode[]): StepTree {
  return assertWithinLimits(spliceAtPoint(tree, point, (tail) => [...nodes, ...tail]));
}

/** Removes the steps with their blocks. */
export function removeSteps(tree: StepTree, stepIds: readonly string[]): StepTree {
  const removedIds = new Set(stepIds);
  return mapSequences(tree, (sequence) => sequence.filter(({ step }) => !removedIds.has(step.id)));
}

export function mapSteps(tree: StepTree, mapStep: (step: Step) => Step): StepTree {
  return mapSequences(tree, (sequence) =>
    sequence.map(({ step, blocks }) => ({ step: mapStep(step), blocks })),
  );
}

export function updateSteps(
  tree: StepTree,
  stepIds: readonly string[],
  fields: Partial<Pick<Step, 'params' | 'disabled' | 'breakpoint'>>,
): StepTree {
  const updatedIds = new Set(stepIds);
  return mapSteps(tree, (step) => (updatedIds.has(step.id) ? { ...step, ...fields } : step));
}

/** Returns the nodes of stepIds in list order, without those that another of them contains. */
export function listOutermostNodes(tree: StepTree, stepIds: readonly string[]): StepNode[] {
  const selectedIds = new Set(stepIds);
  return [...getStepEntries(tree).values()]
    .filter(
      (entry) =>
        selectedIds.has(entry.step.id) &&
        !listEnclosingBlocks(entry).some((block) => selectedIds.has(block.entry.step.id)),
    )
    .map(({ step, blocks }) => ({ step, blocks }));
}

/** True when point lies in a block of one of the steps. */
export function isPointInsideSteps(
  tree: StepTree,
  point: InsertionPoint,
  stepIds: readonly string[],
): boolean {
  const anchor = getStepEntries(tree).get(point.anchorId ?? '');
  if (!anchor) {
    return false;
  }
  return (
    (point.branch !== 'none' && stepIds.includes(anchor.step.id)) ||
    listEnclosingBlocks(anchor).some((block) => stepIds.includes(block.entry.step.id))
  );
}

/** Inserts nodes at point and removes the earlier occurrences of stepIds, point's anchor included. */
function relocateSteps(
  tree: StepTree,
  stepIds: readonly string[],
  point: InsertionPoint,
  nodes: StepNode[],
): StepTree {
  // The anchor may be among the removed steps, so a marker step holds the position meanwhile.
  const marker = { step: { ...nodes[0]!.step, id: '' }, blocks: {} };
  const markedTree = spliceAtPoint(tree, point, (tail) => [marker, ...tail]);
  return assertWithinLimits(
    mapSequences(removeSteps(markedTree, stepIds), (sequence) =>
      sequence.flatMap((node) => (node === marker ? nodes : [node])),
    ),
  );
}

export function moveSteps(
  tree: StepTree,
  stepIds: readonly string[],
  point: InsertionPoint,
): StepTree {
  if (isPointInsideSteps(tree, point, stepIds)) {
    throw new UserError('editor.error.moveIntoItself');
  }
  const nodes = listOutermostNodes(tree, stepIds);
  return nodes.length === 0 ? tree : relocateSteps(tree, stepIds, point, nodes);
}

/** Moves the steps into a block of wrapper, which takes the position of the first of them. */
export function wrapSteps(
  tree: StepTree,
  stepIds: readonly string[],
  wrapper: Step,
  outlet: Outlet,
): StepTree {
  const nodes = listOutermostNodes(tree, stepIds);
  if (!nodes[0]) {
    return tree;
  }
  return relocateSteps(tree, stepIds, { anchorId: nodes[0].step.id, branch: 'none' }, [
    { step: wrapper, blocks: { [outlet]: nodes } },
  ]);
}

/** Copies nodes with new ids, for the macro macroId. */
export function cloneNodes(nodes: StepNode[], macroId: string, createId: () => string): StepNode[] {
  return nodes.map(({ step, blocks }) => ({
    step: { ...step, id: createId(), macroId, position: { x: 0, y: 0 } },
    blocks: Object.fromEntries(
      OUTLETS.map((outlet) => [outlet, cloneNodes(blocks[outlet] ?? [], macroId, createId)]),
    ),
  }));
}

/** Detaches the steps from point to the end of their sequence. */
export function disconnectSteps(tree: StepTree, point: InsertionPoint): StepTree {
  let detachedSequence: StepNode[] = [];
  const remainder = spliceAtPoint(tree, point, (tail) => {
    detachedSequence = tail;
    return [];
  });
  return detachedSequence.length === 0
    ? tree
    : { ...remainder, detachedSequences: [...remainder.detachedSequences, detachedSequence] };
}

/** Inserts the detached sequence that starts with targetId at point. */
export function connectSteps(tree: StepTree, point: InsertionPoint, targetId: string): StepTree {
  const entries = getStepEntries(tree);
  const target = entries.get(targetId);
  if (point.anchorId === targetId) {
    throw new UserError('editor.error.connectToItself');
  }
  if (arePointsEqual(target?.incomingPoint ?? null, point)) {
    throw new UserError('editor.error.alreadyConnected');
  }
  for (let entry = entries.get(point.anchorId ?? ''); entry;) {
    if (entry === target) {
      throw new UserError('editor.error.connectCycle');
    }
    entry = entries.get(entry.incomingPoint?.anchorId ?? '');
  }
  const sequence = tree.detachedSequences.find(([first]) => first?.step.id === targetId);
  if (!sequence) {
    throw new UserError('editor.error.secondPredecessor');
  }
  const detachedSequences = tree.detachedSequences.filter((other) => other !== sequence);
  return insertNodes({ ...tree, detachedSequences }, point, sequence);
}
