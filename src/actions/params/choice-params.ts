import type { ParamDefinition } from '../../engine/param-definition';
import { translate } from '../../i18n/i18n';
import type { TranslationKey } from '../../i18n/translation-key';
import { UserError } from '../../i18n/user-error';
import {
  convertToBoolean,
  convertToList,
  convertToText,
  createValueError,
  readBoolean,
} from '../../macro/values/conversion';
import type { Value } from '../../macro/values/value';
import { previewValue } from '../../macro/values/value-preview';
import { defineParam, type KindOptions } from './define-param';

export interface ChoiceSettings<Option extends string = string> {
  options: readonly Option[];
  /** For a choice shared between actions: the label of option x is the text `<prefix>.x`. */
  optionKeyPrefix?: string;
  /** The options are their own labels in every language, such as GET or UTF-8. */
  isVerbatim?: boolean;
}

export function getOptionLabel(
  settings: ChoiceSettings,
  option: string,
  optionLabels: Record<string, string>,
): string {
  if (!settings.options.includes(option)) {
    return option;
  }
  const { optionKeyPrefix } = settings;
  return (
    optionLabels[option] ??
    (optionKeyPrefix ? translate(`${optionKeyPrefix}.${option}` as TranslationKey) : option)
  );
}

function parseOption<Option extends string>(value: Value, options: readonly Option[]): Option {
  const option = options.find((candidate) => candidate === convertToText(value));
  if (option === undefined) {
    throw new UserError('error.unknownOption', {
      value: previewValue(value, 80),
      options: options.join(', '),
    });
  }
  return option;
}

/** Without a defaultValue, the first option is the default. */
export function defineChoiceParam<const Option extends string>(
  options: KindOptions<ChoiceSettings<Option>>,
): ParamDefinition<Option, ChoiceSettings> {
  return defineParam(
    'choice',
    { defaultValue: options.options[0], ...options },
    {
      parseValue: (value) => parseOption(value, options.options),
      formatValue: (stored, optionLabels) =>
        getOptionLabel(options, convertToText(stored), optionLabels),
    },
  );
}

export function defineMultiChoiceParam<const Option extends string>(
  options: KindOptions<ChoiceSettings<Option>>,
): ParamDefinition<Option[], ChoiceSettings> {
  return defineParam('multiChoice', options, {
    parseValue: (value) => convertToList(value).map((item) => parseOption(item, options.options)),
    formatValue: (stored, optionLabels) =>
      [stored]
        .flat()
        .map((item) => getOptionLabel(options, convertToText(item), optionLabels))
        .join(', '),
  });
}

/** Ordered as Date.getDay counts. */
export const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export function defineWeekdaysParam(
  options: KindOptions = {},
): ParamDefinition<Weekday[], ChoiceSettings> {
  const mondayFirst = [...WEEKDAYS.slice(1), WEEKDAYS[0]];
  return {
    ...defineMultiChoiceParam({ options: mondayFirst, optionKeyPrefix: 'weekday', ...options }),
    kind: 'weekdays',
  };
}

/** false by default. In a sentence it reads "on" or "off", or the action's options `true` and `false`. */
export function defineBooleanParam(options: KindOptions = {}): ParamDefinition<boolean> {
  return defineParam(
    'boolean',
    { defaultValue: false, ...options },
    {
      parseValue: convertToBoolean,
      formatValue(stored, optionLabels) {
        const isOn = readBoolean(stored) === true;
        return optionLabels[String(isOn)] ?? translate(isOn ? 'param.on' : 'param.off');
      },
    },
  );
}

/** Stored and resolved as `#RRGGBB`. */
export function defineColorParam(options: KindOptions = {}): ParamDefinition<string> {
  return defineParam('color', options, {
    parseValue(value) {
      const color = convertToText(value).trim().toUpperCase();
      if (!/^#[0-9A-F]{6}$/.test(color)) {
        throw createValueError('error.notColor', value);
      }
      return color;
    },
  });
}
