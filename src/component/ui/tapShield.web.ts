interface Spot {
  x: number;
  y: number;
  reach: number;
  ms: number;
}

let current: HTMLElement | undefined;

/**
 * A browser sends a click straight to its target and moves the focus there, so the spot just tapped
 * is covered for a moment. The cover stands aside while `except` is still what lies under it.
 */
export function shield({ x, y, reach, ms }: Spot, except: unknown): void {
  current?.remove();
  const cover = (current = document.createElement('div'));
  cover.dataset.tapShield = '';
  cover.style.cssText = `position: fixed; z-index: 2147483647; border-radius: 50%; cursor: pointer;
    left: ${x - reach}px; top: ${y - reach}px; width: ${2 * reach}px; height: ${2 * reach}px`;
  cover.onmousedown = event => event.preventDefault();
  document.body.append(cover);
  setTimeout(() => cover.remove(), ms);

  if (except instanceof Element) {
    cover.style.pointerEvents = 'none';
    const watch = () => {
      if (except.contains(document.elementFromPoint(x, y))) {
        requestAnimationFrame(() => cover.isConnected && watch());
      } else {
        cover.style.pointerEvents = 'auto';
      }
    };
    requestAnimationFrame(watch);
  }
}
