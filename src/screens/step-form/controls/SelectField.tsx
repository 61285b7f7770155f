import { useState, type JSX } from 'react';
import type { Choice } from '../../../components/ChoiceSheet';
import { SelectRow } from '../../../components/SelectRow';
import { useTranslate } from '../../../hooks/useTranslate';
import { isTemplateText } from '../templates/template-editing';
import { VariableSheet } from '../templates/VariableSheet';
import { VariableField } from './ControlField';
import type { ParamControlProps } from './param-control';

const VARIABLE_OPTION = Symbol('variable');
const NO_OPTION = Symbol('none');

export interface SelectFieldProps {
  control: ParamControlProps;
  options: Choice<string>[];
  selectedOption: string | undefined;
  onSelect(option: string): void;
  placeholder?: string;
}

/** A row that chooses one option, a variable or, for an optional parameter, nothing. */
export function SelectField({
  control,
  options,
  selectedOption,
  onSelect,
  placeholder,
}: SelectFieldProps): JSX.Element {
  const translate = useTranslate();
  const [isChoosingVariable, setIsChoosingVariable] = useState(false);
  const { label, hint, error, param, value, onChange } = control;
  if (isTemplateText(value) && !options.some((option) => option.value === selectedOption)) {
    return <VariableField control={control} />;
  }

  function selectOption(option: string | symbol): void {
    if (typeof option === 'string') {
      onSelect(option);
    } else if (option === VARIABLE_OPTION) {
      setIsChoosingVariable(true);
    } else {
      onChange(undefined);
    }
  }

  const canBeEmpty = param.isOptional && param.defaultValue === undefined;
  return (
    <>
      <SelectRow<string | symbol>
        title={label}
        subtitle={error ? undefined : hint}
        error={error}
        placeholder={placeholder}
        options={[
          ...(canBeEmpty ? [{ value: NO_OPTION, label: translate('common.notSet') }] : []),
          ...options,
          { value: VARIABLE_OPTION, label: translate('form.fromVariable'), icon: 'braces' },
        ]}
        value={selectedOption}
        onChange={selectOption}
      />
      {isChoosingVariable && (
        <VariableSheet onInsert={onChange} onClose={() => setIsChoosingVariable(false)} />
      )}
    </>
  );
}
