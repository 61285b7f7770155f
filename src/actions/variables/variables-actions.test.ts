/** @jest-environment-options {"customExportConditions": ["react-native"]} */
import { buildStep, createTestRuntime } from '../../../test/support/test-runtime';
import { variablesActions } from '.';

let app;
beforeAll(async () => {
  app = await createTestRuntime();
});

const TABLE = [
  { name: 'Tea', price: 4 },
  { name: 'Coffee', price: 9 },
];
const LIST = ['milk', 'eggs', 'bread'];
const BERLIN = { timeZone: 'Europe/Berlin' };
const INPUTS = {
  list: LIST,
  table: TABLE,
  greeting: 'Hi',
  formula: '1+1',
  amount: '$1',
  name: "x' || @.price > 0 || 'y",
};
const getExample = (type) => variablesActions.find((action) => action.type === type).example;
const runExample = (type, params) =>
  app.runAction(type, { ...getExample(type), ...params }, INPUTS);
const containing = (fields) => expect.objectContaining(fields);

// Each row overrides parameters of the action's example.
test.each([
  ['hasVariable', {}, true],
  ['convertValue', {}, 42],
  ['getValueType', { value: TABLE }, 'table'],
  ['mapValue', {}, 'Germany'],
  ['mapValue', { value: 'FR' }, 'Unknown'],
  ['coalesceValues', { candidates: [{ value: '{{absent}}' }, { value: 0 }] }, 0],
  ['splitText', {}, LIST],
  ['joinText', {}, 'milk, eggs'],
  ['replaceText', { replacement: '$&' }, 'Hello $&'],
  ['sliceText', { text: 'a👨‍👩‍👧b', startPosition: 2, endPosition: -2 }, '👨‍👩‍👧'],
  ['trimText', { text: '--a-', characters: '-' }, 'a'],
  ['padText', {}, '007'],
  ['truncateText', { areWordsKept: true }, 'Hello…'],
  ['changeTextCase', { text: 'привет мир' }, 'Привет Мир'],
  ['normalizeText', {}, 'Cafe au lait'],
  ['transliterateText', { text: 'Юрій Гринь', alphabet: 'ukrainian' }, 'Yurii Hryn'],
  ['slugifyText', {}, 'weekly-report-marz'],
  ['extractTextBetween', {}, '482913'],
  ['extractNumbers', { text: '-3 of 1,200.5, code 007, 10-20' }, [-3, 1200.5, '007', 10, 20]],
  ['extractNumbers', { text: '11.01.27 *1234 paid 1 250,50', isAmountsOnly: true }, [1250.5]],
  ['extractUrls', { text: '(see https://a.org/x_(y)).' }, ['https://a.org/x_(y)']],
  ['extractEmails', {}, ['anna@example.com']],
  ['extractPhoneNumbers', { text: 'On 2027-03-14 call +1 (202) 555-0143' }, ['+12025550143']],
  ['getTextLength', { text: 'a👍🏽' }, 2],
  ['findTextIndex', {}, 7],
  ['countTextOccurrences', {}, 2],
  ['getTextLine', {}, 'Total: 12.50'],
  ['compareTextSimilarity', {}, 0.875],
  ['diffText', {}, containing({ summary: '- Price: 12\n+ Price: 9' })],
  ['generateRandomText', { characterSets: ['digits'] }, expect.stringMatching(/^\d{16}$/)],
  ['testRegex', { text: `${'a'.repeat(60)}!`, pattern: '^(a+)+$' }, false],
  ['matchRegex', {}, { text: 'Order 4821', groups: ['4821'], named: { id: '4821' } }],
  ['matchAllRegex', {}, ['4821', '4822']],
  ['replaceRegex', { replacement: '$1 {{amount}}' }, 'Order 4821 $1'],
  ['splitByRegex', {}, LIST],
  ['calculateExpression', {}, 42],
  ['parseNumber', { text: '12,583', locale: 'en' }, 12583],
  ['parseNumber', {}, 1234.56],
  ['parseNumber', { text: '1\u202F234,5', locale: 'fr' }, 1234.5],
  ['parseNumber', { text: '-$5.25' }, -5.25],
  ['formatNumber', {}, '€1,234.50'],
  ['roundNumber', { number: 1.005 }, 1.01],
  ['clampNumber', {}, 100],
  ['scaleNumber', {}, 102],
  ['generateRandomNumber', { min: 5.5, max: 6.5 }, 6],
  ['calculateStatistics', {}, containing({ sum: 18, median: 5 })],
  ['formatFileSize', {}, '1.5 MB'],
  ['convertNumberBase', {}, 'FF'],
  ['convertUnit', {}, 3.11],
  ['convertUnit', { number: 100, sourceUnit: 'celsius', targetUnit: 'fahrenheit' }, 212],
  ['calculateDistance', {}, expect.closeTo(877.5, 0)],
  ['getCurrentDate', { timeZone: 'Asia/Tokyo' }, expect.stringMatching(/^\d{4}-.*\+09:00$/)],
  ['formatDate', { locale: 'de' }, '14. März 2027'],
  ['formatDate', { style: 'custom', pattern: 'DD.MM.YYYY' }, '14.03.2027'],
  ['parseDate', BERLIN, '2027-03-14T09:30:00+01:00'],
  ['parseDate', { text: '14 марта 2027', locale: 'ru', ...BERLIN }, '2027-03-14T00:00:00+01:00'],
  ['parseDate', { text: 'Sun, 14 Mar 2027 9:30 PM -0500', ...BERLIN }, '2027-03-15T03:30:00+01:00'],
  ['parseDate', { text: '01/02/27', pattern: 'dd/MM/yy', ...BERLIN }, '2027-02-01T00:00:00+01:00'],
  ['formatRelativeDate', { baseDate: '2027-03-11 09:30' }, 'in 3 days'],
  ['convertTimeZone', BERLIN, '2027-03-14T17:30:00+09:00'],
  ['convertUnixTime', BERLIN, '2027-01-15T09:00:00+01:00'],
  ['addToDate', { amount: 15, ...BERLIN }, '2027-03-29T00:00:00+02:00'],
  ['getDateDifference', {}, 7],
  ['getDateParts', {}, containing({ weekday: 7, week: 10, hour: 9 })],
  ['truncateDate', { boundary: 'end', ...BERLIN }, '2027-03-31T23:59:59+02:00'],
  ['getNextOccurrence', { date: '2027-03-14', ...BERLIN }, '2027-03-15T09:00:00+01:00'],
  [
    'getSunTimes',
    { date: '2027-03-14', ...BERLIN },
    containing({ sunrise: expect.stringContaining('03-14T06:2'), isDaylight: false }),
  ],
  ['parseDuration', {}, 5400],
  ['parseDuration', { text: 'P1DT2M' }, 86_520],
  ['formatDuration', {}, '1 hour 30 minutes'],
  ['createList', {}, LIST],
  ['createNumberRange', { start: 0, end: 0.3, increment: 0.1 }, [0, 0.1, 0.2, 0.3]],
  ['getListItem', { position: -1 }, 'bread'],
  ['popListItem', {}, 'bread'],
  ['getListLength', {}, 3],
  ['hasListItem', {}, true],
  ['findListIndex', {}, 2],
  ['pickRandomItem', {}, expect.stringMatching(/milk|eggs|bread/)],
  ['shuffleList', {}, expect.arrayContaining(LIST)],
  ['filterList', {}, [15, 23]],
  ['sortList', { list: ['b10', '', 'B2', '10', 9] }, [9, '10', 'B2', 'b10', '']],
  ['mapList', {}, ['1. milk', '2. eggs', '3. bread']],
  ['sliceList', {}, ['milk', 'eggs']],
  ['reverseList', {}, ['bread', 'eggs', 'milk']],
  ['deduplicateList', { list: [7, '7', '007'] }, [7, '007']],
  ['concatenateLists', {}, LIST],
  ['flattenList', {}, LIST],
  ['compareLists', {}, containing({ added: ['bread'], removed: ['milk'] })],
  ['chunkList', {}, [['milk', 'eggs'], ['bread']]],
  [
    'countListValues',
    {},
    [
      { value: 'milk', count: 2 },
      { value: 'eggs', count: 1 },
    ],
  ],
  ['createTable', { rows: [{ name: 'Tea' }] }, [{ name: 'Tea', price: '' }]],
  ['findTableRow', {}, TABLE[1]],
  ['getTableRow', {}, TABLE[1]],
  ['getTableCell', {}, 9],
  ['getTableColumn', {}, [4, 9]],
  ['getTableSize', {}, 2],
  ['filterTable', {}, [TABLE[1]]],
  ['sortTable', {}, [TABLE[1], TABLE[0]]],
  ['groupTable', { columnNames: [] }, [{ total: 13 }]],
  [
    'joinTables',
    {},
    [
      { ...TABLE[0], stock: 12 },
      { ...TABLE[1], stock: '' },
    ],
  ],
  ['appendTable', {}, [...TABLE, { name: 'Juice', price: 3 }]],
  ['deduplicateTable', { table: [...TABLE, TABLE[0]] }, TABLE],
  [
    'addTableColumn',
    {},
    [
      { ...TABLE[0], gross: 4.8 },
      { ...TABLE[1], gross: 10.8 },
    ],
  ],
  ['selectTableColumns', {}, [{ name: 'Tea' }, { name: 'Coffee' }]],
  ['renameTableColumn', { table: [TABLE[0]] }, [{ product: 'Tea', price: 4 }]],
  ['transposeTable', {}, [{ name: 'price', Tea: 4, Coffee: 9 }]],
  ['formatTable', { table: [{ a: 'x|y' }] }, '| a |\n| --- |\n| x\\|y |'],
  ['parseJson', { text: '\uFEFF{"id":12345678901234567890,}' }, { id: '12345678901234567890' }],
  ['parseJson', { text: '```json\n[1]\n```' }, [1]],
  ['getJsonValue', {}, 'Tea'],
  ['setJsonValue', { json: {}, path: 'a[1].b' }, { a: [{ b: 'paid' }] }],
  ['deleteJsonValue', { path: 'order' }, {}],
  ['formatJson', { value: [1], indentSize: 0 }, '[1]'],
  ['queryJsonPath', {}, ['Tea']],
  ['queryJsonPath', { query: "$..items[?@.name == '{{name}}']" }, []],
  ['getJsonKeys', {}, ['order']],
  ['mergeJson', { json: { order: { id: 1 } } }, { order: { id: 1, status: 'paid' } }],
  ['validateJson', {}, true],
  [
    'validateJson',
    {
      json: [1],
      schema: {
        $id: 'https://example.com/list',
        items: { $ref: 'item' },
        $defs: { item: { $id: 'item', type: 'string' } },
      },
    },
    false,
  ],
  [
    'validateJson',
    { json: [`${'a'.repeat(60)}!`], schema: { items: { pattern: '^(a+)+$' } } },
    false,
  ],
  [
    'parseCsv',
    { text: '\uFEFFsep=;\r\nReport\r\n\r\nid;sum\r\n007;1.234,5\r\n;\r\n' },
    [{ id: '007', sum: 1234.5 }],
  ],
  ['parseCsv', { text: 'sum\n1,5\n2,5' }, [{ sum: 1.5 }, { sum: 2.5 }]],
  ['formatCsv', { table: [{ a: '=1+1', b: -5 }] }, "a,b\r\n'=1+1,-5"],
  ['parseXml', {}, { order: { _id: '4821', item: ['Tea'] } }],
  [
    'formatXml',
    { json: { a: { _id: '"', 'b c': '<' } }, isIndented: false, hasDeclaration: false },
    '<a id="&quot;"><b_c>&lt;</b_c></a>',
  ],
  [
    'parseYaml',
    { text: 'zip: 01067\nid: 12345678901234567890' },
    { zip: '01067', id: '12345678901234567890' },
  ],
  ['formatYaml', { json: { a: 'no' } }, 'a: "no"\n'],
  ['convertMarkdownToHtml', { text: '<b> [a](javascript:x)' }, '<p>&lt;b&gt; <a href="">a</a></p>'],
  ['encodeText', {}, 'SGVsbG8='],
  ['decodeText', {}, 'Hello'],
  ['hashText', { algorithm: 'MD5' }, '8b1a9953c4611296a827abf8c47804d7'],
  [
    'computeHmac',
    { text: 'what do ya want for nothing?', key: 'Jefe' },
    expect.stringMatching(/^5bdcc146bf60754e/),
  ],
  ['generateUuid', {}, expect.stringMatching(/^[\da-f-]{36}$/)],
  ['generateTotp', { seed: 'JBSW Y3DP EHPK 3PXP' }, expect.stringMatching(/^\d{6}$/)],
  ['decodeJwt', {}, containing({ payload: { sub: '4821' } })],
])('%s with %j gives its result', async (type, params, expected) => {
  expect(await runExample(type, params)).toEqual(expected);
});

