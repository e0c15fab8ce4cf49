import type { Locator } from '@playwright/test';

/** Where an element is drawn. */
export async function boxOf(element: Locator) {
  await element.waitFor();
  return (await element.boundingBox())!;
}

/** Whether some of a field's or a text's content is out of sight. */
export function isCut(element: Locator) {
  return element.evaluate(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth);
}

/** The number of lines that a text is drawn on. */
export function linesOf(text: Locator) {
  return text.evaluate(element =>
    Math.round(element.clientHeight / parseFloat(getComputedStyle(element).lineHeight)),
  );
}
