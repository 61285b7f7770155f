import { openApp } from './harness/open-app';
import {
  denyPermissions,
  openNewTriggerForm,
  openTriggers,
  saveTriggeredMacro,
} from './harness/triggers';

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

/** Stops the stand-in clock at a local time of today. */
function setClock(page, hour, minute) {
  return page.evaluate(
    (time) => {
      const epochMs = new Date().setHours(...time, 0, 0);
      window.tapwren.platform.clock.getEpochMs = () => epochMs;
    },
    [hour, minute],
  );
}

test('acceptance check 7: a schedule one minute ahead logs a run with the cause "schedule"', async () => {
  const page = await openApp();
  await setClock(page, 7, 59);
  await saveTriggeredMacro(page, 'Morning', []);
  await getButton(page, /^Morning/)
    .first()
    .click();
  await getButton(page, 'Triggers').click();
  await openNewTriggerForm(page, 'Schedule');
  await page.getByText('in 1 min').waitFor();
  await getButton(page, 'Add trigger').click();
  await page.getByText('Next: Today, 08:00').waitFor();

  await setClock(page, 8, 0);
  await page.getByText('Last fired: Today, 08:00').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Logs' }).click();
  await getButton(page, /Morning.*Schedule/).waitFor();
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
  await getButton(page, 'Find an address').click();
  await page.getByRole('textbox', { name: 'Address or place' }).fill('alexander');
  await getButton(page, 'Search').click();
  await getButton(page, /Alexanderplatz/).click();
  await getButton(page, 'Add trigger').click();
  await getButton(page, 'Continue').click();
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
  await getButton(page, /^Not allowed/).click();
  await getButton(page, 'Allow').click();
  await getButton(page, 'Continue').click();
  await page.getByText('Everything is ready').waitFor();
  expect(await page.evaluate(() => window.tapwren.runtime.triggers.health.listProblems())).toEqual(
    [],
  );
});
