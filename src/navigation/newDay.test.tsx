import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import { launchApp } from '../../test/app';
import { openShop } from '../../test/shop';
import { followZone } from '../api/value/zone';

const LAST_HOUR = Date.UTC(2026, 2, 31, 23);
const HOUR = 3_600_000;

afterEach(() => {
  jest.useRealTimers();
  getTimeZone.mockReturnValue('UTC');
  followZone(null);
});

test.each([
  ['at midnight', () => jest.advanceTimersByTime(HOUR)],
  [
    'when the clock is set in the foreground',
    () => {
      jest.setSystemTime(LAST_HOUR + 2 * HOUR);
      jest.advanceTimersByTime(1000);
    },
  ],
  [
    "in a new time zone, though the engine's has not changed",
    () => {
      getTimeZone.mockReturnValue('Asia/Tokyo');
      jest.advanceTimersByTime(1000);
    },
  ],
  [
    'on returning to the foreground',
    () => {
      jest.setSystemTime(LAST_HOUR + 2 * HOUR);
      const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
      listeners.forEach(([, listener]) => listener('active'));
    },
  ],
])('Home moves on to the new day %s', async (_, passMidnight) => {
  const { addItem, sell } = await openShop({ now: LAST_HOUR });
  await sell([[await addItem(), 3]]);
  AppState.addEventListener.mockClear();
  jest.useFakeTimers({ now: LAST_HOUR, advanceTimers: true });
  const { figure } = await launchApp();
  expect(await figure('Revenue $15.00')).toBeOnTheScreen();
  await act(async () => passMidnight());
  expect(await figure('Revenue $0.00')).toBeOnTheScreen();
});
