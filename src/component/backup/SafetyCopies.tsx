import type { ReactElement } from 'react';
import { deleteSafetyCopy, listSafetyCopies } from '../../api/backup/safetyCopies';
import { MAX_SAFETY_COPIES, type SafetyCopy } from '../../api/backup/safetyCopies';
import { useAsk } from '../screen/ask';
import { useRead } from '../books/books';
import { useFormat } from '../books/business';
import { Key } from '../ui/Key';
import { Cells, Column, Panel, Section } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useSave } from '../form/useSave';
import { useMoment } from '../date/useMoment';

interface Props {
  disabled: boolean;
  onChoose: (copy: SafetyCopy) => void;
}

export function SafetyCopies({ disabled, onChoose }: Props): ReactElement | null {
  const copies = useRead(['safetyCopies'], listSafetyCopies).data;
  const format = useFormat();
  const moment = useMoment();
  const ask = useAsk();
  const { save } = useSave();
  if (!copies?.length) {
    return null;
  }

  const remove = async ({ name, madeAt }: SafetyCopy) => {
    const answer = await ask({
      title: 'Delete this safety copy?',
      text: `You won't be able to go back to the books as they were on ${moment(madeAt)}.`,
      answers: [{ label: 'Delete', tone: 'danger' }],
    });
    if (answer) {
      await save(books => deleteSafetyCopy(books, name));
    }
  };

  return (
    <Section title="Safety copies">
      <Text variant="caption" color="muted">
        {`Your books before each of the last ${MAX_SAFETY_COPIES} restores.`}
      </Text>
      {copies.map(copy => {
        const { business, sales, items } = copy.contents;
        const when = moment(copy.madeAt);
        return (
          <Panel key={copy.name}>
            <Column accessible>
              <Text variant="strong">{when}</Text>
              <Text variant="caption" color="muted">
                {[business, format.count(sales, 'sale'), format.count(items, 'item')].join(' · ')}
              </Text>
            </Column>
            <Cells min={110}>
              <Key
                label="Go back to this"
                name={`Go back to this safety copy of ${when}`}
                shape="small"
                disabled={disabled}
                onPress={() => onChoose(copy)}
              />
              <Key
                label="Delete"
                name={`Delete the safety copy of ${when}`}
                shape="small"
                tone="danger"
                disabled={disabled}
                onPress={() => remove(copy)}
              />
            </Cells>
          </Panel>
        );
      })}
    </Section>
  );
}
