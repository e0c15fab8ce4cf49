import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Totals } from '../../api/sale/totals';
import { useSettings } from '../common/business';
import { Figure, FigureRow } from '../common/Figure';
import { Key } from '../common/Key';
import { Column, Display, Row } from '../common/Layout';
import { useWide } from '../common/pane';
import { space } from '../common/theme';

interface Props {
  totals: Totals;
  saving: boolean;
  onSave: () => void;
}

/** The till's display and its Save key. Profit is small, since the customer can see the screen. */
export function CartTotals({ totals, saving, onSave }: Props): ReactElement {
  const { pricesIncludeTax } = useSettings();
  const wide = useWide();
  const small = { variant: 'caption', onDisplay: true } as const;
  const saveKey = (
    <Key
      label="Save"
      tone="main"
      shape="large"
      busy={saving}
      onPress={onSave}
      style={wide && styles.wideKey}
    />
  );
  return (
    <Column gap="sm" style={wide && styles.wide}>
      <Display fill={wide} style={styles.display}>
        <Row gap="lg">
          <Column fill>
            <Figure label="Total" amount={totals.total} variant="hero" onDisplay />
          </Column>
          <Column style={styles.parts}>
            <FigureRow label="Subtotal" amount={totals.subtotal} {...small} />
            <FigureRow
              label="Tax"
              detail={pricesIncludeTax ? 'included' : undefined}
              amount={totals.tax}
              {...small}
            />
            <FigureRow label="Profit" amount={totals.profit} {...small} />
          </Column>
        </Row>
      </Display>
      {saveKey}
    </Column>
  );
}

const styles = StyleSheet.create({
  wide: { flexDirection: 'row' },
  wideKey: { width: '30%' },
  display: { paddingVertical: space.sm },
  parts: { minWidth: 120, maxWidth: '55%' },
});
