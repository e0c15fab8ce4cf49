import { onDemand } from '../../component/ui/onDemand';
import { isTrue, type Area } from '../area';

export type TillRoutes = {
  /** `held` opens it on the list of held carts. */
  NewSale: { held?: boolean } | undefined;
};

export const till = {
  NewSale: {
    link: { path: 'new-sale', parse: { held: isTrue } },
    screen: onDemand(
      async () => (await import('../../component/till/NewSaleScreen')).NewSaleScreen,
    ),
  },
} satisfies Area<TillRoutes>;
