import type { Page } from 'playwright-core';
import {
  chooseMacroCommand,
  openDocument,
  openRunDetail,
  runSavedMacro,
  saveSampleMacros,
} from '../../browser/harness/library';
import { longPress } from '../../browser/harness/touch';
import type { Scene } from '../scene';

const LONG_NAME = 'Copy every meter reading from the energy app into the shared household sheet';
const IMPORTED_STEPS = [
  { actionType: 'openApp', params: { appIdentifier: 'Energy' } },
  {
    actionType: 'sendHttpRequest',
    params: { url: 'https://api.example.com/readings?token={{secret.energy}}' },
  },
  { actionType: 'runShellCommand', params: { command: 'curl https://meter.example.com' } },
  { actionType: 'teleportPhone' },
].map((step, index, steps) => ({
  ...step,
  id: `${index}`,
  nextIds: steps[index + 1] ? [`${index + 1}`] : [],
}));
const IMPORTED_FILE = JSON.stringify({
  schemaVersion: 1,
  macros: [
    { name: 'Log meter reading', icon: 'gauge', color: 'teal', graph: { steps: IMPORTED_STEPS } },
  ],
  globals: [{ name: 'lastReading', value: 48190 }],
});

function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Leaves "Tea timer" running. */
async function prepareRuns(page: Page): Promise<void> {
  await saveSampleMacros(page);
  await runSavedMacro(page, 'Tea timer', { isDry: true });
  await runSavedMacro(page, 'Add up expenses');
  await runSavedMacro(page, 'Count a glass of water');
  await page.evaluate(async () => {
    const { runs, macroRepository, library } = window.tapwren.runtime;
    const macro = (await macroRepository.findMacro('Read the clock'))!;
    await runs.logSkippedRun({ macro, causeDetail: 'Every day at 08:00' }, 'The phone was off.');
    await library.startMacro('Tea timer');
  });
}

async function openSampleRun(page: Page, name: string, request = {}): Promise<void> {
  await saveSampleMacros(page);
  await openRunDetail(page, await runSavedMacro(page, name, request));
}

/** Makes the next read of the macro list fail, as a damaged database does. */
function failMacroList(page: Page): Promise<unknown> {
  return page.evaluate(() => {
    const { runtime, saveMacro } = window.tapwren;
    runtime.macroRepository.listSummaries = () =>
      Promise.reject(Object.assign(new Error('SQLITE_CORRUPT'), { code: 'DATABASE_CORRUPT' }));
    return saveMacro('Tea timer', []);
  });
}

function showStalledImport(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { runtime, navigation } = window.tapwren;
    runtime.library.readImportDocument = () => new Promise(() => {});
    navigation.navigate('Import', { uri: 'content://downloads/1' });
  });
}

function buildScene(name: string, ...steps: ((page: Page) => Promise<unknown>)[]): Scene {
  return {
    name,
    async prepare(page) {
      for (const step of steps) {
        await step(page);
      }
    },
  };
}

const openLogs = (page: Page): Promise<void> => openTab(page, 'Logs');
const openSettings = (page: Page): Promise<void> => openTab(page, 'Settings');
const openImport = (page: Page): Promise<void> => openDocument(page, IMPORTED_FILE);
const openFailedRun = (page: Page): Promise<void> =>
  openSampleRun(page, 'Add up expenses', {
    causeDetail: 'Notification from Bank',
    triggerData: { title: 'Weekly summary' },
  });
const SETTINGS_SECTIONS = {
  appearance: 'Appearance',
  language: 'Language',
  'screen-control': 'Screen control',
  logs: 'Log history',
  backup: 'Backup and restore',
  purchase: 'Purchase',
  privacy: 'Privacy',
  about: 'About',
};

export const scenes: Scene[] = [
  buildScene('home-empty'),
  buildScene('home-list', prepareRuns, (page) =>
    page.evaluate((name) => window.tapwren.saveMacro(name, []), LONG_NAME),
  ),
  buildScene('home-menu', saveSampleMacros, (page) =>
    longPress(page.getByRole('button', { name: 'Tea timer' })),
  ),
  buildScene('home-delete', saveSampleMacros, (page) =>
    chooseMacroCommand(page, 'Tea timer', 'Delete'),
  ),
  buildScene('home-no-matches', saveSampleMacros, (page) =>
    page.getByLabel('Search macros').fill('taxi'),
  ),
  buildScene('home-options', saveSampleMacros, (page) => clickButton(page, 'More options')),
  buildScene('home-error', failMacroList),
  buildScene('import-loading', showStalledImport),
  buildScene('import-review', openImport),
  buildScene('import-steps', openImport, (page) => clickButton(page, 'See the steps')),
  buildScene('import-refused', (page) => openDocument(page, IMPORTED_FILE.slice(0, 99))),
  buildScene('logs-empty', openLogs),
  buildScene('logs-list', prepareRuns, openLogs),
  buildScene('logs-filter', openLogs, (page) => clickButton(page, 'Any status')),
  buildScene('logs-no-matches', saveSampleMacros, (page) =>
    chooseMacroCommand(page, 'Tea timer', 'Show logs'),
  ),
  buildScene('logs-run-failed', openFailedRun),
  buildScene('logs-run-step', openFailedRun, (page) => clickButton(page, 'is not a number')),
  buildScene('logs-run-trigger-data', openFailedRun, (page) => clickButton(page, 'Trigger data')),
  buildScene('logs-run-dry', (page) =>
    openSampleRun(page, 'Count a glass of water', { isDry: true }),
  ),
  buildScene('logs-run-live', prepareRuns, (page) => clickButton(page, 'Running Tea timer')),
  buildScene('logs-run-deleted', (page) => openRunDetail(page, 'deleted')),
  buildScene('logs-run-long', async (page) => {
    const loop = [{ actionType: 'writeLog', params: { message: 'Item {{loop.index}}' } }];
    const outline = {
      actionType: 'repeatSteps',
      params: { iterationCount: 9_000 },
      blocks: { loop },
    };
    await page.evaluate((step) => window.tapwren.saveMacro('Long loop', [step]), outline);
    await openRunDetail(page, await runSavedMacro(page, 'Long loop'));
  }),
  ...Object.entries(SETTINGS_SECTIONS).map(([name, title]) =>
    buildScene(`settings-${name}`, openSettings, (page) => clickButton(page, title)),
  ),
  buildScene(
    'settings-licenses',
    openSettings,
    (page) => clickButton(page, 'About'),
    (page) => clickButton(page, 'Open-source licences'),
  ),
];
