import type { Connection } from './dialect';

const CHANGES_BOOKS =
  /^\s*(insert|update|delete|replace)\b(?!(\s+(into|from))?\s+"?(localState|entitlement)\b)/;

const COUNT = `insert into localState values ('revision', '1')
  on conflict do update set value = cast(value + 1 as text)`;

/** Counts each transaction that changes the books, so that copies and reminders miss no kind of change. */
export function countingRevisions(execute: Connection['execute']): Connection['execute'] {
  let changed = false;
  return async (sql, parameters) => {
    if (sql === 'commit' && changed) {
      await execute(COUNT);
    }
    changed = sql !== 'begin' && (changed || CHANGES_BOOKS.test(sql));
    return execute(sql, parameters);
  };
}
