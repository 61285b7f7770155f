// Reads the documents that the actions write with LibreOffice and Poppler, which must be on the PATH.
// Usage: npx tsx dev/scripts/check-documents.ts [OUTPUT_DIRECTORY]
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { createActionRunner, type ActionRunner } from './action-runner';

const directory = path.resolve(
  process.argv[2] ?? mkdtempSync(path.join(tmpdir(), 'tapwren-documents-')),
);
const TABLE = [{ Item: '=1+1', Code: '007', Price: 1.5 }];

function runProgram(program: string, ...args: string[]): string {
  return execFileSync(program, args, { cwd: directory, encoding: 'utf8' });
}

function convertFiles(format: string, ...names: string[]): void {
  const profile = `-env:UserInstallation=${pathToFileURL(path.join(directory, 'profile'))}`;
  runProgram('soffice', profile, '--headless', '--convert-to', format, ...names);
}

function checkText(name: string, ...expectedTexts: string[]): void {
  const text = name.endsWith('.pdf')
    ? runProgram('pdftotext', '-raw', name, '-')
    : readFileSync(path.join(directory, name), 'utf8');
  for (const expected of expectedTexts) {
    assert.ok(text.replace(/\s+/g, ' ').includes(expected), `${name} lacks "${expected}": ${text}`);
  }
  console.log(`ok ${name}`);
}

async function checkWorkbooks(runAction: ActionRunner): Promise<void> {
  await runAction('writeXlsxSheet', { path: 'prices.xlsx', table: TABLE });
  await runAction('writeXlsxSheet', { path: 'new.xlsx', table: TABLE, sheetName: 'Ціни' });
  convertFiles(
    'csv:Text - txt - csv (StarCalc):44,34,76,1,,0,false,true,true,false,false,-1',
    'prices.xlsx',
    'new.xlsx',
  );
  checkText('prices-Prices.csv', 'Чай,00042,3.5,30.06.2026', '=1+1,007,1.5');
  checkText('new-Ціни.csv', 'Item,Code,Price =1+1,007,1.5');
  checkText('prices-Total.csv', 'Sum 5');
}

async function checkWordDocuments(runAction: ActionRunner): Promise<void> {
  const values = {
    name: 'Оля & Co',
    items: [
      { title: 'Чай', price: 3 },
      { title: 'Jam', price: 4 },
    ],
  };
  await runAction('fillDocxTemplate', {
    path: 'template.docx',
    values,
    outputPath: 'invoice.docx',
  });
  await runAction('insertDocxImage', {
    path: 'invoice.docx',
    imagePath: 'photo.jpg',
    marker: '[photo]',
  });
  const text = '## Розділ\n- Ґанок\n- żółć';
  await runAction('createDocx', { path: 'letter.docx', title: 'Звіт', text, hasMarkers: true });
  await runAction('appendDocxTable', { path: 'letter.docx', table: TABLE });
  await runAction('appendDocxParagraph', {
    path: 'letter.docx',
    text: 'Кінець',
    alignment: 'right',
  });
  convertFiles('pdf', 'invoice.docx', 'letter.docx');
  checkText('invoice.pdf', 'Invoice for Оля & Co', 'Шановна Оля & Co, дякуємо!', 'Чай 3 Jam 4');
  checkText('letter.pdf', 'Звіт Розділ • Ґанок • żółć', '=1+1 007 1.5', 'Кінець');
  assert.match(runProgram('pdfimages', '-list', 'invoice.pdf'), /image +40 +20/);
}

async function checkPdfs(runAction: ActionRunner): Promise<void> {
  const text = `- Ґанок і żółć\n${'Съешь ещё этих мягких булок. '.repeat(20)}`;
  const target = { path: 'merged.pdf' };
  await runAction('createPdf', { path: 'created.pdf', title: 'Звіт', text, hasMarkers: true });
  await runAction('mergePdfs', { paths: ['created.pdf', 'report.pdf'], outputPath: target.path });
  await runAction('deletePdfPages', { ...target, pages: '2, 3' });
  await runAction('rotatePdfPages', { ...target, pages: 'last' });
  await runAction('addPdfText', {
    ...target,
    text: 'Сплачено',
    position: 'topRight',
    color: '#C4231A',
  });
  await runAction('addPdfImage', { ...target, imagePath: 'photo.jpg' });
  await runAction('addPdfWatermark', { ...target, text: 'КОПІЯ' });
  await runAction('numberPdfPages', target);
  await runAction('renderPdfPage', { ...target, outputPath: 'page.png' });
  checkText(target.path, 'Звіт', 'Ґанок і żółć', 'Third page', 'Сплачено', '2 / 2');
  const values = { Surname: 'Коваль', Agreed: true };
  await runAction('fillPdfForm', { path: 'report.pdf', values, outputPath: 'filled.pdf' });
  await runAction('fillPdfForm', {
    path: 'report.pdf',
    values,
    outputPath: 'flat.pdf',
    isFlattened: true,
  });
  checkText('filled.pdf', 'Коваль');
  checkText('flat.pdf', 'Коваль');
}

async function checkDocuments(): Promise<void> {
  cpSync(path.join(__dirname, '../../test/fixtures/documents'), directory, { recursive: true });
  const runAction = await createActionRunner(directory);
  await checkPdfs(runAction);
  await checkWordDocuments(runAction);
  await checkWorkbooks(runAction);
  console.log(`The documents are in ${directory}`);
}

checkDocuments().then(
  () => process.exit(0),
  (error: unknown) => {
    console.error(error);
    process.exit(1);
  },
);
