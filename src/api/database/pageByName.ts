import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { JOINERS, searchWords, withoutJoiners } from '../value/search';
import { afterName, type NameCursor } from './fragments';
import { PAGE_SIZE, toPage, type Page } from './page';
import type { Tables } from './tables';

/** More letters than this rule out few more rows. */
const SIEVE_LETTERS = 12;

const JOINED = JOINERS.reduce(
  (text, joiner) => sql`replace(${text}, ${sql.lit(joiner)}, '')`,
  sql`search`,
);
const SPACED = sql`' ' || replace(replace(replace(replace(search,
  '-', ' '), '''', ' '), '(', ' '), char(10), ' ')`;

/** A GLOB pattern for text that holds these letters in this order, with anything between them. */
export function lettersInOrder(letters: readonly string[]): string {
  return `*${letters.map(letter => letter.replace(/[*?[]/, '[$&]')).join('*')}*`;
}

/** Whether `search` holds the word: as typed, or from the start of a word with its gaps ignored. */
function holds(word: string): RawBuilder<unknown> {
  // Unlike LIKE, instr has no special characters.
  const asTyped = sql`instr(search, ${word})`;
  const joined = withoutJoiners(word);
  const letters = [...joined];
  if (letters.length < 2) {
    return asTyped;
  }
  // Without this, "tea" would find "white apron".
  const startsWord = sql`(instr(${SPACED}, ${` ${letters[0]}${letters[1]}`})
    or instr(${SPACED}, ${` ${letters[0]} `}))`;
  // GLOB skips through text many bytes at a time, so it spares most rows the slower tests.
  return sql`search glob ${lettersInOrder(letters.slice(-SIEVE_LETTERS))}
    and (${asTyped} or (instr(${JOINED}, ${joined}) and ${startsWord}))`;
}

/** A page, in name order, of the rows whose `search` column holds every word of `term`. */
export async function pageByName<Table extends 'item' | 'customer', Row extends NameCursor>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  term: string,
  cursor: NameCursor | null,
): Promise<Page<Row, NameCursor>> {
  const tests = searchWords(term).map(holds);
  const rows = await query
    .where(sql<boolean>`${sql.join([...tests, afterName(cursor)], sql` and `)}`)
    .orderBy(sql`search, id`)
    .limit(PAGE_SIZE)
    .execute();
  return toPage(rows as Row[], ({ search, id }) => ({ search, id }));
}
