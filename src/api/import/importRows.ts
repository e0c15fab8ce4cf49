import { write, type Books } from '../books';
import { offerAlerts } from '../item/alerts';
import { advance, stage, type Job } from '../job';
import { LimitReached } from '../pro/limits';
import { Refusal } from '../refusal';
import type { Known } from './match';
import { planImport, TARGETS, type Counts } from './plan';
import type { Reading } from './readRows';
import { DEFAULT_CHOICES, type Action, type ImportChoices } from './step';

const WRITING: readonly Action[] = ['add', 'update', 'receive'];

interface Options extends Partial<ImportChoices> {
  onlyWhatFits?: boolean;
  /** What the preview knew of the books. It saves memory, and is never trusted. */
  seen?: readonly Known[];
}

/**
 * Imports in one transaction, deciding each row again inside it. Past the free limit it throws
 * LimitReached, unless `onlyWhatFits`. An item that comes in low raises no alert.
 */
export async function importRows(
  books: Books,
  reading: Reading,
  { onlyWhatFits = false, seen, ...chosen }: Options = {},
  job: Job = {},
): Promise<Counts> {
  if (reading.hold) {
    throw new Refusal(reading.hold.message);
  }
  const choices = { ...DEFAULT_CHOICES, ...chosen };
  const { counts, watched } = await write(books, async tx => {
    const now = books.now();
    const plan = await planImport(tx, now, reading, choices, stage(job, 0, 0.2), seen);
    const open = plan.steps.find(step => step.action === 'ask');
    if (open) {
      throw new Refusal(`Row ${open.row.row} may be one that you have. Say whether it is.`);
    }
    if (plan.counts.overLimit > 0 && !onlyWhatFits) {
      throw new LimitReached('items');
    }
    const steps = plan.steps.filter(step => WRITING.includes(step.action));
    await TARGETS[reading.kind.name].carryOut(tx, steps, choices, now, stage(job, 0.2, 1));
    advance(job, 1);
    return { counts: plan.counts, watched: steps.some(step => step.values.lowStockThreshold) };
  });
  if (watched) {
    offerAlerts(books);
  }
  return counts;
}
