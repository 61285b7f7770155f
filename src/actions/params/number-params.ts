import type { ParamDefinition } from '../../engine/param-definition';
import { translate } from '../../i18n/i18n';
import type { TranslationKey } from '../../i18n/translation-key';
import { UserError } from '../../i18n/user-error';
import { LIMITS } from '../../macro/limits';
import {
  convertToNumber,
  convertToText,
  createValueError,
  normalizeNumber,
  readNumber,
} from '../../macro/values/conversion';
import type { Value } from '../../macro/values/value';
import { defineParam, type KindOptions } from './define-param';

const MAX_DURATION_SECONDS = 366 * 86_400;

export interface NumberSettings {
  min?: number;
  max?: number;
  isInteger?: boolean;
  /** Shown after the field. */
  unitKey?: TranslationKey;
}

function parseNumberInRange(value: Value, { min, max, isInteger }: NumberSettings): number {
  const number = convertToNumber(value);
  if (isInteger && !Number.isInteger(number)) {
    throw createValueError('error.notInteger', value);
  }
  if (min !== undefined && max !== undefined && (number < min || number > max)) {
    throw new UserError('error.numberOutOfRange', { min, max });
  }
  if (min !== undefined && number < min) {
    throw new UserError('error.numberTooSmall', { min });
  }
  if (max !== undefined && number > max) {
    throw new UserError('error.numberTooLarge', { max });
  }
  return number;
}

export function defineNumberParam(
  options: KindOptions<NumberSettings> = {},
): ParamDefinition<number, NumberSettings> {
  return defineParam('number', options, {
    parseValue: (value) => parseNumberInRange(value, options),
  });
}

export function defineMaxIterationsParam(): ParamDefinition<number, NumberSettings> {
  return defineNumberParam({
    min: 1,
    isInteger: true,
    defaultValue: LIMITS.defaultIterationCount,
    isAdvanced: true,
    labelKey: 'param.maxIterations',
  });
}

/** Uses the largest unit that divides the duration: "90 s", "2 min". */
export function formatSeconds(stored: Value): string {
  const seconds = readNumber(stored);
  if (seconds === undefined) {
    return convertToText(stored);
  }
  if (seconds > 0 && seconds < 1) {
    return translate('param.milliseconds', { value: normalizeNumber(seconds * 1000) });
  }
  if (seconds > 0 && seconds % 3600 === 0) {
    return translate('param.hours', { value: seconds / 3600 });
  }
  return seconds > 0 && seconds % 60 === 0
    ? translate('param.minutes', { value: seconds / 60 })
    : translate('param.seconds', { value: seconds });
}

export interface DurationSettings {
  minSeconds?: number;
  maxSeconds?: number;
}

/** Stored and resolved in seconds. The control offers units from milliseconds to hours. */
export function defineDurationParam(
  options: KindOptions<DurationSettings> = {},
): ParamDefinition<number, DurationSettings> {
  const { minSeconds: min = 0, maxSeconds: max = MAX_DURATION_SECONDS } = options;
  return defineParam('duration', options, {
    parseValue(value) {
      const seconds = convertToNumber(value);
      if (seconds < min || seconds > max) {
        throw new UserError('error.durationOutOfRange', { min, max });
      }
      return seconds;
    },
    formatValue: formatSeconds,
  });
}

/** How long a step waits for something: 10 s by default, from 1 to 600 s. */
export function defineTimeoutParam(
  options: KindOptions<DurationSettings> = {},
): ParamDefinition<number, DurationSettings> {
  return defineDurationParam({
    defaultValue: 10,
    minSeconds: 1,
    maxSeconds: 600,
    labelKey: 'param.timeout',
    ...options,
  });
}
