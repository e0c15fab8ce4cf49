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
  /** The `rowType` of a row that only groups other rows. */
  parent?: RegExp;
  /** The field that the app leaves blank when it does not count an item's stock. */
  blankIfUntracked?: 'quantity' | 'tracked';
  /** What the `tracked` column holds for a tracked item, where that is not a yes. */
  tracked?: RegExp;
  /** The app has no way to say that a cost is missing, and writes 0. */
  zeroIsNoCost?: boolean;
  /** Its categories are a list of paths, as in "Home > Lamps, Sale". */
  categoryPaths?: boolean;
  /** This app wrote it, so each cell means exactly what it says. */
  own?: boolean;
}

const OWN_SIGN = 'id, name, unit cost, sale price, low-stock threshold, currency';
const OWN_EXPORT: Source = {
  name: 'Your export',
  signs: [`${OWN_SIGN}, tax rate`],
  headings: {
    id: 'id',
    product: 'product',
    variantOrder: 'variant order',
    openPrice: 'open price',
    pinned: 'pinned',
  },
  own: true,
};

export const TYPED_SHEET: Source = { name: '', signs: [], headings: {} };

// The web shops and Loyverse write descriptions in HTML, which would make unreadable notes.
export const ITEM_SOURCES: readonly Source[] = [
  OWN_EXPORT,
  // As release 1.0.0 wrote it.
  { ...OWN_EXPORT, signs: [OWN_SIGN], zeroIsNoCost: true },
  {
    name: 'Square',
    signs: ['item name, variation name', 'item name, token'],
    headings: {
      variant: 'variation name',
      quantity: 'current quantity*',
      unitCost: 'default unit cost',
      salePrice: 'price',
      lowStockThreshold: 'stock alert count*',
      category: 'reporting category, category, categories',
      supplier: 'default vendor name',
    },
    categoryPaths: true,
    noVariant: 'regular',
    blankIfUntracked: 'quantity',
  },
  {
    name: 'Shopify',
    signs: ['handle, title', 'url handle, title'],
    headings: {
      handle: 'handle, url handle',
      variant: 'option 1 value, option 2 value, option 3 value',
      location: 'location',
      category: 'type, product category',
      taxRate: 'variant taxable, charge tax',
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
    categoryPaths: true,
  },
  {
    name: 'Loyverse',
    signs: ['handle'],
    headings: { handle: 'handle', notes: '' },
    zeroIsNoCost: true,
  },
  {
    name: 'WooCommerce',
    signs: ['type, regular price, published', 'type, regular price, parent'],
    headings: {
      rowType: 'type',
      taxRate: 'tax status',
      quantity: 'stock',
      salePrice: 'regular price',
      notes: '',
    },
    parent: /^(variable|grouped)\b/i,
    categoryPaths: true,
    blankIfUntracked: 'quantity',
  },
  {
    name: 'Zoho',
    signs: ['item name, item type, stock on hand'],
    headings: {
      salePrice: 'selling price, rate',
      unitCost: 'purchase price, purchase rate',
      sku: 'sku',
      taxRate: 'tax percentage, intra state tax rate, taxable',
      unit: 'unit, usage unit',
      tracked: 'item type',
      archived: 'status',
      notes: 'sales description, description',
    },
    tracked: /^inventory$/i,
  },
  { name: 'Etsy', signs: ['title, currency code, tags'], headings: {} },
];
