import { useState, type ReactElement } from 'react';
import { readDecimal, writeCost, writeUnits } from '../../api/value/decimal';
import { isUnreadable, readEntry, type Entry } from '../../api/value/entry';
import { COST_DECIMALS, QUANTITY_DECIMALS, RATE_DECIMALS } from '../../api/value/units';
import { useFormat } from '../books/business';
import { Field, type FieldProps } from './Field';

export interface NumberProps {
  kind: 'money' | 'cost' | 'quantity' | 'rate' | 'count';
  value: Entry;
  onChange: (value: Entry) => void;
}

interface NumberInput {
  input: Required<
    Pick<FieldProps, 'value' | 'onChangeText' | 'inputMode' | 'selectTextOnFocus'>
  > & {
    onBlur: () => void;
  };
  /** Set while the typed text could be read two ways. */
  readAs: string | undefined;
}

/** Turns typing into an Entry. Text stays as typed until the field is left, then shows what was read. */
export function useNumberInput({ kind, value, onChange }: NumberProps): NumberInput {
  const format = useFormat();
  const { marks } = format.locale;
  const places = {
    money: format.decimals,
    cost: format.decimals + COST_DECIMALS,
    quantity: QUANTITY_DECIMALS,
    rate: RATE_DECIMALS,
    count: 0,
  };
  const decimals = places[kind];
  const [typed, setTyped] = useState<{ text: string; entry: Entry } | null>(null);

  let settled = '';
  if (isUnreadable(value)) {
    settled = value.text;
  } else if (value !== null) {
    settled =
      kind === 'cost'
        ? writeCost(value, format.decimals, marks.decimal)
        : writeUnits(value, decimals, { mark: marks.decimal, trim: kind !== 'money' });
  }
  const text = typed && typed.entry === value ? typed.text : settled;
  return {
    input: {
      value: text,
      // Even yen need a mark, to group digits that would pass for a barcode.
      inputMode: kind === 'count' ? 'numeric' : 'decimal',
      selectTextOnFocus: true,
      onChangeText: next => {
        const entry = readEntry(next, decimals, marks, { mayLookLikeCode: kind === 'count' });
        setTyped({ text: next, entry });
        onChange(entry);
      },
      onBlur: () => setTyped(null),
    },
    readAs:
      text !== settled && readDecimal(text, marks)?.ambiguous ? `Read as ${settled}` : undefined,
  };
}

export type NumberFieldProps = NumberProps &
  Omit<FieldProps, 'value' | 'onChangeText' | 'onBlur'> & { onBlur?: () => void };

export function NumberField({
  kind,
  value,
  onChange,
  onBlur,
  hint,
  ...field
}: NumberFieldProps): ReactElement {
  const { currency } = useFormat();
  const { input, readAs } = useNumberInput({ kind, value, onChange });
  return (
    <Field
      // A blank cost is missing, not zero.
      placeholder={kind === 'cost' ? 'Not set' : '0'}
      suffix={{ money: currency, cost: currency, rate: '%', quantity: '', count: '' }[kind]}
      {...field}
      {...input}
      hint={readAs ?? hint}
      onBlur={() => {
        input.onBlur();
        onBlur?.();
      }}
    />
  );
}
