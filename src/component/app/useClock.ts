import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { today, type Books } from '../../api/books';
import { movedZone } from '../../api/device/zone';
import type { Day } from '../../api/value/day';
import { followZone } from '../../api/value/zone';

// No event says that the clock was set or the zone changed, so a timer for midnight would not do.
const LOOK_EVERY_MS = 1000;

/** The device's day. Screens read again when it changes, and on each return to the foreground. */
export function useClock(books: Books): Day {
  const [day, setDay] = useState(() => today(books));
  useEffect(() => {
    let shown: Day;
    const look = () => {
      followZone(movedZone());
      const before = shown;
      shown = today(books);
      if (shown !== before) {
        setDay(shown);
      }
      return shown !== before;
    };
    look();
    const timer = setInterval(() => look() && books.onChange(), LOOK_EVERY_MS);
    const listener = AppState.addEventListener('change', state => {
      if (state === 'active') {
        look();
        books.onChange();
      }
    });
    return () => {
      clearInterval(timer);
      listener.remove();
    };
  }, [books]);
  return day;
}
