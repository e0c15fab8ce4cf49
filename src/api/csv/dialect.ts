import { z } from 'zod';
import { write, type Books } from '../books';
import { readLocal, writeLocal } from '../database/localState';

const KEY = 'csvDialect';
const dialect = z.enum(['comma', 'semicolon']);

export type Dialect = z.output<typeof dialect>;

export const DIALECTS: Record<Dialect, { delimiter: string; mark: string }> = {
  comma: { delimiter: ',', mark: '.' },
  semicolon: { delimiter: ';', mark: ',' },
};

/** The owner's choice, or else what a spreadsheet in the device's locale expects. */
export async function getDialect({ db, device }: Pick<Books, 'db' | 'device'>): Promise<Dialect> {
  const chosen = await readLocal(db, KEY, dialect);
  return chosen ?? (device.locale.marks.decimal === ',' ? 'semicolon' : 'comma');
}

export function chooseDialect(books: Books, chosen: Dialect): Promise<void> {
  return write(books, tx => writeLocal(tx, KEY, chosen));
}

const KEEP_ZEROS = 'csvKeepsZeros';

/** Whether codes are written in the form that a spreadsheet shows whole. Other programs want them plain. */
export async function keepsZeros({ db }: Pick<Books, 'db'>): Promise<boolean> {
  return (await readLocal(db, KEEP_ZEROS, z.boolean())) ?? false;
}

export function chooseKeepZeros(books: Books, keep: boolean): Promise<void> {
  return write(books, tx => writeLocal(tx, KEEP_ZEROS, keep));
}
