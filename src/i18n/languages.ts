import { i18n } from './i18n';

export const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'pl', 'ru', 'uk'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LanguagePreference = Language | 'system';

/** Each language's name for itself, which is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  pl: 'Polski',
  ru: 'Русский',
  uk: 'Українська',
};

/** A locale module is evaluated on first use. English, the fallback, is always loaded. */
export const LOCALE_LOADERS: Record<
  Language,
  () => Promise<{ texts: object; actionTexts: object }>
> = {
  en: () => import('./locales/en'),
  de: () => import('./locales/de'),
  es: () => import('./locales/es'),
  fr: () => import('./locales/fr'),
  it: () => import('./locales/it'),
  pl: () => import('./locales/pl'),
  ru: () => import('./locales/ru'),
  uk: () => import('./locales/uk'),
};

/** systemLocale is a BCP 47 tag. A language that the app lacks resolves to English. */
export function resolveLanguage(preference: LanguagePreference, systemLocale: string): Language {
  const code = preference === 'system' ? systemLocale.split('-')[0] : preference;
  return LANGUAGES.find((language) => language === code) ?? 'en';
}

export async function activateLanguage(language: Language): Promise<void> {
  if (!i18n.hasResourceBundle(language, 'translation')) {
    const { texts, actionTexts } = await LOCALE_LOADERS[language]();
    i18n.addResourceBundle(language, 'translation', texts);
    i18n.addResourceBundle(language, 'actions', actionTexts);
  }
  if (language !== i18n.language) {
    await i18n.changeLanguage(language);
  }
}
