import type { Page } from 'playwright-core';
import { SAMPLE_GLOBALS, SAMPLE_MACROS } from '../../../dev/sample-data/sample-macros';
import { longPress } from './touch';

/** Saves the sample macros without running any. */
export function saveSampleMacros(page: Page): Promise<void> {
  return page.evaluate(
    async ([samples, globalValues]) => {
      const { runtime, saveMacro } = window.tapwren;
      for (const [name, value] of Object.entries(globalValues)) {
        runtime.globals.store.setValue(name, value);
      }
      for (const { outlines, ...fields } of samples) {
        const macro = await saveMacro(fields.name, outlines);
        await runtime.macroRepository.saveMacros([{ ...macro, ...fields }]);
        await runtime.macroRepository.setEnabled(macro.id, fields.enabled);
      }
    },
    [Object.values(SAMPLE_MACROS), SAMPLE_GLOBALS] as const,
  );
}

/** Runs a saved macro to its end and resolves with the run's id. It shows no banner. */
export function runSavedMacro(page: Page, name: string, request: object = {}): Promise<string> {
  return page.evaluate(
    async ([macroName, fields]) => {
      const { runtime, environment } = window.tapwren;
      environment.conditions.setState({ isAppInForeground: false });
      const { run } = await (await runtime.library.startMacro(macroName, fields)).result;
      environment.conditions.setState({ isAppInForeground: true });
      return run.id;
    },
    [name, request] as const,
  );
}

export async function chooseMacroCommand(
  page: Page,
  macroName: string,
  command: string,
): Promise<void> {
  await longPress(page.getByRole('button', { name: macroName }));
  await page.getByRole('menuitem', { name: command, exact: true }).click();
}

export function openRunDetail(page: Page, runId: string): Promise<void> {
  return page.evaluate(
    (id) => window.tapwren.navigation.navigate('RunDetail', { runId: id }),
    runId,
  );
}

export function openDocument(page: Page, text: string): Promise<void> {
  return page.evaluate(
    (content) => window.tapwren.platform.simulatedSharing.openDocument(content),
    text,
  );
}
