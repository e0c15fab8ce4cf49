import { sql } from 'kysely';
import type { Books } from '../books';
import { PAGE_SIZE, toPage, type Page } from '../database/page';
import type { StockMoveTable } from '../database/tables';
import type { Money, Quantity } from '../value/units';

interface Held {
  balance: Quantity;
  /** Null before the ledger began, since format 1 kept no worth. */
  worth: Money | null;
}

/** A move, with the stock and worth that it left. */
export type HistoryRow = StockMoveTable & Held & { id: number; saleNumber: string | null };

export type HistoryCursor = Held & { before: number };

export function worthChange(move: StockMoveTable): Money {
  return move.entered - move.sold - move.lost - move.correction;
}

function heldBefore({ balance, worth, ...move }: HistoryRow): Held {
  return {
    balance: balance - move.quantity,
    worth: worth === null || move.kind === 'carried' ? null : worth - worthChange(move),
  };
}

/** Every move of an item's stock, newest first. */
export async function listHistory(
  books: Books,
  itemId: number,
  cursor: HistoryCursor | null = null,
): Promise<Page<HistoryRow, HistoryCursor>> {
  // One statement, so that no sale can come between the stock and the moves that led to it.
  const { rows } = await sql<HistoryRow>`
    select move.*, move.number as id, item.quantity as balance, item.worth,
      (select number from sale where id = saleId) as saleNumber
    from item cross join stockMove as move on itemId = item.id
    where item.id = ${itemId} and move.number < ${cursor?.before ?? 2 ** 31 - 1}
    order by move.number desc limit ${PAGE_SIZE}`.execute(books.db);

  // Counted back from today's stock, so a page never reads what came before it.
  let held = cursor && { balance: cursor.balance, worth: cursor.worth };
  const history = rows.map(move => {
    const row = { ...move, ...held };
    held = heldBefore(row);
    return row;
  });
  return toPage(history, last => ({ ...heldBefore(last), before: last.number }));
}
