import type { ReactElement } from 'react';
import type { Books } from '../../api/books';
import { checkLines, doubtAbout } from '../../api/stock/lines';
import { deliveryTotals, saveDelivery } from '../../api/stock/saveDraft';
import type { ScreenProps } from '../../navigation/routes';
import { useFormat, useSettings } from '../books/business';
import { useAsk } from '../screen/ask';
import { useToast } from '../screen/toast';
import { EmptyState } from '../ui/EmptyState';
import { Figure } from '../ui/Figure';
import { PINNED_SCALE } from '../ui/theme';
import { DeliveryDetails, mismatchText } from './DeliveryDetails';
import { DraftScreen } from './DraftScreen';
import type { OpenDraft } from './useDraft';
import { WithDraft } from './WithDraft';
import { doubtText } from './words';

const DOUBTS_SHOWN = 4;

function Delivery({ open, navigation }: { open: OpenDraft } & ScreenProps<'Delivery'>) {
  const { draft } = open;
  const [ask, format, settings, toast] = [useAsk(), useFormat(), useSettings(), useToast()];
  const { total, over } = deliveryTotals(draft);

  const isMeant = async () => {
    const doubts = draft.lines.flatMap(line => {
      const doubt = doubtAbout(line, settings);
      return doubt ? `${line.item.name}: ${doubtText(doubt, format)}` : [];
    });
    const more = doubts.splice(DOUBTS_SHOWN).length;
    const questions = [
      ...doubts,
      more > 0 && `${format.count(more, 'more line is', 'more lines are')} marked in the list.`,
      over && mismatchText(over, format),
    ].filter(Boolean);
    return (
      questions.length === 0 ||
      ask({
        title: doubts.length > 0 ? 'Are these costs right?' : 'Is the total right?',
        text: questions.join('\n\n'),
        answers: [{ label: 'Save anyway' }],
        cancel: 'Keep editing',
      })
    );
  };
  const run = async (books: Books) => {
    checkLines(draft);
    if (await isMeant()) {
      navigation.replace('StockDocument', { id: await saveDelivery(books, draft) });
      toast('Delivery saved');
    }
  };

  return (
    <DraftScreen
      {...open}
      header={<DeliveryDetails {...open} />}
      figure={
        <Figure
          label="Total"
          detail={`· ${format.count(draft.lines.length, 'line')}`}
          amount={total}
          maxScale={PINNED_SCALE}
          onDisplay
        />
      }
      action={{ label: 'Save', run }}
      empty={
        <EmptyState
          icon="truck-outline"
          title="What came in?"
          text="Scan or search for each item, then type how many and what they cost. Or import your supplier's sheet."
        />
      }
    />
  );
}

export function DeliveryScreen(props: ScreenProps<'Delivery'>): ReactElement {
  return <WithDraft kind="delivery">{open => <Delivery {...props} open={open} />}</WithDraft>;
}
