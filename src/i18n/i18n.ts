import { createInstance } from 'i18next';
import { actionTexts, texts } from './locales/en';
import type { Translate } from './translation-key';

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: texts, actions: actionTexts } },
  nsSeparator: false,
  keySeparator: false,
  // Single braces keep placeholders distinct from macro templates. Nothing renders HTML.
  interpolation: { prefix: '{', suffix: '}', escapeValue: false },
});

/** Translates outside React. Components call useTranslate, which also follows language changes. */
export const translate: Translate = (key, values) =>
  i18n.t(key, { replace: values, count: values?.count as number | undefined });
