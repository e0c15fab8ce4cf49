import { sql } from 'kysely';
import type { Db } from '../../src/api/database/tables';

// Each query lists the rows that break one promise. They use none of the app's own sums.
const CHECKS: Record<string, string> = {
  'stock is what came in less what was sold': `
    select id from item where quantity <>
      (select coalesce(sum(change), 0) from stockMove where itemId = item.id) -
      (select coalesce(sum(quantity), 0) from saleLine where itemId = item.id and tookStock)`,
  'the low flag follows the quantity': `
    select id from item
    where lowAlertSent <> (tracked and lowStockThreshold > 0 and quantity <= lowStockThreshold)`,
  'a sale is the sum of its lines': `
    select id from sale where (subtotal, costTotal, total - tax) is not
      (select sum(lineTotal), sum(lineCost), sum(revenue) from saleLine where saleId = sale.id)`,
  'the next invoice number is unused': `
    select sale.id from sale, settings where number >= printf('%s%04d', invoicePrefix, nextInvoiceNo)
      and length(number) >= length(printf('%s%04d', invoicePrefix, nextInvoiceNo))`,
  'stock totals': differing(
    'select items, low, value from stockTotal',
    `select count(*), coalesce(sum(lowAlertSent), 0),
      coalesce(sum((quantity * unitCost + 500) / 1000) filter (where quantity > 0), 0)
    from item where not archived`,
  ),
  'day totals': differing(
    'select * from dayTotal where (sales, revenue, cost, tax, unpaid) <> (0, 0, 0, 0, 0)',
    `select day, count(*), sum(total - tax), sum(costTotal), sum(tax), sum(status = 'unpaid'),
      sum(iif(status = 'unpaid', total, 0))
    from sale where status <> 'void' group by day`,
  ),
  'customer totals': differing(
    'select * from customerTotal where (sales, spend, unpaidSales, unpaid) <> (0, 0, 0, 0)',
    `select customerId, count(*), sum(total), sum(status = 'unpaid'),
      sum(iif(status = 'unpaid', total, 0))
    from sale where status <> 'void' and customerId is not null group by customerId`,
  ),
  'item totals': differing(
    `select * from (select itemId, day, lines - lag(lines, 1, 0) over run as lines,
        quantity - lag(quantity, 1, 0) over run as quantity,
        revenue - lag(revenue, 1, 0) over run as revenue, cost - lag(cost, 1, 0) over run as cost
      from itemTotal window run as (partition by itemId order by day))
    where (lines, quantity, revenue, cost) <> (0, 0, 0, 0)`,
    `select itemId, day, count(*), sum(quantity), sum(revenue), sum(lineCost)
    from sale join saleLine on saleId = sale.id where status <> 'void' group by itemId, day`,
  ),
  'foreign keys': 'select * from pragma_foreign_key_check',
  'the file is sound': `select * from pragma_integrity_check where integrity_check <> 'ok'`,
};

function differing(kept: string, counted: string): string {
  return `with kept as (${kept}), counted as (${counted})
    select * from (select * from kept except select * from counted)
    union all select * from (select * from counted except select * from kept)`;
}

/** Recounts the books from their rows, and names each promise that does not hold. */
export async function recount(db: Db): Promise<string[]> {
  const broken = [];
  for (const [name, query] of Object.entries(CHECKS)) {
    const { rows } = await sql.raw(query).execute(db);
    if (rows.length > 0) {
      broken.push(`${name}: ${JSON.stringify(rows[0])}`);
    }
  }
  return broken;
}
