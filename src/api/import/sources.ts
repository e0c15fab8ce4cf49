import type { Headings } from './headings';

/** An app whose export has ways of its own. */
export interface Source {
  name: string;
  /** A file is from here if it has all the headings of any one entry. */
  signs: readonly string[];
  /** These replace the common headings, field by field. An empty string takes no column. */
  headings: Headings;
  /** What the app writes as the variant of an item that has none. */
  noVariant?: string;
  /** The `kind` of a row that only groups other rows. */
  parent?: RegExp;
  /** The field that the app leaves blank when it does not count an item's stock. */
  blankIfUntracked?: 'quantity' | 'tracked';
  /** What the `tracked` column holds for a tracked item, where that is not a yes. */
  tracked?: RegExp;
}

export const OWN_EXPORT: Source = {
  name: 'Your export',
  signs: ['id, name, unit cost, sale price, low-stock threshold, currency'],
  headings: { id: 'id' },
};

export const TYPED_SHEET: Source = { name: '', signs: [], headings: {} };

// The web shops and Loyverse write descriptions in HTML, which would make unreadable notes.
export const SOURCES: readonly Source[] = [
  OWN_EXPORT,
  {
    name: 'Square',
    signs: ['item name, variation name', 'item name, token'],
    headings: {
      variant: 'variation name',
      quantity: 'current quantity*',
      unitCost: 'default unit cost',
      salePrice: 'price',
      lowStockThreshold: 'stock alert count*',
    },
    noVariant: 'regular',
    blankIfUntracked: 'quantity',
  },
  {
    name: 'Shopify',
    signs: ['handle, title', 'url handle, title'],
    headings: {
      product: 'handle, url handle',
      sku: 'variant sku, sku',
      barcode: 'variant barcode, barcode',
      quantity: 'variant inventory qty, inventory quantity, on hand',
      salePrice: 'variant price, price',
      tracked: 'variant inventory tracker, inventory tracker',
      archived: 'status',
      notes: '',
    },
    noVariant: 'default title',
    blankIfUntracked: 'tracked',
    tracked: /./,
  },
  { name: 'Loyverse', signs: ['handle'], headings: { product: 'handle', notes: '' } },
  {
    name: 'WooCommerce',
    signs: ['type, regular price, published', 'type, regular price, parent'],
    headings: { kind: 'type', quantity: 'stock', salePrice: 'regular price', notes: '' },
    parent: /^(variable|grouped)\b/i,
    blankIfUntracked: 'quantity',
  },
  {
    name: 'Zoho',
    signs: ['item name, item type, stock on hand'],
    headings: {
      salePrice: 'selling price, rate',
      unitCost: 'purchase price, purchase rate',
      sku: 'sku',
      unit: 'unit, usage unit',
      tracked: 'item type',
      archived: 'status',
      notes: 'sales description, description',
    },
    tracked: /^inventory$/i,
  },
  { name: 'Etsy', signs: ['title, currency code, tags'], headings: {} },
];
