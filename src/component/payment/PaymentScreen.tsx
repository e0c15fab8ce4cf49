import type { ReactElement } from 'react';
import { Screen } from '../screen/Screen';

export function PaymentScreen(): ReactElement {
  return <Screen title="Payment">{null}</Screen>;
}
