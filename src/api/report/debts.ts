import { sql } from 'kysely';
import type { Db } from '../database/tables';
import type { Day } from '../value/day';
import type { Money } from '../value/units';

export interface Debts {
  owed: Money;
  /** What the business owes its customers. It is not set against `owed`. */
  credit: Money;
}

/** Where customers stood at the end of a day. It reads every earlier sale, so it is for files only. */
export async function debtsOn(db: Db, day: Day): Promise<Debts> {
  // Each part is summed before they meet, so that nothing large is sorted.
  const { rows } = await sql<Debts>`
    select coalesce(sum(max(balance, 0)), 0) as owed, coalesce(sum(max(-balance, 0)), 0) as credit
    from (select sum(amount) as balance from (
      select id as customerId, openingBalance as amount from customer where openingDay <= ${day}
      union all select customerId, sum(total) from sale
        where customerId is not null and day <= ${day} and voidedAt is null group by customerId
      union all select customerId, -sum(amount) from payment
        where customerId is not null and day <= ${day} and cancelledAt is null group by customerId
      union all select null, sum(total) from sale
        where customerId is null and day <= ${day} and voidedAt is null
      union all select null, -sum(amount) from payment
        where customerId is null and day <= ${day} and cancelledAt is null
    ) group by customerId)`.execute(db);
  return rows[0];
}
