import type { JSX } from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { FirstLine } from '../../components/FirstLine';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslate } from '../../hooks/useTranslate';
import { formatTime } from '../../i18n/format';
import { formatRunDuration, getCauseLabel, getStatusLabel } from '../../library/run-description';
import type { RunSummary } from '../../storage/run-repository';
import { StatusIcon } from './StatusIcon';

export interface RunRowProps {
  run: RunSummary;
  nowMs: number;
  timeZone: string;
}

export function RunRow({ run, nowMs, timeZone }: RunRowProps): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const isStacked = useIsLargeText();
  const time = formatTime(Date.parse(run.startedAt), { timeZone });
  const facts = [
    isStacked && time,
    getStatusLabel(run),
    run.causeDetail || getCauseLabel(run.cause),
    run.endedAt !== null && run.refusal === null && formatRunDuration(run, nowMs),
  ];
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
      className="flex-row gap-3 px-3.5 py-3 active:bg-muted/10"
    >
      <FirstLine>
        <StatusIcon status={run.refusal ?? run.status} size={21} />
      </FirstLine>
      <View className="flex-1 gap-0.5">
        <View className={isStacked ? '' : 'flex-row items-center gap-2'}>
          <Text weight="medium" numberOfLines={isStacked ? 2 : 1} className="shrink">
            {run.macroName}
          </Text>
          {run.mode !== 'real' && <Badge tone="info" label={translate(`logs.mode.${run.mode}`)} />}
          {!isStacked && (
            <Text variant="caption" color="muted" className="ml-auto">
              {time}
            </Text>
          )}
        </View>
        <Text variant="caption" color="muted" numberOfLines={isStacked ? 3 : 2}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {run.message ? (
          <Text
            variant="caption"
            color={run.status === 'failed' ? 'danger' : 'muted'}
            numberOfLines={2}
          >
            {run.message}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
