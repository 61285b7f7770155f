import type { Bounds, Point, Screenshot } from '../platform/automation';
import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';
import type { Features } from '../runtime/features';
import { getPixelBounds, ImageReader } from './image-reader';
import { ImageWriter } from './image-writer';
import { cropToInlineImage } from './inline-images';
import type { InlineImage } from './template-image';

export interface VisionEffects {
  imageReader: ImageReader;
  imageWriter: ImageWriter;
}

/** The methods serve the pickers, outside a run. */
export interface VisionFeature extends Feature<VisionEffects> {
  /** The stored value of a `templateImage` parameter. For a thumbnail, pass maxSide in pixels. */
  cropToInlineImage(screenshot: Screenshot, bounds: Bounds, maxSide?: number): Promise<InlineImage>;
  /** Returns `#RRGGBB`. */
  getPixelColor(screenshot: Screenshot, point: Point): Promise<string>;
  /** A URI that an `<Image>` can show. */
  getScreenshotUri(screenshot: Screenshot): Promise<string>;
}

export function createVisionFeature(
  { platform, createId }: CoreServices,
  { files }: Pick<Features, 'files'>,
): VisionFeature {
  const { fileReader, fileWriter } = files.effects;
  return {
    cropToInlineImage: (...request) => cropToInlineImage(platform, ...request),
    getPixelColor: ({ path }, { x, y }) =>
      platform.images.getAverageColor({ path, bounds: getPixelBounds(x, y) }),
    getScreenshotUri: ({ path }) => platform.images.getUri(path),
    effects: {
      imageReader: {
        isReadOnly: true,
        createService: (context) => new ImageReader(platform, fileReader.createService(context)),
      },
      imageWriter: {
        createService: (context) =>
          new ImageWriter(platform.images, fileWriter.createService(context), createId),
      },
    },
  };
}
