import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import type { Books } from '../../api/books';
import { useRead } from '../books/books';

/** For a form that keeps the values it opens with, which must not be those of an earlier visit. */
export function useFreshRead<Data>(
  key: readonly unknown[],
  read: (books: Books) => Promise<Data>,
): UseQueryResult<Data> {
  return useRead([...key, useId()], read);
}
