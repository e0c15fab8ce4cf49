import type { SaleLine } from '../sale/findSales';
import type { Format } from '../value/format';
import { markup, type Markup } from '../value/markup';
import { countLines, textWidth } from '../print/measure';
import type { Block } from '../print/paginate';
import { SIZE } from './style';

const NARROWEST_FIGURES = 84;
// Past this, a long unit wraps under its quantity and leaves the item's name its room.
const WIDEST_QUANTITY = 130;

export interface LineTable {
  rows: Block[];
  /** Puts one page's rows under the column heads. */
  around: (rows: Block[]) => Markup;
}

function columnFor(cells: string[]): number {
  return Math.ceil(
    cells.reduce((widest, cell) => Math.max(widest, textWidth(cell, SIZE.text)), NARROWEST_FIGURES),
  );
}

/** The columns of figures are as wide as their longest, and the same on every page. */
export function lineTable(lines: readonly SaleLine[], format: Format, width: number): LineTable {
  const quantities = lines.map(line => format.quantity(line.quantity, line.unit));
  const prices = lines.map(line => format.money(line.unitPrice));
  const amounts = lines.map(line => format.money(line.lineTotal));
  const quantityColumn = Math.min(WIDEST_QUANTITY, columnFor(quantities));
  const columns = [quantityColumn, columnFor(prices), columnFor(amounts)].map(
    column => column + SIZE.cellGap,
  );
  const nameColumn = columns.reduce((left, column) => left - column, width);

  const rows = lines.map(({ itemName }, at): Block => {
    const tallest = Math.max(
      countLines(itemName, SIZE.text, nameColumn),
      countLines(quantities[at], SIZE.text, quantityColumn),
    );
    return {
      content: markup`<tr><td dir="auto">${itemName}</td><td>${quantities[at]}</td>
<td class="money">${prices[at]}</td><td class="money">${amounts[at]}</td></tr>`,
      height: tallest * SIZE.line + SIZE.rowEdges,
      isRow: true,
      // The totals never stand on a page without a line.
      keepWithNext: at === lines.length - 1,
    };
  });

  const around = (some: Block[]) => markup`<div class="lines"><table>
<colgroup><col>${columns.map(column => markup`<col style="width: ${column}px">`)}</colgroup>
<thead><tr><th>Item</th><th>Qty</th><th>Price</th><th>Amount</th></tr></thead>
<tbody>${some.map(row => row.content)}</tbody></table></div>`;

  return { rows, around };
}
