import { escapeUTF8 } from 'entities';
import { convertToText } from '../macro/values/conversion';
import type { Value } from '../macro/values/value';
import { getUprightSize, type ImageInfo } from './image-info';
import { RELATIONSHIP_NAMESPACE, removeInvalidXmlCharacters } from './office-package';
import { getPageDimensions, type PageSetup, type TextBlock } from './text-blocks';

export const WORD_NAMESPACE = 'http://schemas.openxmlformats.org/wordprocessingml/2006/main';
export const TWIPS_PER_POINT = 20;
const DRAWING_NAMESPACE = 'http://schemas.openxmlformats.org/drawingml/2006';
const EMUS_PER_POINT = 12_700;
const ANGLE_UNITS_PER_DEGREE = 60_000;
const MARGIN_TWIPS = 1134;

export interface ParagraphFormat {
  alignment?: 'left' | 'center' | 'right';
  isBold?: boolean;
  isItalic?: boolean;
  startsNewPage?: boolean;
}

export interface ParagraphContent extends TextBlock, ParagraphFormat {
  /** The document's own style for this kind of block. */
  styleId?: string;
}

function buildRun(text: string, properties: string): string {
  const content = escapeUTF8(removeInvalidXmlCharacters(text))
    .replace(/\t/g, '</w:t><w:tab/><w:t xml:space="preserve">')
    .replace(/\r\n?|\n/g, '</w:t><w:br/><w:t xml:space="preserve">');
  return `<w:r><w:rPr>${properties}</w:rPr><w:t xml:space="preserve">${content}</w:t></w:r>`;
}

/** Without a styleId, a heading or a bullet is formatted directly. */
export function buildParagraph(content: ParagraphContent): string {
  const { style, text, styleId, alignment = 'left' } = content;
  const halfPoints = styleId ? 0 : { heading1: 36, heading2: 28, body: 0, bullet: 0 }[style];
  const paragraphProperties = [
    styleId && `<w:pStyle w:val="${escapeUTF8(styleId)}"/>`,
    content.startsNewPage && '<w:pageBreakBefore/>',
    style === 'bullet' && '<w:ind w:left="360" w:hanging="360"/>',
    alignment !== 'left' && `<w:jc w:val="${alignment}"/>`,
  ];
  const runProperties = [
    (content.isBold || halfPoints > 0) && '<w:b/>',
    content.isItalic && '<w:i/>',
    halfPoints > 0 && `<w:sz w:val="${halfPoints}"/>`,
  ];
  const run = buildRun(
    style === 'bullet' ? `•\t${text}` : text,
    runProperties.filter(Boolean).join(''),
  );
  return `<w:p><w:pPr>${paragraphProperties.filter(Boolean).join('')}</w:pPr>${run}</w:p>`;
}

/** The paragraph after the table keeps Word from joining it to the next one. */
export function buildTable(rows: Value[][], hasHeader: boolean, widthTwips: number): string {
  const columnCount = rows[0]?.length ?? 1;
  const borders = ['top', 'left', 'bottom', 'right', 'insideH', 'insideV']
    .map((side) => `<w:${side} w:val="single" w:sz="4" w:color="999999"/>`)
    .join('');
  const grid = `<w:gridCol w:w="${Math.floor(widthTwips / columnCount)}"/>`.repeat(columnCount);
  const rowMarkups = rows.map((cells, rowIndex) => {
    const isBold = hasHeader && rowIndex === 0;
    const paragraphs = cells.map((cell) => {
      const alignment = typeof cell === 'number' ? 'right' : 'left';
      return buildParagraph({ style: 'body', text: convertToText(cell), isBold, alignment });
    });
    const properties = isBold ? '<w:trPr><w:tblHeader/></w:trPr>' : '';
    return `<w:tr>${properties}<w:tc>${paragraphs.join('</w:tc><w:tc>')}</w:tc></w:tr>`;
  });
  const padding = '<w:left w:w="100" w:type="dxa"/><w:right w:w="100" w:type="dxa"/>';
  return `<w:tbl><w:tblPr><w:tblW w:w="5000" w:type="pct"/><w:tblBorders>${borders}</w:tblBorders><w:tblCellMar>${padding}</w:tblCellMar></w:tblPr><w:tblGrid>${grid}</w:tblGrid>${rowMarkups.join('')}</w:tbl><w:p/>`;
}

