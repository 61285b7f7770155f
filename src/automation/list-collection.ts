import type { UiNode } from '../platform/automation';
import { PAGE_SHARE, type Scroller } from './scrolling';
import { listNodeTexts, sortInReadingOrder } from './ui-tree';

interface PageRow {
  texts: string[];
  /** Part of the row may be outside the list, so some of its texts may be missing. */
  isCutAtStart: boolean;
  isCutAtEnd: boolean;
}

/** The children of the container, below any wrappers that hold a single child. */
function listRowNodes(scroller: Scroller): UiNode[] {
  const { nodes } = scroller.tree;
  const contentNodes = scroller.listNodes();
  const listChildren = (parent: UiNode | undefined): UiNode[] =>
    contentNodes.filter((node) => nodes[node.parentIndex] === parent);
  let rows = listChildren(scroller.container);
  while (rows.length === 1 && listChildren(rows[0]).length > 0 && !rows[0]!.isClickable) {
    rows = listChildren(rows[0]);
  }
  return sortInReadingOrder(rows);
}

function readPage(scroller: Scroller, direction: 'down' | 'right'): PageRow[] {
  const [start, end] =
    direction === 'down' ? (['top', 'bottom'] as const) : (['left', 'right'] as const);
  const listBounds = scroller.getBounds();
  const maxCutSize = (listBounds[end] - listBounds[start]) * PAGE_SHARE;
  return listRowNodes(scroller)
    .map((node) => {
      // A larger row may never be whole on one page.
      const canBeWhole = node.bounds[end] - node.bounds[start] < maxCutSize;
      return {
        texts: listNodeTexts(scroller.tree, node),
        isCutAtStart: canBeWhole && node.bounds[start] <= listBounds[start],
        isCutAtEnd: canBeWhole && node.bounds[end] >= listBounds[end],
      };
    })
    .filter(({ texts }) => texts.length > 0);
}

/** Appends what follows the longest overlap, so that rows which really are equal are all kept. */
function appendPage(rows: string[][], page: string[][]): void {
  const pageKeys = page.map((texts) => JSON.stringify(texts));
  const tailKeys = rows.slice(-page.length).map((texts) => JSON.stringify(texts));
  const overlapsBy = (count: number): boolean =>
    tailKeys.slice(-count).every((key, index) => key === pageKeys[index]);
  let overlapCount = Math.min(page.length, tailKeys.length);
  while (overlapCount > 0 && !overlapsBy(overlapCount)) {
    overlapCount--;
  }
  rows.push(...page.slice(overlapCount));
}

/** Scrolls from the current position to the end, and returns the texts of each row. */
export async function collectRows(
  scroller: Scroller,
  direction: 'down' | 'right',
  limits: { maxRowCount: number; maxScrollCount: number },
): Promise<{ rows: string[][]; isComplete: boolean }> {
  const rows: string[][] = [];
  for (let scrollCount = 0; ; scrollCount++) {
    const page = readPage(scroller, direction).filter(
      (row) => scrollCount === 0 || !row.isCutAtStart,
    );
    appendPage(
      rows,
      page.filter((row) => !row.isCutAtEnd).map(({ texts }) => texts),
    );
    if (rows.length >= limits.maxRowCount || scrollCount >= limits.maxScrollCount) {
      return { rows: rows.slice(0, limits.maxRowCount), isComplete: false };
    }
    if (!(await scroller.scroll(direction))) {
      rows.push(...page.filter((row) => row.isCutAtEnd).map(({ texts }) => texts));
      return {
        rows: rows.slice(0, limits.maxRowCount),
        isComplete: rows.length <= limits.maxRowCount,
      };
    }
  }
}
