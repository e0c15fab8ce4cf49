import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { FormText } from '../form/form';

type Contact = Record<'phone' | 'email' | 'address', string>;

/** Phone, email and address, for a customer and for the business alike. */
export function ContactFields<Values extends Contact, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const bind = (name: keyof Contact) => ({ control, name: name as FieldPath<Values> });
  return (
    <>
      <FormText {...bind('phone')} label="Phone" inputMode="tel" />
      <FormText
        {...bind('email')}
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormText {...bind('address')} label="Address" autoCapitalize="words" multiline />
    </>
  );
}
