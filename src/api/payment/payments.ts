import { z } from 'zod';
import { write, type Books } from '../books';
import { findCustomer } from '../customer/findCustomers';
import type { Db } from '../database/tables';
import {
  cancelPayments,
  methodRule,
  postPayments,
  readBalance,
  settle,
  type Payer,
} from '../ledger/money';
import { check, Refusal } from '../refusal';
import { requireSale } from '../sale/findSales';
import { dayOf } from '../value/day';
import { amountRule, dayRule, requestIdRule } from '../value/rules';
import type { Money } from '../value/units';

export const paymentSchema = z.object({
  id: requestIdRule,
  /** For one sale, or with none for a customer's account. */
  saleId: z.int().nullable().default(null),
  customerId: z.int().nullable().default(null),
  method: methodRule,
  amount: amountRule({ required: 'Enter an amount', sign: 'positive' }),
  /** Pays a customer's credit back to them. */
  refund: z.boolean().default(false),
  /** Null is today. */
  day: dayRule.nullable().default(null),
});

export type PaymentInput = z.input<typeof paymentSchema>;
type PaymentFields = z.output<typeof paymentSchema>;

async function payerOfSale(tx: Db, saleId: number, amount: Money): Promise<Payer> {
  const { owed, customerId, number } = await requireSale(tx, saleId);
  if (amount < 0 || amount > owed) {
    throw new Refusal(
      owed === 0 ? `Nothing is left to pay on ${number}` : 'That is more than is left to pay',
      'amount',
    );
  }
  return { saleId, customerId };
}

async function payerOfAccount(tx: Db, customerId: number | null, amount: Money): Promise<Payer> {
  if (customerId === null || !(await findCustomer(tx, customerId))) {
    throw new Refusal('Choose a customer');
  }
  if (amount < 0 && amount < (await readBalance(tx, customerId))) {
    throw new Refusal('That is more than their credit', 'amount');
  }
  return { saleId: null, customerId };
}

async function storePayment(
  tx: Db,
  { id, saleId, customerId, refund, ...payment }: PaymentFields,
  now: number,
): Promise<void> {
  if (await tx.selectFrom('payment').select('id').where('uuid', '=', id).executeTakeFirst()) {
    return;
  }
  const [amount, day] = [refund ? -payment.amount : payment.amount, payment.day ?? dayOf(now)];
  if (day > dayOf(now)) {
    throw new Refusal("Can't be in the future", 'day');
  }
  const payer =
    saleId === null
      ? await payerOfAccount(tx, customerId, amount)
      : await payerOfSale(tx, saleId, amount);
  await postPayments(tx, payer, [{ uuid: id, method: payment.method, amount, day }], now);
  await settle(tx, payer);
}

/** Money on account settles the oldest debts first, and the rest is credit. A repeat saves nothing. */
export async function takePayment(books: Books, input: PaymentInput): Promise<void> {
  const payment = check(paymentSchema, input);
  await write(books, tx => storePayment(tx, payment, books.now()));
}

/** The payment stays on record as cancelled. */
export async function cancelPayment(books: Books, id: number): Promise<void> {
  await write(books, async tx => {
    const payer = await tx
      .selectFrom('payment')
      .select(['saleId', 'customerId'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (!payer) {
      throw new Refusal('There is no such payment');
    }
    await cancelPayments(tx, { id }, books.now());
    await settle(tx, payer);
  });
}

/** Cancels the payments that were taken for this sale alone. */
export async function markUnpaid(books: Books, saleId: number): Promise<void> {
  await write(books, async tx => {
    const { customerId } = await requireSale(tx, saleId);
    await cancelPayments(tx, { saleId }, books.now());
    await settle(tx, { saleId, customerId });
  });
}
