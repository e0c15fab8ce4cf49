/** What a column can hold. A column goes to the first of these that knows its heading. */
export const FIELDS = [
  'name',
  'variant',
  'sku',
  'barcode',
  'quantity',
  'unitCost',
  'salePrice',
  'lowStockThreshold',
  'unit',
  'tracked',
  'notes',
  'archived',
  'currency',
  // These three describe a source's layout, so the owner has no say in them.
  'id',
  'product',
  'kind',
] as const;

export type Field = (typeof FIELDS)[number];

export const FIELD_LABELS = {
  name: 'Name',
  variant: 'Variant',
  sku: 'SKU',
  barcode: 'Barcode',
  quantity: 'Quantity',
  unitCost: 'Unit cost',
  salePrice: 'Sale price',
  lowStockThreshold: 'Low-stock threshold',
  unit: 'Unit',
  tracked: 'Track stock',
  notes: 'Notes',
  archived: 'Archived',
  currency: 'Currency',
} as const satisfies Partial<Record<Field, string>>;

export type ShownField = keyof typeof FIELD_LABELS;

export const SHOWN_FIELDS = Object.keys(FIELD_LABELS) as ShownField[];

/** Headings for each field, best first and separated by commas. A final `*` stands for a location. */
export type Headings = Partial<Record<Field, string>>;

export const COMMON_HEADINGS: Headings = {
  name: `name, item name, product name, title, product title, product, item, article, nombre,
    producto, nom, produit, designation, bezeichnung, artikelname, produkt, artikel, nome, produto,
    prodotto, naam, nama, nazwa, название, наименование, товар, 商品名, 商品名称, 名称, الاسم,
    description, item description, product description`,
  variant: `variant, variation, variant name, variation name, variante, option 1 value,
    option 2 value, option 3 value, opcion 1 valor, opcion 2 valor, opcion 3 valor`,
  sku: `sku, item code, product code, stock code, item number, item no, part number, part no, ref,
    reference, referencia, code, codigo, artikelnummer, ugs, артикул, 商品コード`,
  barcode: `barcode, barcode number, gtin, ean, ean 13, upc, upc code, isbn, upc ean, ean upc,
    gtin upc ean or isbn, codigo de barras, code barres, code barre, strichcode, codice a barre,
    штрихкод, バーコード, 条码`,
  quantity: `quantity, qty, stock on hand, quantity on hand, qty on hand, on hand, stock,
    stock quantity, stock qty, stock level, stock count, current stock, quantity in stock,
    qty in stock, units in stock, in stock, inventory, count, en inventario, cantidad, existencias,
    quantite, en stock, menge, bestand, anzahl, quantidade, estoque, em estoque, quantita, voorraad,
    aantal, stok, ilosc, количество, остаток, в наличии, 在庫, 在庫数, 数量, 库存, الكمية`,
  unitCost: `unit cost, cost, cost price, cost per item, cost per unit, item cost, cost each,
    purchase price, purchase cost, buy price, buying price, cost of goods, coste, costo, cout,
    prix d'achat, einkaufspreis, kosten, custo, inkoopprijs, себестоимость, 原価, 成本, التكلفة,
    cost of goods sold, cogs, price paid, paid`,
  salePrice: `regular price, sale price, selling price, sales price, sell price, retail price, price,
    unit price, price each, retail, default price, precio, precio de venta, precio por defecto,
    prix, prix de vente, preis, verkaufspreis, preco, preco de venda, prezzo, prijs, verkoopprijs,
    harga, cena, цена, 価格, 价格, 售价, السعر, list price, listing price, listed price, asking price`,
  lowStockThreshold: `low-stock threshold, low stock, low stock amount, low stock alert,
    reorder level, reorder point, minimum stock, min stock, threshold, existencias bajas,
    mindestbestand`,
  unit: 'unit, unit of measure, uom, unidad, unite, einheit, unidade',
  tracked: 'track stock, tracked, track inventory, seguir el inventario',
  notes: `notes, note, description, item description, product description, comments, comment,
    descripcion, beschreibung, descricao`,
  archived: 'archived',
  currency: 'currency, currency code',
};
