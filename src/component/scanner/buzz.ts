import { Platform, Vibration } from 'react-native';

// Android's patterns start with a pause, a browser's with a buzz, and iOS lists only the pauses.
const MISS = Platform.select({
  android: [0, 150, 100, 150, 100, 150],
  ios: [0, 500, 500],
  default: [150, 100, 150, 100, 150],
});

/** One buzz for a hit and three for a miss, so that a basket can be scanned without looking. */
export function buzz(hit: boolean): void {
  Vibration.vibrate(hit ? 60 : MISS);
}
