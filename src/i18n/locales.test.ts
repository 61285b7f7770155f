import { readdirSync, readFileSync } from 'node:fs';
import { flattenObject } from 'es-toolkit';
import { createTestRuntime } from '../../test/support/test-runtime';
import { translate } from './i18n';
import { activateLanguage, LANGUAGES, LOCALE_LOADERS, resolveLanguage } from './languages';

const RESOURCES_DIRECTORY = 'android/app/src/main/res';
const PLURAL_SUFFIX_PATTERN = /_(one|few|many|other)$/;
const OPENING_QUOTATION_MARKS = { de: '„', es: '“', fr: '«', it: '“', pl: '„', ru: '«', uk: '«' };

async function loadTexts(language) {
  const { texts, actionTexts } = await LOCALE_LOADERS[language]();
  return { ...texts, ...flattenObject(actionTexts) };
}

/** A plural form may spell its count out, so `{count}` is ignored there. */
function listPlaceholders(key, text) {
  const placeholders = new Set(text.match(/\{\w+\}/g));
  return [...placeholders]
    .filter((name) => name !== '{count}' || !PLURAL_SUFFIX_PATTERN.test(key))
    .sort()
    .join();
}

function listAndroidStringNames(directoryName) {
  const directory = `${RESOURCES_DIRECTORY}/${directoryName}`;
  const xml = readdirSync(directory)
    .map((fileName) => readFileSync(`${directory}/${fileName}`, 'utf8'))
    .join('');
  return [...xml.matchAll(/<(?:string|plurals) name="(?!app_name)(\w+)">/g)]
    .map(([, name]) => name)
    .sort();
}

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  test('has exactly the English keys, with its own plural forms', async () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const englishTexts = await loadTexts('en');
    const expectedKeys = Object.keys(englishTexts).flatMap((key) =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
        : [key],
    );
    expect(Object.keys(await loadTexts(language)).sort()).toEqual(
      [...new Set(expectedKeys)].sort(),
    );
  });

  test('keeps every placeholder', async () => {
    const englishTexts = await loadTexts('en');
    const changedKeys = Object.entries(await loadTexts(language)).filter(([key, text]) => {
      const englishKeys = ['_one', '_other'].map((suffix) =>
        key.replace(PLURAL_SUFFIX_PATTERN, suffix),
      );
      return englishKeys.every(
        (englishKey) =>
          listPlaceholders(key, englishTexts[englishKey] ?? '') !== listPlaceholders(key, text),
      );
    });
    expect(changedKeys).toEqual([]);
  });

  test('opens every quotation with its own mark', async () => {
    const openingMarks = JSON.stringify(await loadTexts(language)).match(/(?<=[\s"(])[«„“]/g);
    expect([...new Set(openingMarks)]).toEqual([OPENING_QUOTATION_MARKS[language]]);
  });

  test('has every Android string resource', () => {
    expect(listAndroidStringNames(`values-${language}`)).toEqual(listAndroidStringNames('values'));
  });
});

describe('choosing a language', () => {
  afterEach(() => activateLanguage('en'));

  test.each([
    ['system', 'uk-UA', 'uk'],
    ['system', 'ja-JP', 'en'],
    ['de', 'fr-FR', 'de'],
  ])('the setting %s on a phone set to %s gives %s', (preference, systemLocale, expected) => {
    expect(resolveLanguage(preference, systemLocale)).toBe(expected);
  });

  test('a stored language applies from the start', async () => {
    const storage = {
      getItem: async (key) => (key === 'settings' ? '{"language":"de"}' : null),
      setItem: async () => undefined,
    };
    await createTestRuntime({ storage });
    expect(translate('common.cancel')).toBe('Abbrechen');
  });

  test('Russian selects among three plural forms', async () => {
    await activateLanguage('ru');
    const nouns = [1, 3, 5, 21].map((count) =>
      translate('param.itemCount', { count }).replace(/\d+/, ''),
    );
    expect([new Set(nouns).size, nouns[3]]).toEqual([3, nouns[0]]);
  });
});
