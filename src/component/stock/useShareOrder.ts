import { shareOrder } from '../../api/stock/orders';
import { useBooks } from '../books/books';
import { useFormat } from '../books/business';
import { useFailure } from '../books/useFailure';
import { useToast } from '../screen/toast';

/** Offers an order as a message. It never rejects: the order is kept, and can be shared again. */
export function useShareOrder(): (id: number) => Promise<void> {
  const [books, explain, format, toast] = [useBooks(), useFailure(), useFormat(), useToast()];
  return async id => {
    try {
      if ((await shareOrder(books, id, format)) === 'copied') {
        toast('Order copied. Paste it into a message');
      }
    } catch (error) {
      toast(explain(error, "Couldn't share the order"));
    }
  };
}
