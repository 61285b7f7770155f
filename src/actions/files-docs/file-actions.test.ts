/** @jest-environment-options {"customExportConditions": ["react-native"]} */
import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import path from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { buildStep, createTestRuntime } from '../../../test/support/test-runtime';

const FILES = {
  'notes.txt': 'milk\r\n\r\nbread\r\nMilk\r\n',
  'data.json': '\uFEFF{"id": 12345678901234567890}',
  'prices.csv': '\uFEFFPrice list\r\n\r\nItem;Code;Price\r\nЧай;007;3,5\r\n',
  'ansi.txt': Buffer.from([0xd7, 0xe0, 0xe9]),
  'Reports/10.txt': 'ten',
  'Reports/2.txt': 'two',
  'Reports/Old/1.log': 'one',
  'unsafe.zip': zipSync({ 'safe.txt': strToU8('a'), '../escape.txt': strToU8('b') }),
};

let testRuntime;
const runAction = (...args) => testRuntime.runAction(...args);
const resolvePath = (name) => path.join(testRuntime.filesDirectory, name);
const readFile = (name) => fs.readFileSync(resolvePath(name), 'utf8');
const hasFile = (name) => fs.existsSync(resolvePath(name));

async function grantDocuments() {
  const grant = await testRuntime.platform.filePicker.pickDirectory();
  return testRuntime.runtime.files.grants.saveGrant(grant);
}

beforeEach(async () => {
  testRuntime = await createTestRuntime();
  fs.mkdirSync(resolvePath('Reports/Old'), { recursive: true });
  for (const [name, content] of Object.entries(FILES)) {
    fs.writeFileSync(resolvePath(name), content);
    const modifiedAtMs =
      testRuntime.clock.getEpochMs() - (name.endsWith('2.txt') ? 0 : 40 * 86_400_000);
    fs.utimesSync(resolvePath(name), modifiedAtMs / 1000, modifiedAtMs / 1000);
  }
});

test.each([
  ['readTextFile', { path: 'ansi.txt', encoding: 'windows-1251' }, 'Чай'],
  ['readFileLines', { path: 'notes.txt' }, ['milk', 'bread', 'Milk']],
  ['readFileLines', { path: 'notes.txt', startLine: -2, lineCount: 1 }, ['bread']],
  ['readJsonFile', { path: 'data.json' }, { id: '12345678901234567890' }],
  ['readBinaryFile', { path: 'Reports/2.txt' }, 'dHdv'],
  ['readCsvFile', { path: 'prices.csv' }, [{ Item: 'Чай', Code: '007', Price: 3.5 }]],
  ['hasFile', { path: 'Reports' }, true],
  ['hasFile', { path: 'Reports', kind: 'file' }, false],
  ['getFileInfo', { path: 'Reports/2.txt' }, { sizeBytes: 3, mimeType: 'text/plain' }],
  ['hashFile', { path: 'Reports/2.txt', algorithm: 'MD5' }, 'b8a9f715dbb64fd5c56e7783c6820a61'],
  ['parsePath', { path: 'a/b.tar.gz' }, { directory: 'a', baseName: 'b.tar', extension: 'gz' }],
  ['listDirectory', { path: 'Reports' }, [{ name: '2.txt' }, { name: '10.txt' }, { name: 'Old' }]],
  [
    'findFiles',
    { path: '.', namePattern: '*.LOG, *.csv' },
    [{ name: 'prices.csv' }, { name: '1.log' }],
  ],
  ['findFiles', { path: '.', content: 'BREAD' }, [{ path: 'notes.txt' }]],
  ['findFiles', { path: '.', maxAgeSeconds: 60 }, [{ path: 'Reports/2.txt' }]],
  ['getNewestFile', { path: 'Reports' }, 'Reports/2.txt'],
  ['getDirectorySize', { path: 'Reports' }, { sizeBytes: 9, fileCount: 3 }],
  ['deleteFilesByAge', { path: 'Reports' }, ['Reports/10.txt']],
  ['listZipEntries', { path: 'unsafe.zip' }, [{ name: 'safe.txt' }, { name: '../escape.txt' }]],
  ['waitForFile', { path: 'Reports', namePattern: '2.*' }, 'Reports/2.txt'],
])('%s with %j returns its result', async (actionType, params, expected) => {
  expect({ output: await runAction(actionType, params) }).toMatchObject({ output: expected });
});

