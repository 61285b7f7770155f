import type { Scope } from '../engine/expressions/scope';
import {
  applyDefaults,
  getEffectiveValue,
  type ParamDefinitions,
} from '../engine/param-definition';
import { UserError } from '../i18n/user-error';
import type { StepParams, Trigger } from '../macro/macro';
import { CONSTRAINT_PARAMS, type Constraints } from './trigger-constraints';
import type { EventMatcher, TriggerDefinition } from './trigger-definition';
import { TRIGGER_REGISTRY } from './trigger-registry';

export interface CompiledTrigger {
  definition: TriggerDefinition;
  /** The type's own parameters, resolved. */
  params: Record<string, unknown>;
  constraints: Constraints;
  matchEvent?: EventMatcher;
  /** Identifies the type's own parameters, with the values of the globals that they read. */
  paramsKey: string;
}

function resolveParams(
  definitions: ParamDefinitions,
  completeConfig: StepParams,
  scope: Scope,
): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(definitions).map(([name, param]) => {
      const stored = getEffectiveValue(name, param, completeConfig);
      if (stored === undefined) {
        return [name, undefined];
      }
      param.validateValue(stored);
      return [name, param.compileValue(stored)(scope)];
    }),
  );
}

/**
 * Throws a UserError for an unknown type, an invalid config or a missing global. Templates are
 * substituted now, except in the variable conditions, which read globals each time they are tested.
 */
export function compileTrigger(
  trigger: Pick<Trigger, 'type' | 'config'>,
  globals: Scope,
): CompiledTrigger {
  const definition = TRIGGER_REGISTRY.get(trigger.type);
  if (!definition) {
    throw new UserError('triggers.error.unknownType');
  }
  const completeConfig = applyDefaults(definition.configParams, trigger.config);
  const params = resolveParams(definition.params, completeConfig, globals);
  // A date parameter resolves to a function of the time zone.
  const paramsKey = JSON.stringify(params, (_name, value) =>
    typeof value === 'function' ? value('UTC') : value,
  );
  return {
    definition,
    params,
    paramsKey,
    constraints: resolveParams(CONSTRAINT_PARAMS, completeConfig, globals) as Constraints,
    matchEvent: definition.createMatcher?.(params),
  };
}
