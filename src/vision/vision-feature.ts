import type { Bounds, Point, Screenshot } from '../platform/automation';
import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';
import { cropToInlineImage } from './inline-images';
import type { InlineImage } from './template-image';

export type VisionEffects = object;

/** The methods serve the pickers, outside a run. */
export interface VisionFeature extends Feature<VisionEffects> {
  /** The stored value of a `templateImage` parameter. For a thumbnail, pass maxSide in pixels. */
  cropToInlineImage(screenshot: Screenshot, bounds: Bounds, maxSide?: number): Promise<InlineImage>;
  /** Returns `#RRGGBB`. */
  getPixelColor(screenshot: Screenshot, point: Point): Promise<string>;
  /** A URI that an `<Image>` can show. */
  getScreenshotUri(screenshot: Screenshot): Promise<string>;
}

export function createVisionFeature({ platform }: CoreServices, _features: object): VisionFeature {
  return {
    cropToInlineImage: (...request) => cropToInlineImage(platform, ...request),
    getPixelColor: ({ path }, { x, y }) =>
      platform.images.getAverageColor({
        path,
        bounds: { left: x, top: y, right: x + 1, bottom: y + 1 },
      }),
    getScreenshotUri: ({ path }) => platform.images.getUri(path),
    effects: {},
  };
}