test.each([
  ['writeTextFile', { path: 'New/a.txt', text: 'Привіт' }, 'New/a.txt', 'Привіт'],
  ['writeTextFile', { path: 'notes.txt', text: 'a', ifExists: 'overwrite' }, 'notes.txt', 'a'],
  ['writeTextFile', { path: 'notes.txt', text: 'a', ifExists: 'keepBoth' }, 'notes (2).txt', 'a'],
  ['appendTextFile', { path: 'Reports/2.txt', text: 'b' }, 'Reports/2.txt', 'two\nb\n'],
  [
    'replaceInFile',
    { path: 'Reports/2.txt', searchText: 'W', replacement: '$1', ignoreCase: true },
    'Reports/2.txt',
    't$1o',
  ],
  [
    'replaceInFile',
    { path: 'Reports/2.txt', isRegex: true, pattern: '(t)(w)', replacement: '$2$1' },
    'Reports/2.txt',
    'wto',
  ],
  ['writeJsonFile', { path: 'a.json', value: { a: 1 }, isIndented: false }, 'a.json', '{"a":1}\n'],
  ['writeBinaryFile', { path: 'a.bin', base64: 'data:text/plain;base64,dHdv' }, 'a.bin', 'two'],
  ['copyFile', { path: 'Reports/2.txt', directoryPath: '.' }, '2.txt', 'two'],
  ['moveFile', { path: 'Reports/Old', directoryPath: 'Archive' }, 'Archive/Old/1.log', 'one'],
  [
    'moveFile',
    { path: 'Reports/2.txt', directoryPath: 'Reports', ifExists: 'overwrite' },
    'Reports/2.txt',
    'two',
  ],
  ['renameFile', { path: 'Reports/2.txt', newName: 'b.txt' }, 'Reports/b.txt', 'two'],
  ['copyDirectory', { path: 'Reports', directoryPath: 'Copy' }, 'Copy/Old/1.log', 'one'],
  ['pickFile', {}, '.temporary/picked.txt', 'A picked file'],
  ['writeCsvFile', { path: 'a.csv', table: [{ A: '=1+1' }] }, 'a.csv', "\uFEFFA\r\n'=1+1\r\n"],
  ['appendCsvRow', { path: 'a.csv', row: { A: 1, B: 'x,y' } }, 'a.csv', '\uFEFFA,B\r\n1,"x,y"\r\n'],
  [
    'appendCsvRow',
    { path: 'prices.csv', row: { Price: 1.5, Item: 'Tea' } },
    'prices.csv',
    `${FILES['prices.csv']}Tea;;1,5\r\n`,
  ],
])('%s with %j writes %s', async (actionType, params, name, expected) => {
  await runAction(actionType, params);
  expect(readFile(name)).toBe(expected);
});

test.each([
  ['readTextFile', { path: 'missing.txt' }, 'doesn’t exist'],
  ['readTextFile', { path: 'ansi.txt' }, 'isn’t UTF-8 text'],
  ['readTextFile', { path: '../databases/tapwren.db' }, 'contains “..”'],
  ['readTextFile', { path: '/data/data/com.tapwren/databases/tapwren.db' }, 'no access'],
  ['readFileLines', { path: 'Reports' }, 'is a folder'],
  ['readJsonFile', { path: 'notes.txt' }, 'JSON'],
  ['readBinaryFile', { path: 'missing' }, 'doesn’t exist'],
  ['readCsvFile', { path: 'unsafe.zip' }, 'isn’t'],
  ['writeTextFile', { path: 'notes.txt', text: 'a' }, 'already exists'],
  ['writeTextFile', { path: 'a.txt', text: 'Чай', encoding: 'windows-1252' }, 'can’t hold'],
  ['appendTextFile', { path: 'Reports', text: 'a' }, 'is a folder'],
  [
    'replaceInFile',
    { path: 'notes.txt', searchText: 'tea', isMatchRequired: true },
    'wasn’t found',
  ],
  ['writeJsonFile', { path: 'data.json', value: [] }, 'already exists'],
  ['writeBinaryFile', { path: 'a.bin', base64: '!' }, 'isn’t valid Base64'],
  ['writeCsvFile', { path: 'prices.csv', table: [{ A: 1 }] }, 'already exists'],
  ['appendCsvRow', { path: 'prices.csv', row: { Cost: 1 } }, 'no column “Cost”'],
  ['copyFile', { path: 'notes.txt', directoryPath: '.' }, 'already exists'],
  ['moveFile', { path: 'Reports', directoryPath: 'Reports/Old' }, 'into itself'],
  ['renameFile', { path: 'notes.txt', newName: 'a/b' }, 'isn’t a file name'],
  ['deleteFile', { path: 'Reports' }, 'is a folder'],
  ['getFileInfo', { path: 'missing' }, 'doesn’t exist'],
  ['hashFile', { path: 'Reports' }, 'is a folder'],
  ['createTemporaryFile', { extension: 'a/b' }, 'isn’t a file name'],
  ['createDirectory', { path: 'notes.txt' }, 'not a folder'],
  ['listDirectory', { path: 'missing' }, 'doesn’t exist'],
  ['findFiles', { path: 'notes.txt' }, 'not a folder'],
  ['getNewestFile', { path: 'Reports', namePattern: '*.pdf' }, 'no matching file'],
  ['copyDirectory', { path: '.', directoryPath: 'Copy' }, 'into itself'],
  ['deleteDirectory', { path: 'Reports' }, 'isn’t empty'],
  ['deleteDirectory', { path: '.', deletesContents: true }, 'top-level folder'],
  ['deleteFilesByAge', { path: 'missing' }, 'doesn’t exist'],
  ['getDirectorySize', { path: 'missing' }, 'doesn’t exist'],
  ['createZipArchive', { paths: ['notes.txt', 'notes.txt'], outputPath: 'a.zip' }, 'both be named'],
  ['extractZipArchive', { path: 'unsafe.zip', directoryPath: 'Out' }, 'points outside'],
  ['listZipEntries', { path: 'notes.txt' }, 'isn’t a ZIP'],
  ['waitForFile', { path: 'Reports', isNewOnly: true, timeoutSeconds: 3 }, 'no file appeared'],
])('%s with %j fails with a message that names the cause', async (actionType, params, message) => {
  await expect(runAction(actionType, params)).rejects.toThrow(message);
});

