import { readPath } from '../responses/response-path';
import { resolveTarget } from './address';
import { buildMimeMessage } from './mime';
import { renderValue } from './template';

const createScope = (values) => ({ values, timeZone: 'Europe/Kyiv' });

test.each([
  ['keeps the type of a lone placeholder', '{a}', { a: [1] }, [1]],
  ['substitutes once', 'x{a}', { a: '{b}', b: 1 }, 'x{b}'],
  ['keeps zero and false', { a: '{a}', b: '{b}' }, { a: 0, b: false }, { a: 0, b: false }],
  ['omits an unfilled object', { a: '{a}', b: { type: 'x', id: '{b}' } }, { a: 1 }, { a: 1 }],
  ['spreads an object', { a: 1, '...': '{b}' }, { b: { c: 2 } }, { a: 1, c: 2 }],
  ['maps a list', { $each: 'a', as: { to: '{$item}' } }, { a: ['x'] }, [{ to: 'x' }]],
  ['selects a branch', { $if: 'a', then: 1, else: 2 }, { a: false }, 2],
  ['writes JSON in ASCII', { $json: { a: '{a}' } }, { a: 'é' }, '{"a":"\\u00e9"}'],
  ['formats a date in the device’s zone', '{a|date}', { a: '2027-01-11T23:00:00Z' }, '2027-01-12'],
  ['multiplies without a rounding error', '{a|times:1000}', { a: 1.005 }, 1005],
])('a template %s', (_title, template, values, expected) => {
  expect(renderValue(template, createScope(values))).toEqual(expected);
});

test.each([
  ['a.0.b', 1],
  ['a.*.b', [1, 2]],
  ['a.b=2.c', 'x'],
  ['["05. price"].$first', 3],
  ['a.constructor', undefined],
])('the path %s reads %j', (path, expected) => {
  expect(readPath({ a: [{ b: 1 }, { b: 2, c: 'x' }], '05. price': { z: 3 } }, path)).toEqual(
    expected,
  );
});

describe('an address', () => {
  const resolve = (target, values) =>
    resolveTarget(
      'https://{site}.example/v1',
      target,
      createScope({ site: 'own' }),
      createScope({ site: 'own', ...values }),
    );

  test('takes its host from the connection, whatever the step says', () => {
    expect(resolve('/a', { site: 'other' }).url).toBe('https://own.example/v1/a');
  });

  test('keeps each value inside its component', () => {
    expect(resolve('/{a}/{b|path}?q={a}', { a: 'x/y?z&', b: '/c d/e' }).url).toBe(
      'https://own.example/v1/x%2Fy%3Fz%26/c%20d/e?q=x%2Fy%3Fz%26',
    );
  });

  test.each([
    ['/{a}', '..'],
    ['/{a}', ''],
    ['/{a|path}', 'b/../c'],
  ])('%s refuses "%s"', (target, a) => {
    expect(() => resolve(target, { a })).toThrow('cannot be used as an ID');
  });

  test.each([
    ['{href}', { href: 'https://own.example/upload' }, true],
    ['{href}', { href: 'https://other.example/upload' }, false],
    ['https://{site}.example/a', { site: 'other' }, false],
    ['https://files.example/a', {}, true],
  ])('%s with %j may receive credentials: %s', (target, values, expected) => {
    expect(resolve(target, values).isOwnHost).toBe(expected);
  });
});

describe('an e-mail message', () => {
  const buildMessage = (values) =>
    buildMimeMessage({ to: '{to}', subject: '{subject}', text: '{text}' }, createScope(values));

  test('encodes non-ASCII text', () => {
    expect(
      buildMessage({ to: 'Оля <o@example.com>', subject: 'é', text: 'é' }).split('\r\n'),
    ).toEqual([
      'To: =?UTF-8?B?0J7Qu9GP?= <o@example.com>',
      'Subject: =?UTF-8?B?w6k=?=',
      'MIME-Version: 1.0',
      'Content-Type: text/plain; charset=UTF-8',
      'Content-Transfer-Encoding: base64',
      '',
      'w6k=',
    ]);
  });

  test('gets no header from its subject', () => {
    expect(buildMessage({ subject: 'a\r\nBcc: x@example.com' })).not.toContain('Bcc');
  });

  test('refuses a line break in an address', () => {
    expect(() => buildMessage({ to: 'a@example.com\nBcc: x@example.com' })).toThrow(
      'not an email address',
    );
  });
});
