import { getTimeZone } from 'react-native-localize';

const AT_LAUNCH = getTimeZone();

/** The device's time zone, if it is no longer the one that Hermes started in. */
export function movedZone(): string | null {
  const zone = getTimeZone();
  return zone === AT_LAUNCH ? null : zone;
}
