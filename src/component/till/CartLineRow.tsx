import { memo, useEffect, useRef, type Dispatch, type Ref } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';
import { lineSchema } from '../../api/sale/saleInput';
import { type CartLine } from '../../api/till/cart';
import type { CartAction } from '../../api/till/changeCart';
import { orZero } from '../../api/value/entry';
import { amountFor, ONE } from '../../api/value/units';
import { useFormat } from '../books/business';
import { FieldError, type InputRef } from '../form/Field';
import { Key } from '../ui/Key';
import { mostScaleOf } from '../ui/largeText';
import { Column, Row } from '../ui/Layout';
import { useNumberInput, type NumberProps } from '../form/NumberField';
import { Text } from '../ui/Text';
import { fonts, radius, space, TARGET, themed } from '../ui/theme';

const NAME_WIDTH = 70;
// The room that the two halves need. With less, the price goes under the quantity.
const STEPPERS_WIDTH = 2 * (TARGET + space.xs);
const QUANTITY_WIDTH = 64;
const priceWidth = (text: string) => 20 + 9 * Math.max(7, text.length);

// A bare input, since a long cart shows dozens and they have no label to draw.
function LineInput({ label, ref, ...number }: NumberProps & { label: string; ref: Ref<InputRef> }) {
  const { input } = useNumberInput(number);
  return (
    <TextInput
      {...input}
      ref={ref}
      aria-label={label}
      maxFontSizeMultiplier={input.value.length > 7 ? 1.3 : undefined}
      style={useStyles().input}
    />
  );
}

interface Props {
  line: CartLine;
  dispatch: Dispatch<CartAction>;
  onRemove: (line: CartLine) => void;
  /** Given when the quantity is to take the focus, and called once it has. */
  onWeighing?: () => void;
}

export const CartLineRow = memo(function CartLineRow({
  line,
  dispatch,
  onRemove,
  onWeighing,
}: Props) {
  const styles = useStyles();
  const format = useFormat();
  const { key, name, unit } = line;
  const quantity = orZero(line.quantity);
  const edit = (changes: Partial<CartLine>) => dispatch({ type: 'editLine', key, changes });
  const amount = format.money(amountFor(quantity, orZero(line.unitPrice)));
  const last = quantity <= ONE;
  const { fontScale } = useWindowDimensions();
  const quantityInput = useRef<InputRef>(null);
  const priceInput = useRef<InputRef>(null);
  // The list reuses this row for other lines, which must not get what is being typed for this one.
  useEffect(() => {
    const inputs = [quantityInput.current, priceInput.current];
    return () => inputs.forEach(input => input?.blur());
  }, [key]);
  useEffect(() => {
    if (onWeighing) {
      quantityInput.current?.focus();
      onWeighing();
    }
  }, [onWeighing]);
  return (
    <Column gap="xs" style={styles.line}>
      <Row wrap style={styles.top}>
        <Text
          variant="strong"
          numberOfLines={2}
          style={[styles.name, { flexBasis: NAME_WIDTH * fontScale }]}
        >
          {name}
        </Text>
        <Text variant="strong" maxFontSizeMultiplier={mostScaleOf(amount)}>
          {amount}
        </Text>
      </Row>
      <Row wrap gap="xs">
        <Row
          gap="xs"
          style={[styles.group, { flexBasis: STEPPERS_WIDTH + QUANTITY_WIDTH * fontScale }]}
        >
          <Key
            label={last ? `Remove ${name}` : `One less ${name}`}
            icon={last ? 'trash-can-outline' : 'minus'}
            shape="icon"
            onPress={() => (last ? onRemove(line) : edit({ quantity: quantity - ONE }))}
          />
          <LineInput
            ref={quantityInput}
            label={`Quantity of ${name}`}
            kind="quantity"
            value={line.quantity}
            onChange={next => edit({ quantity: next })}
          />
          <Key
            label={`One more ${name}`}
            icon="plus"
            shape="icon"
            onPress={() => edit({ quantity: quantity + ONE })}
          />
        </Row>
        <Row
          gap="xs"
          style={[
            styles.group,
            { flexBasis: priceWidth(unit + format.money(orZero(line.unitPrice))) * fontScale },
          ]}
        >
          <Text
            variant="label"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            aria-hidden
            style={styles.times}
          >
            {unit ? `${unit} ×` : '×'}
          </Text>
          <LineInput
            ref={priceInput}
            label={`Price of ${name}`}
            kind="money"
            value={line.unitPrice}
            onChange={next => edit({ unitPrice: next })}
          />
        </Row>
      </Row>
      <FieldError error={lineSchema.safeParse(line).error?.issues[0].message} />
    </Column>
  );
});

const useStyles = themed(colors => ({
  line: {
    padding: space.md,
    marginBottom: 2,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
  },
  top: { alignItems: 'flex-start', justifyContent: 'flex-end', rowGap: 0 },
  name: { flexGrow: 1, flexShrink: 1 },
  group: { flexGrow: 1, flexShrink: 1 },
  times: { maxWidth: '60%', paddingHorizontal: space.xs },
  input: {
    flex: 1,
    minWidth: TARGET,
    minHeight: TARGET,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRadius: radius.sm,
    borderColor: colors.outline,
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: 16,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
}));
