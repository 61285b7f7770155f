import type { RunHandle, RunResult } from '../engine/run-request';
import type { RunManager } from '../engine/run-manager';
import type { RunStatus } from '../macro/run';
import { formatSentence } from '../macro/sentence';
import type { Value } from '../macro/values/value';
import { ApiError } from './http-responses';

const MAX_FINISHED_RUN_COUNT = 100;

/** A run as the API shows it. */
export interface RunView {
  id: string;
  macroId: string;
  macroName: string;
  status: RunStatus;
  currentStep: string | null;
  /** The error of a failed run, or the reason for a stop. */
  message: string;
  /** The value of a `returnValue` step. */
  result: Value;
  startedAt: string | null;
  endedAt: string | null;
}

export interface TrackedRun {
  view: RunView;
  ended: Promise<void>;
}

/** The runs that requests started. The API can neither read nor stop any other run. */
export class ServerRuns {
  private readonly trackedRuns = new Map<string, TrackedRun>();
  private readonly finishedIds: string[] = [];

  constructor(private readonly runs: RunManager) {}

  trackRun({ runId, result }: RunHandle, macroId: string, macroName: string): void {
    const view: RunView = {
      id: runId,
      macroId,
      macroName,
      status: 'queued',
      currentStep: null,
      message: '',
      result: null,
      startedAt: null,
      endedAt: null,
    };
    const ended = result.then((runResult) => this.recordResult(view, runResult));
    this.trackedRuns.set(runId, { view, ended });
  }

  getRun(runId: string): TrackedRun {
    const trackedRun = this.trackedRuns.get(runId);
    if (!trackedRun) {
      throw new ApiError('runNotFound');
    }
    return trackedRun;
  }

  /** Adds the live state of a run that has not ended. */
  describeRun({ view }: TrackedRun): RunView {
    const activeRun = this.runs.activeRuns.getState().runs.find(({ run }) => run.id === view.id);
    if (!activeRun || view.endedAt !== null) {
      return view;
    }
    const { run, currentStep } = activeRun;
    return {
      ...view,
      // The result of a run that has ended is available only once the run is stored.
      status: run.status === 'queued' ? 'queued' : 'running',
      startedAt: run.startedAt,
      currentStep: currentStep && formatSentence(currentStep.sentence),
    };
  }

  private recordResult(view: RunView, { run, returnValue }: RunResult): void {
    const { status, message, startedAt, endedAt } = run;
    Object.assign(view, { status, message, startedAt, endedAt, result: returnValue });
    if (this.finishedIds.push(view.id) > MAX_FINISHED_RUN_COUNT) {
      this.trackedRuns.delete(this.finishedIds.shift()!);
    }
  }
}
