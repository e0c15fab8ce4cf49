import { memo, useState, type Ref } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { Item } from '../../api/item/item';
import type { NewLine } from '../../api/till/changeCart';
import { lineOfLabel, readScaleLabel, setScaleLabels } from '../../api/till/scaleLabel';
import type { LabelKind, ScaleLabel } from '../../api/till/scaleLabel';
import { useBooks } from '../books/books';
import { useFormat, useSettings } from '../books/business';
import type { Listener } from '../form/scannerFocus';
import { useSave } from '../form/useSave';
import { ItemFinder } from '../scanner/ItemFinder';
import { Figure } from '../ui/Figure';
import { Key } from '../ui/Key';
import { Column, Display } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { useInCart, useTotalSoFar } from './inCart';

export interface Finder {
  scan: (code: string) => void;
}

function Basket({ last }: { last: Item | undefined }) {
  const format = useFormat();
  const quantity = useInCart(last ? [last.id] : []);
  const added = last && quantity && `${format.quantity(quantity, last.unit)} × ${last.name}`;
  return (
    <Display gap="xs">
      <Figure label="Total so far" amount={useTotalSoFar()} variant="hero" onDisplay />
      <Text role="status" variant="heading" color={added ? 'glow' : 'glowMuted'}>
        {added
          ? added + (last.openPrice ? '. Give its price after Done' : '')
          : 'Scan an item to add it'}
      </Text>
    </Display>
  );
}

/** Not a dialog, which the Scanner would cover and a Bluetooth scanner's Enter would answer. */
function LabelQuestion(props: { label: ScaleLabel; onAnswer: (kind: LabelKind | null) => void }) {
  const format = useFormat();
  const { item, value } = props.label;
  const [weight, price] = [format.quantity(value, item.unit), format.money(value)];
  return (
    <Notice tone="warning" text={`What does this scale label for ${item.name} say?`}>
      <Key label={`Weight, ${weight}`} shape="small" onPress={() => props.onAnswer('weight')} />
      <Key label={`Price, ${price}`} shape="small" onPress={() => props.onAnswer('price')} />
      <Key label="Neither" shape="small" tone="quiet" onPress={() => props.onAnswer(null)} />
    </Notice>
  );
}

interface Props {
  term: string;
  placeholder: string | undefined;
  onTerm: (term: string) => void;
  onItem: (item: Item, scanned: boolean) => void;
  onLine: (line: NewLine) => void;
  finder: Ref<Finder>;
  ref: Ref<Listener>;
}

/** New Sale's search and Scan. Each code that is found adds to the cart, and nothing here saves. */
export const SaleSearch = memo(function SaleSearch({ onItem, onLine, ...search }: Props) {
  const books = useBooks();
  // The next label may be scanned before the answer has been saved and read back.
  const [answered, setAnswered] = useState<LabelKind | null>(null);
  const scaleLabels = useSettings().scaleLabels ?? answered;
  const { save } = useSave();
  const [last, setLast] = useState<Item>();
  const [waiting, setWaiting] = useState<ScaleLabel[]>([]);
  const added = (item: Item) => {
    setLast(item);
    AccessibilityInfo.announceForAccessibility(`Added ${item.name}`);
  };
  const addLabel = (label: ScaleLabel, kind: LabelKind) => {
    onLine(lineOfLabel(label, kind));
    added(label.item);
  };
  const onUnknown = async (code: string) => {
    const label = await readScaleLabel(books, code);
    if (label && scaleLabels) {
      addLabel(label, scaleLabels);
    } else if (label) {
      setWaiting(all => [...all, label]);
    }
    return label !== null;
  };
  const answer = (kind: LabelKind | null) => {
    setWaiting([]);
    setAnswered(kind);
    if (kind) {
      waiting.forEach(label => addLabel(label, kind));
      save(() => setScaleLabels(books, kind));
    }
  };
  const question = waiting.length > 0 && <LabelQuestion label={waiting[0]} onAnswer={answer} />;
  return (
    <Column gap="sm" style={styles.search}>
      <ItemFinder
        {...search}
        onItem={item => {
          onItem(item, true);
          added(item);
        }}
        onUnknown={onUnknown}
        basket={question || <Basket last={last} />}
      />
      {question}
    </Column>
  );
});

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
