import { getErrorMessage } from '../i18n/user-error';
import type { StepParams } from '../macro/macro';
import { convertToText } from '../macro/values/conversion';
import type { ActionDefinition } from './action-definition';
import { applyDefaults, getEffectiveValue, type ParamDefinitions } from './param-definition';
import { validateVariableName } from './variables/variable-store';

function findErrorMessage(validate: () => void): string | undefined {
  try {
    validate();
    return undefined;
  } catch (error) {
    return getErrorMessage(error);
  }
}

/** Returns the error message of each invalid parameter, `outputName` included, by name. */
export function validateParams(
  definitions: ParamDefinitions,
  params: StepParams,
): Record<string, string> {
  const completeParams = applyDefaults(definitions, params);
  const messages = Object.entries(definitions).map(([name, param]) => [
    name,
    findErrorMessage(() => {
      const stored = getEffectiveValue(name, param, completeParams);
      if (stored !== undefined) {
        param.validateValue(stored);
      }
    }),
  ]);
  if (params.outputName) {
    messages.push([
      'outputName',
      findErrorMessage(() => validateVariableName(convertToText(params.outputName ?? ''))),
    ]);
  }
  return Object.fromEntries(messages.filter(([, message]) => message !== undefined));
}

export interface StepVariables {
  /** Names that must exist when the step runs. A secret is listed as `secret.name`. */
  required: string[];
  optional: string[];
  assigned: string[];
}

/** Lists the variables that a step reads and creates. Invalid parameters contribute none. */
export function listStepVariables(action: ActionDefinition, params: StepParams): StepVariables {
  const completeParams = applyDefaults(action.params, params);
  const variables: StepVariables = { required: [], optional: [], assigned: [] };
  for (const [name, param] of Object.entries(action.params)) {
    findErrorMessage(() => {
      const stored = getEffectiveValue(name, param, completeParams);
      if (stored !== undefined) {
        const { required, optional } = param.listReferences(stored);
        variables.required.push(...required);
        variables.optional.push(...optional);
        variables.assigned.push(...(param.listAssignedNames?.(stored) ?? []));
      }
    });
  }
  if (action.output && typeof params.outputName === 'string' && params.outputName !== '') {
    variables.assigned.push(params.outputName);
  }
  return variables;
}
