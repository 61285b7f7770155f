import { createEmptyMacro, type StepParams } from '../../src/macro/macro';
import { buildGraphFromOutline } from '../../src/macro/step-outline';
import type { Value, ValueObject } from '../../src/macro/values/value';
import { createRuntime } from '../../src/runtime/create-runtime';
import { createRunnerEnvironment } from '../runner/runner-runtime';
import { createStandInPlatform } from '../stand-ins/create-stand-in-platform';

/** Resolves to the step's output, and rejects with the user's message. */
export type ActionRunner = (
  actionType: string,
  params: StepParams,
  inputs?: ValueObject,
) => Promise<Value | undefined>;

/** Runs single actions through the real runtime, on stand-ins. */
export async function createActionRunner(filesDirectory?: string): Promise<ActionRunner> {
  const platform = createStandInPlatform(await createRunnerEnvironment(filesDirectory));
  const runtime = await createRuntime(platform);
  return async (actionType, params, inputs) => {
    const id = runtime.createId();
    const macro = createEmptyMacro(id, id, platform.clock.getEpochMs());
    const outline = { actionType, params: { ...params, outputName: 'output' }, blocks: {} };
    macro.graph = buildGraphFromOutline([outline], id, runtime.createId);
    await runtime.macroRepository.saveMacros([macro]);
    const { run, variables } = await runtime.runs.startRun({ macro, inputs }).result;
    if (run.status !== 'ok') {
      throw new Error(run.message ?? run.status);
    }
    return variables.output;
  };
}