test.each([
  ['deleteFile', { path: 'notes.txt' }, false],
  ['deleteDirectory', { path: 'Reports', deletesContents: true }, false],
  ['createDirectory', { path: 'a/b' }, true],
])('%s changes whether its path exists', async (actionType, params, expected) => {
  await runAction(actionType, params);
  expect(hasFile(params.path)).toBe(expected);
});

test.each([
  ['Reports/{{name}}', '../notes.txt', 'contains “..”'],
  ['Reports/{{name}}', '', 'is empty'],
  ['Reports/{{name}}/', '.', 'is empty'],
  ['{{name}}', '', 'is empty'],
  ['{{name}}/Reports', '', 'is empty'],
])('the path %s is refused when name is %j', async (template, name, message) => {
  const params = { path: template, deletesContents: true };
  await expect(runAction('deleteDirectory', params, { name })).rejects.toThrow(message);
});

test('a symbolic link cannot lead outside the files directory', async () => {
  const { root } = await testRuntime.platform.filePicker.pickDirectory();
  fs.symlinkSync(root, resolvePath('link'));
  await expect(runAction('writeTextFile', { path: 'link/a.txt' })).rejects.toThrow('leads outside');
});

test('a file over 20 MB is not read into a variable', async () => {
  fs.truncateSync(resolvePath('notes.txt'), 21 * 1024 * 1024);
  await expect(runAction('readTextFile', { path: 'notes.txt' })).rejects.toThrow('is larger than');
});

test('a file moves to a granted directory', async () => {
  const { root } = await grantDocuments();
  await runAction('moveFile', { path: 'Reports/2.txt', directoryPath: '/Documents/In' });
  expect([fs.readFileSync(`${root}/In/2.txt`, 'utf8'), hasFile('Reports/2.txt')]).toEqual([
    'two',
    false,
  ]);
});

test('a move between two paths of one file keeps the file', async () => {
  const { root } = await grantDocuments();
  await runAction('writeTextFile', { path: '/Documents/In/a.txt', text: 'kept' });
  await testRuntime.runtime.files.grants.saveGrant({ name: 'In', root: `${root}/In` });
  await runAction('moveFile', {
    path: '/Documents/In/a.txt',
    directoryPath: '/In',
    ifExists: 'overwrite',
  });
  expect(fs.readFileSync(`${root}/In/a.txt`, 'utf8')).toBe('kept');
});

test('a directory survives a ZIP round trip', async () => {
  await runAction('createZipArchive', { paths: ['Reports'], outputPath: 'a.zip' });
  await runAction('extractZipArchive', { path: 'a.zip', directoryPath: 'Out' });
  expect(readFile('Out/Reports/Old/1.log')).toBe('one');
});

test('appended text takes the encoding of the file', async () => {
  await runAction('writeTextFile', { path: 'a.txt', text: 'Чай', encoding: 'utf-16le' });
  await runAction('appendTextFile', { path: 'a.txt', text: 'Кава' });
  expect(await runAction('readTextFile', { path: 'a.txt' })).toBe('Чай\nКава\n');
});

test('concurrent runs write one CSV header and every row', async () => {
  await Promise.all([1, 2, 3].map((A) => runAction('appendCsvRow', { path: 'a.csv', row: { A } })));
  expect(readFile('a.csv').trim().split('\r\n').sort()).toEqual(['1', '2', '3', 'A']);
});

test('a temporary file holds its text', async () => {
  expect(readFile(await runAction('createTemporaryFile', { text: 'draft' }))).toBe('draft');
});

test('cancelling the picker fails the step', async () => {
  testRuntime.platform.simulatedPickerChoices.file = null;
  await expect(runAction('pickFile')).rejects.toThrow('No file was chosen');
});

test('a dry run reads a file and does not delete it', async () => {
  const steps = [
    buildStep('deleteFile', { path: 'Reports/2.txt' }),
    buildStep('readTextFile', { path: 'Reports/2.txt', outputName: 'text' }),
  ];
  expect((await testRuntime.runSteps(steps, { isDry: true })).variables.text).toBe('two');
});
