import { resolvePoint, type ScreenPoint } from '../../automation/geometry';
import { UserError } from '../../i18n/user-error';
import { createTable } from '../../macro/values/table';
import type { ImageArea } from '../../platform/vision';
import { getBoundsSize, type SizedImage } from '../../vision/drawings';
import { getPixelBounds, selectArea } from '../../vision/image-reader';
import { defineAction } from '../define-action';
import { defineChoiceParam, defineColorParam, makeOptional } from '../params';
import { definePointParam } from '../ui/screen-params';
import {
  describeBounds,
  describeSearch,
  EXAMPLE_REGION,
  getSourceVariant,
  IMAGE_PATH_PARAM,
  MOCK_BOUNDS,
  REGION_PARAM,
  SOURCE_PATH_PARAM,
  TOLERANCE_PARAM,
  withSourceImage,
} from './vision-params';

const COLOR_OUTPUT = { type: 'text', defaultName: 'color', mock: '#2196F3' } as const;
const MOCK_COLOR_MATCH = { ...MOCK_BOUNDS, pixelCount: 68_400 };

export function selectPixel({ path, width, height }: SizedImage, point: ScreenPoint): ImageArea {
  const { x, y } = resolvePoint(point, { width, height });
  return { path, bounds: getPixelBounds(x, y) };
}

const compareImages = defineAction({
  type: 'compareImages',
  icon: 'images',
  params: {
    path: IMAGE_PATH_PARAM,
    otherPath: makeOptional(IMAGE_PATH_PARAM),
    region: REGION_PARAM,
    tolerance: { ...TOLERANCE_PARAM, isAdvanced: true },
  },
  effects: ['optionalScreen', 'imageReader'],
  output: {
    type: 'json',
    defaultName: 'comparison',
    mock: { isSame: false, similarity: 0.97, changedRegion: EXAMPLE_REGION },
  },
  suggestedNextTypes: ['evaluateCondition', 'cropImage'],
  example: { path: 'before.png', otherPath: 'after.png' },
  getSentenceVariant: ({ otherPath }) => (otherPath ? 'file' : undefined),
  executeStep: ({ path, otherPath, region, tolerance }, { optionalScreen: screen, imageReader }) =>
    imageReader.withImage(path, (first) =>
      withSourceImage({ screen, imageReader }, otherPath, async (second) => {
        if (first.width !== second.width || first.height !== second.height) {
          throw new UserError('vision.error.differentSizes', {
            firstSize: `${first.width} × ${first.height}`,
            secondSize: `${second.width} × ${second.height}`,
          });
        }
        const areas = [selectArea(first, region), selectArea(second, region)] as const;
        const { similarity, changedBounds: bounds } = await imageReader.images.compareAreas(
          ...areas,
          tolerance,
        );
        return {
          isSame: bounds === null,
          similarity: Math.floor(similarity * 10_000 + 1e-6) / 10_000,
          changedRegion: bounds && { x: bounds.left, y: bounds.top, ...getBoundsSize(bounds) },
        };
      }),
    ),
});

const getPixelColor = defineAction({
  type: 'getPixelColor',
  icon: 'pipette',
  params: { point: definePointParam(), path: SOURCE_PATH_PARAM },
  effects: ['screen', 'imageReader'],
  output: COLOR_OUTPUT,
  suggestedNextTypes: ['evaluateCondition'],
  example: { point: { x: 540, y: 1200 } },
  getSentenceVariant: getSourceVariant,
  executeStep: ({ point, path }, context) =>
    withSourceImage(context, path, (image) =>
      context.imageReader.images.getAverageColor(selectPixel(image, point)),
    ),
});

const findColor = defineAction({
  type: 'findColor',
  icon: 'paint-bucket',
  params: {
    color: defineColorParam({ labelKey: 'vision.param.color' }),
    tolerance: TOLERANCE_PARAM,
    region: REGION_PARAM,
    path: SOURCE_PATH_PARAM,
  },
  effects: ['screen', 'imageReader'],
  output: { type: 'json', defaultName: 'colorMatch', mock: { isFound: true, ...MOCK_COLOR_MATCH } },
  suggestedNextTypes: ['evaluateCondition', 'tapPoint'],
  example: { color: '#2196F3' },
  getSentenceVariant: getSourceVariant,
  async executeStep({ color, tolerance, region, path }, context) {
    const match = await withSourceImage(context, path, (image) =>
      context.imageReader.images.findColor(selectArea(image, region), color, tolerance),
    );
    return describeSearch(
      match
        ? { ...describeBounds(match.bounds), ...match.point, pixelCount: match.pixelCount }
        : undefined,
      MOCK_COLOR_MATCH,
    );
  },
});

const getAverageColor = defineAction({
  type: 'getAverageColor',
  icon: 'blend',
  params: { region: REGION_PARAM, path: SOURCE_PATH_PARAM },
  effects: ['screen', 'imageReader'],
  output: COLOR_OUTPUT,
  example: { region: EXAMPLE_REGION },
  getSentenceVariant: getSourceVariant,
  executeStep: ({ region, path }, context) =>
    withSourceImage(context, path, (image) =>
      context.imageReader.images.getAverageColor(selectArea(image, region)),
    ),
});

const scanBarcode = defineAction({
  type: 'scanBarcode',
  icon: 'scan-barcode',
  params: {
    path: { ...SOURCE_PATH_PARAM, isAdvanced: false },
    region: REGION_PARAM,
    resultType: defineChoiceParam({ options: ['first', 'all'], isAdvanced: true }),
  },
  effects: ['optionalScreen', 'imageReader'],
  output: { type: 'any', defaultName: 'code', mock: 'https://example.com/ticket/4821' },
  example: {},
  getSentenceVariant: getSourceVariant,
  async executeStep({ path, region, resultType }, { optionalScreen: screen, imageReader }) {
    const barcodes = await withSourceImage({ screen, imageReader }, path, (image) =>
      imageReader.images.scanBarcodes(selectArea(image, region)),
    );
    if (resultType === 'all') {
      return createTable(
        ['text', 'format'],
        barcodes.map((barcode) => ({ ...barcode })),
      );
    }
    if (!barcodes[0]) {
      throw new UserError('vision.error.noBarcode');
    }
    return barcodes[0].text;
  },
});

export const pixelActions = [compareImages, getPixelColor, findColor, getAverageColor, scanBarcode];
