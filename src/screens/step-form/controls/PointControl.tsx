import type { JSX } from 'react';
import { PickButton } from '../../pickers/PickButton';
import { ThumbnailView } from '../../pickers/ThumbnailView';
import { useThumbnail } from '../../pickers/useThumbnail';
import { FixedOrVariableField } from './ControlField';
import { CoordinateFields } from './CoordinateFields';
import type { ParamControlProps } from './param-control';

export function PointControl(control: ParamControlProps): JSX.Element {
  const thumbnail = useThumbnail(control.value);
  return (
    <FixedOrVariableField control={control}>
      {thumbnail?.image && (
        <ThumbnailView image={thumbnail.image} bounds={thumbnail.bounds} isPoint />
      )}
      <PickButton kind="point" variant="wide" label={control.label} onPick={control.onChange} />
      <CoordinateFields control={control} lines={[['x', 'y']]} />
    </FixedOrVariableField>
  );
}
