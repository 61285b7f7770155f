import type { ComponentType, ReactNode } from 'react';
import type { ActionDefinition } from '../../../engine/action-definition';
import type { ParamDefinition, ParamDefinitions } from '../../../engine/param-definition';
import type { ActionTexts } from '../../../i18n/action-texts';
import type { StepParams } from '../../../macro/macro';
import type { Value } from '../../../macro/values/value';

/** Labels, hints and choice labels by parameter name. Field x of rows parameter p is `p.x`. */
export type ParamTexts = Pick<ActionTexts, 'params' | 'hints' | 'options'>;

export interface ParamFieldsProps {
  definitions: ParamDefinitions;
  texts: ParamTexts;
  /** The stored values, without defaults. */
  values: StepParams;
  /** Messages by parameter name, as validateParams returns them. */
  errors?: Record<string, string>;
  /** Receives only the changed values. */
  onChange(changes: StepParams): void;
  /** The form is one row of another form's control. */
  isNested?: boolean;
  /** Keeps element parameters among the others. Defaults to isNested. */
  isInDeclaredOrder?: boolean;
  /** Keyed rows that follow the parameters in their card. */
  trailingRows?: ReactNode[];
}

/** A control is one row of a RowGroup, so it pads itself: with ControlField, or by being a row. */
export interface ParamControlProps<Settings = object> {
  name: string;
  param: ParamDefinition<unknown, Settings>;
  /** The stored value, or the default when none is stored. Text may hold templates. */
  value: Value | undefined;
  /** undefined restores the default. */
  onChange(value: Value | undefined): void;
  label: string;
  hint?: string;
  error?: string;
  optionLabels: Record<string, string>;
  /** The texts of the whole form. */
  texts: ParamTexts;
  /** All values of the form, with defaults. */
  params: StepParams;
  /** Changes other parameters of the form. */
  onChangeParams(changes: StepParams): void;
  /** Renders a nested form, such as one row of a rows parameter. */
  renderFields(props: ParamFieldsProps): ReactNode;
}

/** Controls by parameter kind. Each declares the settings of its own kind. */
export type ParamControls = Record<string, ComponentType<ParamControlProps<never>>>;

export interface StepPreviewProps {
  action: ActionDefinition;
  /** The form's current values with defaults. They may be incomplete, invalid or templates. */
  params: StepParams;
}

/** Components shown above the fields, by action type. */
export type StepPreviews = Record<string, ComponentType<StepPreviewProps>>;
