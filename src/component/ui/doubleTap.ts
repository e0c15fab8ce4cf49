import type { GestureResponderEvent } from 'react-native';
import { shield } from './tapShield';

/** A tap this soon after another, and this near it, is the second half of a double tap. */
export const DOUBLE_TAP = { ms: 500, reach: 24 };

interface Tap {
  x: number;
  y: number;
  at: number;
  /** Names the control, if it counts every tap. */
  repeater?: string;
}

let last: Tap | null = null;
/** Where a finger last came down, and when that was heard of. */
let touch: { tap: Tap; heardAt: number } | null = null;

/** Null for a keyboard or a screen reader, which press at no place. */
function tapOf(event: GestureResponderEvent | undefined, repeater?: string): Tap | null {
  if (!event?.nativeEvent?.pageX && !event?.nativeEvent?.pageY) {
    return null;
  }
  const { pageX, pageY, timestamp } = event.nativeEvent;
  // The finger's own time: a screen that is slow to draw hears of the second tap late.
  return { x: pageX, y: pageY, at: timestamp ?? event.timeStamp, repeater };
}

function isSecond(tap: Tap): boolean {
  return (
    last !== null &&
    Math.abs(tap.at - last.at) < DOUBLE_TAP.ms &&
    Math.hypot(tap.x - last.x, tap.y - last.y) <= DOUBLE_TAP.reach
  );
}

/**
 * Whether a press counts. It goes by time and place, not by control, since the second tap lands on
 * whatever the first one brought there: a new screen, a question, the next row.
 */
export function admitTap(event: GestureResponderEvent, repeater?: string): boolean {
  const tap = tapOf(event, repeater);
  if (tap) {
    if (isSecond(tap) && (repeater === undefined || repeater !== last?.repeater)) {
      return false;
    }
    last = tap;
    shield({ ...DOUBLE_TAP, ...tap }, repeater === undefined ? null : event.currentTarget);
  }
  return true;
}

/** For the app's root, which keeps a second tap from libraries' controls too, such as a calendar. */
export function isStrayTouch(event: GestureResponderEvent): boolean {
  const tap = tapOf(event);
  touch = tap && { tap, heardAt: Date.now() };
  return tap !== null && isSecond(tap) && last?.repeater === undefined;
}

/** For a sheet as it closes: a library's control may have closed it, and told the guard nothing. */
export function guardLastTouch(): void {
  if (touch && Date.now() - touch.heardAt < DOUBLE_TAP.ms && !(last && last.at >= touch.tap.at)) {
    last = touch.tap;
    shield({ ...DOUBLE_TAP, ...last }, null);
  }
}
