import { expect, test } from '@playwright/test';
import { once } from 'node:events';
import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import serveStatic from 'serve-static';
import { drive } from './app';

/** Turns a build into another, whose scripts have new names and whose page says so. */
function rebuild(folder: string) {
  const assets = join(folder, 'assets');
  const scripts = readdirSync(assets).filter(name => name.endsWith('.js'));
  for (const path of [
    ...scripts.map(name => join(assets, name)),
    join(folder, 'index.html'),
    join(folder, 'sw.js'),
  ]) {
    const text = scripts.reduce(
      (all, name) => all.replaceAll(name, `next-${name}`),
      readFileSync(path, 'utf8'),
    );
    writeFileSync(
      path,
      text
        .replace('<html ', '<html data-build="next" ')
        .replace(/(url:"index.html",revision:")/, '$1next'),
    );
  }
  scripts.forEach(name => renameSync(join(assets, name), join(assets, `next-${name}`)));
}

test('the app updates between sales, and is whole with its server stopped', async ({
  browser,
}, info) => {
  const folder = info.outputPath('build');
  cpSync('dist', folder, { recursive: true });
  const send = serveStatic(folder, { etag: false, lastModified: false });
  const server = createServer((request, response) =>
    send(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const context = await browser.newContext({
    baseURL: `http://127.0.0.1:${server.address().port}`,
    serviceWorkers: 'allow',
  });
  const page = await context.newPage();
  const app = drive(page);
  await app.setUp();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const { installabilityErrors } = await (
    await context.newCDPSession(page)
  ).send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(error => error.errorId !== 'in-incognito')).toEqual([]);

  await app.tap('Items');
  rebuild(folder);
  await page.evaluate(async () => (await navigator.serviceWorker.ready).update());
  await expect
    .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
    .toBe(true);
  // These screens have not been loaded yet, and the server no longer has them.
  await app.tap('Back');
  await app.addItem();
  await app.sell();
  await expect(page.locator('html')).not.toHaveAttribute('data-build');
  await app.tap('Back');
  await expect(page.locator('html')).toHaveAttribute('data-build', 'next', { timeout: 30_000 });

  server.closeAllConnections();
  await once(server.close(), 'close');
  await page.goto('/reports');
  await expect(app.heading('Reports')).toBeVisible();
  await app.home();
  await app.sell('Candle', '1');
  await app.home();
  await app.see('Revenue $20.00');
  await context.close();
});
