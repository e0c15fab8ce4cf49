import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isRepeatDue, postRepeats } from '../../api/expense/repeats';
import { useBooks } from '../books/books';
import { useFormat } from '../books/business';
import { useFailure } from '../books/useFailure';
import { useToast } from '../screen/toast';

/**
 * Posts repeating expenses as they fall due. Home lies under every other screen, and this reads
 * again after each write, restore and change of day, whether or not Home is covered.
 */
export function useRepeats(): void {
  const books = useBooks();
  const toast = useToast();
  const format = useFormat();
  const explain = useFailure();
  const { data: due, dataUpdatedAt } = useQuery({
    queryKey: ['repeatDue'],
    queryFn: () => isRepeatDue(books),
  });
  useEffect(() => {
    if (due) {
      postRepeats(books).then(
        count => count > 0 && toast(`${format.count(count, 'repeating expense')} added`),
        (error: unknown) => toast(explain(error, "Couldn't add your repeating expenses yet")),
      );
    }
  }, [books, due, dataUpdatedAt, explain, format, toast]);
}
