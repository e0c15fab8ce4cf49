import type { Db } from '../database/tables';
import { fieldsOf, type Item, type ItemFields } from '../item/item';
import { readPlan } from '../pro/limits';
import { barcodeKey } from '../value/barcode';
import { stage, type Job } from '../job';
import { matchItems, readAllItems } from './matchItems';
import { inTurn } from './pace';
import { leaveOut, stockValueProblem, type ImportRow } from './row';
import { fitNotes, withWholeName } from './text';

export interface ImportChoices {
  /** What happens to a row that matches an item in the books. */
  existing: 'skip' | 'update';
  /** Whether an update also sets the quantity, and whether stock is tracked. */
  updateStock: boolean;
}

export const DEFAULT_CHOICES: ImportChoices = { existing: 'skip', updateStock: false };

export type Action = 'add' | 'update' | 'unchanged' | 'skip' | 'overLimit' | 'leftOut';
export type Counts = Record<Action, number>;

/** What the import does with one row. */
export interface Step {
  row: ImportRow;
  action: Action;
  /** The item as it will be afterwards. Null if the row is left out. */
  fields: ItemFields | null;
  existing?: Item;
  problems: string[];
}

export interface ImportPlan {
  steps: Step[];
  /** The steps that have problems. */
  toCheck: Step[];
  counts: Counts;
}

type Holders = Map<string | null, Item>;

const messagesOf = (row: ImportRow) => row.problems.map(problem => problem.message);
const withoutZeros = (code: string) => code.replace(/^0+/, '');

function leftOut(row: ImportRow, reason?: string): Step {
  const problems = messagesOf(reason ? leaveOut(row, reason) : row);
  return { row, action: 'leftOut', fields: null, problems };
}

function planUpdate(row: ImportRow, existing: Item, stock: boolean, holders: Holders): Step {
  const before = fieldsOf(existing);
  const { quantity, tracked, ...details } = row.given;
  const fields = { ...before, ...details };
  const problems = row.problems.flatMap(({ message, onUpdate = message }) => onUpdate ?? []);

  if (stock) {
    fields.tracked = tracked ?? (before.tracked || Boolean(quantity));
    fields.quantity = fields.tracked ? (quantity ?? before.quantity) : 0;
  }
  // A spreadsheet drops the leading zeros of a code, which is no reason to change it.
  for (const code of ['sku', 'barcode'] as const) {
    fields[code] = fields[code] === withoutZeros(before[code]) ? before[code] : fields[code];
  }
  const holder = holders.get(barcodeKey(fields.barcode));
  if (holder && holder !== existing) {
    problems.push(
      `Barcode ${fields.barcode} is already used by ${holder.name}, so it is not used.`,
    );
    fields.barcode = before.barcode;
  }
  // The owner's own notes are never cut to make room.
  const notes = withWholeName(fields.notes, row.wholeName);
  fields.notes = fitNotes(notes) === notes ? notes : fields.notes;

  const refused = stockValueProblem(fields);
  if (refused) {
    return leftOut(row, refused);
  }
  const changed = (Object.keys(before) as (keyof ItemFields)[]).some(k => fields[k] !== before[k]);
  return { row, action: changed ? 'update' : 'unchanged', fields, existing, problems };
}

/** Decides each row against the books as they are. The preview and the import both use it. */
export async function planImport(
  db: Db,
  now: number,
  rows: readonly ImportRow[],
  choices: ImportChoices,
  job: Job,
): Promise<ImportPlan> {
  let room = (await readPlan(db, now)).itemsLeft;
  const items = await readAllItems(db, job);
  const matches = await matchItems(rows, items, stage(job, 0.2, 0.7));
  const holders: Holders = new Map();
  items.forEach(item => item.barcodeKey !== null && holders.set(item.barcodeKey, item));

  const decide = (row: ImportRow): Step => {
    const existing = matches.get(row);
    if (!row.item) {
      return leftOut(row);
    }
    if (existing) {
      return choices.existing === 'update'
        ? planUpdate(row, existing, choices.updateStock, holders)
        : { row, action: 'skip', fields: fieldsOf(existing), existing, problems: [] };
    }
    const holder = holders.get(barcodeKey(row.item.barcode));
    if (holder) {
      return leftOut(row, `its barcode is already used by ${holder.name}.`);
    }
    const action = row.archived || room-- > 0 ? 'add' : 'overLimit';
    return { row, action, fields: row.item, problems: messagesOf(row) };
  };

  const steps: Step[] = [];
  const counts = { add: 0, update: 0, unchanged: 0, skip: 0, overLimit: 0, leftOut: 0 };
  await inTurn(rows, stage(job, 0.7, 1), row => {
    const step = decide(row);
    steps.push(step);
    counts[step.action] += 1;
  });
  return { steps, toCheck: steps.filter(step => step.problems.length > 0), counts };
}
