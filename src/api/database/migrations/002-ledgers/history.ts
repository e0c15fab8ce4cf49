import { sql } from 'kysely';
import { advance } from '../../../job';
import { dayOf } from '../../../value/day';
import { runAll } from '../../bulk';
import type { Db } from '../../tables';
import type { Upgrade } from '../migration';
import { fineCost } from './columns';

// Enough to be quick, and few enough that sorting their lines takes little memory.
const SALES_AT_ONCE = 2000;

/** Numbers each item's old moves and stocked lines, after those that it already has. */
const numberMoves = (first: number, last: number) => `
  insert into temp.numbered
  select afterSale, moveId, position, itemId,
    (select moves from item where id = itemId) +
      row_number() over (partition by itemId order by afterSale, moveId, position)
  from (select saleId as afterSale, 0 as moveId, position, itemId from old_saleLine
      where saleId between ${first} and ${last} and tookStock
    union all select afterSale, id, 0, itemId from old_stockMove
      where afterSale between ${first} and ${last})`;

/** Tax is shared by a running total, so that the lines add up. Revenue stays as it was shared. */
const copyLines = (first: number, last: number) => `
  insert into saleLine (saleId, position, uuid, itemId, itemName, unit, quantity, unitPrice,
    unitCost, taxRate, lineTotal, lineCost, revenue, tax, move)
  select saleId, line.position, line.uuid, line.itemId, itemName, unit, quantity, unitPrice,
    ${fineCost('unitCost')}, taxRate, lineTotal, lineCost, revenue,
    case when tax = 0 then 0
      when pricesIncludeTax and discount = 0 then lineTotal - revenue
      else cast(round(tax * (1.0 * upTo / subtotal)) as integer) -
        cast(round(tax * (1.0 * (upTo - lineTotal) / subtotal)) as integer) end,
    numbered.number
  from (select *, sum(lineTotal) over (partition by saleId order by position) as upTo
    from old_saleLine where saleId between ${first} and ${last}) as line
  cross join old_sale on old_sale.id = saleId
  left join temp.numbered on afterSale = saleId and moveId = 0 and numbered.position = line.position`;

/**
 * Format 1 kept no worth, so its history adds none: what a sale took is entered as it is sold. A
 * void took the sale out of its day, so both it and its sale book nothing.
 */
const copyMoves = (offsetMs: number) => `
  insert into stockMove (itemId, number, day, kind, quantity, unit, unitCost, entered, sold, saleId,
    createdAt)
  select numbered.itemId, numbered.number, day, 'sold', -quantity, unit, ${fineCost('unitCost')},
    lineCost * (voidedAt is null), lineCost * (voidedAt is null), saleId, createdAt
  from temp.numbered
  cross join old_saleLine as line on saleId = afterSale and line.position = numbered.position
  cross join old_sale on old_sale.id = saleId
  where moveId = 0
  union all
  select numbered.itemId, numbered.number,
    coalesce((select day from old_sale where id = saleId),
      date((move.createdAt + ${offsetMs}) / 1000, 'unixepoch')),
    kind, change, unit, ${fineCost('move.unitCost')}, 0, 0, saleId, move.createdAt
  from temp.numbered
  cross join old_stockMove as move on move.id = moveId
  cross join old_item on old_item.id = move.itemId
  order by 1, 2`;

const COUNT_MOVES = `
  update item set moves = latest, typedAtMove = coalesce(typed + 1, typedAtMove)
  from (select itemId, max(number) as latest,
      max(number) filter (where moveId = 0 and afterSale <= costTypedAfterSale) as typed
    from temp.numbered cross join old_item on old_item.id = itemId group by itemId)
  where id = itemId`;

/** Copies every sale's lines, and every item's history into the stock ledger. */
export async function carryHistory(tx: Db, { now, job }: Upgrade): Promise<void> {
  const { rows } = await sql<{ newest: number }>`select max(
    (select coalesce(max(id), 0) from old_sale),
    (select coalesce(max(afterSale), 0) from old_stockMove)) as newest`.execute(tx);
  const [{ newest }] = rows;
  await runAll(tx, [
    'create index old_moveBySale on old_stockMove (afterSale)',
    `create temp table numbered (afterSale integer, moveId integer, position integer,
      itemId integer, number integer, primary key (afterSale, moveId, position)) without rowid`,
  ]);
  for (let first = 0; first <= newest; first += SALES_AT_ONCE) {
    advance(job, first / (newest + 1));
    const last = first + SALES_AT_ONCE - 1;
    await runAll(tx, [
      numberMoves(first, last),
      copyLines(first, last),
      copyMoves(-new Date(now).getTimezoneOffset() * 60_000),
      COUNT_MOVES,
      'delete from temp.numbered',
    ]);
  }
  await runAll(tx, ['drop table temp.numbered', 'update item set moves = moves + 1 where tracked']);
  await sql`insert into stockMove (itemId, number, day, kind, quantity, unit, unitCost, costAfter,
      entered, createdAt)
    select id, moves, ${dayOf(now)}, 'carried', 0, unit, unitCost, unitCost, worth, ${now}
    from item where tracked`.execute(tx);
}

/** A paid sale gets one payment, on the day that format 1 showed it as paid. */
export async function carryPayments(tx: Db): Promise<void> {
  await sql`insert into payment (id, day, method, amount, saleId, customerId, cancelledAt, createdAt)
    select id, day, paymentMethod, total, id, customerId, voidedAt, paidAt
    from old_sale where paidAt is not null and total > 0`.execute(tx);
  for (let after = 0, more = true; more;) {
    const { rows } = await sql<{ id: number; paidAt: number }>`select id, paidAt from old_sale
      where id > ${after} and paidAt <> soldAt order by id limit ${SALES_AT_ONCE}`.execute(tx);
    const days = JSON.stringify(rows.map(({ id, paidAt }) => [id, dayOf(paidAt)]));
    await sql`update payment set day = paid.value ->> 1
      from json_each(${days}) as paid where payment.id = paid.value ->> 0`.execute(tx);
    more = rows.length === SALES_AT_ONCE;
    after = rows.at(-1)?.id ?? after;
  }
}
