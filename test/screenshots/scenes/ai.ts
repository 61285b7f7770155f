import type { Page } from 'playwright-core';
import { PROVIDER_FAILURES } from '../../../dev/stand-ins/ai/provider-failures';
import { buildDraftStep, STAND_IN_DRAFT } from '../../../dev/stand-ins/ai/stand-in-draft';
import { connectProvider, requestDraft, sendMessage, setReplies } from '../../browser/harness/ai';
import { openStepForm } from '../../browser/harness/step-form';
import type { Scene } from '../scene';

const DESCRIPTION = 'When the battery drops to 15%, dim the screen and switch to vibrate';
const FIELDS = [
  { name: 'total', type: 'number', description: 'The amount to pay' },
  { name: 'status', type: 'choice', options: ['paid', 'open'] },
];
const REFINED_STEPS = [
  buildDraftStep('setBrightness', { levelPercent: 5 }),
  STAND_IN_DRAFT.steps[2]!,
  buildDraftStep('isScreenLocked', {}),
  buildDraftStep('sendSms', { phoneNumber: null, text: 'My battery is low' }, 3, 'then'),
];

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).last().click();

async function openAssistant(page: Page): Promise<void> {
  await connectProvider(page);
  await pressButton(page, 'Assistant');
}

async function openAiSettings(page: Page, rowName?: RegExp): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^AI/);
  await (rowName && pressButton(page, rowName));
}

async function chooseModelFile(
  page: Page,
  gigabytes: number,
  copyDurationMs: number,
): Promise<void> {
  await page.evaluate(
    (fields) => void Object.assign(window.tapwren.platform.simulatedLocalModel, fields),
    {
      copyDurationMs,
      pickedFile: { name: 'stand-in-3b-q4.gguf', sizeBytes: gigabytes * 1024 ** 3, header: 'GGUF' },
    },
  );
  await openAiSettings(page, /^Local model/);
  await pressButton(page, 'Choose model file');
}

function defineScene(name: string, ...steps: ((page: Page) => Promise<unknown>)[]): Scene {
  return {
    name: `ai-${name}`,
    async prepare(page) {
      for (const step of steps) {
        await step(page);
      }
    },
  };
}

const waitForText = (text: RegExp) => (page: Page) => page.getByText(text).last().waitFor();
const requestFirstDraft = (page: Page) => requestDraft(page, DESCRIPTION, STAND_IN_DRAFT);
const sendDescription = (page: Page) => sendMessage(page, DESCRIPTION);
const goOffline = (page: Page) =>
  page.evaluate(() => window.tapwren.environment.conditions.setState({ isOnline: false }));

export const scenes: Scene[] = [
  defineScene('assistant-no-provider', (page) => pressButton(page, 'Assistant')),
  defineScene('assistant-empty', openAssistant),
  defineScene(
    'assistant-pending',
    openAssistant,
    (page) => setReplies(page, PROVIDER_FAILURES.hang),
    sendDescription,
  ),
  defineScene(
    'assistant-offline',
    openAssistant,
    goOffline,
    sendDescription,
    waitForText(/unreachable/),
  ),
  defineScene('assistant-providers', openAssistant, (page) => pressButton(page, /: OpenAI$/)),
  defineScene('assistant-draft', openAssistant, requestFirstDraft),
  defineScene('assistant-refined', openAssistant, requestFirstDraft, (page) =>
    requestDraft(page, 'Darker, no vibrate, and text Anna if it is locked', {
      ...STAND_IN_DRAFT,
      steps: REFINED_STEPS,
    }),
  ),
  defineScene(
    'settings',
    connectProvider,
    (page) =>
      page.evaluate(async () => {
        const macro = await window.tapwren.saveMacro('Log receipts', []);
        await window.tapwren.runtime.ai.consents.grantConsent(macro.id, ['openai']);
      }),
    (page) => openAiSettings(page),
  ),
  defineScene('settings-empty', (page) => openAiSettings(page)),
  defineScene(
    'provider-bad-key',
    (page) => openAiSettings(page, /^Gemini/),
    (page) => page.getByRole('textbox', { name: 'API key' }).fill('mistyped-key'),
    (page) => pressButton(page, 'Check and save'),
    waitForText(/did not accept/),
  ),
  defineScene(
    'provider-connected',
    connectProvider,
    (page) => openAiSettings(page, /^OpenAI/),
    (page) => pressButton(page, 'Test connection'),
    waitForText(/It works/),
  ),
  defineScene(
    'provider-offline',
    connectProvider,
    goOffline,
    (page) => openAiSettings(page, /^OpenAI/),
    waitForText(/unreachable/),
  ),
  defineScene('local-empty', (page) => openAiSettings(page, /^Local model/)),
  defineScene('local-too-large', (page) => chooseModelFile(page, 12, 0), waitForText(/too much/)),
  defineScene(
    'local-copying',
    (page) => chooseModelFile(page, 4, 15_000),
    waitForText(/Copying, [1-9]/),
  ),
  defineScene(
    'local-ready',
    (page) => chooseModelFile(page, 1.9, 0),
    waitForText(/Test the model/),
  ),
  defineScene('form-schema-builder', connectProvider, (page) =>
    openStepForm(page, [{ actionType: 'extractScreenData', params: { fields: FIELDS } }]),
  ),
  defineScene('form-no-provider', (page) =>
    openStepForm(page, [
      {
        actionType: 'decideNextStep',
        params: { question: 'Does it need a reply?', choices: ['reply', 'ignore'] },
      },
    ]),
  ),
  defineScene(
    'editor-consent',
    connectProvider,
    (page) =>
      page.evaluate(async (fields) => {
        const macro = await window.tapwren.saveMacro('Log receipts', [
          {
            actionType: 'extractScreenData',
            params: { fields: JSON.parse(fields), outputName: 'data' },
          },
        ]);
        window.tapwren.navigation.navigate('Editor', { macroId: macro.id });
      }, JSON.stringify(FIELDS)),
    (page) => pressButton(page, 'Allow'),
  ),
];
