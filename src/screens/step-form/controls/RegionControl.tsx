import type { JSX } from 'react';
import { AddButton } from '../../../components/values/AddButton';
import { useTranslate } from '../../../hooks/useTranslate';
import { PickButton } from '../../pickers/PickButton';
import { ThumbnailView } from '../../pickers/ThumbnailView';
import { useThumbnail } from '../../pickers/useThumbnail';
import { FixedOrVariableField } from './ControlField';
import { CoordinateFields } from './CoordinateFields';
import type { ParamControlProps } from './param-control';

const WHOLE_SCREEN = { unit: 'percent', x: 0, y: 0, width: 100, height: 100 };

export function RegionControl(control: ParamControlProps): JSX.Element {
  const translate = useTranslate();
  const thumbnail = useThumbnail(control.value);
  return (
    <FixedOrVariableField control={control}>
      {thumbnail?.image && <ThumbnailView image={thumbnail.image} bounds={thumbnail.bounds} />}
      <PickButton kind="region" variant="wide" label={control.label} onPick={control.onChange} />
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
