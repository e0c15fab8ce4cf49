import { inOrder, isDay, PRESETS, type Period } from '../api/value/day';
import { CALENDAR } from '../api/value/typedDay';

const TO = '_';

const canBePicked = (day: string) => isDay(day) && day >= CALENDAR.from && day <= CALENDAR.to;

/** A period as it stands in an address: `lastMonth`, or `2026-03-01_2026-03-15`. */
export function writePeriod(period: Period): string {
  return typeof period === 'string' ? period : period.from + TO + period.to;
}

/** Undefined for anything that the period picker could not have made. */
export function readPeriod(text: string): Period | undefined {
  const days = text.split(TO);
  return days.length === 2 && days.every(canBePicked)
    ? inOrder({ from: days[0], to: days[1] })
    : PRESETS.find(preset => preset === text);
}
