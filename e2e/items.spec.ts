import { expect, test } from './app';

test.beforeEach(({ app }) => app.setUp());

test('a price typed with a comma is the same after each save', async ({ app }) => {
  await app.addItem({ 'Sale price': '7,99' });
  await app.tap('Items', /^Candle/);
  await expect(app.field('Sale price')).toHaveValue('7.99');
  await app.tap('Save', /^Candle.*\$7\.99/);
  await expect(app.field('Sale price')).toHaveValue('7.99');
});

test('bad input gets a message at its field', async ({ app }) => {
  await app.addItem({ Barcode: '012345000065' });
  await app.tap('Items', 'Add item');
  await app.fill({ 'Sale price': '1.999', 'Unit cost': '4006381333931', Quantity: '-1' });
  await app.tap('Save');
  for (const message of [
    'Enter a name',
    'at most 2 decimals',
    'looks like a barcode',
    "Can't be negative",
  ]) {
    await expect(app.text(message)).toBeVisible();
  }
  await app.fill({
    Name: 'Soap',
    'Sale price': '1,250',
    'Unit cost': '',
    Quantity: '',
    Barcode: '01234565',
  });
  await expect(app.field('Sale price')).toHaveValue('1250.00');
  await app.tap('Save');
  await expect(app.text('Already used by Candle')).toBeVisible();
});

test("leaving a changed form asks first, by the app's Back or the browser's", async ({
  app,
  page,
}) => {
  await app.tap('Items', 'Add item');
  await app.fill({ Name: 'Soap' });
  await page.goBack();
  await app.answer('Keep editing');
  await expect(app.field('Name')).toHaveValue('Soap');
  await app.tap('Back');
  await app.answer('Discard');
  await expect(app.text('No items yet')).toBeVisible();
  await expect(page).toHaveURL('/items');
});

test('a sold item is archived in place of deleted, and can come back @both', async ({ app }) => {
  await app.addItem();
  await app.addItem({ Name: 'Crème' });
  await app.sell();
  await app.tap('Back', 'Items');
  await app.fill({ 'Search items': 'creme' });
  await expect(app.button(/^Candle/)).toBeHidden();
  await app.tap(/^Crème/, 'Delete');
  await app.answer('Delete');
  await expect(app.text('No items match')).toBeVisible();

  await app.tap('Clear search', /^Candle/, 'Delete');
  await app.answer('Archive');
  await expect(app.button('Unarchive')).toBeVisible();
  await app.home();
  await app.see('Inventory value $0.00');
  await app.tap('Items', 'Archived', /^Candle/, 'Unarchive');
  await expect(app.button('Archive')).toBeVisible();
});

test('splitting the screen keeps what was typed @tablet', async ({ app, page }) => {
  await app.tap('Items', 'Add item');
  await app.fill({ Name: 'Soap' });
  await page.setViewportSize({ width: 500, height: 768 });
  await expect(app.field('Search items')).toBeHidden();
  await expect(app.field('Name')).toHaveValue('Soap');
  await page.setViewportSize({ width: 1024, height: 768 });
  await app.tap('Save');
  await expect(app.button(/^Soap/)).toBeVisible();
});
