import { z } from 'zod';
import { causeOf } from '../cause';
import type { Device, LogFile } from '../device/types';
import { describe } from './describe';

export const MOST_ENTRIES = 50;

/** The part of the books that the log needs, which is there even when they cannot be opened. */
export interface LogKeeper {
  device: Pick<Device, 'logFile'>;
  now: () => number;
}

const entriesShape = z.array(
  z.object({
    /** When it last happened. */
    at: z.number(),
    times: z.number(),
    where: z.string(),
    cause: z.enum(['fullDisk', 'damagedBooks', 'bug']),
    detail: z.string(),
  }),
);

export type LogEntry = z.infer<typeof entriesShape>[number];

/** What a full disk would not take. It is written with the next entry, or the next reading. */
const unwritten = new WeakMap<LogFile, LogEntry[]>();
let queue: Promise<unknown> = Promise.resolve();

async function load(file: LogFile): Promise<LogEntry[]> {
  try {
    return unwritten.get(file) ?? entriesShape.parse(JSON.parse(await file.read()));
  } catch {
    // Never written, or cut short.
    return [];
  }
}

function update(
  { device: { logFile } }: LogKeeper,
  change: (entries: LogEntry[]) => LogEntry[],
): Promise<LogEntry[]> {
  const done = queue.then(async () => {
    const before = await load(logFile);
    const entries = change(before);
    if (entries !== before || unwritten.has(logFile)) {
      await logFile.write(JSON.stringify(entries)).then(
        () => unwritten.delete(logFile),
        () => unwritten.set(logFile, entries),
      );
    }
    return entries;
  });
  queue = done;
  return done;
}

/** Never rejects, and need not be awaited. `where` is fixed words, never anything from the books. */
export async function logError(keeper: LogKeeper, where: string, error: unknown): Promise<void> {
  const entry = { at: keeper.now(), where, cause: causeOf(error), detail: describe(error) };
  // A fault that repeats is counted, so that it does not push the others out.
  const isSame = (other: LogEntry) => other.where === where && other.detail === entry.detail;
  await update(keeper, entries =>
    [
      { ...entry, times: (entries.find(isSame)?.times ?? 0) + 1 },
      ...entries.filter(other => !isSame(other)),
    ].slice(0, MOST_ENTRIES),
  );
}

/** The latest first. */
export function readLog(keeper: LogKeeper): Promise<LogEntry[]> {
  return update(keeper, entries => entries);
}

export async function clearLog(keeper: LogKeeper): Promise<void> {
  await update(keeper, () => []);
}

export function logText(entries: readonly LogEntry[]): string {
  return entries
    .map(
      ({ at, times, where, cause, detail }) =>
        `${new Date(at).toISOString()} ${where}: ${cause}${times > 1 ? ` (${times} times)` : ''}\n${detail}`,
    )
    .join('\n\n');
}
