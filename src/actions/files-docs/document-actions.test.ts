/** @jest-environment-options {"customExportConditions": ["react-native"]} */
import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import path from 'node:path';
import { pick } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { createTestRuntime } from '../../../test/support/test-runtime';

// LibreOffice made these files. The password of encrypted.pdf is `wren`.
const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/fixtures/documents');
const DOCX = { path: 'template.docx' };
const XLSX = { path: 'prices.xlsx' };
const PDF = { path: 'report.pdf' };
const OUTPUT = { outputPath: 'out.pdf' };
const TEA_ROW = { Item: 'Чай', Code: '00042', Price: 3.5, Date: '2026-06-30' };
const INVOICE = {
  name: 'Оля & <Co>',
  items: [
    { title: 'Tea', price: 3 },
    { title: 'Jam', price: 4 },
  ],
};

jest.setTimeout(60_000);

let testRuntime;
const runAction = (...args) => testRuntime.runAction(...args);
const resolvePath = (name) => path.join(testRuntime.filesDirectory, name);
const readParts = (name) => unzipSync(fs.readFileSync(resolvePath(name)));
const readPdfText = (name) => runAction('readPdfText', { path: name });

beforeEach(async () => {
  testRuntime = await createTestRuntime();
  fs.cpSync(FIXTURE_DIRECTORY, testRuntime.filesDirectory, { recursive: true });
  // The signature of the container in which Office stores a password-protected file.
  fs.writeFileSync(resolvePath('locked.docx'), Buffer.from('d0cf11e0a1b11ae1', 'hex'));
});

describe('XLSX', () => {
  test('a sheet is read below its title, with dates and leading zeros', async () => {
    expect(await runAction('readXlsxSheet', XLSX)).toEqual([TEA_ROW]);
  });

  test('appended values go under their column names', async () => {
    await runAction('writeXlsxSheet', { ...XLSX, table: [{ Price: 2, Item: 'Jam' }] });
    const newRow = { Item: 'Jam', Code: '', Price: 2, Date: '' };
    expect(await runAction('readXlsxSheet', XLSX)).toEqual([TEA_ROW, newRow]);
  });

  test('an edit keeps the styles and the other sheets byte for byte', async () => {
    const readKeptParts = () =>
      pick(readParts(XLSX.path), ['xl/styles.xml', 'xl/worksheets/sheet1.xml']);
    const expected = readKeptParts();
    await runAction('writeXlsxSheet', {
      ...XLSX,
      sheetName: 'Total',
      table: [{ A: 1 }],
      mode: 'replace',
    });
    expect(readKeptParts()).toEqual(expected);
  });

  test('a formula is not read with its result from before an edit', async () => {
    await runAction('writeXlsxSheet', { ...XLSX, table: [{ Price: 2 }] });
    await expect(runAction('readXlsxSheet', { ...XLSX, sheetName: 'Total' })).rejects.toThrow(
      'formula in A2',
    );
  });

  test('an appended row goes below an uncalculated formula', async () => {
    await runAction('writeXlsxSheet', { ...XLSX, table: [{ Price: 2 }] });
    await runAction('writeXlsxSheet', { ...XLSX, sheetName: 'Total', table: [{ Sum: 7 }] });
    expect(strFromU8(readParts(XLSX.path)['xl/worksheets/sheet2.xml'])).toMatch(/SUM\(.*<c r="A3"/);
  });

  test('a value written at a cell changes only that cell', async () => {
    const position = { mode: 'atCell', startCell: 'c3', hasHeader: false };
    await runAction('writeXlsxSheet', { ...XLSX, table: [{ A: 9 }], ...position });
    expect(await runAction('readXlsxSheet', XLSX)).toEqual([{ ...TEA_ROW, Price: 9 }]);
  });

  test('formula-like text and long ids stay text in a new workbook', async () => {
    const table = [
      { Text: '=1+1', Id: '12345678901234567890', Escaped: '_x0041_ <&>', Flag: true },
    ];
    await runAction('writeXlsxSheet', { path: 'new.xlsx', table, sheetName: 'Дані' });
    expect(await runAction('readXlsxSheet', { path: 'new.xlsx' })).toEqual(table);
  });
});

describe('DOCX', () => {
  const fillInvoice = () =>
    runAction('fillDocxTemplate', { ...DOCX, values: INVOICE, outputPath: 'out.docx' });

  test('a template is filled in its header and across runs', async () => {
    const text = await runAction('readDocxText', {
      path: await fillInvoice(),
      includesHeaders: true,
    });
    expect(text).toContain('Invoice for Оля & <Co>\nШановна Оля & <Co>, дякуємо!');
  });

  test('a template row repeats for each item', async () => {
    expect(await runAction('readDocxTables', { path: await fillInvoice() })).toEqual([
      [
        { Item: 'Tea', Price: '3' },
        { Item: 'Jam', Price: '4' },
      ],
    ]);
  });

  test('text after a replacement keeps its format', async () => {
    await runAction('replaceDocxText', { ...DOCX, searchText: 'name', replacement: 'x' });
    const xml = strFromU8(readParts(DOCX.path)['word/document.xml']);
    expect(xml).toMatch(/<w:b\/>.{0,40}<w:t [^>]*>}}, дякуємо/);
  });

  test('a new document holds its title, text and appended paragraph', async () => {
    await runAction('createDocx', { path: 'a.docx', title: 'Звіт', text: 'a\t<b>' });
    await runAction('appendDocxParagraph', { path: 'a.docx', text: 'End', style: 'heading2' });
    expect(await runAction('readDocxText', { path: 'a.docx' })).toBe('Звіт\na\t<b>\nEnd');
  });

  test('an appended table is read back', async () => {
    const table = [{ A: 'Чай', B: 'two\nlines' }];
    await runAction('appendDocxTable', { ...DOCX, table });
    expect(await runAction('readDocxTables', { ...DOCX, tableNumber: 2 })).toEqual(table);
  });

  test('an image takes the place of its marker', async () => {
    await runAction('insertDocxImage', { ...DOCX, imagePath: 'photo.jpg', marker: '[photo]' });
    const xml = strFromU8(readParts(DOCX.path)['word/document.xml']);
    expect(xml).toMatch(/Signed <\/w:t><w:drawing>.*<\/w:drawing><w:t [^>]*> here/);
  });
});

