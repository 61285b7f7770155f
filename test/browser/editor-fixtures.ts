import type { Page } from 'playwright-core';
import type { StepOutline } from '../../src/macro/step-outline';

export function buildLogStep(message: string): StepOutline {
  return { actionType: 'writeLog', params: { message } };
}

export function buildSetStep(variableName: string, value: string | number): StepOutline {
  return { actionType: 'setVariable', params: { variableName, value } };
}

/** Saves a macro and opens it in the editor. Returns its id. */
export async function openEditor(
  page: Page,
  outlines: StepOutline[],
  name = 'Sample',
): Promise<string> {
  const macroId = await page.evaluate(
    async ([macroName, outlinesJson]) => {
      const { id } = await window.tapwren.saveMacro(macroName, JSON.parse(outlinesJson));
      window.tapwren.navigation.navigate('Editor', { macroId: id });
      return id;
    },
    [name, JSON.stringify(outlines)] as const,
  );
  await page.getByRole('heading', { name }).waitFor();
  return macroId;
}

export function findButton(page: Page, name: string | RegExp): ReturnType<Page['getByRole']> {
  return page.getByRole('button', { name, exact: true });
}

export function findStep(page: Page, stepNumber: number): ReturnType<Page['getByRole']> {
  return findButton(page, new RegExp(`^Step ${stepNumber}:`));
}

export async function chooseFromStepMenu(
  page: Page,
  stepNumber: number,
  label: string,
): Promise<void> {
  await findButton(page, `Options for step ${stepNumber}`).click();
  await page.getByRole('menuitem', { name: label }).click();
}
