import type { ItemFilter } from '../../api/item/findItems';
import { onDemand } from '../../component/ui/onDemand';
import { withId, type Area } from '../area';

export type CatalogueRoutes = {
  Items: { filter?: ItemFilter } | undefined;
  /** With no `id` it adds an item, starting from a name, a barcode or a copy of another. */
  ItemEdit: { id?: number; name?: string; barcode?: string; copyOf?: number } | undefined;
  MissingCosts: undefined;
};

export const catalogue = {
  Items: {
    link: 'items',
    screen: onDemand(async () => (await import('../../component/item/ItemsScreen')).ItemsScreen),
  },
  ItemEdit: {
    link: withId('item/:id?', { copyOf: Number }),
    screen: onDemand(
      async () => (await import('../../component/item/ItemEditScreen')).ItemEditScreen,
    ),
  },
  MissingCosts: {
    link: 'missing-costs',
    screen: onDemand(
      async () => (await import('../../component/item/MissingCostsScreen')).MissingCostsScreen,
    ),
  },
} satisfies Area<CatalogueRoutes>;
