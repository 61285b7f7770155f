import iconNodes from 'lucide-static/icon-nodes.json';
import type { IconName } from '../../theme/tokens';

type Shape = [tagName: string, attributes: Record<string, string>];

const NUMBER = String.raw`[\s,]*(-?(?:\d*\.\d+|\d+))`;
const FLAG = String.raw`[\s,]*([01])`;
const ARC_ARGUMENTS_PATTERN = new RegExp(NUMBER.repeat(3) + FLAG.repeat(2) + NUMBER.repeat(2), 'g');

/** SVG lets an arc's flags run into the next number. Android's parser would read them as one. */
export function separateArcFlags(pathData: string): string {
  return pathData.replace(/a[^a-z]*/gi, (arc) =>
    arc.replace(ARC_ARGUMENTS_PATTERN, ' $1 $2 $3 $4 $5 $6 $7'),
  );
}

function buildRoundedRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  rx: number,
  ry: number,
): string {
  const arc = `A${rx} ${ry} 0 0 1`;
  const right = x + width;
  const bottom = y + height;
  return [
    `M${x + rx} ${y}`,
    `H${right - rx}${arc} ${right} ${y + ry}`,
    `V${bottom - ry}${arc} ${right - rx} ${bottom}`,
    `H${x + rx}${arc} ${x} ${bottom - ry}`,
    `V${y + ry}${arc} ${x + rx} ${y}Z`,
  ].join('');
}

function convertToPathData([tagName, attributes]: Shape): string {
  const readNumber = (name: string): number => Number(attributes[name] ?? 0);
  const rx = Number(attributes.r ?? attributes.rx ?? attributes.ry ?? 0);
  const ry = Number(attributes.ry ?? rx);
  switch (tagName) {
    case 'circle':
    case 'ellipse':
      return buildRoundedRectangle(
        readNumber('cx') - rx,
        readNumber('cy') - ry,
        rx * 2,
        ry * 2,
        rx,
        ry,
      );
    case 'rect': {
      const [x, y, width, height] = [
        readNumber('x'),
        readNumber('y'),
        readNumber('width'),
        readNumber('height'),
      ];
      // Android's parser divides by an arc's radius.
      return rx === 0
        ? `M${x} ${y}h${width}v${height}H${x}Z`
        : buildRoundedRectangle(x, y, width, height, rx, ry);
    }
    case 'line':
      return `M${attributes.x1} ${attributes.y1}L${attributes.x2} ${attributes.y2}`;
    case 'polyline':
      return `M${attributes.points}`;
    case 'polygon':
      return `M${attributes.points}Z`;
    default:
      return separateArcFlags(attributes.d ?? '');
  }
}

/** The icon's strokes on a 24 by 24 grid, as path data for Android's PathParser. */
export function getIconPaths(name: IconName): string[] {
  return (iconNodes[name] as unknown as Shape[]).map(convertToPathData);
}
