import { UserError } from '../../i18n/user-error';
import {
  createAbsenceQuery,
  createImageQuery,
  createTextQuery,
  waitForMatch,
  type ScreenQuery,
} from '../../vision/screen-search';
import { defineAction, defineGroup } from '../define-action';
import { selectPixel } from '../ocr-image/pixel-actions';
import {
  describeMatch,
  describeText,
  EXAMPLE_TEMPLATE,
  MOCK_MATCH,
  MOCK_TEXT_MATCH,
  OCR_SEARCH_PARAMS,
  resolveTextSearch,
  TEMPLATE_PARAMS,
  TOLERANCE_PARAM,
} from '../ocr-image/vision-params';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineColorParam,
  defineTimeoutParam,
} from '../params';
import { definePointParam } from '../ui/screen-params';

const TIMEOUT_PARAMS = {
  hasTimeout: defineBooleanParam({ defaultValue: true, labelKey: 'vision.param.hasTimeout' }),
  timeoutSeconds: defineTimeoutParam({ isVisible: ({ hasTimeout }) => hasTimeout !== false }),
};

function getTimeoutSeconds(params: { hasTimeout: boolean; timeoutSeconds: number }): number {
  return params.hasTimeout ? params.timeoutSeconds : Infinity;
}

const waitForOcrText = defineAction({
  type: 'waitForOcrText',
  icon: 'scan-text',
  params: { ...OCR_SEARCH_PARAMS, ...TIMEOUT_PARAMS },
  effects: ['screen', 'imageReader'],
  output: { type: 'json', defaultName: 'textMatch', mock: MOCK_TEXT_MATCH },
  suggestedNextTypes: ['tapOcrText', 'recognizeScreenText'],
  example: { text: 'Level complete' },
  async executeStep(params, context) {
    const query = createTextQuery(context.imageReader, resolveTextSearch(params));
    return describeText(await waitForMatch(context, query, getTimeoutSeconds(params)));
  },
});

const waitForImage = defineAction({
  type: 'waitForImage',
  icon: 'image',
  params: { ...TEMPLATE_PARAMS, ...TIMEOUT_PARAMS },
  effects: ['screen', 'imageReader'],
  output: { type: 'json', defaultName: 'imageMatch', mock: MOCK_MATCH },
  suggestedNextTypes: ['tapImage', 'tapPoint'],
  example: { template: EXAMPLE_TEMPLATE },
  async executeStep(params, context) {
    const query = createImageQuery(context.imageReader, params);
    return describeMatch(await waitForMatch(context, query, getTimeoutSeconds(params)));
  },
});

const waitForImageAbsent = defineAction({
  type: 'waitForImageAbsent',
  icon: 'image-off',
  params: { ...TEMPLATE_PARAMS, ...TIMEOUT_PARAMS },
  effects: ['screen', 'imageReader'],
  example: { template: 'Images/loading.png' },
  async executeStep(params, context) {
    const { imageReader } = context;
    const query = createAbsenceQuery(imageReader, createImageQuery(imageReader, params));
    await waitForMatch(context, query, getTimeoutSeconds(params));
  },
});

const waitForPixelColor = defineAction({
  type: 'waitForPixelColor',
  icon: 'pipette',
  params: {
    point: definePointParam(),
    condition: defineChoiceParam({ options: ['is', 'isNot'] }),
    color: defineColorParam({ labelKey: 'vision.param.color' }),
    tolerance: { ...TOLERANCE_PARAM, isAdvanced: true },
    ...TIMEOUT_PARAMS,
  },
  effects: ['screen', 'imageReader'],
  suggestedNextTypes: ['tapPoint'],
  example: { point: { x: 540, y: 1200 }, color: '#4CAF50' },
  async executeStep({ point, condition, color, tolerance, ...timeout }, context) {
    const { images } = context.imageReader;
    const query: ScreenQuery<true> = {
      async findMatch(screenshot) {
        const match = await images.findColor(selectPixel(screenshot, point), color, tolerance);
        return (match !== null) === (condition === 'is') || undefined;
      },
      createError: async (screenshot) =>
        new UserError('vision.error.pixelColor', {
          color: await images.getAverageColor(selectPixel(screenshot, point)),
        }),
    };
    await waitForMatch(context, query, getTimeoutSeconds(timeout));
  },
});

export const imageWaitActions = defineGroup('wait', 'screen', [
  waitForOcrText,
  waitForImage,
  waitForImageAbsent,
  waitForPixelColor,
]);
