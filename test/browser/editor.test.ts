import {
  buildLogStep,
  chooseFromStepMenu,
  findButton,
  findStep,
  openEditor,
} from './editor-fixtures';
import { waitForApp } from './harness/app-page';
import { openApp } from './harness/open-app';
import { dragByTouch, getCenter, longPress } from './harness/touch';

const THREE_STEPS = ['A', 'B', 'C'].map(buildLogStep);

async function openSteps(outlines = THREE_STEPS) {
  const page = await openApp();
  return { page, macroId: await openEditor(page, outlines) };
}

/** Returns the quoted message of each step, from the top of the screen down. */
function listMessagesByTop(page) {
  return findButton(page, /^Step \d+:/).evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((element) => /“(.*?)”/.exec(element.ariaLabel)?.[1]),
  );
}

async function saveAndLoadSteps(page, macroId) {
  await findButton(page, 'Save').click();
  await page.getByText('Saved', { exact: true }).waitFor();
  return page.evaluate(
    async (id) => (await window.tapwren.runtime.macroRepository.findMacro(id)).graph.steps,
    macroId,
  );
}

async function openCanvas(outlines) {
  const opened = await openSteps(outlines);
  await opened.page.getByRole('tab', { name: 'Canvas' }).click();
  return opened;
}

describe('step list', () => {
  test('acceptance check 3: a reorder shows in the same order and with the same edges on the canvas', async () => {
    const { page } = await openSteps();
    const { x, y } = await getCenter(findButton(page, 'Options for step 1'));
    await dragByTouch(page, findButton(page, 'Options for step 3'), { x, y: y - 25 });
    await findButton(page, 'Step 1: Log “C”').waitFor();
    await page.getByRole('tab', { name: 'Canvas' }).click();
    await findButton(page, 'Connection from Start to Step 1').waitFor();
    await findButton(page, 'Connection from Step 1 to Step 2').waitFor();
    await findButton(page, 'Connection from Step 2 to Step 3').waitFor();
    expect(await listMessagesByTop(page)).toEqual(['C', 'A', 'B']);
  });

  test('a step that is added to a long macro scrolls into view', async () => {
    const { page } = await openSteps(Array.from({ length: 30 }, () => buildLogStep('A')));
    await page.mouse.move(195, 500);
    await page.mouse.wheel(0, 5000);
    await findButton(page, 'Add Step').click();
    await page.getByPlaceholder('Search actions').fill('write to the log');
    await findButton(page, /^Write to the log/).click();
    await page.getByRole('textbox', { name: 'Message' }).fill('Added');
    await findButton(page, 'Done').click();
    const { y } = await findButton(page, 'Step 31: Log “Added”').boundingBox();
    expect(y).toBeLessThan(720);
  });

  test('a step is dragged into an empty block', async () => {
    const { page, macroId } = await openSteps([{ actionType: 'repeatSteps' }, buildLogStep('A')]);
    await dragByTouch(
      page,
      findButton(page, 'Options for step 2'),
      findButton(page, /^Add a step to “Repeat”/),
    );
    expect((await saveAndLoadSteps(page, macroId))[1].branch).toBe('loop');
  });

  test('a step held at the bottom edge scrolls the list', async () => {
    const { page } = await openSteps(
      Array.from({ length: 40 }, (_item, index) => buildLogStep(`${index}`)),
    );
    await dragByTouch(
      page,
      findButton(page, 'Options for step 1'),
      { x: 350, y: 765 },
      { isReleased: false },
    );
    await findStep(page, 40).waitFor();
  });

  test('Undo in the snackbar restores a deleted step', async () => {
    const { page } = await openSteps();
    await chooseFromStepMenu(page, 2, 'Delete');
    await page.getByRole('status').getByRole('button', { name: 'Undo' }).click();
    await findButton(page, 'Step 2: Log “B”').waitFor();
  });

  test('selected steps are wrapped in a block', async () => {
    const { page, macroId } = await openSteps();
    await longPress(findStep(page, 2));
    await page.getByRole('checkbox', { name: /^Step 3/ }).click();
    await findButton(page, 'Wrap').click();
    await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('Try');
    await page.getByRole('radio', { name: /^Try/ }).first().click();
    const steps = await saveAndLoadSteps(page, macroId);
    expect(steps.map(({ branch }) => branch)).toEqual(['none', 'none', 'then', 'none']);
  });
});

