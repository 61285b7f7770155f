import { hasArea, intersectBounds } from '../../../src/automation/geometry';
import type { Point } from '../../../src/platform/automation';
import type { TemplateMatch, TemplateQuery } from '../../../src/platform/vision';
import { getDetailSimilarity } from './detail-similarity';
import type { PixelImage } from './pixel-image';

// A plain matcher with the similarity of android/core's TemplateMatcher.kt, and none of its speed.

const MIN_CONTRAST = 24;
const FLAT_DEVIATION = 2;
const COARSE_CELL_COUNT = 48;
const CANDIDATE_COUNT = 24;

/** Averages cells of factor × factor pixels. */
function downsample({ data, width, height }: PixelImage, factor: number): PixelImage {
  const size = { width: Math.floor(width / factor), height: Math.floor(height / factor) };
  const sums = new Uint32Array(size.width * size.height * 3);
  for (let y = 0; y < size.height * factor; y++) {
    for (let x = 0; x < size.width * factor; x++) {
      const cell = (((y / factor) | 0) * size.width + ((x / factor) | 0)) * 3;
      for (let channel = 0; channel < 3; channel++) {
        sums[cell + channel]! += data[(y * width + x) * 3 + channel]!;
      }
    }
  }
  return { ...size, data: Uint8Array.from(sums, (sum) => sum / factor ** 2) };
}

function createScorer(
  image: PixelImage,
  template: PixelImage,
  ignoresColor: boolean,
): (point: Point) => number {
  const { abs, max, min, sqrt } = Math;
  const count = template.width * template.height;
  return ({ x, y }) => {
    let [covariance, imageVariance, templateVariance, colorError] = [0, 0, 0, 0];
    for (let channel = 0; channel < 3; channel++) {
      let sum = 0,
        squares = 0,
        templateSum = 0,
        templateSquares = 0,
        products = 0;
      for (let row = 0; row < template.height; row++) {
        for (let column = 0; column < template.width; column++) {
          const value = image.data[((y + row) * image.width + x + column) * 3 + channel]!;
          const templateValue = template.data[(row * template.width + column) * 3 + channel]!;
          sum += value;
          squares += value * value;
          templateSum += templateValue;
          templateSquares += templateValue * templateValue;
          products += value * templateValue;
        }
      }
      const variance = abs(squares / count - (sum / count) ** 2);
      const expectedVariance = abs(templateSquares / count - (templateSum / count) ** 2);
      covariance += products / count - (sum * templateSum) / count ** 2;
      imageVariance += variance;
      templateVariance += expectedVariance;
      colorError +=
        ((sum - templateSum) / count) ** 2 + (sqrt(variance) - sqrt(expectedVariance)) ** 2;
    }
    const contrast = sqrt(templateVariance / 3);
    const colorSimilarity = 1 - sqrt(colorError / 3) / (2 * max(contrast, MIN_CONTRAST));
    if (contrast < FLAT_DEVIATION) {
      return colorSimilarity;
    }
    const correlation = covariance / sqrt(max(imageVariance, 1) * templateVariance);
    return min(correlation, ignoresColor ? 1 : colorSimilarity);
  };
}

function removeOverlaps(matches: TemplateMatch[], maxCount: number): TemplateMatch[] {
  const kept: TemplateMatch[] = [];
  for (const match of matches.sort((first, second) => second.similarity - first.similarity)) {
    if (
      kept.length < maxCount &&
      !kept.some(({ bounds }) => hasArea(intersectBounds(bounds, match.bounds)))
    ) {
      kept.push(match);
    }
  }
  return kept;
}

/** Scores the positions within radius of center. */
function scorePositions(
  image: PixelImage,
  template: PixelImage,
  ignoresColor: boolean,
  center: Point,
  radius: number,
): TemplateMatch[] {
  const getScore = createScorer(image, template, ignoresColor);
  const { width, height } = template;
  const matches: TemplateMatch[] = [];
  for (
    let y = Math.max(0, center.y - radius);
    y <= Math.min(image.height - height, center.y + radius);
    y++
  ) {
    for (
      let x = Math.max(0, center.x - radius);
      x <= Math.min(image.width - width, center.x + radius);
      x++
    ) {
      const similarity = getScore({ x, y });
      if (similarity > 0) {
        matches.push({
          similarity,
          bounds: { left: x, top: y, right: x + width, bottom: y + height },
        });
      }
    }
  }
  return matches;
}

function findCorrelations(
  image: PixelImage,
  template: PixelImage,
  query: TemplateQuery,
): TemplateMatch[] {
  const { ignoresColor, maxCount, threshold } = query;
  const { width, height } = template;
  if (Math.min(width, height) < 8 || width * height < 4 * COARSE_CELL_COUNT) {
    const matches = scorePositions(image, template, ignoresColor, { x: 0, y: 0 }, Infinity);
    return removeOverlaps(
      matches.filter(({ similarity }) => similarity >= threshold),
      maxCount,
    );
  }
  const candidates = findCorrelations(downsample(image, 2), downsample(template, 2), {
    ...query,
    threshold: threshold - 0.12,
    maxCount: Math.max(maxCount, CANDIDATE_COUNT),
  });
  // The shape alone decides the position, and the colours only cap its similarity.
  const matches = candidates
    .flatMap(({ bounds }) =>
      removeOverlaps(
        scorePositions(image, template, true, { x: bounds.left * 2, y: bounds.top * 2 }, 2),
        1,
      ),
    )
    .flatMap(({ bounds }) =>
      scorePositions(image, template, ignoresColor, { x: bounds.left, y: bounds.top }, 0),
    );
  return removeOverlaps(
    matches.filter(({ similarity }) => similarity >= threshold),
    maxCount,
  );
}

export function findTemplate(
  image: PixelImage,
  template: PixelImage,
  query: TemplateQuery,
): TemplateMatch[] {
  const matches = findCorrelations(image, template, query).map(({ bounds, similarity }) => ({
    bounds,
    similarity: Math.min(similarity, getDetailSimilarity(image, bounds, template)),
  }));
  return removeOverlaps(
    matches.filter(({ similarity }) => similarity >= query.threshold),
    query.maxCount,
  );
}
