import { spawnSync } from 'node:child_process';
import fc from 'fast-check';
import { findSystemShell } from '../../dev/stand-ins/shell/shell-host';
import { compileScriptTemplate } from './script-template';
import { quoteShellArgument } from './shell-quoting';

const shell = findSystemShell();
const testOnMksh = shell === 'mksh' ? test : test.skip;

/** Each § in template takes the next value. */
function renderScript(template, ...values) {
  return compileScriptTemplate(template.split('§'))(values);
}

function runScript(script) {
  return spawnSync(shell, ['-c', script], { encoding: 'utf8' }).stdout;
}

const FRAGMENTS = [
  ...`'"\\$\`;&|<>*?#~!(){}[] \t\na`,
  '$(echo x)',
  '${PATH}',
  'EOF',
  '\nEOF\n',
  'я😀',
];
const valueArbitrary = fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 10 });

function checkTemplate(template, getExpected) {
  fc.assert(
    fc.property(fc.array(valueArbitrary, { minLength: 12, maxLength: 12 }), (values) => {
      const script = values.map((value) => renderScript(template, value)).join('\n');
      expect(runScript(script)).toBe(values.map(getExpected).join(''));
    }),
    { seed: 7, numRuns: 3 },
  );
}

test('a quoted argument reaches the program unchanged', () => {
  fc.assert(
    fc.property(fc.array(valueArbitrary, { minLength: 20 }), (values) => {
      const output = runScript(`printf '<%s>' ${values.map(quoteShellArgument).join(' ')}`);
      expect(output).toBe(values.map((value) => `<${value}>`).join(''));
    }),
    { seed: 7, numRuns: 5 },
  );
});

test.each([
  ['outside quotes', `printf '<%s>' §`, '<§>'],
  ['inside a word', `printf '<%s>' a§b`, '<a§b>'],
  ['in double quotes', `printf '<%s>' "it's §"`, "<it's §>"],
  ['in single quotes', `printf '<%s>' 'a "§'`, '<a "§>'],
  ['after a dollar sign', `printf '<%s>' "$§"`, '<$§>'],
  ['after a backslash', `printf '<%s>' "C:\\§"`, '<C:\\§>'],
  ['in a command substitution', `printf %s "$(printf '<%s>' §)"`, '<§>'],
  ['in backticks', 'x=`printf \'<%s>\' §`; printf %s "$x"', '<§>'],
  ['in a default value', `printf '<%s>' "\${missing:-§}"`, '<§>'],
  ['in a case branch', `printf %s "$(case a in a) printf '<%s>' §;; esac)"`, '<§>'],
  ['after a comment with a quote', `# don't\nprintf '<%s>' §`, '<§>'],
  ['in a here-document', `cat <<EOF\n"§' \\$a\nEOF`, `"§' $a\n`],
  ['in a quoted here-document', `cat <<'EOF'\n$a \\ §\nEOF`, '$a \\ §\n'],
  ['in an indented here-document', `cat <<-"EOF"\n\t<§>\n\tEOF`, '<§>\n'],
  ['after a here-document', `cat <<EOF\nit's\nEOF\nprintf '<%s>' §`, "it's\n<§>"],
])('a value is literal text %s', (_context, template, expected) => {
  checkTemplate(template, (value) => expected.replace('§', () => value));
});

testOnMksh.each([
  ['in ANSI-C quotes', `printf '<%s>' $'\\t§\\''`, "<\t§'>"],
  ['in a here-string', `cat <<< §`, '§\n'],
  ['in an array', `items=(§); printf '<%s>' "\${items[@]}"`, '<§>'],
])('on mksh a value is literal text %s', (_context, template, expected) => {
  checkTemplate(template, (value) => expected.replace('§', () => value));
});

test('a value in a comment is skipped', () => {
  expect(runScript(renderScript('# §\necho §', '\necho first', 'second'))).toBe('second\n');
});

const ARITHMETIC_TEMPLATES = [
  'echo $((§ + 1))',
  'echo "$(( (1 + §) * 2 ))"',
  '(( § > 1 ))',
  '[ § -gt 1 ]',
  'if test 1 -lt "§"; then :; fi',
  "[[ a = a && '§' -eq 1 ]]",
  'let x=§',
  'typeset -i x=§',
  'echo ${items[§]}',
  'items[§]=1',
  'echo ${text:§:1}',
  'shift §',
  'COLUMNS=§ ls',
  'cat <<EOF\n$((§))\nEOF',
];

test.each(ARITHMETIC_TEMPLATES)('%j requires a whole number', (template) => {
  expect(() => renderScript(template, 'a[$(id)]')).toThrow('needs a whole number');
});

test('a whole number works in arithmetic', () => {
  expect(runScript(renderScript('[ § -gt 1 ] && echo $((10 - §))', '5', '-3'))).toBe('13\n');
});

test('a command inside arithmetic takes text', () => {
  expect(runScript(renderScript('echo $(( $(printf %s § | wc -c) + 1 ))', 'a b'))).toBe('4\n');
});

test.each(['n=§; echo $((n + 1))', 'n=§; [ "$n" -gt 1 ]', 'read §', 'integer n; n=§'])(
  '%j refuses a value that would run through a subscript',
  (template) => {
    expect(() => renderScript(template, 'a[$(id)]')).toThrow('could run');
  },
);

test.each([
  'eval echo §',
  'sh -c "echo §"',
  '/system/bin/sh -ec §',
  'su -c §',
  'if true; then timeout 5 sh -c "echo §"; fi',
  'echo § | sh',
  'sh <<EOF\necho §\nEOF',
  'x=§; eval "$x"',
  'echo $(eval §)',
  'trap "rm §" EXIT',
])('%j is refused because the value would be parsed as code', (template) => {
  expect(() => renderScript(template, 'text')).toThrow('eval');
});

test.each(['sh script.sh §', 'echo sh -c §', 'sh -c "echo a"; echo §', '§/bin/tool'])(
  '%j is accepted',
  (template) => {
    expect(renderScript(template, 'text')).toContain('tapwren_value_1=text');
  },
);

test('a value cannot be the command', () => {
  expect(() => renderScript('§ argument', 'eval')).toThrow('command itself');
});

test('a null character is refused', () => {
  expect(() => renderScript('echo §', 'a\0b')).toThrow('null character');
});

test('a script past the size of an argument is refused', () => {
  expect(() => renderScript('echo §', 'я'.repeat(70_000))).toThrow('120 KB');
});

test('scanning ends on any input', () => {
  const scriptArbitrary = fc.string({ unit: fc.constantFrom(...FRAGMENTS, '§', '<<', 'case ') });
  fc.assert(
    fc.property(scriptArbitrary, (template) => {
      try {
        expect(renderScript(template, ...template.split('§').slice(1).fill('1'))).not.toContain(
          '\0',
        );
      } catch (error) {
        expect(error.key).toMatch(/^shell\.error\./);
      }
    }),
    { seed: 7, numRuns: 2000 },
  );
});
