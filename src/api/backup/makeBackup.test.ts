import { disk } from 'react-native-blob-util';
import { shareSheet } from 'react-native-share';
import { backUp, restore } from '../../../test/backupFiles';
import { failAtEachStatement, openEmptyBooks, openShop } from '../../../test/shop';
import { Cancelled } from '../job';
import { getLastBackup, isBackupDue, snoozeBackupReminder } from './lastBackup';
import { makeBackup } from './makeBackup';

const DAY_MS = 24 * 60 * 60 * 1000;

beforeEach(() => {
  disk.reset();
  shareSheet.reset();
});

test('a backup is free, and counts only once it has been shared', async () => {
  const { books, clock } = await openShop({ pro: false });
  shareSheet.dismissed = true;
  expect([await makeBackup(books), await getLastBackup(books)]).toEqual([false, null]);

  shareSheet.dismissed = false;
  expect(await makeBackup(books)).toBe(true);
  expect(shareSheet.sent).toMatchObject([{ name: 'inventory-2026-03-10.backup' }]);
  expect(await getLastBackup(books)).toMatchObject({ madeAt: clock.now });
});

test('a cancelled or failed backup is not recorded, and no partial file is shared', async () => {
  const { books } = await openShop();
  const stop = new AbortController();
  const job = { signal: stop.signal, onProgress: () => stop.abort() };
  await expect(makeBackup(books, job)).rejects.toThrow(Cancelled);
  expect([...disk.files(), ...shareSheet.sent]).toEqual([]);

  await failAtEachStatement(() => makeBackup(books));
  expect(new Set(shareSheet.sent.map(file => file.bytes.toString())).size).toBe(1);
  expect(shareSheet.sent[0].bytes.toString()).toMatch(/{"end":true}\n$/);
});

test('the reminder comes when a sale has been in no backup for 30 days', async () => {
  const { books, clock, addItem, sell } = await openShop();
  const candle = await addItem();
  const dueAfter = days => {
    clock.now += days * DAY_MS;
    return isBackupDue(books);
  };
  expect(await dueAfter(90)).toBe(false);
  await sell([[candle, 1]]);
  expect([await dueAfter(29), await dueAfter(1)]).toEqual([false, true]);

  await snoozeBackupReminder(books);
  expect([await dueAfter(6), await dueAfter(1)]).toEqual([false, true]);

  await makeBackup(books);
  expect(await dueAfter(90)).toBe(false);
  await sell([[candle, 1]]);
  expect([await dueAfter(29), await dueAfter(1)]).toEqual([false, true]);
});

test('restored books count as backed up when their file was made', async () => {
  const shop = await openShop();
  await shop.sell([[await shop.addItem(), 1]]);
  const bytes = await backUp(shop.books);
  const { books } = await openEmptyBooks(shop.clock.now + 90 * DAY_MS);
  await restore(books, bytes);

  expect(await getLastBackup(books)).toMatchObject({ madeAt: shop.clock.now });
  expect(await isBackupDue(books)).toBe(false);
});
