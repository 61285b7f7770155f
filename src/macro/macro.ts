import type { IconName, TileColor } from '../theme/tokens';
import type { Value, ValueObject } from './values/value';

export const OUTLETS = ['then', 'else', 'loop'] as const;
/** An outlet that starts a nested block. */
export type Outlet = (typeof OUTLETS)[number];
/** The outlet of its predecessor that a step hangs on; `none` continues the sequence. */
export type Branch = Outlet | 'none';

export type ErrorPolicy = 'fail' | 'continue' | 'else';

/** Parameters as stored: JSON whose strings may hold templates, plus `outputName` and `onError`. */
export type StepParams = Record<string, Value | undefined>;

export interface Step {
  id: string;
  macroId: string;
  actionType: string;
  params: StepParams;
  nextIds: string[];
  branch: Branch;
  breakpoint: boolean;
  disabled: boolean;
  position: { x: number; y: number };
  /** Index in the step list. */
  order: number;
}

export interface StepGraph {
  entryStepId: string | null;
  steps: Step[];
}

export type LastRunStatus = 'none' | 'ok' | 'failed' | 'stopped';

export interface Macro {
  id: string;
  name: string;
  enabled: boolean;
  icon: IconName;
  color: TileColor;
  graph: StepGraph;
  createdAt: string;
  updatedAt: string;
  lastRunStatus: LastRunStatus;
}

export interface Trigger {
  id: string;
  macroId: string;
  type: string;
  config: ValueObject;
  enabled: boolean;
  lastFiredAt: string | null;
}

export function createEmptyMacro(id: string, name: string, epochMs: number): Macro {
  const createdAt = new Date(epochMs).toISOString();
  return {
    id,
    name,
    enabled: true,
    icon: 'workflow',
    color: 'blue',
    graph: { entryStepId: null, steps: [] },
    createdAt,
    updatedAt: createdAt,
    lastRunStatus: 'none',
  };
}

/** Creates a step that is not connected to any other. */
export function createStep(fields: Pick<Step, 'id' | 'macroId' | 'actionType' | 'params'>): Step {
  return {
    ...fields,
    nextIds: [],
    branch: 'none',
    breakpoint: false,
    disabled: false,
    position: { x: 0, y: 0 },
    order: 0,
  };
}

/** Two macro names clash when their keys are equal. */
export function getMacroNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}
