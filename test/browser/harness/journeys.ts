import type { Page } from 'playwright-core';
import type { PhoneState } from '../../../dev/stand-ins/automation/phone-state';
import type { SimulatedDeviceState } from '../../../dev/stand-ins/device/simulated-device-state';
import type { ActiveNotification } from '../../../src/platform/device-notifications';
import { findButton } from '../editor-fixtures';
import { openApp } from './open-app';

/** Longer sleeps are timeouts, which must not expire early. */
const MAX_SKIPPED_SLEEP_MS = 150;
const RUN_TIMEOUT_MS = 50_000;

export function fillField(page: Page, name: string | RegExp, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).last().fill(text);
}

/** Opens a fresh install and finds the template by its title in the gallery. */
export async function openTemplate(title: string): Promise<Page> {
  const page = await openApp();
  await findButton(page, /^See all/).click();
  await page.getByLabel('Search templates').fill(title);
  await findButton(page, new RegExp(`^${title}`)).click();
  return page;
}

export async function chooseApp(page: Page, appLabel: string): Promise<void> {
  await findButton(page, /Choose an app$/).click();
  await page.getByRole('radio', { name: appLabel }).click();
}

export async function createMacro(page: Page): Promise<void> {
  await findButton(page, 'Create macro').click();
  await page.getByRole('tab', { name: 'Canvas' }).waitFor();
}

/** Presses a button of the header by keyboard, because a run's banner can cover it. */
export function pressHeaderButton(page: Page, name: string): Promise<void> {
  return findButton(page, name).press('Enter');
}

export function waitForBanner(page: Page, title: string): Promise<void> {
  return page.getByText(title).waitFor({ timeout: RUN_TIMEOUT_MS });
}

/** Leaves the editor for the Logs tab. */
export async function openLogs(page: Page): Promise<void> {
  await pressHeaderButton(page, 'Back');
  await page.getByRole('tab', { name: 'Logs' }).click();
}

/** Runs the macro in the editor, expects it to end with outcome, and opens that run in Logs. */
export async function runAndOpenLog(
  page: Page,
  macroName: string,
  outcome: 'finished' | 'failed',
): Promise<void> {
  await findButton(page, 'Run').click();
  await waitForBanner(page, `${macroName} ${outcome}`);
  await openLogs(page);
  await findButton(page, new RegExp(`^${macroName}`))
    .first()
    .click();
}

/** Waits until the Logs tab lists runCount successful runs. */
export function waitForSuccessfulRuns(page: Page, runCount: number): Promise<void> {
  return findButton(page, /OK · /)
    .nth(runCount - 1)
    .waitFor();
}

export function readPhone(page: Page): Promise<PhoneState> {
  return page.evaluate(() => window.tapwren.platform.simulatedPhone.state.getState());
}

export function readDevice(page: Page): Promise<SimulatedDeviceState> {
  return page.evaluate(() => window.tapwren.platform.simulatedDevice.state.getState());
}

/** Waits until the app has registered for the events of source. */
export async function waitForEventSource(page: Page, source: string): Promise<void> {
  await page.waitForFunction(
    (name) =>
      window.tapwren.platform.simulatedDevice.state
        .getState()
        .enabledSources.some((enabledSource) => enabledSource === name),
    source,
  );
}

export async function postNotification(
  page: Page,
  fields: Partial<ActiveNotification>,
): Promise<void> {
  await waitForEventSource(page, 'notification');
  await page.evaluate(
    (notification) => window.tapwren.platform.simulatedDevice.postNotification(notification),
    fields,
  );
}

/** Moves the stand-in clock past the short pauses in which screen steps let an app settle. */
export function skipShortSleeps(page: Page): Promise<void> {
  return page.evaluate((maxSleepMs) => {
    const { clock } = window.tapwren.platform;
    const { sleep, getElapsedMs } = clock;
    let skippedMs = 0;
    clock.getElapsedMs = () => getElapsedMs() + skippedMs;
    clock.sleep = async (durationMs, signal) => {
      if (durationMs > 0 && durationMs <= maxSleepMs) {
        skippedMs += durationMs;
      } else {
        await sleep(durationMs, signal);
      }
    };
  }, MAX_SKIPPED_SLEEP_MS);
}
