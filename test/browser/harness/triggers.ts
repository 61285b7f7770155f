import type { Page } from 'playwright-core';
import type { Trigger } from '../../../src/macro/macro';

export type TriggerOutline = Pick<Trigger, 'type' | 'config'> & Partial<Trigger>;

/** Saves a one-step macro with the triggers, and returns its id. */
export function saveTriggeredMacro(
  page: Page,
  name: string,
  outlines: TriggerOutline[],
): Promise<string> {
  return page.evaluate(
    async ([macroName, outlinesJson]) => {
      const { runtime, saveMacro } = window.tapwren;
      const { id: macroId } = await saveMacro(macroName, [
        { actionType: 'writeLog', params: { message: 'Hello' } },
      ]);
      for (const outline of JSON.parse(outlinesJson)) {
        await runtime.triggerRepository.saveTrigger({
          id: runtime.createId(),
          macroId,
          enabled: true,
          lastFiredAt: null,
          ...outline,
        });
      }
      return macroId;
    },
    [name, JSON.stringify(outlines)] as const,
  );
}

export async function openTriggers(page: Page, outlines: TriggerOutline[] = []): Promise<void> {
  const macroId = await saveTriggeredMacro(page, 'Log meter reading', outlines);
  await page.evaluate(
    (id) => window.tapwren.navigation.navigate('Triggers', { macroId: id }),
    macroId,
  );
}

export async function openNewTriggerForm(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'Add trigger' }).click();
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

export function denyPermissions(page: Page, names: string[]): Promise<void> {
  return page.evaluate((deniedNames) => {
    const permissionStatuses = Object.fromEntries(
      deniedNames.map((name) => [name, 'denied' as const]),
    );
    window.tapwren.environment.conditions.setState({
      permissionStatuses,
      permissionAnswer: 'denied',
    });
  }, names);
}

/** Waits until the scheduler has set its alarm, and returns the alarm's epoch time. */
export async function waitForAlarm(page: Page): Promise<number> {
  const alarm = await page.waitForFunction(
    () => window.tapwren.platform.simulatedTriggers.state.getState().alarmEpochMs,
  );
  return Number(await alarm.jsonValue());
}

export async function moveClockToAlarm(page: Page): Promise<void> {
  await page.evaluate(
    (alarmEpochMs) => {
      const { clock, simulatedTriggers } = window.tapwren.platform;
      const offsetMs = alarmEpochMs - Date.now();
      clock.getEpochMs = () => Date.now() + offsetMs;
      simulatedTriggers.deliverDueAlarm();
    },
    await waitForAlarm(page),
  );
}
