import { useEffect, useRef, useState } from 'react';
import type { Contents } from '../../api/backup/contents';
import { listCopies, type Copy } from '../../api/backup/copies';
import type { Place } from '../../api/backup/recovery';
import { readWitness } from '../../api/backup/witness';
import { Cancelled, type Job } from '../../api/job';
import { useFailure } from '../books/useFailure';
import type { JobState } from '../job/useJob';

interface Remains {
  copies: Copy[];
  /** What the books last held, if that is known. */
  held: Contents | null;
}

/** What is left of the books outside their file. Undefined while it is read. */
export function useRemains({ device }: Place): Remains | undefined {
  const [remains, setRemains] = useState<Remains>();
  useEffect(() => {
    Promise.all([listCopies(device), readWitness(device)]).then(
      ([copies, { books }]) => setRemains({ copies, held: books?.contents ?? null }),
      () => setRemains({ copies: [], held: null }),
    );
  }, [device]);
  return remains;
}

export type BareJob = Omit<JobState, 'run'> & {
  run: (
    words: Parameters<JobState['run']>[0],
    work: (job: Job) => Promise<unknown>,
  ) => Promise<void>;
};

/** `useJob` needs open books and a route, and recovery has neither. */
export function useBareJob(): BareJob {
  const explain = useFailure();
  const stop = useRef<AbortController>(null);
  const [state, setState] = useState<Pick<JobState, 'label' | 'percent' | 'problem'>>({
    label: null,
    percent: 0,
    problem: null,
  });
  const run: BareJob['run'] = async ({ label, failure }, work) => {
    if (stop.current) {
      return;
    }
    const { signal } = (stop.current = new AbortController());
    const onProgress = (done: number) =>
      setState({ label, percent: Math.floor(done * 100), problem: null });
    onProgress(0);
    const problem = await work({ signal, onProgress }).then(
      () => null,
      (error: unknown) => (error instanceof Cancelled ? null : explain(error, failure)),
    );
    stop.current = null;
    setState({ label: null, percent: 0, problem });
  };
  return { ...state, run, cancel: () => stop.current?.abort() };
}
