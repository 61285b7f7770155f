import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import { useMemo, useRef, useState, type JSX } from 'react';
import { View } from 'react-native';
import { GroupedRow } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { useTranslate } from '../../hooks/useTranslate';
import { buildLogRows, findFailedRowIndex, type LogRow } from '../../library/log-rows';
import type { RunDetail } from '../../library/run-detail';
import type { RunStepLog } from '../../macro/run';
import { EntrySheet } from './EntrySheet';
import { LogRowContent } from './LogRowContent';
import { RunFacts } from './RunFacts';
import { RunOutcomeCard } from './RunOutcomeCard';

/** Rows from this index on start below the first screenful. */
const FIRST_HIDDEN_ROW_INDEX = 4;

export interface RunLogListProps {
  detail: RunDetail;
  nowMs: number;
  timeZone: string;
}

export function RunLogList({
  detail: { run, log },
  nowMs,
  timeZone,
}: RunLogListProps): JSX.Element {
  const translate = useTranslate();
  const listRef = useRef<FlashListRef<LogRow>>(null);
  const [toggledKeys, setToggledKeys] = useState<string[]>([]);
  const [openEntry, setOpenEntry] = useState<RunStepLog | null>(null);
  const rows = useMemo(
    () => buildLogRows(log, run.failure, new Set(toggledKeys)),
    [log, run.failure, toggledKeys],
  );
  const failedRowIndex = findFailedRowIndex(rows, run.failure);
  const jumpAction = { label: translate('logs.jumpToFailure'), onPress: scrollToFailedRow };

  function scrollToFailedRow(): void {
    // scrollToIndex ignores the bottom padding, which leaves the last row on the screen's edge.
    if (failedRowIndex === rows.length - 1) {
      void listRef.current?.scrollToEnd({ animated: false });
    } else {
      void listRef.current?.scrollToIndex({ index: failedRowIndex, viewPosition: 0.5 });
    }
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
        ListHeaderComponent={
          <View className="gap-2.5 pb-2 pt-1">
            <RunOutcomeCard run={run} />
            <RunFacts run={run} nowMs={nowMs} />
            {rows.length > 0 && (
              <SectionHeading
                title={translate('logs.steps')}
                action={failedRowIndex >= FIRST_HIDDEN_ROW_INDEX ? jumpAction : undefined}
              />
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
            <LogRowContent
              row={item}
              timeZone={timeZone}
              isHighlighted={index === failedRowIndex}
              onToggle={() => setToggledKeys(xor(toggledKeys, [item.key]))}
              onOpenEntry={setOpenEntry}
            />
          </GroupedRow>
        )}
      />
      {openEntry && (
        <EntrySheet
          log={log}
          entry={openEntry}
          timeZone={timeZone}
          onClose={() => setOpenEntry(null)}
        />
      )}
    </>
  );
}
