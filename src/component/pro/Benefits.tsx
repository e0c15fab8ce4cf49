import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FREE_ITEMS, FREE_PDFS, FREE_REPORT_DAYS, type Limit } from '../../api/pro/limits';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Panel, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { radius, space, themed, useColors } from '../ui/theme';

interface Benefit {
  icon: IconName;
  pro: string;
  free: string;
  /** Why the Paywall opened. */
  reached: string;
}

export const BENEFITS: Record<Limit, Benefit> = {
  items: {
    icon: 'package-variant-closed',
    pro: 'Unlimited items',
    free: `Free: up to ${FREE_ITEMS} active items`,
    reached: `The free plan holds ${FREE_ITEMS} active items. Upgrade to add more.`,
  },
  invoices: {
    icon: 'file-document-outline',
    pro: 'Unlimited PDF invoices',
    free: `Free: ${FREE_PDFS} a month`,
    reached: `You've made this month's ${FREE_PDFS} free PDF invoices. Reprints are always free.`,
  },
  reports: {
    icon: 'chart-line',
    pro: 'Reports for any dates',
    free: `Free: the last ${FREE_REPORT_DAYS} days`,
    reached: `Free reports cover the last ${FREE_REPORT_DAYS} days. Upgrade to look further back.`,
  },
  export: {
    icon: 'table-arrow-right',
    pro: 'CSV export for your accountant',
    free: 'Free: backups only',
    reached: 'CSV export is part of Pro. Backups are always free.',
  },
};

/** What Pro adds, with the limit that was reached picked out. */
export function Benefits({ reached }: { reached?: Limit }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Panel role="list" aria-label="What Pro adds" style={styles.panel}>
      {Object.entries(BENEFITS).map(([limit, { icon, pro, free }]) => (
        <Row key={limit} role="listitem" accessible gap="md">
          <View style={[styles.tile, limit === reached && styles.reached]}>
            <Icon name={icon} color={limit === reached ? colors.warning : colors.onTint} />
          </View>
          <Column fill>
            <Text variant="strong">{pro}</Text>
            <Text variant="caption" color="muted">
              {free}
            </Text>
          </Column>
        </Row>
      ))}
    </Panel>
  );
}

const useStyles = themed(colors => ({
  panel: { padding: space.md },
  tile: { padding: space.sm, borderRadius: radius.sm, backgroundColor: colors.tint },
  reached: { backgroundColor: colors.warningTint },
}));
