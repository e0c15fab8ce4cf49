import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import { Refusal } from '../src/api/refusal';
import { NUMBER_FIELDS, type Mark } from '../src/api/import/numbers';
import { readItems } from '../src/api/import/readItems';
import { checkSize, readSheet } from '../src/api/import/sheet';
import { ONE } from '../src/api/value/units';
import { runCommand, typedPath } from './lib/command';

const USAGE =
  'Usage: npm run --silent preview-import -- FILE [--encoding NAME] [--decimal point|comma]';
const MARKS = new Map<string, Mark>([
  ['point', '.'],
  ['comma', ','],
]);
const ADVICE = {
  encoding: ' Name it with --encoding, such as windows-1252 or utf-16le.',
  answer: ' Name the decimal mark with --decimal point or --decimal comma.',
  columns: '',
  items: '',
};

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { encoding: { type: 'string' }, decimal: { type: 'string' } },
    allowPositionals: true,
  });
  const mark = MARKS.get(values.decimal ?? '');
  if (positionals.length !== 1 || (values.decimal !== undefined && !mark)) {
    throw new Error(USAGE);
  }
  if (values.encoding !== undefined && !normalizeEncoding(values.encoding)) {
    throw new Error(`Unknown encoding: ${values.encoding}`);
  }
  const path = typedPath(positionals[0]);
  checkSize(statSync(path).size);
  const sheet = await readSheet(readFileSync(path), values.encoding).catch((error: unknown) => {
    throw error instanceof Refusal && error.field
      ? new Error(error.message + ADVICE.encoding)
      : error;
  });
  const marks = mark && Object.fromEntries(NUMBER_FIELDS.map(field => [field, mark]));
  const { rows, remarks, hold } = await readItems(sheet, 'USD', { marks });
  if (hold) {
    throw new Error(hold.message + ADVICE[hold.needs]);
  }
  const items = rows
    .flatMap(row => row.item ?? [])
    .map(({ name, sku, barcode, tracked, quantity, unitCost, salePrice }) => ({
      name,
      sku: sku || null,
      barcode: barcode || null,
      quantity: tracked ? quantity / ONE : null,
      unitCost,
      salePrice,
    }));
  const problems = rows.flatMap(row =>
    row.problems.map(({ message }) => ({ row: row.row, message })),
  );
  console.log(JSON.stringify({ items, problems: [...remarks, ...problems] }));
});
