import type { ItemFilter } from '../../api/item/findItems';
import { onDemand } from '../../component/ui/onDemand';
import { withId, type Area } from '../area';

export type CatalogueRoutes = {
  Items: { filter?: ItemFilter } | undefined;
  ItemEdit: { id?: number; barcode?: string } | undefined;
};

export const catalogue = {
  Items: {
    link: 'items',
    screen: onDemand(async () => (await import('../../component/item/ItemsScreen')).ItemsScreen),
  },
  ItemEdit: {
    link: withId('item/:id?'),
    screen: onDemand(
      async () => (await import('../../component/item/ItemEditScreen')).ItemEditScreen,
    ),
  },
} satisfies Area<CatalogueRoutes>;
