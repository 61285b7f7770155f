import { difference, range } from 'es-toolkit';
import { getUprightSize } from '../../documents/image-info';
import { selectPageIndices } from '../../documents/page-ranges';
import { getPageDimensions, PAGE_SIZES, parseDocumentBlocks } from '../../documents/text-blocks';
import { UserError } from '../../i18n/user-error';
import { defineAction } from '../define-action';
import { defineChoiceParam, defineNumberParam, defineTextParam, makeOptional } from '../params';
import { definePathListParam } from '../params/path-params';
import { IMAGE_EXTENSIONS, NEW_DOCUMENT_PARAMS, readImage } from './document-params';
import { OUTPUT_PARAMS, SAVE_AS_PARAMS } from './file-params';
import {
  editPdf,
  loadPdfToolkit,
  OPTIONAL_PAGES_PARAM,
  PAGES_PARAM,
  PDF_PARAM,
  PDF_RESULT,
  readPdf,
  selectPages,
} from './pdf-editing';

const PROPERTY_PARAM = makeOptional(defineTextParam());
const ROTATION_DEGREES = { right: 90, left: 270, upsideDown: 180 };

export const pdfCreationActions = [
  defineAction({
    type: 'createPdf',
    icon: 'file-plus',
    params: {
      ...NEW_DOCUMENT_PARAMS,
      fontSize: defineNumberParam({
        defaultValue: 11,
        min: 4,
        max: 96,
        isAdvanced: true,
        labelKey: 'documents.param.fontSize',
      }),
    },
    effects: ['fileWriter', 'pdfEngine'],
    ...PDF_RESULT,
    example: { path: 'report.pdf', title: 'Report', text: 'All is well.' },
    async executeStep(params, { fileWriter, pdfEngine, clock }) {
      const { createPdf, embedFont, layOutText, savePdf } = await loadPdfToolkit();
      const document = await createPdf();
      const regularFont = await embedFont(document, await pdfEngine.loadFont('regular'));
      const blocks = parseDocumentBlocks(params);
      const boldFont = blocks.some(({ style }) => style.startsWith('heading'))
        ? await embedFont(document, await pdfEngine.loadFont('bold'))
        : regularFont;
      const options = { ...params, regularFont, boldFont };
      await layOutText(document, blocks, options, () => clock.yieldControl());
      document.setTitle(params.title);
      document.setCreationDate(new Date(clock.getEpochMs()));
      return fileWriter.writeBytes(params.path, await savePdf(document), params.ifExists);
    },
  }),
  defineAction({
    type: 'convertImagesToPdf',
    icon: 'images',
    params: {
      paths: definePathListParam({ extensions: IMAGE_EXTENSIONS }),
      ...OUTPUT_PARAMS,
      pageSize: defineChoiceParam({
        options: ['A4', 'Letter', 'A5', 'image'],
        labelKey: 'documents.param.pageSize',
      }),
      marginMm: defineNumberParam({ defaultValue: 0, min: 0, max: 50, isAdvanced: true }),
    },
    effects: ['fileWriter'],
    ...PDF_RESULT,
    example: { paths: ['scan.jpg'], outputPath: 'scan.pdf' },
    async executeStep({ paths, outputPath, ifExists, pageSize, marginMm }, { fileWriter, clock }) {
      const { createPdf, embedImage, savePdf, stampImage } = await loadPdfToolkit();
      const document = await createPdf();
      const placement = { position: 'center', marginXMm: marginMm, marginYMm: marginMm };
      for (const path of paths) {
        const image = await embedImage(document, await readImage(fileWriter, path));
        const [width, height] = getUprightSize(image.info);
        const page = document.addPage(
          pageSize === 'image'
            ? [PAGE_SIZES.A4[0], (PAGE_SIZES.A4[0] * height) / width]
            : getPageDimensions({ pageSize, isLandscape: width > height }),
        );
        stampImage(page, image, { ...placement, widthPercent: 100 });
        await clock.yieldControl();
      }
      return fileWriter.writeBytes(outputPath, await savePdf(document), ifExists);
    },
  }),
];

