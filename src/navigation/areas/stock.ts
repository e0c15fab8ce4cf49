import { onDemand } from '../../component/ui/onDemand';
import { withId, type Area } from '../area';

export type StockRoutes = {
  Stock: undefined;
  Delivery: undefined;
  ReceiveStock: { id: number };
  StockHistory: { id: number };
};

export const stock = {
  Stock: {
    link: 'stock',
    screen: onDemand(async () => (await import('../../component/stock/StockScreen')).StockScreen),
  },
  Delivery: {
    link: 'stock/delivery',
    screen: onDemand(async () => (await import('../../component/stock/StockScreen')).StockScreen),
  },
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
