import TextRecognition from '@react-native-ml-kit/text-recognition';
import { PlatformError } from '../../platform/platform-error';
import type { ImageArea, OcrWord, VisionPlatform } from '../../platform/vision';
import { TESSERACT_LANGUAGES } from '../../vision/tesseract-languages';
import NativeVision from '../specs/NativeVision';

const { stringify } = JSON;

async function parseResult<Result>(json: Promise<string>): Promise<Result> {
  return JSON.parse(await json) as Result;
}

async function recognizeLatinWords(area: ImageArea): Promise<OcrWord[]> {
  const path = await NativeVision.exportArea(stringify(area));
  try {
    const { blocks } = await TextRecognition.recognize(`file://${path}`);
    const elements = blocks.flatMap(({ lines }) => lines).flatMap((line) => line.elements);
    return elements.flatMap(({ text, frame }) => {
      if (!frame) {
        return [];
      }
      const left = area.bounds.left + frame.left;
      const top = area.bounds.top + frame.top;
      return { text, bounds: { left, top, right: left + frame.width, bottom: top + frame.height } };
    });
  } catch (error) {
    throw new PlatformError('OCR_FAILED', String(error));
  } finally {
    await NativeVision.deleteExport(path);
  }
}

export function createAndroidVisionPlatform(): VisionPlatform {
  let uriCount = 0;
  return {
    images: {
      readInfo: (path) => parseResult(NativeVision.readInfo(path)),
      // Screenshot paths are reused, and React Native caches a bitmap by its whole URI.
      getUri: async (path) =>
        `file://${path.split('/').map(encodeURIComponent).join('/')}?version=${++uriCount}`,
      renderDrawing: (drawing, output) =>
        NativeVision.renderDrawing(stringify(drawing), stringify(output)),
      convertToGray: (path, threshold, output) =>
        NativeVision.convertToGray(path, threshold ?? -1, stringify(output)),
      findTemplate: (area, query) =>
        parseResult(NativeVision.findTemplate(stringify(area), stringify(query))),
      compareAreas: (first, second, tolerance) =>
        parseResult(NativeVision.compareAreas(stringify(first), stringify(second), tolerance)),
      getAverageColor: (area) => NativeVision.getAverageColor(stringify(area)),
      findColor: (area, color, tolerance) =>
        parseResult(NativeVision.findColor(stringify(area), color, tolerance)),
      scanBarcodes: (area) => parseResult(NativeVision.scanBarcodes(stringify(area))),
    },
    textRecognizer: {
      recognizeWords: (area, language) =>
        language === 'latin'
          ? recognizeLatinWords(area)
          : parseResult(
              NativeVision.recognizeWords(stringify(area), TESSERACT_LANGUAGES[language].join('+')),
            ),
    },
  };
}
