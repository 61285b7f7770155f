import type { Page } from 'playwright-core';

/** Lists the words that wrap in the middle on the current screen, also outside the viewport. */
export function findBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const brokenWords = new Set<string>();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (node.parentElement!.closest('[aria-hidden="true"]')) {
        continue;
      }
      for (const { 0: word, index } of node.textContent!.matchAll(/\p{L}{2,}/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) {
          brokenWords.add(word);
        }
      }
    }
    return [...brokenWords];
  });
}
