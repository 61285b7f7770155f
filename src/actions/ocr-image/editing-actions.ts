import { UserError } from '../../i18n/user-error';
import { IMAGE_FORMATS, type Drawing } from '../../platform/vision';
import { drawCrop, drawImage, scaleSize } from '../../vision/drawings';
import {
  drawModules,
  drawRotation,
  drawStitch,
  FLIPS,
  layOutText,
  TEXT_POSITIONS,
} from '../../vision/image-layout';
import { selectArea, type LocalImage } from '../../vision/image-reader';
import {
  DEFAULT_QUALITY,
  getMimeTypeFormat,
  getPathFormat,
  type ImageDestination,
} from '../../vision/image-writer';
import type { VisionEffects } from '../../vision/vision-feature';
import { defineAction, defineGroup } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineColorParam,
  defineNumberParam,
  definePathListParam,
  defineTextParam,
  makeOptional,
} from '../params';
import { IMAGE_EXTENSIONS } from '../params/image-params';
import { defineRegionParam } from '../ui/screen-params';
import {
  DESTINATION_PARAMS,
  EXAMPLE_REGION,
  IMAGE_OUTPUT,
  IMAGE_PATH_PARAM,
} from './vision-params';

const QR_QUIET_ZONE = 4;
const path = IMAGE_PATH_PARAM;
const EXAMPLE_PATH = 'Pictures/photo.jpg';
const PIXEL_OPTIONS = { min: 1, max: 16_000, isInteger: true, unitKey: 'unit.pixels' } as const;
const EDIT_TRAITS = {
  effects: ['imageReader', 'imageWriter'] satisfies (keyof VisionEffects)[],
  output: IMAGE_OUTPUT,
};

/** Saves the drawing of the image at params.path, by default in the image's own format. */
function editImage(
  { imageReader, imageWriter }: VisionEffects,
  params: ImageDestination & { path: string },
  drawEdit: (image: LocalImage) => Drawing,
): Promise<string> {
  return imageReader.withImage(params.path, (image) =>
    imageWriter.saveDrawing(drawEdit(image), params, getMimeTypeFormat(image.mimeType)),
  );
}

const createQrCode = defineAction({
  type: 'createQrCode',
  icon: 'qr-code',
  params: {
    text: defineTextParam({ isMultiline: true }),
    ...DESTINATION_PARAMS,
    size: defineNumberParam({
      ...PIXEL_OPTIONS,
      min: 64,
      max: 4000,
      defaultValue: 600,
      isAdvanced: true,
    }),
    errorCorrection: defineChoiceParam({
      options: ['low', 'medium', 'quartile', 'high'],
      defaultValue: 'medium',
      isAdvanced: true,
    }),
    color: defineColorParam({
      defaultValue: '#000000',
      isAdvanced: true,
      labelKey: 'vision.param.color',
    }),
    backgroundColor: defineColorParam({
      defaultValue: '#FFFFFF',
      isAdvanced: true,
      labelKey: 'vision.param.backgroundColor',
    }),
  },
  effects: ['imageWriter'],
  output: IMAGE_OUTPUT,
  example: { text: 'https://example.com' },
  async executeStep(
    { text, size, errorCorrection, color, backgroundColor, ...destination },
    { imageWriter },
  ) {
    const { default: encodeQr } = await import('qr');
    let modules: boolean[][];
    try {
      modules = encodeQr(text, 'raw', { ecc: errorCorrection, border: QR_QUIET_ZONE });
    } catch {
      throw new UserError('vision.error.qrTooLong');
    }
    return imageWriter.saveDrawing(
      { ...drawModules(modules, size, color), backgroundColor },
      destination,
    );
  },
});

const getImageInfo = defineAction({
  type: 'getImageInfo',
  icon: 'file-image',
  params: { path },
  effects: ['imageReader', 'fileReader'],
  output: {
    type: 'json',
    defaultName: 'imageInfo',
    mock: {
      width: 1080,
      height: 2400,
      isLandscape: false,
      mimeType: 'image/png',
      sizeBytes: 481_213,
    },
  },
  example: { path: EXAMPLE_PATH },
  executeStep: (params, { imageReader, fileReader }) =>
    imageReader.withImage(params.path, async ({ width, height, mimeType }) => {
      const { sizeBytes } = await fileReader.getFileInfo(params.path);
      return { width, height, isLandscape: width > height, mimeType, sizeBytes };
    }),
});

