import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { saleSchema } from '../../api/sale/saleInput';
import type { Totals } from '../../api/sale/totals';
import type { Cart } from '../../api/till/cart';
import type { Funds, Plan } from '../../api/till/checkout';
import { CustomerChooser } from '../customer/CustomerSheet';
import { Field } from '../form/Field';
import { Sheet } from '../screen/Sheet';
import { Panel } from '../ui/Layout';
import { DiscountForm } from './DiscountForm';
import { DoneScreen } from './DoneScreen';
import { HeldCarts } from './HeldCarts';
import { PaymentChoices } from './PaymentChoices';
import type { OptionSheet } from './SaleOptions';

export type SheetName = OptionSheet | 'payment' | 'debtor' | 'held';

interface Props {
  sheet: SheetName | null;
  cart: Cart;
  totals: Totals;
  plan: Plan;
  funds: Funds;
  onSheet: (sheet: SheetName | null) => void;
  onEdit: (changes: Partial<Cart>) => void;
  onPickUp: (id: number) => Promise<unknown>;
  onSaved: (saleId: number) => void;
}

const TITLES: Record<SheetName, string> = {
  customer: 'Choose customer',
  debtor: 'Who owes?',
  discount: 'Discount',
  note: 'Note',
  payment: 'Payment',
  held: 'Held carts',
};

function Content({ sheet, onSheet, onPickUp, onSaved, ...sale }: Props): ReactNode {
  const { cart, onEdit } = sale;
  const onClose = () => onSheet(null);
  switch (sheet) {
    case 'customer':
    case 'debtor': {
      const owing = sheet === 'debtor';
      return (
        <CustomerChooser
          title={TITLES[sheet]}
          skip={owing ? 'Skip' : cart.customerId === null ? undefined : 'No customer'}
          value={cart.customerId}
          canAdd
          onChange={customerId => {
            onEdit({ customerId });
            onClose();
          }}
          onClose={onClose}
        />
      );
    }
    case 'discount':
      return <DiscountForm {...sale} onClose={onClose} />;
    case 'note':
      return (
        <DoneScreen title="Note">
          <Panel>
            <Field
              label="Note on invoice"
              value={cart.note}
              onChangeText={note => onEdit({ note })}
              error={saleSchema.shape.note.safeParse(cart.note).error?.issues[0].message}
              multiline
              autoFocus
            />
          </Panel>
        </DoneScreen>
      );
    case 'payment':
      return <PaymentChoices {...sale} onAskWho={() => onSheet('debtor')} onClose={onClose} />;
    case 'held':
      return <HeldCarts onPickUp={id => onPickUp(id).then(onClose)} onSaved={onSaved} />;
    default:
      return null;
  }
}

/** One sheet serves them all, since iOS opens no modal while another is closing. */
export function TillSheets(props: Props): ReactNode {
  const { sheet, onSheet, onSaved } = props;
  // A quote's sale is opened once the sheet has gone. In a browser, a sheet holds its route in place.
  const [sold, setSold] = useState<number>();
  const openSale = useEffectEvent(onSaved);
  useEffect(() => {
    if (sold !== undefined) {
      openSale(sold);
    }
  }, [sold]);
  const closeOnSale = (saleId: number) => {
    onSheet(null);
    setSold(saleId);
  };
  return (
    sheet && (
      <Sheet label={TITLES[sheet]} onClose={() => onSheet(null)}>
        <Content {...props} onSaved={closeOnSale} />
      </Sheet>
    )
  );
}
