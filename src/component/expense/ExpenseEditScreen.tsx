import type { ReactElement } from 'react';
import { Screen } from '../common/Screen';

export function ExpenseEditScreen(): ReactElement {
  return <Screen title="ExpenseEdit">{null}</Screen>;
}
