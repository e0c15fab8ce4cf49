import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { sqlite } from '../../../test/sqlite';
import { openBooks } from '../backup/openBooks';
import { newRequestId } from '../books';
import { connect } from '../database/connect';
import { createDevice } from '../device';
import { getItem } from '../item/findItems';
import { receiveStock } from './delivery';
import { listHistory } from './history';

const released = name => readFileSync(join(__dirname, '../../../test/releases', name));

test("worth starts at the opening balance, and 1.0.0's moves keep their stock", async () => {
  const { now } = JSON.parse(released('format-1.shown.json'));
  sqlite.reset(gunzipSync(released('format-1.sqlite.gz')));
  const books = await openBooks(await connect(), createDevice(), { now: () => now });
  const { quantity, worth } = await getItem(books, 1);
  await receiveStock(books, {
    id: await newRequestId(books),
    lines: [{ itemId: 1, quantity: 1000, total: 300 }],
  });

  const [received, carried, ...earlier] = (await listHistory(books, 1)).rows;
  expect(worth).toBeGreaterThan(0);
  expect(received).toMatchObject({ balance: quantity + 1000, worth: worth + 300 });
  expect(carried).toMatchObject({ kind: 'carried', balance: quantity, worth });
  expect(earlier.length).toBeGreaterThan(1);
  expect(earlier.map(row => row.worth)).toEqual(earlier.map(() => null));
  expect(earlier[0].balance).toBe(quantity);
  expect(earlier.at(-1)).toMatchObject({ kind: 'opened', balance: earlier.at(-1).quantity });
});
