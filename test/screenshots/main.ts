import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { createAppPage, PHONE_VIEWPORT } from '../browser/harness/app-page';
import { launchChromium } from '../../dev/chromium';
import { startPreviewServer } from '../browser/harness/preview-server';
import { findBrokenWords } from './broken-words';
import { writeContactSheets } from './contact-sheets';
import { applyFontScale } from './font-scale';
import type { Scene } from './scene';

const SCENES_DIRECTORY = join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const SETTLE_MS = 300;

const { values: options, positionals: nameFilters } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string' },
    height: { type: 'string' },
    'font-scale': { type: 'string' },
    language: { type: 'string' },
  },
});

async function loadScenes(): Promise<Scene[]> {
  const modules = await Promise.all(
    readdirSync(SCENES_DIRECTORY).map((fileName) => import(join(SCENES_DIRECTORY, fileName))),
  );
  return modules
    .flatMap((module): Scene[] => module.scenes ?? [])
    .filter(
      ({ name }) => nameFilters.length === 0 || nameFilters.some((filter) => name.includes(filter)),
    );
}

/** Prepares scene once and captures it in both colour schemes, also when preparing it fails. */
async function captureScene(browser: Browser, previewUrl: string, scene: Scene): Promise<string[]> {
  const errors: Error[] = [];
  const fontScale = Number(options['font-scale'] ?? 1);
  const page = await createAppPage(browser, previewUrl, errors, {
    ...scene,
    isAppOnly: !scene.viewport,
    deviceScaleFactor: 2,
    fontScale,
    viewport: scene.viewport ?? {
      width: Number(options.width ?? PHONE_VIEWPORT.width),
      height: Number(options.height ?? PHONE_VIEWPORT.height),
    },
  });
  if (fontScale !== 1) {
    await applyFontScale(page, fontScale);
  }
  await scene.prepare?.(page).catch((error: Error) => errors.push(error));
  if (options.language) {
    // Scenes find their controls by English labels, so the language changes afterwards.
    await page.evaluate(
      (language) => window.tapwren.runtime.settings.updateSettings({ language }),
      options.language,
    );
  }
  await page.evaluate(() => document.fonts.ready);

  const optionSuffix = Object.entries(options)
    .map(([name, value]) => `-${name}-${value}`)
    .join('');
  const imagePaths: string[] = [];
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    const path = join(OUTPUT_DIRECTORY, `${scene.name}${optionSuffix}-${colorScheme}.png`);
    await page.screenshot({ path });
    imagePaths.push(path);
  }
  const brokenWords = await findBrokenWords(page);
  if (brokenWords.length > 0) {
    console.warn(`Scene ${scene.name} wraps inside words: ${brokenWords.join(', ')}`);
  }
  for (const error of errors) {
    console.error(`Scene ${scene.name} failed: ${error.stack || error.message}`);
    process.exitCode = 1;
  }
  await page.close();
  return imagePaths;
}

async function captureScreenshots(): Promise<void> {
  const scenes = await loadScenes();
  if (scenes.length === 0) {
    throw new Error(`No scene name contains ${nameFilters.join(' or ')}.`);
  }
  const server = await startPreviewServer();
  let browser: Browser | undefined;
  try {
    browser = await launchChromium();
    const imagePaths: string[] = [];
    for (const scene of scenes) {
      imagePaths.push(...(await captureScene(browser, server.url, scene)));
    }
    const sheetPaths = await writeContactSheets(
      browser,
      imagePaths,
      join(OUTPUT_DIRECTORY, 'sheets'),
    );
    console.log(sheetPaths.join('\n'));
  } finally {
    await browser?.close();
    await server.stop();
  }
}

void captureScreenshots();
