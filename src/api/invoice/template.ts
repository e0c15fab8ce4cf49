import type { Printable } from '../device/pdfTypes';
import { createFormat, type Locale } from '../value/format';
import type { Invoice } from './invoice';
import { lineTable, type LineTable } from './lines';
import { markup, type Markup } from '../value/markup';
import { paginate, type Block } from '../print/paginate';
import { paperFor } from '../print/paper';
import { customerAndFacts, letterhead, passage, STATUS_WORDS, totals } from './sections';
import { roomOn, styleSheet, textColumn } from './style';

/** Keeps only what is safe in a path and in a `file://` address. */
function fileNameOf(number: string): string {
  return number.replace(/[^\p{L}\p{M}\p{N}_]+/gu, '-').replace(/^-/, '');
}

function bodyOf(page: Block[], table: LineTable): (Markup | null)[] {
  const rows = page.filter(block => block.isRow);
  return page.map(block => {
    if (!block.isRow) {
      return block.content;
    }
    return block === rows[0] ? table.around(rows) : null;
  });
}

/**
 * The one template, for the preview and the PDF alike. It lays out its own pages, because printing
 * on iOS repeats neither table heads nor fixed elements.
 */
export function invoiceDocument(invoice: Invoice, locale: Locale): Printable {
  const { sale, parties } = invoice;
  const format = createFormat(locale, invoice.currency);
  const paper = paperFor(locale.country);
  const width = textColumn(paper);
  const table = lineTable(sale.lines, format, width);
  const pages = paginate(
    [
      letterhead(invoice, width),
      customerAndFacts(invoice, format, width),
      ...table.rows,
      totals(sale, format),
      ...passage(sale.note, 'Note', width),
      ...passage(parties.business.footer, null, width),
    ],
    roomOn(paper),
  );

  const runningHead = markup`<header class="edge">
<b dir="auto">${parties.business.name}</b><span>${format.day(sale.day)}</span></header>`;
  const sheets = pages.map(
    (page, at) => markup`<section class="page">${at > 0 && runningHead}
${bodyOf(page, table)}
<footer class="edge"><span><bdi>${sale.number}</bdi> · ${STATUS_WORDS[sale.status]}</span>
<span>Page ${at + 1} of ${pages.length}</span></footer>
${sale.status === 'void' && markup`<div class="stamp">VOID</div>`}</section>`,
  );

  const name = fileNameOf(sale.number);
  // The phones' converters run scripts and read files, which the policy forbids this page.
  const { source } = markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="only light">
<meta name="format-detection" content="telephone=no, email=no, address=no, date=no">
<title>${name}</title><style>${styleSheet(paper)}</style></head>
<body>${sheets}</body></html>`;
  return { html: source, name, paper };
}