describe('PDF', () => {
  test.each([
    [
      'createPdf',
      { path: 'a.pdf', title: 'Звіт', text: 'Ґанок żółć 1-2' },
      /^Звіт\nҐанок żółć 1-2$/,
    ],
    ['mergePdfs', { paths: [PDF.path, PDF.path], ...OUTPUT }, /Third page\s+First page/],
    ['extractPdfPages', { ...PDF, pages: 'last, 2', ...OUTPUT }, /^Third page\s+Second page$/],
    ['deletePdfPages', { ...PDF, pages: '1-2' }, /^Third page$/],
    [
      'addPdfText',
      { ...PDF, text: 'Сплачено', position: 'bottom', pages: '2' },
      /Second page\nСплачено/,
    ],
    ['addPdfWatermark', { ...PDF, text: 'КОПІЯ', isDiagonal: false }, /Third page\nКОПІЯ/],
    ['numberPdfPages', { ...PDF, pages: '2-' }, /Third page\n2 \/ 2$/],
  ])('%s gives the expected text', async (actionType, params, expected) => {
    expect(await readPdfText(await runAction(actionType, params))).toMatch(expected);
  });

  test.each([
    ['createPdf', { path: 'a.pdf', text: 'word '.repeat(1500) }, { pageCount: 2 }],
    [
      'convertImagesToPdf',
      { paths: ['photo.jpg', 'logo.png'], ...OUTPUT },
      { pageCount: 2, widthMm: 297 },
    ],
    ['setPdfMetadata', { ...PDF, title: 'Звіт' }, { title: 'Звіт', pageCount: 3 }],
  ])('%s gives the expected details', async (actionType, params, expected) => {
    const outputPath = await runAction(actionType, params);
    expect(await runAction('getPdfInfo', { path: outputPath })).toMatchObject(expected);
  });

  test('rotation swaps the width and the height', async () => {
    const { heightMm } = await runAction('getPdfInfo', PDF);
    await runAction('rotatePdfPages', PDF);
    expect((await runAction('getPdfInfo', PDF)).widthMm).toBe(heightMm);
  });

  test('an added image is embedded', async () => {
    await runAction('addPdfImage', { ...PDF, imagePath: 'photo.jpg' });
    expect(
      fs.readFileSync(resolvePath(PDF.path)).includes(fs.readFileSync(resolvePath('photo.jpg'))),
    ).toBe(true);
  });

  test('the content of a deleted page leaves the file', async () => {
    await runAction('convertImagesToPdf', { paths: ['photo.jpg', 'logo.png'], ...OUTPUT });
    await runAction('deletePdfPages', { path: 'out.pdf', pages: '1' });
    expect(
      fs.readFileSync(resolvePath('out.pdf')).includes(fs.readFileSync(resolvePath('photo.jpg'))),
    ).toBe(false);
  });

  test('a filled form is read back', async () => {
    await runAction('fillPdfForm', {
      ...PDF,
      values: { Surname: 'Коваль', Agreed: 'yes' },
      ...OUTPUT,
    });
    expect(await runAction('readPdfForm', { path: 'out.pdf' })).toMatchObject([
      { name: 'Surname', value: 'Коваль' },
      { name: 'Agreed', value: true },
    ]);
  });

  test('an encrypted file is read with its password', async () => {
    expect(await runAction('readPdfText', { path: 'encrypted.pdf', password: 'wren' })).toContain(
      'Шановна',
    );
  });

  test('writing text uses no timer, which would stall in the background', async () => {
    const timerSpy = jest.spyOn(globalThis, 'setTimeout');
    await runAction('numberPdfPages', PDF);
    expect(timerSpy).not.toHaveBeenCalled();
    timerSpy.mockRestore();
  });

  test('the page that the platform renders is saved', async () => {
    testRuntime.platform.pdf.renderPage = async ({ pageIndex, imagePath }) =>
      fs.writeFileSync(imagePath, `index ${pageIndex}`);
    await runAction('renderPdfPage', { ...PDF, pageNumber: 2, outputPath: 'page.png' });
    expect(fs.readFileSync(resolvePath('page.png'), 'utf8')).toBe('index 1');
  });

  test('a preview in the foreground asks the navigator for the file', async () => {
    await runAction('previewPdf', PDF);
    expect(testRuntime.runtime.files.previewRequest.getState()).toEqual(PDF);
  });
});

