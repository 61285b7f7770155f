import type { RunHandle } from '../engine/run-request';
import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import type { LoopPosition, Run, RunLog } from '../macro/run';
import type { CoreServices } from '../runtime/core-services';

export interface RunDetail {
  run: Run;
  macroName: string;
  log: RunLog;
}

/** Reads an active run from memory, because its stored log lags. null: the run was deleted. */
export async function findRunDetail(
  { runs, runRepository }: CoreServices,
  runId: string,
): Promise<RunDetail | null> {
  const activeRun = runs.activeRuns.getState().runs.find(({ run }) => run.id === runId);
  const liveLog = runs.findLiveLog(runId);
  if (activeRun && liveLog) {
    return { run: activeRun.run, macroName: activeRun.macroName, log: liveLog };
  }
  const run = await runRepository.findRun(runId);
  return run && { run, macroName: run.macroName, log: await runRepository.loadLog(runId) };
}

/** Starts the macro as it is saved now, with the trigger data and inputs of run. A dry run stays dry. */
export async function repeatRun(
  { macroRepository, runs }: CoreServices,
  run: Run,
  resumePosition?: LoopPosition,
): Promise<RunHandle> {
  const macro = await macroRepository.findMacro(run.macroId);
  if (!macro) {
    throw new UserError('macros.error.deleted');
  }
  // Otherwise a loop that replaced it would repeat the items that are done.
  if (resumePosition && !macro.graph.steps.some(({ id }) => id === resumePosition.stepId)) {
    throw new UserError('logs.error.loopRemoved');
  }
  return runs.startRun({
    macro,
    resumePosition,
    triggerData: run.triggerData,
    inputs: run.inputs,
    isDry: run.mode === 'dry',
    causeDetail: resumePosition
      ? translate('logs.resumedAt', { position: resumePosition.iterationIndex })
      : translate('logs.repeated'),
  });
}
