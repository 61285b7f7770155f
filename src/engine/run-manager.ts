import { createStore } from 'zustand/vanilla';
import { translate } from '../i18n/i18n';
import { LIMITS } from '../macro/limits';
import type { Run, RunLog } from '../macro/run';
import type { Unsubscribe } from '../platform/core';
import type { EngineDependencies } from './engine-dependencies';
import { executeRun, finishRun } from './execute-run';
import type { ActiveRun, RunHandle, RunRequest, RunResult } from './run-request';
import { RunSession } from './run-session';

export type RunEndListener = (result: RunResult, request: RunRequest) => void;

/** Returns the reason why a run may not start, in the user's words. */
export type RunGuard = (request: RunRequest) => string | undefined;

/** Starts, queues and stops runs. A macro has one real run at a time; dry runs never wait. */
export class RunManager {
  readonly activeRuns = createStore<{ runs: ActiveRun[] }>(() => ({ runs: [] }));
  private readonly results = new Map<RunSession, Promise<RunResult>>();
  private readonly activeSessions = new Set<RunSession>();
  /** The real runs of each macro, the executing one first. */
  private readonly queues = new Map<string, RunSession[]>();
  private readonly startCallbacks = new Map<RunSession, () => void>();
  private readonly endListeners = new Set<RunEndListener>();
  private runGuard: RunGuard = () => undefined;

  constructor(private readonly dependencies: EngineDependencies) {}

  startRun(request: RunRequest): RunHandle {
    const session = new RunSession(request, this.dependencies, () => this.publishSession(session));
    const queue = this.queues.get(request.macro.id) ?? [];
    const isDropped = !session.isDry && queue.length > LIMITS.queuedRunCount;
    const result = this.admitRun(session, isDropped);
    return { runId: session.record.id, isDropped, debugSession: session.debugSession, result };
  }

  /** A run that runGuard refuses is logged as skipped. */
  setRunGuard(runGuard: RunGuard): void {
    this.runGuard = runGuard;
  }

  /** Logs a run that a trigger did not start, with the reason. */
  logSkippedRun(request: RunRequest, reason: string): Promise<RunResult> {
    return this.refuseRun(
      new RunSession(request, this.dependencies, () => undefined),
      'skipped',
      reason,
    );
  }

  stopRun(runId: string): Promise<void> {
    return this.stopSessions((session) => session.record.id === runId);
  }

  /** Stops the executing and the queued runs of a macro, and resolves once they are stored. */
  stopMacro(macroId: string): Promise<void> {
    return this.stopSessions((session) => session.macro.id === macroId);
  }

  stopAllRuns(): Promise<void> {
    return this.stopSessions(() => true);
  }

  /** Returns the current log of an active run. The stored one lags by up to a second. */
  findLiveLog(runId: string): RunLog | undefined {
    return [...this.activeSessions].find((session) => session.record.id === runId)?.log.getLog();
  }

  /** listener is called once the run is stored, also for a dropped or skipped one. */
  subscribeToRunEnd(listener: RunEndListener): Unsubscribe {
    this.endListeners.add(listener);
    return () => this.endListeners.delete(listener);
  }

  private admitRun(session: RunSession, isDropped: boolean): Promise<RunResult> {
    if (isDropped) {
      return this.refuseRun(
        session,
        'dropped',
        translate('log.queueFull', { limit: LIMITS.queuedRunCount }),
      );
    }
    const reason = this.runGuard(session.request);
    return reason === undefined
      ? this.scheduleRun(session)
      : this.refuseRun(session, 'skipped', reason);
  }

  private async refuseRun(
    session: RunSession,
    refusal: Run['refusal'],
    message: string,
  ): Promise<RunResult> {
    return this.announceResult(
      session,
      await finishRun(session, { status: 'stopped', refusal, message }),
    );
  }

  private scheduleRun(session: RunSession): Promise<RunResult> {
    // A live preview of a form is no activity that the user should see.
    if (!(session.isDry && session.isTransient)) {
      this.activeSessions.add(session);
    }
    const execution = session.isDry ? executeRun(session) : this.executeInQueue(session);
    const result = execution.then((runResult) => {
      this.results.delete(session);
      if (this.activeSessions.delete(session)) {
        this.publishActiveRuns();
      }
      return this.announceResult(session, runResult);
    });
    this.results.set(session, result);
    return result;
  }

  private async executeInQueue(session: RunSession): Promise<RunResult> {
    const macroId = session.macro.id;
    const queue = this.queues.get(macroId) ?? [];
    this.queues.set(macroId, queue);
    queue.push(session);
    try {
      if (queue.length > 1) {
        await this.waitInQueue(session);
      }
      return await (session.abortController.signal.aborted
        ? finishRun(session, { status: 'stopped' })
        : executeRun(session));
    } finally {
      queue.splice(queue.indexOf(session), 1);
      if (queue[0]) {
        this.startCallbacks.get(queue[0])?.();
      } else {
        this.queues.delete(macroId);
      }
    }
  }

  /** Resolves when the run is first in its queue or is stopped. */
  private async waitInQueue(session: RunSession): Promise<void> {
    const started = new Promise<void>((resolve) => {
      this.startCallbacks.set(session, resolve);
      session.abortController.signal.addEventListener('abort', () => resolve());
    });
    session.publishState();
    // A storage failure is reported when the run starts and is stored again.
    await Promise.allSettled([started, session.flush()]);
    this.startCallbacks.delete(session);
  }

  private async stopSessions(isSelected: (session: RunSession) => boolean): Promise<void> {
    const selected = [...this.results].filter(([session]) => isSelected(session));
    selected.forEach(([session]) => session.abortController.abort());
    await Promise.all(selected.map(([, result]) => result));
  }

  private announceResult(session: RunSession, result: RunResult): RunResult {
    this.endListeners.forEach((listener) => listener(result, session.request));
    return result;
  }

  private publishSession(session: RunSession): void {
    if (this.activeSessions.has(session)) {
      this.publishActiveRuns();
    }
  }

  private publishActiveRuns(): void {
    const runs = [...this.activeSessions].map(
      ({ record, macro, currentStep, isIdle, debugSession }) => ({
        run: record,
        macroName: macro.name,
        stepCount: macro.graph.steps.length,
        currentStep,
        isIdle,
        debugSession,
      }),
    );
    this.activeRuns.setState({ runs });
  }
}
