import { createStep, OUTLETS, type Outlet, type StepGraph, type StepParams } from './macro';
import { buildStepGraph, type StepNode } from './step-tree';

/** A compact nested notation for steps that are written in code: templates, tests, AI output. */
export interface StepOutline {
  actionType: string;
  params?: StepParams;
  blocks?: Partial<Record<Outlet, StepOutline[]>>;
  disabled?: boolean;
  breakpoint?: boolean;
}

export function buildGraphFromOutline(
  outlines: StepOutline[],
  macroId: string,
  createId: () => string,
): StepGraph {
  function buildNode({ actionType, params = {}, blocks = {}, ...flags }: StepOutline): StepNode {
    return {
      step: { ...createStep({ id: createId(), macroId, actionType, params }), ...flags },
      blocks: Object.fromEntries(OUTLETS.map((outlet) => [outlet, blocks[outlet]?.map(buildNode)])),
    };
  }
  return buildStepGraph({ sequence: outlines.map(buildNode), detachedSequences: [] });
}
