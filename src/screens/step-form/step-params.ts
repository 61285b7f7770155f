import { isEqual } from 'es-toolkit';
import type { ActionDefinition, ActionRegistry } from '../../engine/action-definition';
import type { ParamDefinitions } from '../../engine/param-definition';
import { listStepVariables } from '../../engine/step-validation';
import type { Macro, StepParams } from '../../macro/macro';

/** Returns baseName, or baseName with the lowest number from 2 that no existing name has. */
export function createUniqueName(baseName: string, existingNames: ReadonlySet<string>): string {
  let name = baseName;
  for (let number = 2; existingNames.has(name); number++) {
    name = `${baseName}${number}`;
  }
  return name;
}

export function listAssignedNames(macro: Macro, registry: ActionRegistry): string[] {
  return macro.graph.steps.flatMap(({ actionType, params }) => {
    const action = registry.get(actionType);
    return action ? listStepVariables(action, params).assigned : [];
  });
}

/** The parameters of a new step. A condition's result selects a block, so it needs no variable. */
export function createInitialParams(action: ActionDefinition, existingNames: string[]): StepParams {
  return action.output && !action.isCondition
    ? { outputName: createUniqueName(action.output.defaultName, new Set(existingNames)) }
    : {};
}

/** Drops the values that mean "not set", so that a saved step holds only what the user chose. */
export function removeBlankParams(definitions: ParamDefinitions, params: StepParams): StepParams {
  return Object.fromEntries(
    Object.entries(params).filter(
      ([name, value]) =>
        value !== undefined &&
        (value !== '' || typeof definitions[name]?.defaultValue === 'string'),
    ),
  );
}

export function haveParamsChanged(
  definitions: ParamDefinitions,
  oldParams: StepParams,
  newParams: StepParams,
): boolean {
  return !isEqual(
    removeBlankParams(definitions, oldParams),
    removeBlankParams(definitions, newParams),
  );
}
