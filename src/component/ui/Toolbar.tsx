import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './Layout';
import { space } from './theme';

/** Search and filters that stay in place above a list. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={styles.toolbar}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
