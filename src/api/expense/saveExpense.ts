import { z } from 'zod';
import { write, type Books } from '../books';
import { check, Refusal } from '../refusal';
import { amountRule, dayRule, textRule } from '../value/rules';
import { requireCategory } from './categories';

export const expenseSchema = z
  .object({
    amount: amountRule({ required: 'Enter an amount', sign: 'positive' }),
    categoryId: z.int().nullable().pipe(z.int('Choose a category')),
    day: dayRule,
    description: textRule(200),
    /** The part of the amount that is reclaimed. */
    tax: amountRule().default(0),
  })
  .refine(({ tax, amount }) => tax <= amount, {
    path: ['tax'],
    error: "Can't be more than the amount",
  });

export type ExpenseInput = z.input<typeof expenseSchema>;

export async function createExpense(books: Books, input: ExpenseInput): Promise<number> {
  const expense = check(expenseSchema, input);
  return write(books, async tx => {
    await requireCategory(tx, expense.categoryId, 'categoryId');
    const { id } = await tx
      .insertInto('expense')
      .values({ ...expense, createdAt: books.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  });
}

export async function updateExpense(books: Books, id: number, input: ExpenseInput): Promise<void> {
  const expense = check(expenseSchema, input);
  await write(books, async tx => {
    await requireCategory(tx, expense.categoryId, 'categoryId');
    const updated = await tx
      .updateTable('expense')
      .set(expense)
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirst();
    if (!updated) {
      throw new Refusal('This expense has been deleted');
    }
  });
}

export async function deleteExpense(books: Books, id: number): Promise<void> {
  await write(books, tx => tx.deleteFrom('expense').where('id', '=', id).execute());
}
