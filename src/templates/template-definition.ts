import { ALL_ACTIONS } from '../actions/all-actions';
import type { ParamDefinition, ParamDefinitions, ParamOptions } from '../engine/param-definition';
import type { TranslationKey } from '../i18n/translation-key';
import type { StepParams, Trigger } from '../macro/macro';
import type { StepOutline } from '../macro/step-outline';
import type { Value } from '../macro/values/value';
import type { IconName, TileColor } from '../theme/tokens';

type ExtractId<Key> = Key extends `template.${infer Id}.title` ? Id : never;

/**
 * The texts of template X are `template.X.title`, `.description`, `.input.NAME` and, optionally,
 * `.hint.NAME`.
 */
export type TemplateId = ExtractId<TranslationKey>;

export type TemplateTrigger = Pick<Trigger, 'type' | 'config'>;

export interface Template<Inputs extends ParamDefinitions = ParamDefinitions> {
  id: TemplateId;
  icon: IconName;
  color: TileColor;
  inputs: Inputs;
  /** Receives the stored values with defaults. An input that is still empty is null. */
  buildSteps(inputs: Record<keyof Inputs, Value>): StepOutline[];
  buildTriggers?(inputs: Record<keyof Inputs, Value>): TemplateTrigger[];
}

export function defineTemplate<Inputs extends ParamDefinitions>(
  template: Template<Inputs>,
): Template {
  return template;
}

/** An input with the control and the validation of the action parameter that receives it. */
export function defineInput(
  actionType: string,
  paramName: string,
  options: ParamOptions = {},
): ParamDefinition {
  const param = ALL_ACTIONS.find(({ type }) => type === actionType)?.params[paramName];
  if (!param) {
    throw new Error(`Action "${actionType}" has no parameter "${paramName}".`);
  }
  return { ...param, isVisible: undefined, ...options };
}

export function buildStep(
  actionType: string,
  params: StepParams = {},
  blocks: StepOutline['blocks'] = {},
): StepOutline {
  const filledParams = Object.entries(params).filter(([, value]) => value !== null);
  return { actionType, params: Object.fromEntries(filledParams), blocks };
}

export function buildCondition(
  [leftOperand, operator, rightOperand = '']: [Value, string, Value?],
  blocks: StepOutline['blocks'],
): StepOutline {
  const conditions = [{ leftOperand, operator, rightOperand }];
  return buildStep('evaluateCondition', { conditions }, blocks);
}
