import { memo, type Dispatch, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PaymentMethod } from '../../api/database/tables';
import { PAYMENT_METHODS } from '../../api/ledger/money';

import type { CartAction } from '../../api/till/changeCart';
import type { Totals } from '../../api/sale/totals';
import { useAsk } from '../screen/ask';
import { useSettings } from '../books/business';
import { Figure, FigureRow } from '../ui/Figure';
import { Key } from '../ui/Key';
import { Column, Display, Row } from '../ui/Layout';
import { useWide } from '../screen/pane';
import { space } from '../ui/theme';
import { CART_WIDTH } from './CartList';
import { METHOD_LABELS } from '../sale/labels';

// The footer is always in view, so large text must not grow it over the cart.
const ON_DISPLAY = { onDisplay: true, maxScale: 1.3 };
const SMALL = { ...ON_DISPLAY, variant: 'caption' } as const;

/** The till's display. Profit is small, since the customer can see the screen. */
const TotalsDisplay = memo(function TotalsDisplay({
  totals,
  fill,
}: {
  totals: Totals;
  fill: boolean;
}) {
  const { pricesIncludeTax } = useSettings();
  return (
    <Display fill={fill} style={styles.display}>
      <Row wrap style={styles.figures}>
        <Column style={styles.total}>
          <Figure label="Total" amount={totals.total} variant="hero" {...ON_DISPLAY} />
        </Column>
        <Column style={styles.parts}>
          <FigureRow label="Subtotal" amount={totals.subtotal} {...SMALL} />
          <FigureRow
            label="Tax"
            detail={pricesIncludeTax ? 'included' : undefined}
            amount={totals.tax}
            {...SMALL}
          />
          <FigureRow label="Profit" amount={totals.profit} {...SMALL} />
        </Column>
      </Row>
    </Display>
  );
});

interface MethodProps {
  method: PaymentMethod;
  dispatch: Dispatch<CartAction>;
}

/** Keeps the payment method in reach when the cart has pushed its options out of view. */
const MethodKey = memo(function MethodKey({ method, dispatch }: MethodProps) {
  const ask = useAsk();
  const choose = async () => {
    const answer = await ask({
      title: 'Payment',
      text: 'How are they paying?',
      answers: PAYMENT_METHODS.map(each => ({
        label: METHOD_LABELS[each],
        tone: each === method ? 'main' : 'plain',
      })),
    });
    const paymentMethod = PAYMENT_METHODS.find(each => METHOD_LABELS[each] === answer);
    if (paymentMethod) {
      dispatch({ type: 'edit', changes: { paymentMethod } });
    }
  };
  const label = METHOD_LABELS[method];
  return (
    <Key
      label={label}
      name={`Payment ${label}`}
      icon="swap-vertical"
      shape="small"
      onPress={choose}
    />
  );
});

interface Props extends MethodProps {
  totals: Totals;
  saving: boolean;
  onSave: () => void;
}

/** The foot of the till: its totals, the payment method and Save. */
export function CartTotals({ totals, saving, onSave, ...payment }: Props): ReactElement {
  const wide = useWide();
  return (
    <Column gap="sm" style={wide && styles.wide}>
      <TotalsDisplay totals={totals} fill={wide} />
      <Row style={[styles.keys, wide && styles.wideKeys]}>
        <MethodKey {...payment} />
        <Key
          label="Save"
          tone="main"
          shape="large"
          busy={saving}
          onPress={onSave}
          style={styles.save}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  wide: { flexDirection: 'row' },
  keys: { alignItems: 'stretch' },
  wideKeys: { width: CART_WIDTH - 2 * space.lg },
  save: { flex: 1 },
  display: { paddingVertical: space.sm },
  figures: { columnGap: space.lg, rowGap: 0 },
  // The total takes nearly all spare room, and the parts fill a line once they are alone on it.
  total: { flexGrow: 100, flexBasis: 120 },
  parts: { flexGrow: 1, minWidth: 120, maxWidth: '100%' },
});
