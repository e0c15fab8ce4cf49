import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Layout';

/** Shown at launch while older books are brought up to date. */
export function Upgrading({ done }: { done: number }): ReactElement {
  return (
    <Column fill style={styles.centre}>
      <EmptyState
        icon="book-refresh-outline"
        title="Updating your books"
        text="This happens once. A copy is kept first, and closing the app loses nothing."
      >
        <Column style={styles.bar}>
          <ProgressBar progress={done} aria-label="Updating your books" />
        </Column>
      </EmptyState>
    </Column>
  );
}

const styles = StyleSheet.create({ centre: { justifyContent: 'center' }, bar: { height: 4 } });
