import type { Page } from '@playwright/test';

/**
 * Doubles the text of the visible screen and dialog, as a phone's largest setting does, and lists what is then
 * wider than its box, taller than it, or off the side of the screen. Text cut to a number of lines is left out.
 */
export function clippedLargeText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const texts = [
      ...document.querySelectorAll<HTMLElement>(':is([role=main], [role=dialog]) [dir=auto]'),
    ].filter((text) => text.checkVisibility() && !text.closest('[aria-hidden=true]:not([dir])'));
    for (const text of texts.filter(({ dataset }) => !dataset.enlarged)) {
      const { fontSize, lineHeight } = getComputedStyle(text);
      text.style.fontSize = `${2 * parseFloat(fontSize)}px`;
      text.style.lineHeight = `${2 * parseFloat(lineHeight)}px`;
      text.dataset.enlarged = 'yes';
    }
    if (texts.length === 0) throw new Error('The screen has no text to check.');
    return texts
      .filter((text) => text.tagName !== 'INPUT' && getComputedStyle(text).webkitLineClamp === 'none')
      .filter((text) => {
        const [box, parent] = [text, text.parentElement!].map((element) => element.getBoundingClientRect());
        const right = Math.min(innerWidth, parent.right);
        return (
          text.scrollWidth > text.clientWidth + 1 ||
          box.left < -1 ||
          box.right > right + 1 ||
          box.bottom > parent.bottom + 1
        );
      })
      .map((text) => text.innerText);
  });
}
