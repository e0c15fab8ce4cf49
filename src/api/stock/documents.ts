import { sql, type Insertable } from 'kysely';
import { z } from 'zod';
import { write, type Books } from '../books';
import type { Db, Flag, StockDocumentTable, StockMoveTable } from '../database/tables';
import { alertLowStock } from '../item/alerts';
import { readPastMoves, reversal } from '../ledger/reversal';
import { openStock, type Movement, type Stock } from '../ledger/stock';
import { Refusal } from '../refusal';
import { dayOf, type Day } from '../value/day';
import { sum } from '../value/exact';

export const MAX_DOCUMENT_LINES = 50_000;
export const TOO_MANY_LINES = 'Use at most 50,000 lines';

export function checkTracked(item: { name: string; tracked: Flag }): void {
  if (!item.tracked) {
    throw new Refusal(`The stock of ${item.name} isn't tracked`);
  }
}

export function linesRule<Line extends z.ZodType>(line: Line): z.ZodArray<Line> {
  return z.array(line).min(1, 'Add at least one item').max(MAX_DOCUMENT_LINES, TOO_MANY_LINES);
}

type Header = Pick<Insertable<StockDocumentTable>, 'kind' | 'supplierId' | 'reference' | 'tax'> & {
  /** The request's id. */
  uuid: string;
  day?: Day | null;
};

interface Plan<Line> {
  /** Runs first, inside the transaction. */
  header: (tx: Db) => Header | Promise<Header>;
  lines: readonly Line[];
  /** Posts one line's moves, in order. */
  move: (line: Line, item: Stock, post: (movement: Movement) => void) => void;
  afterwards?: (tx: Db) => Promise<void>;
}

/** Saves a delivery, count or write-off in one transaction, and returns its id. A repeat saves nothing. */
export async function recordDocument<Line extends { itemId: number }>(
  books: Books,
  plan: Plan<Line>,
): Promise<number> {
  const { id, low } = await write(books, async tx => {
    const header = await plan.header(tx);
    const saved = await tx
      .selectFrom('stockDocument')
      .select('id')
      .where('uuid', '=', header.uuid)
      .executeTakeFirst();
    if (saved) {
      return { id: saved.id, low: [] };
    }
    const now = books.now();
    const day = header.day ?? dayOf(now);
    if (day > dayOf(now)) {
      throw new Refusal("Can't be in the future", 'day');
    }
    const { id: documentId } = await tx
      .insertInto('stockDocument')
      .values({
        ...header,
        day,
        lines: plan.lines.length,
        total: 0,
        tax: header.tax ?? 0,
        createdAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    const stock = await openStock(
      tx,
      plan.lines.map(line => line.itemId),
      now,
    );
    const moves: StockMoveTable[] = [];
    plan.lines.forEach((line, position) => {
      const item = stock.get(line.itemId);
      checkTracked(item);
      plan.move(line, item, movement => {
        // A first cost belongs to the item, and stays if the document is reversed.
        const source = movement.kind === 'revalued' ? { day } : { day, documentId, position };
        moves.push(stock.post(item, movement, source));
      });
    });
    const turnedLow = await stock.save();
    const total = sum(moves.map(move => (move.documentId ? move.entered - move.lost : 0)));
    await tx.updateTable('stockDocument').set({ total }).where('id', '=', documentId).execute();
    await plan.afterwards?.(tx);
    return { id: documentId, low: turnedLow };
  });
  alertLowStock(books, low);
  return id;
}

/** Takes a wrong document back, once, on its own day. */
export async function reverseDocument(books: Books, id: number): Promise<void> {
  const low = await write(books, async tx => {
    const now = books.now();
    const reversed = await tx
      .updateTable('stockDocument')
      .set({ reversedAt: now })
      .where('id', '=', id)
      .where('reversedAt', 'is', null)
      .returning('id')
      .executeTakeFirst();
    const moves = reversed ? await readPastMoves(tx, sql`move.documentId = ${id}`) : [];
    const stock = await openStock(
      tx,
      moves.map(move => move.itemId),
      now,
    );
    for (const move of moves) {
      const item = stock.get(move.itemId);
      stock.post(item, reversal(item, move), move);
    }
    return stock.save();
  });
  alertLowStock(books, low);
}
