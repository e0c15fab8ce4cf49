import fc from 'fast-check';
import { failAtEachStatement, openShop, qty } from '../../../test/shop';
import { LimitReached } from '../pro/limits';
import { listItems, listWithMatch } from './findItems';
import { copyOf } from './item';
import { nearMatches } from './nearMatches';
import { isSearch, lookUp } from './lookUp';
import { deleteItem, setItemArchived, updateItem } from './saveItem';

const SAME_PRODUCT = ['012345000065', '0012345000065', '01234565'];

const names = async (books, options) =>
  (await listItems(books, options)).rows.map(item => item.name);

describe('saving', () => {
  test('keeps any text but a NUL, and counts an emoji as one character', async () => {
    const { addItem, item } = await openShop();
    const fields = { name: '😀'.repeat(80), notes: 'شاي\u200f\n抹茶' };
    expect(await item(await addItem({ ...fields, sku: 'A\0B' }))).toMatchObject({
      ...fields,
      sku: 'AB',
    });
    await expect(addItem({ name: '\0 ' })).rejects.toThrow('Enter a name');
  });

  test('writes only what was changed', async () => {
    const { books, addItem, item, sell } = await openShop();
    const id = await addItem();
    const before = await item(id);
    await sell([[id, 3]]);
    await updateItem(books, id, { notes: 'Top shelf' });
    expect(await item(id)).toEqual({
      ...before,
      quantity: qty(7),
      worth: 1400,
      moves: 2,
      notes: 'Top shelf',
      hasSales: true,
    });
  });

  test('takes negative stock on an old item, and not on a new one', async () => {
    const { books, addItem, item } = await openShop();
    await expect(addItem({ quantity: -1 })).rejects.toMatchObject({ field: 'quantity' });
    const id = await addItem();
    await updateItem(books, id, { quantity: qty(-2) });
    await updateItem(books, id, { name: '007' });
    expect(await item(id)).toMatchObject({ name: '007', quantity: qty(-2) });
  });

  test('leaves nothing behind, whichever statement fails', async () => {
    const { books, addItem } = await openShop();
    expect(await failAtEachStatement(() => addItem())).toBeGreaterThan(3);
    const edit = () => updateItem(books, 1, { quantity: qty(4) });
    expect(await failAtEachStatement(edit)).toBeGreaterThan(3);
  });
});

test('a sold item can only be archived, and a full free plan keeps it there', async () => {
  const { books, addItem, sell } = await openShop({ pro: false });
  const id = await addItem();
  await sell([[id, 1]]);
  await expect(deleteItem(books, id)).rejects.toThrow('can only be archived');
  await setItemArchived(books, id, true);
  expect([await names(books), await names(books, { filter: 'archived' })]).toEqual([
    [],
    ['Candle'],
  ]);

  for (let count = 0; count < 50; count++) {
    await addItem({ name: 'Jar' });
  }
  await expect(setItemArchived(books, id, false)).rejects.toBeInstanceOf(LimitReached);
  await deleteItem(books, id + 1);
  await setItemArchived(books, id, false);
  expect(await names(books, { term: 'candle' })).toEqual(['Candle']);
});

