import type { Step } from '../macro/macro';
import type { StepTree } from '../macro/step-tree';
import { arePointsEqual, getStepEntries } from './step-entries';
import { mapSteps } from './tree-edits';

export type Point = Step['position'];

/** The origin means that the step has no stored position and is laid out automatically. */
export function hasStoredPosition({ position }: Step): boolean {
  return position.x !== 0 || position.y !== 0;
}

export function storePositions(tree: StepTree, positions: ReadonlyMap<string, Point>): StepTree {
  return mapSteps(tree, (step) => {
    const { x, y } = positions.get(step.id) ?? step.position;
    return { ...step, position: { x: Math.round(x), y: Math.round(y) || 1 } };
  });
}

/** Clears the stored positions from the step with firstStepNumber onwards. */
export function clearPositions(tree: StepTree, firstStepNumber = 1): StepTree {
  const clearedIds = new Set(
    [...getStepEntries(tree).values()]
      .filter(({ step, stepNumber }) => stepNumber >= firstStepNumber && hasStoredPosition(step))
      .map(({ step }) => step.id),
  );
  if (clearedIds.size === 0) {
    return tree;
  }
  return mapSteps(tree, (step) =>
    clearedIds.has(step.id) ? { ...step, position: { x: 0, y: 0 } } : step,
  );
}

/** Clears the positions that an insertion or a move made stale, so that both views agree on order. */
export function clearStalePositions(previousTree: StepTree, tree: StepTree): StepTree {
  const previousEntries = getStepEntries(previousTree);
  const firstChangedEntry = [...getStepEntries(tree).values()].find(({ step, incomingPoint }) => {
    const previousEntry = previousEntries.get(step.id);
    return !previousEntry || !arePointsEqual(previousEntry.incomingPoint, incomingPoint);
  });
  return firstChangedEntry ? clearPositions(tree, firstChangedEntry.stepNumber) : tree;
}
