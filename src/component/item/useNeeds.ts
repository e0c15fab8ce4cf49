import { readNeeds, type Needs } from '../../api/item/needs';
import { useRead } from '../books/books';

const NONE: Needs = { categories: false, rates: false, manyItems: false };

export function useNeeds(): Needs {
  return useRead(['catalogueNeeds'], readNeeds).data ?? NONE;
}
