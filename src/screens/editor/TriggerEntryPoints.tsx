import type { JSX } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTranslate } from '../../hooks/useTranslate';

/** The row above the first step, which says what starts the macro. */
export function TriggerSummaryRow(): JSX.Element {
  const translate = useTranslate();
  return (
    <View className="min-h-12 flex-row items-center gap-3 rounded-card border border-dashed border-faint px-4 py-2">
      <Icon name="zap" color="warning" size={18} />
      <Text className="flex-1">{translate('editor.startsManually')}</Text>
    </View>
  );
}
