import { STAND_IN_DRAFT } from '../../dev/stand-ins/ai/stand-in-draft';
import { findButton } from './editor-fixtures';
import { connectProvider, requestDraft } from './harness/ai';
import { openApp } from './harness/open-app';
import { openActionPicker } from './harness/step-form';
import { saveTriggeredMacro } from './harness/triggers';

function switchToGerman(page) {
  return page.evaluate(() => window.tapwren.runtime.settings.updateSettings({ language: 'de' }));
}

test('the steps of an Assistant draft follow a language switch', async () => {
  const page = await openApp();
  await connectProvider(page);
  await findButton(page, 'Assistant').last().click();
  await requestDraft(page, 'Save battery', STAND_IN_DRAFT);
  await switchToGerman(page);
  await page.getByText(/^Helligkeit/).waitFor();
});

test('the selected group of the action picker follows a language switch', async () => {
  const page = await openApp();
  await openActionPicker(page, []);
  await findButton(page, /^Logic, /).click();
  await findButton(page, 'Loops').click();
  await switchToGerman(page);
  await page.getByRole('heading', { name: 'Schleifen' }).waitFor();
});

test('a problem of the trigger check follows a language switch', async () => {
  const page = await openApp();
  await saveTriggeredMacro(page, 'Battery', [{ type: 'batteryLevel', config: { level: 400 } }]);
  await page.evaluate(() => window.tapwren.navigation.navigate('TriggerHealth'));
  await page.getByText(/from 1 to 100/).waitFor();
  await switchToGerman(page);
  await page.getByText(/von 1 bis 100/).waitFor();
});
