import { base64 } from '@scure/base';
import type { Bounds } from '../platform/automation';
import type { FileSystem } from '../platform/files';
import type { Images } from '../platform/vision';
import { drawCrop, getBoundsSize, scaleSize, type SizedImage } from './drawings';
import { MAX_INLINE_PNG_LENGTH, type InlineImage } from './template-image';

const DOWNSCALE_FACTOR = 0.7;

/** The file does not exist yet, and is deleted when accessFile ends. */
export async function withScratchPng<Result>(
  fileSystem: FileSystem,
  accessFile: (localPath: string) => Promise<Result>,
): Promise<Result> {
  const localPath = await fileSystem.createTemporaryPath('.png');
  try {
    return await accessFile(localPath);
  } finally {
    await fileSystem.deleteLocalFile(localPath);
  }
}

/** Downscales until the longer side is at most maxSide and the PNG fits in a step. */
export function cropToInlineImage(
  { images, fileSystem }: { images: Images; fileSystem: FileSystem },
  screenshot: SizedImage,
  bounds: Bounds,
  maxSide = Infinity,
): Promise<InlineImage> {
  const { width, height } = getBoundsSize(bounds);
  return withScratchPng(fileSystem, async (path) => {
    for (let scale = Math.min(1, maxSide / Math.max(width, height)); ; scale *= DOWNSCALE_FACTOR) {
      const drawing = drawCrop(screenshot, bounds, scale);
      await images.renderDrawing(drawing, { path, format: 'png', quality: 100 });
      const pngBase64 = base64.encode(await fileSystem.readLocalFile(path));
      if (pngBase64.length <= MAX_INLINE_PNG_LENGTH) {
        return { pngBase64, ...drawing.size, screenSize: scaleSize(screenshot, scale) };
      }
    }
  });
}
