import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { getInvoice, reissueInvoice, type Invoice } from '../../api/invoice/invoice';
import { shareInvoice } from '../../api/invoice/shareInvoice';
import { invoiceDocument, titleOf } from '../../api/invoice/template';
import { FREE_PDFS, getPlan, type Plan } from '../../api/pro/limits';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../books/books';
import { useFormat } from '../books/business';
import { useSave } from '../form/useSave';
import { useAsk } from '../screen/ask';
import { RecordScreen } from '../screen/RecordScreen';
import { Key } from '../ui/Key';
import { Notice } from '../ui/Notice';
import { DocumentScreen } from './DocumentScreen';

function termsOf({ issued, sale, parties }: Invoice, { isPro, pdfsLeft }: Plan): string {
  const kept = issued
    ? `Names and addresses are as ${parties.correctedOn ? 'reissued' : 'first shared'}.`
    : 'Names and addresses are fixed once shared.';
  if (isPro || sale.kind === 'return') {
    return kept;
  }
  return `${pdfsLeft} of ${FREE_PDFS} free PDFs left this month. ${issued ? 'Reprints are free.' : kept}`;
}

function Reissue({ sale }: Invoice) {
  const ask = useAsk();
  const { save, saving } = useSave();
  const reissue = async () => {
    const answer = await ask({
      title: `Reissue ${sale.number}?`,
      text: "It takes today's names, addresses, logo and footer, and is marked as corrected. Its number and figures stay. This is free.",
      answers: [{ label: 'Reissue with corrections' }],
    });
    if (answer) {
      await save(books => reissueInvoice(books, sale.id));
    }
  };
  return (
    <Notice text="Details have changed since this was shared. It still prints the old ones.">
      <Key label="Reissue" shape="small" busy={saving} onPress={reissue} />
    </Notice>
  );
}

/** What the owner should know before sharing, if anything. */
function Caution(invoice: Invoice) {
  const { navigate } = useNavigation();
  const { issued, corrected, sale, parties } = invoice;
  if (issued) {
    return corrected && <Reissue {...invoice} />;
  }
  if (sale.customerId !== null && !parties.customer) {
    return <Notice tone="warning" text="Its customer has been deleted, so it names no one." />;
  }
  return (
    parties.business.address === '' && (
      <Notice tone="warning" text="Your address is missing. Add it before you share.">
        <Key label="Add address" shape="small" onPress={() => navigate('Settings')} />
      </Notice>
    )
  );
}

function InvoiceView({ invoice, plan }: { invoice: Invoice; plan: Plan }) {
  const { locale } = useFormat();
  const { html } = useMemo(() => invoiceDocument(invoice, locale), [invoice, locale]);
  const title = titleOf(invoice);
  return (
    <DocumentScreen
      title={title}
      notice={<Caution {...invoice} />}
      preview={{ html, label: `Preview of ${title.toLowerCase()} ${invoice.sale.number}` }}
      terms={termsOf(invoice, plan)}
      share={(books, job) => shareInvoice(books, invoice.sale.id, job)}
    />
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
