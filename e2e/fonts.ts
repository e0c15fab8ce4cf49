import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

const face = (family: string, weight: number, file: string) => ({
  family,
  weight: String(weight),
  base64: readFileSync(require.resolve(file), 'base64'),
});

// Phones have these scripts, and a bare machine may not. Each stands in for a family that the
// invoice names: Arimo has Helvetica's widths, Kosugi Japanese, and Rubik Arabic and the rupee.
const FACES = [
  ...['latin', 'cyrillic'].flatMap(script =>
    [400, 700].map(weight =>
      face('Helvetica', weight, `@fontsource/arimo/files/arimo-${script}-${weight}-normal.woff2`),
    ),
  ),
  face('Arial', 400, '@fontsource/kosugi/files/kosugi-japanese-400-normal.woff2'),
  face('Roboto', 400, '../assets/fonts/Rubik-Regular.ttf'),
];

/** Shows an invoice in the same fonts on every machine. */
export async function showInvoice(page: Page, html: string) {
  await page.setContent(html);
  // As bytes, since the invoice's own policy lets it load nothing.
  await page.evaluate(async faces => {
    for (const { family, weight, base64 } of faces) {
      const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
      document.fonts.add(await new FontFace(family, bytes, { weight }).load());
    }
  }, FACES);
}
