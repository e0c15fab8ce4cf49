import type { Field } from './fields';
import { CUSTOMER_HEADINGS, DELIVERY_HEADINGS, ITEM_HEADINGS, type Headings } from './headings';
import { ITEM_SOURCES, type Source } from './sources';

export type KindName = 'items' | 'delivery' | 'customers';

/** What the reader looks for in one kind of file. */
export interface Kind {
  name: KindName;
  /** A column goes to the first of these that knows its heading. */
  fields: readonly Field[];
  /** A file needs a column for one field of each of these. */
  needs: readonly (readonly Field[])[];
  /** The preview lists these even when the file has no column for them. */
  main: readonly Field[];
  headings: Headings;
  sources: readonly Source[];
}

const fields = (list: string) => list.split(/\s+/) as Field[];

export const KINDS: Record<KindName, Kind> = {
  items: {
    name: 'items',
    fields: fields(`name variant sku barcode unit quantity unitCost salePrice taxRate category
      supplier caseSize lowStockThreshold tracked notes archived currency product variantOrder
      openPrice pinned id handle rowType location`),
    needs: [['name']],
    main: ['name', 'quantity', 'unitCost', 'salePrice'],
    headings: ITEM_HEADINGS,
    sources: ITEM_SOURCES,
  },
  delivery: {
    name: 'delivery',
    fields: fields('name variant sku barcode quantity unitCost total salePrice currency'),
    needs: [['name', 'sku', 'barcode'], ['quantity']],
    main: ['name', 'quantity', 'unitCost'],
    headings: DELIVERY_HEADINGS,
    sources: [],
  },
  customers: {
    name: 'customers',
    fields: fields(`name firstName lastName company phone email address taxNumber openingBalance
      notes currency id`),
    needs: [['name', 'firstName', 'lastName', 'company']],
    main: ['phone', 'openingBalance'],
    headings: CUSTOMER_HEADINGS,
    sources: [],
  },
};
