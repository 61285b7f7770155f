import { useCallback, useEffect, type JSX } from 'react';
import { AsyncContent } from '../../components/AsyncContent';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useAsyncData, type AsyncData } from '../../hooks/useAsyncData';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { formatDateTime } from '../../i18n/format';
import { findRunDetail, type RunDetail } from '../../library/run-detail';
import { buildRunReport } from '../../library/run-report';
import type { RouteProps } from '../../navigation/route-types';
import { RunLogList } from './RunLogList';

const LIVE_REFRESH_INTERVAL_MS = 400;

function useRunDetail(runId: string): AsyncData<RunDetail | null> {
  const runtime = useRuntime();
  const state = useAsyncData(useCallback(() => findRunDetail(runtime, runId), [runtime, runId]));
  const { data, reload } = state;
  useEffect(() => {
    if (data?.run.endedAt !== null) {
      return undefined;
    }
    const timer = setTimeout(reload, LIVE_REFRESH_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [data, reload]);
  return state;
}

export function RunDetailScreen({ navigation, route }: RouteProps<'RunDetail'>): JSX.Element {
  const translate = useTranslate();
  const runtime = useRuntime();
  const runCommand = useCommandRunner();
  const { nowMs, timeZone } = useCurrentTime();
  const state = useRunDetail(route.params.runId);
  const { data: detail } = state;

  const header = detail ? (
    <Header
      title={detail.macroName}
      subtitle={formatDateTime(Date.parse(detail.run.startedAt), nowMs, {
        timeZone,
        precision: 'seconds',
      })}
      actions={
        <IconButton
          icon="share-2"
          label={translate('logs.share')}
          onPress={() =>
            runCommand(async () =>
              runtime.platform.sharing.shareTextFile(await buildRunReport(runtime, detail)),
            )
          }
        />
      }
    />
  ) : (
    <Header title={translate('logs.run')} />
  );
  return (
    <Screen body="fixed" header={header}>
      <AsyncContent state={state}>
        {() =>
          detail ? (
            <RunLogList key={detail.run.id} detail={detail} nowMs={nowMs} timeZone={timeZone} />
          ) : (
            <EmptyState
              icon="search-x"
              title={translate('logs.deleted.title')}
              message={translate('logs.deleted.message')}
              action={{
                label: translate('logs.noMatches.clear'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Logs' }),
              }}
            />
          )
        }
      </AsyncContent>
    </Screen>
  );
}
