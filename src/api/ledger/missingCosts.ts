import { sql } from 'kysely';
import { updateRows } from '../database/bulk';
import { recountItems } from '../database/derived/lineTotals';
import { listOf } from '../database/fragments';
import type { Db, StockMoveTable } from '../database/tables';
import { Refusal } from '../refusal';
import { mulDiv, sum } from '../value/exact';
import { costFor, MAX_TOTAL, type Money, type Quantity, type UnitCost } from '../value/units';
import { LOSS_REASONS } from './movements';

/** For a query on `saleLine` joined to `sale`: stocked goods that moved with a missing cost. */
export const UNCOSTED = sql<boolean>`saleLine.unitCost is null and move is not null and voidedAt is null`;

interface Line {
  saleId: number;
  position: number;
  move: number;
  quantity: Quantity;
  damaged: number;
  returnOf: number | null;
  returnsLine: number | null;
}

type Booking = Pick<StockMoveTable, 'number' | 'sold' | 'lost'>;

/** What an item's earlier lines and losses would book at a cost. */
export interface Filling {
  lines: (Line & { lineCost: Money })[];
  bookings: Booking[];
  /** Negative when profit falls. */
  profitChange: Money;
}

/** A return takes its share of the line that it came from, so that the pieces add up to the whole. */
function costLines(lines: readonly Line[], unitCost: UnitCost): Filling['lines'] {
  const sold = new Map<string, { quantity: Quantity; cost: Money; back: Quantity }>();
  return lines.map(line => {
    const from = sold.get(`${line.returnOf} ${line.returnsLine}`);
    if (!from) {
      const cost = costFor(line.quantity, unitCost);
      sold.set(`${line.saleId} ${line.position}`, { quantity: line.quantity, cost, back: 0 });
      return { ...line, lineCost: cost };
    }
    const before = mulDiv(from.cost, from.back, from.quantity);
    from.back -= line.quantity;
    return { ...line, lineCost: before - mulDiv(from.cost, from.back, from.quantity) };
  });
}

export async function planFilling(db: Db, itemId: number, unitCost: UnitCost): Promise<Filling> {
  const { rows } = await sql<Line>`
    select saleId, position, move, quantity, damaged, returnOf, returnsLine
    from saleLine cross join sale on id = saleId
    where itemId = ${itemId} and ${UNCOSTED} order by saleId, position`.execute(db);
  const losses = await db
    .selectFrom('stockMove')
    .select(['number', 'quantity'])
    .where('itemId', '=', itemId)
    .where('unitCost', 'is', null)
    .where('saleId', 'is', null)
    .where('kind', 'in', [...LOSS_REASONS, 'found'])
    .execute();
  const lines = costLines(rows, unitCost);
  const bookings = [
    ...lines.map(({ move, lineCost, damaged }) => ({
      number: move,
      sold: lineCost,
      lost: damaged ? 0 - lineCost : 0,
    })),
    ...losses.map(({ number, quantity }) => ({
      number,
      sold: 0,
      lost: costFor(-quantity, unitCost),
    })),
  ];
  return { lines, bookings, profitChange: 0 - sum(bookings.map(({ sold, lost }) => sold + lost)) };
}

/** Gives an item's earlier lines and losses a cost. Each is entered on its own day, so worth stays. */
export async function fillCosts(tx: Db, itemId: number, unitCost: UnitCost): Promise<void> {
  const { lines, bookings } = await planFilling(tx, itemId, unitCost);
  if (bookings.some(({ sold, lost }) => Math.max(Math.abs(sold), Math.abs(lost)) > MAX_TOTAL)) {
    throw new Refusal('That cost is too large for the quantities sold', 'unitCost');
  }
  const moves = bookings.map(move => ({
    ...move,
    itemId,
    unitCost,
    entered: move.sold + move.lost,
  }));
  await sql`update stockDocument set total = total - loss
    from (select documentId, sum(value ->> 1) as loss
      from json_each(${JSON.stringify(moves.map(move => [move.number, move.lost]))})
      cross join stockMove on itemId = ${itemId} and number = value ->> 0
      where not reversal group by documentId)
    where stockDocument.id = documentId`.execute(tx);
  // Added, since a move may have entered something already.
  await sql`update stockMove set entered = entered + (value ->> 1)
    from json_each(${JSON.stringify(moves.map(move => [move.number, move.entered]))})
    where itemId = ${itemId} and number = value ->> 0`.execute(tx);
  await updateRows(tx, 'stockMove', moves, ['itemId', 'number'], ['sold', 'lost', 'unitCost']);
  if (lines.length > 0) {
    await updateRows(
      tx,
      'saleLine',
      lines.map(line => ({ ...line, unitCost })),
      ['saleId', 'position'],
      ['unitCost', 'lineCost'],
    );
    await sql`update sale set (costTotal, profit, uncosted) =
        (select sum(lineCost), sum(revenue - lineCost),
            count(*) filter (where unitCost is null and move is not null and quantity > 0)
          from saleLine where saleId = sale.id)
      where id in ${listOf(lines.map(line => line.saleId))}`.execute(tx);
    await recountItems(tx, itemId, itemId);
  }
}
