import path from 'node:path';
import { escape } from 'es-toolkit';
import type { Drawing, ImageLayer, TextLayer } from '../../../src/platform/vision';
import { openImage } from './pixel-image';

const FONT_DIRECTORY = path.join(__dirname, '../../../node_modules/@expo-google-fonts/inter');
const FONT_FILES = [
  '400Regular/Inter_400Regular',
  '500Medium/Inter_500Medium',
  '600SemiBold/Inter_600SemiBold',
  '700Bold/Inter_700Bold',
].map((name) => path.join(FONT_DIRECTORY, `${name}.ttf`));
const TEXT_ANCHORS = { left: 'start', center: 'middle', right: 'end' };

/** Returns a PNG. Only the app's font is loaded, so the result is the same on every machine. */
export async function renderSvg(svg: string): Promise<Buffer> {
  const { Resvg } = await import('@resvg/resvg-js');
  const font = { fontFiles: FONT_FILES, loadSystemFonts: false, defaultFontFamily: 'Inter' };
  return new Resvg(svg, { font }).render().asPng();
}

async function formatImage({ path: imagePath, size, transform }: ImageLayer): Promise<string> {
  const image = (await openImage(imagePath)).resize({ ...size, fit: 'fill' });
  const png = await image.png({ compressionLevel: 1 }).toBuffer();
  return `<image width="${size.width}" height="${size.height}" transform="matrix(${transform.join(' ')})" href="data:image/png;base64,${png.toString('base64')}"/>`;
}

function formatText({ text, origin, alignment, fontSize, color, outlineColor }: TextLayer): string {
  return `<text x="${origin.x}" y="${origin.y}" text-anchor="${TEXT_ANCHORS[alignment]}" font-size="${fontSize}" font-weight="700" fill="${color}" stroke="${outlineColor ?? 'none'}" stroke-width="${fontSize * 0.15}" paint-order="stroke">${escape(text)}</text>`;
}

export async function formatDrawing(drawing: Drawing): Promise<string> {
  const { size, backgroundColor, images, rectangles, texts } = drawing;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}">`,
    `<rect width="100%" height="100%" fill="${backgroundColor ?? 'none'}"/>`,
    ...(await Promise.all(images.map(formatImage))),
    ...rectangles.map(
      ({ bounds: { left, top, right, bottom }, color }) =>
        `<path d="M${left} ${top}H${right}V${bottom}H${left}Z" fill="${color}"/>`,
    ),
    ...texts.map(formatText),
    '</svg>',
  ].join('');
}
