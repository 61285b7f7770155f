import type { ParamDefinition } from '../../engine/param-definition';
import { parseJson } from '../../formats/json';
import { i18n } from '../../i18n/i18n';
import type { UserError } from '../../i18n/user-error';
import { convertToText, createValueError } from '../../macro/values/conversion';
import type { Value } from '../../macro/values/value';
import type { ResolvedParams } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineListParam,
  defineNumberParam,
  defineParam,
  defineTableParam,
  defineTextParam,
  defineValueParam,
  getOptionLabel,
  makeOptional,
  type ChoiceSettings,
  type KindOptions,
} from '../params';

export const TEXT_PARAM = defineTextParam({ isMultiline: true, labelKey: 'data.text' });
export const SEARCH_TEXT_PARAM = defineTextParam({ labelKey: 'data.searchText' });
export const VALUE_PARAM = defineValueParam({ defaultValue: '', labelKey: 'data.value' });
export const NUMBER_PARAM = defineNumberParam({ labelKey: 'data.number' });
export const LIST_PARAM = defineListParam({ labelKey: 'data.list' });
export const TABLE_PARAM = defineTableParam({ labelKey: 'data.table' });
export const COLUMN_PARAM = defineTextParam({ labelKey: 'data.column' });
export const IGNORE_CASE_PARAM = defineBooleanParam({
  labelKey: 'data.ignoreCase',
  isAdvanced: true,
});
export const POSITION_PARAM = defineNumberParam({
  isInteger: true,
  defaultValue: 1,
  labelKey: 'data.position',
});
export const LATITUDE_PARAM = defineNumberParam({ min: -90, max: 90 });
export const LONGITUDE_PARAM = defineNumberParam({ min: -180, max: 180 });
export const DIRECTION_PARAM = defineChoiceParam({
  options: ['ascending', 'descending'],
  optionKeyPrefix: 'data.direction',
  labelKey: 'data.direction',
});

/** Reads text with the JSON reader that keeps long ids and names the cause of a syntax error. */
export function readJsonValue(value: Value): Value {
  return typeof value === 'string' ? parseJson(value) : value;
}

export const JSON_PARAM = defineParam(
  'json',
  { labelKey: 'data.json' as const },
  { parseValue: readJsonValue },
);

const APP_LOCALE = 'app';
const LOCALE_SETTINGS: ChoiceSettings = {
  options: [APP_LOCALE, 'en-US', 'en-GB', 'de', 'es', 'fr', 'it', 'pl', 'ru', 'uk'],
  optionKeyPrefix: 'data.locale',
};

export interface LocaleChoice {
  /** BCP 47. */
  tag: string;
  /** false when the step follows the app's language. */
  isExplicit: boolean;
}

/** The control offers the app's languages. A file or a variable may give any BCP 47 tag. */
export function defineLocaleParam(
  options: KindOptions = {},
): ParamDefinition<LocaleChoice, ChoiceSettings> {
  return defineParam(
    'choice',
    { ...LOCALE_SETTINGS, defaultValue: APP_LOCALE, labelKey: 'data.locale' as const, ...options },
    {
      formatValue: (stored) => getOptionLabel(LOCALE_SETTINGS, convertToText(stored), {}),
      parseValue(value) {
        const tag = convertToText(value).trim().replace('_', '-');
        if (!/^[a-z]{2,3}(-[a-z]{4})?(-[a-z]{2}|-\d{3})?$/i.test(tag)) {
          throw createValueError('dataError.notLocale', value);
        }
        return tag === APP_LOCALE
          ? { tag: i18n.language, isExplicit: false }
          : { tag, isExplicit: true };
      },
    },
  );
}

export const FALLBACK_PARAMS = {
  ifMissing: defineChoiceParam({
    options: ['fail', 'useDefault'],
    optionKeyPrefix: 'data.ifMissing',
    labelKey: 'data.ifMissing',
    isAdvanced: true,
  }),
  defaultValue: defineValueParam({
    defaultValue: '',
    labelKey: 'data.defaultValue',
    isAdvanced: true,
    isVisible: ({ ifMissing }) => ifMissing === 'useDefault',
  }),
};

/** Returns the step's default value, or throws error when the step is set to fail. */
export function resolveFallback(
  { ifMissing, defaultValue }: ResolvedParams<typeof FALLBACK_PARAMS>,
  error: UserError,
): Value {
  if (ifMissing === 'fail') {
    throw error;
  }
  return defaultValue;
}

export const RANGE_PARAMS = {
  startPosition: defineNumberParam({
    isInteger: true,
    defaultValue: 1,
    labelKey: 'data.startPosition',
  }),
  endPosition: defineNumberParam({
    isInteger: true,
    defaultValue: -1,
    labelKey: 'data.endPosition',
  }),
};

/** Both positions are included and count from 1, or from the end when negative. */
export function sliceRange<Item>(
  items: Item[],
  { startPosition, endPosition }: ResolvedParams<typeof RANGE_PARAMS>,
): Item[] {
  const endIndex = endPosition < 0 ? Math.max(0, items.length + endPosition + 1) : endPosition;
  return items.slice(startPosition > 0 ? startPosition - 1 : startPosition, endIndex);
}

/** Column or element names. Empty by default. */
export const NAME_LIST_PARAM = defineParam(
  'list',
  { defaultValue: [] },
  {
    parseValue(value) {
      const names =
        typeof value === 'string' && !value.startsWith('[') ? [value] : readJsonValue(value);
      if (!Array.isArray(names)) {
        throw createValueError('error.notList', value);
      }
      return names.map((name) => convertToText(name).trim()).filter(Boolean);
    },
    formatValue: (stored) => [stored].flat().map(convertToText).join(', ') || '…',
  },
);

export const DECIMAL_COUNT_PARAM = makeOptional(
  defineNumberParam({ min: 0, max: 15, isInteger: true, labelKey: 'data.decimalCount' }),
);
