import { dayOf } from '../../api/value/day';
import { useFormat } from '../books/business';

/** Writes an instant as its day and time. */
export function useMoment(): (instant: number) => string {
  const format = useFormat();
  return instant => `${format.day(dayOf(instant))}, ${format.time(instant)}`;
}
