import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type JSX } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { buildListModel, type StepListRow } from '../../editor/list-rows';
import { getStepEntries } from '../../editor/step-entries';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { formatDuration } from '../../i18n/format';
import type { Macro } from '../../macro/macro';
import type { RunStepLog } from '../../macro/run';
import { buildStepTree } from '../../macro/step-tree';
import { useTheme } from '../../theme/ThemeProvider';
import { BlockHeading } from '../editor/list/BlockHeading';
import { IndentedRow } from '../editor/list/IndentedRow';
import { StepSummary } from '../editor/list/StepSummary';
import { useRowReveal } from '../editor/list/useRowReveal';
import type { Breakpoints } from './useBreakpoints';
import type { DebugSnapshot } from './useDebugRun';

const CONTENT_STYLE = { paddingRight: 16, paddingBottom: 12 };
const RESULT_ICONS = {
  ok: { name: 'check', color: 'success' },
  fail: { name: 'x', color: 'danger' },
  skipped: { name: 'minus', color: 'muted' },
} as const;

export interface DebugStepListProps {
  macro: Macro;
  snapshot: DebugSnapshot | null;
  breakpoints: Breakpoints;
}

export function DebugStepList({ macro, snapshot, breakpoints }: DebugStepListProps): JSX.Element {
  const translate = useTranslate();
  const { registry } = useRuntime();
  const listRef = useRef<FlashListRef<StepListRow>>(null);
  const tree = useMemo(
    () => ({ ...buildStepTree(macro.graph), detachedSequences: [] }),
    [macro.graph],
  );
  const rows = useMemo(
    () =>
      buildListModel(tree, registry).rows.filter(
        (row, index, allRows) =>
          row.type === 'step' || (row.type === 'heading' && allRows[index + 1]?.type === 'step'),
      ),
    [tree, registry],
  );
  const failedStepId = snapshot?.run.failure?.step.stepId;
  const currentStepId = failedStepId ?? snapshot?.currentStep?.stepId;
  useRowReveal(
    listRef,
    rows,
    useMemo(() => (currentStepId ? { stepId: currentStepId } : null), [currentStepId]),
  );
  const runningClassName = snapshot?.pause ? 'border-warning' : 'border-link';
  const currentClassName = failedStepId ? 'border-danger' : runningClassName;

  function renderRow(row: StepListRow): JSX.Element {
    if (row.type !== 'step') {
      return (
        <View className="pl-12">
          <IndentedRow depth={row.depth}>
            {row.type === 'heading' && <BlockHeading owner={row.owner} outlet={row.outlet} />}
          </IndentedRow>
        </View>
      );
    }
    const { step, isSkipped } = row;
    const { stepNumber } = getStepEntries(tree).get(step.id)!;
    const isSet = breakpoints.hasBreakpoint(step);
    const isCurrent = step.id === currentStepId;
    // While the run waits before a step, that step's entry is from an earlier iteration.
    const entry = isCurrent && snapshot?.pause ? undefined : snapshot?.entries.get(step.id);
    return (
      <View className="flex-row">
        <Pressable
          role="checkbox"
          aria-label={translate('debugger.breakpoint', { stepNumber })}
          aria-checked={isSet}
          onPress={() => breakpoints.toggleBreakpoint(step)}
          className="w-12 items-center justify-center active:opacity-70"
        >
          <View
            className={`h-4 w-4 rounded-full border-[1.5px] ${isSet ? 'border-danger bg-danger' : 'border-faint'}`}
          />
        </Pressable>
        <View className="flex-1">
          <IndentedRow depth={row.depth}>
            <View
              className={`min-h-[52px] flex-row items-center gap-2.5 rounded-card border-2 bg-card px-2.5 py-1.5 ${isCurrent ? currentClassName : 'border-transparent'}`}
            >
              <StepSummary step={step} isSkipped={isSkipped} />
              {entry && <StepResult entry={entry} isCurrent={isCurrent} />}
            </View>
          </IndentedRow>
        </View>
      </View>
    );
  }

  return (
    <View className="min-h-16 flex-1">
      <FlashList
        key={macro.id}
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => renderRow(item)}
        contentContainerStyle={CONTENT_STYLE}
      />
    </View>
  );
}

function StepResult({
  entry: { result, durationMs },
  isCurrent,
}: {
  entry: RunStepLog;
  isCurrent: boolean;
}): JSX.Element {
  const translate = useTranslate();
  const { colors } = useTheme();
  const label = translate(`debugger.result.${result}`);
  if (result === 'running') {
    return (
      <View accessible aria-label={label}>
        {isCurrent ? (
          <ActivityIndicator color={colors.link} />
        ) : (
          <Icon name="ellipsis" color="link" size={18} />
        )}
      </View>
    );
  }
  const duration = result === 'skipped' ? '' : formatDuration(durationMs);
  return (
    <View accessible aria-label={`${label} ${duration}`} className="flex-row items-center gap-1.5">
      <Text variant="label" weight="mono" color="muted" maxFontSizeMultiplier={1.3}>
        {duration}
      </Text>
      <Icon {...RESULT_ICONS[result]} size={18} />
    </View>
  );
}
