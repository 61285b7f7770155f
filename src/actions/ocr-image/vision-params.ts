import { getCenter } from '../../automation/geometry';
import type { Screen } from '../../automation/screen';
import type { TextMatchMode } from '../../automation/selector';
import { createDoubleTap, createPress } from '../../automation/strokes';
import type { OutputDefinition } from '../../engine/action-definition';
import type { ParamDefinition } from '../../engine/param-definition';
import { translate } from '../../i18n/i18n';
import type { StepParams } from '../../macro/macro';
import type { ValueObject } from '../../macro/values/value';
import type { Bounds, Point } from '../../platform/automation';
import type { TemplateMatch } from '../../platform/vision';
import { getBoundsSize, type SizedImage } from '../../vision/drawings';
import type { ScreenContext, TextSearch } from '../../vision/screen-search';
import type { ResolvedParams } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineConflictParam,
  defineNumberParam,
  definePathParam,
  makeOptional,
} from '../params';
import { defineTemplateImageParam, IMAGE_EXTENSIONS } from '../params/image-params';
import { defineRegionParam } from '../ui/screen-params';
import { TEXT_SEARCH_PARAMS } from '../ui/shared-params';

const LONG_PRESS_MS = 800;

export const IMAGE_PATH_PARAM = definePathParam({
  extensions: IMAGE_EXTENSIONS,
  labelKey: 'vision.param.image',
});

export const REGION_PARAM = makeOptional(defineRegionParam({ labelKey: 'vision.param.region' }));

/** For an action that reads the screen unless the user names a file. */
export const SOURCE_PATH_PARAM = makeOptional(
  definePathParam({
    extensions: IMAGE_EXTENSIONS,
    isAdvanced: true,
    labelKey: 'vision.param.sourcePath',
  }),
);

export const DESTINATION_PARAMS = {
  outputPath: makeOptional(
    definePathParam({ access: 'write', labelKey: 'vision.param.outputPath' }),
  ),
  ifExists: defineConflictParam({ isVisible: ({ outputPath }) => Boolean(outputPath) }),
};

export const LANGUAGE_PARAM = defineChoiceParam({
  options: ['auto', 'latin', 'russian', 'ukrainian', 'mixed'],
  optionKeyPrefix: 'vision.language',
  labelKey: 'vision.param.language',
});

export const TEMPLATE_PARAMS = {
  template: defineTemplateImageParam(),
  threshold: defineNumberParam({
    min: 0,
    max: 1,
    defaultValue: 0.85,
    labelKey: 'vision.param.threshold',
  }),
  region: REGION_PARAM,
  ignoresColor: defineBooleanParam({ isAdvanced: true, labelKey: 'vision.param.ignoresColor' }),
};

export const OCR_SEARCH_PARAMS = {
  ...TEXT_SEARCH_PARAMS,
  region: REGION_PARAM,
  language: { ...LANGUAGE_PARAM, isAdvanced: true },
  matchNumber: defineNumberParam({
    min: 1,
    isInteger: true,
    defaultValue: 1,
    isAdvanced: true,
    labelKey: 'vision.param.matchNumber',
  }),
};

export const TAP_TYPE_PARAM = defineChoiceParam({
  options: ['single', 'double', 'long'],
  optionKeyPrefix: 'vision.tapType',
  labelKey: 'vision.param.tapType',
  isAdvanced: true,
});

export const TOLERANCE_PARAM: ParamDefinition<number> = defineNumberParam({
  min: 0,
  max: 255,
  isInteger: true,
  defaultValue: 10,
  labelKey: 'vision.param.tolerance',
});

export const MOCK_BOUNDS = { x: 540, y: 915, left: 300, top: 840, width: 480, height: 150 };
export const MOCK_MATCH = { ...MOCK_BOUNDS, similarity: 0.98 };
export const MOCK_TEXT_MATCH = { text: 'Start', ...MOCK_BOUNDS };
export const EXAMPLE_REGION = { x: 0, y: 600, width: 1080, height: 400 };
export const EXAMPLE_TEMPLATE = 'Images/play-button.png';

export const IMAGE_OUTPUT: OutputDefinition = {
  type: 'text',
  defaultName: 'imagePath',
  mock: '.temporary/image.png',
};

/** x and y are the centre, so the value also serves as a point. */
export function describeBounds(bounds: Bounds): ValueObject {
  return { ...getCenter(bounds), left: bounds.left, top: bounds.top, ...getBoundsSize(bounds) };
}

export function describeMatch({ bounds, similarity }: TemplateMatch): ValueObject {
  return { ...describeBounds(bounds), similarity: Math.round(similarity * 1000) / 1000 };
}

export function describeText({ text, bounds }: { text: string; bounds: Bounds }): ValueObject {
  return { text, ...describeBounds(bounds) };
}

/** A miss has the fields of mock, all empty, so that a later step can name them either way. */
export function describeSearch(match: ValueObject | undefined, mock: ValueObject): ValueObject {
  const emptyFields = Object.fromEntries(Object.keys(mock).map((name) => [name, null]));
  return { isFound: match !== undefined, ...emptyFields, ...match };
}

export function resolveTextSearch(params: ResolvedParams<typeof OCR_SEARCH_PARAMS>): TextSearch {
  const matchMode: TextMatchMode = params.matchMode;
  return { ...params, text: params.text(matchMode).alternatives[0]?.text ?? '' };
}

export function getSourceVariant({ path }: StepParams): string | undefined {
  return path ? 'file' : undefined;
}

export function getTapVariant({ tapType }: StepParams): string | undefined {
  return tapType === 'double' || tapType === 'long' ? tapType : undefined;
}

/** Reads the file at path, or else a new screenshot. */
export async function withSourceImage<Result>(
  { screen, imageReader }: ScreenContext,
  path: string | undefined,
  readImage: (image: SizedImage) => Promise<Result>,
): Promise<Result> {
  return path === undefined
    ? readImage(await screen.takeScreenshot())
    : imageReader.withImage(path, readImage);
}

export async function performTap(
  screen: Screen,
  point: Point,
  tapType: 'single' | 'double' | 'long',
): Promise<void> {
  await screen.performGesture(
    tapType === 'double'
      ? createDoubleTap(point)
      : [createPress(point, tapType === 'long' ? LONG_PRESS_MS : undefined)],
  );
  screen.log.addMessage(translate('screen.log.tapped', { ...point }));
}
