import type { JSX, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { FirstLine } from '../../components/FirstLine';
import { Icon } from '../../components/Icon';
import { StepSentence } from '../../components/StepSentence';
import { Text } from '../../components/Text';
import { VariableChip } from '../../components/VariableChip';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslate } from '../../hooks/useTranslate';
import { formatDuration, formatTime } from '../../i18n/format';
import type { LogRow } from '../../library/log-rows';
import type { RunStepLog } from '../../macro/run';
import { StatusIcon } from './StatusIcon';

const INDENT_WIDTH = 14;
const MAX_INDENT_DEPTH = 4;
const MAX_CHANGE_COUNT = 3;
const RESULT_STATUSES = {
  running: 'running',
  ok: 'ok',
  fail: 'failed',
  skipped: 'skipped',
} as const;

interface RowFrameProps {
  depth: number;
  icon: ReactNode;
  durationMs?: number;
  isHighlighted?: boolean;
  isExpanded?: boolean;
  onPress?: () => void;
  children: ReactNode;
}

function RowFrame({
  depth,
  icon,
  durationMs,
  isHighlighted,
  isExpanded,
  onPress,
  children,
}: RowFrameProps): JSX.Element {
  const isStacked = useIsLargeText();
  const duration = durationMs !== undefined && (
    <Text variant="caption" weight="mono" color="muted" className="pt-px">
      {formatDuration(durationMs)}
    </Text>
  );
  return (
    <Pressable
      role={onPress && 'button'}
      aria-expanded={isExpanded}
      onPress={onPress}
      className={`min-h-12 px-3.5 py-3 ${onPress ? 'active:opacity-70' : ''} ${isHighlighted ? 'bg-danger/10' : ''}`}
    >
      <View
        className="flex-row gap-3"
        style={{ marginLeft: Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH }}
      >
        <FirstLine>{icon}</FirstLine>
        <View className="flex-1 gap-0.5">
          {children}
          {isStacked && duration}
        </View>
        {!isStacked && duration}
      </View>
    </Pressable>
  );
}

function EntryDetails({ entry, timeZone }: { entry: RunStepLog; timeZone: string }): JSX.Element {
  const translate = useTranslate();
  const time = formatTime(entry.startedAtMs, { timeZone, precision: 'milliseconds' });
  return (
    <>
      <Text variant="caption" color="muted" numberOfLines={3}>
        {entry.message ? `${time} · ${entry.message}` : time}
      </Text>
      {entry.changes.slice(0, MAX_CHANGE_COUNT).map(({ name, type, preview }) => (
        <View key={name} className="flex-row items-center gap-1">
          <VariableChip name={name} />
          <Text variant="caption" color="muted" numberOfLines={1} className="flex-1">
            {type === null ? translate('logs.variableDeleted') : `= ${preview}`}
          </Text>
        </View>
      ))}
    </>
  );
}

export interface LogRowContentProps {
  row: LogRow;
  timeZone: string;
  isHighlighted: boolean;
  onToggle: () => void;
  onOpenEntry: (entry: RunStepLog) => void;
}

export function LogRowContent({
  row,
  timeZone,
  isHighlighted,
  onToggle,
  onOpenEntry,
}: LogRowContentProps): JSX.Element {
  const translate = useTranslate();
  switch (row.type) {
    case 'entry': {
      const { entry } = row;
      return (
        <RowFrame
          depth={row.depth}
          icon={
            <View role="img" aria-label={translate(`logs.result.${entry.result}`)}>
              <StatusIcon status={RESULT_STATUSES[entry.result]} />
            </View>
          }
          durationMs={entry.result === 'running' ? undefined : entry.durationMs}
          isHighlighted={isHighlighted}
          onPress={() => onOpenEntry(entry)}
        >
          <StepSentence parts={entry.step.sentence} weight="medium" />
          <EntryDetails entry={entry} timeZone={timeZone} />
        </RowFrame>
      );
    }
    case 'iteration':
      return (
        <RowFrame
          depth={row.depth}
          icon={
            <Icon
              name={row.isExpanded ? 'chevron-down' : 'chevron-right'}
              color="muted"
              size={20}
            />
          }
          durationMs={row.durationMs}
          isExpanded={row.isExpanded}
          onPress={onToggle}
        >
          <Text color={row.hasFailure ? 'danger' : 'muted'}>
            {translate(row.hasFailure ? 'logs.iterationWithError' : 'logs.iteration', {
              position: row.iterationIndex,
            })}
          </Text>
        </RowFrame>
      );
    case 'fold':
      return (
        <RowFrame
          depth={row.depth}
          icon={<Icon name="chevrons-up-down" color="link" size={20} />}
          onPress={onToggle}
        >
          <Text color="link" weight="medium">
            {translate('logs.showIterations', { count: row.iterationCount })}
          </Text>
          {row.failureCount > 0 && (
            <Text variant="caption" color="danger">
              {translate('logs.iterationsWithErrors', { count: row.failureCount })}
            </Text>
          )}
        </RowFrame>
      );
    case 'omission':
      return (
        <RowFrame depth={0} icon={<Icon name="ellipsis" color="muted" size={20} />}>
          <Text weight="medium">{translate('logs.omitted', { count: row.omittedCount })}</Text>
          <Text variant="caption" color="muted">
            {translate('logs.omittedHint')}
          </Text>
        </RowFrame>
      );
    case 'skipped':
      return (
        <RowFrame depth={0} icon={<StatusIcon status="skipped" />}>
          <StepSentence parts={row.step.sentence} weight="medium" />
          <Text variant="caption" color="muted">
            {translate('logs.result.skipped')}
          </Text>
        </RowFrame>
      );
  }
}
