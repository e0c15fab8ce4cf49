import { sql } from 'kysely';
import { dialledNumber } from '../customer/contact';
import { BLANK_CUSTOMER, customerColumns } from '../customer/customers';
import { insertCustomers } from '../customer/insertCustomers';
import { storeOpeningBalance } from '../customer/openingBalances';
import { updateRows } from '../database/bulk';
import { listOf } from '../database/fragments';
import { dayOf } from '../value/day';
import { matchRows, type Matching } from './match';
import { inSlices } from './pace';
import { sameKey } from './row';
import { PAGE, withhold, type Target } from './step';
import { fitNotes, withWholeName } from './text';

const DETAILS = ['name', 'phone', 'email', 'address', 'taxNumber', 'notes'] as const;
/** Enough of a number to know it by, with or without its country code or leading 0. */
const LAST_DIGITS = 8;
const HAS_TRADED =
  'They have sales or payments here, so the balance in the file is not used. Change it on their page.';

const MATCHING: Matching = {
  codesOf: ({ email, phone = '' }) => [sameKey(email), dialledNumber(phone).slice(-LAST_DIGITS)],
  renames: false,
};

export const customers: Target = {
  readPage: (db, after) =>
    db
      .selectFrom('customer')
      .select(['id', 'uuid', 'openingBalance', ...DETAILS])
      .where('deleted', '=', 0)
      .where('id', '>', after)
      .orderBy('id')
      .limit(PAGE)
      .execute(),

  match: (rows, known, answers, job) => matchRows(rows, known, MATCHING, answers, job),

  // A file's balance counts the sales that these books already hold, so it would double them.
  async refine(db, steps) {
    const owing = steps.filter(step => step.existing && step.values.openingBalance !== undefined);
    const traded = await db
      .selectFrom('customer')
      .select('id')
      .where('id', 'in', listOf(owing.map(step => step.existing!.id)))
      .where(
        sql<boolean>`(exists (select 1 from sale where customerId = customer.id)
          or exists (select 1 from payment where customerId = customer.id))`,
      )
      .execute();
    const ids = new Set(traded.map(customer => customer.id));
    owing.forEach(
      step => ids.has(step.existing!.id) && withhold(step, 'openingBalance', HAS_TRADED),
    );
    const debts = steps.map(
      ({ action, values }) => (action === 'add' && values.openingBalance) || 0,
    );
    return { total: debts.reduce((total, debt) => total + Math.max(debt, 0), 0) };
  },

  async carryOut(tx, steps, _, now, job) {
    await inSlices(steps, job, async slice => {
      const added = slice
        .filter(step => !step.existing)
        .map(({ values, row }) => ({
          ...BLANK_CUSTOMER,
          ...values,
          notes: fitNotes(withWholeName(values.notes ?? '', row.wholeName)),
        }));
      await insertCustomers(tx, added, now);
      const changed = slice.flatMap(({ existing, values }) =>
        existing
          ? { id: existing.id, ...customerColumns({ ...BLANK_CUSTOMER, ...existing, ...values }) }
          : [],
      );
      await updateRows(tx, 'customer', changed, ['id'], [...DETAILS, 'search']);
      for (const { existing, values } of slice) {
        if (existing && values.openingBalance !== undefined) {
          await storeOpeningBalance(tx, existing.id, {
            amount: values.openingBalance,
            day: dayOf(now),
          });
        }
      }
    });
  },
};
