import type { Bounds, Size } from '../platform/automation';
import type { Drawing, ImageLayer } from '../platform/vision';

export interface SizedImage extends Size {
  path: string;
}

export function getBoundsSize({ left, top, right, bottom }: Bounds): Size {
  return { width: right - left, height: bottom - top };
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function createDrawing({ width, height }: Size, layers: Partial<Drawing>): Drawing {
  const size = { width, height };
  return { size, backgroundColor: null, images: [], rectangles: [], texts: [], ...layers };
}

export function createImageLayer({ path, width, height }: SizedImage, x = 0, y = 0): ImageLayer {
  return { path, size: { width, height }, transform: [1, 0, 0, 1, x, y] };
}

/** Draws image at its stated size, which resamples a file of another size, under layers. */
export function drawImage(image: SizedImage, layers: Partial<Drawing> = {}): Drawing {
  return createDrawing(image, { images: [createImageLayer(image)], ...layers });
}

export function drawCrop(image: SizedImage, bounds: Bounds, scale = 1): Drawing {
  const layer = createImageLayer(
    { path: image.path, ...scaleSize(image, scale) },
    -Math.floor(bounds.left * scale),
    -Math.floor(bounds.top * scale),
  );
  return createDrawing(scaleSize(getBoundsSize(bounds), scale), { images: [layer] });
}
