/** How a screen follows and stops long work. */
export interface Job {
  signal?: AbortSignal;
  /** Told the share that is done, from 0 to 1. */
  onProgress?: (done: number) => void;
}

/** The owner stopped the work, and it left nothing behind. */
export class Cancelled extends Error {}

/** Call between chunks of work. Throws Cancelled if the owner has asked to stop. */
export function advance({ signal, onProgress }: Job, done: number): void {
  if (signal?.aborted) {
    throw new Cancelled('Cancelled');
  }
  onProgress?.(Math.min(done, 1));
}

/** One stage of a job, which takes its progress from `start` to `end`. */
export function stage(job: Job, start: number, end: number): Job {
  return { ...job, onProgress: done => job.onProgress?.(start + done * (end - start)) };
}
