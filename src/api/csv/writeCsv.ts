import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';
import type { Books } from '../books';
import type { OutboxFile } from '../device/fileTypes';
import { readSettings } from '../business/settings';
import { currencyDecimals } from '../value/currency';
import { writeCost, writeUnits } from '../value/decimal';
import { QUANTITY_DECIMALS, RATE_DECIMALS } from '../value/units';
import type { Money, Quantity, Rate, UnitCost } from '../value/units';
import { DIALECTS, getDialect, keepsZeros } from './dialect';
import { guard, guardCode } from './guard';

export const CSV_TYPE = 'text/csv';

/** Text or a day, a count, a blank, a code such as a barcode, or a figure in the books' own units. */
export type Cell =
  | string
  | number
  | null
  | { code: string }
  | { money: Money }
  | { cost: UnitCost }
  | { quantity: Quantity }
  | { rate: Rate };

export type AddRows = (rows: readonly (readonly Cell[])[]) => Promise<void>;

const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';
// A spreadsheet may be set to split at all of these, which could cut a formula out of a name.
const SEPARATOR = /[,;\t]/;

/**
 * Makes a CSV file in the outbox, in the owner's dialect. `fill` adds the rows, the header first,
 * in as many batches as it likes. Inside a transaction, pass `{ ...books, db: tx }`.
 */
export async function writeCsv(
  books: Pick<Books, 'db' | 'device'>,
  name: string,
  fill: (addRows: AddRows) => Promise<void>,
): Promise<OutboxFile> {
  const { delimiter, mark } = DIALECTS[await getDialect(books)];
  const decimals = currencyDecimals((await readSettings(books.db)).currency);
  const writeCode = (await keepsZeros(books)) ? guardCode : guard;
  const [full, short] = [{ mark }, { mark, trim: true }];

  const textOf = (cell: Cell): string => {
    if (typeof cell === 'string') {
      return guard(cell);
    }
    if (cell === null || typeof cell === 'number') {
      return String(cell ?? '');
    }
    if ('money' in cell) {
      return writeUnits(cell.money, decimals, full);
    }
    if ('code' in cell) {
      return writeCode(cell.code);
    }
    if ('cost' in cell) {
      return writeCost(cell.cost, decimals, mark);
    }
    return 'quantity' in cell
      ? writeUnits(cell.quantity, QUANTITY_DECIMALS, short)
      : writeUnits(cell.rate, RATE_DECIMALS, short);
  };
  const quotes = (text: string) => SEPARATOR.test(text) && !/^-?\d+,\d+$/.test(text);

  return books.device.files.write(name, async append => {
    await append(utf8fromStringLoose(BYTE_ORDER_MARK));
    await fill(async rows => {
      if (rows.length > 0) {
        const cells = rows.map(row => row.map(textOf));
        const text = Papa.unparse(cells, { delimiter, quotes, newline: NEWLINE });
        await append(utf8fromStringLoose(text + NEWLINE));
      }
    });
  });
}
