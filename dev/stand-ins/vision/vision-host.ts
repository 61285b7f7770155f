import { readFile, writeFile } from 'node:fs/promises';
import type { Screenshot } from '../../../src/platform/automation';
import type { ImageArea, Images, VisionPlatform } from '../../../src/platform/vision';
import { scaleSize } from '../../../src/vision/drawings';
import { comparePixels, findColor, getAverageColor } from './pixel-analysis';
import {
  offsetBounds,
  openArea,
  openImage,
  readPixels,
  writeImage,
  type PixelImage,
} from './pixel-image';
import { formatDrawing, renderSvg } from './svg-rendering';
import { findTemplate } from './template-matching';
import { recognizeWords } from './tesseract-recognizer';

export interface VisionHost extends VisionPlatform {
  svgRenderer: { writeScreenshot(svg: string, path: string): Promise<Screenshot> };
}

async function readArea(area: ImageArea): Promise<PixelImage> {
  return readPixels(await openArea(area));
}

const images: Images = {
  async readInfo(path) {
    const { autoOrient, format } = await (await openImage(path)).metadata();
    return { ...autoOrient, mimeType: `image/${format}` };
  },
  getUri: async (path) => `data:image/png;base64,${await readFile(path, 'base64')}`,
  renderDrawing: async (drawing, output) =>
    writeImage(await openImage(await renderSvg(await formatDrawing(drawing))), output),
  async convertToGray(path, threshold, output) {
    const image = (await openImage(path)).flatten({ background: 'white' }).grayscale();
    await writeImage(threshold === null ? image : image.threshold(threshold + 1), output);
  },
  async findTemplate(area, query) {
    const size = scaleSize(await images.readInfo(query.templatePath), query.scale);
    const template = (await openImage(query.templatePath)).resize({ ...size, fit: 'fill' });
    return findTemplate(await readArea(area), await readPixels(template), query).map((match) => ({
      ...match,
      bounds: offsetBounds(match.bounds, area.bounds),
    }));
  },
  async compareAreas(first, second, tolerance) {
    const { similarity, changedBounds } = comparePixels(
      await readArea(first),
      await readArea(second),
      tolerance,
    );
    return {
      similarity,
      changedBounds: changedBounds && offsetBounds(changedBounds, first.bounds),
    };
  },
  getAverageColor: async (area) => getAverageColor(await readArea(area)),
  async findColor(area, color, tolerance) {
    const match = findColor(await readArea(area), color, tolerance);
    return (
      match && {
        ...match,
        point: { x: match.point.x + area.bounds.left, y: match.point.y + area.bounds.top },
        bounds: offsetBounds(match.bounds, area.bounds),
      }
    );
  },
  // Reads one QR code. The phone's ZXing, with its other formats, is tested in android/core.
  async scanBarcodes(area) {
    const { default: decodeQr } = await import('qr/decode.js');
    const image = await readArea(area);
    try {
      return [{ text: decodeQr(image), format: 'QR_CODE' }];
    } catch {
      return [];
    }
  },
};

export function createVisionHost(): VisionHost {
  return {
    images: { ...images },
    textRecognizer: { recognizeWords },
    svgRenderer: {
      async writeScreenshot(svg, path) {
        await writeFile(path, await renderSvg(svg));
        const { width, height } = await images.readInfo(path);
        return { path, width, height };
      },
    },
  };
}
