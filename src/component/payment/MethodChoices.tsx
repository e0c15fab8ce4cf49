import type { ReactElement } from 'react';
import type { PaymentMethod } from '../../api/database/tables';
import { Labelled } from '../form/Field';
import { Choices } from '../ui/Choices';
import { useMethods } from './useMethods';

interface Props {
  label: string;
  value: PaymentMethod | null;
  onChange: (method: PaymentMethod) => void;
}

/** The methods on offer. A removed one stays while it is the choice. */
export function MethodChoices({ label, value, onChange }: Props): ReactElement {
  const choices = useMethods()
    .all.filter(method => !method.archived || method.id === value)
    .map(method => ({ value: method.id, label: method.label }));
  return (
    <Labelled label={label}>
      <Choices label={label} choices={choices} value={value} onChange={onChange} />
    </Labelled>
  );
}
