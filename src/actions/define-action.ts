import type { ActionDefinition, ActionTraits, Category } from '../engine/action-definition';
import type { ParamDefinition, ParamDefinitions } from '../engine/param-definition';
import type { StepContext } from '../engine/step-context';
import { getActionTexts, type ActionTextKey } from '../i18n/action-texts';
import type { Value } from '../macro/values/value';
import type { EffectServices } from '../runtime/features';

export type ResolvedParams<Params extends ParamDefinitions> = {
  [Name in keyof Params]: Params[Name] extends ParamDefinition<infer Result> ? Result : never;
};

export interface ActionSpecification<
  Params extends ParamDefinitions,
  Effect extends keyof EffectServices,
> extends ActionTraits {
  type: ActionTextKey;
  params: Params;
  /** The services that executeStep receives. A dry run simulates the step unless all are read-only. */
  effects?: Effect[];
  /** The result goes to the step's `outputName` variable. Throw a UserError to fail the step. */
  executeStep(
    params: ResolvedParams<Params>,
    context: StepContext & Pick<EffectServices, Effect>,
  ): Value | void | Promise<Value | void>;
}

export type UngroupedAction = Omit<ActionDefinition, 'category' | 'group'>;

/** One definition gives the picker entry, the form, validation, the sentence and the dry run. */
export function defineAction<
  Params extends ParamDefinitions,
  Effect extends keyof EffectServices = never,
>(specification: ActionSpecification<Params, Effect>): UngroupedAction {
  return {
    ...specification,
    effects: specification.effects ?? [],
    getTexts: () => getActionTexts(specification.type),
    // The interpreter builds both arguments from this specification's params and effects.
    executeStep: specification.executeStep as ActionDefinition['executeStep'],
  };
}

/** The group's heading is the text `group.<category>.<group>`. */
export function defineGroup(
  category: Category,
  group: string,
  actions: UngroupedAction[],
): ActionDefinition[] {
  return actions.map((action) => ({ ...action, category, group }));
}
