import { newRequestId, today, type Books } from '../../src/api/books';
import { setUpBusiness } from '../../src/api/business/settings';
import { BLANK_CUSTOMER, createCustomer } from '../../src/api/customer/customers';
import { createExpense } from '../../src/api/expense/saveExpense';
import { getItem } from '../../src/api/item/findItems';
import { BLANK_ITEM } from '../../src/api/item/item';
import { createItem } from '../../src/api/item/saveItem';
import { takePayment } from '../../src/api/payment/payments';
import { recordReturn } from '../../src/api/sale/recordReturn';
import { recordSale } from '../../src/api/sale/recordSale';
import { voidSale } from '../../src/api/sale/voidSale';
import { recordCount } from '../../src/api/stock/count';
import { receiveStock } from '../../src/api/stock/delivery';
import { writeOffStock } from '../../src/api/stock/writeOff';
import { currencyDecimals } from '../../src/api/value/currency';
import { noonOf } from '../../src/api/value/day';
import { readDecimal, toUnits } from '../../src/api/value/decimal';
import {
  COST_DECIMALS,
  QUANTITY_DECIMALS,
  RATE_DECIMALS,
  type Money,
} from '../../src/api/value/units';
import { grantPro } from '../../test/kit/grantPro';
import type { StepOf } from './story';

const FIRST_DAY = '2026-01-05';
// The first of the categories that new books start with.
const EXPENSE_CATEGORY = 1;

export type OpenBooks = (now: () => number) => Promise<Books>;
type Event = StepOf<
  'day' | 'item' | 'receive' | 'sell' | 'return' | 'void' | 'pay' | 'lose' | 'count' | 'expense'
>;

export interface StoryShop {
  books: Books;
  play: (step: Event) => Promise<unknown>;
}

function units(text: string, decimals: number): number {
  const decimal = readDecimal(text, { decimal: '.', group: ',' });
  const value = decimal && toUnits(decimal, decimals);
  if (value === null) {
    throw new Error(`${text} must be a number with at most ${decimals} decimals`);
  }
  return value;
}

function known<Value>(values: Map<string, Value>, noun: string, name = ''): Value {
  const value = values.get(name);
  if (value === undefined) {
    throw new Error(`There is no ${noun} "${name}"`);
  }
  return value;
}

/** New books on Pro, which take a story's steps through the functions that the screens call. */
export async function openStoryShop(open: OpenBooks, shop: StepOf<'shop'>): Promise<StoryShop> {
  let now = +noonOf(FIRST_DAY);
  const books = await open(() => now);
  const { currency, pricesIncludeTax } = shop;
  await setUpBusiness(books, {
    name: 'Story',
    currency,
    pricesIncludeTax,
    taxRate: units(shop.tax, RATE_DECIMALS),
  });
  await grantPro(books);
  const decimals = currencyDecimals(currency.toUpperCase());
  const items = new Map<string, { id: number; price: Money }>();
  const [customers, sales] = [new Map<string, number>(), new Map<string, number>()];

  const money = (text = '0') => units(text, decimals);
  const quantityOf = (line: { quantity: string }) => units(line.quantity, QUANTITY_DECIMALS);
  const stocked = (line: { item?: string; quantity: string }) => ({
    itemId: known(items, 'item', line.item).id,
    quantity: quantityOf(line),
  });
  const priced = (line: StepOf<'return'>['lines'][number]) => ({
    ...stocked(line),
    unitPrice: line.price === undefined ? known(items, 'item', line.item).price : money(line.price),
    damaged: line.damaged,
  });
  const tenders = ({ pay }: StepOf<'sell' | 'return'>) =>
    pay.map(({ method, amount }) => ({
      method,
      amount: amount === undefined ? null : money(amount),
    }));

  async function customerId(name?: string): Promise<number | null> {
    if (name !== undefined && !customers.has(name)) {
      customers.set(name, await createCustomer(books, { ...BLANK_CUSTOMER, name }));
    }
    return name === undefined ? null : known(customers, 'customer', name);
  }

  async function addItem({ item: name, quantity, cost, price, tax }: StepOf<'item'>) {
    if (items.has(name)) {
      throw new Error(`There is already an item "${name}"`);
    }
    const id = await createItem(books, {
      ...BLANK_ITEM,
      name,
      tracked: quantity !== undefined,
      quantity: quantityOf({ quantity: quantity ?? '0' }),
      unitCost: units(cost, decimals + COST_DECIMALS),
      salePrice: money(price),
      taxRate: tax === undefined ? null : units(tax, RATE_DECIMALS),
    });
    items.set(name, { id, price: money(price) });
  }

  async function sell(id: string, step: StepOf<'sell'>) {
    const sale = {
      id,
      lines: step.lines.map(priced),
      customerId: await customerId(step.customer),
      discount: money(step.discount),
      parts: tenders(step),
      paymentMethod: 'cash',
      paid: false,
    };
    sales.set(step.id ?? id, await recordSale(books, sale, { sellAnyway: true }));
  }

  async function takeBack(id: string, step: StepOf<'return'>) {
    const refunds = tenders(step);
    if (step.of === undefined) {
      return recordReturn(books, {
        id,
        refunds,
        from: 'none',
        lines: step.lines.map(priced),
        customerId: await customerId(step.customer),
      });
    }
    const lines = step.lines.map(line => ({
      position: line.line ?? -1,
      quantity: quantityOf(line),
      damaged: line.damaged,
    }));
    return recordReturn(books, {
      id,
      refunds,
      from: 'sale',
      saleId: known(sales, 'sale', step.of),
      lines,
    });
  }

  async function play(step: Event): Promise<unknown> {
    const id = await newRequestId(books);
    switch (step.do) {
      case 'day':
        now = +noonOf(step.day);
        return;
      case 'item':
        return addItem(step);
      case 'receive':
        return receiveStock(books, {
          id,
          tax: money(step.tax),
          lines: step.lines.map(line => ({ ...stocked(line), total: money(line.total) })),
        });
      case 'sell':
        return sell(id, step);
      case 'return':
        return takeBack(id, step);
      case 'void':
        return voidSale(books, known(sales, 'sale', step.of));
      case 'pay':
        return takePayment(books, {
          id,
          customerId: await customerId(step.customer),
          method: step.method,
          amount: money(step.amount),
        });
      case 'lose':
        return writeOffStock(books, { id, reason: 'missing', lines: [stocked(step)] });
      case 'count': {
        const { itemId, quantity: counted } = stocked(step);
        const expected = (await getItem(books, itemId))?.quantity ?? 0;
        return recordCount(books, { id, lines: [{ itemId, counted, expected }] });
      }
      case 'expense':
        return createExpense(books, {
          amount: money(step.amount),
          tax: money(step.tax),
          categoryId: EXPENSE_CATEGORY,
          day: today(books),
          description: '',
        });
    }
  }

  return { books, play };
}
