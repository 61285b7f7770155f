import type { DraftOutput } from '../../../src/ai/assistant/assistant-prompts';
import type { Branch } from '../../../src/macro/macro';

export function buildDraftStep(
  action: string,
  params: object,
  parent = 0,
  block: Branch = 'none',
): DraftOutput['steps'][number] {
  return { action, params: JSON.stringify(params), parent, block };
}

export const STAND_IN_PLAN = {
  when: ['battery is low'],
  plan: ['dim the screen', 'turn off Bluetooth', 'show a notification'],
};

/** The stand-in's answer to every description. */
export const STAND_IN_DRAFT: DraftOutput = {
  name: 'Save battery',
  note: '',
  triggers: [{ type: 'batteryLevel', params: '{"direction":"atOrBelow","level":15}' }],
  steps: [
    buildDraftStep('setBrightness', { levelPercent: 20 }),
    buildDraftStep('setRingerMode', { mode: 'vibrate' }),
    buildDraftStep('showNotification', { title: 'Saving battery', text: 'The screen is dimmed.' }),
  ],
};
