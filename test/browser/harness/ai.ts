import type { Page } from 'playwright-core';
import { STAND_IN_PLAN } from '../../../dev/stand-ins/ai/stand-in-draft';
import type { ModelReply } from '../../../dev/stand-ins/ai/stand-in-replies';
import { TEST_API_KEY } from '../../../dev/stand-ins/ai/test-api-key';
import type { DraftOutput } from '../../../src/ai/assistant/assistant-prompts';

export function connectProvider(page: Page): Promise<void> {
  return page.evaluate(
    (apiKey) => window.tapwren.runtime.ai.providers.saveApiKey('openai', apiKey),
    TEST_API_KEY,
  );
}

export function setReplies(page: Page, replies: ModelReply[]): Promise<void> {
  return page.evaluate(
    (json) => window.tapwren.environment.host.aiServer.setReplies(JSON.parse(json)),
    JSON.stringify(replies),
  );
}

export function countRequests(page: Page): Promise<number> {
  return page.evaluate(
    async () => (await window.tapwren.environment.host.aiServer.listRequests()).length,
  );
}

export async function sendMessage(page: Page, message: string): Promise<void> {
  await page.getByRole('textbox', { name: /^Describe a/ }).fill(message);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Sends message in the open Assistant, and waits for the preview of output. */
export async function requestDraft(
  page: Page,
  message: string,
  output: DraftOutput,
): Promise<void> {
  await setReplies(page, [{ json: STAND_IN_PLAN }, { json: output }]);
  await sendMessage(page, message);
  await page.getByRole('button', { name: 'Accept' }).waitFor();
}
