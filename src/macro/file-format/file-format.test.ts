import { LIMITS } from '../limits';
import { buildFileName } from './file-name';
import { parseMacroFile } from './parse-macro-file';
import { REMOVED_SECRET, removeSecretsFromText } from './secret-patterns';

const buildFile = (steps, macroFields = {}, fileFields = {}) =>
  JSON.stringify(
    { schemaVersion: 1, macros: [{ name: 'A', graph: { steps }, ...macroFields }], ...fileFields },
    null,
    2,
  );
const buildStep = (id, nextIds = [], fields = {}) => ({
  id,
  actionType: 'writeLog',
  nextIds,
  ...fields,
});
const VALID_FILE = buildFile([buildStep('a', ['b']), buildStep('b')]);

describe('parseMacroFile', () => {
  test('omitted fields get their defaults', () => {
    expect(parseMacroFile(VALID_FILE, 0).macros[0]).toMatchObject({
      icon: 'workflow',
      triggers: [],
      graph: {
        entryStepId: 'a',
        steps: [{ params: {}, branch: 'none', disabled: false, order: 0 }, { order: 1 }],
      },
    });
  });

  test('a byte order mark and CRLF line ends change nothing', () => {
    const windowsFile = `\uFEFF${VALID_FILE.replaceAll('\n', '\r\n')}`;
    expect(parseMacroFile(windowsFile, 0)).toEqual(parseMacroFile(VALID_FILE, 0));
  });

  test('an icon that this version lacks falls back to the default', () => {
    expect(parseMacroFile(buildFile([], { icon: 'constructor' }), 0).macros[0].icon).toBe(
      'workflow',
    );
  });

  test.each([
    ['an empty file', ' \n', 'is empty'],
    ['other text', 'name,age', 'not valid JSON'],
    ['other JSON', '[1]', 'not a Tapwren macro file'],
    ['a truncated file', VALID_FILE.slice(0, -30), 'cut off'],
    ['an oversized file', 'я'.repeat(LIMITS.importFileBytes / 2 + 1), 'limit of 20 MB'],
    ['a missing version', buildFile([], {}, { schemaVersion: undefined }), 'no schema version'],
    ['a version in text', buildFile([], {}, { schemaVersion: '1' }), 'not a whole number'],
    ['a newer version', buildFile([], {}, { schemaVersion: 2 }), 'newer Tapwren'],
    ['no macros', buildFile([], {}, { macros: [] }), 'holds no macros'],
    ['a long name', buildFile([], { name: 'x'.repeat(81) }), '1 to 80 characters'],
    ['a step without a type', buildFile([{ id: 'a' }]), 'macros[0].graph.steps[0].actionType'],
    ['a cycle', buildFile([buildStep('a', ['b']), buildStep('b', ['a'])]), 'form a cycle'],
    ['a dangling id', buildFile([buildStep('a', ['z'])]), '“z”, which does not exist'],
    ['a repeated step id', buildFile([buildStep('a'), buildStep('a')]), 'Two steps have the id'],
    [
      'a reserved global',
      buildFile([], {}, { globals: [{ name: 'loop', value: 1 }] }),
      'globals[0].name',
    ],
    ['deep nesting', `${'['.repeat(1000)}${']'.repeat(1000)}`, 'nested deeper'],
    ['an infinite number', '{"schemaVersion": 1e999}', 'too large to store'],
  ])('%s is refused with its own message', (_defect, text, message) => {
    expect(() => parseMacroFile(text, 0)).toThrow(message);
  });
});

test.each([
  ['Alarm 07:30', 'Alarm 07-30.json'],
  ['../a\\b?', '-a-b-.json'],
  ['CON', '_CON.json'],
  ['nul.old', '_nul.old.json'],
  ['...', '_.json'],
  ['Будильник ', 'Будильник.json'],
])('the title %j gives the file name %j', (title, expectedName) => {
  expect(buildFileName(title, '.json')).toBe(expectedName);
});

describe('removeSecretsFromText', () => {
  test.each([
    'https://ann:hunter2@example.com/a',
    'https://example.com/?q=1&access_token=hunter2&page=2',
    'https://example.com/?key=hunter2',
    'https://example.com/cb#id_token=hunter2',
    'user=ann&password=hunter2',
    '{"user": "ann", "clientSecret": "hunter2"}',
    "const API_KEY = 'hunter2';",
    'curl -H "Authorization: Bearer hunter2" example.com',
    'Accept: text/plain\nX-Api-Key: hunter2',
    'curl -u ann:hunter2 example.com',
    'export TOKEN=hunter2',
    'mysql --password=hunter2',
    'https://hooks.slack.com/services/T000/B000/hunter2',
    `https://api.telegram.org/bot123456789:AAhunter2${'x'.repeat(26)}/getMe`,
  ])('the credential in %j is replaced', (text) => {
    expect(removeSecretsFromText(text)).not.toContain('hunter2');
    expect(removeSecretsFromText(text)).toContain(REMOVED_SECRET);
  });

  test.each([
    'https://example.com/?token={{secret.token}}&keyword=tea&author=ann',
    'https://{{user}}:{{secret.password}}@example.com/@ann',
    'Authorization: Bearer {{secret.token}}',
    'const token = readToken();\nconst options = {\n  token: token,\n};',
    'curl -H "Authorization: Bearer $TOKEN" example.com',
    'Your PIN: {{code}} is valid for an hour',
    '{"maxTokens": "5", "key": "colour"}',
  ])('%j is kept', (text) => {
    expect(removeSecretsFromText(text)).toBe(text);
  });
});
