import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type Dispatch } from 'react';
import { logError } from '../../api/log/log';
import { changeDraft, type Draft, type DraftAction, type DraftKind } from '../../api/stock/draft';
import { keepDraft, resumeDraft } from '../../api/stock/openDraft';
import { useBooks } from '../books/books';

export interface OpenDraft {
  draft: Draft;
  dispatch: Dispatch<DraftAction>;
  /** Runs a write that may change the stored list or its items, and shows what it left. */
  after: (work: () => Promise<unknown>) => Promise<void>;
}

interface DraftQuery {
  data: OpenDraft | undefined;
  isError: boolean;
  refetch: () => void;
}

/** The open list of one kind. Each change is stored, and it is read again when it is shown again. */
export function useDraft(kind: DraftKind): DraftQuery {
  const books = useBooks();
  const [draft, setDraft] = useState<Draft>();
  const [isError, setError] = useState(false);
  const latest = useRef<Draft>(undefined);
  const stored = useRef(Promise.resolve());

  const dispatch = useCallback(
    (action: DraftAction) => {
      const before = latest.current ?? (action.type === 'refresh' ? action.stored : undefined);
      const next = (latest.current = before && changeDraft(before, action));
      setDraft(next);
      // Only the newest is written, so that fast scanning builds no backlog.
      const keep = () => (next && next === latest.current ? keepDraft(books, next) : undefined);
      // The list is still on the screen, and Save reports a full disk.
      stored.current = stored.current.then(keep).catch(error => {
        logError(books, 'Keeping a stock list', error);
      });
    },
    [books],
  );
  const after = useCallback(
    async (work?: () => Promise<unknown>) => {
      await stored.current;
      await work?.();
      dispatch({ type: 'refresh', stored: await resumeDraft(books, kind) });
    },
    [books, dispatch, kind],
  );
  const refetch = useCallback(() => {
    after().then(
      () => setError(false),
      () => setError(true),
    );
  }, [after]);
  useFocusEffect(refetch);
  // Stock says which lists are open.
  useEffect(
    () => () => {
      stored.current.then(books.onChange);
    },
    [books],
  );
  return { data: draft && { draft, dispatch, after }, isError, refetch };
}
