import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ImageArea, OcrLanguage, OcrWord } from '../../../src/platform/vision';
import { TESSERACT_LANGUAGES } from '../../../src/vision/tesseract-languages';
import { offsetBounds, openArea, readPixels, type PixelImage } from './pixel-image';

const PACKAGES_DIRECTORY = path.join(__dirname, '../../../node_modules/@tesseract.js-data');
const DEBIAN_DIRECTORY = '/usr/share/tesseract-ocr/5/tessdata';
/** Russian has no npm package, so it needs tesseract-ocr-rus. */
const LANGUAGE_FILES: Record<string, string> = {
  eng: path.join(PACKAGES_DIRECTORY, 'eng/4.0.0_best_int/eng.traineddata.gz'),
  ukr: path.join(PACKAGES_DIRECTORY, 'ukr/4.0.0_best_int/ukr.traineddata.gz'),
  rus: path.join(DEBIAN_DIRECTORY, 'rus.traineddata'),
};
/** Debian's Ukrainian model reads Latin words and symbols between Cyrillic ones better. */
export const APK_LANGUAGE_FILES = {
  ...LANGUAGE_FILES,
  ukr: path.join(DEBIAN_DIRECTORY, 'ukr.traineddata'),
};
/** Longer than any stroke of body text. */
const BACKGROUND_RUN_LENGTH = 36;

/** Returns a PGM of dark text on white: the distance from the last long run of one shade in its row. */
function removeBackground({ data, width, height }: PixelImage): Buffer {
  const page = Buffer.alloc(width * height, 255);
  const getGray = (index: number): number =>
    (data[index * 3]! + 2 * data[index * 3 + 1]! + data[index * 3 + 2]!) >> 2;
  for (let rowStart = 0; rowStart < page.length; rowStart += width) {
    let background = getGray(rowStart);
    for (let start = rowStart, end = start; start < rowStart + width; start = end) {
      const gray = getGray(start);
      while (end < rowStart + width && getGray(end) === gray) {
        end++;
      }
      background = end - start >= BACKGROUND_RUN_LENGTH ? gray : background;
      page.fill(Math.max(0, 255 - 1.5 * Math.abs(gray - background)), start, end);
    }
  }
  return Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), page]);
}

/** Loads the languages once for all pages. Tesseract's English model also stands in for ML Kit. */
export async function withTesseract<Result>(
  language: OcrLanguage,
  languageFiles: Record<string, string>,
  readPages: (recognizePage: (page: Buffer) => Promise<OcrWord[]>) => Promise<Result>,
): Promise<Result> {
  const { createWorker, OEM, PSM } = await import('tesseract.js');
  const codes = (language === 'latin' ? ['eng'] : TESSERACT_LANGUAGES[language]).filter(
    (code) => language !== 'mixed' || existsSync(languageFiles[code]!),
  );
  const langPath = mkdtempSync(path.join(tmpdir(), 'tessdata-'));
  for (const code of codes) {
    // tesseract.js recognizes compressed data by its content.
    writeFileSync(path.join(langPath, `${code}.traineddata`), readFileSync(languageFiles[code]!));
  }
  const worker = await createWorker(codes, OEM.LSTM_ONLY, {
    langPath,
    gzip: false,
    cacheMethod: 'none',
  });
  try {
    await worker.setParameters({
      tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
      debug_file: '/dev/null',
    });
    return await readPages(async (page) => {
      const { data } = await worker.recognize(page, {}, { blocks: true });
      return (data.blocks ?? [])
        .flatMap(({ paragraphs }) => paragraphs)
        .flatMap(({ lines }) => lines)
        .flatMap(({ words }) => words)
        .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
          text,
          bounds: { left: x0, top: y0, right: x1, bottom: y1 },
        }));
    });
  } finally {
    await worker.terminate();
    rmSync(langPath, { recursive: true });
  }
}

export async function recognizeWords(area: ImageArea, language: OcrLanguage): Promise<OcrWord[]> {
  const page = removeBackground(await readPixels(await openArea(area)));
  const words = await withTesseract(language, LANGUAGE_FILES, (recognizePage) =>
    recognizePage(page),
  );
  return words.map(({ text, bounds }) => ({ text, bounds: offsetBounds(bounds, area.bounds) }));
}
