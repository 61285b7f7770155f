import {
  EncryptedPDFError,
  ParseSpeeds,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFRef,
  PDFStream,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { difference } from 'es-toolkit';
import { UserError } from '../i18n/user-error';

const INHERITED_KEYS = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];

// By default the library pauses on setTimeout, which never fires while the app is in the background.

/** An encrypted file is refused unless password is given, because saving it would drop its protection. */
export async function loadPdf(bytes: Uint8Array, password?: string): Promise<PDFDocument> {
  try {
    const document = await PDFDocument.load(bytes, {
      parseSpeed: ParseSpeeds.Fastest,
      updateMetadata: false,
      throwOnInvalidObject: true,
      password,
    });
    document.getPage(0);
    return document;
  } catch (error) {
    if (error instanceof EncryptedPDFError) {
      throw new UserError('documents.error.pdfEncrypted');
    }
    throw /password/i.test((error as Error).message)
      ? new UserError('documents.error.pdfPassword')
      : new UserError('documents.error.damaged', { format: 'PDF' });
  }
}

export function createPdf(): Promise<PDFDocument> {
  return PDFDocument.create({ updateMetadata: false });
}

export function savePdf(document: PDFDocument): Promise<Uint8Array> {
  return document.save({ objectsPerTick: Infinity, updateFieldAppearances: false });
}

function listChildObjects(object: PDFObject | undefined): PDFObject[] {
  if (object instanceof PDFStream) {
    return [object.dict];
  }
  if (object instanceof PDFDict) {
    return object.values();
  }
  return object instanceof PDFArray ? object.asArray() : [];
}

function deleteUnreachableObjects({ context }: PDFDocument): void {
  const reachable = new Set([context.trailerInfo.Root, context.trailerInfo.Info]);
  for (const object of reachable) {
    const children = object instanceof PDFRef ? [context.lookup(object)] : listChildObjects(object);
    children.forEach((child) => reachable.add(child));
  }
  for (const [reference] of context.enumerateIndirectObjects()) {
    if (!reachable.has(reference)) {
      context.delete(reference);
    }
  }
}

/** Keeps the pages in the order given. The content of the others leaves the file, not only its page list. */
export function keepPages(document: PDFDocument, pageIndices: number[]): void {
  const { context, catalog } = document;
  const pages = [...document.getPages()];
  const keptPages = pageIndices.map((index) => pages[index]!);
  const treeReference = catalog.get(PDFName.of('Pages')) as PDFRef;
  for (const { node } of keptPages) {
    for (const key of INHERITED_KEYS.map((name) => PDFName.of(name))) {
      const value = node.getInheritableAttribute(key);
      if (value) {
        node.set(key, value);
      }
    }
    node.setParent(treeReference);
  }
  catalog.Pages().set(PDFName.of('Kids'), context.obj(keptPages.map(({ ref }) => ref)));
  catalog.Pages().set(PDFName.of('Count'), context.obj(keptPages.length));
  for (const { ref, node } of difference(pages, keptPages)) {
    for (const object of [ref, ...(node.Annots()?.asArray() ?? [])]) {
      if (object instanceof PDFRef) {
        context.delete(object);
      }
    }
  }
  deleteUnreachableObjects(document);
}
