import { buildDraftStep, STAND_IN_DRAFT } from '../../dev/stand-ins/ai/stand-in-draft';
import { TEST_API_KEY } from '../../dev/stand-ins/ai/test-api-key';
import { connectProvider, countRequests, requestDraft } from './harness/ai';
import { openApp } from './harness/open-app';

const pressButton = (page, name) =>
  page
    .getByRole('button', { name, exact: typeof name === 'string' })
    .last()
    .click();

async function openEditor(page, outlines) {
  await page.evaluate(async (steps) => {
    const macro = await window.tapwren.saveMacro('Ask', steps);
    window.tapwren.navigation.navigate('Editor', { macroId: macro.id });
  }, outlines);
}

async function runAndOpenLog(page) {
  await pressButton(page, 'Run');
  await page.getByText('Tap to see the log').click();
}

test('acceptance check 8: without a provider the Assistant asks for one and sends nothing', async () => {
  const page = await openApp();
  await pressButton(page, 'Assistant');
  await page.getByRole('button', { name: 'Configure a provider' }).waitFor();
  expect(await page.getByRole('textbox').count()).toBe(0);
  expect(await countRequests(page)).toBe(0);
});

test('acceptance check 11: offline, a cloud AI step fails and its else branch is taken', async () => {
  const page = await openApp();
  await connectProvider(page);
  await page.evaluate(() => window.tapwren.environment.conditions.setState({ isOnline: false }));
  await openEditor(page, [
    {
      actionType: 'completePrompt',
      params: { prompt: 'Hello' },
      blocks: { else: [{ actionType: 'openApp', params: { appIdentifier: 'Clock' } }] },
    },
  ]);
  await runAndOpenLog(page);
  await page.getByText('AI provider unreachable').last().waitFor();
  const tree = await page.evaluate(() => window.tapwren.platform.accessibility.readTree());
  expect(tree.packageName).toBe('com.example.clock');
});

test('a user adds a key, describes a macro, refines it and accepts it', async () => {
  const page = await openApp();
  await pressButton(page, 'Assistant');
  await pressButton(page, 'Configure a provider');
  await pressButton(page, /^Anthropic/);
  await page.getByRole('textbox', { name: 'API key' }).fill(TEST_API_KEY);
  await pressButton(page, 'Check and save');
  await pressButton(page, 'Test connection');
  await page.getByText(/^It works/).waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await requestDraft(page, 'Save battery at 15%', STAND_IN_DRAFT);
  const steps = [...STAND_IN_DRAFT.steps, buildDraftStep('pressHome', {})];
  await requestDraft(page, 'Then go home', { ...STAND_IN_DRAFT, steps });
  await page.getByText('1 trigger · 4 steps · 1 change').waitFor();
  await pressButton(page, 'Accept');
  await page.getByRole('button', { name: 'Run', exact: true }).waitFor();
  const summaries = await page.evaluate(() =>
    window.tapwren.runtime.macroRepository.listSummaries(),
  );
  expect(summaries).toMatchObject([{ name: 'Save battery', enabled: true }]);
});

test('a macro sends the screen to a cloud provider once the user allows it in the editor', async () => {
  const page = await openApp();
  await connectProvider(page);
  await openEditor(page, [
    { actionType: 'extractScreenData', params: { fields: [{ name: 'title' }] } },
  ]);
  await page.getByText('Sends data off this phone').waitFor();
  await pressButton(page, 'Allow');
  await pressButton(page, 'Allow for this macro');
  await page.getByText(/needs your consent/).waitFor({ state: 'detached' });
  await pressButton(page, 'Run');
  await page.getByText('Ask finished').waitFor();
});
