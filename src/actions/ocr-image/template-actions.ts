import {
  createSwipe,
  getSwipePoints,
  NO_FLING_REST_MS,
  OPPOSITE_DIRECTIONS,
} from '../../automation/strokes';
import { UserError } from '../../i18n/user-error';
import { createTable } from '../../macro/values/table';
import type { TemplateMatch } from '../../platform/vision';
import { selectArea } from '../../vision/image-reader';
import {
  createAbsenceQuery,
  createImageQuery,
  explainMiss,
  waitForTapTarget,
  watchForMatch,
} from '../../vision/screen-search';
import { defineAction } from '../define-action';
import {
  defineDurationParam,
  defineMaxIterationsParam,
  defineNumberParam,
  defineTimeoutParam,
  defineVariableNameParam,
  makeOptional,
} from '../params';
import { defineDirectionParam } from '../ui/shared-params';
import {
  describeMatch,
  describeSearch,
  EXAMPLE_TEMPLATE,
  getSourceVariant,
  getTapVariant,
  MOCK_MATCH,
  performTap,
  SOURCE_PATH_PARAM,
  TAP_TYPE_PARAM,
  TEMPLATE_PARAMS,
  withSourceImage,
} from './vision-params';

const SCROLL_SHARE = 0.5;
const SCROLL_DURATION_MS = 400;
/** Lets the overscroll effect fade before the next screenshot. */
const SCROLL_SETTLE_MS = 600;
/** A scroll that changes fewer pixels than this leaves has reached the end. The clock may tick. */
const END_SIMILARITY = 0.998;
const END_TOLERANCE = 16;

const OFFSET_OPTIONS = {
  isInteger: true,
  defaultValue: 0,
  isAdvanced: true,
  unitKey: 'unit.pixels',
} as const;

const findImage = defineAction({
  type: 'findImage',
  icon: 'scan-search',
  params: { ...TEMPLATE_PARAMS, path: SOURCE_PATH_PARAM },
  effects: ['screen', 'imageReader'],
  output: { type: 'json', defaultName: 'imageMatch', mock: { isFound: true, ...MOCK_MATCH } },
  suggestedNextTypes: ['evaluateCondition', 'tapPoint'],
  example: { template: EXAMPLE_TEMPLATE },
  getSentenceVariant: getSourceVariant,
  async executeStep(params, context) {
    const query = createImageQuery(context.imageReader, params);
    const match = await withSourceImage(context, params.path, query.findMatch);
    return describeSearch(match && describeMatch(match), MOCK_MATCH);
  },
});

/** Matches of one visual row differ by a few pixels in height. */
function compareReadingOrder(
  { bounds: first }: TemplateMatch,
  { bounds: second }: TemplateMatch,
): number {
  const isSameRow = Math.abs(first.top - second.top) * 2 < first.bottom - first.top;
  return isSameRow ? first.left - second.left : first.top - second.top;
}

const findAllImages = defineAction({
  type: 'findAllImages',
  icon: 'layout-grid',
  params: {
    ...TEMPLATE_PARAMS,
    maxCount: defineNumberParam({
      min: 1,
      max: 500,
      isInteger: true,
      defaultValue: 100,
      isAdvanced: true,
    }),
    path: SOURCE_PATH_PARAM,
  },
  effects: ['screen', 'imageReader'],
  output: { type: 'table', defaultName: 'imageMatches', mock: [MOCK_MATCH] },
  example: { template: EXAMPLE_TEMPLATE },
  getSentenceVariant: getSourceVariant,
  async executeStep(params, context) {
    const matches = await withSourceImage(context, params.path, (image) =>
      context.imageReader.findTemplate(image, params, params.maxCount),
    );
    return createTable(
      Object.keys(MOCK_MATCH),
      matches.sort(compareReadingOrder).map(describeMatch),
    );
  },
});

const tapImage = defineAction({
  type: 'tapImage',
  icon: 'mouse-pointer-click',
  params: {
    ...TEMPLATE_PARAMS,
    tapType: TAP_TYPE_PARAM,
    offsetX: defineNumberParam(OFFSET_OPTIONS),
    offsetY: defineNumberParam(OFFSET_OPTIONS),
    timeoutSeconds: defineTimeoutParam({ isAdvanced: true }),
  },
  effects: ['screen', 'imageReader'],
  suggestedNextTypes: ['waitForImage', 'waitForImageAbsent'],
  example: { template: EXAMPLE_TEMPLATE },
  getSentenceVariant: getTapVariant,
  async executeStep({ offsetX, offsetY, tapType, timeoutSeconds, ...search }, context) {
    const { screen, imageReader } = context;
    const { point } = await waitForTapTarget(
      context,
      createImageQuery(imageReader, search),
      timeoutSeconds,
    );
    const offsetPoint = { x: point.x + offsetX, y: point.y + offsetY };
    const isOffset = offsetX !== 0 || offsetY !== 0;
    await performTap(screen, isOffset ? await screen.resolvePoint(offsetPoint) : point, tapType);
  },
});

