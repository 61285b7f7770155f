/**
 * Resolves packages to the builds that Metro bundles.
 *
 * @jest-environment-options {"customExportConditions": ["react-native"]}
 */
jest.mock('./specs/NativeRandom', () => ({
  getRandomBase64: (byteCount) => Buffer.alloc(byteCount, 0xff).toString('base64'),
}));

beforeAll(async () => {
  for (const name of ['TextDecoder', 'structuredClone', 'crypto']) {
    delete globalThis[name];
  }
  delete Intl.PluralRules;
  delete Intl.Locale;
  await import('./polyfills');
});

test.each([
  ['en', 1, 'one'],
  ['de', 2, 'other'],
  ['es', 1, 'one'],
  ['fr', 0, 'one'],
  ['it', 0, 'other'],
  ['pl', 22, 'few'],
  ['ru', 21, 'one'],
  ['uk', 5, 'many'],
])('the plural category in %s of %i is %s', (language, count, expectedCategory) => {
  expect(new Intl.PluralRules(language).select(count)).toBe(expectedCategory);
});

test.each([
  ['utf-8', [0xd1, 0x97]],
  ['windows-1251', [0xbf]],
])('TextDecoder decodes %s', (encoding, bytes) => {
  expect(new TextDecoder(encoding).decode(Uint8Array.from(bytes))).toBe('ї');
});

test('structuredClone copies nested values', () => {
  const original = { rows: [{ price: 1 }] };

  structuredClone(original).rows[0].price = 2;

  expect(original.rows[0].price).toBe(1);
});

test('getRandomValues fills every byte of its view and no other', () => {
  const words = new Uint16Array(4);

  crypto.getRandomValues(words.subarray(1, 3));

  expect([...words]).toEqual([0, 0xffff, 0xffff, 0]);
});
