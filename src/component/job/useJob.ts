import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { Books } from '../../api/books';
import { LimitReached } from '../../api/pro/limits';
import { Cancelled, type Job } from '../../api/job';
import { useFailure } from '../books/useFailure';
import { useSave } from '../form/useSave';

export interface JobState {
  /** What the running work is called. Null when there is none. */
  label: string | null;
  percent: number;
  /** Why the last run failed, in the owner's words. */
  problem: string | null;
  cancel: () => void;
  /** Never rejects. `failure` is shown when the cause is unknown, so it must not guess at one. */
  run: (
    words: { label: string; failure: string },
    work: (books: Books, job: Job) => Promise<unknown>,
  ) => Promise<void>;
}

/** Runs long work, one piece at a time. A free limit opens the Paywall, and a cancel is quiet. */
export function useJob(): JobState {
  const { save } = useSave();
  const explain = useFailure();
  const controller = useRef<AbortController>(null);
  const [label, setLabel] = useState<string | null>(null);
  const [percent, setPercent] = useState(0);
  const [problem, setProblem] = useState<string | null>(null);

  const cancel = useCallback(() => controller.current?.abort(), []);
  // The work holds the books, so any other screen would wait for it with no way to stop it.
  useFocusEffect(useCallback(() => cancel, [cancel]));

  const run: JobState['run'] = async (words, work) => {
    await save(async books => {
      const { signal } = (controller.current = new AbortController());
      setLabel(words.label);
      setPercent(0);
      setProblem(null);
      try {
        await work(books, { signal, onProgress: done => setPercent(Math.floor(done * 100)) });
      } catch (error) {
        if (error instanceof LimitReached) {
          throw error;
        }
        if (!(error instanceof Cancelled)) {
          setProblem(explain(error, words.failure));
        }
      } finally {
        setLabel(null);
      }
    });
  };
  return { label, percent, problem, cancel, run };
}
