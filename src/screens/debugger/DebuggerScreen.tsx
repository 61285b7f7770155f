import { usePreventRemove } from '@react-navigation/native';
import { useCallback, type JSX } from 'react';
import { View } from 'react-native';
import { AsyncContent } from '../../components/AsyncContent';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { Tone } from '../../components/tones';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { Macro } from '../../macro/macro';
import type { Run, RunStatus } from '../../macro/run';
import type { RouteProps } from '../../navigation/route-types';
import { useOpenEditor } from '../logs/useOpenEditor';
import { DebugControls } from './DebugControls';
import { DebugStepList } from './DebugStepList';
import { FloatingControlOffer } from './FloatingControlOffer';
import { useBreakpoints } from './useBreakpoints';
import { useDebugRun, type DebugSnapshot } from './useDebugRun';
import { WatchPanel } from './WatchPanel';

const STATUS_TONES: Record<RunStatus, Tone> = {
  queued: 'neutral',
  running: 'info',
  paused: 'warning',
  ok: 'success',
  failed: 'danger',
  stopped: 'neutral',
};

export function DebuggerScreen({ route }: RouteProps<'Debugger'>): JSX.Element {
  const { macroId } = route.params;
  const translate = useTranslate();
  const { macroRepository } = useRuntime();
  const loading = useAsyncData(
    useCallback(() => macroRepository.findMacro(macroId), [macroRepository, macroId]),
    macroRepository.subscribeToChanges,
  );
  if (loading.data) {
    return <Debugger key={macroId} macro={loading.data} />;
  }
  return (
    <Screen header={<Header title={translate('debugger.title')} />}>
      <AsyncContent state={loading}>
        {() => <EmptyState icon="search-x" title={translate('editor.notFound.title')} />}
      </AsyncContent>
    </Screen>
  );
}

function Debugger({ macro }: { macro: Macro }): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { runs, triggers } = useRuntime();
  const runCommand = useCommandRunner();
  const snapshot = useDebugRun(macro.id);
  const breakpoints = useBreakpoints(snapshot?.session);
  const callStack = snapshot?.callStack.length ? snapshot.callStack : [macro];

  usePreventRemove(snapshot?.isActive === true, async ({ data }) => {
    const isConfirmed = await confirm({
      title: translate('debugger.leave.title'),
      message: translate('debugger.leave.message'),
      confirmLabel: translate('common.stop'),
      isDestructive: true,
    });
    if (isConfirmed && snapshot) {
      void runs.stopRun(snapshot.run.id);
      navigation.dispatch(data.action);
    }
  });

  async function startDebugRun(isDry: boolean): Promise<void> {
    const triggerData = await triggers.samples.loadMacroSample(macro.id);
    runs.startRun({
      macro: breakpoints.applyBreakpoints(macro),
      isDebug: true,
      isDry,
      triggerData,
    });
  }

  return (
    <Screen
      body="fixed"
      header={
        <Header
          title={translate(snapshot?.run.mode === 'dry' ? 'debugger.dryTitle' : 'debugger.title')}
          subtitle={callStack.map(({ name }) => name).join(' › ')}
          actions={snapshot && <StatusBadge snapshot={snapshot} />}
        />
      }
      footer={
        <DebugControls
          snapshot={snapshot}
          onStart={(isDry) => runCommand(() => startDebugRun(isDry))}
        />
      }
    >
      <DebugStepList macro={callStack.at(-1)!} snapshot={snapshot} breakpoints={breakpoints} />
      {!snapshot && <FloatingControlOffer />}
      <DebugNotice snapshot={snapshot} />
      {snapshot && <WatchPanel snapshot={snapshot} />}
    </Screen>
  );
}

function StatusBadge({ snapshot: { run, pause } }: { snapshot: DebugSnapshot }): JSX.Element {
  const translate = useTranslate();
  // The record turns to `paused` a moment before the pause exists, and back a moment after it.
  const recordStatus = run.status === 'paused' ? 'running' : run.status;
  const status = pause ? 'paused' : recordStatus;
  return (
    <View aria-live="polite" className="max-w-[190px] pr-3">
      <Badge
        tone={STATUS_TONES[status]}
        label={translate(`debugger.status.${status}`, { stepNumber: pause?.step.stepNumber ?? 0 })}
      />
    </View>
  );
}

function DebugNotice({ snapshot }: { snapshot: DebugSnapshot | null }): JSX.Element | null {
  const translate = useTranslate();
  const className = 'mx-4 my-2';
  if (!snapshot) {
    return <Notice message={translate('debugger.hint')} className={className} />;
  }
  const { run, pause, session, isActive } = snapshot;
  if (!isActive) {
    return <EndedRunNotice run={run} />;
  }
  if (pause?.step.actionType !== 'runMacro') {
    return null;
  }
  return (
    <Notice
      icon="corner-down-right"
      message={translate('debugger.callsMacro')}
      action={{ label: translate('debugger.stepInto'), onPress: () => session.stepInto() }}
      className={className}
    />
  );
}

function EndedRunNotice({ run }: { run: Run }): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const openEditor = useOpenEditor();
  const failedStep = run.failure?.step;
  return (
    <View className="mx-4 my-2 gap-2">
      <Notice
        tone={STATUS_TONES[run.status]}
        message={run.message || translate(`debugger.status.${run.status}`)}
        action={{
          label: translate('debugger.openLog'),
          onPress: () => navigation.navigate('RunDetail', { runId: run.id }),
        }}
      />
      {failedStep && (
        <Button
          variant="soft"
          icon="pencil"
          label={translate('logs.editStep')}
          onPress={() => openEditor({ macroId: failedStep.macroId, stepId: failedStep.stepId })}
        />
      )}
    </View>
  );
}
