import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { Key } from './Key';

interface Query<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

export function ReadFailed({ retry }: { retry: () => unknown }): ReactElement {
  return (
    <EmptyState icon="alert-outline" title="Couldn't load this" text="Nothing has been lost.">
      <Key label="Try again" onPress={() => retry()} />
    </EmptyState>
  );
}

interface Props<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders once a read has data. Reads take a frame or two, so a spinner would only flicker. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.isError) {
    return <ReadFailed retry={query.refetch} />;
  }
  return query.data === undefined ? null : children(query.data);
}
