import type { Page } from 'playwright-core';
import type { TemplateId } from '../../../src/templates/template-definition';
import type { Scene } from '../scene';

async function openGallery(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'See all' }).click();
  await page.getByLabel('Search templates').waitFor();
}

async function openTemplate(page: Page, id: TemplateId): Promise<void> {
  await page.evaluate(
    (templateId) => window.tapwren.navigation.navigate('Template', { templateId }),
    id,
  );
  await page.getByRole('button', { name: 'Create macro' }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'templates-home', prepare: (page) => page.getByText('See all').waitFor() },
  { name: 'templates-gallery', prepare: openGallery },
  {
    name: 'templates-no-matches',
    async prepare(page) {
      await openGallery(page);
      await page.getByLabel('Search templates').fill('teleport');
    },
  },
  { name: 'templates-meeting-mode', prepare: (page) => openTemplate(page, 'meetingMode') },
  { name: 'templates-sign-in', prepare: (page) => openTemplate(page, 'signIn') },
  { name: 'templates-car-mode', prepare: (page) => openTemplate(page, 'carMode') },
  { name: 'templates-recurring-image', prepare: (page) => openTemplate(page, 'tapRecurringImage') },
  { name: 'templates-fill-form', prepare: (page) => openTemplate(page, 'fillFormFromCsv') },
  { name: 'templates-payments', prepare: (page) => openTemplate(page, 'paymentsToSheet') },
  {
    name: 'templates-errors',
    async prepare(page) {
      await openTemplate(page, 'priceWatch');
      await page.getByRole('button', { name: 'Create macro' }).click();
    },
  },
];
