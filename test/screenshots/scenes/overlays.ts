import type { StepOutline } from '../../../src/macro/step-outline';
import { WORKBENCH_VIEWPORT } from '../../browser/harness/app-page';
import { openStepForm } from '../../browser/harness/step-form';
import type { Scene } from '../scene';

function createScene(
  name: string,
  lastText: string,
  steps: [string, StepOutline['params']][],
  isDebug = false,
): Scene {
  const outlines = steps.map(([actionType, params]) => ({ actionType, params }));
  return {
    name: `overlay-${name}`,
    viewport: WORKBENCH_VIEWPORT,
    async prepare(page) {
      await page.evaluate(async (requestJson) => {
        const { runtime, environment, saveMacro } = window.tapwren;
        const request = JSON.parse(requestJson);
        const macro = await saveMacro('Log expense', request.outlines);
        environment.conditions.setState({ isAppInForeground: false });
        runtime.runs.startRun({ macro, isDebug: request.isDebug });
      }, JSON.stringify({ outlines, isDebug }));
      await page.locator('.overlay-layer').getByText(lastText).waitFor();
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'overlay-step-preview',
    prepare: (page) =>
      openStepForm(page, [{ actionType: 'showOverlayButton', params: { label: 'Start' } }]),
  },
  createScene('panels', 'Saved', [
    [
      'showOverlayPanel',
      {
        title: 'Meter reading',
        text: '48213 kWh, up 23 since Monday',
        buttons: [{ label: 'Save' }, { label: 'Skip' }],
      },
    ],
    ['showOverlayButton', { label: 'Start' }],
    [
      'showOverlayProgress',
      { title: 'Sending invoices', percent: 40, position: 'bottom', lifetime: 'untilClosed' },
    ],
    ['showToast', { text: 'Saved', tone: 'success', position: 'left', durationSeconds: 60 }],
  ]),
  createScene('lists', 'Coffee', [
    ['showOverlayCountdown', { title: 'Sending in', durationSeconds: 90, waitsForEnd: false }],
    [
      'showOverlayMenu',
      { title: 'Shortcuts', items: [{ label: 'Start work' }, { label: 'Drive home' }] },
    ],
    [
      'showOverlayTable',
      {
        title: 'Prices',
        position: 'bottom',
        table: [
          { Item: 'Coffee', Shop: 'Corner café', Price: 3.5 },
          { Item: 'Tea', Shop: 'Market', Price: 2.8 },
        ],
      },
    ],
  ]),
  createScene('form', 'New expense', [
    [
      'promptForm',
      {
        title: 'New expense',
        fields: [
          { label: 'Item', initialText: 'Coffee' },
          { label: 'Paid by', type: 'choice', options: ['Card', 'Cash'], initialText: 'Card' },
          { label: 'For work', type: 'checkbox' },
        ],
      },
    ],
  ]),
  createScene('date', 'Time', [['promptDateTime', { title: 'When should I remind you?' }]]),
  createScene('capture', 'Take a photo?', [['takePhoto', {}]]),
  createScene('debug', 'Continue', [['tapText', { text: 'Submit reading' }]], true),
];