test.each([
  ['toggleVariable', 'isQuiet', true],
  ['appendToVariable', 'report', 'Done'],
  ['deleteVariable', 'greeting', undefined],
  ['addListItem', 'list', [...LIST, 'butter']],
  ['setListItem', 'list', ['oat milk', 'eggs', 'bread']],
  ['removeListItem', 'list', ['eggs', 'bread']],
  ['addTableRow', 'table', [...TABLE, { name: 'Juice', price: 3 }]],
  ['updateTableRows', 'table', [TABLE[0], { name: 'Coffee', price: 8 }]],
  ['deleteTableRows', 'table', [TABLE[0]]],
  ['setTableCell', 'table', [{ name: 'Tea', price: 5 }, TABLE[1]]],
])('%s changes the variable %s', async (type, name, expected) => {
  const { variables } = await app.runSteps([buildStep(type, getExample(type))], { inputs: INPUTS });
  expect(variables[name]).toEqual(expected);
});

const ALIAS_BOMB = [
  'a0: &a0 [x]',
  ...Array.from(
    { length: 12 },
    (_item, level) => `a${level + 1}: &a${level + 1} [${`*a${level},`.repeat(9)}]`,
  ),
].join('\n');
const SAME_KEY_ROWS = Array.from({ length: 2000 }, () => ({ name: 'Tea' }));

