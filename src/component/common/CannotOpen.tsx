import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Refusal } from '../../api/refusal';
import { EmptyState } from './EmptyState';
import { Key } from './Key';
import { Column } from './Layout';

export function CannotOpen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const cause = error instanceof Error ? error.message : String(error);
  const text =
    error instanceof Refusal ? cause : `Nothing has been changed or deleted. The cause: ${cause}`;
  return (
    <Column fill role="alert" style={styles.centre}>
      <EmptyState icon="book-alert-outline" title="Can't open your books" text={text}>
        <Key label="Try again" tone="main" onPress={() => onRetry()} />
      </EmptyState>
    </Column>
  );
}

const styles = StyleSheet.create({ centre: { justifyContent: 'center' } });
