import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';
import { drawLine, LINE_HEIGHT, wrapText } from './pdf-drawing';
import { getPageDimensions, type PageSetup, type TextBlock } from './text-blocks';

const MARGIN_POINTS = 56;
const FONT_SCALES = { body: 1, bullet: 1, heading1: 1.8, heading2: 1.35 };

/** Flows the blocks over as many new pages as they need. */
export async function layOutText(
  document: PDFDocument,
  blocks: TextBlock[],
  options: PageSetup & { fontSize: number; regularFont: PDFFont; boldFont: PDFFont },
  yieldControl: () => Promise<void>,
): Promise<void> {
  const [width, height] = getPageDimensions(options);
  let page = document.addPage([width, height]);
  let y = height - MARGIN_POINTS;
  for (const block of blocks) {
    const isHeading = block.style.startsWith('heading');
    const fontSize = options.fontSize * FONT_SCALES[block.style];
    const style = {
      font: isHeading ? options.boldFont : options.regularFont,
      fontSize,
      color: '#000000',
    };
    const x = MARGIN_POINTS + (block.style === 'bullet' ? fontSize * 1.2 : 0);
    for (const [index, line] of wrapText(block.text, style, width - MARGIN_POINTS - x).entries()) {
      if (y - fontSize * LINE_HEIGHT < MARGIN_POINTS) {
        page = document.addPage([width, height]);
        y = height - MARGIN_POINTS;
      }
      y -= fontSize * LINE_HEIGHT;
      if (block.style === 'bullet' && index === 0) {
        drawLine(page, '•', style, { x: MARGIN_POINTS, y });
      }
      drawLine(page, line, style, { x, y });
      await yieldControl();
    }
    y -= fontSize * (isHeading ? 0.5 : 0.2);
  }
}
