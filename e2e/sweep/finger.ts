import type { CDPSession, Page } from '@playwright/test';
import { setTimeout as pause } from 'node:timers/promises';
import type { Scene } from './probe';

/** In place of a control's name: type into the blank fields. */
export const FILL = '(fill the blanks)';

export type Finger = Awaited<ReturnType<typeof takeFinger>>;

/** Taps with times of its own, so that a busy machine cannot stretch a double tap into two. */
export async function takeFinger(page: Page) {
  const session: CDPSession = await page.context().newCDPSession(page);
  let clock = 0;
  const click = (spot: { x: number; y: number }, at: number) =>
    Promise.all(
      (['mousePressed', 'mouseReleased'] as const).map(type =>
        session.send('Input.dispatchMouseEvent', {
          type,
          ...spot,
          button: 'left',
          clickCount: 1,
          timestamp: at / 1000,
        }),
      ),
    );
  const settle = () => page.evaluate(() => window.probe.settle());

  /** Twice if there is a gap. Null if the control is not there to be tapped. */
  async function tap(name: string, gap?: number): Promise<Scene | null> {
    if (name === FILL) {
      await page.evaluate(() => window.probe.fill());
      return settle();
    }
    const spot = await page.evaluate(each => window.probe.aim(each), name);
    if (!spot) {
      return null;
    }
    // Each step is a deliberate tap, a second after the one before.
    const at = (clock = Math.max(Date.now(), clock + 1000));
    await Promise.all([click(spot, at), gap && pause(gap).then(() => click(spot, at + gap))]);
    return settle();
  }

  /** Loads the books afresh, and taps along a trail. Null if it no longer leads anywhere. */
  async function follow(address: string, trail: readonly string[]): Promise<Scene | null> {
    await page.goto(address, { waitUntil: 'domcontentloaded' });
    let scene: Scene | null = await settle();
    await page.evaluate(() => window.probe.holdBooks());
    clock = 0;
    for (const name of trail) {
      scene = scene && (await tap(name));
    }
    return scene;
  }

  return { tap, follow, settle, readBooks: () => page.evaluate(() => window.probe.readBooks()) };
}
