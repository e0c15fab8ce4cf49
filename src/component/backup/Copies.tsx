import type { ReactElement } from 'react';
import type { Copy, CopyKind } from '../../api/backup/copies';
import { useFormat } from '../books/business';
import { useMoment } from '../date/useMoment';
import { Key } from '../ui/Key';
import { Cells, Column, Panel, Section } from '../ui/Layout';
import { Text } from '../ui/Text';

const KINDS: Record<CopyKind, string> = {
  daily: 'Automatic copy',
  replaced: 'Before a restore',
  spare: 'Before a restore or repair',
  upgraded: 'Before the app was updated',
};

interface Props {
  /** Newest first. */
  copies: readonly Copy[];
  disabled: boolean;
  onChoose: (copy: Copy) => void;
  onDelete?: (copy: Copy) => void;
}

export function Copies({ copies, disabled, onChoose, onDelete }: Props): ReactElement | null {
  const format = useFormat();
  const moment = useMoment();
  if (copies.length === 0) {
    return null;
  }
  return (
    <Section title="Copies on this device">
      {copies.map(copy => {
        const { business, sales, items } = copy.contents;
        const name = `${KINDS[copy.kind].toLowerCase()}, ${moment(copy.madeAt)}`;
        return (
          <Panel key={copy.name}>
            <Column accessible>
              <Text variant="strong">{moment(copy.madeAt)}</Text>
              <Text variant="caption" color="muted">
                {[
                  KINDS[copy.kind],
                  business,
                  format.count(sales, 'sale'),
                  format.count(items, 'item'),
                ].join(' · ')}
              </Text>
            </Column>
            <Cells min={110}>
              <Key
                label="Go back to this"
                name={`Go back to this: ${name}`}
                shape="small"
                disabled={disabled}
                onPress={() => onChoose(copy)}
              />
              {onDelete && (
                <Key
                  label="Delete"
                  name={`Delete: ${name}`}
                  shape="small"
                  tone="danger"
                  disabled={disabled}
                  onPress={() => onDelete(copy)}
                />
              )}
            </Cells>
          </Panel>
        );
      })}
    </Section>
  );
}
