import { expect, type App } from './app';

/** Buys Pro from the test store, from any screen of a shop that is set up. Ends on Home. */
export async function buyPro(app: App) {
  await app.page.goto('/pro');
  await app.tap('Buy');
  await expect(app.button('Reports')).toBeVisible();
  // Loading Home again clears the thank-you message, which could cover a key.
  await app.home();
}
