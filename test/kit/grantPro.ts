import type { Books } from '../../src/api/books';

/** For tests and tools, which have no store to buy from. */
export async function grantPro({ db }: Books): Promise<void> {
  await db
    .replaceInto('entitlement')
    .values({ id: 1, isPro: 1, expiresAt: Date.UTC(2200, 0), autoRenew: 0, checkedAt: 0 })
    .execute();
}
