import { UserError } from '../i18n/user-error';
import { LIMITS } from './limits';
import { OUTLETS, type Branch, type Outlet, type Step, type StepGraph } from './macro';

export interface StepNode {
  step: Step;
  blocks: Partial<Record<Outlet, StepNode[]>>;
}

/** The nested view of a graph. Both hold the same information. */
export interface StepTree {
  sequence: StepNode[];
  /** Sequences that are not connected to the entry step. They are kept and never run. */
  detachedSequences: StepNode[][];
}

function indexSteps(graph: StepGraph): Map<string, Step> {
  if (graph.steps.length > LIMITS.stepCount) {
    throw new UserError('error.tooManySteps', { limit: LIMITS.stepCount });
  }
  const stepsById = new Map<string, Step>();
  for (const step of graph.steps) {
    if (stepsById.has(step.id)) {
      throw new UserError('error.duplicateStepId', { stepId: step.id });
    }
    stepsById.set(step.id, step);
  }
  return stepsById;
}

/** Converts a graph to its tree. Throws a UserError that names the defect of an invalid graph. */
export function buildStepTree(graph: StepGraph): StepTree {
  const stepsById = indexSteps(graph);
  const visitedIds = new Set<string>();
  const ancestorIds = new Set<string>();

  function getStep(stepId: string): Step {
    const step = stepsById.get(stepId);
    if (!step) {
      throw new UserError('error.danglingStepId', { stepId });
    }
    return step;
  }

  function getSuccessors(step: Step): Partial<Record<Branch, Step>> {
    const successors: Partial<Record<Branch, Step>> = {};
    for (const successor of step.nextIds.map(getStep)) {
      if (ancestorIds.has(successor.id)) {
        throw new UserError('error.stepCycle', { stepId: successor.id });
      }
      if (successors[successor.branch]) {
        throw new UserError('error.outletUsedTwice', { stepId: step.id });
      }
      successors[successor.branch] = successor;
    }
    return successors;
  }

  function buildSequence(firstStep: Step, depth: number): StepNode[] {
    if (depth > LIMITS.blockDepth) {
      throw new UserError('error.blocksTooDeep', { limit: LIMITS.blockDepth });
    }
    const sequence: StepNode[] = [];
    let step: Step | undefined = firstStep;
    while (step) {
      if (visitedIds.has(step.id)) {
        throw new UserError('error.multiplePredecessors', { stepId: step.id });
      }
      visitedIds.add(step.id);
      ancestorIds.add(step.id);
      const successors = getSuccessors(step);
      const node: StepNode = { step, blocks: {} };
      for (const outlet of OUTLETS) {
        if (successors[outlet]) {
          node.blocks[outlet] = buildSequence(successors[outlet], depth + 1);
        }
      }
      sequence.push(node);
      step = successors.none;
    }
    sequence.forEach((node) => ancestorIds.delete(node.step.id));
    return sequence;
  }

  const sequence = graph.entryStepId === null ? [] : buildSequence(getStep(graph.entryStepId), 0);
  const successorIds = new Set(graph.steps.flatMap((step) => step.nextIds));
  const detachedSequences = graph.steps
    .filter((step) => step.id !== graph.entryStepId && !successorIds.has(step.id))
    .map((step) => buildSequence(step, 0));
  const unreachedStep = graph.steps.find((step) => !visitedIds.has(step.id));
  if (unreachedStep) {
    throw new UserError('error.stepCycle', { stepId: unreachedStep.id });
  }
  return { sequence, detachedSequences };
}

function linkStep(step: Step, nextIds: string[], branch: Branch, order: number): Step {
  const isUnchanged =
    step.branch === branch && step.order === order && step.nextIds.join() === nextIds.join();
  return isUnchanged ? step : { ...step, nextIds, branch, order };
}

/** Converts a tree to its graph. Steps whose links and order are unchanged keep their identity. */
export function buildStepGraph(tree: StepTree): StepGraph {
  const steps: Step[] = [];

  function appendSequence(sequence: StepNode[], firstBranch: Branch): void {
    sequence.forEach((node, index) => {
      const successors = [
        ...OUTLETS.map((outlet) => node.blocks[outlet]?.[0]),
        sequence[index + 1],
      ];
      const nextIds = successors.flatMap((successor) => (successor ? [successor.step.id] : []));
      steps.push(linkStep(node.step, nextIds, index === 0 ? firstBranch : 'none', steps.length));
      OUTLETS.forEach((outlet) => appendSequence(node.blocks[outlet] ?? [], outlet));
    });
  }

  [tree.sequence, ...tree.detachedSequences].forEach((sequence) =>
    appendSequence(sequence, 'none'),
  );
  return { entryStepId: tree.sequence[0]?.step.id ?? null, steps };
}