describe('barcodes', () => {
  test.each(SAME_PRODUCT)('%s is found, and taken, in each of its forms', async barcode => {
    const { books, addItem } = await openShop();
    const id = await addItem({ barcode });
    for (const code of SAME_PRODUCT) {
      expect(await lookUp(books, ` ${code}\n`)).toMatchObject({ kind: 'found', item: { id } });
      await expect(addItem({ barcode: code })).rejects.toThrow('Already used by Candle');
    }
  });

  test('case makes no difference, but older books may keep two that differ only so', async () => {
    const { books, addItem } = await openShop();
    const mug = await addItem({ name: 'Mug', barcode: 'MUG-042' });
    expect(await lookUp(books, 'mug-042')).toMatchObject({ kind: 'found', item: { id: mug } });
    await expect(addItem({ barcode: 'mug-042' })).rejects.toThrow('Already used by Mug');
    await updateItem(books, mug, { barcode: 'Mug-042' });

    const old = await addItem();
    const twin = { barcode: 'mug-042', barcodeKey: 'mug-042' };
    await books.db.updateTable('item').set(twin).where('id', '=', old).execute();
    await updateItem(books, old, { notes: 'Still editable' });
    expect((await lookUp(books, 'mug-042')).item.id).toBe(old);
    expect((await lookUp(books, 'Mug-042')).item.id).toBe(mug);
  });

  test.each([
    '978059323225556500',
    '010978059323225517270331',
    ']d2010978059323225510LOT7\x1d17270331',
    '(01)09780593232255(17)270331',
    'https://example.com/p/01/09780593232255/10/LOT7?17=270331',
  ])('%j holds the code of a book', async code => {
    const { books, addItem } = await openShop();
    expect(await lookUp(books, code)).toEqual({ kind: 'unknown', code: '9780593232255' });
    const id = await addItem({ barcode: '9780593232255' });
    expect(await lookUp(books, code)).toMatchObject({ kind: 'found', item: { id } });
    expect(await names(books, { term: code })).toEqual(['Candle']);
  });

  test('an item that has the whole of a long code wins over one that has part', async () => {
    const { books, addItem } = await openShop();
    await addItem({ barcode: '9780593232255' });
    const id = await addItem({ barcode: '978059323225556500' });
    expect((await lookUp(books, '978059323225556500')).item.id).toBe(id);
    expect((await lookUp(books, '010978059323225617270331')).kind).toBe('unknown');
  });

  test.each(SAME_PRODUCT)('typing %s lists its item before Enter', async term => {
    const { books, addItem } = await openShop();
    await addItem({ barcode: '012345000065' });
    expect(await names(books, { term })).toEqual(['Candle']);
    expect(await names(books, { term, filter: 'archived' })).toEqual([]);
  });

  test('blank is none', async () => {
    const { books, addItem } = await openShop();
    await addItem({ barcode: '' });
    await addItem({ barcode: '  ' });
    expect(await lookUp(books, ' ')).toMatchObject({ kind: 'unknown' });
  });

  test('an archived item keeps its own', async () => {
    const { books, addItem } = await openShop();
    await setItemArchived(books, await addItem({ barcode: 'A-1' }), true);
    expect(await lookUp(books, 'A-1')).toMatchObject({ kind: 'archived' });
    await expect(addItem({ barcode: 'A-1' })).rejects.toThrow('Candle (archived)');
  });

  test('a barcode wins over an SKU, and active items over archived ones', async () => {
    const { books, addItem } = await openShop();
    await setItemArchived(books, await addItem({ name: 'Old', sku: 'mug' }), true);
    await addItem({ name: 'Red', sku: 'MUG' });
    expect(await lookUp(books, 'Mug')).toMatchObject({ kind: 'found', item: { name: 'Red' } });
    await addItem({ name: 'Blue', sku: 'mug' });
    expect(await lookUp(books, 'Mug')).toMatchObject({
      kind: 'several',
      items: [{ name: 'Blue' }, { name: 'Red' }],
    });
    await addItem({ name: 'Green', barcode: 'Mug' });
    expect(await lookUp(books, 'Mug')).toMatchObject({ kind: 'found', item: { name: 'Green' } });
  });

  test.each([
    ["' or 1=1 --", 'unknown'],
    ['%', 'unknown'],
    ['9'.repeat(128), 'unknown'],
    ['9'.repeat(129), 'unusable'],
    ['WIFI:S:Shop;T:WPA;P:secret;;', 'unusable'],
    ['BEGIN:VCARD\nEND:VCARD', 'unusable'],
    ['A-1\u0000', 'unusable'],
  ])('%j is %s', async (code, kind) => {
    const { books, addItem } = await openShop();
    await addItem({ barcode: 'A-1', sku: 'B-1' });
    expect((await lookUp(books, code)).kind).toBe(kind);
  });
});

test('a copy has no codes or stock of its own', async () => {
  const { addItem, item } = await openShop();
  const original = await item(await addItem({ sku: 'C', barcode: 'C-1', unit: 'kg', taxRate: 0 }));
  expect(await item(await addItem(copyOf(original)))).toMatchObject({
    name: 'Candle copy',
    sku: '',
    barcode: '',
    quantity: 0,
    unit: 'kg',
    taxRate: 0,
    unitCost: original.unitCost,
    salePrice: 500,
  });
});

