import type { ReactElement } from 'react';
import { Screen } from '../common/Screen';

export function StockHistoryScreen(): ReactElement {
  return <Screen title="StockHistory">{null}</Screen>;
}
