import type { ParamDefinition } from '../../engine/param-definition';
import { convertToText, createValueError } from '../../macro/values/conversion';
import { POSITION_NAMES, type PositionName } from '../../overlay/overlay-positions';
import type { PanelSize } from '../../overlay/panels';
import type { OverlayRequest } from '../../overlay/step-overlays';
import { isIconName } from '../../theme/icon-names';
import type { IconName } from '../../theme/tokens';
import {
  defineChoiceParam,
  defineDurationParam,
  defineParam,
  defineTextParam,
  makeOptional,
  type KindOptions,
} from '../params';

export function defineIconParam(options: KindOptions = {}): ParamDefinition<IconName> {
  return defineParam(
    'icon',
    { labelKey: 'overlay.param.icon' as const, ...options },
    {
      parseValue(value) {
        const name = convertToText(value);
        if (!isIconName(name)) {
          throw createValueError('overlay.error.unknownIcon', value);
        }
        return name;
      },
    },
  );
}

export function definePositionParam(
  defaultValue: PositionName,
  options: KindOptions = {},
): ParamDefinition<PositionName> {
  return {
    ...defineChoiceParam({
      options: POSITION_NAMES,
      optionKeyPrefix: 'overlay.position',
      labelKey: 'overlay.param.position',
      defaultValue,
      ...options,
    }),
    kind: 'overlayPosition',
  };
}

export function defineSizeParam(defaultValue: PanelSize): ParamDefinition<PanelSize> {
  return defineChoiceParam({
    options: ['small', 'medium', 'large'],
    optionKeyPrefix: 'overlay.size',
    labelKey: 'overlay.param.size',
    defaultValue,
    isAdvanced: true,
  });
}

export function defineTitleParam(): ParamDefinition<string | undefined> {
  return makeOptional(defineTextParam({ labelKey: 'overlay.param.title' }));
}

export function defineMessageParam(options: KindOptions = {}): ParamDefinition<string | undefined> {
  return makeOptional(
    defineTextParam({ isMultiline: true, labelKey: 'overlay.param.text', ...options }),
  );
}

export function defineOverlayNameParam(
  options: KindOptions = {},
): ParamDefinition<string | undefined> {
  return makeOptional(defineTextParam({ labelKey: 'overlay.param.name', ...options }));
}

export type WindowParams = {
  position: ParamDefinition<PositionName>;
  lifetime: ParamDefinition<OverlayRequest['lifetime']>;
  durationSeconds: ParamDefinition<number>;
  overlayName: ParamDefinition<string | undefined>;
};

/** Where an overlay appears, how long it stays, and the name by which other steps address it. */
export function defineWindowParams(
  position: PositionName,
  lifetime: OverlayRequest['lifetime'] = 'untilClosed',
): WindowParams {
  return {
    position: definePositionParam(position),
    lifetime: defineChoiceParam({
      options: ['untilClosed', 'untilRunEnds', 'duration'],
      optionKeyPrefix: 'overlay.lifetime',
      labelKey: 'overlay.param.lifetime',
      defaultValue: lifetime,
    }),
    durationSeconds: defineDurationParam({
      defaultValue: 10,
      minSeconds: 1,
      labelKey: 'overlay.param.duration',
      isVisible: (params) => params.lifetime === 'duration',
    }),
    overlayName: defineOverlayNameParam({ isAdvanced: true, labelKey: 'overlay.param.ownName' }),
  };
}

/** A person needs longer than the 10 s that a screen gets. */
export function defineAnswerTimeoutParam(options: KindOptions = {}): ParamDefinition<number> {
  return defineDurationParam({
    defaultValue: 120,
    minSeconds: 1,
    maxSeconds: 86_400,
    labelKey: 'overlay.param.timeout',
    ...options,
  });
}
