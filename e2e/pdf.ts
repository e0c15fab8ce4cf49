import type { BrowserContext } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';
import { showInvoice } from './fonts';

/** Has Chromium print a page, and reads the PDF back. */
export async function printToPdf(context: BrowserContext, html: string) {
  const page = await context.newPage();
  await showInvoice(page, html);
  const pdf = await getDocumentProxy(new Uint8Array(await page.pdf({ preferCSSPageSize: true })));
  await page.close();
  const { text } = await extractText(pdf);
  const [, , width, height] = (await pdf.getPage(1)).view;
  return {
    // Fonts give joined Arabic letters and some ideographs as look-alikes, which NFKC undoes.
    pages: text.map(words => words.normalize('NFKC').replace(/\s+/g, ' ')),
    size: [Math.round(width), Math.round(height)],
  };
}
