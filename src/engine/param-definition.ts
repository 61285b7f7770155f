import type { TranslationKey } from '../i18n/translation-key';
import { UserError } from '../i18n/user-error';
import type { StepParams } from '../macro/macro';
import type { SentencePart } from '../macro/sentence';
import type { Value } from '../macro/values/value';
import type { Resolver } from './expressions/scope';

/** What every parameter may declare. */
export interface ParamOptions {
  defaultValue?: Value;
  /** An empty optional parameter resolves to undefined. */
  isOptional?: boolean;
  /** Collapsed under "More options". */
  isAdvanced?: boolean;
  /** Receives the step's stored parameters with defaults. A hidden parameter has its default. */
  isVisible?: (params: StepParams) => boolean;
  /** A label shared between actions, used when the action's texts have none. */
  labelKey?: TranslationKey;
}

export interface ParamDefinition<Result = unknown, Settings = object> extends ParamOptions {
  /** Selects the form control. */
  kind: string;
  /** The kind's own options, for its control. */
  settings: Settings;
  compileValue(stored: Value): Resolver<Result>;
  /** Throws a UserError for a defect that is known before the run. */
  validateValue(stored: Value): void;
  /** optionLabels are the action's texts for this parameter's choices. */
  describeValue(stored: Value, optionLabels: Record<string, string>): SentencePart[];
  /** The names that the parameter reads. A secret is listed as `secret.name`. */
  listReferences(stored: Value): { required: string[]; optional: string[] };
  /** The variables that the step creates through this parameter. */
  listAssignedNames?(stored: Value): string[];
}

export type ParamDefinitions = Record<string, ParamDefinition>;

function isBlank(stored: Value | undefined, param: ParamDefinition): boolean {
  // Empty text is a value of its own for a parameter with a text default, such as a separator.
  return (
    stored === undefined ||
    stored === null ||
    (stored === '' && typeof param.defaultValue !== 'string')
  );
}

export function applyDefaults(definitions: ParamDefinitions, params: StepParams): StepParams {
  const completeParams = { ...params };
  for (const [name, param] of Object.entries(definitions)) {
    if (isBlank(params[name], param)) {
      completeParams[name] = param.defaultValue;
    }
  }
  return completeParams;
}

/** Returns the stored value in force, or undefined when an optional or hidden one is empty. */
export function getEffectiveValue(
  name: string,
  param: ParamDefinition,
  completeParams: StepParams,
): Value | undefined {
  if (param.isVisible?.(completeParams) === false) {
    return param.defaultValue;
  }
  if (completeParams[name] === undefined && !param.isOptional) {
    throw new UserError('error.required');
  }
  return completeParams[name];
}
