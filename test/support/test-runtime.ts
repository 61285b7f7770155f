import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { VirtualClock } from '../../dev/stand-ins/core/clocks';
import { createNodeEnvironment } from '../../dev/stand-ins/create-node-environment';
import { createStandInPlatform } from '../../dev/stand-ins/create-stand-in-platform';
import { createEmptyMacro } from '../../src/macro/macro';
import { buildGraphFromOutline } from '../../src/macro/step-outline';
import { createRuntime } from '../../src/runtime/create-runtime';

// Created on first use, because Jest runs no hook of a file whose tests are all skipped.
let temporaryDirectory;
afterAll(() => temporaryDirectory && rmSync(temporaryDirectory, { recursive: true, force: true }));

/** Builds a step outline. blocks is `{ then, else, loop }`. */
export function buildStep(actionType, params = {}, blocks = {}) {
  return { actionType, params, blocks };
}

/**
 * Creates the real runtime on stand-ins, as a fresh install. overrides replace fields of the
 * environment. The default clock is virtual; pass `clock: systemClock` when steps do real I/O under
 * a timeout, and `new VirtualClock(false)` to move time by hand.
 */
export async function createTestRuntime({ platformOverrides = {}, ...overrides } = {}) {
  temporaryDirectory ??= mkdtempSync(path.join(tmpdir(), 'tapwren-test-'));
  const filesDirectory = mkdtempSync(path.join(temporaryDirectory, 'files-'));
  const environment = await createNodeEnvironment(
    { filesDirectory },
    { clock: new VirtualClock(), ...overrides },
  );
  const platform = { ...createStandInPlatform(environment), ...platformOverrides };
  const runtime = await createRuntime(platform);
  let macroCount = 0;

  async function saveMacro(outlines, name = `Macro ${++macroCount}`) {
    const macro = createEmptyMacro(runtime.createId(), name, environment.clock.getEpochMs());
    macro.graph = buildGraphFromOutline(outlines, macro.id, runtime.createId);
    await runtime.macroRepository.saveMacros([macro]);
    return macro;
  }

  /** Saves and runs the steps. request holds further fields of a RunRequest, such as inputs or isDry. */
  async function runSteps(outlines, request = {}) {
    return runtime.runs.startRun({ macro: await saveMacro(outlines), ...request }).result;
  }

  /** Runs one step and returns its output. Rejects with the user's message when the step fails. */
  async function runAction(actionType, params = {}, inputs = {}) {
    const { run, variables } = await runSteps(
      [buildStep(actionType, { ...params, outputName: 'output' })],
      { inputs },
    );
    if (run.status !== 'ok') {
      throw new Error(run.message);
    }
    return variables.output;
  }

  return {
    runtime,
    platform,
    environment,
    clock: environment.clock,
    filesDirectory,
    saveMacro,
    runSteps,
    runAction,
  };
}
