import {
  createContext,
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useAnnounce } from '../ui/announce';
import { Key, type KeyProps } from '../ui/Key';
import { Column } from '../ui/Layout';
import { Overlay } from './Overlay';
import { useRequired } from '../books/required';
import { Text } from '../ui/Text';
import { radius, space } from '../ui/theme';

export interface Question<Answer extends string> {
  title: string;
  text: string;
  /** Each becomes a key, and its label is the answer. */
  answers: readonly { label: Answer; tone?: KeyProps['tone'] }[];
  cancel?: string;
  /** Withdraws the question, once there is nothing left to ask about. */
  signal?: AbortSignal;
}

/** Resolves with the answer chosen, or null if the owner backs out. */
export type Ask = <const Answer extends string>(
  question: Question<Answer>,
) => Promise<Answer | null>;

const AskContext = createContext<Ask | null>(null);

export function useAsk(): Ask {
  return useRequired(AskContext);
}

export function AskProvider({ children }: { children: ReactNode }): ReactElement {
  const [open, setOpen] = useState<Question<string> & { pick: (index: number) => void }>();
  const waiting = useRef<(answer: null) => void>(null);
  const ask = useCallback<Ask>(
    question =>
      new Promise(resolve => {
        Keyboard.dismiss();
        // Whoever asked the question that this one replaces must not wait for ever.
        waiting.current?.(null);
        waiting.current = resolve;
        const pick = (index: number) => {
          setOpen(undefined);
          resolve(question.answers[index]?.label ?? null);
        };
        question.signal?.addEventListener('abort', () => waiting.current === resolve && pick(-1));
        setOpen({ ...question, pick });
      }),
    [],
  );
  const cancel = () => open?.pick(-1);
  useAnnounce(open && `${open.title} ${open.text}`);
  return (
    <AskContext value={ask}>
      {children}
      {open && (
        <Overlay selfContained label={open.title} onClose={cancel}>
          <Dialog visible onDismiss={cancel} style={styles.dialog}>
            <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
              <Text variant="title" role="heading" aria-level={2}>
                {open.title}
              </Text>
              <Text color="muted">{open.text}</Text>
              <Column gap="sm" style={styles.keys}>
                {open.answers.map(({ label, tone = 'main' }, index) => (
                  <Key key={label} label={label} tone={tone} onPress={() => open.pick(index)} />
                ))}
                <Key label={open.cancel ?? 'Cancel'} tone="quiet" onPress={cancel} />
              </Column>
            </ScrollView>
          </Dialog>
        </Overlay>
      )}
    </AskContext>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 420,
    maxHeight: '90%',
    marginHorizontal: 0,
    borderRadius: radius.lg,
  },
  content: { paddingHorizontal: space.xl, paddingBottom: space.lg, gap: space.sm },
  keys: { marginTop: space.md },
});
