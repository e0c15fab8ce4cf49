import type { ReactElement } from 'react';
import { Screen } from '../screen/Screen';
import { EmptyState } from '../ui/EmptyState';

export function StockScreen(): ReactElement {
  return (
    <Screen title="Stock">
      <EmptyState
        icon="truck-outline"
        title="No deliveries yet"
        text="Receive stock from an item."
      />
    </Screen>
  );
}
