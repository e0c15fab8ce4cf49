import type { ReactElement } from 'react';
import { newRequestId, type Books } from '../../api/books';
import { markUnpaid, takePayment } from '../../api/payment/payments';
import { voidSale } from '../../api/sale/voidSale';
import { reenterSale } from '../../api/till/reenter';
import type { Sale } from '../../api/sale/findSales';
import { hasOpenCart } from '../../api/till/openCart';
import { useAsk } from '../screen/ask';
import { Key } from '../ui/Key';
import { Cells } from '../ui/Layout';
import { useSave } from '../form/useSave';

interface Props {
  sale: Sale;
  onReenter: () => void;
}

export function SaleActions({ sale, onReenter }: Props): ReactElement {
  const ask = useAsk();
  const { save } = useSave();
  const paid = sale.status === 'paid';

  const cancel = () =>
    save(async books => {
      const replaces = (await hasOpenCart(books)) ? ', in place of the one you have open' : '';
      const answer = await ask({
        title: `Void ${sale.number}?`,
        text: `Its items go back into stock, and it leaves your figures. This can't be undone.\n\nTo correct a mistake, re-enter it: a new sale opens with the same lines${replaces}.`,
        answers: [
          { label: 'Void', tone: 'danger' },
          { label: 'Void and re-enter', tone: 'plain' },
        ],
      });
      if (answer === 'Void') {
        await voidSale(books, sale.id);
      } else if (answer) {
        await reenterSale(books, sale.id);
        onReenter();
      }
    });

  const markPaid = async (books: Books) =>
    takePayment(books, {
      id: await newRequestId(books),
      saleId: sale.id,
      method: sale.paymentMethod,
      amount: sale.owed,
    });

  return (
    <Cells>
      <Key
        label={paid ? 'Mark unpaid' : 'Mark paid'}
        icon={paid ? 'clock-outline' : 'check'}
        shape="small"
        onPress={() => save(books => (paid ? markUnpaid(books, sale.id) : markPaid(books)))}
      />
      <Key label="Void" icon="cancel" tone="danger" shape="small" onPress={cancel} />
    </Cells>
  );
}