const watchImage = defineAction({
  type: 'watchImage',
  icon: 'scan-eye',
  params: {
    ...TEMPLATE_PARAMS,
    durationSeconds: makeOptional(defineDurationParam({ minSeconds: 1 })),
    itemName: defineVariableNameParam({ access: 'assign', defaultValue: 'imageMatch' }),
    maxIterations: defineMaxIterationsParam(),
  },
  effects: ['screen', 'imageReader'],
  outlets: ['loop'],
  output: { type: 'number', defaultName: 'appearanceCount', mock: 1 },
  example: { template: EXAMPLE_TEMPLATE, durationSeconds: 600 },
  getSentenceVariant: ({ durationSeconds }) => (durationSeconds ? 'timed' : undefined),
  executeStep({ durationSeconds = Infinity, itemName, maxIterations, ...search }, context) {
    const { clock, flow, variables, imageReader } = context;
    const query = createImageQuery(imageReader, search);
    const deadlineMs = clock.getElapsedMs() + durationSeconds * 1000;
    const getRemainingSeconds = (): number => (deadlineMs - clock.getElapsedMs()) / 1000;
    return flow.runLoop({
      maxIterations,
      async getIteration(index) {
        if (index > 1) {
          await watchForMatch(
            context,
            createAbsenceQuery(imageReader, query),
            getRemainingSeconds(),
          );
        }
        if (getRemainingSeconds() <= 0) {
          return undefined;
        }
        const outcome = await watchForMatch(context, query, getRemainingSeconds());
        if (!('match' in outcome)) {
          return undefined;
        }
        const item = describeMatch(outcome.match);
        variables.setValue(itemName, item, 'local');
        return { item };
      },
    });
  },
});

const scrollToImage = defineAction({
  type: 'scrollToImage',
  icon: 'image-down',
  params: {
    ...TEMPLATE_PARAMS,
    direction: defineDirectionParam('down'),
    maxScrollCount: defineNumberParam({
      min: 1,
      max: 1000,
      isInteger: true,
      defaultValue: 30,
      isAdvanced: true,
      labelKey: 'screen.param.maxScrollCount',
    }),
  },
  effects: ['screen', 'imageReader'],
  output: { type: 'json', defaultName: 'imageMatch', mock: MOCK_MATCH },
  suggestedNextTypes: ['tapImage'],
  example: { template: EXAMPLE_TEMPLATE },
  async executeStep({ direction, maxScrollCount, ...search }, { screen, imageReader, clock }) {
    const query = createImageQuery(imageReader, search);
    await screen.acquire();
    let screenshot = await screen.takeScreenshot();
    for (let scrollCount = 0, isAtEnd = false; ; scrollCount++) {
      const match = await query.findMatch(screenshot);
      if (match) {
        return describeMatch(match);
      }
      if (isAtEnd) {
        throw await explainMiss(imageReader, query, screenshot);
      }
      if (scrollCount === maxScrollCount) {
        throw new UserError('vision.error.scrollLimit', { limit: maxScrollCount });
      }
      const { width } = screenshot;
      const area = selectArea(screenshot, search.region);
      const points = getSwipePoints(area.bounds, OPPOSITE_DIRECTIONS[direction], SCROLL_SHARE);
      await screen.performGesture([
        { ...createSwipe(points, SCROLL_DURATION_MS), restMs: NO_FLING_REST_MS },
      ]);
      await clock.sleep(SCROLL_SETTLE_MS);
      screenshot = await screen.takeScreenshot();
      const nextArea = { ...area, path: screenshot.path };
      isAtEnd =
        screenshot.width === width &&
        (await imageReader.images.compareAreas(area, nextArea, END_TOLERANCE)).similarity >=
          END_SIMILARITY;
    }
  },
});

export const templateActions = [findImage, findAllImages, tapImage, watchImage, scrollToImage];
