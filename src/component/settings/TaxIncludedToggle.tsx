import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { FormToggle, type Bound } from '../form/form';

export function TaxIncludedToggle<Values extends FieldValues, Output>(
  bound: Bound<Values, Output>,
): ReactElement {
  const included = useWatch(bound);
  return (
    <FormToggle
      {...bound}
      label="Prices include tax"
      hint={
        included
          ? 'Customers pay the shelf price, and tax comes out of it.'
          : 'Tax is added on top of your prices.'
      }
    />
  );
}
