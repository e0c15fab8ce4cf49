import { sql, type Selectable } from 'kysely';
import { during } from '../database/fragments';
import type { SaleLineTable } from '../database/tables';
import { customerLabel } from '../customer/label';
import type { Sale } from '../sale/findSales';
import { PAID_ON, STANDING } from '../sale/status';
import { dayOf } from '../value/day';
import type { Money, Rate } from '../value/units';
import { countRows } from '../database/countRows';
import { CHUNK_ROWS, defineDataset, yesOrNo, type Scope } from './dataset';

type Place = Pick<Sale, 'day' | 'soldAt' | 'id'>;

/** The only lower bound, so that the index is entered at the last row and not the range's start. */
const placeOf = ({ range }: Scope, last?: Place) =>
  sql`(${last?.day ?? range.from}, ${last?.soldAt ?? Number.MIN_SAFE_INTEGER}, ${last?.id ?? 0})`;

/** A void sale counts for nothing, so that each column adds up to the report. */
const counted = ({ status }: Pick<Sale, 'status'>, amount: Money) => ({
  money: status === 'void' ? 0 : amount,
});

export const sales = defineDataset<
  Omit<
    Sale,
    'invoiceParties' | 'invoiceGeneratedAt' | 'createdAt' | 'customerId' | 'customerName'
  > & {
    customer: string | null;
    taxRate: Rate | null;
  }
>({
  file: 'sales',
  dated: true,
  count: ({ db, range }) => countRows(db, sql`sale where ${during(range)}`),
  chunk: (scope, last) =>
    scope.db
      .selectFrom('sale')
      .leftJoin('customer', 'customer.id', 'customerId')
      .selectAll('sale')
      .select(['name as customer', PAID_ON, ...STANDING])
      .select(
        sql<Rate | null>`(select iif(min(taxRate) = max(taxRate), min(taxRate), null)
        from saleLine where saleId = sale.id)`.as('taxRate'),
      )
      .where(sql<boolean>`(day, soldAt, sale.id) > ${placeOf(scope, last)}`)
      .where('day', '<=', scope.range.to)
      .orderBy('day')
      .orderBy('soldAt')
      .orderBy('sale.id')
      .limit(CHUNK_ROWS)
      .execute(),
  columns: {
    Invoice: sale => sale.number,
    Date: sale => sale.day,
    Customer: sale => customerLabel(sale.customer),
    Status: sale => sale.status,
    'Payment method': sale => sale.paymentMethod,
    Subtotal: sale => counted(sale, sale.subtotal),
    Discount: sale => counted(sale, sale.discount),
    Tax: sale => counted(sale, sale.tax),
    Total: sale => counted(sale, sale.total),
    Revenue: sale => counted(sale, sale.total - sale.tax),
    Cost: sale => counted(sale, sale.costTotal),
    Profit: sale => counted(sale, sale.profit),
    Currency: (_, { currency }) => currency,
    'Tax rate (%)': ({ taxRate }) => (taxRate === null ? null : { rate: taxRate }),
    'Prices include tax': sale => yesOrNo(sale.pricesIncludeTax),
    'Paid on': sale => sale.paidOn,
    'Voided on': sale => (sale.voidedAt === null ? null : dayOf(sale.voidedAt)),
    'Voided total': sale => (sale.status === 'void' ? { money: sale.total } : null),
    Note: sale => sale.note,
    ID: sale => sale.uuid,
  },
});

export const saleLines = defineDataset<
  Omit<
    Selectable<SaleLineTable>,
    | 'saleId'
    | 'itemId'
    | 'uuid'
    | 'description'
    | 'taxRate'
    | 'tax'
    | 'move'
    | 'returnsLine'
    | 'damaged'
  > &
    Place &
    Pick<Sale, 'number' | 'status'> & { sku: string }
>({
  file: 'sale-lines',
  dated: true,
  count: ({ db, range }) =>
    countRows(db, sql`sale cross join saleLine on saleId = id where ${during(range)}`),
  chunk: (scope, last) =>
    scope.db
      .selectFrom('sale')
      .crossJoin('saleLine')
      .leftJoin('item', 'item.id', 'itemId')
      .whereRef('saleId', '=', 'sale.id')
      .select(['sale.id', 'day', 'soldAt', 'number', STANDING[0], 'position', 'itemName'])
      .select(['saleLine.unit', 'saleLine.quantity', 'unitPrice', 'saleLine.unitCost'])
      .select(['lineTotal', 'lineCost', 'revenue', sql<string>`sku`.as('sku')])
      .where(sql<boolean>`(day, soldAt, sale.id) >= ${placeOf(scope, last)}`)
      .where(sql<boolean>`(sale.id <> ${last?.id ?? 0} or position > ${last?.position ?? 0})`)
      .where('day', '<=', scope.range.to)
      .orderBy('day')
      .orderBy('soldAt')
      .orderBy('sale.id')
      .orderBy('position')
      .limit(CHUNK_ROWS)
      .execute(),
  columns: {
    Invoice: line => line.number,
    Date: line => line.day,
    Status: line => line.status,
    Item: line => line.itemName,
    SKU: line => line.sku,
    Quantity: line => ({ quantity: line.status === 'void' ? 0 : line.quantity }),
    Unit: line => line.unit,
    'Unit price': line => ({ money: line.unitPrice }),
    'Unit cost': ({ unitCost }) => (unitCost === null ? null : { cost: unitCost }),
    'Line total': line => counted(line, line.lineTotal),
    Revenue: line => counted(line, line.revenue),
    Cost: line => counted(line, line.lineCost),
    Profit: line => counted(line, line.revenue - line.lineCost),
    Currency: (_, { currency }) => currency,
    'Voided quantity': line => (line.status === 'void' ? { quantity: line.quantity } : null),
  },
});
