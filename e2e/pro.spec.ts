import { expect, test } from './app';
import { buyPro } from './pro';

test('Pro outlives a reload', async ({ app }) => {
  await app.setUp();
  await buyPro(app);
  await app.page.goto('/pro');
  await expect(app.text('You have Pro')).toBeVisible();
});
