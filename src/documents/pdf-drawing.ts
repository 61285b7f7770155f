import fontkit from '@cantoo/fontkit';
import {
  colorString,
  concatTransformationMatrix,
  degrees,
  popGraphicsState,
  pushGraphicsState,
  type PDFDocument,
  type PDFFont,
  type PDFImage,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { sumBy } from 'es-toolkit';
import { UserError } from '../i18n/user-error';
import { getUprightSize, type ImageInfo } from './image-info';

export const LINE_HEIGHT = 1.35;
const POINTS_PER_MILLIMETER = 72 / 25.4;

export interface Placement {
  /** Such as `topLeft`, `center` or `bottomRight`. */
  position: string;
  marginXMm: number;
  marginYMm: number;
}

export interface TextStyle {
  font: PDFFont;
  fontSize: number;
  color: string;
  opacity?: number;
}

export interface EmbeddedImage {
  image: PDFImage;
  info: ImageInfo;
}

type Size = [width: number, height: number];
type Matrix = [number, number, number, number, number, number];

/** Ligatures and contextual forms are off, because their glyphs do not map back to searchable text. */
export function embedFont(document: PDFDocument, fontBytes: Uint8Array): Promise<PDFFont> {
  // The two packages' declarations disagree on whether a font's OS/2 table can be null.
  document.registerFontkit(fontkit as Parameters<PDFDocument['registerFontkit']>[0]);
  return document.embedFont(fontBytes, {
    subset: true,
    features: { liga: false, calt: false, kern: false, mark: false, mkmk: false },
  });
}

/** Widths at font size 1. Shaping every word to measure it would take most of a long layout's time. */
const widthsByFont = new WeakMap<PDFFont, Map<string, number>>();

/** Throws for a character that would show as an empty box. */
function measureCharacter(character: string, font: PDFFont): number {
  const widths = widthsByFont.get(font) ?? new Map([['\n', 0]]);
  widthsByFont.set(font, widths);
  if (!widths.has(character)) {
    if (!font.getCharacterSet().includes(character.codePointAt(0)!)) {
      throw new UserError('documents.error.missingGlyph', { character });
    }
    widths.set(character, font.widthOfTextAtSize(character, 1));
  }
  return widths.get(character)!;
}

function measureText(text: string, font: PDFFont): number {
  return sumBy([...text], (character) => measureCharacter(character, font));
}

/** Returns text as it can be drawn. Throws for a character that font lacks. */
export function prepareText(text: string, font: PDFFont): string {
  const drawnText = text
    .normalize()
    .replace(/\t/g, '    ')
    .replace(/[\r\p{Cf}]/gu, '');
  measureText(drawnText, font);
  return drawnText;
}

/** Breaks at spaces, and inside a word that is wider than a line. */
export function wrapText(text: string, { font, fontSize }: TextStyle, maxWidth: number): string[] {
  const measureWidth = (piece: string): number => measureText(piece, font) * fontSize;
  return prepareText(text, font)
    .split('\n')
    .flatMap((paragraph) => {
      const lines = [''];
      let lineWidth = 0;
      for (const word of paragraph.split(/(?= )/)) {
        const wordWidth = measureWidth(word);
        for (const piece of wordWidth > maxWidth ? [...word] : [word]) {
          const width = piece === word ? wordWidth : measureWidth(piece);
          const isBreak = lineWidth > 0 && lineWidth + width > maxWidth;
          lines.push(isBreak ? piece.trimStart() : lines.pop() + piece);
          lineWidth = isBreak ? width : lineWidth + width;
        }
      }
      return lines;
    });
}

function getRotation(page: PDFPage): number {
  return ((page.getRotation().angle % 360) + 360) % 360;
}

export function getVisibleSize(page: PDFPage): Size {
  const { width, height } = page.getCropBox();
  return getRotation(page) % 180 === 0 ? [width, height] : [height, width];
}

/** Calls draw in the coordinates that a reader sees, whatever the page's rotation and crop. */
function drawUpright(page: PDFPage, draw: (pageSize: Size) => void): void {
  const { x, y, width, height } = page.getCropBox();
  const matrices: Record<number, Matrix> = {
    90: [0, 1, -1, 0, x + width, y],
    180: [-1, 0, 0, -1, x + width, y + height],
    270: [0, -1, 1, 0, x, y + height],
  };
  const matrix = matrices[getRotation(page)] ?? [1, 0, 0, 1, x, y];
  page.pushOperators(pushGraphicsState(), concatTransformationMatrix(...matrix));
  draw(getVisibleSize(page));
  page.pushOperators(popGraphicsState());
}

/** Returns the bottom left corner of a box. */
function placeBox([pageWidth, pageHeight]: Size, [width, height]: Size, placement: Placement) {
  const marginX = placement.marginXMm * POINTS_PER_MILLIMETER;
  const marginY = placement.marginYMm * POINTS_PER_MILLIMETER;
  const horizontal = /Left|Right/.exec(placement.position)?.[0] ?? '';
  const vertical = /top|bottom/.exec(placement.position)?.[0] ?? '';
  return {
    x: { Left: marginX, Right: pageWidth - width - marginX }[horizontal] ?? (pageWidth - width) / 2,
    y:
      { bottom: marginY, top: pageHeight - height - marginY }[vertical] ??
      (pageHeight - height) / 2,
  };
}

const currentFonts = new WeakMap<PDFPage, PDFFont>();

export function drawLine(
  page: PDFPage,
  text: string,
  { font, fontSize, color, opacity }: TextStyle,
  { x, y, angleDegrees = 0 }: { x: number; y: number; angleDegrees?: number },
): void {
  const rotate = degrees(angleDegrees);
  // Each setFont adds an entry to the page's resources.
  if (currentFonts.get(page) !== font) {
    page.setFont(font);
    currentFonts.set(page, font);
  }
  page.drawText(text, { x, y, size: fontSize, color: colorString(color).rgb, opacity, rotate });
}

export function stampText(
  page: PDFPage,
  text: string,
  style: TextStyle,
  placement: Placement,
): void {
  drawUpright(page, (pageSize) => {
    const maxWidth = pageSize[0] - (placement.marginXMm + 5) * POINTS_PER_MILLIMETER;
    const lines = wrapText(text, style, maxWidth);
    const lineHeight = style.fontSize * LINE_HEIGHT;
    lines.forEach((line, index) => {
      const size: Size = [
        style.font.widthOfTextAtSize(line, style.fontSize),
        lines.length * lineHeight,
      ];
      const { x, y } = placeBox(pageSize, size, placement);
      if (maxWidth < style.fontSize || y < 0 || y + size[1] > pageSize[1]) {
        throw new UserError('documents.error.doesNotFit');
      }
      drawLine(page, line, style, { x, y: y + size[1] - style.fontSize - index * lineHeight });
    });
  });
}

/** Centers one line, sized to span most of the page. */
export function stampWatermark(
  page: PDFPage,
  text: string,
  style: Omit<TextStyle, 'fontSize'>,
  isDiagonal: boolean,
): void {
  drawUpright(page, ([width, height]) => {
    const line = prepareText(text, style.font).replace(/\n/g, ' ');
    const angle = isDiagonal ? Math.atan2(height, width) : 0;
    const unitWidth = style.font.widthOfTextAtSize(line, 1);
    const fontSize = Math.min(width / 5, (0.75 * width) / Math.cos(angle) / unitWidth);
    const [halfWidth, halfHeight] = [(unitWidth * fontSize) / 2, fontSize * 0.36];
    drawLine(
      page,
      line,
      { ...style, fontSize },
      {
        x: width / 2 - halfWidth * Math.cos(angle) + halfHeight * Math.sin(angle),
        y: height / 2 - halfWidth * Math.sin(angle) - halfHeight * Math.cos(angle),
        angleDegrees: (angle * 180) / Math.PI,
      },
    );
  });
}

export async function embedImage(
  document: PDFDocument,
  { bytes, info, path }: { bytes: Uint8Array; info: ImageInfo; path: string },
): Promise<EmbeddedImage> {
  try {
    const image = await (info.format === 'png'
      ? document.embedPng(bytes)
      : document.embedJpg(bytes));
    // Releases the decoded pixels now instead of when the document is saved.
    await image.embed();
    return { image, info };
  } catch {
    throw new UserError('documents.error.notImage', { path });
  }
}

/** The image takes widthPercent of the page's width, or less when the margins leave no room for it. */
export function stampImage(
  page: PDFPage,
  { image, info }: EmbeddedImage,
  options: Placement & { widthPercent: number; opacity?: number },
): void {
  drawUpright(page, ([pageWidth, pageHeight]) => {
    const [imageWidth, imageHeight] = getUprightSize(info);
    const marginScale = POINTS_PER_MILLIMETER * (options.position === 'center' ? 2 : 1);
    const scale = Math.min(
      (pageWidth * options.widthPercent) / 100 / imageWidth,
      (pageWidth - options.marginXMm * marginScale) / imageWidth,
      (pageHeight - options.marginYMm * marginScale) / imageHeight,
    );
    if (scale <= 0) {
      throw new UserError('documents.error.doesNotFit');
    }
    const size: Size = [imageWidth * scale, imageHeight * scale];
    const { x, y } = placeBox([pageWidth, pageHeight], size, options);
    // The image turns about its own bottom left corner.
    page.drawImage(image, {
      x: info.rotationDegrees >= 180 ? x + size[0] : x,
      y: [90, 180].includes(info.rotationDegrees) ? y + size[1] : y,
      width: info.width * scale,
      height: info.height * scale,
      rotate: degrees(-info.rotationDegrees),
      opacity: options.opacity,
    });
  });
}
