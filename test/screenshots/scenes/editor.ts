import type { Page } from 'playwright-core';
import type { StepOutline } from '../../../src/macro/step-outline';
import {
  buildLogStep,
  buildSetStep,
  chooseFromStepMenu,
  findButton,
  findStep,
  openEditor,
} from '../../browser/editor-fixtures';
import { dragByTouch, longPress } from '../../browser/harness/touch';
import type { Scene } from '../scene';

const METER_STEPS: StepOutline[] = [
  buildSetStep('lastReading', 48190),
  { actionType: 'waitForDuration', params: { durationSeconds: 0.2 } },
  { actionType: 'parseNumber', params: { text: '48213 kWh', outputName: 'reading' } },
  {
    actionType: 'evaluateCondition',
    params: {
      conditions: [
        { leftOperand: '{{reading}}', operator: 'greaterThan', rightOperand: '{{lastReading}}' },
      ],
    },
    blocks: {
      then: [buildLogStep('New reading'), buildSetStep('lastReading', '{{reading}}')],
      else: [buildLogStep('Check {{meter}}')],
    },
  },
  buildLogStep('Done'),
];

const NESTED_STEPS: StepOutline[] = [
  {
    actionType: 'repeatSteps',
    params: { iterationCount: 3 },
    blocks: {
      loop: [
        {
          actionType: 'parseNumber',
          params: { text: 'Round {{loop.index}}', outputName: 'round' },
          blocks: { else: [buildLogStep('{{error.message}}')] },
        },
        { ...buildLogStep('Skipped for now'), disabled: true },
      ],
    },
  },
  { actionType: 'breakLoop' },
  { actionType: 'catchError' },
  { actionType: 'futureAction', disabled: true },
];

function defineScene(
  name: string,
  outlines: StepOutline[],
  prepare?: (page: Page) => Promise<unknown>,
): Scene {
  return {
    name,
    async prepare(page) {
      await openEditor(page, outlines, 'Log meter reading');
      await prepare?.(page);
    },
  };
}

function showCanvas(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Canvas' }).click();
}

function chooseForSelection(label: string): (page: Page) => Promise<void> {
  return async (page) => {
    await longPress(findStep(page, 2));
    await findButton(page, label).click();
  };
}

async function pauseAtCondition(page: Page): Promise<void> {
  await findButton(page, 'Debug').click();
  await page.getByRole('checkbox', { name: 'Breakpoint on step 3' }).click();
  await findButton(page, 'Start').click();
  await page.getByText('Paused at step 3').waitFor();
  await findButton(page, 'Step').click();
  await page.getByText('Paused at step 4').waitFor();
}

async function openNewMacro(page: Page): Promise<void> {
  await page.evaluate(() => window.tapwren.navigation.navigate('Editor'));
  await page.getByRole('heading', { name: 'New macro' }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'editor-new', prepare: openNewMacro },
  {
    name: 'editor-details',
    prepare: (page) => openNewMacro(page).then(() => findButton(page, 'Save').click()),
  },
  defineScene('editor-list', METER_STEPS),
  defineScene('editor-list-problems', NESTED_STEPS),
  defineScene('editor-list-drag', METER_STEPS, (page) =>
    dragByTouch(
      page,
      findButton(page, 'Options for step 2'),
      findButton(page, 'Options for step 6'),
      { isReleased: false },
    ),
  ),
  defineScene('editor-list-menu', METER_STEPS, (page) =>
    findButton(page, 'Options for step 3').click(),
  ),
  defineScene('editor-list-selection', METER_STEPS, (page) => longPress(findStep(page, 2))),
  defineScene('editor-list-move', METER_STEPS, chooseForSelection('Move')),
  defineScene('editor-list-wrap', METER_STEPS, chooseForSelection('Wrap')),
  defineScene('editor-list-copy', METER_STEPS, chooseForSelection('Copy to')),
  defineScene('editor-discard', METER_STEPS, async (page) => {
    await chooseFromStepMenu(page, 1, 'Turn off');
    await findButton(page, 'Back').click();
  }),
  {
    name: 'editor-not-found',
    prepare: (page) =>
      page.evaluate(() => window.tapwren.navigation.navigate('Editor', { macroId: 'deleted' })),
  },
  defineScene(
    'editor-running',
    [{ actionType: 'waitForDuration', params: { durationSeconds: 20 } }, ...METER_STEPS],
    async (page) => {
      await chooseFromStepMenu(page, 2, 'Add breakpoint');
      await findButton(page, 'Run').click();
      await findButton(page, 'Stop').waitFor();
    },
  ),
  defineScene('editor-canvas', METER_STEPS.slice(2), async (page) => {
    await showCanvas(page);
    await findStep(page, 2).click();
  }),
  defineScene('editor-canvas-nested', NESTED_STEPS, async (page) => {
    await showCanvas(page);
    await findButton(page, 'Fit to screen').click();
  }),
  defineScene('editor-canvas-edge', METER_STEPS, async (page) => {
    await showCanvas(page);
    await findButton(page, 'Connection from Step 1 to Step 2').click();
  }),
  defineScene('debugger-ready', METER_STEPS, (page) => findButton(page, 'Debug').click()),
  defineScene('debugger-paused', METER_STEPS, pauseAtCondition),
  defineScene('debugger-value', METER_STEPS, async (page) => {
    await pauseAtCondition(page);
    await findButton(page, /^reading/).click();
  }),
  defineScene('debugger-add-watch', METER_STEPS, async (page) => {
    await pauseAtCondition(page);
    await findButton(page, 'Add watch').click();
  }),
  defineScene(
    'debugger-failed',
    [buildSetStep('count', 1), buildLogStep('{{total}}')],
    async (page) => {
      await findButton(page, 'Debug').click();
      await findButton(page, 'Start').click();
      await findButton(page, 'Continue').click();
      await findButton(page, 'Start again').waitFor();
    },
  ),
];
