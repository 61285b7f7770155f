import { omit, pick } from 'es-toolkit';
import { useState, type JSX, type ReactNode } from 'react';
import { View } from 'react-native';
import { CollapsibleSection } from '../../components/CollapsibleSection';
import type { ParamDefinitions } from '../../engine/param-definition';
import { useTranslate } from '../../hooks/useTranslate';
import type { StepParams } from '../../macro/macro';
import { CONDITION_PARAMS, TIMING_PARAMS } from '../../triggers/trigger-constraints';
import type { TriggerDefinition } from '../../triggers/trigger-definition';
import { getSampleData } from '../../triggers/trigger-registry';
import type { ParamFieldsProps } from '../step-form/controls/param-control';
import { FormVariablesContext } from '../step-form/form-variables';
import { ParamFields } from '../step-form/ParamFields';

/** A type's own parameters that belong beside the cooldown. */
const COOLDOWN_PARAM_NAMES = ['isCooldownPerSender'];

/** Starts open when one of its fields is set, and opens when one is invalid. */
function OptionalFields({
  title,
  ...fieldsProps
}: ParamFieldsProps & { title: string }): JSX.Element {
  const { definitions, values, errors } = fieldsProps;
  const names = Object.keys(definitions);
  const [isOpen, setIsOpen] = useState(() =>
    names.some(
      (name) => values[name] !== undefined && values[name] !== definitions[name]?.defaultValue,
    ),
  );
  if (!isOpen && names.some((name) => errors?.[name])) {
    setIsOpen(true);
  }
  return (
    <CollapsibleSection title={title} isOpen={isOpen} onOpenChange={setIsOpen}>
      <ParamFields {...fieldsProps} />
    </CollapsibleSection>
  );
}

export interface TriggerFieldsProps {
  definition: TriggerDefinition;
  config: StepParams;
  errors: Record<string, string>;
  onChange(changes: StepParams): void;
  /** Shown between the type's own fields and the common ones. */
  extras: ReactNode;
  /** A further collapsible section. */
  children: ReactNode;
}

export function TriggerFields({
  definition,
  config,
  errors,
  onChange,
  extras,
  children,
}: TriggerFieldsProps): JSX.Element {
  const translate = useTranslate();
  const fieldsProps = { texts: definition.getTexts(), values: config, errors, onChange };
  const ownParams: ParamDefinitions = omit(definition.params, COOLDOWN_PARAM_NAMES);
  const timingParams = {
    cooldownSeconds: TIMING_PARAMS.cooldownSeconds,
    ...pick(definition.params, COOLDOWN_PARAM_NAMES),
    deferUntil: TIMING_PARAMS.deferUntil,
  };
  const triggerVariable = {
    name: 'trigger',
    type: 'json' as const,
    fieldNames: Object.keys(getSampleData(definition)),
  };
  // Only the variable conditions are evaluated with the event at hand.
  const conditionVariables = config.hasConditions === true ? [triggerVariable] : [];
  return (
    <>
      {Object.keys(ownParams).length > 0 && (
        <ParamFields definitions={ownParams} {...fieldsProps} />
      )}
      {extras}
      <View>
        <FormVariablesContext value={conditionVariables}>
          <OptionalFields
            title={translate('triggers.onlyIf')}
            definitions={CONDITION_PARAMS}
            {...fieldsProps}
          />
        </FormVariablesContext>
        <OptionalFields
          title={translate('triggers.timing')}
          definitions={timingParams}
          {...fieldsProps}
        />
        {children}
      </View>
    </>
  );
}
