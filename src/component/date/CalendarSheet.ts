import { onDemand } from '../ui/onDemand';

/** The date library is large, so it is loaded when a calendar is first opened. */
export const CalendarSheet = onDemand(async () => (await import('./Calendar')).Calendar);
