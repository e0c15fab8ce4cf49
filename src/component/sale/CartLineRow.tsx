import { memo, type Dispatch } from 'react';
import { TextInput } from 'react-native';
import { lineSchema, type CartAction, type CartLine } from '../../api/sale/cart';
import { orZero } from '../../api/value/entry';
import { amountFor, ONE } from '../../api/value/units';
import { useFormat } from '../common/business';
import { FieldError } from '../common/Field';
import { Key } from '../common/Key';
import { Column, Row } from '../common/Layout';
import { useNumberInput, type NumberProps } from '../common/NumberField';
import { Text } from '../common/Text';
import { fonts, radius, space, TARGET, themed } from '../common/theme';

// A bare input, since a long cart shows dozens and they have no label to draw.
function LineInput({ label, ...number }: NumberProps & { label: string }) {
  const { input } = useNumberInput(number);
  return <TextInput {...input} aria-label={label} style={useStyles().input} />;
}

interface Props {
  line: CartLine;
  dispatch: Dispatch<CartAction>;
  onRemove: (line: CartLine) => void;
}

export const CartLineRow = memo(function CartLineRow({ line, dispatch, onRemove }: Props) {
  const styles = useStyles();
  const format = useFormat();
  const { key, name, unit } = line;
  const quantity = orZero(line.quantity);
  const edit = (changes: Partial<CartLine>) => dispatch({ type: 'editLine', key, changes });
  const last = quantity <= ONE;
  return (
    <Column gap="xs" style={styles.line}>
      <Row style={styles.top}>
        <Column fill>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
        </Column>
        <Text variant="strong">{format.money(amountFor(quantity, orZero(line.unitPrice)))}</Text>
      </Row>
      <Row gap="xs">
        <Key
          label={last ? `Remove ${name}` : `One less ${name}`}
          icon={last ? 'trash-can-outline' : 'minus'}
          shape="icon"
          onPress={() => (last ? onRemove(line) : edit({ quantity: quantity - ONE }))}
        />
        <Column style={styles.quantity}>
          <LineInput
            label={`Quantity of ${name}`}
            kind="quantity"
            value={line.quantity}
            onChange={next => edit({ quantity: next })}
          />
        </Column>
        <Key
          label={`One more ${name}`}
          icon="plus"
          shape="icon"
          onPress={() => edit({ quantity: quantity + ONE })}
        />
        <Text variant="label" color="muted" numberOfLines={1} aria-hidden style={styles.times}>
          {unit ? `${unit} ×` : '×'}
        </Text>
        <Column style={styles.price}>
          <LineInput
            label={`Price of ${name}`}
            kind="money"
            value={line.unitPrice}
            onChange={next => edit({ unitPrice: next })}
          />
        </Column>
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
  top: { alignItems: 'flex-start' },
  quantity: { flex: 3, minWidth: TARGET },
  price: { flex: 4, minWidth: TARGET },
  times: { maxWidth: 56, paddingHorizontal: space.xs },
  input: {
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
