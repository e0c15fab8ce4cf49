import { sql } from 'kysely';
import { during } from '../database/fragments';
import { PAGE_SIZE, toPage, type Page } from '../database/page';
import type { Db, LossReason } from '../database/tables';
import { addDays, inOrder, type Day, type DayRange } from '../value/day';
import type { Money, Quantity } from '../value/units';
import { dayTotals } from './profit';

/** What the stock ledger has booked up to the end of a day. Oversold and archived items count. */
export async function readStockBalance(db: Db, day: Day): Promise<Money> {
  const { rows } = await sql<{ value: Money }>`
    select coalesce(sum(entered - sold - lost - correction), 0) as value
    from dayTotal where day <= ${day}`.execute(db);
  return rows[0].value;
}

/** The day that upgraded books began their stock ledger. Null if it goes back to their start. */
async function readLedgerStart(db: Db): Promise<Day | null> {
  const { rows } = await sql<{ day: Day | null }>`
    select min(day) as day from stockMove where kind = 'carried'`.execute(db);
  return rows[0].day;
}

/** Stock value at the end of a day. Null for a day before the ledger began. */
export async function stockValueOn(db: Db, day: Day): Promise<Money | null> {
  const start = await readLedgerStart(db);
  return start !== null && day < start ? null : readStockBalance(db, day);
}

/** Opening and entered, less sold, lost and correction, is closing. */
export interface StockAccount {
  ledgerStart: Day | null;
  opening: Money | null;
  entered: Money;
  sold: Money;
  lost: Money;
  correction: Money;
  closing: Money | null;
}

export async function readStockAccount(db: Db, range: DayRange): Promise<StockAccount> {
  const { from, to } = inOrder(range);
  const { entered, sold, lost, correction } = await dayTotals(db, range);
  return {
    ledgerStart: await readLedgerStart(db),
    opening: await stockValueOn(db, addDays(from, -1)),
    entered,
    sold,
    lost,
    correction,
    closing: await stockValueOn(db, to),
  };
}

/** Stock that was found again is a negative loss. */
export interface LossByReason {
  reason: LossReason | 'found';
  amount: Money;
}

export interface LossByItem {
  id: string;
  name: string;
  unit: string;
  quantity: Quantity;
  amount: Money;
}

export type LossCursor = Pick<LossByItem, 'amount' | 'id'>;

const losses = (range: DayRange) =>
  sql`stockMove as move indexed by stockMoveLost where lost <> 0 and ${during(range)}`;

/** Largest first. */
export async function readLossesByReason(db: Db, range: DayRange): Promise<LossByReason[]> {
  const { rows } = await sql<LossByReason>`select kind as reason, sum(lost) as amount
    from ${losses(range)} group by kind having amount <> 0 order by amount desc, kind`.execute(db);
  return rows;
}

// A damaged return never re-enters stock, so its quantity is on the return's own line.
const QUANTITY_LOST = sql`iif(saleId is null, -quantity, (select -line.quantity from saleLine as line
  where line.saleId = move.saleId and line.itemId = move.itemId and line.move = move.number
    and (select voidedAt from sale where id = move.saleId) is null))`;

/** Largest first. */
export async function readLossRows(
  db: Db,
  range: DayRange,
  after: LossCursor | null = null,
  limit = -1,
): Promise<LossByItem[]> {
  const rest = after ? sql`(-amount, id) > (${-after.amount}, ${after.id})` : sql`true`;
  const { rows } = await sql<LossByItem>`
    select id, unit, quantity, amount, (select name from item where item.id = itemId) as name
    from (select itemId || ' ' || unit as id, itemId, unit, sum(lost) as amount,
        coalesce(sum(${QUANTITY_LOST}), 0) as quantity
      from ${losses(range)} group by itemId, unit)
    where amount <> 0 and ${rest} order by amount desc, id limit ${limit}`.execute(db);
  return rows;
}

export async function readLossPage(
  db: Db,
  range: DayRange,
  after: LossCursor | null,
): Promise<Page<LossByItem, LossCursor>> {
  const rows = await readLossRows(db, range, after, PAGE_SIZE);
  return toPage(rows, ({ amount, id }) => ({ amount, id }));
}
