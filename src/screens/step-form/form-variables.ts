import { createContext, useContext } from 'react';
import type { ValueType } from '../../macro/values/value';

/** A variable that a form's fields can insert. */
export interface AvailableVariable {
  name: string;
  type: ValueType | 'any';
  /** The fields of an object, or the columns of a table. A nested field is a dotted path. */
  fieldNames: string[];
}

/** The local variables in scope, `trigger`, `loop` and `error` included. The list adds globals. */
export const FormVariablesContext = createContext<AvailableVariable[]>([]);

export function useFormVariables(): AvailableVariable[] {
  return useContext(FormVariablesContext);
}
