import type { JSX } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

export interface CheckboxProps {
  label: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Checkbox({ label, value, onChange, ...rowProps }: CheckboxProps): JSX.Element {
  return (
    <ListRow
      {...rowProps}
      title={label}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={
        <View
          className={`h-[22px] w-[22px] items-center justify-center rounded-md border-2 ${value ? 'border-primary bg-primary' : 'border-faint'}`}
        >
          {value && <Icon name="check" color="on-primary" size={16} />}
        </View>
      }
    />
  );
}
