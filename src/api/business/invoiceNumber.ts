import { sql } from 'kysely';
import { z } from 'zod';
import { readLocal, writeLocal } from '../database/localState';
import { precompiled } from '../database/precompiled';
import type { Db } from '../database/tables';

/** The largest next number that can be typed. */
export const MAX_INVOICE_NO = 999_999_999;

const KEY = 'issuedNumbers';
const PADDED = 4;
// Selling can carry the counter one digit past what can be typed.
const LONGEST = String(MAX_INVOICE_NO).length + 1;

export function invoiceNumber(prefix: string, counter: number): string {
  return prefix + String(counter).padStart(PADDED, '0');
}

async function readRemembered(db: Db): Promise<string[]> {
  return (await readLocal(db, KEY, z.array(z.string()))) ?? [];
}

/** Call before a restore drops the sales, so that this device never issues their numbers again. */
export async function rememberIssuedNumbers(tx: Db): Promise<void> {
  // The last of each ten thousand, which holds the last under any prefix, wherever that ends.
  const { rows } = await sql<{ last: string }>`
    select max(number) as last
    from (select number from sale
      union all select value from json_each(${JSON.stringify(await readRemembered(tx))}))
    group by substr(number, 1, length(number) - ${PADDED})`.execute(tx);
  await writeLocal(
    tx,
    KEY,
    rows.map(row => row.last),
  );
}

/** The counter that makes `number` with this prefix, or 0 if none does. */
function counterOf(number: string, prefix: string): number {
  const counter = Number(/^\d+$/.exec(number.slice(prefix.length))?.[0] ?? 0);
  return counter < 10 ** LONGEST && invoiceNumber(prefix, counter) === number ? counter : 0;
}

async function lastCounterInBooks(db: Db, prefix: string): Promise<number> {
  // Numbers sort as their counters do only among those of one length, so each length is one seek.
  for (let digits = LONGEST; digits >= PADDED; digits--) {
    const lowest = digits === PADDED ? 1 : 10 ** (digits - 1);
    const issued = await db
      .selectFrom('sale')
      .select('number')
      .where(sql<boolean>`rtrim(number, '0123456789') = rtrim(${prefix}, '0123456789')`)
      .where(sql<boolean>`length(number) = length(${prefix}) + ${digits}`)
      .where('number', '>=', invoiceNumber(prefix, lowest))
      .where('number', '<=', invoiceNumber(prefix, 10 ** digits - 1))
      .orderBy('number', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (issued) {
      return counterOf(issued.number, prefix);
    }
  }
  return 0;
}

/**
 * The lowest counter from which `prefix` can never repeat an issued number, whichever prefix that
 * was issued under: `INV-1` and 1 make the same number as `INV-` and 10001.
 */
export async function firstFreeInvoiceNo(db: Db, prefix: string): Promise<number> {
  const remembered = (await readRemembered(db)).map(number => counterOf(number, prefix));
  return Math.max(await lastCounterInBooks(db, prefix), ...remembered) + 1;
}

const CREDIT_NOTE_PREFIX = 'CN-';

const countOn = (column: 'nextInvoiceNo' | 'nextCreditNo') =>
  precompiled(db =>
    db
      .updateTable('settings')
      .set(eb => ({ [column]: eb(column, '+', 1) }))
      .returning(['invoicePrefix', sql<number>`${sql.ref(column)} - 1`.as('counter')])
      .compile(),
  );

const COUNTERS = { invoice: countOn('nextInvoiceNo'), creditNote: countOn('nextCreditNo') };

const findIssued = precompiled((db, number: string) =>
  sql`select 1 from sale where (rtrim(number, '0123456789'), length(number), number) =
    (rtrim(${number}, '0123456789'), length(${number}), ${number})`.compile(db),
);

/** The next number of a series that no document has. It moves the counter past it. */
export async function takeNumber(tx: Db, series: keyof typeof COUNTERS): Promise<string> {
  for (;;) {
    const [{ invoicePrefix, counter }] = await COUNTERS[series](tx);
    const number = invoiceNumber(
      series === 'invoice' ? invoicePrefix : CREDIT_NOTE_PREFIX,
      counter,
    );
    if ((await findIssued(tx, number)).length === 0) {
      return number;
    }
  }
}
