import { write, type Books } from '../books';
import { readLocal, writeLocal } from '../database/localState';

/** Whether this device shows profit and costs where a customer can see them. */
export async function isProfitShown({ db }: Books): Promise<boolean> {
  return (await readLocal(db, 'profitShown')) ?? true;
}

export async function setProfitShown(books: Books, shown: boolean): Promise<void> {
  await write(books, tx => writeLocal(tx, 'profitShown', shown));
}
