import type { DocxDocument } from '../../documents/docx-document';
import { parseDocumentBlocks, parseTextBlocks } from '../../documents/text-blocks';
import type { FileReader } from '../../files/file-reader';
import type { FileWriter } from '../../files/file-writer';
import { convertGridToTable, convertTableToGrid } from '../../formats/table-grid';
import { UserError } from '../../i18n/user-error';
import { defineAction } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineKeyValueParam,
  defineNumberParam,
  defineTableParam,
  defineTextParam,
  makeOptional,
} from '../params';
import { definePathParam } from '../params/path-params';
import { IMAGE_PARAM, NEW_DOCUMENT_PARAMS, readImage, TEXT_PARAM } from './document-params';
import {
  definePathOutput,
  editFile,
  MAX_DOCUMENT_BYTES,
  OUTPUT_PARAMS,
  SAVE_AS_PARAMS,
  SEARCH_PARAMS,
  type EditTarget,
} from './file-params';

const DOCX_PARAM = definePathParam({ extensions: ['docx'], labelKey: 'documents.param.document' });
const DOCX_OUTPUT = definePathOutput('letter.docx');
const EXAMPLE_TABLE = [{ Item: 'Tea', Price: '3.50' }];

async function loadDocxClass(): Promise<typeof DocxDocument> {
  return (await import('../../documents/docx-document')).DocxDocument;
}

async function readDocx(files: FileReader, path: string): Promise<DocxDocument> {
  return (await loadDocxClass()).load(await files.readBytes(path, MAX_DOCUMENT_BYTES));
}

function editDocx(
  files: FileWriter,
  target: EditTarget,
  changeDocument: (document: DocxDocument) => void,
): Promise<string> {
  return editFile(files, target, async (bytes) => {
    const document = (await loadDocxClass()).load(bytes);
    changeDocument(document);
    return document.saveBytes();
  });
}

