import type { ReactElement } from 'react';
import { DatePickerModal, en, registerTranslation } from 'react-native-paper-dates';
import { dayOf, inOrder, noonOf, type Day, type DayRange } from '../../api/value/day';
import { useFormat } from './business';

export interface CalendarProps {
  mode: 'single' | 'range';
  value: DayRange;
  latest?: Day;
  /** A single day comes as a range of one. */
  onPick: (range: DayRange) => void;
  onClose: () => void;
}

export function Calendar({ mode, value, latest, onPick, onClose }: CalendarProps): ReactElement {
  const { tag } = useFormat().locale;
  // The app speaks English, but writes dates the device's way.
  registerTranslation(tag, en);
  const pick = (from: Date | undefined, to = from) => {
    onClose();
    if (to) {
      onPick(inOrder({ from: dayOf(from ?? to), to: dayOf(to) }));
    }
  };
  const shared = {
    locale: tag,
    visible: true,
    saveLabel: 'Apply',
    animationType: 'none',
    onDismiss: onClose,
    validRange: { endDate: latest ? noonOf(latest) : undefined },
  } as const;
  return mode === 'single' ? (
    <DatePickerModal
      {...shared}
      mode="single"
      date={noonOf(value.from)}
      onConfirm={({ date }) => pick(date)}
    />
  ) : (
    <DatePickerModal
      {...shared}
      mode="range"
      startDate={noonOf(value.from)}
      endDate={noonOf(value.to)}
      onConfirm={({ startDate, endDate }) => pick(startDate, endDate)}
    />
  );
}
