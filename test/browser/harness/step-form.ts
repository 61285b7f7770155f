import type { Page } from 'playwright-core';
import type { StepOutline } from '../../../src/macro/step-outline';

/** Saves a macro with the steps and opens the Action Picker at its end. */
export async function openActionPicker(page: Page, outlines: StepOutline[]): Promise<void> {
  await page.evaluate(async (json) => {
    const { id } = await window.tapwren.saveMacro('Form test', JSON.parse(json));
    window.tapwren.navigation.navigate('Editor', { macroId: id });
  }, JSON.stringify(outlines));
  await page.getByRole('button', { name: 'Add Step', exact: true }).last().click();
  await page.getByRole('searchbox', { name: 'Search actions' }).waitFor();
}

/** Saves a macro with the steps and opens the form of its last top-level step. */
export async function openStepForm(page: Page, outlines: StepOutline[]): Promise<void> {
  await page.evaluate(async (json) => {
    const { id, graph } = await window.tapwren.saveMacro('Form test', JSON.parse(json));
    const stepId = graph.steps.filter(({ branch }) => branch === 'none').at(-1)?.id;
    window.tapwren.navigation.navigate('Editor', { macroId: id, stepId });
  }, JSON.stringify(outlines));
  await page.getByRole('button', { name: 'Done' }).waitFor();
}
