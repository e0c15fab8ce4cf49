import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { listDocuments } from '../../api/stock/findDocuments';
import type { DocumentCursor, DocumentKind, StockDocument } from '../../api/stock/findDocuments';
import { countOpenLines } from '../../api/stock/openDraft';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../books/books';
import { useFormat } from '../books/business';
import { ListAndDetail } from '../screen/ListAndDetail';
import { PagedList } from '../screen/PagedList';
import { Screen } from '../screen/Screen';
import { Choices } from '../ui/Choices';
import { EmptyState } from '../ui/EmptyState';
import { Key } from '../ui/Key';
import { Cells, Column, Section } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { OpenOrders } from './OpenOrders';
import { DocumentDetail } from './StockDocumentScreen';
import { DOCUMENT_NAMES, joined } from './words';

// In pairs, which stay pairs with large text.
const JOBS = [
  [
    ['Count stock', 'Count', 'clipboard-check-outline'],
    ['Write off', 'WriteOff', 'package-variant-remove'],
  ],
  [
    ['Reorder', 'Reorder', 'cart-outline'],
    ['Labels', 'Labels', 'tag-outline'],
  ],
] as const;

const LISTS = [
  ['delivery', 'Delivery'],
  ['count', 'Count'],
  ['writeOff', 'WriteOff'],
] as const;

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'delivery', label: 'Deliveries' },
  { value: 'count', label: 'Counts' },
  { value: 'writeOff', label: 'Write-offs' },
] as const;

function Unfinished() {
  const format = useFormat();
  const { navigate } = useNavigation();
  const { data } = useRead(['openLines'], countOpenLines);
  return LISTS.map(
    ([kind, route]) =>
      !!data?.[kind] && (
        <Key
          key={kind}
          label={`${DOCUMENT_NAMES[kind]} not saved yet: ${format.count(data[kind], 'line')}`}
          tone="warning"
          onPress={() => navigate(route)}
        />
      ),
  );
}

function Hub({ open, opened }: { open: (id: number) => void; opened: number | null }) {
  const format = useFormat();
  const { navigate } = useNavigation();
  const [filter, setFilter] = useState<DocumentKind | 'all'>('all');
  const row = (document: StockDocument) => {
    const { id, kind, supplier, reference, day, lines, total, tax, reversedAt } = document;
    return (
      <ListRow
        title={DOCUMENT_NAMES[kind] + (supplier ? ` from ${supplier}` : '')}
        detail={joined(format.day(day), reference)}
        badge={reversedAt === null ? undefined : { label: 'Reversed', tone: 'neutral' }}
        value={format.money(total + tax)}
        valueDetail={format.count(lines, 'line')}
        cancelled={reversedAt !== null}
        selected={id === opened}
        onPress={() => open(id)}
      />
    );
  };
  return (
    <Screen
      title="Stock"
      scroll={false}
      footer={
        <Key
          label="Receive delivery"
          icon="truck-outline"
          tone="main"
          shape="large"
          onPress={() => navigate('Delivery')}
        />
      }
    >
      <PagedList<StockDocument, DocumentCursor>
        queryKey={['stockDocuments', filter]}
        read={(books, cursor) => listDocuments(books, filter, cursor)}
        row={row}
        header={
          <Column gap="lg">
            <Column gap="sm">
              {JOBS.map((pair, at) => (
                <Cells key={at} min={65}>
                  {pair.map(([label, route, icon]) => (
                    <Key
                      key={route}
                      label={label}
                      icon={icon}
                      shape="stacked"
                      onPress={() => navigate(route)}
                      style={styles.job}
                    />
                  ))}
                </Cells>
              ))}
              <Unfinished />
            </Column>
            <OpenOrders />
            <Section title="History">
              <Choices label="History" choices={FILTERS} value={filter} onChange={setFilter} />
            </Section>
          </Column>
        }
        empty={
          <EmptyState
            icon="truck-outline"
            title="Nothing here yet"
            text="Deliveries, counts and write-offs are listed once you save them."
          />
        }
      />
    </Screen>
  );
}

export function StockScreen({ navigation }: ScreenProps<'Stock'>): ReactElement {
  return (
    <ListAndDetail<number>
      list={(open, opened) => <Hub open={open} opened={opened} />}
      detail={id => <DocumentDetail id={id} />}
      navigate={id => navigation.navigate('StockDocument', { id })}
      placeholder={
        <EmptyState
          icon="package-variant-closed"
          title="The stockroom"
          text="Choose a delivery, count or write-off to see its lines."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ job: { flexGrow: 1 } });
