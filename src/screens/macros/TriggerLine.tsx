import type { JSX } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTranslate } from '../../hooks/useTranslate';
import type { MacroListItem } from '../../library/macro-list';

/** What starts the macro, in one line below its name. */
export function TriggerLine({ macro }: { macro: MacroListItem }): JSX.Element {
  const translate = useTranslate();
  const triggerCount = macro.triggers.filter((trigger) => trigger.enabled).length;
  const start =
    triggerCount > 0
      ? translate('macros.triggerCount', { count: triggerCount })
      : translate('macros.noTriggers');
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={triggerCount > 0 ? 'zap' : 'hand'} color="muted" size={13} />
      <Text variant="caption" color="muted" numberOfLines={1} className="shrink">
        {start} · {translate('macros.stepCount', { count: macro.stepCount })}
      </Text>
    </View>
  );
}
