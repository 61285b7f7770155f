import { uniq } from 'es-toolkit';
import type { JSX } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslate } from '../../hooks/useTranslate';
import type { MacroListItem } from '../../library/macro-list';
import { formatSentence } from '../../macro/sentence';
import { describeTrigger, getTriggerTile } from '../../triggers/trigger-registry';

const MAX_ICON_COUNT = 4;

/** What starts the macro, below its name. */
export function TriggerLine({ macro }: { macro: MacroListItem }): JSX.Element {
  const translate = useTranslate();
  const lineCount = useIsLargeText() ? 2 : 1;
  const triggers = macro.triggers.filter(({ enabled }) => enabled);
  const icons = uniq(triggers.map(({ type }) => getTriggerTile(type).icon)).slice(
    0,
    MAX_ICON_COUNT,
  );

  function describeStart(): string {
    if (triggers.length > 0) {
      return triggers.length === 1
        ? formatSentence(describeTrigger(triggers[0]!))
        : translate('macros.triggerCount', { count: triggers.length });
    }
    const start =
      macro.triggers.length > 0
        ? translate('triggers.offCount', { count: macro.triggers.length })
        : translate('macros.noTriggers');
    return `${start} · ${translate('macros.stepCount', { count: macro.stepCount })}`;
  }

  return (
    <View className="flex-row items-center gap-1.5">
      {(icons.length > 0 ? icons : ['hand' as const]).map((icon) => (
        <Icon key={icon} name={icon} color="muted" size={13} />
      ))}
      <Text variant="caption" color="muted" numberOfLines={lineCount} className="shrink">
        {describeStart()}
      </Text>
    </View>
  );
}
