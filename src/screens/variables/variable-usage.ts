import { attempt } from 'es-toolkit';
import type { ActionRegistry } from '../../engine/action-definition';
import { compileExpression } from '../../engine/expressions/expression';
import { listExpressionSources } from '../../engine/expressions/template';
import { listStepVariables } from '../../engine/step-validation';
import type { Macro, Step, Trigger } from '../../macro/macro';
import type { Value } from '../../macro/values/value';

function listReferences(stored: Value | undefined): string[] {
  return listExpressionSources(stored ?? null).flatMap((source) => {
    const [, expression] = attempt(() => compileExpression(source));
    return expression ? [...expression.references, ...expression.optionalReferences] : [];
  });
}

function isUsedByStep(
  name: string,
  { actionType, params }: Step,
  registry: ActionRegistry,
): boolean {
  const action = registry.get(actionType);
  const stepNames = action ? Object.values(listStepVariables(action, params)).flat() : [];
  // Scripts name variables in their own syntax, so any whole word counts.
  const isInCode = Object.entries(action?.params ?? {}).some(
    ([paramName, { kind }]) =>
      kind === 'code' &&
      String(params[paramName] ?? '')
        .split(/\W+/)
        .includes(name),
  );
  return (
    isInCode ||
    stepNames.includes(name) ||
    Object.values(params).flatMap(listReferences).includes(name)
  );
}

/** Returns the macros whose steps or triggers read or write name. A secret is `secret.name`. */
export function listMacrosUsingVariable(
  name: string,
  macros: Macro[],
  triggers: Trigger[],
  registry: ActionRegistry,
): Macro[] {
  return macros.filter(
    ({ id, graph }) =>
      graph.steps.some((step) => isUsedByStep(name, step, registry)) ||
      triggers.some(
        ({ macroId, config }) =>
          macroId === id && (config.variableName === name || listReferences(config).includes(name)),
      ),
  );
}
