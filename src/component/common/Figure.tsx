import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Money } from '../../api/value/units';
import { useFormat } from './business';
import { Column } from './Layout';
import { Text, type Variant } from './Text';
import { space, typography } from './theme';

// The width of one of Rubik's tabular digits, as a share of the font size.
const DIGIT_WIDTH = 0.62;

interface Props {
  label: string;
  amount: Money;
  /** Shown after the label, and left out of the accessible name: a tax rate, say. */
  detail?: string;
  variant?: Variant;
  onDisplay?: boolean;
}

function useFigure({ label, amount, detail, onDisplay = false }: Props) {
  const value = useFormat().money(amount);
  const loss = amount < 0;
  return {
    value,
    caption: detail ? `${label} ${detail}` : label,
    group: { accessible: true, role: 'group', 'aria-label': `${label} ${value}` },
    labelColor: onDisplay ? 'glowMuted' : 'muted',
    valueColor: onDisplay ? (loss ? 'glowLoss' : 'glow') : loss ? 'danger' : 'ink',
  } as const;
}

/** An amount under its label. A long one shrinks to fit, and is never cut. */
export function Figure({ variant = 'title', ...props }: Props): ReactElement {
  const { value, caption, group, labelColor, valueColor } = useFigure(props);
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const fitting = width / (value.length * DIGIT_WIDTH * fontScale);
  return (
    <Column
      {...group}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
    >
      <Text variant="label" color={labelColor}>
        {caption}
      </Text>
      <Text
        variant={variant}
        color={valueColor}
        style={{ fontSize: Math.min(typography[variant].fontSize, fitting) }}
      >
        {value}
      </Text>
    </Column>
  );
}

/** A label on the left and its amount on the right, as on a receipt. */
export function FigureRow({ variant = 'body', ...props }: Props): ReactElement {
  const { value, caption, group, labelColor, valueColor } = useFigure(props);
  const quiet = variant === 'body' || variant === 'caption';
  return (
    <View {...group} style={styles.row}>
      <Text
        variant={variant}
        color={quiet || props.onDisplay ? labelColor : 'ink'}
        style={styles.label}
      >
        {caption}
      </Text>
      <Text variant={variant} color={valueColor} align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  label: { flexShrink: 1 },
  value: { flexGrow: 1 },
});
