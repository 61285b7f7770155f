import type { ActionRegistry } from '../engine/action-definition';
import type { ParamDefinition, ParamDefinitions } from '../engine/param-definition';
import type { Macro, Step, StepParams } from '../macro/macro';
import { isValueObject, type Value, type ValueObject } from '../macro/values/value';

type ParamTransform = (stored: Value, param: ParamDefinition) => Value;

function mapFields(
  definitions: ParamDefinitions,
  params: StepParams,
  transform: ParamTransform,
): ValueObject {
  const entries = Object.entries(params).flatMap(([name, stored]): [string, Value][] => {
    const param = Object.hasOwn(definitions, name) ? definitions[name] : undefined;
    if (stored === undefined || !param) {
      return stored === undefined ? [] : [[name, stored]];
    }
    const { fields } = param.settings as { fields?: ParamDefinitions };
    if (fields && Array.isArray(stored)) {
      const mapRow = (row: Value): Value =>
        isValueObject(row) ? mapFields(fields, row, transform) : row;
      return [[name, stored.map(mapRow)]];
    }
    return [[name, transform(stored, param)]];
  });
  return Object.fromEntries(entries);
}

/** Transforms each parameter that the step's action declares, the cells of rows included. */
export function mapStepParams(
  registry: ActionRegistry,
  step: Step,
  transform: ParamTransform,
): ValueObject {
  return mapFields(registry.get(step.actionType)?.params ?? {}, step.params, transform);
}

/** Lists the stored values of the macro's parameters of one kind. */
export function listParamValues(registry: ActionRegistry, macro: Macro, kind: string): Value[] {
  const values: Value[] = [];
  for (const step of macro.graph.steps) {
    mapStepParams(registry, step, (stored, param) => {
      if (param.kind === kind) {
        values.push(stored);
      }
      return stored;
    });
  }
  return values;
}

/** Lists every string in a stored value, at any depth. */
export function listStrings(stored: Value | undefined): string[] {
  if (typeof stored === 'object' && stored !== null) {
    return Object.values(stored).flatMap(listStrings);
  }
  return typeof stored === 'string' ? [stored] : [];
}
