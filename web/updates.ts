import { holdsBooks } from '../src/api/database/connect.web';

// Fetching the whole app waits until the first screen is up.
const START_AFTER_MS = 3000;
const QUIET_MS = 5000;
const LOOK_FOR_UPDATE_MS = 60 * 60 * 1000;

/** On Home with nothing open, running or lately touched, where a reload loses nothing. */
function isQuiet(touchedAt: number): boolean {
  const busy = document.querySelector('[role=dialog], [role=progressbar], [role=status]');
  return (
    holdsBooks() && location.pathname === '/' && !busy && performance.now() - touchedAt > QUIET_MS
  );
}

async function register(): Promise<void> {
  await navigator.serviceWorker.register('/sw.js');
  const registration = await navigator.serviceWorker.ready;
  let touchedAt = 0;
  for (const type of ['pointerdown', 'keydown']) {
    addEventListener(type, () => (touchedAt = performance.now()), { capture: true });
  }
  const lookForUpdate = () => registration.update().catch(() => {});
  setInterval(lookForUpdate, LOOK_FOR_UPDATE_MS);
  document.addEventListener('visibilitychange', lookForUpdate);

  // Until then the old worker goes on serving the files of the build that this tab runs.
  const timer = setInterval(() => {
    if (registration.waiting && navigator.serviceWorker.controller && isQuiet(touchedAt)) {
      clearInterval(timer);
      navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
      registration.waiting.postMessage({ type: 'SKIP_WAITING' });
    }
  }, 1000);
}

/** Keeps the whole app in the browser, and swaps in a new build between sales. */
export function keepOffline(): void {
  // Without a service worker the app still runs while its server does.
  setTimeout(() => register().catch(() => {}), START_AFTER_MS);
}
