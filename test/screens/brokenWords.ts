import type { Page } from '@playwright/test';

/** Lists the words that wrap in their middle because their column is too narrow. Longer words may have to. */
export function listBrokenWords(page: Page) {
  return page.evaluate(() => {
    const brokenWords: string[] = [];
    const range = document.createRange();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: word, index } of node.textContent.matchAll(/(?<=^|\s)[A-Za-z]{2,12}(?=[.,?]?(\s|$))/g)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
        if (lineTops.size > 1) brokenWords.push(word);
      }
    }
    return brokenWords;
  });
}
