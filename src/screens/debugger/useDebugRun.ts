import { throttle } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { getLatestEntries, VariableTracker, type DebugVariable } from '../../editor/debug-snapshot';
import type { DebugSession, Pause } from '../../engine/debug-session';
import type { RunResult } from '../../engine/run-request';
import { useRuntime } from '../../hooks/useRuntime';
import type { Macro } from '../../macro/macro';
import type { Run, RunStepLog, StepSummary } from '../../macro/run';
import type { Value } from '../../macro/values/value';

/** A running macro reports each step; the screen follows at this interval. */
const REFRESH_INTERVAL_MS = 200;

export interface DebugSnapshot {
  run: Run;
  session: DebugSession;
  isActive: boolean;
  pause: Pause | null;
  /** The call stack of the latest pause, for as long as the run stays in that macro. */
  callStack: Macro[];
  currentStep: StepSummary | null;
  entries: ReadonlyMap<string, RunStepLog>;
  variables: DebugVariable[];
  setVariable(name: string, value: Value): void;
}

/** Follows the debug run of a macro, whichever screen started it. null until there is one. */
export function useDebugRun(macroId: string): DebugSnapshot | null {
  const { runs } = useRuntime();
  const [snapshot, setSnapshot] = useState<DebugSnapshot | null>(null);

  useEffect(() => {
    let followed: { runId: string; session: DebugSession; tracker: VariableTracker } | null = null;
    let latestPause: Pause | null = null;

    function publishSnapshot(result?: RunResult): void {
      const activeRun = runs.activeRuns
        .getState()
        .runs.find(({ run }) => run.id === followed?.runId);
      const run = result?.run ?? activeRun?.run;
      if (!followed || !run) {
        return;
      }
      const { session, tracker } = followed;
      const { pause } = session.state.getState();
      if (result || (pause && pause !== latestPause)) {
        tracker.recordPause(session);
        latestPause = pause;
      }
      const currentStep = pause?.step ?? activeRun?.currentStep ?? null;
      setSnapshot({
        run,
        session,
        isActive: !result,
        pause,
        callStack:
          latestPause && latestPause.step.macroId === currentStep?.macroId
            ? latestPause.callStack
            : [],
        currentStep,
        entries: getLatestEntries(result?.log ?? runs.findLiveLog(run.id)),
        variables: tracker.listVariables(session),
        setVariable(name, value) {
          session.setVariable(name, value);
          tracker.recordPause(session);
          publishSnapshot();
        },
      });
    }

    const publishLater = throttle(() => publishSnapshot(), REFRESH_INTERVAL_MS, {
      edges: ['trailing'],
    });
    let unsubscribeFromPauses = (): void => undefined;

    function followDebugRun(): void {
      const activeRun = runs.activeRuns
        .getState()
        .runs.find(({ run, debugSession }) => debugSession && run.macroId === macroId);
      if (activeRun?.debugSession && activeRun.run.id !== followed?.runId) {
        followed = {
          runId: activeRun.run.id,
          session: activeRun.debugSession,
          tracker: new VariableTracker(),
        };
        unsubscribeFromPauses();
        // A resume is shown late, so that a quick step does not make the controls flicker.
        unsubscribeFromPauses = activeRun.debugSession.state.subscribe(({ pause }) =>
          pause ? publishSnapshot() : publishLater(),
        );
        publishSnapshot();
      } else {
        publishLater();
      }
    }

    followDebugRun();
    const subscriptions = [
      runs.activeRuns.subscribe(followDebugRun),
      runs.subscribeToRunEnd(
        (result) => result.run.id === followed?.runId && publishSnapshot(result),
      ),
      () => unsubscribeFromPauses(),
      publishLater.cancel,
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [runs, macroId]);

  return snapshot;
}
