import { useEffect, useState, type ComponentType } from 'react';

/** Loads a component when first shown. React.lazy would hold it back 300 ms behind a fallback. */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> & { preload: () => void } {
  let cached: ComponentType<Props> | undefined;
  const loadAndKeep = async () => (cached = await load());

  function OnDemand(props: Props) {
    const [Component, setComponent] = useState(() => cached);
    useEffect(() => {
      if (!Component) {
        loadAndKeep().then(
          loaded => setComponent(() => loaded),
          // Thrown while rendering, so that the screen's crash boundary shows it.
          (error: unknown) =>
            setComponent(() => {
              throw error;
            }),
        );
      }
    }, [Component]);
    return Component ? <Component {...props} /> : null;
  }
  // A failure is reported when the component is shown.
  OnDemand.preload = () => loadAndKeep().catch(() => {});
  return OnDemand;
}
