import { sql } from 'kysely';
import { DUES } from '../database/derived/debts';
import { listOf } from '../database/fragments';
import type { Db } from '../database/tables';
import type { Day } from '../value/day';
import type { Money } from '../value/units';

type Owned = { customerId: number; day: Day; amount: Money };

/** What reached these customers' accounts, each as a running total, oldest first. */
async function readCredits(db: Db, customers: readonly number[]): Promise<Map<number, Owned[]>> {
  const theirs = sql`customerId in ${listOf(customers)}`;
  // An opening debt is settled first whatever its day, so it sorts before them all.
  const { rows } = await sql<Owned>`
    select customerId, day, sum(amount) over (partition by customerId order by day) as amount from (
      select customerId, day, amount from payment
        where ${theirs} and saleId is null and cancelledAt is null
      union all select id, iif(openingBalance > 0, '', openingDay), -openingBalance from customer
        where id in ${listOf(customers)} and openingBalance <> 0
      union all select customerId, coalesce((select max(day) from sale
          where returnOf = saleId and voidedAt is null), day), -due
        from ${DUES} where due < 0 and saleId in
          (select coalesce(returnOf, id) from sale where ${theirs} and kind = 'return'))
    order by customerId, day`.execute(db);
  const credits = new Map(customers.map((id): [number, Owned[]] => [id, []]));
  rows.forEach(row => credits.get(row.customerId)?.push(row));
  return credits;
}

/** For sales that money on account or returns have settled: the day that left nothing to pay. */
export async function readSettledDays(
  db: Db,
  saleIds: readonly number[],
): Promise<Map<number, Day>> {
  const wanted = sql`saleId in ${listOf(saleIds)}`;
  const { rows: debts } = await sql<Owned & { saleId: number }>`
    select saleId, customerId, amount,
      coalesce((select max(day) from payment where saleId = settled.saleId and cancelledAt is null), day) as day
    from (select saleId, customerId, day, owed,
        sum(due) over (partition by customerId order by day, soldAt, saleId) as amount
      from debt where owed < due and customerId in (select customerId from debt where ${wanted})) as settled
    where ${wanted} and owed = 0`.execute(db);
  const credits = await readCredits(db, [...new Set(debts.map(debt => debt.customerId))]);
  const { rows: returned } = await sql<{ saleId: number; day: Day }>`
    select returnOf as saleId, max(day) as day from sale
    where returnOf in ${listOf(saleIds)} and voidedAt is null group by returnOf`.execute(db);
  const days = new Map(returned.map(({ saleId, day }) => [saleId, day]));
  for (const { saleId, customerId, day, amount } of debts) {
    const covered = credits.get(customerId)?.find(credit => credit.amount >= amount)?.day ?? day;
    days.set(saleId, [day, covered, days.get(saleId) ?? day].sort()[2]);
  }
  return days;
}
