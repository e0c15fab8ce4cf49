import { onDemand } from '../../component/ui/onDemand';
import { withId, type Area } from '../area';

export type StockRoutes = {
  ReceiveStock: { id: number };
  StockHistory: { id: number };
};

export const stock = {
  ReceiveStock: {
    link: withId('item/:id/receive'),
    screen: onDemand(
      async () => (await import('../../component/stock/ReceiveStockScreen')).ReceiveStockScreen,
    ),
  },
  StockHistory: {
    link: withId('item/:id/history'),
    screen: onDemand(
      async () => (await import('../../component/stock/StockHistoryScreen')).StockHistoryScreen,
    ),
  },
} satisfies Area<StockRoutes>;
