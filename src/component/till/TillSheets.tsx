import type { ReactNode } from 'react';
import { saleSchema } from '../../api/sale/saleInput';
import type { Totals } from '../../api/sale/totals';
import type { Cart } from '../../api/till/cart';
import type { Funds, Plan } from '../../api/till/checkout';
import { CustomerSheet } from '../customer/CustomerSheet';
import { Field } from '../form/Field';
import { Panel } from '../ui/Layout';
import { DiscountSheet } from './DiscountSheet';
import { DoneSheet } from './DoneSheet';
import { HeldSheet } from './HeldSheet';
import { PaymentSheet } from './PaymentSheet';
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

/** Whichever sheet is open over the till. */
export function TillSheets({ sheet, onSheet, onPickUp, onSaved, ...sale }: Props): ReactNode {
  const { cart, onEdit } = sale;
  const onClose = () => onSheet(null);
  switch (sheet) {
    case 'customer':
    case 'debtor': {
      const owing = sheet === 'debtor';
      return (
        <CustomerSheet
          title={owing ? 'Who owes?' : 'Choose customer'}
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
      return <DiscountSheet {...sale} onClose={onClose} />;
    case 'note':
      return (
        <DoneSheet title="Note" onClose={onClose}>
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
        </DoneSheet>
      );
    case 'payment':
      return <PaymentSheet {...sale} onAskWho={() => onSheet('debtor')} onClose={onClose} />;
    case 'held':
      return (
        <HeldSheet
          onPickUp={id => onPickUp(id).then(onClose)}
          onSaved={onSaved}
          onClose={onClose}
        />
      );
    default:
      return null;
  }
}
