import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Layout';

const WORDS = {
  upgrade: {
    title: 'Updating your books',
    text: 'This happens once. A copy is kept first, and closing the app loses nothing.',
  },
  mending: {
    title: 'Checking your books',
    text: 'Part of their file is damaged. What can be worked out again is being rebuilt.',
  },
};

/** Shown while the books are closed for work on their file. */
export function Working({ on, done }: { on: keyof typeof WORDS; done: number }): ReactElement {
  return (
    <Column fill style={styles.centre}>
      <EmptyState icon="book-refresh-outline" {...WORDS[on]}>
        <Column style={styles.bar}>
          <ProgressBar progress={done} aria-label={WORDS[on].title} />
        </Column>
      </EmptyState>
    </Column>
  );
}

const styles = StyleSheet.create({ centre: { justifyContent: 'center' }, bar: { height: 4 } });
