import {
  createTextSelector,
  TEXT_MATCH_MODES,
  type Selector,
  type TextMatchMode,
} from '../../automation/selector';
import { DIRECTIONS, type Direction } from '../../automation/strokes';
import type { ParamDefinition } from '../../engine/param-definition';
import {
  defineChoiceParam,
  defineDurationParam,
  defineTextParam,
  defineTimeoutParam,
} from '../params';
import { convertToText } from '../../macro/values/conversion';
import { compileSearchText, defineElementParam } from './screen-params';

/** The longest gesture that Android performs. */
const MAX_GESTURE_SECONDS = 60;

/** The element that a step works on, and how long the step waits for it. */
export const ELEMENT_PARAMS = {
  element: defineElementParam(),
  timeoutSeconds: defineTimeoutParam({ isAdvanced: true }),
};

/** Gives the selector for a match mode, because a variable is literal in a regular expression. */
type SearchText = (matchMode: TextMatchMode, index?: number) => Selector;

function defineSearchTextParam(): ParamDefinition<SearchText> {
  return {
    ...defineTextParam({ labelKey: 'screen.param.text', isScreenText: true }),
    compileValue: (stored) => (scope) => (matchMode, index) =>
      createTextSelector(
        compileSearchText(convertToText(stored), matchMode === 'regex')(scope),
        matchMode,
        index,
      ),
  };
}

export const TEXT_SEARCH_PARAMS = {
  text: defineSearchTextParam(),
  matchMode: defineChoiceParam({
    options: TEXT_MATCH_MODES,
    optionKeyPrefix: 'screen.matchMode',
    labelKey: 'screen.param.matchMode',
    isAdvanced: true,
  }),
};

export function defineDirectionParam(defaultValue: Direction): ParamDefinition<Direction> {
  return defineChoiceParam({
    options: DIRECTIONS,
    defaultValue,
    optionKeyPrefix: 'screen.direction',
    labelKey: 'screen.param.direction',
  });
}

export function defineGestureDurationParam(defaultValue: number): ParamDefinition<number> {
  return defineDurationParam({
    defaultValue,
    minSeconds: 0.01,
    maxSeconds: MAX_GESTURE_SECONDS,
    labelKey: 'screen.param.duration',
  });
}

export function convertToMs(seconds: number): number {
  return Math.round(seconds * 1000);
}
