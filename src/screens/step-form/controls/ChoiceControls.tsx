import { upperFirst } from 'es-toolkit';
import type { JSX } from 'react';
import { View } from 'react-native';
import { getOptionLabel, type ChoiceSettings } from '../../../actions/params';
import { Chip } from '../../../components/Chip';
import { SwitchRow } from '../../../components/Switch';
import { useRuntime } from '../../../hooks/useRuntime';
import { convertToText, readBoolean } from '../../../macro/values/conversion';
import { describeGlobals, useFormVariables } from '../form-variables';
import { isTemplateText } from '../templates/template-editing';
import { VariableButton } from '../templates/VariableButton';
import { FixedOrVariableField, VariableField } from './ControlField';
import type { ParamControlProps } from './param-control';
import { SelectField } from './SelectField';
import { WeekdayToggles } from './WeekdayToggles';

/** Labels are written for the step's sentence, so most start in lower case. */
function formatOptionLabel(
  settings: ChoiceSettings,
  option: string,
  optionLabels: Record<string, string>,
): string {
  const label = getOptionLabel(settings, option, optionLabels);
  return settings.isVerbatim ? label : upperFirst(label);
}

export function BooleanControl(control: ParamControlProps): JSX.Element {
  const { globals } = useRuntime();
  const locals = useFormVariables();
  const { label, hint, error, value = false, onChange } = control;
  if (isTemplateText(value)) {
    return <VariableField control={control} />;
  }
  // Most switches never need a variable, so the button appears only when one would fit.
  const hasBooleanVariable = [...locals, ...describeGlobals(globals, locals)].some(
    ({ type }) => type === 'bool',
  );
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <SwitchRow
          title={label}
          subtitle={error ?? hint}
          value={readBoolean(value) === true}
          onChange={onChange}
        />
      </View>
      {hasBooleanVariable && (
        <VariableButton label={label} onInsert={onChange} className="-ml-2 mr-1" />
      )}
    </View>
  );
}

export function ChoiceControl(control: ParamControlProps<ChoiceSettings>): JSX.Element {
  const { settings } = control.param;
  return (
    <SelectField
      control={control}
      options={settings.options.map((option) => ({
        value: option,
        label: formatOptionLabel(settings, option, control.optionLabels),
      }))}
      selectedOption={convertToText(control.value ?? '')}
      onSelect={control.onChange}
    />
  );
}

interface ToggleOption {
  option: string;
  label: string;
  isSelected: boolean;
  toggle(): void;
}

function listToggleOptions({
  param,
  value,
  optionLabels,
  onChange,
}: ParamControlProps<ChoiceSettings>): ToggleOption[] {
  const { settings } = param;
  const selectedOptions = Array.isArray(value) ? value : [];
  return settings.options.map((option) => ({
    option,
    label: formatOptionLabel(settings, option, optionLabels),
    isSelected: selectedOptions.includes(option),
    toggle: () =>
      onChange(
        settings.options.filter((other) => selectedOptions.includes(other) !== (other === option)),
      ),
  }));
}

export function MultiChoiceControl(control: ParamControlProps<ChoiceSettings>): JSX.Element {
  return (
    <FixedOrVariableField control={control}>
      <View className="-mb-1.5 flex-row flex-wrap gap-x-2">
        {listToggleOptions(control).map(({ option, label, isSelected, toggle }) => (
          <Chip
            key={option}
            label={label}
            icon={isSelected ? 'check' : undefined}
            isSelected={isSelected}
            onPress={toggle}
          />
        ))}
      </View>
    </FixedOrVariableField>
  );
}

export function WeekdaysControl(control: ParamControlProps): JSX.Element {
  const { value, onChange } = control;
  return (
    <FixedOrVariableField control={control}>
      <WeekdayToggles days={Array.isArray(value) ? value : []} onChange={onChange} />
    </FixedOrVariableField>
  );
}
