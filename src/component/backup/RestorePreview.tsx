import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Contents } from '../../api/backup/contents';
import type { CheckedBackup, CheckedFile } from '../../api/backup/restoreBackup';
import type { Format } from '../../api/value/format';
import { ONE } from '../../api/value/units';
import { useFormat } from '../books/business';
import { useLargeText } from '../ui/largeText';
import { Display, Divider, Panel, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { useMoment } from '../date/useMoment';

const count =
  (field: 'sales' | 'items' | 'customers' | 'expenses') => (contents: Contents, format: Format) =>
    format.quantity(contents[field] * ONE);

const FACTS: Record<string, (contents: Contents, format: Format) => string> = {
  Sales: count('sales'),
  Items: count('items'),
  Customers: count('customers'),
  Expenses: count('expenses'),
  'Last sale': ({ lastSaleDay }, format) => (lastSaleDay ? format.day(lastSaleDay) : 'None'),
};

interface FactProps {
  label: string;
  inBackup: string;
  /** Null if there are no books on the device to compare with. */
  now: string | null;
}

/** The two columns, which move under their label together when the text is large. */
function Pair({ now, inBackup }: Omit<FactProps, 'label'>) {
  const large = useLargeText();
  return (
    <Row style={large ? styles.under : styles.beside}>
      {now !== null && (
        <Text variant="label" color="muted" align="right" style={styles.cell}>
          {now}
        </Text>
      )}
      <Text variant="label" align="right" style={styles.cell}>
        {inBackup}
      </Text>
    </Row>
  );
}

function Fact({ label, inBackup, now }: FactProps) {
  const name = `${label}: ${inBackup} in the backup${now === null ? '' : `, ${now} now`}`;
  return (
    <Row wrap accessible role="group" aria-label={name} style={styles.row}>
      <Text variant="label" color="muted" style={styles.label}>
        {label}
      </Text>
      <Pair now={now} inBackup={inBackup} />
    </Row>
  );
}

function Comparison({ backup, replaces }: { backup: CheckedFile; replaces: Contents | null }) {
  const { contents, madeAt, copy } = backup;
  const format = useFormat();
  const moment = useMoment();
  return (
    <>
      <Display gap="xs" accessible>
        <Text variant="label" color="glowMuted">
          {`${copy ? 'Copy' : 'Backup'} of ${moment(madeAt)}`}
        </Text>
        <Text variant="title" color="glow" maxFontSizeMultiplier={1.3}>
          {contents.business}
        </Text>
      </Display>
      <Panel>
        {replaces && (
          <>
            <Row aria-hidden style={styles.row}>
              <Pair now="Now" inBackup="Backup" />
            </Row>
            <Divider />
          </>
        )}
        {Object.entries(FACTS).map(([label, text]) => (
          <Fact
            key={label}
            label={label}
            inBackup={text(contents, format)}
            now={replaces && text(replaces, format)}
          />
        ))}
      </Panel>
    </>
  );
}

/** What a backup holds, beside what it would replace. */
export function RestorePreview({ backup }: { backup: CheckedBackup }): ReactElement {
  const { replaces, hasOpenCart } = backup;
  const replaced = `all the books and settings on this device${hasOpenCart ? ', and the sale you have open' : ''}`;
  return (
    <>
      <Comparison backup={backup} replaces={replaces} />
      {replaces && (
        <Notice
          tone="warning"
          text={`This replaces ${replaced}. A copy is kept, so you can go back.`}
        />
      )}
      <Text variant="caption" color="muted">
        {replaces
          ? 'Your plan stays as it is, and no invoice number is issued twice.'
          : 'Pro is not part of a backup. If you have it, tap Restore purchases in Settings afterwards.'}
      </Text>
    </>
  );
}

/** What a backup holds, beside what the lost books last `held`. */
export function RecoveryPreview({
  backup,
  held,
}: {
  backup: CheckedFile;
  held: Contents | null;
}): ReactElement {
  const format = useFormat();
  const moment = useMoment();
  const sales = (held?.sales ?? 0) - backup.contents.sales;
  const including = sales > 0 ? `, including ${format.count(sales, 'sale')}` : '';
  return (
    <>
      <Comparison backup={backup} replaces={held} />
      <Notice
        tone="warning"
        text={`Anything saved after ${moment(backup.madeAt)} is not in this${including}. The old file is set aside, not deleted.`}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', rowGap: 0 },
  label: { flexGrow: 1 },
  beside: { width: '67%' },
  under: { width: '100%' },
  cell: { flex: 1 },
});
