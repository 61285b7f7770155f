import type { PDFDocument, PDFPage } from '@cantoo/pdf-lib';
import { selectPageIndices } from '../../documents/page-ranges';
import type { FileReader } from '../../files/file-reader';
import type { FileWriter } from '../../files/file-writer';
import { defineTextParam, makeOptional } from '../params';
import { definePathParam } from '../params/path-params';
import { definePathOutput, editFile, MAX_DOCUMENT_BYTES, type EditTarget } from './file-params';

type PdfToolkit = typeof import('../../documents/pdf-toolkit');

export const PDF_PARAM = definePathParam({ extensions: ['pdf'], labelKey: 'documents.param.pdf' });
export const PAGES_PARAM = defineTextParam({
  isIdentifier: true,
  placeholder: '1-3, 7',
  suggestions: ['1', 'last', '2-last'],
  labelKey: 'documents.param.pages',
});
export const OPTIONAL_PAGES_PARAM = {
  ...makeOptional(PAGES_PARAM),
  labelKey: 'documents.param.optionalPages' as const,
};
export const PDF_RESULT = {
  output: definePathOutput('report.pdf'),
  suggestedNextTypes: ['previewPdf'],
};

export function loadPdfToolkit(): Promise<PdfToolkit> {
  return import('../../documents/pdf-toolkit');
}

export async function readPdf(
  files: FileReader,
  path: string,
  password?: string,
): Promise<PDFDocument> {
  const bytes = await files.readBytes(path, MAX_DOCUMENT_BYTES);
  return (await loadPdfToolkit()).loadPdf(bytes, password);
}

export function editPdf(
  files: FileWriter,
  target: EditTarget,
  changeDocument: (document: PDFDocument, toolkit: PdfToolkit) => void | Promise<void>,
): Promise<string> {
  return editFile(files, target, async (bytes) => {
    const toolkit = await loadPdfToolkit();
    const document = await toolkit.loadPdf(bytes);
    await changeDocument(document, toolkit);
    return toolkit.savePdf(document);
  });
}

export function selectPages(document: PDFDocument, pages: string | undefined): PDFPage[] {
  return selectPageIndices(pages, document.getPageCount()).map((index) => document.getPage(index));
}
