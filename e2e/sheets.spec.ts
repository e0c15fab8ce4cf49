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
