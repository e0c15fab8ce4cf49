import { expect, test, type App } from './app';
import { axeFaults } from './sweep/axe';
import { enlargeText, findLayoutFaults, reportLargeText } from './sweep/largeText';
import { dealRoutes, ROUTES } from './sweep/routes';
import { forEachRoute, SWEEP_OPTIONS } from './sweep/shop';

// Sheets and questions are checked by doubleTap.spec.ts, which opens them all.

const settle = ({ page }: App) => page.evaluate(() => window.probe.settle());

/** Checks what is showing, in light and in dark. */
async function audit(app: App, where: string) {
  const { page } = app;
  const title = page.getByRole('heading', { level: 1 }).last();
  const inkOf = () => title.evaluate(heading => getComputedStyle(heading).color);
  await settle(app);
  expect.soft(await axeFaults(page), where).toEqual([]);

  const ink = await inkOf();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(inkOf).not.toBe(ink);
  expect.soft(await axeFaults(page, ['color-contrast']), `${where} in the dark`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
  await expect.poll(inkOf).toBe(ink);
}

test.use(SWEEP_OPTIONS);

dealRoutes(2).forEach((routes, hand) => {
  test(`axe finds nothing serious on any route, part ${hand + 1} @both`, async ({ app }) => {
    test.setTimeout(5 * 60_000);
    await forEachRoute(app, routes, async ({ address }) => {
      await app.page.goto(address);
      await audit(app, address);
      // A file's preview, or a form's errors or what follows them.
      const next = app.button(/^Choose (file|a backup)$|^Get started$/);
      const save = app.button(/^Save/).and(app.page.locator(':enabled'));
      const key = address.endsWith('/1') || /sale|close/.test(address) ? next : next.or(save);
      if ((await key.count()) === 1) {
        await key.click();
        await audit(app, `${address} after its main key`);
      }
    });
  });
});

test('every route holds together with text at 200% on a small phone', async ({ app }) => {
  test.setTimeout(5 * 60_000);
  const { page } = app;
  await reportLargeText(page);
  await page.setViewportSize({ width: 360, height: 740 });
  await forEachRoute(app, ROUTES, async ({ address }) => {
    await page.goto(address);
    await settle(app);
    await page.evaluate(enlargeText);
    await settle(app);
    expect.soft(await page.evaluate(findLayoutFaults), address).toEqual([]);
  });
});
