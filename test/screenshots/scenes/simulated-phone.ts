import { WORKBENCH_VIEWPORT } from '../../browser/harness/app-page';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'simulated-phone-sign-up',
    viewport: WORKBENCH_VIEWPORT,
    prepare: (page) =>
      page.evaluate(async () => {
        const { runtime, saveMacro } = window.tapwren;
        const macro = await saveMacro('Sign up', [
          { actionType: 'openApp', params: { appIdentifier: 'Sign up' } },
          { actionType: 'setElementText', params: { element: 'Name', text: 'Ada' } },
          { actionType: 'tapText', params: { text: 'I accept the terms' } },
        ]);
        await runtime.runs.startRun({ macro }).result;
      }),
  },
];
