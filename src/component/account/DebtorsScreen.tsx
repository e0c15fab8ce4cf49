import type { ReactElement } from 'react';
import { Screen } from '../screen/Screen';

export function DebtorsScreen(): ReactElement {
  return <Screen title="Owed to you">{null}</Screen>;
}
