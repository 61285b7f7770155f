import { omitBy, pickBy } from 'es-toolkit';
import type { ActionRegistry } from '../engine/action-definition';
import type { MacroWithTriggers } from '../macro/file-format/macro-file';
import {
  isPasswordLabel,
  isSecretName,
  REMOVED_SECRET,
  removeLiteral,
  removeSecretsFromText,
} from '../macro/file-format/secret-patterns';
import type { Step, StepParams } from '../macro/macro';
import { isValueObject, type Value, type ValueObject } from '../macro/values/value';
import { listStrings, mapStepParams } from './param-traversal';

/** Fields that name the `value` or `text` beside them: a header, a variable, a form field. */
const NAME_FIELDS = ['key', 'name', 'variableName'];
const TARGET_FIELDS = ['selector', 'element', 'field', 'label', 'target'];
const CONTENT_FIELDS = ['value', 'text'];
/** A parameter of these kinds holds no credential, even when it is named like one. */
const NON_SECRET_KINDS = ['choice', 'multiChoice', 'boolean', 'variableName', 'macro', 'path'];
const TYPING_ACTION = /^(type|append|paste|set)\w*Text$/;

/** A keystore alias would give the step the credentials of the phone that imports it. */
export function removeAliases(object: StepParams): ValueObject {
  return omitBy(object, (_value, name) =>
    /^(credential|key|token|secret)Alias$/.test(String(name)),
  ) as ValueObject;
}

function removeSecretValue(stored: Value): Value {
  if (typeof stored === 'string' || typeof stored === 'number') {
    return removeLiteral(String(stored));
  }
  return Array.isArray(stored) ? stored.map(removeSecretValue) : removeSecretsFromValue(stored);
}

function isPasswordTarget(target: Value | undefined): boolean {
  return (
    (isValueObject(target) && target.isPassword === true) ||
    listStrings(target).some(isPasswordLabel)
  );
}

function hasSecretContent(object: ValueObject): boolean {
  return (
    NAME_FIELDS.some((field) => typeof object[field] === 'string' && isSecretName(object[field])) ||
    TARGET_FIELDS.some((field) => isPasswordTarget(object[field]))
  );
}

function removeSecretsFromObject(
  object: ValueObject,
  isContentSecret = hasSecretContent(object),
): ValueObject {
  return Object.fromEntries(
    Object.entries(object).map(([name, stored]) => {
      const isSecret = isSecretName(name) || (isContentSecret && CONTENT_FIELDS.includes(name));
      return [name, isSecret ? removeSecretValue(stored) : removeSecretsFromValue(stored)];
    }),
  );
}

/** Replaces what is recognizable as a credential by its field name, its label or its form. */
export function removeSecretsFromValue(stored: Value): Value {
  if (typeof stored === 'string') {
    return removeSecretsFromText(stored);
  }
  if (Array.isArray(stored)) {
    return stored.map(removeSecretsFromValue);
  }
  return isValueObject(stored) ? removeSecretsFromObject(stored) : stored;
}

/** A typing step without a target types into the field that the step before it tapped. */
function isTypingAfterPasswordTap(step: Step, previousStep: Step | undefined): boolean {
  return (
    TYPING_ACTION.test(step.actionType) &&
    TARGET_FIELDS.every((field) => !step.params[field]) &&
    previousStep?.actionType.startsWith('tap') === true &&
    Object.values(previousStep.params).some(isPasswordTarget)
  );
}

export function removeSecretsFromMacro(
  registry: ActionRegistry,
  macro: MacroWithTriggers,
): MacroWithTriggers {
  const steps = macro.graph.steps.map((step, index, allSteps) => {
    const params = removeAliases(
      mapStepParams(registry, step, (stored, { kind }) =>
        kind === 'secret' ? removeSecretValue(stored) : stored,
      ),
    );
    const isContentSecret =
      hasSecretContent(params) || isTypingAfterPasswordTap(step, allSteps[index - 1]);
    const definitions = registry.get(step.actionType)?.params ?? {};
    const keptParams = pickBy(params, (_stored, name) =>
      NON_SECRET_KINDS.includes(definitions[name]?.kind ?? ''),
    );
    return {
      ...step,
      params: { ...removeSecretsFromObject(params, isContentSecret), ...keptParams },
    };
  });
  const triggers = macro.triggers.map((trigger) => {
    const config = removeSecretsFromObject(removeAliases(trigger.config));
    // A trigger resolves no templates, so the marker would become a token that everyone knows.
    return {
      ...trigger,
      config: omitBy(config, (value) => value === REMOVED_SECRET) as ValueObject,
    };
  });
  return { ...macro, graph: { ...macro.graph, steps }, triggers };
}
