import { sql, type RawBuilder } from 'kysely';
import type { Money } from '../../value/units';
import type { Db } from '../tables';

// What is left on each sale. Money on account settles the oldest debts first, so a customer's
// balance is owed on their newest sales that have something due.

export const DEBT_SCHEMA = [
  `create table debt (
    saleId integer primary key,
    customerId integer not null,
    day text not null,
    soldAt integer not null,
    billed integer not null,
    due integer not null,
    owed integer not null,
    dueDay text
  ) strict`,
  'create index debtOwed on debt (customerId, day, soldAt) where owed > 0',
  'create index debtSettled on debt (customerId, day, soldAt) where owed < due',
  'create index debtByDay on debt (day, soldAt) where owed > 0',
  'create index debtDue on debt (customerId, dueDay, owed) where owed > 0 and dueDay is not null',
  'create index customerOwing on customerTotal (balance) where balance > 0',
];

const paidFor = (id: string) =>
  sql.raw(
    `(select coalesce(sum(amount), 0) from payment where saleId = ${id} and cancelledAt is null)`,
  );

/** What each sale, and each return with no sale, was billed and has left. Less than 0 is credit. */
export const DUES: RawBuilder<unknown> = sql`(
  select id as saleId, coalesce(customerId, 0) as customerId, day, soldAt, dueDay,
    total + (select coalesce(sum(total), 0) from sale as back
      where returnOf = own.id and voidedAt is null) as billed,
    total - ${paidFor('own.id')} + (select coalesce(sum(total - ${paidFor('back.id')}), 0)
      from sale as back where returnOf = own.id and voidedAt is null) as due
  from sale as own where returnOf is null and voidedAt is null)`;

/** Needs the customers' balances. */
export async function fillDebts(tx: Db): Promise<void> {
  await sql`insert into debt
    select saleId, customerId, day, soldAt, billed, due, iif(customerId = 0, due,
      max(0, min(due, balance + due - sum(due) over
        (partition by customerId order by day desc, soldAt desc, saleId desc)))), dueDay
    from ${DUES} join customerTotal using (customerId) where due > 0`.execute(tx);
}

/** Call when a sale, its payments or its returns have changed, and then `spreadBalance`. */
export async function refreshDebt(tx: Db, saleId: number): Promise<void> {
  await sql`delete from debt where saleId = ${saleId}`.execute(tx);
  await sql`insert into debt
    select saleId, customerId, day, soldAt, billed, due,
      iif(customerId = 0 or exists (select 1 from debt where owed > 0 and customerId = dues.customerId
        and (day, soldAt, saleId) < (dues.day, dues.soldAt, dues.saleId)), due, 0), dueDay
    from ${DUES} as dues where saleId = ${saleId} and due > 0`.execute(tx);
}

const SETTLE = { room: sql`owed`, open: sql`owed > 0`, order: sql`day, soldAt, saleId` };
const REOPEN = {
  room: sql`(due - owed)`,
  open: sql`owed < due`,
  order: sql`day desc, soldAt desc, saleId desc`,
};

/** Settles a customer's oldest debts, or reopens the last settled, until they match the balance. */
export async function spreadBalance(tx: Db, customerId: number): Promise<void> {
  // In growing batches, so that the work follows the sales that change and not all that are open.
  for (let batch = 8; ; batch *= 4) {
    const { rows } = await sql<{ gap: Money; settled: number }>`
      select max(balance, 0) - unpaid as gap,
        exists (select 1 from debt where customerId = ${customerId} and owed < due) as settled
      from customerTotal where customerId = ${customerId}`.execute(tx);
    const [{ gap, settled }] = rows;
    // What no sale accounts for is the opening balance.
    if (gap === 0 || (gap > 0 && !settled)) {
      return;
    }
    const { room, open, order } = gap < 0 ? SETTLE : REOPEN;
    const amount = sql.lit(Math.abs(gap));
    await sql`update debt set owed = owed + ${sql.lit(Math.sign(gap))} * min(room, ${amount} - before)
      from (select saleId as id, ${room} as room, sum(${room}) over (order by ${order}) - ${room} as before
        from (select * from debt where customerId = ${customerId} and ${open}
          order by ${order} limit ${batch}))
      where saleId = id and before < ${amount}`.execute(tx);
  }
}
