import { resolveRegion } from '../../automation/geometry';
import type { OverlayContent } from '../../overlay/macro-overlays';
import { OVERLAY_POSITIONS } from '../../overlay/overlay-positions';
import { buildHighlight, buildToast } from '../../overlay/panels';
import { createRefusalError } from '../../overlay/prompts';
import { logWarning } from '../../runtime/run-alerts';
import { TILE_COLORS } from '../../theme/tokens';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineColorParam,
  defineDurationParam,
  defineTextParam,
} from '../params';
import { defineRegionParam } from '../ui/screen-params';
import { defineOverlayAction, previewOverlay } from './define-overlay-action';
import { defineOverlayNameParam, definePositionParam, defineTitleParam } from './overlay-params';

export const showToast = defineOverlayAction({
  type: 'showToast',
  icon: 'message-square',
  params: {
    text: defineTextParam({ isMultiline: true, labelKey: 'overlay.param.text' }),
    tone: defineChoiceParam({ options: ['info', 'success', 'warning', 'error'] }),
    durationSeconds: defineDurationParam({
      defaultValue: 3,
      minSeconds: 1,
      maxSeconds: 60,
      labelKey: 'overlay.param.duration',
    }),
    position: definePositionParam('bottom', { isAdvanced: true }),
  },
  effects: ['toasts'],
  permissions: [],
  example: { text: 'Saved' },
  buildPreview: ({ text, tone }) => buildToast(text, tone),
  executeStep: (params, { toasts }) => toasts.showToast(params),
});

function describeCountdown(title: string | undefined, durationSeconds: number): OverlayContent {
  return {
    kind: 'panel',
    title: title ?? '',
    size: 'small',
    remainingSeconds: Math.ceil(durationSeconds),
    percent: 100,
  };
}

export const showOverlayCountdown = defineOverlayAction({
  type: 'showOverlayCountdown',
  icon: 'timer',
  params: {
    durationSeconds: defineDurationParam({ defaultValue: 10, minSeconds: 1, maxSeconds: 86_400 }),
    title: defineTitleParam(),
    waitsForEnd: defineBooleanParam({ defaultValue: true }),
    position: definePositionParam('top'),
    overlayName: defineOverlayNameParam({ isAdvanced: true, labelKey: 'overlay.param.ownName' }),
  },
  effects: ['overlays'],
  example: { durationSeconds: 10, title: 'Sending in' },
  buildPreview: ({ title, durationSeconds }) =>
    previewOverlay(describeCountdown(title, durationSeconds)),
  async executeStep({ durationSeconds, title, waitsForEnd, position, overlayName }, { overlays }) {
    const { completion } = await overlays.showCountdown(
      {
        overlayName,
        content: describeCountdown(title, durationSeconds),
        position: OVERLAY_POSITIONS[position],
        lifetime: waitsForEnd ? 'untilRunEnds' : 'untilClosed',
      },
      durationSeconds,
    );
    if (!waitsForEnd) {
      completion.catch(logWarning);
    } else if (!(await completion)) {
      throw createRefusalError('cancelled');
    }
  },
});

export const highlightRegion = defineOverlayAction({
  type: 'highlightRegion',
  icon: 'scan',
  params: {
    region: defineRegionParam(),
    color: defineColorParam({ defaultValue: TILE_COLORS.pink, labelKey: 'overlay.param.color' }),
    durationSeconds: defineDurationParam({
      defaultValue: 2,
      minSeconds: 0.1,
      maxSeconds: 600,
      labelKey: 'overlay.param.duration',
    }),
  },
  effects: ['overlays'],
  example: { region: { x: 100, y: 400, width: 880, height: 200 } },
  buildPreview: ({ color }) => ({ ...buildHighlight(color), width: 200, height: 64 }),
  async executeStep({ region, color, durationSeconds }, { overlays }) {
    const bounds = resolveRegion(region, await overlays.getScreenSize());
    await overlays.showOverlay({
      content: { kind: 'highlight', color, bounds },
      position: OVERLAY_POSITIONS.center,
      lifetime: 'duration',
      durationSeconds,
    });
  },
});
