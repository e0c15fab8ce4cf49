import type { UseQueryResult } from '@tanstack/react-query';
import { getStanding, type Standing } from '../../api/pro/entitlement';
import { useRead } from '../common/books';

export function useStanding(): UseQueryResult<Standing> {
  return useRead(['standing'], getStanding);
}
