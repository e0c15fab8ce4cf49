import type { Books } from '../books';
import { readSettings } from '../settings/settings';
import { createFormat } from '../value/format';
import type { Stock } from './stock';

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
    for (const { id, name, quantity, unit } of items) {
      await notifications.show({
        itemId: id,
        title: `Low stock: ${name}`,
        body: quantity > 0 ? `${format.quantity(quantity, unit)} left` : 'None left',
      });
    }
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
