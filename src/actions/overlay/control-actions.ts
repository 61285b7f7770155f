import { isUndefined, omitBy } from 'es-toolkit';
import { UserError } from '../../i18n/user-error';
import type { StepParams } from '../../macro/macro';
import { OVERLAY_POSITIONS } from '../../overlay/overlay-positions';
import { defineBooleanParam, defineChoiceParam, defineNumberParam, makeOptional } from '../params';
import { defineOverlayAction } from './define-overlay-action';
import {
  defineAnswerTimeoutParam,
  defineMessageParam,
  defineOverlayNameParam,
  definePositionParam,
  defineTitleParam,
} from './overlay-params';

const selectNameVariant = ({ overlayName }: StepParams): string | undefined =>
  overlayName ? 'named' : undefined;

const updateOverlay = defineOverlayAction({
  type: 'updateOverlay',
  icon: 'refresh-cw',
  params: {
    overlayName: defineOverlayNameParam(),
    title: defineTitleParam(),
    text: defineMessageParam(),
    percent: makeOptional(
      defineNumberParam({ min: 0, max: 100, labelKey: 'overlay.param.percent' }),
    ),
    failsWhenClosed: defineBooleanParam({ isAdvanced: true }),
  },
  effects: ['overlays'],
  example: { percent: 80 },
  getSentenceVariant: selectNameVariant,
  async executeStep({ overlayName, failsWhenClosed, ...changes }, { overlays, log }) {
    try {
      await overlays.updateOverlay(overlayName, omitBy(changes, isUndefined));
    } catch (error) {
      // Closing a progress panel must not end the work that it reports.
      if (failsWhenClosed || !(error instanceof UserError) || error.fields.reason !== 'notShown') {
        throw error;
      }
      log.addMessage(error.message);
    }
  },
});

const isExact = (params: StepParams): boolean => params.isExact === true;

const moveOverlay = defineOverlayAction({
  type: 'moveOverlay',
  icon: 'move',
  params: {
    overlayName: defineOverlayNameParam(),
    isExact: defineBooleanParam(),
    position: definePositionParam('bottom', { isVisible: (params) => !isExact(params) }),
    xPercent: defineNumberParam({ min: 0, max: 100, defaultValue: 50, isVisible: isExact }),
    yPercent: defineNumberParam({ min: 0, max: 100, defaultValue: 50, isVisible: isExact }),
  },
  effects: ['overlays'],
  example: { position: 'bottomLeft' },
  getSentenceVariant: (params) => (isExact(params) ? 'exact' : undefined),
  executeStep: (params, { overlays }) =>
    overlays.moveOverlay(
      params.overlayName,
      params.isExact
        ? { x: params.xPercent / 100, y: params.yPercent / 100 }
        : OVERLAY_POSITIONS[params.position],
    ),
});

const hideOverlay = defineOverlayAction({
  type: 'hideOverlay',
  icon: 'eye-off',
  params: {
    target: defineChoiceParam({ options: ['one', 'macro', 'all'] }),
    overlayName: defineOverlayNameParam({ isVisible: ({ target }) => target === 'one' }),
  },
  effects: ['overlays'],
  permissions: [],
  example: { target: 'all' },
  getSentenceVariant: (params) =>
    params.target === 'macro' || params.target === 'all'
      ? params.target
      : selectNameVariant(params),
  executeStep: ({ target, overlayName }, { overlays }) =>
    overlays.hideOverlays(target, overlayName),
});

const waitForOverlayTap = defineOverlayAction({
  type: 'waitForOverlayTap',
  icon: 'mouse-pointer-click',
  params: { overlayName: defineOverlayNameParam(), timeoutSeconds: defineAnswerTimeoutParam() },
  effects: ['overlays'],
  output: { type: 'text', defaultName: 'tappedLabel', mock: 'Save' },
  suggestedNextTypes: ['switchValue', 'evaluateCondition'],
  example: { timeoutSeconds: 60 },
  getSentenceVariant: selectNameVariant,
  executeStep: ({ overlayName, timeoutSeconds }, { overlays }) =>
    overlays.waitForTap(overlayName, timeoutSeconds),
});

export const controlActions = [updateOverlay, moveOverlay, hideOverlay, waitForOverlayTap];
