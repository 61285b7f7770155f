import type { JSX } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { VariableChip } from '../../components/VariableChip';

export interface NamedValueProps {
  name: string;
  preview: string;
  note?: string;
}

export function NamedValue({ name, preview, note }: NamedValueProps): JSX.Element {
  return (
    <View className="gap-1.5 rounded-xl bg-muted/10 p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <VariableChip name={name} />
        <Text variant="caption" color="muted">
          {note}
        </Text>
      </View>
      <Text variant="caption" weight="mono" selectable>
        {preview === '' ? '“”' : preview}
      </Text>
    </View>
  );
}
