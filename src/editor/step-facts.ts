import { getRequiredPermissions, type ActionDefinition } from '../engine/action-definition';
import { applyDefaults } from '../engine/param-definition';
import { getParamLabel } from '../engine/step-sentence';
import { listStepVariables, validateParams, type StepVariables } from '../engine/step-validation';
import { translate } from '../i18n/i18n';
import type { Step, StepParams } from '../macro/macro';
import type { PermissionName } from '../platform/permissions';

/** What follows from a step's own parameters, wherever it stands. */
export interface StepFacts {
  paramErrors: string[];
  variables: StepVariables;
  permissions: PermissionName[];
}

// Parsing templates is the slow part of a check, and an edit keeps the other steps' params objects.
const factsByParams = new WeakMap<StepParams, StepFacts>();

export function getStepFacts(action: ActionDefinition, { params }: Step): StepFacts {
  const facts = factsByParams.get(params) ?? {
    paramErrors: Object.entries(validateParams(action.params, params)).map(([name, message]) =>
      translate('error.invalidParam', { label: getParamLabel(action, name), message }),
    ),
    variables: listStepVariables(action, params),
    permissions: getRequiredPermissions(action, applyDefaults(action.params, params)),
  };
  factsByParams.set(params, facts);
  return facts;
}
