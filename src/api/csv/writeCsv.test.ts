import fc from 'fast-check';
import Papa from 'papaparse';
import { shareSheet } from 'react-native-share';
import { openShop, percent, qty } from '../../../test/shop';
import { chooseDialect } from './dialect';
import { guard, unguard } from './guard';
import { CSV_TYPE, writeCsv } from './writeCsv';

async function csvOf(books, ...batches) {
  const file = await writeCsv(books, 'a.csv', async addRows => {
    for (const rows of batches) {
      await addRows(rows);
    }
  });
  await books.device.files.share([file], CSV_TYPE);
  return shareSheet.sent.pop().bytes.toString();
}

const ROW = ['Crème', { money: 123450 }, { quantity: qty(-7) }, { rate: percent(9.975) }, 3, null];

test('a file has a byte-order mark, major units and no grouping', async () => {
  const { books } = await openShop();
  expect(await csvOf(books, [['Name']], [], [ROW])).toBe(
    '\ufeffName\r\nCrème,1234.50,-7,9.975,3,\r\n',
  );
});

test("the dialect follows the locale until the owner's choice replaces it", async () => {
  const { books } = await openShop();
  books.device.locale.marks = { decimal: ',', group: '.' };
  expect(await csvOf(books, [ROW])).toContain('Crème;1234,50;-7;9,975;3;');
  await chooseDialect(books, 'comma');
  expect(await csvOf(books, [ROW])).toContain('Crème,1234.50,-7,9.975,3,');
});

test.each([
  ['JPY', '12435'],
  ['BHD', '12.435'],
])("amounts have %s's own decimals", async (currency, written) => {
  const { books } = await openShop({ currency });
  expect(await csvOf(books, [[{ money: 12435 }]])).toBe(`\ufeff${written}\r\n`);
});

test.each(['=1+1', '+44 20', '-7', '@SUM(A1)', ' =1', '\t=1', '＝1', "'=1", '4.00638E+12'])(
  'the text %j is guarded',
  text => expect(guard(text)).toBe(`'${text}`),
);

test('ordinary text is left alone in both directions', () => {
  expect(['012345000065', '2026-03-10', 'a=b'].map(guard)).toEqual([
    '012345000065',
    '2026-03-10',
    'a=b',
  ]);
  expect(unguard("'Tis the Season")).toBe("'Tis the Season");
});

test('text with any separator is quoted, whichever the dialect uses', async () => {
  const { books } = await openShop();
  expect(await csvOf(books, [['a;=1+1', 'b\t=2']])).toContain('"a;=1+1","b\t=2"');
});

test.each([
  ['comma', ','],
  ['semicolon', ';'],
])('any text reads back unchanged in the %s dialect', async (dialect, delimiter) => {
  const { books } = await openShop();
  await chooseDialect(books, dialect);
  const text = fc.string({ unit: fc.constantFrom(...'=+-@\'",;\t\r\n 1Eé茶😀') });
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(text, text), { minLength: 1 }), async rows => {
      const csv = await csvOf(books, rows);
      const { data } = Papa.parse<string[]>(csv.slice(0, -2), { delimiter, newline: '\r\n' });
      expect(data.map(row => row.map(unguard))).toEqual(rows);
      expect(data.flat().filter(cell => /^\s*[=+@-]/.test(cell))).toEqual([]);
    }),
  );
});
