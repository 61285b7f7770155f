import type { JSX } from 'react';
import { FixedOrVariableField } from './ControlField';
import { CoordinateFields } from './CoordinateFields';
import type { ParamControlProps } from './param-control';

export function PointControl(control: ParamControlProps): JSX.Element {
  return (
    <FixedOrVariableField control={control}>
      <CoordinateFields control={control} lines={[['x', 'y']]} />
    </FixedOrVariableField>
  );
}
