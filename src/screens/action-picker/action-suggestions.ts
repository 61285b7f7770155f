import type { ActionDefinition, ActionRegistry } from '../../engine/action-definition';
import type { ValueType } from '../../macro/values/value';

const MAX_SUGGESTION_COUNT = 3;
const FIRST_STEP_TYPES = ['openApp', 'showNotification', 'waitForDuration'];

/** For an action that names no successors of its own, by the type of its result. */
const NEXT_TYPES_BY_OUTPUT: Partial<Record<ValueType | 'any', string[]>> = {
  list: ['repeatForEach', 'evaluateCondition'],
  table: ['repeatForEach', 'evaluateCondition'],
};
const DEFAULT_NEXT_TYPES = ['evaluateCondition', 'showNotification'];

/** previousAction is undefined at the start of a macro or a block. */
export function listSuggestedActions(
  previousAction: ActionDefinition | undefined,
  registry: ActionRegistry,
): ActionDefinition[] {
  const { suggestedNextTypes, output } = previousAction ?? { suggestedNextTypes: FIRST_STEP_TYPES };
  const outputTypes = output ? (NEXT_TYPES_BY_OUTPUT[output.type] ?? DEFAULT_NEXT_TYPES) : [];
  return (suggestedNextTypes ?? outputTypes)
    .flatMap((type) => registry.get(type) ?? [])
    .slice(0, MAX_SUGGESTION_COUNT);
}
