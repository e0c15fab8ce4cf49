import type { Locator } from '@playwright/test';
import { expect, test } from './app';

const NAMES = Array.from({ length: 40 }, (_, index) => `Mug ${index + 10}`);

/** Scrolls the list that holds `row`, and waits until the page has heard of it. */
const scrollTo = (row: Locator, top: number) =>
  row.evaluate((element, offset) => {
    let list = element;
    while (getComputedStyle(list).overflowY !== 'auto') {
      list = list.parentElement!;
    }
    list.scrollTop = offset;
    return new Promise(heard => list.addEventListener('scroll', () => heard(null)));
  }, top);

test.beforeEach(async ({ app }) => {
  await app.page.clock.install();
  await app.setUp();
  await app.tap('Items', 'Import items');
  const rows = NAMES.map(name => `${name},${name.replace(' ', '')},5,9`);
  await app.choose('Choose file', 'mugs.csv', ['Name,SKU,Quantity,Price', ...rows].join('\n'));
  await app.tap('Import 40 items');
  await expect(app.button(/^Mug 10, 5 in stock/)).toBeVisible();
});

test('rows are drawn during a scroll, and not only when it ends', async ({ app, page }) => {
  const row = app.button(/^Mug/).first();
  // With the clock stopped, the pause that ends a scroll never comes.
  await page.clock.pauseAt(Date.now() + 600_000);
  await scrollTo(row, 10);
  await page.clock.runFor(20);
  await scrollTo(row, 1500);
  await expect(app.button(/^Mug 35/)).toBeInViewport();
});

test('typing never lands in the line that takes the place of one scrolled away', async ({
  app,
  page,
}) => {
  await page.goto('/new-sale');
  for (const name of NAMES.slice(0, 30)) {
    await app.fill({ 'Search items': name.replace(' ', '') });
    await page.keyboard.press('Enter');
  }
  await app.see('Subtotal $270.00');
  await app.tap(/^Save/, 'Return', 'Everything');
  await app.see('Refund $297.00');
  await app.field('Quantity of Mug 10').focus();
  await scrollTo(app.field('Quantity of Mug 10'), 4000);
  await expect(app.field('Quantity of Mug 10')).toBeHidden();
  await page.keyboard.type('0.5');
  await app.see('Refund $297.00');
});
