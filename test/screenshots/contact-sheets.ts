import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { Browser } from 'playwright-core';

const SHOTS_PER_SHEET = 4;

function renderFigure(imagePath: string): string {
  const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
  return `<figure style="margin: 0">
    <figcaption style="margin-bottom: 6px">${basename(imagePath, '.png')}</figcaption>
    <img srcset="${source} 2x" style="display: block; border-radius: 16px">
  </figure>`;
}

/** Writes the images side by side, four to a picture, and returns the pictures' paths. */
export async function writeContactSheets(
  browser: Browser,
  imagePaths: string[],
  outputDirectory: string,
): Promise<string[]> {
  const page = await browser.newPage();
  const sheetPaths: string[] = [];
  for (let index = 0; index < imagePaths.length; index += SHOTS_PER_SHEET) {
    const sheetImagePaths = imagePaths.slice(index, index + SHOTS_PER_SHEET);
    await page.setContent(
      `<main style="display: flex; gap: 16px; width: max-content; padding: 12px 16px; background: #8e8e93; font: 14px sans-serif">
        ${sheetImagePaths.map(renderFigure).join('')}
      </main>`,
    );
    const path = join(outputDirectory, basename(sheetImagePaths[0]!).replace('-dark', ''));
    await page.locator('main').screenshot({ path });
    sheetPaths.push(path);
  }
  return sheetPaths;
}
