import { defineAction } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineColorParam,
  defineKeyValueParam,
  defineNumberParam,
  defineTextParam,
} from '../params';
import { IMAGE_PARAM, readImage, TEXT_PARAM } from './document-params';
import { OUTPUT_PARAMS, SAVE_AS_PARAMS } from './file-params';
import { editPdf, OPTIONAL_PAGES_PARAM, PDF_PARAM, PDF_RESULT, selectPages } from './pdf-editing';

const POSITIONS = [
  'topLeft',
  'top',
  'topRight',
  'center',
  'bottomLeft',
  'bottom',
  'bottomRight',
] as const;

function definePlacementParams(defaultValue: (typeof POSITIONS)[number]) {
  const margin = {
    defaultValue: 12,
    min: 0,
    isAdvanced: true,
    unitKey: 'documents.unit.millimeters',
  } as const;
  return {
    position: defineChoiceParam({
      options: POSITIONS,
      defaultValue,
      optionKeyPrefix: 'documents.position',
      labelKey: 'documents.param.position',
    }),
    pages: OPTIONAL_PAGES_PARAM,
    marginXMm: defineNumberParam({ ...margin, labelKey: 'documents.param.marginX' }),
    marginYMm: defineNumberParam({ ...margin, labelKey: 'documents.param.marginY' }),
  };
}

function definePercentParam(defaultValue: number) {
  return defineNumberParam({ defaultValue, min: 1, max: 100, unitKey: 'unit.percent' });
}

const TEXT_STYLE_PARAMS = {
  fontSize: defineNumberParam({
    defaultValue: 11,
    min: 4,
    max: 200,
    labelKey: 'documents.param.fontSize',
  }),
  color: defineColorParam({
    defaultValue: '#000000',
    isAdvanced: true,
    labelKey: 'documents.param.color',
  }),
};

export const pdfContentActions = [
  defineAction({
    type: 'addPdfText',
    icon: 'type',
    params: {
      path: PDF_PARAM,
      text: TEXT_PARAM,
      ...definePlacementParams('topLeft'),
      ...TEXT_STYLE_PARAMS,
      isBold: defineBooleanParam({ isAdvanced: true, labelKey: 'documents.param.isBold' }),
      ...SAVE_AS_PARAMS,
    },
    effects: ['fileWriter', 'pdfEngine'],
    ...PDF_RESULT,
    example: { path: 'report.pdf', text: 'Paid' },
    executeStep: (params, { fileWriter, pdfEngine, clock }) =>
      editPdf(fileWriter, params, async (document, { embedFont, stampText }) => {
        const fontBytes = await pdfEngine.loadFont(params.isBold ? 'bold' : 'regular');
        const style = { ...params, font: await embedFont(document, fontBytes) };
        for (const page of selectPages(document, params.pages)) {
          stampText(page, params.text, style, params);
          await clock.yieldControl();
        }
      }),
  }),
  defineAction({
    type: 'addPdfImage',
    icon: 'image-plus',
    params: {
      path: PDF_PARAM,
      imagePath: IMAGE_PARAM,
      widthPercent: definePercentParam(25),
      ...definePlacementParams('bottomRight'),
      opacityPercent: { ...definePercentParam(100), isAdvanced: true },
      ...SAVE_AS_PARAMS,
    },
    effects: ['fileWriter'],
    ...PDF_RESULT,
    example: { path: 'report.pdf', imagePath: 'signature.png' },
    executeStep: (params, { fileWriter }) =>
      editPdf(fileWriter, params, async (document, { embedImage, stampImage }) => {
        const image = await embedImage(document, await readImage(fileWriter, params.imagePath));
        for (const page of selectPages(document, params.pages)) {
          stampImage(page, image, { ...params, opacity: params.opacityPercent / 100 });
        }
      }),
  }),
  defineAction({
    type: 'addPdfWatermark',
    icon: 'stamp',
    params: {
      path: PDF_PARAM,
      text: defineTextParam({ labelKey: 'files.param.text' }),
      opacityPercent: definePercentParam(20),
      pages: OPTIONAL_PAGES_PARAM,
      color: TEXT_STYLE_PARAMS.color,
      isDiagonal: defineBooleanParam({ defaultValue: true, isAdvanced: true }),
      ...SAVE_AS_PARAMS,
    },
    effects: ['fileWriter', 'pdfEngine'],
    ...PDF_RESULT,
    example: { path: 'report.pdf', text: 'DRAFT' },
    executeStep: (params, { fileWriter, pdfEngine, clock }) =>
      editPdf(fileWriter, params, async (document, { embedFont, stampWatermark }) => {
        const font = await embedFont(document, await pdfEngine.loadFont('bold'));
        const style = { font, color: params.color, opacity: params.opacityPercent / 100 };
        for (const page of selectPages(document, params.pages)) {
          stampWatermark(page, params.text, style, params.isDiagonal);
          await clock.yieldControl();
        }
      }),
  }),
  defineAction({
    type: 'numberPdfPages',
    icon: 'list-ordered',
    params: {
      path: PDF_PARAM,
      showsTotal: defineBooleanParam({ defaultValue: true }),
      prefix: defineTextParam({ defaultValue: '', isAdvanced: true }),
      firstNumber: defineNumberParam({
        defaultValue: 1,
        min: 0,
        isInteger: true,
        isAdvanced: true,
      }),
      ...definePlacementParams('bottom'),
      ...TEXT_STYLE_PARAMS,
      ...SAVE_AS_PARAMS,
    },
    effects: ['fileWriter', 'pdfEngine'],
    ...PDF_RESULT,
    example: { path: 'report.pdf' },
    executeStep: (
      { prefix, firstNumber, showsTotal, ...params },
      { fileWriter, pdfEngine, clock },
    ) =>
      editPdf(fileWriter, params, async (document, { embedFont, stampText }) => {
        const font = await embedFont(document, await pdfEngine.loadFont('regular'));
        const pages = selectPages(document, params.pages);
        const suffix = showsTotal ? ` / ${firstNumber + pages.length - 1}` : '';
        for (const [index, page] of pages.entries()) {
          const text = `${prefix.trim()} ${firstNumber + index}${suffix}`.trim();
          stampText(page, text, { ...params, font }, params);
          await clock.yieldControl();
        }
      }),
  }),
  defineAction({
    type: 'fillPdfForm',
    icon: 'file-input',
    params: {
      path: PDF_PARAM,
      values: defineKeyValueParam(),
      ...OUTPUT_PARAMS,
      isFlattened: defineBooleanParam(),
    },
    effects: ['fileWriter', 'pdfEngine'],
    ...PDF_RESULT,
    example: {
      path: 'form.pdf',
      values: [{ key: 'Surname', value: 'Kovalenko' }],
      outputPath: 'filled.pdf',
    },
    executeStep: ({ values, isFlattened, ...target }, { fileWriter, pdfEngine }) =>
      editPdf(fileWriter, target, async (document, { embedFont, fillForm }) => {
        const font = await embedFont(document, await pdfEngine.loadFont('regular'));
        fillForm(document, values, { font, isFlattened });
      }),
  }),
];
