import { onDemand } from '../../component/ui/onDemand';
import type { Area } from '../area';

export type TillRoutes = {
  NewSale: undefined;
};

export const till = {
  NewSale: {
    link: 'new-sale',
    screen: onDemand(
      async () => (await import('../../component/till/NewSaleScreen')).NewSaleScreen,
    ),
  },
} satisfies Area<TillRoutes>;
