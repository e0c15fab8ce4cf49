import { useState, type ReactElement } from 'react';
import type { Books } from '../../api/books';
import { countLabels, getLabelSheet, labelEveryItem, shareLabels } from '../../api/stock/labels';
import type { LabelOptions } from '../../api/stock/labels';
import { usualSheet } from '../../api/stock/labelSheets';
import { orZero } from '../../api/value/entry';
import { ONE } from '../../api/value/units';
import { useRead } from '../books/books';
import { useFormat } from '../books/business';
import { useSave } from '../form/useSave';
import { CategoryChoices } from '../item/CategoryChoices';
import { EmptyState } from '../ui/EmptyState';
import { Reading } from '../ui/Figure';
import { Key } from '../ui/Key';
import { PINNED_SCALE } from '../ui/theme';
import { Toggle } from '../ui/Toggle';
import { DetailsKey } from './DetailsKey';
import { DraftScreen } from './DraftScreen';
import { LabelSheetFields, sheetName } from './LabelSheetFields';
import type { OpenDraft } from './useDraft';
import { WithDraft } from './WithDraft';
import { joined } from './words';

function NoLabels({ after }: OpenDraft) {
  const [categoryId, setCategoryId] = useState<number | null>(null);
  const { save } = useSave();
  return (
    <EmptyState
      icon="tag-outline"
      title="What needs a label?"
      text="Scan or search for each item. A label has its name, price and barcode."
    >
      <CategoryChoices value={categoryId} onChange={setCategoryId} />
      <Key
        label={categoryId === null ? 'Add every item' : 'Add this category'}
        onPress={() => save(books => after(() => labelEveryItem(books, categoryId)))}
      />
    </EmptyState>
  );
}

function Labels(open: OpenDraft) {
  const { draft, after } = open;
  const format = useFormat();
  const { data: sheet = usualSheet(format.locale.country) } = useRead(
    ['labelSheet'],
    getLabelSheet,
  );
  const [chosen, setChosen] = useState<Partial<LabelOptions>>({});
  const options = { sheet, first: 1, giveCodes: true, ...chosen };
  const change = (changes: Partial<LabelOptions>) => setChosen({ ...chosen, ...changes });
  const bare = draft.lines.filter(line => line.item.barcode === '').length;
  const run = (books: Books) => after(() => shareLabels(books, draft, options, format));
  const first = orZero(options.first);
  return (
    <DraftScreen
      {...open}
      header={
        <>
          <DetailsKey
            title="Label sheet"
            summary={joined(sheetName(options.sheet), first > 1 && `from label ${first}`)}
            icon="view-grid-outline"
          >
            <LabelSheetFields options={options} onChange={change} />
          </DetailsKey>
          {bare > 0 && (
            <Toggle
              label="Give in-store barcodes"
              hint={`${format.count(bare, 'item has', 'items have')} no barcode.`}
              value={options.giveCodes}
              onChange={giveCodes => change({ giveCodes })}
            />
          )}
        </>
      }
      figure={
        <Reading
          label="Labels"
          value={format.quantity(countLabels(draft) * ONE)}
          maxScale={PINNED_SCALE}
          onDisplay
        />
      }
      action={{ label: 'Share PDF', run }}
      empty={<NoLabels {...open} />}
    />
  );
}

export function LabelsScreen(): ReactElement {
  return <WithDraft kind="labels">{open => <Labels {...open} />}</WithDraft>;
}
