import { stage, type Job } from '../job';
import type { Values } from './fields';
import { breathe, inTurn } from './pace';
import { sameKey, type ImportRow } from './row';
import { pairTwins } from './twins';

/** An item or customer in the books, in the terms of a row. */
export type Known = Values & { id: number; uuid: string; name: string };

/** What the owner has said that a row is: the id of something in the books, or none of them. */
export type Answer = number | 'new' | 'leaveOut';

export interface Matching {
  /** A code that stands for one thing, and one that several may share. Empty for none. */
  codesOf: (values: Values) => readonly [sure: string, other: string];
  /** A code is enough when the name has changed. People share a phone, so not for them. */
  renames: boolean;
}

/** What a row could be, when only the owner can tell. */
export interface Doubt {
  candidates: Known[];
  /** The one that it is, if it is any. */
  likely?: Known;
}

export interface Matches {
  found: Map<ImportRow, Known>;
  doubts: Map<ImportRow, Doubt>;
}

/** A row or a record, with what it is known by. */
interface Side<T> {
  of: T;
  uuid: string;
  name: string;
  sure: string;
  other: string;
  taken: boolean;
}
type Row = Side<ImportRow>;
type Held = Side<Known>;
type Key = (side: Side<unknown>) => string;

const MOST_CANDIDATES = 12;
const CODES = ['sure', 'other'] as const;

/** Makes a look-up of those with a key. It is built when first asked, from those still free. */
function indexOf<S extends Side<unknown>>(sides: readonly S[], key: Key, takenToo = false) {
  let groups: Map<string, S[]> | undefined;
  return (value: string): readonly S[] => {
    groups ??= groupBy(sides, key, takenToo);
    return groups.get(value) ?? [];
  };
}

function groupBy<S extends Side<unknown>>(
  sides: readonly S[],
  key: Key,
  takenToo = false,
): Map<string, S[]> {
  const groups = new Map<string, S[]>();
  for (const side of sides) {
    const value = side.taken && !takenToo ? '' : key(side);
    if (value && !groups.get(value)?.push(side)) {
      groups.set(value, [side]);
    }
  }
  return groups;
}

const clash = (row: Row, held: Held, code: 'sure' | 'other') =>
  row[code] !== '' && held[code] !== '' && row[code] !== held[code];

/**
 * Pairs rows with what they stand for, the surest evidence first, and never by their order. Nothing
 * is given to two rows. Where a row's name and codes point different ways, it is left in doubt.
 */
export async function matchRows(
  all: readonly ImportRow[],
  known: readonly Known[],
  { codesOf, renames }: Matching,
  answers: Readonly<Record<number, Answer>>,
  job: Job,
): Promise<Matches> {
  const matches: Matches = { found: new Map(), doubts: new Map() };
  if (known.length === 0) {
    return matches;
  }
  const sideOf = <T>(of: T, values: Values, uuid = ''): Side<T> => {
    const [sure, other] = codesOf(values);
    return { of, uuid, name: sameKey(values.name), sure, other, taken: false };
  };
  const rows: Row[] = [];
  const books: Held[] = [];
  await inTurn(all, stage(job, 0, 0.2), row => {
    // A row that the owner leaves out still claims its item, or its namesake would overwrite it.
    if (!row.leftOut && answers[row.row] !== 'new') {
      rows.push(sideOf(row, row.given, row.uuid));
    }
  });
  await inTurn(known, stage(job, 0.2, 0.4), one => books.push(sideOf(one, one, one.uuid)));

  const take = (row: Row, held: Held) => {
    row.taken = held.taken = true;
    matches.found.set(row.of, held.of);
  };
  const likely = new Map<Row, Held>();
  async function pass(key: Key, allows: (row: Row, held: Held) => boolean = () => true) {
    await breathe(job, 0.5);
    const waiting = groupBy(rows, key);
    const free = waiting.size > 0 ? groupBy(books, key) : undefined;
    for (const [value, group] of waiting) {
      for (const [row, held] of pairTwins(group, free?.get(value) ?? [])) {
        if (allows(row, held)) {
          take(row, held);
        } else if (!likely.has(row) || row.name === held.name) {
          likely.set(row, held);
        }
      }
    }
  }

  const answered = indexOf(books, side => String((side.of as Known).id));
  for (const row of rows) {
    const [held] =
      typeof answers[row.of.row] === 'number' ? answered(String(answers[row.of.row])) : [];
    if (held && !held.taken) {
      take(row, held);
    }
  }
  // A row that was copied in a spreadsheet has the ID of the one that it was copied from.
  await pass(side => side.uuid && `${side.uuid}\n${side.name}`);
  await pass(side => side.uuid);
  await pass(side => (side.sure || side.other) && `${side.name}\n${side.sure}\n${side.other}`);

  const by = {
    name: indexOf(books, side => side.name),
    sure: indexOf(books, side => side.sure),
    other: indexOf(books, side => side.other),
  };
  // Those that are taken count here: a code that several have says little.
  const sharing = indexOf(books, side => side.other, true);
  const rowsNamed = indexOf(rows, side => side.name);
  const rivals = (sides: readonly Side<unknown>[], side: Side<unknown>) =>
    sides.some(one => one !== side && !one.taken);
  /** The row's codes that this record lacks, and another has. */
  const strays = (row: Row, held: Held) =>
    CODES.flatMap(code => (row[code] === held[code] ? [] : by[code](row[code]))).filter(
      one => !one.taken,
    );
  for (const code of CODES) {
    await pass(
      side => side[code] && `${side.name}\n${side[code]}`,
      (row, held) => strays(row, held).every(one => one.name !== row.name),
    );
  }
  for (const code of CODES) {
    await pass(
      side => side[code],
      (row, held) =>
        renames &&
        !rivals(by.name(row.name), held) &&
        !rivals(rowsNamed(held.name), row) &&
        strays(row, held).length === 0 &&
        (code === 'sure' || (!clash(row, held, 'sure') && sharing(row.other).length === 1)),
    );
  }
  await pass(
    side => side.name,
    (row, held) =>
      !CODES.some(code => clash(row, held, code)) &&
      strays(row, held).every(one => one.name !== row.name && rowsNamed(one.name).length > 0),
  );

  // Built afresh, so that they hold only what is still free.
  const free = (['name', ...CODES] as const).map(key => indexOf(books, side => side[key]));
  await inTurn(rows, stage(job, 0.8, 1), row => {
    if (row.taken) {
      return;
    }
    const guess = likely.get(row);
    // A sheet may have gained a Size column, which lengthens its names.
    const near = [
      guess && !guess.taken ? [guess] : [],
      free[0](row.name),
      free[1](row.sure),
      free[2](row.other),
      free[0](sameKey(row.of.given.product)),
    ].flatMap(some => some.slice(0, MOST_CANDIDATES).map(held => held.of));
    const candidates = [...new Set(near)].slice(0, MOST_CANDIDATES);
    if (candidates.length > 0) {
      const one = near[0] === guess?.of || candidates.length === 1;
      matches.doubts.set(row.of, { candidates, likely: one ? candidates[0] : undefined });
    }
  });
  // What several rows could be is likely for none of them.
  const claims = new Map<Known | undefined, number>();
  matches.doubts.forEach(doubt => claims.set(doubt.likely, (claims.get(doubt.likely) ?? 0) + 1));
  matches.doubts.forEach(doubt => claims.get(doubt.likely) !== 1 && delete doubt.likely);
  return matches;
}
