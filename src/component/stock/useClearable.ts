import { useState } from 'react';
import type { Entry } from '../../api/value/entry';

interface Clearable {
  value: Entry;
  onChange: (value: Entry) => void;
  onBlur: () => void;
}

/** For a field whose blank falls back to a worked-out figure: it stays blank until it is left. */
export function useClearable(value: Entry, onChange: (value: Entry) => void): Clearable {
  const [blank, setBlank] = useState(false);
  return {
    value: blank ? null : value,
    onChange(next) {
      setBlank(next === null);
      onChange(next);
    },
    onBlur: () => setBlank(false),
  };
}
