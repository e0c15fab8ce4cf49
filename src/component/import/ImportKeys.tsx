import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FREE_ITEMS } from '../../api/pro/limits';
import type { Readable } from '../../api/import/preview';
import { useFormat } from '../books/business';
import { Key } from '../ui/Key';
import { Cells } from '../ui/Layout';
import { Text } from '../ui/Text';
import { WORDS } from './words';

const HELD = {
  encoding: 'Choose the encoding first',
  columns: 'Choose the columns first',
  answer: 'Answer the question first',
  currency: 'Check the currency first',
  rows: 'Nothing to import',
};

interface Props {
  preview: Readable;
  onImport: () => void;
}

export function ImportKeys({ preview: { kind, reading, plan }, onImport }: Props): ReactElement {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { add, update, receive, ask, overLimit } = plan.counts;
  const count = add + update + receive;
  const { verb, row } = WORDS[kind];
  const held = reading.hold ? HELD[reading.hold.needs] : ask > 0 ? HELD.answer : null;

  if (held || overLimit === 0) {
    const ready = count > 0 ? `${verb} ${format.count(count, row)}` : 'Nothing to import';
    return (
      <Key
        label={held ?? ready}
        tone="main"
        shape="large"
        disabled={held !== null || count === 0}
        onPress={onImport}
      />
    );
  }
  return (
    <>
      <Text variant="label" align="center" maxFontSizeMultiplier={1.3}>
        {`The free plan holds ${FREE_ITEMS} items.`}
      </Text>
      <Cells>
        {count > 0 && (
          <Key
            label={`${verb} the ${format.count(count, 'that fits', 'that fit')}`}
            shape="large"
            onPress={onImport}
          />
        )}
        <Key
          label="Upgrade"
          tone="main"
          shape="large"
          onPress={() => navigate('Paywall', { limit: 'items' })}
        />
      </Cells>
    </>
  );
}
