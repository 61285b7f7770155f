import type { JSX } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { AddButton } from '../../../components/values/AddButton';
import { removeItem, replaceItem } from '../../../components/values/value-editing';
import { useTranslate } from '../../../hooks/useTranslate';
import { convertToText } from '../../../macro/values/conversion';
import { FixedOrVariableField } from './ControlField';
import type { ParamControlProps } from './param-control';

const MIN_LABEL_COUNT = 2;

/** The answers that a model may choose from, one to a line. */
export function LabelsControl(control: ParamControlProps): JSX.Element {
  const translate = useTranslate();
  const { label, value, onChange } = control;
  const storedLabels = Array.isArray(value) ? value.map((item) => convertToText(item)) : [];
  const labels = Array.from(
    { length: Math.max(storedLabels.length, MIN_LABEL_COUNT) },
    (_item, index) => storedLabels[index] ?? '',
  );
  return (
    <FixedOrVariableField control={control}>
      {labels.map((text, index) => (
        <View key={index} className="flex-row items-center">
          <View className="flex-1">
            <TextField
              label={translate('ai.param.labelNumber', { label, number: index + 1 })}
              isLabelHidden
              autoCapitalize="none"
              value={text}
              onChangeText={(newText) => onChange(replaceItem(labels, index, newText))}
            />
          </View>
          {labels.length > MIN_LABEL_COUNT && (
            <IconButton
              icon="trash"
              label={translate('form.removeRow', { number: index + 1 })}
              color="muted"
              iconSize={18}
              onPress={() => onChange(removeItem(labels, index))}
            />
          )}
        </View>
      ))}
      <AddButton label={translate('common.add')} onPress={() => onChange([...labels, ''])} />
    </FixedOrVariableField>
  );
}
