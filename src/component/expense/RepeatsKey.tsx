import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { listRepeats, stopRepeating } from '../../api/expense/repeats';
import { useRead } from '../books/books';
import { useFormat } from '../books/business';
import { useSave } from '../form/useSave';
import { useAsk } from '../screen/ask';
import { Screen } from '../screen/Screen';
import { Sheet } from '../screen/Sheet';
import { Key } from '../ui/Key';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const TITLE = 'Repeating expenses';

function RepeatList({ repeats }: { repeats: Awaited<ReturnType<typeof listRepeats>> }) {
  const ask = useAsk();
  const format = useFormat();
  const { save } = useSave();
  const stop = async (id: number, name: string) => {
    const answer = await ask({
      title: `Stop repeating ${name}?`,
      text: 'The months already added stay in your expenses.',
      answers: [{ label: 'Stop repeating', tone: 'danger' }],
    });
    return answer && save(books => stopRepeating(books, id));
  };
  return (
    <Screen title={TITLE}>
      <Column>
        {repeats.map(({ id, description, category, amount, nextDay }) => (
          <ListRow
            key={id}
            title={description || category}
            detail={`Next on ${format.day(nextDay)}`}
            value={format.money(amount)}
            onPress={() => stop(id, description || category)}
          />
        ))}
      </Column>
      <Text color="muted">
        {repeats.length > 0
          ? 'Tap one to stop it. To change one, edit its latest expense.'
          : 'Nothing repeats now. Turn on Repeat every month in an expense to start one.'}
      </Text>
    </Screen>
  );
}

/** Leads to the expenses that repeat, once there are any. */
export function RepeatsKey(): ReactElement {
  const repeats = useRead(['repeats'], listRepeats).data ?? [];
  const format = useFormat();
  const [open, setOpen] = useState(false);
  return (
    <>
      {repeats.length > 0 && (
        <Key
          label={format.count(repeats.length, 'repeats monthly', 'repeat monthly')}
          icon="repeat"
          shape="small"
          style={styles.key}
          onPress={() => setOpen(true)}
        />
      )}
      {open && (
        <Sheet label={TITLE} onClose={() => setOpen(false)}>
          <RepeatList repeats={repeats} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ key: { flexGrow: 1, flexShrink: 1 } });
