import type { ActionRegistry } from '../engine/action-definition';
import type { Outlet, Step } from '../macro/macro';
import type { StepNode, StepTree } from '../macro/step-tree';
import {
  arePointsEqual,
  countNestedSteps,
  getEndPoint,
  getPointAfter,
  getStepEntries,
  listVisibleOutlets,
  START_POINT,
  type InsertionPoint,
  type StepEntry,
} from './step-entries';
import { isPointInsideSteps } from './tree-edits';

/** Where a step lands when it is dropped in the gap between two rows. */
export interface DropTarget {
  point: InsertionPoint;
  depth: number;
  /** Index of the row below the gap. */
  rowIndex: number;
}

export type StepListRow = { key: string; depth: number } & (
  | {
      type: 'step';
      step: Step;
      isSkipped: boolean;
      hasBlocks: boolean;
      collapsedCount: number | null;
    }
  | { type: 'heading'; owner: Step; outlet: Outlet }
  | {
      type: 'blockEnd';
      owner: Step;
      outlet: Outlet;
      point: InsertionPoint;
      isEmpty: boolean;
    }
  | { type: 'macroEnd'; point: InsertionPoint }
  | { type: 'detachedHeading' }
);

export interface StepListModel {
  rows: StepListRow[];
  /** In list order. */
  dropTargets: DropTarget[];
}

/** Flattens tree into the rows of a virtualized list. */
export function buildListModel(
  tree: StepTree,
  registry: ActionRegistry,
  collapsedIds: ReadonlySet<string> = new Set(),
): StepListModel {
  const entries = getStepEntries(tree);
  const rows: StepListRow[] = [];
  const dropTargets: DropTarget[] = [];

  function addDropTarget(point: InsertionPoint, depth: number): void {
    dropTargets.push({ point, depth, rowIndex: rows.length });
  }

  function addBlock({ step: owner, blocks }: StepNode, outlet: Outlet, depth: number): void {
    const block = blocks[outlet] ?? [];
    const startPoint = { anchorId: owner.id, branch: outlet };
    const key = `${outlet}:${owner.id}`;
    // The owner's sentence introduces its first block, so only a later one needs a heading.
    if (outlet === 'else' || rows.at(-1)?.type !== 'step') {
      rows.push({ type: 'heading', key: `heading:${key}`, depth, owner, outlet });
    }
    addDropTarget(startPoint, depth);
    addSequence(block, depth);
    const point = getEndPoint(block, startPoint);
    const isEmpty = block.length === 0;
    rows.push({
      type: 'blockEnd',
      key: `end:${key}`,
      depth,
      owner,
      outlet,
      point,
      isEmpty,
    });
  }

  function addSequence(sequence: StepNode[], depth: number): void {
    for (const node of sequence) {
      const { id } = node.step;
      const outlets = listVisibleOutlets(node, registry);
      const isCollapsed = outlets.length > 0 && collapsedIds.has(id);
      rows.push({
        type: 'step',
        key: `step:${id}`,
        depth,
        step: node.step,
        isSkipped: entries.get(id)!.isSkipped,
        hasBlocks: outlets.length > 0,
        collapsedCount: isCollapsed ? countNestedSteps(node) : null,
      });
      if (!isCollapsed) {
        outlets.forEach((outlet) => addBlock(node, outlet, depth + 1));
      }
      addDropTarget(getPointAfter(id), depth);
    }
  }

  addDropTarget(START_POINT, 0);
  addSequence(tree.sequence, 0);
  rows.push({ type: 'macroEnd', key: 'macroEnd', depth: 0, point: getEndPoint(tree.sequence) });
  tree.detachedSequences.forEach((sequence, index) => {
    rows.push({ type: 'detachedHeading', key: `detached:${index}`, depth: 0 });
    addSequence(sequence, 0);
  });
  return { rows, dropTargets };
}

/** Lists the targets that are outside the blocks of the moved steps. */
export function listAllowedTargets(
  tree: StepTree,
  dropTargets: DropTarget[],
  stepIds: readonly string[],
): DropTarget[] {
  return dropTargets.filter(({ point }) => !isPointInsideSteps(tree, point, stepIds));
}

/** True when moving entry to point would change nothing. */
export function isCurrentPoint(entry: StepEntry, point: InsertionPoint): boolean {
  return (
    arePointsEqual(point, entry.incomingPoint) ||
    arePointsEqual(point, getPointAfter(entry.step.id))
  );
}

/** Finds the points one position above and below entry. They lead into and out of open blocks. */
export function findAdjacentPoints(
  tree: StepTree,
  dropTargets: DropTarget[],
  entry: StepEntry,
): { above?: InsertionPoint; below?: InsertionPoint } {
  const points = listAllowedTargets(tree, dropTargets, [entry.step.id]).map(({ point }) => point);
  const firstIndex = points.findIndex((point) => isCurrentPoint(entry, point));
  const lastIndex = points.findIndex((point) =>
    arePointsEqual(point, getPointAfter(entry.step.id)),
  );
  return firstIndex === -1 ? {} : { above: points[firstIndex - 1], below: points[lastIndex + 1] };
}
