import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getInvoice, type Invoice } from '../../api/invoice/invoice';
import { shareInvoice } from '../../api/invoice/shareInvoice';
import { invoiceDocument } from '../../api/invoice/template';
import { FREE_PDFS, getPlan, type Plan } from '../../api/pro/limits';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../books/books';
import { useFormat } from '../books/business';
import { Key } from '../ui/Key';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { RecordScreen } from '../screen/RecordScreen';
import { Screen } from '../screen/Screen';
import { Text } from '../ui/Text';
import { PINNED_SCALE, space } from '../ui/theme';
import { SAVE_FAILED } from '../form/useSave';
import { useJob } from '../job/useJob';
import { InvoicePreview } from './InvoicePreview';

/** What sharing will cost, or keep. */
function terms({ issued }: Invoice, { isPro, pdfsLeft }: Plan): string {
  if (isPro) {
    return issued
      ? 'Names and addresses are as first shared.'
      : 'Names and addresses are fixed once shared.';
  }
  const left = `${pdfsLeft} of ${FREE_PDFS} free PDFs left this month.`;
  return issued ? `${left} Reprints are free.` : left;
}

function InvoiceView({ invoice, plan }: { invoice: Invoice; plan: Plan }) {
  const { navigate } = useNavigation();
  const { locale } = useFormat();
  const { html } = useMemo(() => invoiceDocument(invoice, locale), [invoice, locale]);
  const { run, label: working, problem } = useJob();
  const share = () =>
    run({ label: 'Making the PDF…', failure: SAVE_FAILED }, (books, job) =>
      shareInvoice(books, invoice.sale.id, job),
    );
  return (
    <Screen
      title="Invoice"
      scroll={false}
      full
      footer={
        <Column gap="sm" style={styles.column}>
          <Text
            variant="caption"
            color="muted"
            align="center"
            maxFontSizeMultiplier={PINNED_SCALE}
            aria-live="polite"
          >
            {terms(invoice, plan)}
          </Text>
          <Key
            label="Share"
            icon="share-variant"
            tone="main"
            shape="large"
            busy={working !== null}
            onPress={share}
          />
        </Column>
      }
    >
      <Column fill gap="sm" style={styles.content}>
        {problem ? (
          <Notice tone="danger" text={problem}>
            <Key label="Try again" shape="small" onPress={share} />
          </Notice>
        ) : (
          !invoice.issued &&
          invoice.parties.business.address === '' && (
            <Notice
              tone="warning"
              text="Your address is missing, and can't be added once you share."
            >
              <Key label="Add address" shape="small" onPress={() => navigate('Settings')} />
            </Notice>
          )
        )}
        <InvoicePreview html={html} label={`Preview of invoice ${invoice.sale.number}`} />
      </Column>
    </Screen>
  );
}

export function InvoiceScreen({ route }: ScreenProps<'Invoice'>): ReactElement {
  const { id } = route.params;
  const query = useRead(['invoice', id], async books => {
    const invoice = await getInvoice(books, id);
    return invoice && { invoice, plan: await getPlan(books) };
  });
  return (
    <RecordScreen noun="Invoice" query={query}>
      {data => <InvoiceView {...data} />}
    </RecordScreen>
  );
}

// Room for a Letter sheet and a scroll bar.
const SHEET = 832;

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: SHEET, alignSelf: 'center' },
  content: {
    width: '100%',
    maxWidth: SHEET + 2 * space.lg,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
});
