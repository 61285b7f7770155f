import type { Bounds, Point } from '../../../src/platform/automation';
import type { ColorMatch, ImageDifference } from '../../../src/platform/vision';
import type { PixelImage } from './pixel-image';

function isWithinTolerance(
  data: Uint8Array,
  index: number,
  getChannel: (channel: number) => number,
  tolerance: number,
): boolean {
  return [0, 1, 2].every(
    (channel) => Math.abs(data[index * 3 + channel]! - getChannel(channel)) <= tolerance,
  );
}

function getPoint(index: number, width: number): Point {
  return { x: index % width, y: Math.floor(index / width) };
}

function getEnclosingBounds(indexes: number[], width: number): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (const index of indexes) {
    const { x, y } = getPoint(index, width);
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x + 1);
    bounds.bottom = Math.max(bounds.bottom, y + 1);
  }
  return bounds;
}

function listPixels({ width, height }: PixelImage, isListed: (index: number) => boolean): number[] {
  const indexes: number[] = [];
  for (let index = 0; index < width * height; index++) {
    if (isListed(index)) {
      indexes.push(index);
    }
  }
  return indexes;
}

export function comparePixels(
  first: PixelImage,
  second: PixelImage,
  tolerance: number,
): ImageDifference {
  const changed = listPixels(
    first,
    (index) =>
      !isWithinTolerance(
        first.data,
        index,
        (channel) => second.data[index * 3 + channel]!,
        tolerance,
      ),
  );
  return {
    similarity: 1 - changed.length / (first.width * first.height),
    changedBounds: changed.length > 0 ? getEnclosingBounds(changed, first.width) : null,
  };
}

export function getAverageColor({ data }: PixelImage): string {
  const sums = [0, 0, 0];
  data.forEach((value, index) => (sums[index % 3]! += value));
  const channels = sums.map((sum) => Math.round((sum * 3) / data.length));
  return `#${Buffer.from(channels).toString('hex').toUpperCase()}`;
}

export function findColor(image: PixelImage, color: string, tolerance: number): ColorMatch | null {
  const { width, data } = image;
  const channels = Buffer.from(color.slice(1), 'hex');
  const unvisited = new Set(
    listPixels(image, (index) =>
      isWithinTolerance(data, index, (channel) => channels[channel]!, tolerance),
    ),
  );
  let largest: number[] = [];
  for (const seed of unvisited) {
    const patch = [seed];
    unvisited.delete(seed);
    for (const index of patch) {
      const x = index % width;
      const neighbors = [
        index - width,
        index + width,
        x > 0 ? index - 1 : -1,
        x < width - 1 ? index + 1 : -1,
      ];
      patch.push(...neighbors.filter((neighbor) => unvisited.delete(neighbor)));
    }
    largest = patch.length > largest.length ? patch : largest;
  }
  if (largest.length === 0) {
    return null;
  }
  const bounds = getEnclosingBounds(largest, width);
  const getDistance = (index: number): number => {
    const { x, y } = getPoint(index, width);
    return Math.hypot(
      x - ((bounds.left + bounds.right) >> 1),
      y - ((bounds.top + bounds.bottom) >> 1),
    );
  };
  const nearest = largest.reduce((best, index) =>
    getDistance(index) < getDistance(best) ? index : best,
  );
  return { point: getPoint(nearest, width), bounds, pixelCount: largest.length };
}
