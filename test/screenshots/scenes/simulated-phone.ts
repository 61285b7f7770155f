import type { StepOutline } from '../../../src/macro/step-outline';
import { WORKBENCH_VIEWPORT } from '../../browser/harness/app-page';
import type { Scene } from '../scene';

function createScene(name: string, appIdentifier: string, steps: StepOutline[]): Scene {
  return {
    name: `simulated-phone-${name}`,
    viewport: WORKBENCH_VIEWPORT,
    prepare: (page) =>
      page.evaluate(
        async (outlinesJson) => {
          const { runtime, saveMacro } = window.tapwren;
          const macro = await saveMacro('Example', JSON.parse(outlinesJson));
          await runtime.runs.startRun({ macro }).result;
        },
        JSON.stringify([{ actionType: 'openApp', params: { appIdentifier } }, ...steps]),
      ),
  };
}

export const scenes: Scene[] = [
  createScene('sign-up', 'Sign up', [
    { actionType: 'setElementText', params: { element: 'Name', text: 'Ada' } },
    { actionType: 'tapText', params: { text: 'I accept the terms' } },
  ]),
  createScene('clock', 'Clock', [{ actionType: 'setCheckedState', params: { element: '07:00' } }]),
  createScene('orders', 'Orders', [{ actionType: 'tapText', params: { text: 'Order 2' } }]),
  createScene('chat', 'Chat', [
    { actionType: 'tapText', params: { text: 'Message' } },
    { actionType: 'typeText', params: { text: 'On my way', isSubmitted: true } },
  ]),
];
