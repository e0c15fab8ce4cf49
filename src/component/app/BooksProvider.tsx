import { notifyManager, QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { today, type Books } from '../../api/books';
import { getSettings } from '../../api/business/settings';
import type { Job } from '../../api/job';
import { untilMidnight, type Day } from '../../api/value/day';
import { createFormat } from '../../api/value/format';
import { BooksContext } from '../books/books';
import { FormatContext, SettingsContext, TodayContext } from '../books/business';
import { CannotOpen } from './CannotOpen';
import { Upgrading } from './Upgrading';

interface Props {
  open: (onChange: () => void, upgrade: Job) => Promise<Books>;
  children: ReactNode;
}

// By default a result waits for a timer, which can cost it a frame.
notifyManager.setScheduler(queueMicrotask);

function createClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Nothing is kept once its screen closes, so a form never opens on old values.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
}

/** Opens the books, and gives its children the books, the settings and the day. */
export function BooksProvider({ open, children }: Props): ReactElement | null {
  const [client] = useState(createClient);
  const [books, setBooks] = useState<Books>();
  const [failure, setFailure] = useState<{ error: unknown }>();

  const [upgraded, setUpgraded] = useState<number>();

  useEffect(() => {
    if (!failure) {
      // A read that began before the write would otherwise pass for a fresh one.
      const refresh = () => client.cancelQueries().then(() => client.invalidateQueries());
      open(refresh, { onProgress: setUpgraded }).then(setBooks, (error: unknown) =>
        setFailure({ error }),
      );
    }
  }, [client, open, failure]);

  if (failure) {
    return <CannotOpen {...failure} onRetry={() => setFailure(undefined)} />;
  }
  if (!books) {
    return upgraded === undefined ? null : <Upgrading done={upgraded} />;
  }
  return (
    <QueryClientProvider client={client}>
      <BooksContext value={books}>
        <Business books={books}>{children}</Business>
      </BooksContext>
    </QueryClientProvider>
  );
}

function useClock(books: Books): Day {
  const [day, setDay] = useState(() => today(books));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const waitForMidnight = () => {
      timer = setTimeout(catchUp, untilMidnight(books.now()));
    };
    const catchUp = () => {
      setDay(today(books));
      books.onChange();
      clearTimeout(timer);
      waitForMidnight();
    };
    waitForMidnight();
    const listener = AppState.addEventListener('change', state => state === 'active' && catchUp());
    return () => {
      clearTimeout(timer);
      listener.remove();
    };
  }, [books]);
  return day;
}

function Business({ books, children }: { books: Books; children: ReactNode }) {
  const day = useClock(books);
  const { data, error, refetch } = useQuery({
    queryKey: ['settings'],
    queryFn: () => getSettings(books),
  });
  const { locale } = books.device;
  const currency = data?.currency ?? locale.currency;
  const format = useMemo(() => createFormat(locale, currency), [locale, currency]);
  if (data === undefined) {
    return error ? <CannotOpen error={error} onRetry={refetch} /> : null;
  }
  return (
    <SettingsContext value={data}>
      <FormatContext value={format}>
        <TodayContext value={day}>{children}</TodayContext>
      </FormatContext>
    </SettingsContext>
  );
}
