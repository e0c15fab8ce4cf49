import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** What axe finds serious in what is showing. */
export async function axeFaults(page: Page, only?: string[]): Promise<string[]> {
  // The invoice's page runs no scripts, so invoicePages.spec.ts checks it on its own.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], iframes: false, ...(only && { runOnly: only }) })
    .setLegacyMode()
    .exclude('iframe')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}\n${nodes[0].failureSummary}`);
}