const cropImage = defineAction({
  ...EDIT_TRAITS,
  type: 'cropImage',
  icon: 'crop',
  params: { path, region: defineRegionParam(), ...DESTINATION_PARAMS },
  suggestedNextTypes: ['recognizeImageText'],
  example: { path: EXAMPLE_PATH, region: EXAMPLE_REGION },
  executeStep: (params, context) =>
    editImage(context, params, (image) => drawCrop(image, selectArea(image, params.region).bounds)),
});

const resizeImage = defineAction({
  ...EDIT_TRAITS,
  type: 'resizeImage',
  icon: 'scaling',
  params: {
    path,
    mode: defineChoiceParam({ options: ['fit', 'percent', 'exact'] }),
    width: defineNumberParam({
      ...PIXEL_OPTIONS,
      defaultValue: 1280,
      isVisible: ({ mode }) => mode !== 'percent',
    }),
    height: defineNumberParam({
      ...PIXEL_OPTIONS,
      defaultValue: 1280,
      isVisible: ({ mode }) => mode !== 'percent',
    }),
    percent: defineNumberParam({
      min: 1,
      max: 1000,
      defaultValue: 50,
      unitKey: 'unit.percent',
      isVisible: ({ mode }) => mode === 'percent',
    }),
    ...DESTINATION_PARAMS,
  },
  example: { path: EXAMPLE_PATH },
  getSentenceVariant: ({ mode }) => (mode === 'percent' || mode === 'exact' ? mode : undefined),
  executeStep: ({ mode, width, height, percent, ...params }, context) =>
    editImage(context, params, (image) => {
      const scale =
        mode === 'percent'
          ? percent / 100
          : Math.min(1, width / image.width, height / image.height);
      return drawImage({
        ...image,
        ...(mode === 'exact' ? { width, height } : scaleSize(image, scale)),
      });
    }),
});

const rotateImage = defineAction({
  ...EDIT_TRAITS,
  type: 'rotateImage',
  icon: 'rotate-cw',
  params: {
    path,
    degrees: defineNumberParam({ min: -360, max: 360, defaultValue: 90 }),
    flip: defineChoiceParam({ options: FLIPS }),
    ...DESTINATION_PARAMS,
  },
  example: { path: EXAMPLE_PATH },
  getSentenceVariant: ({ flip }) => (flip && flip !== 'none' ? 'flipped' : undefined),
  executeStep: (params, context) =>
    editImage(context, params, (image) => drawRotation(image, params.degrees, params.flip)),
});

const convertImage = defineAction({
  ...EDIT_TRAITS,
  type: 'convertImage',
  icon: 'replace',
  params: {
    path,
    format: defineChoiceParam({ options: IMAGE_FORMATS, defaultValue: 'jpeg' }),
    quality: defineNumberParam({
      min: 1,
      max: 100,
      isInteger: true,
      defaultValue: DEFAULT_QUALITY,
      unitKey: 'unit.percent',
      isVisible: ({ format }) => format !== 'png',
    }),
    ...DESTINATION_PARAMS,
  },
  example: { path: 'Pictures/screen.png' },
  executeStep(params, { imageReader, imageWriter }) {
    const { format, outputPath = '' } = params;
    if ((getPathFormat(outputPath) ?? format) !== format) {
      throw new UserError('vision.error.wrongExtension', { path: outputPath, format });
    }
    return imageReader.withImage(params.path, (image) =>
      imageWriter.saveDrawing(drawImage(image), params, format),
    );
  },
});

const thresholdImage = defineAction({
  ...EDIT_TRAITS,
  type: 'thresholdImage',
  icon: 'contrast',
  params: {
    path,
    mode: defineChoiceParam({ options: ['blackAndWhite', 'grayscale'] }),
    threshold: defineNumberParam({
      min: 0,
      max: 254,
      isInteger: true,
      defaultValue: 127,
      isVisible: ({ mode }) => mode !== 'grayscale',
    }),
    ...DESTINATION_PARAMS,
  },
  suggestedNextTypes: ['recognizeImageText'],
  example: { path: EXAMPLE_PATH },
  executeStep: (params, { imageReader, imageWriter }) =>
    imageReader.withImage(params.path, (image) =>
      imageWriter.saveGrayCopy(
        image.path,
        params.mode === 'grayscale' ? null : params.threshold,
        params,
      ),
    ),
});

