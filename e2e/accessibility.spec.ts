import AxeBuilder from '@axe-core/playwright';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Routes } from '../src/navigation/routes';
import { expect, test, type App } from './app';

/** Checks what is showing once `words` are, in light and in dark. */
async function audit(app: App, words: string | RegExp) {
  const { page } = app;
  await expect(app.text(words).last()).toBeVisible();
  const title = page.getByRole('heading', { level: 1 }).last();
  const inkOf = () => title.evaluate(heading => getComputedStyle(heading).color);

  for (const next of ['dark', 'light'] as const) {
    // The invoice's page runs no scripts, so invoicePages.spec.ts checks it on its own.
    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ['violations'], iframes: false })
      .setLegacyMode()
      .exclude('iframe')
      .analyze();
    const faults = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}\n${nodes[0].failureSummary}`);
    expect.soft(faults, `${page.url()} at "${words}", before turning ${next}`).toEqual([]);

    const ink = await inkOf();
    await page.emulateMedia({ colorScheme: next });
    await expect.poll(inkOf).not.toBe(ink);
  }
}

/** A low item, a customer who owes for a sale, a void sale, and an expense that makes a loss. */
async function openShop(app: App) {
  await app.setUp();
  await app.addItem({ 'Low-stock threshold': '9' });
  await app.tap('New Sale', 'Candle', 'Choose customer', 'Add customer');
  await app.fill({ Name: 'Zoë Hart', Phone: '555 0199', Email: 'zoe@example.com' });
  await app.tap('Save customer');
  await app.toggle('Paid').click();
  await app.tap('Save');
  await app.sell();
  await app.tap('Void');
  await app.answer('Void');
  await expect(app.button('Void')).toBeHidden();
  await app.home();
  await app.tap('Add expense');
  await app.fill({ Amount: '25', Description: 'Market pitch' });
  await app.tap('Rent', 'Save');
  await app.see('Net profit -$22.00');
}

/** A route's address, words that show once its data has loaded, and what it leads to. */
type Visit = [address: string, words: string | RegExp, more?: (app: App) => Promise<void>];

const SELLING = {
  Home: ['/', '1 unpaid'],
  Items: [
    '/items',
    '9 in stock',
    async app => {
      await app.tap(/^Candle/);
      await audit(app, 'Stock history');
      await app.page.goto('/items');
      await app.tap('Scan');
      await audit(app, 'the code below');
    },
  ],
  ItemEdit: [
    '/item/1',
    'Stock history',
    async app => {
      await app.fill({ Name: '' });
      await app.tap('Save');
      await audit(app, /^Enter a name/);
    },
  ],
  ReceiveStock: ['/item/1/receive', 'Quantity received'],
  StockHistory: ['/item/1/history', /INV-0001/],
  NewSale: [
    '/new-sale',
    'Candle',
    async app => {
      await app.tap('Candle');
      await audit(app, 'Note on invoice');
      await app.tap('Choose customer');
      await audit(app, 'zoe@example.com');
    },
  ],
  Sales: ['/sales', /INV-0002/],
  SaleDetail: [
    '/sale/1',
    'Mark paid',
    async app => {
      await app.tap('Void');
      await audit(app, 'Void and re-enter');
    },
  ],
  Invoice: ['/sale/1/invoice', /free PDFs left/],
} satisfies Partial<Record<keyof Routes, Visit>>;

const BOOKKEEPING = {
  Customers: [
    '/customers',
    'zoe@example.com',
    async app => {
      await app.tap('Add customer');
      await audit(app, 'Never printed');
    },
  ],
  CustomerDetail: ['/customer/1', 'INV-0001'],
  CustomerEdit: ['/edit-customer/1', 'Never printed'],
  Expenses: [
    '/expenses',
    'Market pitch',
    async app => {
      await app.tap('All categories');
      await audit(app, 'Utilities');
    },
  ],
  ExpenseEdit: [
    '/expense/1',
    'Utilities',
    async app => {
      await app.tap('Date Today');
      await audit(app, 'Choose a date');
    },
  ],
  Categories: [
    '/categories',
    '1 expense',
    async app => {
      await app.tap(/^Rent/);
      await audit(app, 'Edit category');
    },
  ],
  Reports: [
    '/reports',
    'Sales trend',
    async app => {
      await app.tap('By item');
      await audit(app, '1 sold');
      await app.tap('Custom');
      await audit(app, 'Choose dates');
    },
  ],
} satisfies Partial<Record<keyof Routes, Visit>>;

const HOUSEKEEPING = {
  Settings: ['/settings', 'No backup yet'],
  Export: ['/export', 'Export is part of Pro'],
  Import: [
    '/import',
    'Bring your items in',
    async app => {
      await app.choose('Choose file', 'stock.csv', 'Name,Qty,Price\nCandle,1,5\nSoap,2,3\n,1,1');
      await audit(app, 'Left out');
      await app.tap('Change columns');
      await audit(app, 'The file has headings');
      await app.tap('Done', /^Encoding/);
      await audit(app, 'Western European');
    },
  ],
  Restore: [
    '/restore',
    'Bring your books back',
    async app => {
      await app.page.goto('/settings');
      const { bytes } = await app.download('Back up now');
      await app.tap('Restore a backup');
      await app.choose('Choose a backup', 'shop.backup', bytes);
      await audit(app, 'This replaces');
    },
  ],
  Paywall: ['/pro?limit=items', 'Renews automatically'],
  Privacy: ['/privacy', /^Privacy/],
  Terms: ['/terms', /^Terms/],
} satisfies Partial<Record<keyof Routes, Visit>>;

const TOURS: Record<string, Record<string, Visit>> = {
  selling: SELLING,
  bookkeeping: BOOKKEEPING,
  housekeeping: HOUSEKEEPING,
};

test('no route is left out of the tours', () => {
  const source = readFileSync(join(__dirname, '../src/navigation/routes.ts'), 'utf8');
  const body = /^export type Routes = \{$(.*?)^\};$/ms.exec(source)![1];
  const routes = [...body.matchAll(/^ {2}(\w+):/gm)].map(([, name]) => name);
  const toured = ['Onboarding', ...Object.values(TOURS).flatMap(Object.keys)];
  expect(toured.sort()).toEqual(routes.sort());
});

test('axe finds nothing serious in Onboarding @both', async ({ app }) => {
  await app.page.goto('/');
  await app.fill({ Currency: 'dol', 'Tax rate': '20' });
  await app.tap('Get started');
  await audit(app, /^Enter a name/);
});

for (const [name, tour] of Object.entries(TOURS)) {
  test(`axe finds nothing serious in the ${name} screens @both`, async ({ app }) => {
    test.slow();
    await openShop(app);
    for (const [route, [address, words, more]] of Object.entries(tour)) {
      await test.step(route, async () => {
        await app.page.goto(address);
        await audit(app, words);
        await more?.(app);
      });
    }
  });
}
