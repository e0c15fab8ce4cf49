import { sql, type SelectQueryBuilder } from 'kysely';
import { searchWords } from '../value/search';
import { afterName, type NameCursor } from './fragments';
import { PAGE_SIZE, toPage, type Page } from './page';
import type { Tables } from './tables';

/** A page, in name order, of the rows whose `search` column holds every word of `term`. */
export async function pageByName<Table extends 'item' | 'customer', Row extends NameCursor>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  term: string,
  cursor: NameCursor | null,
): Promise<Page<Row, NameCursor>> {
  // Unlike LIKE, instr has no special characters.
  const tests = searchWords(term).map(word => sql`instr(search, ${word})`);
  const rows = await query
    .where(sql<boolean>`${sql.join([...tests, afterName(cursor)], sql` and `)}`)
    .orderBy(sql`search, id`)
    .limit(PAGE_SIZE)
    .execute();
  return toPage(rows as Row[], ({ search, id }) => ({ search, id }));
}
