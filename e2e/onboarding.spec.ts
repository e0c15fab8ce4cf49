import { expect, test } from './app';

test.use({ locale: 'de-DE' });

test('a shop with a tax rate is asked whether its prices include it', async ({ app, page }) => {
  await page.goto('/');
  await app.fill({ 'Business name': 'Studio Nord' });
  await expect(app.toggle('Prices include tax')).toBeHidden();
  await app.fill({ 'Tax rate': '19' });
  await app.toggle('Prices include tax').click();
  await app.tap('Get started');
  await app.addItem({ 'Sale price': '12,50' });
  await app.sell('Candle', '1');
  await app.see('Total 12,50 €', 'Tax 2,00 €');
});
