import type { Page } from 'playwright-core';
import { findFreePort } from '../../../dev/stand-ins/server/node-http-server';
import type { StepOutline } from '../../../src/macro/step-outline';

export const TEST_PIN = '246810';

export function openServerScreen(page: Page): Promise<void> {
  return page.evaluate(() => window.tapwren.navigation.navigate('Server'));
}

/** Starts the preview's server on a free loopback port, and resolves with its URL. */
export async function enableServer(page: Page): Promise<string> {
  const port = await findFreePort();
  await page.evaluate(
    async (config) => {
      const { localServer } = window.tapwren.runtime.server;
      await localServer.setPin(config.pin);
      await localServer.updateConfig({ isEnabled: true, port: config.port });
    },
    { port, pin: TEST_PIN },
  );
  return `http://127.0.0.1:${port}`;
}

/** Saves a macro with a webhook trigger of webhookName, or else with a local-server trigger. */
export function exposeMacro(
  page: Page,
  name: string,
  outlines: StepOutline[],
  webhookName?: string,
): Promise<void> {
  return page.evaluate(async (macroJson) => {
    const { runtime, saveMacro } = window.tapwren;
    const fields = JSON.parse(macroJson);
    await saveMacro(fields.name, fields.outlines);
    await runtime.triggerRepository.saveTrigger({
      id: runtime.createId(),
      macroId: (await runtime.macroRepository.findSummary(fields.name))!.id,
      type: fields.webhookName ? 'webhook' : 'localServer',
      config: fields.webhookName ? { name: fields.webhookName } : {},
      enabled: true,
      lastFiredAt: null,
    });
  }, JSON.stringify({ name, outlines, webhookName }));
}

export async function enterPin(pcPage: Page, pin = TEST_PIN): Promise<void> {
  await pcPage.getByLabel('Access PIN').fill(pin);
  await pcPage.getByRole('button', { name: 'Unlock' }).click();
}
