import { getErrorMessage, UserError } from '../i18n/user-error';
import {
  OUTLETS,
  type ErrorPolicy,
  type Macro,
  type Outlet,
  type Step,
  type StepParams,
} from '../macro/macro';
import type { StepSummary } from '../macro/run';
import { buildStepTree, type StepNode } from '../macro/step-tree';
import { hasErrorOutlet, type ActionDefinition, type ActionRegistry } from './action-definition';
import { MissingValueError } from './expressions/member-access';
import type { Resolver } from './expressions/scope';
import { applyDefaults, getEffectiveValue } from './param-definition';
import { describeStep, getParamLabel } from './step-sentence';
import { listStepVariables } from './step-validation';

export interface PlannedStep {
  step: Step;
  stepNumber: number;
  /** undefined for an action type that this version does not have. */
  action: ActionDefinition | undefined;
  blocks: Record<Outlet, PlannedStep[]>;
  isInLoop: boolean;
  /** Set on first execution, so that a run compiles only the steps that it reaches. */
  compiled?: CompiledStep;
  summary?: StepSummary;
}

export interface CompiledStep {
  action: ActionDefinition;
  completeParams: StepParams;
  outputName: string | undefined;
  references: string[];
  assignedNames: string[];
  secretReferences: string[];
  /** Parameters whose resolved values are secrets. */
  secretParamNames: string[];
  resolveParams: Resolver<Record<string, unknown>>;
}

export interface MacroPlan {
  macro: Macro;
  sequence: PlannedStep[];
  stepCount: number;
}

export function planMacro(macro: Macro, registry: ActionRegistry): MacroPlan {
  let stepCount = 0;

  function planSequence(nodes: StepNode[], isInLoop: boolean): PlannedStep[] {
    return nodes.map((node) => {
      const stepNumber = ++stepCount;
      const blocks: PlannedStep['blocks'] = { then: [], else: [], loop: [] };
      for (const outlet of OUTLETS) {
        blocks[outlet] = planSequence(node.blocks[outlet] ?? [], isInLoop || outlet === 'loop');
      }
      return {
        step: node.step,
        stepNumber,
        action: registry.get(node.step.actionType),
        blocks,
        isInLoop,
      };
    });
  }

  const sequence = planSequence(buildStepTree(macro.graph).sequence, false);
  return { macro, sequence, stepCount };
}

export function getStepSummary(planned: PlannedStep): StepSummary {
  const { step, stepNumber, action } = planned;
  planned.summary ??= {
    macroId: step.macroId,
    stepId: step.id,
    actionType: step.actionType,
    stepNumber,
    sentence: describeStep(action, step),
  };
  return planned.summary;
}

export function getErrorPolicy({ step, action, blocks }: PlannedStep): ErrorPolicy {
  if (
    action &&
    hasErrorOutlet(action) &&
    (blocks.else.length > 0 || step.params.onError === 'else')
  ) {
    return 'else';
  }
  return step.params.onError === 'continue' ? 'continue' : 'fail';
}

/** Names the parameter in an error, unless the error already names a missing variable or field. */
function addParamLabel(error: unknown, action: ActionDefinition, paramName: string): unknown {
  if (error instanceof MissingValueError) {
    return error;
  }
  return new UserError('error.invalidParam', {
    label: getParamLabel(action, paramName),
    message: getErrorMessage(error),
  });
}

function compileParams(
  action: ActionDefinition,
  completeParams: StepParams,
): CompiledStep['resolveParams'] {
  const resolvers = Object.entries(action.params).flatMap(([name, param]) => {
    try {
      const stored = getEffectiveValue(name, param, completeParams);
      return stored === undefined ? [] : [{ name, resolve: param.compileValue(stored) }];
    } catch (error) {
      throw addParamLabel(error, action, name);
    }
  });
  return (scope) => {
    const params: Record<string, unknown> = {};
    for (let index = 0; index < resolvers.length; index++) {
      const { name, resolve } = resolvers[index]!;
      try {
        params[name] = resolve(scope);
      } catch (error) {
        throw addParamLabel(error, action, name);
      }
    }
    return params;
  };
}

export function compileStep({ step, action }: PlannedStep): CompiledStep {
  if (!action) {
    throw new UserError('error.unknownAction', { actionType: step.actionType });
  }
  const completeParams = applyDefaults(action.params, step.params);
  const { required, optional, assigned } = listStepVariables(action, step.params);
  const references = [...required, ...optional];
  const { outputName } = step.params;
  return {
    action,
    completeParams,
    outputName:
      action.output && typeof outputName === 'string' && outputName !== '' ? outputName : undefined,
    references,
    assignedNames: assigned,
    secretParamNames: Object.keys(action.params).filter(
      (name) => action.params[name]?.kind === 'secret',
    ),
    secretReferences: references.filter((name) => name.startsWith('secret.')),
    resolveParams: compileParams(action, completeParams),
  };
}