describe('saving', () => {
  test('leaving with unsaved changes asks first', async () => {
    const { page } = await openSteps();
    await chooseFromStepMenu(page, 1, 'Duplicate');
    await findButton(page, 'Back').click();
    await findButton(page, 'Keep editing').click();
    await findButton(page, 'Back').click();
    await findButton(page, 'Discard').click();
    await page.getByRole('tab', { name: 'Logs' }).waitFor();
  });

  test('the draft of a macro that was never saved survives a restart', async () => {
    const page = await openApp({ path: 'macro' });
    await findButton(page, /^New macro/).click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Unfinished');
    await findButton(page, 'Done').click();
    // Covers the delay of the draft and of the preview's database.
    await page.waitForTimeout(1200);
    await page.reload();
    await waitForApp(page);
    await page.getByRole('heading', { name: 'Unfinished' }).waitFor();
  });

  test('a name that another macro has is refused', async () => {
    const { page } = await openSteps();
    await page.evaluate(() => window.tapwren.saveMacro('Taken', []));
    await findButton(page, /^Sample/).click();
    await page.getByRole('textbox', { name: 'Name' }).fill('taken');
    await findButton(page, 'Done').click();
    await page.getByText('You already have a macro named “taken”.').waitFor();
  });

  test('a step that is certain to fail is reported before saving', async () => {
    const { page } = await openSteps([buildLogStep('A'), { actionType: 'breakLoop' }]);
    await chooseFromStepMenu(page, 1, 'Duplicate');
    await findButton(page, 'Save').click();
    await page.getByRole('alertdialog', { name: '1 step needs fixing' }).waitFor();
  });
});

describe('canvas', () => {
  test('a dragged node keeps its position', async () => {
    const { page, macroId } = await openCanvas();
    const { x, y } = await getCenter(findStep(page, 3));
    await dragByTouch(page, { x, y }, { x: x - 60, y: y + 100 });
    const [first, , third] = await saveAndLoadSteps(page, macroId);
    expect(third.position.x - first.position.x).toBe(-60);
  });

  test('a drag from an outlet connects a disconnected step', async () => {
    const { page } = await openCanvas();
    await findButton(page, 'Connection from Step 2 to Step 3').click();
    await page.getByRole('menuitem', { name: 'Disconnect' }).click();
    await findStep(page, 1).click();
    await dragByTouch(page, page.getByTestId('port-none'), findStep(page, 3));
    await findButton(page, 'Step 2: Log “C”').waitFor();
  });

  test('a connection back to an earlier step is refused with the reason', async () => {
    const { page } = await openCanvas();
    await findStep(page, 3).click();
    await dragByTouch(page, page.getByTestId('port-none'), findStep(page, 1));
    await page.getByText('A step cannot lead back to an earlier one.').waitFor();
  });

  test('panning renders nodes that were culled', async () => {
    const { page } = await openCanvas(
      Array.from({ length: 40 }, (_item, index) => buildLogStep(`${index}`)),
    );
    await findStep(page, 1).waitFor();
    expect(await findStep(page, 14).count()).toBe(0);
    await dragByTouch(page, { x: 30, y: 740 }, { x: 30, y: 140 });
    await findStep(page, 14).waitFor();
  });

  test('a pinch zooms out', async () => {
    const { page } = await openCanvas();
    const { width } = await findStep(page, 1).boundingBox();
    const session = await page.context().newCDPSession(page);
    for (let distance = 160; distance >= 60; distance -= 10) {
      await session.send('Input.dispatchTouchEvent', {
        type: distance === 160 ? 'touchStart' : 'touchMove',
        touchPoints: [-distance, distance].map((offset, id) => ({ id, x: 195 + offset, y: 600 })),
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    expect((await findStep(page, 1).boundingBox()).width).toBeLessThan(width * 0.8);
  });

  test('the canvas is shared as a picture', async () => {
    const { page } = await openCanvas();
    const download = page.waitForEvent('download');
    await findButton(page, 'Share as picture').click();
    expect((await download).suggestedFilename()).toBe('macro.png');
  });
});