describe('a forgiving search', () => {
  let shop;
  beforeAll(async () => {
    shop = await openShop();
    const all =
      "Coca-Cola|Cocacola sweets|Coca Cola Zero|T-shirt (M)|White apron|Tom's tea|Beeswax candle|Chocolate bar|A[1]*?";
    for (const name of all.split('|')) {
      await shop.addItem({ name });
    }
    await setItemArchived(shop.books, await shop.addItem({ name: 'Lantern' }), true);
  });
  const COLAS = ['Coca Cola Zero', 'Coca-Cola', 'Cocacola sweets'];

  test.each([
    ['cocacola', COLAS],
    ['coca-cola', COLAS],
    ['coca cola', COLAS],
    ['cocacolazero', ['Coca Cola Zero']],
    ['tshirt', ['T-shirt (M)']],
    ['toms', ["Tom's tea"]],
    ['tea', ["Tom's tea"]],
    ['[1]*?', ['A[1]*?']],
    ['c*a', []],
    ['-', ['Coca-Cola', 'T-shirt (M)']],
  ])('%s finds %j', async (term, found) => {
    expect(await names(shop.books, { term })).toEqual(found);
  });

  test.each([
    ['beswax', ['Beeswax candle']],
    ['candel', ['Beeswax candle']],
    ['veeswax candel', ['Beeswax candle']],
    ['chokolat', ['Chocolate bar']],
    ['chokolete', ['Chocolate bar']],
    ['tshrit', ['T-shirt (M)']],
    ['tee', []],
    ['lantren', []],
    ['zebra', []],
  ])('%s is near %j', async (term, near) => {
    expect((await nearMatches(shop.books, term)).map(item => item.name)).toEqual(near);
  });

  test('any one slip in a word is forgiven', async () => {
    const word = 'beeswax';
    for (let at = 0; at < word.length; at++) {
      const [head, tail] = [word.slice(0, at), word.slice(at + 1)];
      const swapped = tail.slice(0, 1) + word[at] + tail.slice(1);
      for (const rest of [tail, `q${tail}`, `q${word[at]}${tail}`, swapped]) {
        expect(await nearMatches(shop.books, head + rest)).toMatchObject([
          { name: 'Beeswax candle' },
        ]);
      }
    }
  });

  test('says which list holds a match', async () => {
    const lists = ['apron', 'lantern', 'zebra'].map(term => listWithMatch(shop.books, term));
    expect(await Promise.all(lists)).toEqual(['all', 'archived', null]);
  });
});

test('any part of a name finds it, and so does the whole with its gaps left out', async () => {
  const { books, addItem } = await openShop();
  const id = await addItem();
  const letter = fc.constantFrom(..."ab01 -'[]^*?ж😀");
  const name = fc.array(letter, { maxLength: 16 }).map(letters => ['a', 'b', ...letters, 'z']);
  await fc.assert(
    fc.asyncProperty(name, fc.nat(8), fc.nat(18), async (letters, from, to) => {
      await updateItem(books, id, { name: letters.join('') });
      for (const term of [
        letters.slice(from, to).join(''),
        letters.join('').replace(/[ '-]/g, ''),
      ]) {
        expect(await names(books, { term })).toHaveLength(1);
      }
    }),
    { seed: 15, numRuns: 150 },
  );
});

describe('search', () => {
  test.each([
    ['чай', ['Чай']],
    ['creme', ['Crème']],
    ['CRÈME', ['Crème']],
    ['%', ['100% wool']],
    ['_', ['tea_towel']],
    ['wool 100', ['100% wool']],
    ['w-77', ['100% wool']],
    ['6381333', ['Чай']],
  ])('%s finds %j', async (term, found) => {
    const { books, addItem } = await openShop();
    await addItem({ name: 'Чай', barcode: '4006381333931' });
    await addItem({ name: 'Crème' });
    await addItem({ name: '100% wool', sku: 'W-77' });
    await addItem({ name: 'tea_towel' });
    expect(await names(books, { term })).toEqual(found);
  });

  test.each([
    ['cand', true],
    ['candel', true],
    ['old7', true],
    ['blue mug', true],
    ['MUG-042', false],
    ['96385074', false],
  ])('Enter on %j is a search: %s', async (text, expected) => {
    const { books, addItem } = await openShop();
    await addItem({ barcode: '196385074' });
    await setItemArchived(books, await addItem({ name: 'Old7up' }), true);
    expect(await isSearch(books, text)).toBe(expected);
  });
});
