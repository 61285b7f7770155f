import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useCallback, useState, type JSX } from 'react';
import { AsyncContent } from '../../components/AsyncContent';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { GroupedRow } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeading } from '../../components/SectionHeading';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { formatDay } from '../../i18n/format';
import type { RunStatus } from '../../macro/run';
import type { TabParamList } from '../../navigation/route-types';
import { RunFilters, type RunFilterValues } from './RunFilters';
import { RunRow } from './RunRow';

const PAGE_SIZE = 50;

interface RunListProps extends RunFilterValues {
  emptyState: JSX.Element;
}

function RunList({ macroId, status, emptyState }: RunListProps): JSX.Element {
  const { runRepository } = useRuntime();
  const { nowMs, timeZone } = useCurrentTime();
  // All loaded pages are read again on a change, so that each row stays live.
  const [limit, setLimit] = useState(PAGE_SIZE);
  const runList = useAsyncData(
    useCallback(
      () => runRepository.listRuns({ macroId, status, limit }),
      [runRepository, macroId, status, limit],
    ),
    runRepository.subscribeToChanges,
  );

  function getDay(index: number): string | undefined {
    const run = runList.data?.[index];
    return run && formatDay(Date.parse(run.startedAt), nowMs, { timeZone });
  }

  return (
    <AsyncContent state={runList}>
      {(runs) => (
        <ScreenList
          data={runs}
          gap={0}
          windowSize={7}
          keyExtractor={({ id }) => id}
          onEndReached={() => runs.length === limit && setLimit(limit + PAGE_SIZE)}
          ListEmptyComponent={emptyState}
          renderItem={({ item, index }) => {
            const day = getDay(index)!;
            const isFirst = day !== getDay(index - 1);
            return (
              <>
                {isFirst && (
                  <SectionHeading title={day} className={index > 0 ? 'mb-2 mt-2.5' : 'mb-2'} />
                )}
                <GroupedRow isFirst={isFirst} isLast={day !== getDay(index + 1)}>
                  <RunRow run={item} nowMs={nowMs} timeZone={timeZone} />
                </GroupedRow>
              </>
            );
          }}
        />
      )}
    </AsyncContent>
  );
}

export function LogsScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Logs'>): JSX.Element {
  const translate = useTranslate();
  const macroId = route.params?.macroId;
  const [status, setStatus] = useState<RunStatus>();

  function setFilters(values: RunFilterValues): void {
    navigation.setParams({ macroId: values.macroId });
    setStatus(values.status);
  }

  const emptyState =
    macroId || status ? (
      <EmptyState
        icon="list-filter"
        title={translate('logs.noMatches.title')}
        message={translate('logs.noMatches.message')}
        action={{ label: translate('logs.noMatches.clear'), onPress: () => setFilters({}) }}
      />
    ) : (
      <EmptyState
        icon="rotate-ccw-clock"
        title={translate('logs.empty.title')}
        message={translate('logs.empty.message')}
        action={{
          label: translate('logs.empty.openMacros'),
          onPress: () => navigation.navigate('Macros'),
        }}
      />
    );
  return (
    <Screen body="fixed" header={<Header variant="large" title={translate('tabs.logs')} />}>
      <RunFilters macroId={macroId} status={status} onChange={setFilters} />
      <RunList
        key={`${macroId}/${status}`}
        macroId={macroId}
        status={status}
        emptyState={emptyState}
      />
    </Screen>
  );
}
