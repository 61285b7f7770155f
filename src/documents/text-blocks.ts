export interface TextBlock {
  style: 'body' | 'heading1' | 'heading2' | 'bullet';
  text: string;
}

const STYLES_BY_MARKER = { '# ': 'heading1', '## ': 'heading2', '- ': 'bullet' } as const;

/** Makes a block of each line. With hasMarkers, `# `, `## ` and `- ` start headings and bullets. */
export function parseTextBlocks(text: string, hasMarkers: boolean): TextBlock[] {
  return text.split(/\r\n?|\n/).map((line) => {
    const marker = Object.entries(STYLES_BY_MARKER).find(([prefix]) => line.startsWith(prefix));
    return hasMarkers && marker
      ? { style: marker[1], text: line.slice(marker[0].length) }
      : { style: 'body', text: line };
  });
}

/** In points. */
export const PAGE_SIZES = {
  A4: [595.28, 841.89],
  Letter: [612, 792],
  A5: [419.53, 595.28],
} as const;

export interface PageSetup {
  pageSize: keyof typeof PAGE_SIZES;
  isLandscape: boolean;
}

export function getPageDimensions({ pageSize, isLandscape }: PageSetup): [number, number] {
  const [width, height] = PAGE_SIZES[pageSize];
  return isLandscape ? [height, width] : [width, height];
}

export function parseDocumentBlocks(content: {
  title: string;
  text: string;
  hasMarkers: boolean;
}): TextBlock[] {
  const blocks = parseTextBlocks(content.text, content.hasMarkers);
  return content.title ? [{ style: 'heading1', text: content.title }, ...blocks] : blocks;
}
