import { omit } from 'es-toolkit';
import type { JSX } from 'react';
import { Field } from '../../../components/Field';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { ItemInputContext, ScalarInput } from '../../../components/values/ScalarInput';
import { useTranslate } from '../../../hooks/useTranslate';
import { isValueObject, type Value } from '../../../macro/values/value';
import { TemplateInput } from '../templates/TemplateInput';
import { changeUnit } from './coordinate-units';
import { FieldRow } from './FieldRow';
import type { ParamControlProps } from './param-control';

type CoordinateName = 'x' | 'y' | 'width' | 'height';

export interface CoordinateFieldsProps {
  control: ParamControlProps;
  /** The fields of each line. */
  lines: CoordinateName[][];
}

/** Manual entry of a point or a region, in pixels or in percent of the screen. */
export function CoordinateFields({ control, lines }: CoordinateFieldsProps): JSX.Element {
  const translate = useTranslate();
  const coordinates = isValueObject(control.value) ? control.value : {};
  // The thumbnail goes, because it shows the picked coordinates.
  const changeField = (name: string, value: Value): void =>
    control.onChange({ ...omit(coordinates, ['thumbnailId']), [name]: value });
  return (
    <ItemInputContext value={TemplateInput}>
      <SegmentedControl
        label={translate('screenControl.unit')}
        options={(['pixels', 'percent'] as const).map((unit) => ({
          value: unit,
          label: translate(`screenControl.unit.${unit}`),
        }))}
        value={coordinates.unit === 'percent' ? 'percent' : 'pixels'}
        onChange={(unit) => control.onChange(changeUnit(coordinates, unit))}
      />
      {lines.map((names) => (
        <FieldRow key={names[0]}>
          {names.map((name) => (
            <Field key={name} label={translate(`screenControl.${name}`)}>
              <ScalarInput
                label={`${control.label}, ${translate(`screenControl.${name}`)}`}
                value={coordinates[name] ?? ''}
                onChange={(value) => changeField(name, value)}
                isNumeric
                isInvalid={Boolean(control.error)}
              />
            </Field>
          ))}
        </FieldRow>
      ))}
    </ItemInputContext>
  );
}
