import { createContext, useContext } from 'react';
import type { GlobalVariables } from '../../engine/variables/global-variables';
import { getValueType } from '../../macro/values/conversion';
import { getColumnNames, isTable } from '../../macro/values/table';
import {
  isValueObject,
  type Value,
  type ValueObject,
  type ValueType,
} from '../../macro/values/value';
import { listGlobalVariables } from '../variables/useGlobalVariables';

/** A variable that a form's fields can insert. */
export interface AvailableVariable {
  name: string;
  type: ValueType | 'any';
  /** The fields of an object, or the columns of a table. A nested field is a dotted path. */
  fieldNames: string[];
}

/** The local variables in scope, `trigger`, `loop` and `error` included. The list adds globals. */
export const FormVariablesContext = createContext<AvailableVariable[]>([]);

/** The values that the user tries the step with, by variable name. */
export const SampleValuesContext = createContext<ValueObject>({});

export function useFormVariables(): AvailableVariable[] {
  return useContext(FormVariablesContext);
}

function listFieldNames(value: Value): string[] {
  if (isTable(value)) {
    return getColumnNames(value.length > 0 ? value.slice(0, 1) : value);
  }
  return isValueObject(value) ? Object.keys(value) : [];
}

/** Describes the globals that no local hides. */
export function describeGlobals(
  globals: GlobalVariables,
  locals: AvailableVariable[],
): AvailableVariable[] {
  return listGlobalVariables(globals)
    .filter(({ name }) => !locals.some((local) => local.name === name))
    .map(({ name, value }) => ({
      name,
      type: getValueType(value),
      fieldNames: listFieldNames(value),
    }));
}
