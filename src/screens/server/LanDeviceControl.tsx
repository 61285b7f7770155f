import type { JSX } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { convertToText } from '../../macro/values/conversion';
import { isValueObject } from '../../macro/values/value';
import type { ParamControlProps } from '../step-form/controls/param-control';
import { SelectField } from '../step-form/controls/SelectField';

/** Chooses a paired device for a step. */
export function LanDeviceControl(control: ParamControlProps): JSX.Element {
  const translate = useTranslate();
  const devices = useStore(useRuntime().server.devices.state, ({ config }) => config.pairedDevices);
  const { value = '' } = control;
  const reference = convertToText(isValueObject(value) ? (value.id ?? '') : value);
  const storedName = convertToText(isValueObject(value) ? (value.name ?? '') : value);
  return (
    <SelectField
      control={{
        ...control,
        hint: devices.length === 0 ? translate('lan.param.noDevices') : control.hint,
      }}
      options={devices.map(({ id, name }) => ({
        value: id,
        label: name,
        icon: 'smartphone',
        tileColor: 'sky',
      }))}
      selectedOption={devices.find(({ id, name }) => id === reference || name === reference)?.id}
      placeholder={storedName || undefined}
      onSelect={(id) =>
        control.onChange({ id, name: devices.find((device) => device.id === id)?.name ?? '' })
      }
    />
  );
}
