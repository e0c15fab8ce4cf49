import { useEffect, useId, useSyncExternalStore } from 'react';

/** The overlays that are open, the topmost last. */
let open: string[] = [];
const watchers = new Set<() => void>();

function setOpen(next: string[]) {
  open = next;
  watchers.forEach(watcher => watcher());
}

function watch(watcher: () => void) {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

/** Lays the caller over all that is open, for as long as it is mounted. Returns its layer. */
export function useLayer(): string {
  const id = useId();
  useEffect(() => {
    setOpen([...open, id]);
    return () => setOpen(open.filter(other => other !== id));
  }, [id]);
  return id;
}

/** Whether an overlay lies over a layer, or with none given, over the app itself. */
export function useIsUnder(layer: string | undefined): boolean {
  return useSyncExternalStore(watch, () => open.at(-1) !== layer);
}