// Only a solid fill: blurred or pixelated text can be recovered.
const redactImageRegion = defineAction({
  ...EDIT_TRAITS,
  type: 'redactImageRegion',
  icon: 'eye-off',
  params: {
    path,
    region: defineRegionParam(),
    color: defineColorParam({
      defaultValue: '#000000',
      isAdvanced: true,
      labelKey: 'vision.param.color',
    }),
    ...DESTINATION_PARAMS,
  },
  example: { path: EXAMPLE_PATH, region: EXAMPLE_REGION },
  executeStep: ({ region, color, ...params }, context) =>
    editImage(context, params, (image) =>
      drawImage(image, { rectangles: [{ bounds: selectArea(image, region).bounds, color }] }),
    ),
});

const drawImageText = defineAction({
  ...EDIT_TRAITS,
  type: 'drawImageText',
  icon: 'type',
  params: {
    path,
    text: defineTextParam({ isMultiline: true }),
    position: defineChoiceParam({ options: TEXT_POSITIONS }),
    ...DESTINATION_PARAMS,
    fontSize: makeOptional(
      defineNumberParam({ ...PIXEL_OPTIONS, min: 6, max: 1000, isAdvanced: true }),
    ),
    color: defineColorParam({
      defaultValue: '#FFFFFF',
      isAdvanced: true,
      labelKey: 'vision.param.color',
    }),
    hasOutline: defineBooleanParam({ defaultValue: true, isAdvanced: true }),
    outlineColor: defineColorParam({
      defaultValue: '#000000',
      isAdvanced: true,
      isVisible: ({ hasOutline }) => hasOutline !== false,
    }),
  },
  example: { path: EXAMPLE_PATH, text: 'Delivered' },
  executeStep: (
    { text, position, fontSize, color, hasOutline, outlineColor, ...params },
    context,
  ) =>
    editImage(context, params, (image) => {
      const style = {
        fontSize: fontSize ?? Math.max(12, Math.round(Math.min(image.width, image.height) / 20)),
        color,
        outlineColor: hasOutline ? outlineColor : null,
      };
      return drawImage(image, { texts: layOutText(image, text, position, style) });
    }),
});

const stitchImages = defineAction({
  type: 'stitchImages',
  icon: 'rows-2',
  params: {
    paths: definePathListParam({ extensions: IMAGE_EXTENSIONS }),
    direction: defineChoiceParam({ options: ['vertical', 'horizontal'] }),
    ...DESTINATION_PARAMS,
    matchesSize: defineBooleanParam({ defaultValue: true, isAdvanced: true }),
    gap: defineNumberParam({ ...PIXEL_OPTIONS, min: 0, defaultValue: 0, isAdvanced: true }),
    backgroundColor: defineColorParam({
      defaultValue: '#FFFFFF',
      isAdvanced: true,
      labelKey: 'vision.param.backgroundColor',
    }),
  },
  effects: ['imageReader', 'imageWriter', 'fileReader'],
  output: IMAGE_OUTPUT,
  example: { paths: ['page-1.png', 'page-2.png'] },
  async executeStep(
    { paths, direction, matchesSize, gap, backgroundColor, ...destination },
    context,
  ) {
    const images: LocalImage[] = [];
    for (const userPath of paths) {
      const localPath = await context.fileReader.resolveLocalPath(userPath);
      images.push({ ...(await context.imageReader.images.readInfo(localPath)), path: localPath });
    }
    const drawing = drawStitch(images, direction === 'vertical', gap, matchesSize);
    const format = getMimeTypeFormat(images[0]!.mimeType);
    return context.imageWriter.saveDrawing({ ...drawing, backgroundColor }, destination, format);
  },
});

export const editingActions = defineGroup('ocrImage', 'editing', [
  createQrCode,
  getImageInfo,
  cropImage,
  resizeImage,
  rotateImage,
  convertImage,
  thresholdImage,
  redactImageRegion,
  drawImageText,
  stitchImages,
]);