test.each([
  ['readXlsxSheet', { ...XLSX, sheetName: 'June' }, 'Its sheets are: Prices, Total'],
  ['readXlsxSheet', PDF, 'damaged'],
  ['writeXlsxSheet', { ...XLSX, table: [{ Cost: 1 }] }, 'no column “Cost”'],
  ['writeXlsxSheet', { ...DOCX, table: [{ A: 1 }] }, 'damaged'],
  ['createDocx', { ...DOCX, text: 'a' }, 'already exists'],
  ['readDocxText', { path: 'locked.docx' }, 'password'],
  ['readDocxText', XLSX, 'damaged'],
  ['replaceDocxText', { ...DOCX, searchText: 'absent', isMatchRequired: true }, 'wasn’t found'],
  ['fillDocxTemplate', { ...DOCX, outputPath: 'out.docx' }, 'placeholder “name”'],
  ['appendDocxParagraph', { ...PDF, text: 'a' }, 'damaged'],
  ['appendDocxTable', { ...DOCX, table: [] }, 'is empty'],
  ['readDocxTables', { ...DOCX, tableNumber: 2 }, 'no table with that number'],
  ['insertDocxImage', { ...DOCX, imagePath: 'logo.png', marker: 'absent' }, 'doesn’t contain'],
  ['createPdf', { path: 'a.pdf', text: '漢' }, 'can’t show “漢”'],
  ['convertImagesToPdf', { paths: [PDF.path], ...OUTPUT }, 'isn’t a PNG or JPEG'],
  ['readPdfText', { path: 'encrypted.pdf' }, 'needs its password'],
  ['readPdfText', DOCX, 'damaged'],
  ['getPdfInfo', { path: 'encrypted.pdf' }, 'needs its password'],
  ['setPdfMetadata', { path: 'encrypted.pdf', title: 'a' }, 'is encrypted'],
  ['mergePdfs', { paths: [PDF.path, 'logo.png'], ...OUTPUT }, 'damaged'],
  ['extractPdfPages', { ...PDF, pages: '4', ...OUTPUT }, 'no page 4'],
  ['deletePdfPages', { ...PDF, pages: '1-' }, 'every page'],
  ['rotatePdfPages', { ...PDF, pages: 'first' }, 'isn’t a list of pages'],
  ['addPdfText', { ...PDF, text: 'a', marginYMm: 400 }, 'doesn’t fit'],
  ['addPdfImage', { ...PDF, imagePath: DOCX.path }, 'isn’t a PNG or JPEG'],
  ['addPdfWatermark', { path: 'encrypted.pdf', text: 'a' }, 'is encrypted'],
  ['numberPdfPages', XLSX, 'damaged'],
  ['readPdfForm', XLSX, 'damaged'],
  ['fillPdfForm', { ...PDF, values: { Age: 1 }, ...OUTPUT }, 'Its fields are: Surname, Agreed'],
  ['renderPdfPage', { ...PDF, outputPath: 'page.gif' }, '.png or .jpg'],
  ['previewPdf', { path: 'missing.pdf' }, 'doesn’t exist'],
])('%s with %j fails with a message that names the cause', async (actionType, params, message) => {
  await expect(runAction(actionType, params)).rejects.toThrow(message);
});