export const pdfPageActions = [
  defineAction({
    type: 'setPdfMetadata',
    icon: 'tags',
    params: {
      path: PDF_PARAM,
      title: PROPERTY_PARAM,
      author: PROPERTY_PARAM,
      subject: PROPERTY_PARAM,
      keywords: PROPERTY_PARAM,
      ...SAVE_AS_PARAMS,
    },
    effects: ['fileWriter'],
    ...PDF_RESULT,
    example: { path: 'report.pdf', title: 'June report' },
    executeStep: ({ title, author, subject, keywords, ...target }, { fileWriter }) =>
      editPdf(fileWriter, target, (document) => {
        document.setTitle(title ?? document.getTitle() ?? '');
        document.setAuthor(author ?? document.getAuthor() ?? '');
        document.setSubject(subject ?? document.getSubject() ?? '');
        document.setKeywords([keywords ?? document.getKeywords() ?? '']);
      }),
  }),
  defineAction({
    type: 'mergePdfs',
    icon: 'combine',
    params: { paths: definePathListParam({ extensions: ['pdf'] }), ...OUTPUT_PARAMS },
    effects: ['fileWriter'],
    ...PDF_RESULT,
    example: { paths: ['cover.pdf', 'report.pdf'], outputPath: 'merged.pdf' },
    executeStep: ({ paths: [path, ...otherPaths], ...output }, { fileWriter, clock }) =>
      editPdf(fileWriter, { path: path!, ...output }, async (document) => {
        for (const otherPath of otherPaths) {
          const source = await readPdf(fileWriter, otherPath);
          const pages = await document.copyPages(source, source.getPageIndices());
          pages.forEach((page) => document.addPage(page));
          await clock.yieldControl();
        }
      }),
  }),
  defineAction({
    type: 'extractPdfPages',
    icon: 'scissors',
    params: { path: PDF_PARAM, pages: PAGES_PARAM, ...OUTPUT_PARAMS },
    effects: ['fileWriter'],
    ...PDF_RESULT,
    example: { path: 'report.pdf', pages: '1', outputPath: 'cover.pdf' },
    executeStep: ({ pages, ...target }, { fileWriter }) =>
      editPdf(fileWriter, target, (document, { keepPages }) =>
        keepPages(document, selectPageIndices(pages, document.getPageCount())),
      ),
  }),
  defineAction({
    type: 'deletePdfPages',
    icon: 'file-minus',
    params: { path: PDF_PARAM, pages: PAGES_PARAM, ...SAVE_AS_PARAMS },
    effects: ['fileWriter'],
    risks: ['dataLoss'],
    ...PDF_RESULT,
    example: { path: 'report.pdf', pages: 'last' },
    executeStep: ({ pages, ...target }, { fileWriter }) =>
      editPdf(fileWriter, target, (document, { keepPages }) => {
        const pageCount = document.getPageCount();
        const keptIndices = difference(range(pageCount), selectPageIndices(pages, pageCount));
        if (keptIndices.length === 0) {
          throw new UserError('documents.error.allPages');
        }
        keepPages(document, keptIndices);
      }),
  }),
  defineAction({
    type: 'rotatePdfPages',
    icon: 'rotate-cw',
    params: {
      path: PDF_PARAM,
      direction: defineChoiceParam({ options: ['right', 'left', 'upsideDown'] }),
      pages: OPTIONAL_PAGES_PARAM,
      ...SAVE_AS_PARAMS,
    },
    effects: ['fileWriter'],
    ...PDF_RESULT,
    example: { path: 'report.pdf' },
    executeStep: ({ direction, pages, ...target }, { fileWriter }) =>
      editPdf(fileWriter, target, (document, { degrees }) => {
        for (const page of selectPages(document, pages)) {
          page.setRotation(degrees((page.getRotation().angle + ROTATION_DEGREES[direction]) % 360));
        }
      }),
  }),
];
