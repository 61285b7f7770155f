import { PDF } from '@libpdf/core';
import { UserError } from '../i18n/user-error';
import { selectPageIndices } from './page-ranges';

async function openPdf(bytes: Uint8Array, password: string | undefined): Promise<PDF> {
  const pdf = await PDF.load(bytes, { credentials: password }).catch(() => undefined);
  if (pdf?.isEncrypted && !pdf.isAuthenticated) {
    throw new UserError('documents.error.pdfPassword');
  }
  if (!pdf?.getPage(0)) {
    throw new UserError('documents.error.damaged', { format: 'PDF' });
  }
  return pdf;
}

export async function extractPageTexts(
  bytes: Uint8Array,
  { pages, password }: { pages?: string; password?: string },
  yieldControl: () => Promise<void>,
): Promise<string[]> {
  const allPages = (await openPdf(bytes, password)).getPages();
  const texts: string[] = [];
  for (const index of selectPageIndices(pages, allPages.length)) {
    texts.push(allPages[index]!.extractText().text.trim());
    await yieldControl();
  }
  return texts;
}
