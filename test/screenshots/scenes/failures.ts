import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'failure-startup',
    async prepare(page) {
      await page.evaluate(() => window.tapwren.showStartupFailure());
      await page.getByText('Tapwren could not start').waitFor();
    },
  },
  {
    name: 'failure-render',
    prepare: (page) => page.evaluate(() => window.tapwren.showRenderFailure()),
  },
];
