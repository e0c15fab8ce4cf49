import { write, type Books } from '../books';
import { flag, type Db } from '../database/tables';
import { offerAlerts } from '../item/alerts';
import { columnsOf } from '../item/item';
import { changeItems, insertItems } from '../item/storeItems';
import { LimitReached } from '../pro/limits';
import { Refusal } from '../refusal';
import { MAX_FIGURE } from '../value/units';
import { advance, stage, type Job } from '../job';
import { inSlices } from './pace';
import { planImport, type Counts, type ImportChoices, type Step } from './plan';
import type { ItemFile } from './readItems';

async function carryOut(tx: Db, steps: readonly Step[], now: number): Promise<void> {
  const changes = steps.flatMap(({ fields, existing }) =>
    fields && existing ? { item: existing, columns: columnsOf(fields) } : [],
  );
  const added = steps.flatMap(({ fields, existing, row: { archived, uuid } }) =>
    fields && !existing
      ? { ...columnsOf(fields), archived: flag(archived), ...(uuid && { uuid }) }
      : [],
  );
  if (changes.length > 0) {
    await changeItems(tx, changes, now);
  }
  for (const items of [added.filter(item => item.uuid), added.filter(item => !item.uuid)]) {
    if (items.length > 0) {
      await insertItems(tx, items, now);
    }
  }
}

/** Each item has its own limit, but a file can hold enough of them to pass any. */
async function checkInventoryValue(tx: Db): Promise<void> {
  const { value } = await tx.selectFrom('stockTotal').select('value').executeTakeFirstOrThrow();
  if (value > MAX_FIGURE) {
    throw new Refusal(
      'This stock is worth too much to add up. Check the quantity and cost columns.',
    );
  }
}

/**
 * Imports in one transaction, deciding each row again inside it. Past the free limit it throws
 * LimitReached, unless `onlyWhatFits`. An item that comes in low raises no alert.
 */
export async function importItems(
  books: Books,
  { rows, hold }: ItemFile,
  { onlyWhatFits = false, ...choices }: ImportChoices & { onlyWhatFits?: boolean },
  job: Job = {},
): Promise<Counts> {
  if (hold) {
    throw new Refusal(hold.message);
  }
  const { counts, written } = await write(books, async tx => {
    const now = books.now();
    const plan = await planImport(tx, now, rows, choices, stage(job, 0, 0.2));
    if (plan.counts.overLimit > 0 && !onlyWhatFits) {
      throw new LimitReached('items');
    }
    const steps = plan.steps.filter(({ action }) => action === 'add' || action === 'update');
    await inSlices(steps, stage(job, 0.2, 1), slice => carryOut(tx, slice, now));
    await checkInventoryValue(tx);
    advance(job, 1);
    return { counts: plan.counts, written: steps };
  });
  if (written.some(({ fields }) => fields?.tracked && fields.lowStockThreshold > 0)) {
    offerAlerts(books);
  }
  return counts;
}
