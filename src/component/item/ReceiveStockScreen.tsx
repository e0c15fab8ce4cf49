import type { ReactElement } from 'react';
import { Screen } from '../common/Screen';

export function ReceiveStockScreen(): ReactElement {
  return <Screen title="ReceiveStock">{null}</Screen>;
}
