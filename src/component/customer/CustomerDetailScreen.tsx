import type { ReactElement } from 'react';
import { Screen } from '../common/Screen';

export function CustomerDetailScreen(): ReactElement {
  return <Screen title="CustomerDetail">{null}</Screen>;
}
