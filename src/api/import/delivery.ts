import { addToDraft } from '../stock/openDraft';
import { costFor, MAX_TOTAL, type Money } from '../value/units';
import type { Values } from './fields';
import { ITEM_MATCHING, items, keepBarcodesApart } from './items';
import { matchRows } from './match';
import { sameBarcode, sameKey, type ImportRow } from './row';
import { dropStep, warn, type Step, type Target } from './step';
import { storeSteps } from './storeSteps';

/** Lines with the same name and codes are the same goods, as when some of them come free. */
const goodsOf = ({ given }: ImportRow) =>
  [sameKey(given.name), sameKey(given.sku), sameBarcode(given.barcode)].join('\n');

/** Null if the line has no cost. */
export function lineTotalOf({ quantity = 0, unitCost = null, total }: Values): Money | null {
  return total ?? (unitCost === null ? null : costFor(quantity, unitCost));
}

function refineLine(step: Step): void {
  const { existing, values } = step;
  const { quantity = 0, unitCost = null, total } = values;
  const product = costFor(quantity, unitCost);
  if (quantity <= 0) {
    return dropStep(step, quantity < 0 ? 'its quantity is negative.' : 'it has no quantity.');
  }
  if (existing?.tracked === false) {
    return dropStep(step, `the stock of ${existing.name} isn't tracked.`);
  }
  if (step.action === 'add' && !values.name) {
    return dropStep(step, 'no item has its code, and it has no name to make one with.');
  }
  if (total === undefined && product > MAX_TOTAL) {
    return dropStep(step, 'quantity times cost is too large.');
  }
  if (total === undefined && unitCost === null) {
    warn(step, 'It has no cost. Check that in the delivery.');
  } else if (total !== undefined && unitCost !== null && Math.abs(total - product) > 1) {
    warn(step, 'Its total is not its quantity times its cost. The total is used.');
  }
  if (existing?.archived) {
    warn(step, 'This item is archived, so its stock is left out of inventory value.');
  }
}

/** A supplier's sheet fills the open delivery. Stock moves when the owner saves that. */
export const delivery: Target = {
  readPage: items.readPage,

  async match(rows, known, answers, job) {
    // One row stands for its goods, without the figures, which say nothing of what it is.
    const standIns = new Map<string, ImportRow>();
    const standInFor = (row: ImportRow) => {
      const { name, sku, barcode, product } = row.given;
      const standIn = standIns.get(goodsOf(row)) ?? {
        ...row,
        given: { name, sku, barcode, product },
      };
      standIns.set(goodsOf(row), standIn);
      return standIn;
    };
    const lines = new Map(rows.filter(row => !row.leftOut).map(row => [row, standInFor(row)]));
    const { found, doubts } = await matchRows(
      [...standIns.values()],
      known,
      ITEM_MATCHING,
      {},
      job,
    );
    const byId = new Map(known.map(item => [item.id, item]));
    lines.forEach((standIn, row) => {
      const answer = answers[row.row];
      const chosen = typeof answer === 'number' ? byId.get(answer) : undefined;
      const [item, doubt] = [chosen ?? found.get(standIn), doubts.get(standIn)];
      if (answer !== 'new') {
        item ? found.set(row, item) : doubt && doubts.set(row, doubt);
      }
    });
    return { found, doubts };
  },

  async refine(_, steps, known) {
    const added = new Map<string, Step>();
    const barcodes = new Set<string>();
    for (const step of steps.filter(({ action }) => action !== 'leftOut')) {
      refineLine(step);
      if (step.action === 'add' && added.has(goodsOf(step.row))) {
        step.action = 'receive';
      } else if (step.action === 'add') {
        added.set(goodsOf(step.row), step);
        const { name, sku, barcode, unit, salePrice } = step.values;
        const repeated = barcodes.size === barcodes.add(sameBarcode(barcode)).size && barcode;
        // Its stock and cost come with the delivery.
        step.values = { name, sku, barcode: repeated ? undefined : barcode, unit, salePrice };
        if (repeated) {
          warn(step, `Barcode ${barcode} is on an earlier row too, so it is not used.`);
        }
        if (salePrice === undefined) {
          warn(step, 'It is a new item, and has no sale price yet.');
        }
      }
    }
    keepBarcodesApart(steps, known);
    const lines = steps.filter(({ action }) => action !== 'leftOut');
    return { total: lines.reduce((total, { row }) => total + (lineTotalOf(row.given) ?? 0), 0) };
  },

  async carryOut(tx, steps, choices, now, job) {
    const adds = steps.filter(step => step.action === 'add');
    const made = await storeSteps(tx, adds, choices, now, job);
    const ids = new Map(adds.map(step => [goodsOf(step.row), made.get(step)]));
    const lines = steps.flatMap(({ row, existing }) => {
      const { quantity, unitCost = null, total = null } = row.given;
      // A second line of a new item goes with the first, which the free plan may have no room for.
      const itemId = existing?.id ?? ids.get(goodsOf(row));
      return itemId ? { itemId, quantity, total, cost: total === null ? unitCost : null } : [];
    });
    await addToDraft(tx, 'delivery', lines);
  },
};
