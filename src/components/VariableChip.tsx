import type { JSX } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface VariableChipProps {
  name: string;
  /** Marks a name that no step, trigger or global defines. */
  isUnknown?: boolean;
}

/** Android cannot round the background of nested text, so put chips in a wrapping row of words. */
export function VariableChip({ name, isUnknown = false }: VariableChipProps): JSX.Element {
  return (
    <View
      className={`max-w-full rounded-md px-1.5 py-px ${isUnknown ? 'bg-warning/10' : 'bg-variable/15'}`}
    >
      <Text
        variant="caption"
        weight="semibold"
        color={isUnknown ? 'warning' : 'variable'}
        numberOfLines={1}
      >
        {name}
      </Text>
    </View>
  );
}
