import { useState, type ReactElement } from 'react';
import { rangeOf, type Day, type Period, type Preset } from '../../api/value/day';
import { useFormat, useToday } from '../books/business';
import { Choices } from '../ui/Choices';
import { Labelled, type LabelProps } from '../form/Field';
import { Key } from '../ui/Key';
import { onDemand } from '../ui/onDemand';

const Calendar = onDemand(async () => (await import('./Calendar')).Calendar);

const LABELS: Record<Preset, string> = {
  today: 'Today',
  week: '7 days',
  thirtyDays: '30 days',
  month: 'This month',
  lastMonth: 'Last month',
  year: 'This year',
  all: 'All time',
};

interface RangePickerProps {
  presets: readonly Preset[];
  value: Period;
  onChange: (period: Period) => void;
}

export function RangePicker({ presets, value, onChange }: RangePickerProps): ReactElement {
  const today = useToday();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Choices<Preset | 'custom'>
        label="Period"
        choices={[
          ...presets.map(preset => ({ value: preset, label: LABELS[preset] })),
          { value: 'custom', label: 'Custom' },
        ]}
        value={typeof value === 'string' ? value : 'custom'}
        onChange={choice => (choice === 'custom' ? setPicking(true) : onChange(choice))}
      />
      {picking && (
        <Calendar
          mode="range"
          value={rangeOf(value === 'all' ? 'today' : value, today)}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

/** The dates that a period stands for, in words. */
export function usePeriodText(period: Period): string {
  const today = useToday();
  const format = useFormat();
  return period === 'all' ? LABELS.all : format.range(rangeOf(period, today));
}

interface DayFieldProps extends LabelProps {
  value: Day;
  latest?: Day;
  onChange: (day: Day) => void;
}

export function DayField({ value, latest, onChange, ...label }: DayFieldProps): ReactElement {
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const shown = value === useToday() ? 'Today' : format.day(value);
  return (
    <Labelled {...label}>
      <Key
        label={shown}
        name={`${label.label} ${shown}`}
        icon="calendar-blank-outline"
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Calendar
          mode="single"
          value={{ from: value, to: value }}
          latest={latest}
          onPick={({ from }) => onChange(from)}
          onClose={() => setPicking(false)}
        />
      )}
    </Labelled>
  );
}
