import type { UseQueryResult } from '@tanstack/react-query';
import { getStanding, type Standing } from '../../api/pro/entitlement';
import { useRead } from '../books/books';

export function useStanding(): UseQueryResult<Standing> {
  return useRead(['standing'], getStanding);
}
