import { lookUp, type LookUp } from '../../api/item/lookUp';
import { useRead } from '../books/books';

/** Leaves out the misses that are no longer true, as when an item has since been given the code. */
export function useStillMissing(misses: readonly LookUp[]): LookUp[] {
  const codes = misses.map(miss => miss.code);
  const { data: latest } = useRead(
    ['misses', codes],
    books => Promise.all(codes.map(code => lookUp(books, code))),
    { enabled: codes.length > 0 },
  );
  return misses.filter(({ code, kind }) => {
    const now = latest?.find(result => result.code === code)?.kind ?? kind;
    return kind === 'unknown' ? now === 'unknown' : kind !== 'archived' || now !== 'found';
  });
}
