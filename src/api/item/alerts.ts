import type { Books } from '../books';
import type { ItemAlert } from '../device/types';
import { readSettings } from '../business/settings';
import { createFormat, type Format } from '../value/format';
import type { Stock } from '../ledger/stock';

/** More than this at once become one alert: phones drop a flood, and nobody would read it. */
const MOST_ALERTS = 3;

function alertsFor(items: readonly Stock[], format: Format): ItemAlert[] {
  if (items.length > MOST_ALERTS) {
    const names = items.slice(0, MOST_ALERTS).map(item => item.name);
    const title = `Low stock: ${format.count(items.length, 'item')}`;
    const more = format.count(items.length - names.length, 'other');
    return [{ itemId: null, title, body: `${names.join(', ')} and ${more}` }];
  }
  return items.map(({ id, name, quantity, unit }) => ({
    itemId: id,
    title: `Low stock: ${name}`,
    body: quantity > 0 ? `${format.quantity(quantity, unit)} left` : 'None left',
  }));
}

/** Call after the commit. It never rejects: a failed alert must not fail the write before it. */
export async function alertLowStock(books: Books, items: readonly Stock[]): Promise<void> {
  if (items.length === 0) {
    return;
  }
  const { notifications, locale } = books.device;
  try {
    const settings = await readSettings(books.db);
    if (!settings.lowStockNotify || !(await notifications.isAllowed())) {
      return;
    }
    const format = createFormat(locale, settings.currency);
    await Promise.all(alertsFor(items, format).map(alert => notifications.show(alert)));
  } catch {
    // The badge still shows.
  }
}

/** Asks for permission when a threshold is set, which is when the question makes sense. */
export async function offerAlerts(books: Books): Promise<void> {
  const { notifications } = books.device;
  try {
    if ((await readSettings(books.db)).lowStockNotify && !(await notifications.isAllowed())) {
      await notifications.ask();
    }
  } catch {
    // The badge still shows.
  }
}
