import { memo, type Dispatch } from 'react';
import { PAYMENT_METHODS } from '../../api/ledger/money';
import { saleSchema } from '../../api/sale/saleInput';
import type { Cart } from '../../api/till/cart';
import type { CartAction } from '../../api/till/changeCart';
import { dayOf, sameTimeOn } from '../../api/value/day';
import { useBooks } from '../books/books';
import { useFormat, useSettings, useToday } from '../books/business';
import { Choices } from '../ui/Choices';
import { DayField } from '../date/dates';
import { Field, Labelled } from '../form/Field';
import { Cells, Panel } from '../ui/Layout';
import { NumberField } from '../form/NumberField';
import { Toggle } from '../ui/Toggle';
import { CustomerPicker } from '../customer/CustomerPicker';
import { METHOD_LABELS } from '../sale/labels';

const METHODS = PAYMENT_METHODS.map(value => ({ value, label: METHOD_LABELS[value] }));

// The cart without its lines, spread into props, so that ringing up an item redraws none of this.
interface Props extends Omit<Cart, 'id' | 'lines'> {
  /** Set when the discount is more than the subtotal. */
  discountProblem: string | undefined;
  dispatch: Dispatch<CartAction>;
}

export const SaleOptions = memo(function SaleOptions({
  discountProblem,
  dispatch,
  ...cart
}: Props) {
  const { now } = useBooks();
  const { taxRate, pricesIncludeTax } = useSettings();
  const format = useFormat();
  const today = useToday();
  const edit = (changes: Partial<Cart>) => dispatch({ type: 'edit', changes });
  const problemWith = (field: 'discount' | 'note') =>
    saleSchema.shape[field].safeParse(cart[field]).error?.issues[0].message;
  return (
    <Panel>
      <Labelled label="Payment">
        <Choices
          label="Payment"
          choices={METHODS}
          value={cart.paymentMethod}
          onChange={paymentMethod => edit({ paymentMethod })}
        />
      </Labelled>
      <CustomerPicker
        value={cart.customerId}
        onChange={customerId => edit({ customerId })}
        canAdd
      />
      <Cells min={120}>
        <NumberField
          label="Discount"
          kind="money"
          value={cart.discount}
          onChange={discount => edit({ discount })}
          error={problemWith('discount') ?? discountProblem}
        />
        <DayField
          label="Date"
          value={cart.soldAt === null ? today : dayOf(cart.soldAt)}
          latest={today}
          onChange={day => edit({ soldAt: day === today ? null : sameTimeOn(day, now()) })}
        />
      </Cells>
      {taxRate > 0 && (
        <Toggle
          label="Charge tax"
          hint={`${format.rate(taxRate)}, ${pricesIncludeTax ? 'included in prices' : 'added to prices'}`}
          value={cart.taxed}
          onChange={taxed => edit({ taxed })}
        />
      )}
      <Toggle
        label="Paid"
        hint="Turn off if they will pay later."
        value={cart.paid}
        onChange={paid => edit({ paid })}
      />
      <Field
        label="Note on invoice"
        value={cart.note}
        onChangeText={note => edit({ note })}
        error={problemWith('note')}
      />
    </Panel>
  );
});
