import { findButton } from './editor-fixtures';
import { openApp } from './harness/open-app';
import {
  denyPermissions,
  openNewTriggerForm,
  openTriggers,
  saveTriggeredMacro,
  waitForAlarm,
} from './harness/triggers';

/** Stops the stand-in clock at a local time of a fixed day. */
function setClock(page, time) {
  return page.evaluate((localTime) => {
    window.tapwren.platform.clock.getEpochMs = () => Date.parse(localTime);
  }, `2027-01-11T${time}`);
}

test('acceptance check 7: a schedule one minute ahead logs a run with the cause "schedule"', async () => {
  const page = await openApp();
  await setClock(page, '07:59');
  await saveTriggeredMacro(page, 'Morning', []);
  // By keyboard, because a click that a busy machine delays becomes a long press on this row.
  await findButton(page, /^Morning/)
    .first()
    .press('Enter');
  await findButton(page, 'Triggers').click();
  await openNewTriggerForm(page, 'Schedule');
  await page.getByText('in 1 min').waitFor();
  await findButton(page, 'Add trigger').click();
  await page.getByText('Next: Today, 08:00').waitFor();

  // The card computes its own time. A scheduler that first read the clock at 08:00 would skip today.
  await waitForAlarm(page);
  await setClock(page, '08:00');
  await page.getByText('Last fired: Today, 08:00').waitFor();
  await findButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Canvas' }).waitFor();
  await findButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Logs' }).click();
  await findButton(page, /Morning.*OK · Schedule/).waitFor();
  const runs = await page.evaluate(() =>
    window.tapwren.runtime.runRepository.listRuns({ limit: 5 }),
  );
  expect(runs).toMatchObject([{ cause: 'schedule', status: 'ok' }]);
});

test('a location trigger is saved turned off, with a warning, when the permission is denied', async () => {
  const page = await openApp();
  await denyPermissions(page, ['location']);
  await openTriggers(page);
  await openNewTriggerForm(page, 'Location');
  await findButton(page, 'Find an address').click();
  await page.getByRole('textbox', { name: 'Address or place' }).fill('alexander');
  await findButton(page, 'Search').click();
  await findButton(page, /Alexanderplatz/).click();
  await findButton(page, 'Add trigger').click();
  await findButton(page, 'Continue').click();
  await page.getByText(/^Off until you allow/).waitFor();
  expect(await page.getByRole('switch', { name: 'Location' }).isChecked()).toBe(false);
});

test('Home leads from a revoked permission to its fix', async () => {
  const page = await openApp();
  await denyPermissions(page, ['notificationAccess']);
  await page.evaluate(() =>
    window.tapwren.environment.conditions.setState({ permissionAnswer: 'granted' }),
  );
  await saveTriggeredMacro(page, 'Bank', [{ type: 'notification', config: {} }]);
  await findButton(page, /^Not allowed/).click();
  await findButton(page, 'Allow').click();
  await findButton(page, 'Continue').click();
  await page.getByText('Everything is ready').waitFor();
  expect(await page.evaluate(() => window.tapwren.runtime.triggers.health.listProblems())).toEqual(
    [],
  );
});
