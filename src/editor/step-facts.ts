import { getRequiredPermissions, type ActionDefinition } from '../engine/action-definition';
import { applyDefaults } from '../engine/param-definition';
import { getParamLabel } from '../engine/step-sentence';
import { listStepVariables, validateParams, type StepVariables } from '../engine/step-validation';
import { i18n, translate } from '../i18n/i18n';
import type { Step, StepParams } from '../macro/macro';
import type { PermissionName } from '../platform/permissions';

/** What follows from a step's own parameters, wherever it stands. */
export interface StepFacts {
  paramErrors: string[];
  variables: StepVariables;
  /** The variables that the step creates. An agent step also provides `ai.last`. */
  createdNames: string[];
  permissions: PermissionName[];
}

// Parsing templates is the slow part of a check, and an edit keeps the other steps' params objects.
let factsByParams = new WeakMap<StepParams, StepFacts>();
// paramErrors are translated.
i18n.on('languageChanged', () => (factsByParams = new WeakMap()));

export function getStepFacts(action: ActionDefinition, { params }: Step): StepFacts {
  const cachedFacts = factsByParams.get(params);
  if (cachedFacts) {
    return cachedFacts;
  }
  const variables = listStepVariables(action, params);
  const facts = {
    paramErrors: Object.entries(validateParams(action.params, params)).map(([name, message]) =>
      translate('error.invalidParam', { label: getParamLabel(action, name), message }),
    ),
    variables,
    createdNames: [...variables.assigned, ...Object.keys(action.getMockVariables?.(params) ?? {})],
    permissions: getRequiredPermissions(action, applyDefaults(action.params, params)),
  };
  factsByParams.set(params, facts);
  return facts;
}
