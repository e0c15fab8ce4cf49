import { advance, type Job } from '../job';

const SLICE = 500;
const BREATH_MS = 30;
let lastBreath = 0;

/** Reports progress, and now and then lets the screen draw and Cancel be pressed. */
export async function breathe(job: Job, done: number): Promise<void> {
  if (Math.abs(Date.now() - lastBreath) > BREATH_MS) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    lastBreath = Date.now();
  }
  advance(job, done);
}

export async function inSlices<T>(
  all: readonly T[],
  job: Job,
  work: (slice: T[]) => unknown,
): Promise<void> {
  for (let start = 0; start < all.length; start += SLICE) {
    await breathe(job, start / all.length);
    await work(all.slice(start, start + SLICE));
  }
}

export function inTurn<T>(all: readonly T[], job: Job, work: (one: T) => unknown): Promise<void> {
  return inSlices(all, job, slice => slice.forEach(one => work(one)));
}
