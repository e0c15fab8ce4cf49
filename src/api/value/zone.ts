// Hermes keeps the time zone that it started in until the app is killed, so after a journey Date and
// moment read the wrong clock. Intl still converts to any zone that it is given by name.

const MINUTE = 60_000;
export const DAY_MS = 24 * 60 * MINUTE;

let followed: { name: string; clock: Intl.DateTimeFormat } | null = null;

/** Reads clocks in the named zone from now on. Null goes back to the engine's own, which is faster. */
export function followZone(name: string | null): void {
  if (name === (followed?.name ?? null)) {
    return;
  }
  try {
    followed = name === null ? null : { name, clock: clockIn(name) };
  } catch {
    // A zone too new for this system's tables.
    followed = null;
  }
}

function clockIn(timeZone: string): Intl.DateTimeFormat {
  const digits = 'numeric';
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: digits,
    month: digits,
    day: digits,
    hour: digits,
    minute: digits,
  });
}

/** How far the device's clock is ahead of UTC at an instant, in milliseconds. */
export function offsetAt(instant: number): number {
  if (!followed) {
    return -new Date(instant).getTimezoneOffset() * MINUTE;
  }
  const [month, day, year, hour, minute] = followed.clock.format(instant).split(/\D+/).map(Number);
  // Some engines write the first hour of the day as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(instant / MINUTE) * MINUTE;
}

/** What the device's clock reads at an instant, as a time to be read in UTC. */
export function wallTime(instant: number): number {
  return instant + offsetAt(instant);
}

/** The reverse of `wallTime`. A time that comes twice is the first, and a skipped one moves on. */
export function instantAt(wall: number): number {
  const [early, late] = [wall - offsetAt(wall - DAY_MS), wall - offsetAt(wall + DAY_MS)];
  return wallTime(early) !== wall && wallTime(late) === wall ? late : early;
}
