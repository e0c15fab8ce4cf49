import { sql, type Selectable } from 'kysely';
import { read, type Books } from '../books';
import { PAGE_SIZE, toPage, type Page } from '../database/page';
import type { Db, StockDocumentTable, StockMoveTable } from '../database/tables';
import type { Day } from '../value/day';
import { nameKey } from '../value/text';
import type { Money } from '../value/units';

export type StockDocument = Selectable<StockDocumentTable> & { supplier: string | null };
export type DocumentKind = StockDocument['kind'];

export interface DocumentCursor {
  day: Day;
  id: number;
}

const documents = (db: Db) =>
  db
    .selectFrom('stockDocument')
    .leftJoin('supplier', 'supplier.id', 'supplierId')
    .selectAll('stockDocument')
    .select('supplier.name as supplier');

/** Deliveries, counts and write-offs, newest first. */
export async function listDocuments(
  books: Books,
  kind: DocumentKind | 'all',
  cursor: DocumentCursor | null = null,
): Promise<Page<StockDocument, DocumentCursor>> {
  const rows = await documents(books.db)
    .where(sql<boolean>`${kind} in (kind, 'all')`)
    .$if(cursor !== null, query =>
      query.where(sql<boolean>`(day, stockDocument.id) < (${cursor?.day}, ${cursor?.id})`),
    )
    .orderBy('day', 'desc')
    .orderBy('stockDocument.id', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  return toPage(rows, ({ day, id }) => ({ day, id }));
}

export type DocumentLine = Pick<
  StockMoveTable,
  'itemId' | 'kind' | 'quantity' | 'unit' | 'unitCost'
> & {
  id: number;
  name: string;
  deleted: number;
  /** The worth that came in, or went if negative. */
  amount: Money;
};

const linesOfDocument = (db: Db, id: number, after = -1) =>
  db
    .selectFrom('stockMove')
    .innerJoin('item', 'item.id', 'itemId')
    .where('documentId', '=', id)
    .where('position', '>', after)
    .where('reversal', '=', 0);

export async function listDocumentLines(
  books: Books,
  id: number,
  cursor: number | null = null,
): Promise<Page<DocumentLine, number>> {
  const rows = await linesOfDocument(books.db, id, cursor ?? -1)
    .select([
      'itemId',
      'name',
      'deleted',
      'kind',
      'stockMove.quantity',
      'stockMove.unit',
      'stockMove.unitCost',
    ])
    // Filling in a first cost enters as much as it loses, so a loss is read from `lost` alone.
    .select([sql<number>`position`.as('id'), sql<Money>`iif(lost, -lost, entered)`.as('amount')])
    .orderBy('position')
    .limit(PAGE_SIZE)
    .execute();
  return toPage(rows, last => last.id);
}

export function getDocument(books: Books, id: number): Promise<StockDocument | null> {
  return read(books, async db => {
    const found = await documents(db).where('stockDocument.id', '=', id).executeTakeFirst();
    return found ?? null;
  });
}

const SUPPLIERS_OFFERED = 4;

/** Suppliers to offer for what has been typed, the one that delivered last first. */
export async function suggestSuppliers(books: Books, typed: string): Promise<string[]> {
  const rows = await books.db
    .selectFrom('supplier')
    .leftJoin('stockDocument', 'supplierId', 'supplier.id')
    .select('name')
    .where(sql<boolean>`instr(nameKey, ${nameKey(typed)})`)
    .groupBy('supplier.id')
    .orderBy(sql`max(stockDocument.id) desc, nameKey`)
    .limit(SUPPLIERS_OFFERED)
    .execute();
  return rows.map(row => row.name).filter(name => name !== typed);
}
