import type { Element } from '@xmldom/xmldom';
import { findReplacements, type SearchOptions } from '../files/text-replacement';
import type { Grid } from '../formats/table-grid';
import { UserError } from '../i18n/user-error';
import type { Value, ValueObject } from '../macro/values/value';
import {
  buildEmptyDocument,
  buildImageRun,
  buildParagraph,
  buildStyles,
  buildTable,
  TWIPS_PER_POINT,
  WORD_NAMESPACE,
  type ParagraphFormat,
} from './docx-markup';
import { fillTemplate, type MissingValueMode } from './docx-template';
import {
  findAncestor,
  getParagraphText,
  isFallbackCopy,
  readParagraphs,
  replaceInParagraph,
} from './docx-text';
import type { ImageInfo } from './image-info';
import {
  listChildren,
  listDescendants,
  OfficePackage,
  parseXml,
  unzipPackage,
} from './office-package';
import type { PageSetup, TextBlock } from './text-blocks';

const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.wordprocessingml';
const DEFAULT_TEXT_WIDTH_TWIPS = 9000;

function getAttribute(element: Element | undefined, localName: string): string {
  return element?.getAttributeNS(element.namespaceURI, localName) ?? '';
}

/** A merged cell is followed by empty ones, so that columns stay aligned. */
function readTableRow(row: Element): string[] {
  return listDescendants(row, 'tc')
    .filter((cell) => findAncestor(cell, 'tr') === row)
    .flatMap((cell) => {
      const [span] = listChildren(cell, 'tcPr').flatMap((child) => listChildren(child, 'gridSpan'));
      const spanCount = Math.min(63, Number(getAttribute(span, 'val')) || 1);
      return [readParagraphs(cell).join('\n').trim(), ...Array<string>(spanCount - 1).fill('')];
    });
}

/** Edits a Word document in place. Whatever an edit does not touch is saved as it was. */
export class DocxDocument {
  private readonly partName: string;
  private readonly body: Element;

  private constructor(private readonly officePackage: OfficePackage) {
    this.partName = officePackage.getMainPartName();
    const [body] = listChildren(officePackage.openPart(this.partName), 'body');
    if (!body) {
      throw new UserError('documents.error.damaged', { format: 'DOCX' });
    }
    this.body = body;
  }

  static load(bytes: Uint8Array): DocxDocument {
    return new DocxDocument(new OfficePackage(unzipPackage(bytes, 'DOCX'), 'DOCX'));
  }

  static create(setup: PageSetup): DocxDocument {
    const officePackage = OfficePackage.createEmpty('DOCX');
    officePackage.addPart('', {
      target: 'word/document.xml',
      type: 'officeDocument',
      contentType: `${CONTENT_TYPE_PREFIX}.document.main+xml`,
      content: buildEmptyDocument(setup),
    });
    officePackage.addPart('word/document.xml', {
      target: 'styles.xml',
      type: 'styles',
      contentType: `${CONTENT_TYPE_PREFIX}.styles+xml`,
      content: buildStyles(),
    });
    return new DocxDocument(officePackage);
  }

  readText(includesHeaders: boolean): string {
    const roots = includesHeaders ? this.listTextRoots() : [this.body];
    return roots.flatMap(readParagraphs).join('\n').trim();
  }

  readTables(): Grid[] {
    return listDescendants(this.body, 'tbl')
      .filter((table) => !isFallbackCopy(table))
      .map((table) =>
        listDescendants(table, 'tr')
          .filter((row) => findAncestor(row, 'tbl') === table)
          .map(readTableRow),
      );
  }

  /** Returns the number of replacements. A match lies within one paragraph. */
  replaceText(search: SearchOptions): number {
    let replacementCount = 0;
    for (const paragraph of this.listParagraphs()) {
      const replacements = findReplacements(getParagraphText(paragraph), search).filter(
        ({ start, end }) => end > start,
      );
      replaceInParagraph(paragraph, replacements);
      replacementCount += isFallbackCopy(paragraph) ? 0 : replacements.length;
    }
    return replacementCount;
  }

  fillTemplate(values: ValueObject, ifMissing: MissingValueMode): void {
    this.listTextRoots().forEach((root) => fillTemplate(root, values, ifMissing));
  }

