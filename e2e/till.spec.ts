import { expect, test } from './app';

test.beforeEach(({ app }) => app.setUp());

test('a tile sold by weight asks for the weight, and a scan does not @both', async ({ app }) => {
  await app.addItem({ Name: 'Cheddar', SKU: 'CH1', 'Sold by': 'kg', 'Sale price': '25' });
  await app.tap('New Sale', 'Cheddar');
  await expect(app.field('Quantity of Cheddar')).toBeFocused();
  await app.page.keyboard.type('0.285');
  await app.see('Subtotal $7.13');

  await app.fill({ 'Search items': 'CH1' });
  await app.page.keyboard.press('Enter');
  await expect(app.field('Quantity of Cheddar')).toHaveValue('1.285');
  await expect(app.field('Search items')).toBeFocused();
});

test('an item without a tile is sold from All items, by card', async ({ app }) => {
  for (const Name of 'ABCDEFG') {
    await app.addItem({ Name });
  }
  await app.tap('New Sale', 'A');
  await expect(app.button('G')).toBeHidden();
  await app.tap('All items');
  await expect(app.field('Quantity of A')).toBeHidden();
  await app.tap('G', 'Payment Cash');
  await app.answer('Card');
  await expect(app.field('Quantity of A')).toBeVisible();
  await app.tap('Save');
  await app.see('Charged $11.00');
  await expect(app.text(/· Card/)).toBeVisible();
});

test('the camera, calendar and importer load only when they are opened', async ({ app, page }) => {
  const fetched = (name: string) =>
    page.evaluate(
      part => performance.getEntriesByType('resource').some(file => file.name.includes(part)),
      `/assets/${name}`,
    );
  await app.addItem();
  await app.sell();
  await app.tap('Back');
  for (const name of ['CameraView', 'zxing', 'Calendar', 'ImportScreen', 'ReportsScreen']) {
    expect([name, await fetched(name)]).toEqual([name, false]);
  }
  await app.tap('Custom');
  await expect.poll(() => fetched('Calendar')).toBe(true);
});
