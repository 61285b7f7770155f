import { getOwnOutlets, hasErrorOutlet, type ActionRegistry } from '../engine/action-definition';
import { translate } from '../i18n/i18n';
import { OUTLETS, type Branch, type Outlet, type Step } from '../macro/macro';
import type { StepNode, StepTree } from '../macro/step-tree';

/** An outlet of a step. `none` is directly after the step; an outlet is the start of its block. */
export interface InsertionPoint {
  /** null: the start of the macro. */
  anchorId: string | null;
  branch: Branch;
}

export const START_POINT: InsertionPoint = { anchorId: null, branch: 'none' };

/** A step with its position in the tree. */
export interface StepEntry extends StepNode {
  /** Counted from 1, as in the run log. */
  stepNumber: number;
  depth: number;
  /** The block that directly holds the step. */
  parent: { entry: StepEntry; outlet: Outlet } | null;
  /** The outlet that leads to the step; null for the first step of a detached sequence. */
  incomingPoint: InsertionPoint | null;
  isDetached: boolean;
  /** The step or one of its ancestors is disabled. */
  isSkipped: boolean;
}

const entriesByTree = new WeakMap<StepTree, Map<string, StepEntry>>();

/** Returns every step by id, in list order. The result is cached for each tree. */
export function getStepEntries(tree: StepTree): ReadonlyMap<string, StepEntry> {
  const cachedEntries = entriesByTree.get(tree);
  if (cachedEntries) {
    return cachedEntries;
  }
  const entries = new Map<string, StepEntry>();

  function addSequence(
    sequence: StepNode[],
    firstPoint: InsertionPoint | null,
    parent: StepEntry['parent'],
  ): void {
    let incomingPoint = firstPoint;
    for (const { step, blocks } of sequence) {
      const entry: StepEntry = {
        step,
        blocks,
        stepNumber: entries.size + 1,
        depth: parent ? parent.entry.depth + 1 : 0,
        parent,
        incomingPoint,
        isDetached: parent?.entry.isDetached ?? firstPoint === null,
        isSkipped: step.disabled || parent?.entry.isSkipped === true,
      };
      entries.set(step.id, entry);
      for (const outlet of OUTLETS) {
        if (blocks[outlet]) {
          addSequence(blocks[outlet], { anchorId: step.id, branch: outlet }, { entry, outlet });
        }
      }
      incomingPoint = getPointAfter(step.id);
    }
  }

  addSequence(tree.sequence, START_POINT, null);
  tree.detachedSequences.forEach((sequence) => addSequence(sequence, null, null));
  entriesByTree.set(tree, entries);
  return entries;
}

export function getPointAfter(stepId: string): InsertionPoint {
  return { anchorId: stepId, branch: 'none' };
}

/** The point after the last step of sequence, or startPoint when it is empty. */
export function getEndPoint(sequence: StepNode[], startPoint = START_POINT): InsertionPoint {
  const lastNode = sequence.at(-1);
  return lastNode ? getPointAfter(lastNode.step.id) : startPoint;
}

export function arePointsEqual(
  first: InsertionPoint | null,
  second: InsertionPoint | null,
): boolean {
  return first?.anchorId === second?.anchorId && first?.branch === second?.branch;
}

/** Lists the blocks that enclose a step, innermost first. */
export function listEnclosingBlocks(entry: StepEntry): NonNullable<StepEntry['parent']>[] {
  return entry.parent ? [entry.parent, ...listEnclosingBlocks(entry.parent.entry)] : [];
}

export function countNestedSteps({ blocks }: StepNode): number {
  return OUTLETS.flatMap((outlet) => blocks[outlet] ?? []).reduce(
    (count, node) => count + 1 + countNestedSteps(node),
    0,
  );
}

/** True when that block of step runs after a failure and can read `error`. */
export function isErrorBlock(step: Step, outlet: Branch, registry: ActionRegistry): boolean {
  const action = registry.get(step.actionType);
  return outlet === 'else' && !!action && (hasErrorOutlet(action) || action.type === 'catchError');
}

/** The blocks that both views show: the action's own, a requested error block, any with steps. */
export function listVisibleOutlets({ step, blocks }: StepNode, registry: ActionRegistry): Outlet[] {
  const action = registry.get(step.actionType);
  const ownOutlets = action ? getOwnOutlets(action) : [];
  return OUTLETS.filter(
    (outlet) =>
      ownOutlets.includes(outlet) ||
      Boolean(blocks[outlet]?.length) ||
      (step.params.onError === 'else' && isErrorBlock(step, outlet, registry)),
  );
}

export function getOutletLabel(step: Step, outlet: Outlet, registry: ActionRegistry): string {
  return (
    registry.get(step.actionType)?.getTexts().outlets?.[outlet] ??
    translate(`editor.outlet.${isErrorBlock(step, outlet, registry) ? 'error' : outlet}`)
  );
}
