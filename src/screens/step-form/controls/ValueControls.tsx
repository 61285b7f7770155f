import { useState, type JSX } from 'react';
import { View } from 'react-native';
import type { ValueSettings } from '../../../actions/params';
import { Button } from '../../../components/Button';
import { ItemInputContext, ScalarInput } from '../../../components/values/ScalarInput';
import { TreeEditor } from '../../../components/values/TreeEditor';
import { createEmptyValue } from '../../../components/values/value-editing';
import { ValueEditor } from '../../../components/values/ValueEditor';
import { useTranslate } from '../../../hooks/useTranslate';
import { VALUE_TYPES, type ValueType } from '../../../macro/values/value';
import { TemplateInput } from '../templates/TemplateInput';
import { VariableSheet } from '../templates/VariableSheet';
import { ControlField, FixedOrVariableField } from './ControlField';
import type { ParamControlProps } from './param-control';

interface TypedValueFieldProps {
  control: ParamControlProps;
  type: ValueType | undefined;
}

function TypedValueField({ control, type }: TypedValueFieldProps): JSX.Element {
  const { label, value = '', onChange, error } = control;
  const inputProps = { label, value, onChange, isInvalid: Boolean(error) };
  const isScalar = type === undefined || type === 'text' || type === 'number';
  return (
    <ItemInputContext value={TemplateInput}>
      {isScalar ? (
        <ControlField control={control}>
          <ScalarInput
            {...inputProps}
            isNumeric={type === 'number'}
            isMultiline={type === 'text' || (typeof value === 'string' && value.includes('\n'))}
          />
        </ControlField>
      ) : (
        <FixedOrVariableField control={control}>
          {type !== 'bool' && value === '' ? (
            <SourceButtons control={control} type={type} />
          ) : (
            <ValueEditor {...inputProps} type={type} />
          )}
        </FixedOrVariableField>
      )}
    </ItemInputContext>
  );
}

/** An empty list, table or JSON parameter usually comes from an earlier step. */
function SourceButtons({
  control,
  type,
}: {
  control: ParamControlProps;
  type: ValueType;
}): JSX.Element {
  const translate = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="flex-row gap-2">
      <Button
        variant="soft"
        label={translate('form.useVariable')}
        onPress={() => setIsOpen(true)}
        className="flex-1"
      />
      <Button
        variant="neutral"
        label={translate('form.enterByHand')}
        onPress={() => control.onChange(type === 'list' ? [''] : createEmptyValue(type))}
        className="flex-1"
      />
      {isOpen && <VariableSheet onInsert={control.onChange} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

export function ValueControl(control: ParamControlProps<ValueSettings>): JSX.Element {
  const { value = '', params, param } = control;
  const chosenType = VALUE_TYPES.find(
    (type) => type === params[param.settings.typeParamName ?? ''],
  );
  // Without a type, JSON text would stay text, so a stored structure is edited only as a tree.
  if (!chosenType && typeof value === 'object' && value !== null) {
    return (
      <ItemInputContext value={TemplateInput}>
        <FixedOrVariableField control={control}>
          <TreeEditor value={value} onChange={control.onChange} />
        </FixedOrVariableField>
      </ItemInputContext>
    );
  }
  return <TypedValueField control={control} type={chosenType} />;
}

/** The control of the kinds `list`, `table` and `json`. */
export function StructureControl(control: ParamControlProps): JSX.Element {
  return (
    <TypedValueField
      control={control}
      type={VALUE_TYPES.find((type) => type === control.param.kind)}
    />
  );
}
