import { expect, test } from './app';

test("the browser's Back closes an open sheet first, and then its screen @both", async ({
  app,
}) => {
  await app.setUp();
  await app.tap('Expenses', 'Custom');
  await expect(app.heading('Choose dates')).toBeVisible();
  await app.page.goBack();
  await expect(app.heading('Choose dates')).toBeHidden();
  await expect(app.heading('Expenses')).toBeVisible();
  await expect(app.page).toHaveURL(/expenses/);
  await app.page.goBack();
  await expect(app.button('Reports')).toBeVisible();
});

test('Back from a changed form in a sheet asks, and keeps the sale under it', async ({ app }) => {
  await app.setUp();
  await app.addItem();
  await app.tap('New Sale', 'Candle', 'Choose customer', 'Add customer');
  await app.fill({ Name: 'Corner Cafe' });
  await app.page.goBack();
  await app.answer('Discard');
  await expect(app.field('Name')).toBeHidden();
  await expect(app.field('Quantity of Candle')).toBeVisible();
});

test('Back closes a sheet over a changed form without a question', async ({ app }) => {
  await app.setUp();
  await app.tap('Add expense');
  await app.fill({ Amount: '40' });
  await app.tap('Date Today');
  await expect(app.heading('Choose a date')).toBeVisible();
  await app.page.goBack();
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await expect(app.page).toHaveURL(/expense/);
  await app.page.goBack();
  await expect(app.heading('Discard your changes?')).toBeVisible();
});
