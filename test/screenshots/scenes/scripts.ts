import { findStep, openEditor } from '../../browser/editor-fixtures';
import type { Scene } from '../scene';

const CODE = 'const prices = [3, 4];\nlet total = 0;\ntotal += prices[2].value;\nreturn total;';
const SQL = "SELECT item, price\nFROM expenses\nWHERE item LIKE '%{{search}}%'";

export const scenes: Scene[] = [
  {
    name: 'script-error-line',
    async prepare(page) {
      await openEditor(page, [{ actionType: 'runJavaScript', params: { code: CODE } }]);
      await findStep(page, 1).click();
      await page.getByRole('button', { name: 'Test this step' }).click();
      await page.getByText(/^Line 3/).waitFor();
      await page.keyboard.press('Escape');
    },
  },
  {
    name: 'script-sql',
    async prepare(page) {
      await openEditor(page, [{ actionType: 'querySql', params: { sql: SQL } }]);
      await findStep(page, 1).click();
      await page.getByRole('button', { name: 'Test this step' }).waitFor();
    },
  },
];
