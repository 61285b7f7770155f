import { useCallback, type JSX } from 'react';
import { useAsyncData } from '../../../hooks/useAsyncData';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTranslate } from '../../../hooks/useTranslate';
import { getErrorMessage } from '../../../i18n/user-error';
import { convertToText } from '../../../macro/values/conversion';
import { isValueObject } from '../../../macro/values/value';
import type { ParamControlProps } from './param-control';
import { SelectField } from './SelectField';

export function MacroControl(control: ParamControlProps): JSX.Element {
  const translate = useTranslate();
  const { macroRepository } = useRuntime();
  const { data: macros, error } = useAsyncData(
    useCallback(() => macroRepository.listSummaries(), [macroRepository]),
    macroRepository.subscribeToChanges,
  );
  const { value = '' } = control;
  const reference = convertToText(isValueObject(value) ? (value.id ?? '') : value);
  const storedName = convertToText(isValueObject(value) ? (value.name ?? '') : value);
  const selectedMacro = macros?.find(({ id, name }) => id === reference || name === reference);
  const isMissing = macros !== undefined && reference !== '' && !selectedMacro;
  return (
    <SelectField
      control={{
        ...control,
        hint: isMissing && isValueObject(value) ? translate('form.macroMissing') : control.hint,
        error: control.error ?? (error && getErrorMessage(error)),
      }}
      options={(macros ?? []).map(({ id, name, icon, color }) => ({
        value: id,
        label: name,
        icon,
        tileColor: color,
      }))}
      selectedOption={selectedMacro?.id}
      placeholder={storedName || undefined}
      onSelect={(id) =>
        control.onChange({ id, name: macros?.find((macro) => macro.id === id)?.name ?? '' })
      }
    />
  );
}
