import type { Page } from 'playwright-core';
import type { Scene } from '../scene';

async function endTrial(page: Page, answer = 'purchased') {
  await page.evaluate(async (storeAnswer) => {
    const { runtime, platform, saveMacro } = window.tapwren;
    await saveMacro('Tea timer', [{ actionType: 'waitForDuration' }]);
    platform.simulatedStore.setState({ isForSale: true, answer: storeAnswer });
    await runtime.settings.updateSettings({ trialStartedAtMs: 0 });
  }, answer);
}

async function openUnlock(page: Page, answer?: string) {
  await endTrial(page, answer);
  await page.getByRole('button', { name: 'Unlock', exact: true }).click();
}

export const scenes: Scene[] = [
  { name: 'unlock-notice', prepare: endTrial },
  { name: 'unlock-offer', prepare: openUnlock },
  ...['purchased', 'pending', 'unreachable'].map((answer) => ({
    name: `unlock-${answer}`,
    async prepare(page: Page) {
      await openUnlock(page, answer);
      await page.getByRole('button', { name: /^Unlock (for|Tapwren)/ }).click();
    },
  })),
];
