import { z } from 'zod';
import { write, type Books } from '../books';
import { check } from '../refusal';
import { emailRule, MAX_NOTES, nameRule, textRule } from '../value/rules';
import { searchText } from '../value/search';

export const customerSchema = z.object({
  name: nameRule,
  phone: textRule(40),
  email: emailRule,
  address: textRule(300),
  notes: textRule(MAX_NOTES),
});

export type CustomerInput = z.input<typeof customerSchema>;

export const BLANK_CUSTOMER: CustomerInput = {
  name: '',
  phone: '',
  email: '',
  address: '',
  notes: '',
};

export async function createCustomer(books: Books, input: CustomerInput): Promise<number> {
  const customer = check(customerSchema, input);
  const search = searchText(customer.name, customer.phone, customer.email);
  const { id } = await write(books, tx =>
    tx
      .insertInto('customer')
      .values({ ...customer, search, createdAt: books.now() })
      .returning('id')
      .executeTakeFirstOrThrow(),
  );
  return id;
}
