import { write, type Books } from '../books';
import type { Local } from '../database/localSchema';
import { readLocal, writeLocal } from '../database/localState';

export type Dialect = Local<'csvDialect'>;

export const DIALECTS: Record<Dialect, { delimiter: string; mark: string }> = {
  comma: { delimiter: ',', mark: '.' },
  semicolon: { delimiter: ';', mark: ',' },
};

/** The owner's choice, or else what a spreadsheet in the device's locale expects. */
export async function getDialect({ db, device }: Pick<Books, 'db' | 'device'>): Promise<Dialect> {
  const chosen = await readLocal(db, 'csvDialect');
  return chosen ?? (device.locale.marks.decimal === ',' ? 'semicolon' : 'comma');
}

export function chooseDialect(books: Books, chosen: Dialect): Promise<void> {
  return write(books, tx => writeLocal(tx, 'csvDialect', chosen));
}

/** Whether codes are written in the form that a spreadsheet shows whole. Other programs want them plain. */
export async function keepsZeros({ db }: Pick<Books, 'db'>): Promise<boolean> {
  return (await readLocal(db, 'csvKeepsZeros')) ?? false;
}

export function chooseKeepZeros(books: Books, keep: boolean): Promise<void> {
  return write(books, tx => writeLocal(tx, 'csvKeepsZeros', keep));
}
