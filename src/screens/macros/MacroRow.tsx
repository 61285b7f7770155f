import { memo, type JSX } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { formatRelativeTime } from '../../i18n/format';
import type { MacroListItem } from '../../library/macro-list';
import { STATUS_STYLES } from '../logs/run-status';
import { TriggerLine } from './TriggerLine';

interface StatusBadgeProps {
  macro: MacroListItem;
  nowMs: number;
  timeZone: string;
}

function StatusBadge({ macro, nowMs, timeZone }: StatusBadgeProps): JSX.Element {
  const translate = useTranslate();
  const activeStatus = useStore(
    useRuntime().runs.activeRuns,
    ({ runs }) => runs.find(({ run }) => run.macroId === macro.id)?.run.status,
  );
  const { lastRunStatus, lastRunAt, lastFailedStepNumber: stepNumber } = macro;
  if (activeStatus) {
    const { tone } = STATUS_STYLES[activeStatus];
    return <Badge hasDot tone={tone} label={translate(`runStatus.${activeStatus}`)} />;
  }
  if (lastRunStatus === 'none' || lastRunAt === null) {
    return <Badge hasDot tone="neutral" label={translate('macros.notRunYet')} />;
  }
  const detail =
    stepNumber === null
      ? formatRelativeTime(Date.parse(lastRunAt), nowMs, { timeZone })
      : translate('macros.failedStep', { stepNumber });
  const label = `${translate(`runStatus.${lastRunStatus}`)} · ${detail}`;
  return <Badge hasDot tone={STATUS_STYLES[lastRunStatus].tone} label={label} />;
}

export interface MacroRowProps extends StatusBadgeProps {
  onOpenMenu: (macro: MacroListItem) => void;
}

export const MacroRow = memo(function MacroRow({
  onOpenMenu,
  ...statusProps
}: MacroRowProps): JSX.Element {
  const { macro } = statusProps;
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const { macroRepository, platform } = useRuntime();
  const runCommand = useCommandRunner();
  const isStacked = useIsLargeText();

  function openMenu(): void {
    platform.haptics.playFeedback('longPress');
    onOpenMenu(macro);
  }

  return (
    <Card isPadded={false} className="justify-center">
      <Pressable
        role="button"
        accessibilityActions={[{ name: 'longpress', label: translate('common.moreOptions') }]}
        onAccessibilityAction={openMenu}
        onPress={() => navigation.navigate('Editor', { macroId: macro.id })}
        onLongPress={openMenu}
        className={`py-3 pl-3.5 active:opacity-70 ${isStacked ? 'gap-2 pr-3.5' : 'flex-row items-center gap-3 pr-[70px]'}`}
      >
        <IconTile icon={macro.icon} color={macro.color} size="large" />
        <View className={`gap-0.5 ${isStacked ? '' : 'flex-1'}`}>
          <Text weight="semibold" numberOfLines={2}>
            {macro.name}
          </Text>
          <TriggerLine macro={macro} />
          <View className="mt-0.5 flex-row">
            <StatusBadge {...statusProps} />
          </View>
        </View>
      </Pressable>
      <View className={`absolute right-3.5 ${isStacked ? 'top-2.5' : ''}`}>
        <Switch
          label={translate('macros.enable', { name: macro.name })}
          value={macro.enabled}
          onChange={(isEnabled) =>
            runCommand(() => macroRepository.setEnabled(macro.id, isEnabled))
          }
        />
      </View>
    </Card>
  );
});
