import fc from 'fast-check';
import { zipSync } from 'fflate';
import { read } from '../../../test/importing';
import { makeWorkbook } from '../../../test/workbook';
import { Refusal } from '../refusal';
import { MAX_UNPACKED } from './workbook';

const HEAD = ['Name', 'SKU', 'Barcode', 'Qty', 'Cost', 'Price', 'VAT', 'Track stock'];
const ROWS = [
  ['Crêpe <pan> & "lid"', '007', 5901234123457, 2.375, 0.416667, 1250, 0.2, true],
  ['Rope', 1.005, null, 12, 0.1 + 0.2, 3.1, 0.055, true],
  ['Lesson', null, null, null, null, 40, 0, false],
];
const CSV = `${HEAD}
"Crêpe <pan> & ""lid""",007,5901234123457,2.375,0.416667,1250.00,20%,TRUE
Rope,1.005,,12,0.30,3.10,5.5%,TRUE
Lesson,,,,,40.00,0%,FALSE`;
const stock = { name: 'Stock', rows: [HEAD, ...ROWS] };
const withRows = (...rows) => makeWorkbook([{ name: 'Stock', rows }]);

test.each([
  ['a plain sheet', [stock]],
  [
    'a title, gaps and a margin',
    [{ ...stock, rows: [['May'], [], ...stock.rows.flatMap(row => [[null, ...row], []])] }],
  ],
  [
    'a cover and an empty sheet first',
    [{ name: 'Read me', rows: [['Hello']] }, { name: 'Blank', rows: [] }, stock],
  ],
  ['a hidden sheet first', [{ name: 'Old', hidden: true, rows: [HEAD, ['Gone']] }, stock]],
  [
    'formatting down to the last row',
    [{ ...stock, tail: '<row r="1048576"><c r="XFD1048576" s="0"/></row>' }],
  ],
  [
    'a part too large to inflate without a Worker',
    [stock, { name: 'Log', rows: Array(20_000).fill([1, 2]) }],
  ],
])('%s gives the same items as its CSV', async (_, sheets) => {
  const { items, problems, hold } = await read(CSV);
  expect(items[0]).toMatchObject({ quantity: 2375, taxRate: 200_000 });
  const fromWorkbook = await read(makeWorkbook(sheets));
  expect([fromWorkbook.items, fromWorkbook.problems, fromWorkbook.hold]).toEqual([
    items,
    problems,
    hold,
  ]);
});

test('another sheet can be chosen', async () => {
  const file = makeWorkbook([
    stock,
    {
      name: 'Van',
      rows: [
        ['Name', 'Price'],
        ['Peg', 1],
      ],
    },
  ]);
  const { sheet, items } = await read(file, { sheetName: 'Van' });
  expect(sheet.tables.map(table => table.name)).toEqual(['Stock', 'Van']);
  expect(items).toEqual([{ name: 'Peg', salePrice: 100 }]);
});

test("a number cell is exact, whatever marks the sheet's text cells use", async () => {
  const { brief, hold } = await read(withRows(['Name', 'Qty'], ['Brie', 2.375], ['Feta', '1,5']));
  expect([hold, brief.map(item => item[3])]).toEqual([null, [2.375, 1.5]]);
});

test('errors, formulas that were never worked out and rounded codes are named', async () => {
  const { brief, problems } = await read(
    withRows(
      ['Name', 'Barcode', 'Qty', 'Price'],
      ['Peg', 123456789012345680, { xml: 't="e"><v>#N/A</v>' }, { xml: '><f>C2*2</f><v/>' }],
      ['Pin', null, 1, { xml: '><f>C3*2</f><v>2</v>' }],
    ),
  );
  expect(brief[1]).toEqual(['Pin', '', '', 1, null, 200]);
  expect(problems).toEqual([
    '2: Barcode “1.23457E+17” was shortened by a spreadsheet, so it is not used.',
    '2: Quantity “#N/A” is not a number, so it is set to 0.',
    '2: Sale price “=C2*2” is not a number, so it is set to 0.',
  ]);
});

test.each([
  ['unpacks to over', () => zipSync({ 'xl/workbook.xml': new Uint8Array(MAX_UNPACKED + 1) })],
  [
    'spreads over more than',
    () =>
      makeWorkbook([{ ...stock, tail: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }]),
  ],
  ['another kind of workbook', () => zipSync({ 'content.xml': new Uint8Array(9) })],
  ['save it again', () => makeWorkbook([{ ...stock, tail: '<row><c><v>1</v></c></row>' }])],
  ['save it again', () => makeWorkbook([stock]).slice(0, 200)],
  ['This file is empty', () => withRows()],
])('a workbook is refused with "%s"', async (message, make) => {
  await expect(read(make())).rejects.toThrow(message);
});

test('a damaged workbook gives rows or a refusal', async () => {
  const good = makeWorkbook([stock]);
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 4, max: good.length - 1 }),
      fc.nat(255),
      async (at, byte) => {
        const result = await read(good.map((old, index) => (index === at ? byte : old))).catch(
          error => error,
        );
        expect(result instanceof Refusal || Array.isArray(result.rows)).toBe(true);
      },
    ),
    { numRuns: 200 },
  );
});
