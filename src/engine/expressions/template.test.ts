import fc from 'fast-check';
import { UserError } from '../../i18n/user-error';
import { EMPTY_SCOPE, extendScope } from './scope';
import { compileStoredValue, compileTemplate } from './template';

const scope = extendScope(EMPTY_SCOPE, {
  count: 2,
  digits: '5',
  name: 'Ada',
  nothing: null,
  items: ['a', 'b', 'c'],
  row: { price: 1.5, 'unit price': 3 },
  nested: '{{name}}',
});
const resolveTemplate = (template) => compileTemplate(template)(scope);

test.each([
  ['{{count + 1}}', 3],
  ['{{digits + 1}}', 6],
  ['{{0.1 + 0.2}}', 0.3],
  ['{{"No. " + count + 1}}', 'No. 21'],
  ['{{items[1]}}', 'a'],
  ['{{items[-1]}}', 'c'],
  ['{{items.length}}', 3],
  ['{{row.price}}', 1.5],
  ['{{row["unit price"]}}', 3],
  ['{{count > 1 && name == "Ada" ? "yes" : "no"}}', 'yes'],
  ['{{missing ?? row.missing ?? nothing ?? 7}}', 7],
  ['{{round(1.005, 2)}}', 1.01],
  ['{{max([1, 9], count)}}', 9],
  ['Hi {{ name }}!', 'Hi Ada!'],
  ['{"a":{"b":{{count}}}}', '{"a":{"b":2}}'],
  ['{{"{{"}}name}}', '{{name}}'],
  ['{{ unclosed', '{{ unclosed'],
])('%s resolves to %j', (template, expected) => {
  expect(resolveTemplate(template)).toEqual(expected);
});

test('a template that is one expression keeps its type', () => {
  expect(resolveTemplate('{{items}}')).toEqual(['a', 'b', 'c']);
});

test('a substituted value is not substituted again', () => {
  expect(compileStoredValue({ text: 'x {{nested}}' })(scope)).toEqual({ text: 'x {{name}}' });
});

test.each([
  ['{{missing}}', 'no variable named “missing”'],
  ['{{row.prize}}', 'The fields are: price, unit price'],
  ['{{row.constructor}}', 'no field “constructor”'],
  ['{{items[0]}}', 'Lists count from 1'],
  ['{{name + 1}}', '“Ada” is not a number'],
  ['{{count / 0}}', 'division by zero'],
  ['{{count +}}', 'not a variable or a valid formula'],
  ['{{exec(1)}}', 'no function named “exec”'],
])('%s fails with a message that names the cause', (template, expected) => {
  expect(() => resolveTemplate(template)).toThrow(expected);
});

test('any template either resolves or throws a UserError', () => {
  const token = fc.constantFrom(
    ...'{{ }} { } ( ) [ ] . , " + - * / ?? ? : ! == 1 count items row name round this __proto__'.split(
      ' ',
    ),
    ' ',
  );
  fc.assert(
    fc.property(fc.array(token, { maxLength: 12 }), (tokens) => {
      try {
        return resolveTemplate(`{{${tokens.join('')}}}`) !== undefined;
      } catch (error) {
        return error instanceof UserError;
      }
    }),
    { seed: 1, numRuns: 3000 },
  );
});
