import { round } from 'es-toolkit';
import { splitFileName } from '../../files/user-path';
import { UserError } from '../../i18n/user-error';
import { formatDateTime } from '../../macro/values/date-time';
import { createTable } from '../../macro/values/table';
import { defineAction } from '../define-action';
import { defineBooleanParam, defineNumberParam, defineSecretParam, makeOptional } from '../params';
import { definePathOutput, MAX_DOCUMENT_BYTES, OUTPUT_PARAMS } from './file-params';
import {
  loadPdfToolkit,
  OPTIONAL_PAGES_PARAM,
  PDF_PARAM,
  readPdf,
  selectPages,
} from './pdf-editing';

const POINTS_PER_INCH = 72;
const MILLIMETERS_PER_POINT = 25.4 / POINTS_PER_INCH;
const MAX_PIXEL_COUNT = 25_000_000;
const IMAGE_FORMATS: Record<string, string> = { png: 'png', jpg: 'jpeg', jpeg: 'jpeg' };
const PASSWORD_PARAM = makeOptional(
  defineSecretParam({ isAdvanced: true, labelKey: 'documents.param.password' }),
);
const MOCK_FIELD = { name: 'Surname', type: 'text', value: 'Kovalenko', options: [] };

export const pdfReadingActions = [
  defineAction({
    type: 'readPdfText',
    icon: 'file-text',
    params: {
      path: PDF_PARAM,
      pages: OPTIONAL_PAGES_PARAM,
      password: PASSWORD_PARAM,
      isEmptyAllowed: defineBooleanParam({ isAdvanced: true }),
    },
    effects: ['fileReader'],
    output: { type: 'text', defaultName: 'pdfText', mock: 'Invoice 42' },
    example: { path: 'report.pdf' },
    async executeStep({ path, isEmptyAllowed, ...options }, { fileReader, clock }) {
      const bytes = await fileReader.readBytes(path, MAX_DOCUMENT_BYTES);
      const { extractPageTexts } = await import('../../documents/pdf-text');
      const pageTexts = await extractPageTexts(bytes, options, () => clock.yieldControl());
      const text = pageTexts.join('\n\n').trim();
      if (text === '' && !isEmptyAllowed) {
        throw new UserError('documents.error.noText');
      }
      return text;
    },
  }),
  defineAction({
    type: 'getPdfInfo',
    icon: 'info',
    params: { path: PDF_PARAM, password: PASSWORD_PARAM },
    effects: ['fileReader'],
    output: {
      type: 'json',
      defaultName: 'pdf',
      mock: {
        pageCount: 3,
        title: 'Report',
        author: 'Olena',
        subject: '',
        keywords: '',
        createdAt: '2026-06-30T18:05:00+02:00',
        widthMm: 210,
        heightMm: 297,
      },
    },
    example: { path: 'report.pdf' },
    async executeStep({ path, password = '' }, { fileReader, clock }) {
      const document = await readPdf(fileReader, path, password);
      const [width, height] = (await loadPdfToolkit()).getVisibleSize(document.getPage(0));
      const createdAtMs = document.getCreationDate()?.getTime();
      return {
        pageCount: document.getPageCount(),
        title: document.getTitle() ?? '',
        author: document.getAuthor() ?? '',
        subject: document.getSubject() ?? '',
        keywords: document.getKeywords() ?? '',
        createdAt: createdAtMs ? formatDateTime(createdAtMs, clock.getTimeZone()) : '',
        widthMm: round(width * MILLIMETERS_PER_POINT),
        heightMm: round(height * MILLIMETERS_PER_POINT),
      };
    },
  }),
  defineAction({
    type: 'readPdfForm',
    icon: 'list-checks',
    params: { path: PDF_PARAM, password: PASSWORD_PARAM },
    effects: ['fileReader'],
    output: { type: 'table', defaultName: 'fields', mock: [MOCK_FIELD] },
    suggestedNextTypes: ['fillPdfForm'],
    example: { path: 'form.pdf' },
    async executeStep({ path, password = '' }, { fileReader }) {
      const document = await readPdf(fileReader, path, password);
      return createTable(
        Object.keys(MOCK_FIELD),
        (await loadPdfToolkit()).readFormFields(document),
      );
    },
  }),
  defineAction({
    type: 'renderPdfPage',
    icon: 'file-image',
    params: {
      path: PDF_PARAM,
      pageNumber: defineNumberParam({ defaultValue: 1, min: 1, isInteger: true }),
      ...OUTPUT_PARAMS,
      dotsPerInch: defineNumberParam({ defaultValue: 150, min: 36, max: 600, isAdvanced: true }),
    },
    effects: ['fileWriter', 'pdfEngine'],
    output: definePathOutput('page.png'),
    example: { path: 'report.pdf', outputPath: 'page.png' },
    async executeStep(params, { fileWriter, pdfEngine }) {
      const { path, pageNumber, outputPath, ifExists, dotsPerInch } = params;
      const format = IMAGE_FORMATS[splitFileName(outputPath).extension.toLowerCase()];
      if (!format) {
        throw new UserError('documents.error.imageExtension');
      }
      const [page] = selectPages(await readPdf(fileWriter, path), String(pageNumber));
      const { width, height } = page!.getCropBox();
      if (width * height * (dotsPerInch / POINTS_PER_INCH) ** 2 > MAX_PIXEL_COUNT) {
        throw new UserError('documents.error.imageTooLarge');
      }
      const imagePath = await fileWriter.createTemporaryPath(format);
      await fileWriter.withLocalPath(path, (pdfPath) =>
        pdfEngine.renderPage({ pdfPath, pageIndex: pageNumber - 1, dotsPerInch, imagePath }),
      );
      return fileWriter.commitFile(imagePath, outputPath, ifExists);
    },
  }),
  defineAction({
    type: 'previewPdf',
    icon: 'eye',
    params: { path: PDF_PARAM },
    effects: ['fileReader', 'pdfViewer'],
    permissions: ['notifications'],
    example: { path: 'report.pdf' },
    async executeStep({ path }, { fileReader, pdfViewer }) {
      await fileReader.getFileInfo(path);
      await pdfViewer.showPreview(path);
    },
  }),
];
