import { createContext } from 'react';
import type { Settings } from '../../api/business/settings';
import type { Day } from '../../api/value/day';
import type { Format } from '../../api/value/format';
import { useRequired } from './required';

export const SettingsContext = createContext<Settings | null>(null);
export const FormatContext = createContext<Format | null>(null);
export const TodayContext = createContext<Day | null>(null);

/** For screens past Onboarding. */
export function useSettings(): Settings {
  return useRequired(SettingsContext);
}

export function useFormat(): Format {
  return useRequired(FormatContext);
}

/** Changes at midnight, and when the app returns to the foreground on a new day. */
export function useToday(): Day {
  return useRequired(TodayContext);
}
