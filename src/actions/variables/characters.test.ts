/** @jest-environment-options {"customExportConditions": ["react-native"]} */
import { splitCharacters } from './characters';

const clock = { yieldControl: async () => undefined };

test('maxCount keeps whole characters from the start', async () => {
  expect(await splitCharacters('a👨‍👩‍👧bc', clock, 2)).toEqual(['a', '👨‍👩‍👧']);
});
