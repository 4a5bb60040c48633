import type { Page } from '@playwright/test';

/** Does what `adjustsFontSizeToFit` does on a phone, which react-native-web ignores. */
export function shrinkAmountsToFit(page: Page) {
  return page.getByTestId('amount').evaluateAll((amounts: HTMLElement[]) => {
    for (const amount of amounts) {
      for (let step = 0; step < 20 && amount.scrollWidth > amount.clientWidth; step += 1) {
        for (const text of [amount, ...amount.querySelectorAll('span')]) {
          text.style.fontSize = `${parseFloat(getComputedStyle(text).fontSize) * 0.95}px`;
        }
      }
    }
  });
}

/** Lists cut amounts, text outside the window and untranslated keys. A truncated name is no fault. */
export function findLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const AMOUNT_PATTERN = /[\d٠-٩][\d٠-٩,٬]*[.٫][\d٠-٩]{2,3}/g;
    const TRANSLATION_KEY_PATTERN = /^[a-z]\w+(\.[a-z]\w+)+$|\{\{|\bundefined\b|\bNaN\b/;
    const FILE_NAME_PATTERN = /\.(pdf|jpe?g|png|mp4|csv|xlsx|docx)$/;

    /** Returns the rectangles of the characters from `start` to `end` of the element's text. */
    function getTextRectangles(element: Element, start: number, end: number): DOMRect[] {
      const range = document.createRange();
      const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
      let offset = 0;
      for (let node = walker.nextNode(); node; node = walker.nextNode()) {
        const { length } = node.textContent;
        if (start >= offset && start < offset + length) range.setStart(node, start - offset);
        if (end > offset && end <= offset + length) range.setEnd(node, end - offset);
        offset += length;
      }
      return [...range.getClientRects()];
    }

    function hasCutAmount(element: Element): boolean {
      const box = element.getBoundingClientRect();
      return [...element.textContent.matchAll(AMOUNT_PATTERN)]
        .flatMap((match) => getTextRectangles(element, match.index, match.index + match[0].length))
        .some(
          ({ left, right, top }) =>
            left < box.left - 1 || right > box.right + 1 || top >= box.bottom - 4,
        );
    }

    function isOutsideWindow(element: Element): boolean {
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        if (getComputedStyle(parent).overflowX === 'auto') return false;
      }
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    }

    // react-native-web gives `dir` to each outermost `Text`.
    const texts = [...document.querySelectorAll('div[dir="auto"], h1')].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
    return texts.flatMap((element) => {
      const text = element.textContent;
      if (hasCutAmount(element)) return [`Amount is cut: ${text}`];
      if (isOutsideWindow(element)) return [`Text is outside the window: ${text}`];
      const isUntranslated = TRANSLATION_KEY_PATTERN.test(text) && !FILE_NAME_PATTERN.test(text);
      return isUntranslated ? [`Text is untranslated: ${text}`] : [];
    });
  });
}
