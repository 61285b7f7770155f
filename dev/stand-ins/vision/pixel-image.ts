import { readFile } from 'node:fs/promises';
import type { Sharp } from 'sharp';
import type { Bounds, Size } from '../../../src/platform/automation';
import { PlatformError } from '../../../src/platform/platform-error';
import type { ImageArea, ImageOutput } from '../../../src/platform/vision';
import { getBoundsSize } from '../../../src/vision/drawings';

/** Three bytes a pixel. */
export interface PixelImage extends Size {
  data: Uint8Array;
}

export async function openImage(source: string | Buffer): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  // Bytes, because sharp caches by path and screenshot paths are reused.
  const image = sharp(typeof source === 'string' ? await readFile(source) : source);
  await image.metadata().catch((error: Error) => {
    throw new PlatformError('IMAGE_UNREADABLE', error.message);
  });
  return image.autoOrient();
}

export async function openArea({ path, bounds }: ImageArea): Promise<Sharp> {
  const { left, top } = bounds;
  return (await openImage(path)).extract({ left, top, ...getBoundsSize(bounds) });
}

export async function readPixels(image: Sharp): Promise<PixelImage> {
  const { data, info } = await image
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export async function writeImage(image: Sharp, output: ImageOutput): Promise<void> {
  const { path, format, quality } = output;
  await image.toFormat(format, format === 'png' ? {} : { quality }).toFile(path);
}

export function offsetBounds(bounds: Bounds, { left, top }: Bounds): Bounds {
  return {
    left: bounds.left + left,
    top: bounds.top + top,
    right: bounds.right + left,
    bottom: bounds.bottom + top,
  };
}
