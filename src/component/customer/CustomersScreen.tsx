import type { ReactElement } from 'react';
import { Screen } from '../common/Screen';

export function CustomersScreen(): ReactElement {
  return <Screen title="Customers">{null}</Screen>;
}