export function buildImageRun(
  info: ImageInfo,
  {
    relationshipId,
    drawingId,
    widthPoints,
  }: { relationshipId: string; drawingId: number; widthPoints: number },
): string {
  const scale = (widthPoints * EMUS_PER_POINT) / getUprightSize(info)[0];
  const size = `cx="${Math.round(info.width * scale)}" cy="${Math.round(info.height * scale)}"`;
  const transform = `<a:xfrm rot="${info.rotationDegrees * ANGLE_UNITS_PER_DEGREE}"><a:off x="0" y="0"/><a:ext ${size}/></a:xfrm>`;
  const picture = `<pic:pic xmlns:pic="${DRAWING_NAMESPACE}/picture"><pic:nvPicPr><pic:cNvPr id="${drawingId}" name="Image"/><pic:cNvPicPr/></pic:nvPicPr><pic:blipFill><a:blip xmlns:r="${RELATIONSHIP_NAMESPACE}" r:embed="${relationshipId}"/><a:stretch><a:fillRect/></a:stretch></pic:blipFill><pic:spPr>${transform}<a:prstGeom prst="rect"><a:avLst/></a:prstGeom></pic:spPr></pic:pic>`;
  return `<w:r><w:drawing><wp:inline xmlns:wp="${DRAWING_NAMESPACE}/wordprocessingDrawing"><wp:extent ${size}/><wp:docPr id="${drawingId}" name="Image ${drawingId}"/><a:graphic xmlns:a="${DRAWING_NAMESPACE}/main"><a:graphicData uri="${DRAWING_NAMESPACE}/picture">${picture}</a:graphicData></a:graphic></wp:inline></w:drawing></w:r>`;
}

export function buildEmptyDocument(setup: PageSetup): string {
  const [width, height] = getPageDimensions(setup).map((points) =>
    Math.round(points * TWIPS_PER_POINT),
  );
  const orientation = setup.isLandscape ? 'landscape' : 'portrait';
  const margins = ['top', 'right', 'bottom', 'left'].map((side) => `w:${side}="${MARGIN_TWIPS}"`);
  return `<w:document xmlns:w="${WORD_NAMESPACE}"><w:body><w:sectPr><w:pgSz w:w="${width}" w:h="${height}" w:orient="${orientation}"/><w:pgMar ${margins.join(' ')} w:header="567" w:footer="567" w:gutter="0"/></w:sectPr></w:body></w:document>`;
}

export function buildStyles(): string {
  const headings = [36, 28].map(
    (halfPoints, index) =>
      `<w:style w:type="paragraph" w:styleId="Heading${index + 1}"><w:name w:val="heading ${index + 1}"/><w:basedOn w:val="Normal"/><w:pPr><w:keepNext/><w:spacing w:before="240" w:after="120"/><w:outlineLvl w:val="${index}"/></w:pPr><w:rPr><w:b/><w:sz w:val="${halfPoints}"/></w:rPr></w:style>`,
  );
  return `<w:styles xmlns:w="${WORD_NAMESPACE}"><w:style w:type="paragraph" w:default="1" w:styleId="Normal"><w:name w:val="Normal"/><w:pPr><w:spacing w:before="40" w:after="40"/></w:pPr><w:rPr><w:rFonts w:ascii="Calibri" w:hAnsi="Calibri" w:cs="Calibri"/><w:sz w:val="22"/></w:rPr></w:style>${headings.join('')}</w:styles>`;
}
