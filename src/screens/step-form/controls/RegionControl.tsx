import type { JSX } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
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
  const isUnset = control.param.isOptional && control.value === undefined;
  return (
    <FixedOrVariableField control={control}>
      {thumbnail?.image && <ThumbnailView image={thumbnail.image} bounds={thumbnail.bounds} />}
      <View className="flex-row flex-wrap gap-2">
        <PickButton kind="region" variant="wide" label={control.label} onPick={control.onChange} />
        {isUnset && (
          <Button
            label={translate('form.enterByHand')}
            variant="neutral"
            onPress={() => control.onChange(WHOLE_SCREEN)}
            className="grow"
          />
        )}
      </View>
      {!isUnset && (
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
