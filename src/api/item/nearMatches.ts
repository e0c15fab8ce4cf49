import { sql, type RawBuilder } from 'kysely';
import type { Books } from '../books';
import { partsInOrder } from '../database/pageByName';
import { searchWords, slipsToStart, withoutJoiners } from '../value/search';
import { listWithMatch, namesIn, readItems, type ItemFilter, type ItemQuery } from './findItems';
import type { Item } from './item';

const MOST_MATCHES = 6;
/** How many names are weighed, which bounds the work in a catalogue of any size. */
const MOST_WEIGHED = 200;
const LONGEST_WORD = 24;

/** A short word is too like others to correct, and a wrong digit is another size or code. */
function slipsAllowed(word: string): number {
  if (word.length < 4 || word.length > LONGEST_WORD || /\d/.test(word)) {
    return 0;
  }
  return word.length < 8 ? 1 : 2;
}

/** Passes every name that is within the slips allowed, and few others. */
function sieve(word: string): RawBuilder<boolean> {
  const letters = [...word].slice(0, LONGEST_WORD);
  const slips = slipsAllowed(word);
  // A slip spoils one letter at most. So with the word cut into pieces, all but that many are whole.
  const pieces = Math.min(letters.length, [1, 4, 5][slips]);
  const pieceOf = (at: number) => Math.floor((at * pieces) / letters.length);
  let spoilt: number[][] = [[]];
  for (let slip = 0; slip < slips; slip++) {
    spoilt = spoilt.flatMap(some =>
      [...Array(pieces).keys()]
        .filter(next => some.every(one => one < next))
        .map(next => [...some, next]),
    );
  }
  const tests = spoilt.map(left => {
    const whole = letters.filter((_, at) => !left.includes(pieceOf(at)));
    return sql`search glob ${partsInOrder(whole)}`;
  });
  return sql`(${sql.join(tests, sql` or `)})`;
}

function slipsIn(search: string, words: readonly string[]): number {
  const parts = search.split('\n', 1)[0].split(/[\s\-(/]+/);
  const tails = parts.map((_, at) => withoutJoiners(parts.slice(at).join('')));
  return words.reduce((total, word) => {
    const slips = search.includes(word)
      ? 0
      : Math.min(...tails.map(tail => slipsToStart(word, tail)));
    return slips > slipsAllowed(word) ? Infinity : total + slips;
  }, 0);
}

/** For a search that found nothing: the items whose names are a slip or two away, nearest first. */
export async function nearMatches(
  books: Books,
  term: string,
  within: Omit<ItemQuery, 'term'> = {},
): Promise<Item[]> {
  const words = searchWords(term).map(withoutJoiners).filter(Boolean);
  if (!words.some(slipsAllowed)) {
    return [];
  }
  const names = await namesIn(books.db, within)
    .where(eb => eb.and(words.map(sieve)))
    .orderBy('search')
    .limit(MOST_WEIGHED)
    .execute();
  const ids = names
    .map(({ id, search }) => ({ id, slips: slipsIn(search, words) }))
    .filter(({ slips }) => slips < Infinity)
    .sort((one, other) => one.slips - other.slips)
    .slice(0, MOST_MATCHES)
    .map(({ id }) => id);
  const items = await readItems(books.db, ids);
  return items.sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id));
}

/** For a search that found nothing: another list that does hold a match, or else near matches. */
export async function searchElsewhere(
  books: Books,
  term: string,
): Promise<{ list: ItemFilter | null; near: Item[] }> {
  const list = await listWithMatch(books, term);
  return { list, near: list ? [] : await nearMatches(books, term) };
}
