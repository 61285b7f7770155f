import type { texts } from './locales/en';

type Texts = typeof texts;
type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

/** A flat dotted key from an English locale file. A plural key is named without its suffix. */
export type TranslationKey = WithoutPluralSuffix<keyof Texts>;
export type TranslationValues = Record<string, string | number>;
export type Translate = (key: TranslationKey, values?: TranslationValues) => string;
