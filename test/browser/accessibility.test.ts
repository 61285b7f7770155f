import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { openApp } from './harness/open-app';

const SCENES_DIRECTORY = join(__dirname, '../screenshots/scenes');
const ALL_SCENES = readdirSync(SCENES_DIRECTORY).flatMap(
  (fileName) => jest.requireActual(join(SCENES_DIRECTORY, fileName)).scenes ?? [],
);

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'link',
  'menuitem',
  'radio',
  'searchbox',
  'slider',
  'spinbutton',
  'switch',
  'tab',
  'textbox',
];

/** Each scene has the name of a button that exists only once its screen has loaded. */
const MAIN_SCENES = [
  ['setup-first', 'Grant Accessibility'],
  ['home-list', 'Add up expenses'],
  ['templates-gallery', 'Auto clicker'],
  ['templates-fill-form', 'Browse for CSV file'],
  ['editor-list', 'Options for step 1'],
  ['editor-canvas', 'Delete'],
  ['picker-overview', 'Wait for text'],
  ['step-form-conditions', 'Remove condition 1'],
  ['screen-picker-element', 'Use this'],
  ['debugger-paused', 'Add watch'],
  ['triggers-list', 'Weekdays at 08:00'],
  ['triggers-form-schedule', 'If a time is missed'],
  ['logs-list', 'Read the clock'],
  ['logs-run-failed', 'Show 6 more iterations'],
  ['variables-edit-table', 'Add column'],
  ['integrations-list', 'Microsoft Teams'],
  ['ai-assistant-draft', 'Accept'],
  ['server-on', 'Pair with Work phone'],
  ['settings-screen-control', 'About'],
  ['import-review', 'See the steps'],
];

/** Returns the HTML of each control that has no accessible name. */
function listUnnamedControls(page) {
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name: /^$/ }))
    .reduce((controls, roleControls) => controls.or(roleControls))
    .evaluateAll((elements) =>
      elements
        // The banner's container stays above the screen while it is empty. TalkBack skips it there.
        .filter((element) => element.getBoundingClientRect().bottom > 0)
        .map((element) => element.outerHTML),
    );
}

test.each(MAIN_SCENES)(
  'every control of the scene %s has a name',
  async (sceneName, buttonName) => {
    const scene = ALL_SCENES.find(({ name }) => name === sceneName);
    const page = await openApp(scene);
    await scene.prepare?.(page);
    await page.getByRole('button', { name: buttonName }).first().waitFor();
    expect(await listUnnamedControls(page)).toEqual([]);
  },
);

test('an icon button that loses its label is reported', async () => {
  const page = await openApp();
  await page
    .getByRole('button', { name: 'More options' })
    .evaluate((button) => button.removeAttribute('aria-label'));
  expect(await listUnnamedControls(page)).toHaveLength(1);
});