  appendParagraphs(blocks: TextBlock[], format: ParagraphFormat = {}): void {
    const styleIds = {
      heading1: this.findStyleId('heading 1'),
      heading2: this.findStyleId('heading 2'),
      body: undefined,
      bullet: undefined,
    };
    const paragraphs = blocks.map((block, index) =>
      buildParagraph({
        ...block,
        ...format,
        styleId: styleIds[block.style],
        startsNewPage: format.startsNewPage && index === 0,
      }),
    );
    this.appendMarkup(paragraphs.join(''));
  }

  appendTable(rows: Value[][], hasHeader: boolean): void {
    if (!rows[0]?.length) {
      throw new UserError('documents.error.emptyTable');
    }
    this.appendMarkup(buildTable(rows, hasHeader, this.getTextWidthTwips()));
  }

  /** Puts the image in place of marker, or else at the end. */
  insertImage(bytes: Uint8Array, info: ImageInfo, widthPercent: number, marker?: string): void {
    const relationshipId = this.officePackage.addPart(this.partName, {
      target: `media/image#.${info.format}`,
      type: 'image',
      contentType: `image/${info.format}`,
      content: bytes,
    });
    const drawingIds = this.listTextRoots()
      .flatMap((root) => Array.from(root.getElementsByTagNameNS('*', 'docPr')))
      .map((properties) => Number(properties.getAttribute('id')) || 0);
    const run = buildImageRun(info, {
      relationshipId,
      drawingId: Math.max(0, ...drawingIds) + 1,
      widthPoints: (this.getTextWidthTwips() / TWIPS_PER_POINT) * (widthPercent / 100),
    });
    if (marker) {
      this.replaceWithRun(marker, this.parseMarkup(run)[0]!);
    } else {
      this.appendMarkup(`<w:p>${run}</w:p>`);
    }
  }

  saveBytes(): Uint8Array {
    return this.officePackage.saveBytes();
  }

  private replaceWithRun(marker: string, run: Element): void {
    const paragraph = listDescendants(this.body, 'p').find((candidate) =>
      getParagraphText(candidate).includes(marker),
    );
    if (!paragraph) {
      throw new UserError('documents.error.noMarker', { marker });
    }
    // A temporary line break gives the marker's position an element of its own.
    const oldBreaks = listDescendants(paragraph, 'br');
    const start = getParagraphText(paragraph).indexOf(marker);
    replaceInParagraph(paragraph, [{ start, end: start + marker.length, text: '\n' }]);
    const newBreak = listDescendants(paragraph, 'br').find((child) => !oldBreaks.includes(child))!;
    newBreak.parentNode!.replaceChild(run.firstChild!, newBreak);
  }

  private listTextRoots(): Element[] {
    const openParts = (type: string): Element[] =>
      this.officePackage
        .listRelatedParts(this.partName, type)
        .map(({ name }) => this.officePackage.openPart(name));
    return [
      ...openParts('header'),
      this.body,
      ...['footnotes', 'endnotes', 'footer'].flatMap(openParts),
    ];
  }

  private listParagraphs(): Element[] {
    return this.listTextRoots().flatMap((root) => listDescendants(root, 'p'));
  }

  /** A style's id depends on Word's language, and its name does not. */
  private findStyleId(styleName: string): string | undefined {
    const style = this.officePackage
      .listRelatedParts(this.partName, 'styles')
      .flatMap(({ name }) => listChildren(this.officePackage.openPart(name), 'style'))
      .find(
        (child) => getAttribute(listChildren(child, 'name')[0], 'val').toLowerCase() === styleName,
      );
    return style && getAttribute(style, 'styleId');
  }

  private getTextWidthTwips(): number {
    const [section = this.body] = listChildren(this.body, 'sectPr');
    const [margins] = listChildren(section, 'pgMar');
    const width =
      Number(getAttribute(listChildren(section, 'pgSz')[0], 'w')) -
      Number(getAttribute(margins, 'left')) -
      Number(getAttribute(margins, 'right'));
    return width > 0 ? width : DEFAULT_TEXT_WIDTH_TWIPS;
  }

  private parseMarkup(markup: string): Element[] {
    const namespace = this.body.namespaceURI ?? WORD_NAMESPACE;
    const container = parseXml(
      `<w:body xmlns:w="${namespace}">${markup}</w:body>`,
    ).documentElement!;
    return listChildren(container).map((child) => this.body.ownerDocument!.importNode(child, true));
  }

  /** The section properties must stay the body's last child. */
  private appendMarkup(markup: string): void {
    const sections = listChildren(this.body, 'sectPr');
    [...this.parseMarkup(markup), ...sections].forEach((child) => this.body.appendChild(child));
  }
}
