import type { BrowserContext } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { showInvoice } from './fonts';

prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')).buffer,
  },
});

const PDFJS = readFileSync(join(dirname(require.resolve('unpdf')), 'pdfjs.mjs'), 'utf8');
/** An office printer's. */
const DOTS_PER_INCH = 300;

/** Has Chromium print a page to PDF, draws that with PDF.js, and scans each sheet. Places are in millimetres. */
export async function scanSheets(context: BrowserContext, html: string) {
  const page = await context.newPage();
  await showInvoice(page, html);
  const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('base64');
  await page.goto('about:blank');
  const pictures: string[] = await page.evaluate(`(async () => {
    const source = new Blob([${JSON.stringify(PDFJS)}], { type: 'text/javascript' });
    const { getDocument } = await import(URL.createObjectURL(source));
    const file = await getDocument({ data: atob('${pdf}') }).promise;
    const pictures = [];
    for (let number = 1; number <= file.numPages; number++) {
      const sheet = await file.getPage(number);
      const viewport = sheet.getViewport({ scale: ${DOTS_PER_INCH / 72} });
      const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
      await sheet.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
      pictures.push(canvas.toDataURL().split(',')[1]);
    }
    return pictures;
  })()`);
  await page.close();
  const mm = (dots: number) => (dots * 25.4) / DOTS_PER_INCH;
  return Promise.all(
    pictures.map(async picture => {
      const png = Buffer.from(picture, 'base64');
      const codes = (await readBarcodes(png, { tryHarder: true })).map(({ text, position }) => ({
        text,
        x: mm((position.topLeft.x + position.bottomRight.x) / 2),
        y: mm((position.topLeft.y + position.bottomRight.y) / 2),
      }));
      return { png, codes };
    }),
  );
}
