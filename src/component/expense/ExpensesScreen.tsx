import type { ReactElement } from 'react';
import { Screen } from '../common/Screen';

export function ExpensesScreen(): ReactElement {
  return <Screen title="Expenses">{null}</Screen>;
}
