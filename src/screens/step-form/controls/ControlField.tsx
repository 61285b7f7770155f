import type { JSX, ReactNode } from 'react';
import { View } from 'react-native';
import { Field } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { RowContent } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useTranslate } from '../../../hooks/useTranslate';
import { isTemplateText } from '../templates/template-editing';
import { TemplateInput } from '../templates/TemplateInput';
import { VariableButton } from '../templates/VariableButton';
import type { ParamControlProps } from './param-control';

type FieldControlProps = Pick<ParamControlProps, 'label' | 'hint' | 'error' | 'param'>;

export interface ControlFieldProps {
  /** The props of the control that renders this field. */
  control: FieldControlProps;
  /** Icon buttons at the end of the label's line. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The padded row of a control: its label, its inputs, and its hint or error. */
export function ControlField({ control, actions, children }: ControlFieldProps): JSX.Element {
  const translate = useTranslate();
  const { label, hint, error, param } = control;
  return (
    <RowContent>
      <Field hint={hint} error={error}>
        <View className="flex-row items-center">
          <Text variant="caption" color="muted" className="flex-1">
            {param.isOptional && !label.includes('(')
              ? translate('form.optionalLabel', { label })
              : label}
          </Text>
          {actions ? <View className="-my-2.5 -mr-2.5 flex-row">{actions}</View> : null}
        </View>
        {children}
      </Field>
    </RowContent>
  );
}

/** An action of a ControlField that removes the stored value. */
export function ClearButton({ control }: { control: ParamControlProps }): JSX.Element {
  const translate = useTranslate();
  return (
    <IconButton
      icon="x"
      label={translate('form.clear', { label: control.label })}
      color="muted"
      iconSize={18}
      onPress={() => control.onChange(undefined)}
    />
  );
}

/** Shows a parameter that takes its value from a variable, with a way back to a fixed value. */
export function VariableField({ control }: { control: ParamControlProps }): JSX.Element {
  const translate = useTranslate();
  const { label, value, onChange, error } = control;
  const text = String(value);
  return (
    <ControlField control={control}>
      <TemplateInput
        label={label}
        value={text}
        onChangeText={(newText) => onChange(newText === '' ? undefined : newText)}
        isMultiline={text.includes('\n')}
        isInvalid={Boolean(error)}
        trailing={
          <IconButton
            icon="x"
            label={translate('form.useFixedValue', { label })}
            color="muted"
            iconSize={18}
            onPress={() => onChange(undefined)}
            className="-my-px"
          />
        }
      />
    </ControlField>
  );
}

export interface FixedOrVariableFieldProps {
  control: ParamControlProps;
  /** The inputs of a fixed value. */
  children: ReactNode;
}

/** A ControlField whose whole value can come from a variable instead. */
export function FixedOrVariableField({
  control,
  children,
}: FixedOrVariableFieldProps): JSX.Element {
  const { label, value, param, onChange } = control;
  if (isTemplateText(value)) {
    return <VariableField control={control} />;
  }
  return (
    <ControlField
      control={control}
      actions={
        <>
          {param.isOptional && value !== undefined && <ClearButton control={control} />}
          <VariableButton label={label} onInsert={onChange} />
        </>
      }
    >
      {children}
    </ControlField>
  );
}
