import { expect, test } from './app';

test.use({ viewport: { width: 320, height: 568 } });

test("the Scanner's field for a typed code is in view on the smallest phone", async ({ app }) => {
  await app.setUp();
  await app.tap('Items', 'Scan');
  await expect(app.button('Done')).toBeInViewport({ ratio: 0.99 });
  await expect(app.field('Type a code')).toBeInViewport({ ratio: 0.99 });
});
