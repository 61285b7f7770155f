import scopingCases from '../../test/fixtures/javascript-scoping.json';
import { adaptJavaScript } from './javascript-source';

// The Kotlin tests run each adaptedSource on Rhino and expect the same result.
test.each(Object.entries(scopingCases))('adapts %s', (_name, { source, adaptedSource }) => {
  expect(adaptJavaScript(source)).toBe(adaptedSource);
});

test('keeps every line at its number', () => {
  const source = 'for (const {\n  a,\n  b\n} of [])\n  print(a);\nmarker();';
  expect(adaptJavaScript(source).split('\n').indexOf('marker();')).toBe(5);
});

test.each([
  ['class A {}', 'Classes are not available'],
  ['const f = async () => 1', 'async and await are not available'],
  ['Math.max(...[1])', 'Use apply'],
  ['const [a, ...rest] = []', 'when unpacking'],
  ['let = = 1', 'SyntaxError: Unexpected token'],
])('refuses %s at its line', (source, message) => {
  expect(() => adaptJavaScript(`\n${source}`)).toThrow(new RegExp(`^Line 2: .*${message}`));
});