export const docxActions = [
  defineAction({
    type: 'createDocx',
    icon: 'file-plus',
    params: NEW_DOCUMENT_PARAMS,
    effects: ['fileWriter'],
    output: DOCX_OUTPUT,
    suggestedNextTypes: ['appendDocxTable', 'appendDocxParagraph', 'insertDocxImage'],
    example: { path: 'letter.docx', text: 'Dear Olena,' },
    async executeStep(params, { fileWriter }) {
      const document = (await loadDocxClass()).create(params);
      document.appendParagraphs(parseDocumentBlocks(params));
      return fileWriter.writeBytes(params.path, document.saveBytes(), params.ifExists);
    },
  }),
  defineAction({
    type: 'readDocxText',
    icon: 'file-text',
    params: { path: DOCX_PARAM, includesHeaders: defineBooleanParam() },
    effects: ['fileReader'],
    output: { type: 'text', defaultName: 'documentText', mock: 'Dear Olena,' },
    example: { path: 'letter.docx' },
    executeStep: async ({ path, includesHeaders }, { fileReader }) =>
      (await readDocx(fileReader, path)).readText(includesHeaders),
  }),
  defineAction({
    type: 'replaceDocxText',
    icon: 'replace',
    params: { path: DOCX_PARAM, ...SEARCH_PARAMS, ...SAVE_AS_PARAMS },
    effects: ['fileWriter'],
    output: { type: 'number', defaultName: 'replacementCount', mock: 1 },
    example: { path: 'letter.docx', searchText: 'Olena', replacement: 'Marta' },
    getSentenceVariant: ({ isRegex }) => (isRegex === true ? 'pattern' : undefined),
    async executeStep(params, { fileWriter }) {
      let replacementCount = 0;
      await editDocx(fileWriter, params, (document) => {
        replacementCount = document.replaceText(params);
        if (replacementCount === 0 && params.isMatchRequired) {
          throw new UserError('files.error.noMatch', { path: params.path });
        }
      });
      return replacementCount;
    },
  }),
  defineAction({
    type: 'fillDocxTemplate',
    icon: 'file-input',
    params: {
      path: DOCX_PARAM,
      values: defineKeyValueParam(),
      ...OUTPUT_PARAMS,
      ifMissing: defineChoiceParam({ options: ['fail', 'empty', 'keep'], isAdvanced: true }),
    },
    effects: ['fileWriter'],
    output: DOCX_OUTPUT,
    example: {
      path: 'template.docx',
      values: [{ key: 'name', value: 'Olena' }],
      outputPath: 'letter.docx',
    },
    executeStep: ({ values, ifMissing, ...target }, { fileWriter }) =>
      editDocx(fileWriter, target, (document) =>
        document.fillTemplate(Object.fromEntries(values), ifMissing),
      ),
  }),
  defineAction({
    type: 'appendDocxParagraph',
    icon: 'pilcrow',
    params: {
      path: DOCX_PARAM,
      text: TEXT_PARAM,
      style: defineChoiceParam({ options: ['body', 'heading1', 'heading2', 'bullet'] }),
      alignment: defineChoiceParam({ options: ['left', 'center', 'right'], isAdvanced: true }),
      isBold: defineBooleanParam({ isAdvanced: true, labelKey: 'documents.param.isBold' }),
      isItalic: defineBooleanParam({ isAdvanced: true }),
      startsNewPage: defineBooleanParam({ isAdvanced: true }),
      ...SAVE_AS_PARAMS,
    },
    effects: ['fileWriter'],
    output: DOCX_OUTPUT,
    example: { path: 'letter.docx', text: 'Kind regards' },
    executeStep({ text, style, ...params }, { fileWriter }) {
      const blocks = parseTextBlocks(text, false).map((block) => ({ ...block, style }));
      return editDocx(fileWriter, params, (document) => document.appendParagraphs(blocks, params));
    },
  }),
  defineAction({
    type: 'appendDocxTable',
    icon: 'table',
    params: {
      path: DOCX_PARAM,
      table: defineTableParam({ labelKey: 'files.param.table' }),
      hasHeader: defineBooleanParam({ defaultValue: true }),
      ...SAVE_AS_PARAMS,
    },
    effects: ['fileWriter'],
    output: DOCX_OUTPUT,
    example: { path: 'letter.docx', table: EXAMPLE_TABLE },
    executeStep: ({ table, hasHeader, ...target }, { fileWriter }) =>
      editDocx(fileWriter, target, (document) =>
        document.appendTable(convertTableToGrid(table).slice(hasHeader ? 0 : 1), hasHeader),
      ),
  }),
  defineAction({
    type: 'readDocxTables',
    icon: 'table',
    params: {
      path: DOCX_PARAM,
      tableNumber: makeOptional(defineNumberParam({ min: 1, isInteger: true })),
      hasHeader: defineBooleanParam({ defaultValue: true, labelKey: 'csv.hasHeader' }),
    },
    effects: ['fileReader'],
    output: { type: 'list', defaultName: 'tables', mock: [EXAMPLE_TABLE] },
    example: { path: 'letter.docx' },
    async executeStep({ path, tableNumber, hasHeader }, { fileReader }) {
      const grids = (await readDocx(fileReader, path)).readTables();
      const tables = grids.map((grid) => convertGridToTable(grid, { hasHeader }));
      const result = tableNumber === undefined ? tables : tables[tableNumber - 1];
      if (!result) {
        throw new UserError('documents.error.noTable', { tableCount: tables.length });
      }
      return result;
    },
  }),
  defineAction({
    type: 'insertDocxImage',
    icon: 'image-plus',
    params: {
      path: DOCX_PARAM,
      imagePath: IMAGE_PARAM,
      marker: makeOptional(defineTextParam({ placeholder: '[photo]' })),
      widthPercent: defineNumberParam({
        defaultValue: 50,
        min: 1,
        max: 100,
        unitKey: 'unit.percent',
      }),
      ...SAVE_AS_PARAMS,
    },
    effects: ['fileWriter'],
    output: DOCX_OUTPUT,
    example: { path: 'letter.docx', imagePath: 'logo.png' },
    async executeStep({ imagePath, marker, widthPercent, ...target }, { fileWriter }) {
      const { bytes, info } = await readImage(fileWriter, imagePath);
      return editDocx(fileWriter, target, (document) =>
        document.insertImage(bytes, info, widthPercent, marker),
      );
    },
  }),
];
