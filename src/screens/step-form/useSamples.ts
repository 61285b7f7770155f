import { attempt } from 'es-toolkit';
import { useMemo, useState } from 'react';
import type { ActionDefinition } from '../../engine/action-definition';
import { useRuntime } from '../../hooks/useRuntime';
import type { StepParams } from '../../macro/macro';
import { VALUE_CONVERTERS } from '../../macro/values/conversion';
import { getField, isValueObject, type Value, type ValueObject } from '../../macro/values/value';
import type { AvailableVariable } from './form-variables';
import { listSampleVariables, type SampleVariable } from './step-trial';

export interface Samples {
  variables: (SampleVariable & { editedValue: Value })[];
  /** The edited values, converted to their types where they are valid. */
  values: ValueObject;
  setValue(name: string, value: Value): void;
}

/** Keeps a sample value for each variable that the step reads. */
export function useSamples(
  action: ActionDefinition,
  params: StepParams,
  locals: AvailableVariable[],
): Samples {
  const { globals } = useRuntime();
  const [editedValues, setEditedValues] = useState<ValueObject>({});
  return useMemo(() => {
    const isGlobal = (name: string): boolean => globals.store.findValue(name) !== undefined;
    const variables = listSampleVariables(action, params, locals, isGlobal).map((variable) => {
      const { name, initialValue } = variable;
      const editedValue = getField(editedValues, name) ?? initialValue;
      // A field that the step starts to read later still needs its sample.
      const hasFields = isValueObject(initialValue) && isValueObject(editedValue);
      return {
        ...variable,
        editedValue: hasFields ? { ...initialValue, ...editedValue } : editedValue,
      };
    });
    const values = variables.map(({ name, type, editedValue }) => [
      name,
      attempt(() => VALUE_CONVERTERS[type](editedValue))[1] ?? editedValue,
    ]);
    return {
      variables,
      values: Object.fromEntries(values),
      setValue: (name, value) => setEditedValues((oldValues) => ({ ...oldValues, [name]: value })),
    };
  }, [action, params, locals, globals, editedValues]);
}
