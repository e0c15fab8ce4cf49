import { useEffect, useState, type ComponentType } from 'react';

/** Loads a component when first shown. React.lazy would hold it back 300 ms behind a fallback. */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let cached: ComponentType<Props> | undefined;
  return function OnDemand(props: Props) {
    const [Component, setComponent] = useState(() => cached);
    useEffect(() => {
      if (!Component) {
        load().then(
          loaded => setComponent(() => (cached = loaded)),
          // Thrown while rendering, so that the screen's crash boundary shows it.
          (error: unknown) =>
            setComponent(() => {
              throw error;
            }),
        );
      }
    }, [Component]);
    return Component ? <Component {...props} /> : null;
  };
}
