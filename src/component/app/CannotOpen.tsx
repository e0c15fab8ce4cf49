import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Refusal } from '../../api/refusal';
import { EmptyState } from '../ui/EmptyState';
import { Key } from '../ui/Key';

export function CannotOpen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const cause = error instanceof Error ? error.message : String(error);
  const text =
    error instanceof Refusal ? cause : `Nothing has been changed or deleted. The cause: ${cause}`;
  return (
    <ScrollView
      role="alert"
      style={{ marginTop: top, marginBottom: bottom }}
      contentContainerStyle={styles.centre}
    >
      <EmptyState icon="book-alert-outline" title="Can't open your books" text={text}>
        <Key label="Try again" tone="main" onPress={() => onRetry()} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ centre: { flexGrow: 1, justifyContent: 'center' } });
