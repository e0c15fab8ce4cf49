import { z } from 'zod';
import { write, type Books } from '../books';
import { readLocal, writeLocal } from '../database/localState';

const KEY = 'profitShown';

/** Whether this device shows profit and costs where a customer can see them. */
export async function isProfitShown({ db }: Books): Promise<boolean> {
  return (await readLocal(db, KEY, z.boolean())) ?? true;
}

export async function setProfitShown(books: Books, shown: boolean): Promise<void> {
  await write(books, tx => writeLocal(tx, KEY, shown));
}
