import { useSyncExternalStore } from 'react';

// react-native-web reads the query at every render. Chromium sends no change event for a query that
// was read since the change, so whatever was not being drawn just then kept its old colours.
const query = matchMedia('(prefers-color-scheme: dark)');
const watchers = new Set<() => void>();
let dark = query.matches;

query.addEventListener('change', event => {
  dark = event.matches;
  watchers.forEach(watcher => watcher());
});

function watch(watcher: () => void) {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

const current = () => (dark ? 'dark' : 'light');

export function useScheme(): 'light' | 'dark' {
  return useSyncExternalStore(watch, current);
}
