import type { JSX } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Text } from '../../../components/Text';

export interface ChipRowProps {
  title?: string;
  labels: readonly string[];
  selectedLabel?: string;
  onSelect(label: string, index: number): void;
}

/** One scrolling line of suggestions. */
export function ChipRow({ title, labels, selectedLabel, onSelect }: ChipRowProps): JSX.Element {
  return (
    <View className="-mb-1.5">
      {title ? (
        <Text variant="caption" color="muted">
          {title}
        </Text>
      ) : null}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: 8 }}
      >
        {labels.map((label, index) => (
          <Chip
            key={label}
            label={label}
            isSelected={label === selectedLabel}
            onPress={() => onSelect(label, index)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
