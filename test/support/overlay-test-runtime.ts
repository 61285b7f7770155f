import { VirtualClock } from '../../dev/stand-ins/core/clocks';
import { buildStep, createTestRuntime } from './test-runtime';

/** A runtime whose clock stands still until advanceTime, so that a dialog stays open. */
export async function createOverlayTestRuntime() {
  const context = await createTestRuntime({ clock: new VirtualClock(false) });
  const overlays = context.platform.simulatedOverlays;

  async function waitUntil(isDone) {
    const deadlineMs = Date.now() + 3000;
    while (!isDone()) {
      if (Date.now() > deadlineMs) {
        throw new Error(`The condition was not met. Overlays show: ${overlays.listTexts()}`);
      }
      await context.clock.advanceTime(0);
    }
  }

  const waitForText = (text) => waitUntil(() => overlays.listTexts().includes(text));

  /** Starts one step and returns `{ result }` once it shows text. */
  async function startStep(actionType, params, text, blocks = {}) {
    const result = context.runSteps([
      buildStep(actionType, { ...params, outputName: 'output' }, blocks),
    ]);
    await waitForText(text);
    return { result };
  }

  const listWindows = () => overlays.state.getState().windows;
  return { ...context, overlays, waitUntil, waitForText, startStep, listWindows };
}
