import type { JSX, ReactNode } from 'react';
import type { DeferredSettings } from '../../../actions/params';
import { useRuntime } from '../../../hooks/useRuntime';
import type { StepParams } from '../../../macro/macro';
import {
  describeGlobals,
  FormVariablesContext,
  useFormVariables,
  type AvailableVariable,
} from '../form-variables';
import { findSingleExpression } from '../templates/template-editing';
import type { ParamControlProps } from './param-control';
import { TextControl } from './TextControls';

export interface LocalVariablesProps {
  /** Names that the action provides for each item or row. */
  names: string[] | undefined;
  params: StepParams;
  children: ReactNode;
}

/** Puts names first in the variable list. `row` and `item` get the columns of the step's table. */
export function LocalVariables({ names = [], params, children }: LocalVariablesProps): JSX.Element {
  const { globals } = useRuntime();
  const outerLocals = useFormVariables();
  const sourceNames = Object.values(params).map(findSingleExpression);
  const source = [...outerLocals, ...describeGlobals(globals, outerLocals)].find(
    ({ name, type }) => type === 'table' && sourceNames.includes(name),
  );
  const locals = names.map((name): AvailableVariable => ({
    name,
    type: 'any',
    fieldNames: name === 'row' || name === 'item' ? (source?.fieldNames ?? []) : [],
  }));
  return (
    <FormVariablesContext
      value={[...locals, ...outerLocals.filter(({ name }) => !names.includes(name))]}
    >
      {children}
    </FormVariablesContext>
  );
}

export function DeferredValueControl(control: ParamControlProps<DeferredSettings>): JSX.Element {
  return (
    <LocalVariables names={control.param.settings.localNames} params={control.params}>
      <TextControl {...control} param={{ ...control.param, settings: {} }} />
    </LocalVariables>
  );
}
