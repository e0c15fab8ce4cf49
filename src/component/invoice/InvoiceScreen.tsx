import type { ReactElement } from 'react';
import { Screen } from '../common/Screen';

export function InvoiceScreen(): ReactElement {
  return <Screen title="Invoice">{null}</Screen>;
}
