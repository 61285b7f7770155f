import type { Page } from 'playwright-core';
import { findStep, openEditor } from '../../browser/editor-fixtures';
import type { Scene } from '../scene';

const RUN_BANNER_MS = 6000;
const MERGE_PARAMS = { paths: ['Reports/cover.pdf', '/Documents/june.pdf'], outputPath: 'all.pdf' };

async function openMergeForm(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const { runtime, platform } = window.tapwren;
    await runtime.files.grants.saveGrant((await platform.filePicker.pickDirectory())!);
    await runtime.files.withFiles(async (files) => {
      for (const path of [
        'Reports/cover.pdf',
        'Invoice 2.pdf',
        'Invoice 10.pdf',
        'Договір оренди квартири від 30 червня.pdf',
      ]) {
        await files.writeBytes(path, new Uint8Array(48_213), 'overwrite');
      }
    });
  });
  await openEditor(page, [{ actionType: 'mergePdfs', params: MERGE_PARAMS }]);
  await findStep(page, 1).click();
}

async function openBrowser(page: Page, locationName?: string): Promise<void> {
  await openMergeForm(page);
  await page.getByRole('button', { name: 'Browse for' }).first().click();
  await page.getByText('Private to this app').waitFor();
  if (locationName) {
    await page.getByText(locationName, { exact: true }).click();
    await page.getByText('All locations').waitFor();
  }
}

async function openPreview(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const { runtime, saveMacro } = window.tapwren;
    const path = 'June report.pdf';
    const params = { path, title: 'June report', text: 'All is well.', ifExists: 'overwrite' };
    const macro = await saveMacro('Report', [
      { actionType: 'createPdf', params },
      { actionType: 'previewPdf', params: { path } },
    ]);
    await runtime.runs.startRun({ macro }).result;
  });
  await page.getByText('Page 1 of 1').waitFor();
  await page.waitForTimeout(RUN_BANNER_MS);
}

export const scenes: Scene[] = [
  { name: 'files-path-controls', prepare: openMergeForm },
  { name: 'files-locations', prepare: (page) => openBrowser(page) },
  { name: 'files-directory', prepare: (page) => openBrowser(page, 'Tapwren files') },
  { name: 'files-empty-directory', prepare: (page) => openBrowser(page, 'Documents') },
  { name: 'files-pdf-preview', prepare: openPreview },
  {
    name: 'files-pdf-missing',
    async prepare(page) {
      await page.evaluate(() =>
        window.tapwren.navigation.navigate('PdfPreview', { path: 'gone.pdf' }),
      );
      await page.getByText('Can’t show this PDF').waitFor();
    },
  },
];
