import type { ReactElement } from 'react';
import type { PaymentMethod } from '../../api/database/tables';
import { MAX_TENDERS } from '../../api/ledger/money';
import type { Cart, Part } from '../../api/till/cart';
import type { Funds, Plan } from '../../api/till/checkout';
import { amountRule } from '../../api/value/rules';
import { useFormat } from '../books/business';
import { NumberField } from '../form/NumberField';
import { useMethods } from '../payment/useMethods';
import { useWide } from '../screen/pane';
import { Choices } from '../ui/Choices';
import { Figure } from '../ui/Figure';
import { Key } from '../ui/Key';
import { Cells, Display, Panel, Section } from '../ui/Layout';
import { Toggle } from '../ui/Toggle';
import { DoneScreen } from './DoneScreen';

interface Props {
  cart: Cart;
  plan: Plan;
  funds: Funds;
  onEdit: (changes: Partial<Cart>) => void;
  /** Paying later, with nobody chosen. */
  onAskWho: () => void;
  onClose: () => void;
}

/** The methods on offer, and one that is chosen though the owner has since removed it. */
function useChoices(chosen: PaymentMethod) {
  return useMethods()
    .all.filter(({ id, archived }) => !archived || id === chosen)
    .map(({ id, label }) => ({ value: id, label }));
}

interface PartProps {
  part: Part;
  number: number;
  excess: string | undefined;
  onChange: (part: Part | null) => void;
}

function PartPanel({ part, number, excess, onChange }: PartProps) {
  const format = useFormat();
  const label = number === 1 ? 'Amount' : `Amount ${number}`;
  return (
    <Panel>
      <NumberField
        label={label}
        kind="money"
        value={part.amount}
        onChange={amount => onChange({ ...part, amount })}
        autoFocus={part.amount === null}
        hint={part.day ? `Paid on ${format.day(part.day)}` : undefined}
        error={amountRule().safeParse(part.amount).error?.issues[0].message ?? excess}
        action={
          <Key
            label={`Remove part ${number}`}
            icon="trash-can-outline"
            shape="icon"
            onPress={() => onChange(null)}
          />
        }
      />
      <Choices
        label={`Part ${number} by`}
        choices={useChoices(part.method)}
        value={part.method}
        onChange={method => onChange({ ...part, method })}
      />
    </Panel>
  );
}

/** One tap on a method is all that most sales need. Splits and credit lie around it. */
export function PaymentChoices({
  cart,
  plan,
  funds,
  onEdit,
  onAskWho,
  onClose,
}: Props): ReactElement {
  const format = useFormat();
  const choices = useChoices(cart.paymentMethod);
  const wide = useWide();
  const { parts } = cart;
  const refunding = plan.refund > 0;
  const isRest = parts.length > 0 || plan.credit > 0;
  const setPart = (at: number, part: Part | null) =>
    onEdit({ parts: parts.flatMap((each, index) => (index === at ? (part ?? []) : each)) });
  const payBy = (paymentMethod: PaymentMethod) => {
    onEdit({ paymentMethod, paid: true });
    onClose();
  };
  const payLater = () => {
    onEdit({ paid: false });
    (cart.customerId === null ? onAskWho : onClose)();
  };
  const addPart = () =>
    onEdit({ parts: [...parts, { method: cart.paymentMethod, amount: null, day: null }] });
  return (
    <DoneScreen title="Payment">
      <Display>
        <Figure
          label={refunding ? 'To refund' : isRest ? 'Left to pay' : 'To pay'}
          amount={plan.refund + plan.now + plan.later}
          variant="hero"
          onDisplay
        />
      </Display>
      {funds.credit > 0 && cart.paid && !refunding && (
        <Panel>
          <Toggle
            label="Use credit"
            hint={`${funds.customerName} has ${format.money(funds.credit)}`}
            value={cart.usesCredit}
            onChange={usesCredit => onEdit({ usesCredit })}
          />
        </Panel>
      )}
      {parts.map((part, at) => (
        <PartPanel
          key={at}
          part={part}
          number={at + 1}
          excess={
            plan.excess > 0 && at === parts.length - 1
              ? `That is ${format.money(plan.excess)} more than the total`
              : undefined
          }
          onChange={changed => setPart(at, changed)}
        />
      ))}
      <Section title={refunding ? 'Refund by' : isRest ? 'The rest by' : 'Paid by'}>
        <Cells min={wide ? 110 : 130}>
          {choices.map(({ value, label }) => (
            <Key
              key={value}
              label={label}
              name={parts.length > 0 ? `${label}, the rest` : label}
              selected={(cart.paid || refunding) && value === cart.paymentMethod}
              onPress={() => payBy(value)}
            />
          ))}
        </Cells>
        {!refunding && (
          <Key label="Pay later" icon="clock-outline" selected={!cart.paid} onPress={payLater} />
        )}
      </Section>
      {!refunding && parts.length < MAX_TENDERS - 2 && (
        <Key
          label={parts.length > 0 ? 'Add another part' : 'Split or pay part'}
          icon="call-split"
          onPress={addPart}
        />
      )}
    </DoneScreen>
  );
}
