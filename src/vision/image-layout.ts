import type { Size } from '../platform/automation';
import type { Drawing, RectangleLayer, TextLayer } from '../platform/vision';
import { createDrawing, createImageLayer, scaleSize, type SizedImage } from './drawings';

const LINE_HEIGHT = 1.25;
/** Above the average advance of a bold glyph, so that a wrapped line stays inside the image. */
const GLYPH_WIDTH = 0.62;

export const FLIPS = ['none', 'horizontal', 'vertical'] as const;

export const TEXT_POSITIONS = [
  'bottomLeft',
  'bottomCenter',
  'bottomRight',
  'center',
  'topLeft',
  'topCenter',
  'topRight',
] as const;

/** Flips, then rotates clockwise, on a canvas that holds the whole result. */
export function drawRotation(
  image: SizedImage,
  degrees: number,
  flip: (typeof FLIPS)[number],
): Drawing {
  // Rounded, so that quarter turns move whole pixels.
  const [cosine, sine] = [Math.cos, Math.sin].map((evaluate) =>
    Number(evaluate((degrees * Math.PI) / 180).toFixed(9)),
  ) as [number, number];
  const signX = flip === 'horizontal' ? -1 : 1;
  const signY = flip === 'vertical' ? -1 : 1;
  const [a, b, c, d] = [cosine * signX, sine * signX, -sine * signY, cosine * signY];
  const width = Math.ceil(Math.abs(a) * image.width + Math.abs(c) * image.height);
  const height = Math.ceil(Math.abs(b) * image.width + Math.abs(d) * image.height);
  const offsetX = (width - a * image.width - c * image.height) / 2;
  const offsetY = (height - b * image.width - d * image.height) / 2;
  return createDrawing(
    { width, height },
    { images: [{ ...createImageLayer(image), transform: [a, b, c, d, offsetX, offsetY] }] },
  );
}

/** With matchesSize, each image is scaled to the narrowest one across the direction. */
export function drawStitch(
  images: SizedImage[],
  isVertical: boolean,
  gap: number,
  matchesSize: boolean,
): Drawing {
  const [along, across] = isVertical
    ? (['height', 'width'] as const)
    : (['width', 'height'] as const);
  const sides = images.map((image) => image[across]);
  const side = matchesSize ? Math.min(...sides) : Math.max(...sides);
  let length = -gap;
  const layers = images.map((image) => {
    const size = scaleSize(image, matchesSize ? side / image[across] : 1);
    const start = length + gap;
    const inset = Math.floor((side - size[across]) / 2);
    length = start + size[along];
    const [x, y] = isVertical ? [inset, start] : [start, inset];
    return createImageLayer({ path: image.path, ...size }, x, y);
  });
  const size = isVertical ? { width: side, height: length } : { width: length, height: side };
  return createDrawing(size, { images: layers });
}

function wrapText(text: string, maxLength: number): string[] {
  const linePattern = new RegExp(`.{1,${maxLength}}(?:\\s|$)|\\S{${maxLength}}`, 'gu');
  return text
    .split(/\r?\n/)
    .flatMap((paragraph) => paragraph.match(linePattern) ?? [''])
    .map((line) => line.trim());
}

export function layOutText(
  { width, height }: Size,
  text: string,
  position: (typeof TEXT_POSITIONS)[number],
  style: Pick<TextLayer, 'fontSize' | 'color' | 'outlineColor'>,
): TextLayer[] {
  const { fontSize } = style;
  const margin = fontSize / 2;
  const lines = wrapText(
    text,
    Math.max(1, Math.floor((width - 2 * margin) / (fontSize * GLYPH_WIDTH))),
  );
  const freeHeight = height - lines.length * fontSize * LINE_HEIGHT;
  const edgeTop = position.startsWith('top') ? margin : freeHeight - margin;
  const top = position === 'center' ? freeHeight / 2 : edgeTop;
  const alignment = position.endsWith('Left')
    ? 'left'
    : position.endsWith('Right')
      ? 'right'
      : 'center';
  const x = Math.round({ left: margin, center: width / 2, right: width - margin }[alignment]);
  return lines.map((line, index) => ({
    ...style,
    text: line,
    alignment,
    origin: { x, y: Math.round(top + fontSize * (1 + index * LINE_HEIGHT)) },
  }));
}

/** Modules have a whole number of pixels, and the rest of side widens the quiet zone. */
export function drawModules(modules: boolean[][], minSide: number, color: string): Drawing {
  const moduleSide = Math.max(2, Math.floor(minSide / modules.length));
  const side = Math.max(minSide, moduleSide * modules.length);
  const inset = Math.floor((side - moduleSide * modules.length) / 2);
  const rectangles = modules.flatMap((row, rowIndex) =>
    row.flatMap((isDark, columnIndex): RectangleLayer[] => {
      const left = inset + columnIndex * moduleSide;
      const top = inset + rowIndex * moduleSide;
      const bounds = { left, top, right: left + moduleSide, bottom: top + moduleSide };
      return isDark ? [{ bounds, color }] : [];
    }),
  );
  return createDrawing({ width: side, height: side }, { rectangles });
}
