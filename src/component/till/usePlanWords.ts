import { customerLabel } from '../../api/customer/label';
import { amountIn, type Cart } from '../../api/till/cart';
import { dueDayOf, type Funds, type Plan } from '../../api/till/checkout';
import { dayOf, type Day } from '../../api/value/day';
import { useFormat, useSettings, useToday } from '../books/business';
import { useMethods } from '../payment/useMethods';

interface Words {
  /** For the payment key. */
  method: string;
  /** What Save will do. Blank for a plain sale, where the key says it all. */
  outcome: string;
}

export function usePlanWords(cart: Cart, plan: Plan, funds: Funds): Words {
  const format = useFormat();
  const today = useToday();
  const settings = useSettings();
  const { labelOf } = useMethods();
  const { money } = format;
  const method = labelOf(cart.paymentMethod);
  const sold = cart.soldAt === null ? today : dayOf(cart.soldAt);
  const on = (day: Day | null) => (day ? ` on ${format.day(day, 'short')}` : '');
  const due = dueDayOf(cart, sold, settings);
  const parts = cart.parts.filter(part => amountIn(part.amount) > 0);
  const mixed = parts.length > 0 || plan.credit > 0;
  const debtor = funds.customerName === null ? null : customerLabel(funds.customerName);
  const owed = debtor
    ? `${debtor} will owe ${money(plan.later)}`
    : `${money(plan.later)} left unpaid`;

  const outcome = [
    cart.replaces && `Replaces ${cart.replaces.number}`,
    cart.quote && `From ${cart.quote}`,
    cart.exchange && (funds.exchange?.number ? `Exchange on ${funds.exchange.number}` : 'Exchange'),
    funds.exchange &&
      funds.exchange.value > funds.exchange.credit &&
      `${money(funds.exchange.value - funds.exchange.credit)} comes off what it owes`,
    sold !== today && `Dated ${format.day(sold)}`,
    ...parts.map(part => `${labelOf(part.method)} ${money(amountIn(part.amount))}${on(part.day)}`),
    plan.credit > 0 && `Credit ${money(plan.credit)}`,
    plan.now > 0 && (mixed || cart.paidOn) && `${method} ${money(plan.now)}${on(cart.paidOn)}`,
    cart.paid &&
      !cart.usesCredit &&
      funds.credit > 0 &&
      `${debtor} has ${money(funds.credit)} of credit`,
    plan.later > 0 && owed + (due ? `, due ${format.day(due, 'short')}` : ''),
  ];
  let key = method;
  if (plan.refund === 0 && (mixed || !cart.paid)) {
    const whole = plan.credit > 0 && plan.now + plan.later + plan.parts === 0;
    key = whole ? 'Credit' : cart.paid ? 'Split' : mixed ? 'Part' : 'Later';
  }
  return { method: key, outcome: outcome.filter(Boolean).join(' · ') };
}
