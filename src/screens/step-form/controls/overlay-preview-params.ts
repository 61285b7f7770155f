import type { ActionDefinition } from '../../../engine/action-definition';
import type { Scope } from '../../../engine/expressions/scope';
import { getEffectiveValue, type ParamDefinition } from '../../../engine/param-definition';
import type { StepParams } from '../../../macro/macro';
import type { ValueObject } from '../../../macro/values/value';

function findResolvedValue(
  name: string,
  param: ParamDefinition,
  params: StepParams,
  scope: Scope,
): { value: unknown } | undefined {
  try {
    const stored = getEffectiveValue(name, param, params);
    return { value: stored === undefined ? undefined : param.compileValue(stored)(scope) };
  } catch {
    // The form shows the defect beside its field.
    return undefined;
  }
}

/**
 * Resolves a form's values for its preview. A variable without a sample shows its name. A value that
 * is missing or invalid is replaced by the action's example or the parameter's default.
 */
export function resolvePreviewParams(
  { params: definitions, example }: ActionDefinition,
  params: StepParams,
  samples: ValueObject,
): Record<string, unknown> {
  const scope: Scope = { findValue: (name) => samples[name] ?? `‹${name}›` };
  const entries = Object.entries(definitions).map(([name, param]) => {
    const stored = params[name];
    const fallbackParams = { ...params, [name]: example[name] ?? param.defaultValue };
    // A template such as {{row.price}} cannot be evaluated without a sample, so it is shown as typed.
    const typedText =
      param.kind === 'text' && typeof stored === 'string' ? { value: stored } : undefined;
    const resolved =
      findResolvedValue(name, param, params, scope) ??
      typedText ??
      findResolvedValue(name, param, fallbackParams, scope);
    return [name, resolved?.value];
  });
  return Object.fromEntries(entries);
}
