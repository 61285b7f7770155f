import type { Scope } from '../engine/expressions/scope';
import { getErrorMessage } from '../i18n/user-error';
import type { Trigger } from '../macro/macro';
import type { ValueObject } from '../macro/values/value';
import { compileTrigger, type CompiledTrigger } from './compile-trigger';
import { getSampleData, TRIGGER_REGISTRY } from './trigger-registry';

export type TriggerInspection =
  { compiled: CompiledTrigger; error: null } | { compiled: null; error: string };

/** Compiles a trigger that may be unknown, invalid or still being edited. */
export function inspectTrigger(
  trigger: Pick<Trigger, 'type' | 'config'>,
  globals: Scope,
): TriggerInspection {
  try {
    return { compiled: compileTrigger(trigger, globals), error: null };
  } catch (error) {
    return { compiled: null, error: getErrorMessage(error) };
  }
}

/** Has every field of `{{trigger.*}}` that one of triggers declares. */
export function mergeDeclaredFields(triggers: Pick<Trigger, 'type'>[]): ValueObject {
  const definitions = triggers.flatMap(({ type }) => TRIGGER_REGISTRY.get(type) ?? []);
  return Object.assign({}, ...definitions.map(getSampleData));
}
