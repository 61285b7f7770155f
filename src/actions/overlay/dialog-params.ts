import type { ParamDefinition } from '../../engine/param-definition';
import { UserError } from '../../i18n/user-error';
import { convertToText } from '../../macro/values/conversion';
import type { Value } from '../../macro/values/value';
import type { PromptTimeout } from '../../overlay/prompts';
import { defineChoiceParam, defineTextParam, makeOptional } from '../params';
import { defineAnswerTimeoutParam, defineMessageParam } from './overlay-params';

const MAX_OPTION_COUNT = 200;

export const QUESTION_PARAM = defineTextParam({ labelKey: 'overlay.param.question' });
export const DETAILS_PARAM = defineMessageParam({
  isAdvanced: true,
  labelKey: 'overlay.param.details',
});

export function defineDialogParams(onTimeout: PromptTimeout['onTimeout'] = 'cancel'): {
  timeoutSeconds: ParamDefinition<number>;
  onTimeout: ParamDefinition<PromptTimeout['onTimeout']>;
  confirmLabel: ParamDefinition<string | undefined>;
} {
  return {
    timeoutSeconds: defineAnswerTimeoutParam(),
    onTimeout: defineChoiceParam({
      options: ['cancel', 'confirm'],
      optionKeyPrefix: 'overlay.onTimeout',
      labelKey: 'overlay.param.onTimeout',
      defaultValue: onTimeout,
      isAdvanced: true,
    }),
    confirmLabel: makeOptional(
      defineTextParam({ isAdvanced: true, labelKey: 'overlay.param.confirmLabel' }),
    ),
  };
}

export function listOptionLabels(options: Value[]): string[] {
  if (options.length === 0) {
    throw new UserError('overlay.error.noOptions');
  }
  if (options.length > MAX_OPTION_COUNT) {
    throw new UserError('overlay.error.tooManyItems', { limit: MAX_OPTION_COUNT });
  }
  return options.map(convertToText);
}
