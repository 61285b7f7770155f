import type { JSX } from 'react';
import { useTranslate } from '../../hooks/useTranslate';
import { SegmentedControl } from '../SegmentedControl';

export interface BooleanInputProps {
  label: string;
  /** undefined selects neither option. */
  value: boolean | undefined;
  onChange(value: boolean): void;
}

export function BooleanInput({ label, value, onChange }: BooleanInputProps): JSX.Element {
  const translate = useTranslate();
  return (
    <SegmentedControl
      label={label}
      options={[
        { value: 'true', label: translate('values.true') },
        { value: 'false', label: translate('values.false') },
      ]}
      value={String(value)}
      onChange={(option) => onChange(option === 'true')}
    />
  );
}
