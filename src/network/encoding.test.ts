import fc from 'fast-check';
import { compileJsonTemplate } from '../engine/expressions/json-template';
import { EMPTY_SCOPE, extendScope } from '../engine/expressions/scope';
import { compileSegments } from '../engine/expressions/template';
import { joinUrlSegments, parseUrl } from './url';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 500 };
const anyText = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom(...'"\\/{}?#&=%+.@: \n') }),
);

const resolveUrl = (template, values) =>
  parseUrl(joinUrlSegments(compileSegments(template)(extendScope(EMPTY_SCOPE, values))));
const resolveJson = (template, values) =>
  JSON.parse(compileJsonTemplate(template)(extendScope(EMPTY_SCOPE, values)));

test('any text survives as one query value', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      expect([...resolveUrl('https://example.com/?q={{text}}&n=1', { text }).searchParams]).toEqual(
        [
          ['q', text],
          ['n', '1'],
        ],
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('any text but dots survives as one path segment', () => {
  fc.assert(
    fc.property(
      anyText.filter((text) => !/^\.+$/.test(text)),
      (text) => {
        const { pathname } = resolveUrl('{{base}}/{{text}}/end', {
          base: 'https://example.com/api',
          text,
        });
        expect(pathname.split('/').map(decodeURIComponent)).toEqual(['', 'api', text, 'end']);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['https://example.com/files/{{text}}/x', '..', 'leave the path'],
  ['https://example.com{{text}}', '.example.org', 'host name'],
  ['{{base}}{{text}}', '@example.org', 'host name'],
  ['https://{{text}}.example.com', 'example.org/', 'host name'],
  ['{{text}}', 'file:///etc/hosts', 'starts with https://'],
])('%s refuses the value %s', (template, text, expected) => {
  expect(() => resolveUrl(template, { base: 'https://example.com', text })).toThrow(expected);
});

test('a variable may be the host and port', () => {
  expect(resolveUrl('http://{{host}}/status', { host: 'printer.local:8080' }).href).toBe(
    'http://printer.local:8080/status',
  );
});

test('any text survives in JSON, inside and outside quotes', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      expect(resolveJson('{"a": "\\"{{text}}", "b": {{text}}}', { text })).toEqual({
        a: `"${text}`,
        b: text,
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('a backslash before a variable cannot end the JSON string', () => {
  expect(resolveJson('{"a": "C:\\{{text}}"}', { text: '", "b": "' })).toEqual({
    a: 'C:\\", "b": "',
  });
});
