import type { Locale } from 'date-fns';

const LOCALE_LOADERS = new Map<string, () => Promise<Locale>>([
  ['en-US', async () => (await import('date-fns/locale/en-US')).enUS],
  ['de', async () => (await import('date-fns/locale/de')).de],
  ['es', async () => (await import('date-fns/locale/es')).es],
  ['fr', async () => (await import('date-fns/locale/fr')).fr],
  ['it', async () => (await import('date-fns/locale/it')).it],
  ['pl', async () => (await import('date-fns/locale/pl')).pl],
  ['ru', async () => (await import('date-fns/locale/ru')).ru],
  ['uk', async () => (await import('date-fns/locale/uk')).uk],
]);

/** Plain `en` is American. Other English regions and unknown languages get British conventions. */
export async function loadDateLocale(locale: string): Promise<Locale> {
  const loadLocale =
    LOCALE_LOADERS.get(locale === 'en' ? 'en-US' : locale) ??
    LOCALE_LOADERS.get(locale.slice(0, 2));
  return loadLocale ? loadLocale() : (await import('date-fns/locale/en-GB')).enGB;
}
