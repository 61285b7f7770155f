import type { Bounds } from '../../../src/platform/automation';
import type { PixelImage } from './pixel-image';

// The measure of android/core's DetailSimilarity.kt.

const MIN_TILE_SIDE = 12;
const TILES_PER_SHORT_SIDE = 3;
const ERROR_WEIGHT = 3;

/** Returns the brightness of each pixel of bounds in standard deviations from the mean. */
function getStandardScores(image: PixelImage, { left, top, right, bottom }: Bounds): number[][] {
  const rows = Array.from({ length: bottom - top }, (_row, y) =>
    Array.from({ length: right - left }, (_value, x) => {
      const index = ((top + y) * image.width + left + x) * 3;
      return (image.data[index]! + 2 * image.data[index + 1]! + image.data[index + 2]!) / 4;
    }),
  );
  const values = rows.flat();
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  const variance = values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length;
  return rows.map((row) => row.map((value) => (value - mean) / Math.sqrt(Math.max(variance, 1))));
}

function getDistanceToNeighbors(value: number, rows: number[][], x: number, y: number): number {
  const neighbors = rows
    .slice(Math.max(0, y - 1), y + 2)
    .flatMap((row) => row.slice(Math.max(0, x - 1), x + 2));
  return Math.max(0, Math.min(...neighbors) - value, value - Math.max(...neighbors));
}

/** Returns the similarity of the tile in which template differs most from bounds of image. */
export function getDetailSimilarity(
  image: PixelImage,
  bounds: Bounds,
  template: PixelImage,
): number {
  const { width, height } = template;
  const actual = getStandardScores(image, bounds);
  const expected = getStandardScores(template, { left: 0, top: 0, right: width, bottom: height });
  const side = Math.max(MIN_TILE_SIDE, Math.floor(Math.min(width, height) / TILES_PER_SHORT_SIDE));
  const columnCount = Math.ceil(width / side);
  const tileErrors = new Float64Array(columnCount * Math.ceil(height / side));
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      tileErrors[Math.floor(y / side) * columnCount + Math.floor(x / side)]! +=
        getDistanceToNeighbors(actual[y]![x]!, expected, x, y) ** 2 +
        getDistanceToNeighbors(expected[y]![x]!, actual, x, y) ** 2;
    }
  }
  return Math.max(0, 1 - (ERROR_WEIGHT * Math.max(...tileErrors)) / side ** 2);
}
