import type { JSX } from 'react';
import { AddButton } from '../../../components/values/AddButton';
import { useTranslate } from '../../../hooks/useTranslate';
import { FixedOrVariableField } from './ControlField';
import { CoordinateFields } from './CoordinateFields';
import type { ParamControlProps } from './param-control';

const WHOLE_SCREEN = { unit: 'percent', x: 0, y: 0, width: 100, height: 100 };

export function RegionControl(control: ParamControlProps): JSX.Element {
  const translate = useTranslate();
  return (
    <FixedOrVariableField control={control}>
      {control.param.isOptional && control.value === undefined ? (
        <AddButton
          label={translate('form.enterByHand')}
          onPress={() => control.onChange(WHOLE_SCREEN)}
        />
      ) : (
        <CoordinateFields
          control={control}
          lines={[
            ['x', 'y'],
            ['width', 'height'],
          ]}
        />
      )}
    </FixedOrVariableField>
  );
}
