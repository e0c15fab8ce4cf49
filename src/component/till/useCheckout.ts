import type { Books } from '../../api/books';
import { Refusal } from '../../api/refusal';
import type { Cart } from '../../api/till/cart';
import { Oversold, recordSale, type Shortage } from '../../api/sale/recordSale';
import type { Format } from '../../api/value/format';
import { useAsk } from '../screen/ask';
import { useFormat } from '../books/business';
import { useSave } from '../form/useSave';

const LISTED = 6;

function describe(shortages: readonly Shortage[], format: Format): string {
  const lines = shortages.slice(0, LISTED).map(({ item, wanted }) => {
    const selling = format.quantity(wanted, item.unit);
    return `${item.name}: selling ${selling}, ${format.quantity(item.quantity, item.unit)} in stock`;
  });
  const more = shortages.length - lines.length;
  return [
    ...lines,
    ...(more > 0 ? [`and ${more} more`] : []),
    '',
    'Stock will go below zero.',
  ].join('\n');
}

/** The field at fault may be scrolled out of view, so the message says which it is. */
function located({ field = '', message }: Refusal, cart: Cart): Refusal {
  const [name, index] = field.split('.');
  const place = index
    ? cart.lines[Number(index)].name
    : { discount: 'Discount', note: 'Note' }[name];
  return new Refusal(place ? `${place}: ${message}` : message);
}

/** Saves the cart, asking first if it sells more than is in stock. */
export function useCheckout(
  cart: Cart,
  onSaved: (saleId: number) => void,
): { checkout: () => void; saving: boolean } {
  const ask = useAsk();
  const format = useFormat();
  const { save, saving } = useSave();

  const sell = async (books: Books, sellAnyway: boolean): Promise<void> => {
    try {
      onSaved(await recordSale(books, cart, { sellAnyway }));
    } catch (error) {
      if (!(error instanceof Oversold)) {
        throw error instanceof Refusal ? located(error, cart) : error;
      }
      const text = describe(error.shortages, format);
      if (await ask({ title: 'Not enough stock', text, answers: [{ label: 'Sell anyway' }] })) {
        await sell(books, true);
      }
    }
  };
  return { checkout: () => save(books => sell(books, false)), saving };
}