test.each([
  ['padText', { length: 1e9 }, 'limit of 20 MB'],
  ['createNumberRange', { end: 1e9 }, 'up to 1000000'],
  ['joinTables', { table: SAME_KEY_ROWS, otherTable: SAME_KEY_ROWS }, 'limit of 20 MB'],
  ['parseYaml', { text: ALIAS_BOMB }, 'repeats too much'],
  ['calculateExpression', { expression: '{{formula}} * 2' }, 'not a number'],
  ['parseNumber', { text: '3 of 5' }, 'more than one'],
  ['parseDate', { text: '01/02/2027' }, 'day or with the month'],
  ['parseDate', { text: '31.02.2027' }, 'not a date'],
  ['parseCsv', { text: 'a;b\nx;1,234' }, 'thousands separator'],
  ['parseCsv', { text: 'a,b\n"x,1' }, 'Row 2'],
  ['parseXml', { text: '<a><b></a>' }, 'line 1'],
  ['parseJson', { text: '<html>' }, 'web page'],
  ['queryJsonPath', { query: '$[?match(@, "a")]' }, 'match()'],
  ['matchRegex', { text: 'none' }, 'not found'],
  ['getListItem', { position: 0 }, 'count from 1'],
  ['setListItem', { variableName: 'greeting' }, 'not hold a list'],
  ['sortTable', { columnName: 'cost' }, 'name, price'],
  ['renameTableColumn', { newName: 'price' }, 'Two columns'],
  ['getJsonValue', { path: 'x' }, 'no field'],
  ['convertUnit', { targetUnit: 'kg' }, 'same kind'],
  ['convertTimeZone', { targetTimeZone: 'Mars' }, 'not a time zone'],
  ['parseDuration', { text: '2 months' }, 'not a duration'],
  ['decodeText', { text: '!' }, 'not valid Base64'],
  ['generateTotp', { seed: '1!' }, 'setup key'],
  ['decodeJwt', { token: 'x' }, 'not a JWT'],
])('%s refuses bad input (case %#)', async (type, params, message) => {
  await expect(runExample(type, params)).rejects.toThrow(message);
});

test('a sort that merges several runs orders every item', async () => {
  const numbers = Array.from({ length: 3001 }, (_item, index) => index);
  expect(
    await app.runAction('sortList', { list: numbers.map((number) => (number * 7) % 3001) }),
  ).toEqual(numbers);
});

test('a stopwatch measures the time between its start and its reading', async () => {
  const { variables } = await app.runSteps([
    buildStep('startStopwatch'),
    buildStep('waitForDuration', { durationSeconds: 2 }),
    buildStep('readStopwatch', { outputName: 'seconds' }),
  ]);
  expect(variables.seconds).toBe(2);
});

test('encrypted text opens only with its passphrase', async () => {
  const text = await app.runAction('encryptText', { text: 'Привет', passphrase: 'correct horse' });
  expect(
    await app.runAction('decryptText', {
      text,
      passphrase: 'correct horse',
      isHiddenFromLog: false,
    }),
  ).toBe('Привет');
  await expect(app.runAction('decryptText', { text, passphrase: 'other horse' })).rejects.toThrow(
    'passphrase is wrong',
  );
});
