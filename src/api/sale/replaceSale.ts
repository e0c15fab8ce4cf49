import type { Db } from '../database/tables';
import { comingBack, costComingBack } from '../ledger/movements';
import type { Movement, StockLedger } from '../ledger/stock';
import { Refusal } from '../refusal';
import { mulDiv, sum } from '../value/exact';
import type { Quantity } from '../value/units';
import { requireSale, type SaleDetail, type SaleLine } from './findSales';
import type { SaleFields } from './saleInput';
import { markVoid } from './voidSale';

/** What a re-entered sale keeps of the one that it replaces. `at` is a place in the new sale. */
export interface Replaced {
  sale: SaleDetail;
  /** How much of each new line the old sale already had. */
  kept: Quantity[];
  returnStock: (stock: StockLedger) => void;
  keptTerms: (at: number) => Partial<Pick<SaleLine, 'itemName' | 'unit' | 'unitCost' | 'taxRate'>>;
  keptShares: (at: number) => Partial<Pick<SaleLine, 'revenue' | 'tax'>>;
  /** After `returnStock`: how a kept line's goods go out again. Null if they never moved stock. */
  carriedStock: (at: number) => Pick<Movement, 'entered' | 'unitCost'> | null | undefined;
}

function matchLines(sale: SaleDetail, cart: SaleFields): (SaleLine | undefined)[] {
  const unused = new Map(sale.lines.map(line => [line.position, line]));
  return cart.lines.map(({ keeps, itemId }) => {
    const line = unused.get(keeps ?? -1);
    return line?.itemId === itemId && unused.delete(line.position) ? line : undefined;
  });
}

/** Voids a sale inside the write that saves its replacement. Unchanged, the two cancel exactly. */
export async function replaceSale(
  tx: Db,
  { id, paid }: NonNullable<SaleFields['replaces']>,
  cart: SaleFields,
  now: number,
): Promise<Replaced> {
  const sale = await requireSale(tx, id);
  if (sale.status === 'void' || sale.kind !== 'sale') {
    throw new Refusal(`${sale.number} has been voided, so it can't be re-entered. Clear this sale`);
  }
  const standing = sale.payments.filter(payment => payment.cancelledAt === null);
  if (paid !== undefined && paid !== sum(standing.map(payment => payment.amount))) {
    throw new Refusal(
      `The payments of ${sale.number} have changed. Clear this sale, and re-enter it again`,
    );
  }
  await markVoid(tx, sale, now);
  const matches = matchLines(sale, cart);
  const kept = matches.map((line, at) => Math.min(line?.quantity ?? 0, cart.lines[at].quantity));
  const sameSwitch = cart.taxed === (sale.taxed === 1);
  // Format 1 shared revenue among lines in another way, and a cent must not move between items.
  const samePrices =
    sameSwitch &&
    cart.discountRate === sale.discountRate &&
    (cart.discountRate !== null || cart.discount === sale.discount) &&
    cart.lines.length === sale.lines.length &&
    cart.lines.every(
      ({ quantity, unitPrice }, at) =>
        matches[at]?.quantity === quantity && matches[at].unitPrice === unitPrice,
    );
  const carried = new Map<number, Pick<Movement, 'entered' | 'unitCost'>>();

  function returnStock(stock: StockLedger): void {
    const places = new Map(matches.map((line, at) => [line, at]));
    const source = { saleId: id, day: sale.day };
    for (const line of sale.lines) {
      const { itemId, move, unitCost, unit } = line;
      if (itemId === null || move === null) {
        continue;
      }
      const item = stock.get(itemId);
      const at = places.get(line);
      const quantity = at === undefined ? 0 : kept[at];
      const cost = mulDiv(line.lineCost, quantity, line.quantity);
      const backAt = costComingBack(item, { move, unitCost: line.leftAt });
      if (quantity < line.quantity) {
        const rest = { quantity: line.quantity - quantity, unitCost, cost: line.lineCost - cost };
        stock.post(item, { ...comingBack(item, 'voided', rest, backAt), unit }, source);
      }
      if (at !== undefined) {
        // Goods that go straight out again pass through at today's cost, which leaves it as it is.
        const passing = comingBack(item, 'voided', { quantity, unitCost, cost }, item.unitCost);
        const { entered } = stock.post(item, { ...passing, unit, unitCost: backAt }, source);
        carried.set(at, { entered: 0 - entered, unitCost: backAt });
      }
    }
  }

  return {
    sale,
    kept,
    returnStock,
    keptTerms(at) {
      const line = matches[at];
      if (!line || line.itemId === null) {
        return line && sameSwitch ? { taxRate: line.taxRate } : {};
      }
      const { itemName, unit, unitCost, taxRate } = line;
      return { itemName, unit, unitCost, ...(sameSwitch && { taxRate }) };
    },
    keptShares: at =>
      samePrices && matches[at] ? { revenue: matches[at].revenue, tax: matches[at].tax } : {},
    carriedStock: at => matches[at] && (carried.get(at) ?? null),
  };
}
