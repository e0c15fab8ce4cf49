import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, test } from './app';
import { leaveApp, listFiles, overwrite, POOL_HEADER } from './storage';

test('damaged books come back from the automatic copy @both', async ({ app }) => {
  const { page } = app;
  await page.clock.setFixedTime('2026-03-01T15:00:00Z');
  await app.setUp();
  await app.addItem();
  await app.sell();
  await page.clock.setFixedTime('2026-03-02T15:00:00Z');
  await app.home();
  await expect.poll(() => listFiles(page, 'kept')).toContain('daily-2026-03-02.backup');

  // The pool's own header is mended unasked.
  await overwrite(page, 3, Buffer.of(0));
  await app.home();
  await app.see('Inventory value $14.00');

  await overwrite(page, POOL_HEADER, Buffer.alloc(100, 7));
  await page.goto('/');
  await expect(app.heading('Your books are damaged')).toBeVisible();
  await app
    .button(/^Go back to this/)
    .first()
    .click();
  await app.see('Sales: 1 in the backup, 1 now');
  await app.tap('Restore this backup');
  await app.see('Inventory value $14.00');
  expect(await listFiles(page, 'aside')).toHaveLength(1);
});

test('books that 1.0.0 kept in this browser open whole', async ({ app }) => {
  const { page } = app;
  const books = gunzipSync(readFileSync('test/releases/format-1.sqlite.gz'));
  const shown = JSON.parse(readFileSync('test/releases/format-1.shown.json', 'utf8'));
  // A browser's file has no write-ahead log.
  books.fill(1, 18, 20);
  await page.goto('/');
  await expect(app.button('Get started')).toBeVisible();
  await overwrite(page, POOL_HEADER, books, { truncate: true });
  await page.clock.setFixedTime(shown.now);
  await app.home();
  const value = (shown.periods[0].inventoryValue / 100).toLocaleString('en-US', {
    style: 'currency',
    currency: 'USD',
  });
  await app.see(`Inventory value ${value}`);
  expect(await listFiles(page, 'kept')).toContain('upgraded-format-1.backup');
});

test('a reload during the very first launch leaves an app that works', async ({ app }) => {
  const { page } = app;
  // What such a reload leaves: a pool with one empty file.
  await leaveApp(page);
  await page.evaluate(async () => {
    let folder = await navigator.storage.getDirectory();
    for (const name of ['.opsqlite-opfs-sahpool', '.opaque']) {
      folder = await folder.getDirectoryHandle(name, { create: true });
    }
    await folder.getFileHandle('first', { create: true });
  });
  for (const ms of [50, 150, 300]) {
    await page.goto('/', { waitUntil: 'commit' });
    await page.waitForTimeout(ms);
  }
  await app.setUp();
  await app.addItem();
  await app.sell();
});

test('Try again recovers from storage that failed to start', async ({ app }) => {
  await app.page.route(/worker/, route =>
    route.fulfill({ contentType: 'text/javascript', body: 'export {' }),
  );
  await app.page.goto('/');
  await expect(app.button('Try again')).toBeVisible();
  await app.page.unroute(/worker/);
  await app.tap('Try again');
  await expect(app.button('Get started')).toBeVisible();
});
