import { today, type Books } from '../books';
import type { OutboxFile } from '../device/fileTypes';
import { requirePlan } from '../pro/limits';
import { check } from '../refusal';
import { readSettings } from '../business/settings';
import { ALL_DAYS, inOrder, type Day, type DayRange } from '../value/day';
import { sum } from '../value/exact';
import { dayRule } from '../value/rules';
import { CSV_TYPE, writeCsv } from '../csv/writeCsv';
import { advance, type Job } from '../job';
import type { Dataset } from './dataset';
import { customers, expenses, items } from './listDatasets';
import { saleLines, sales } from './saleDatasets';

export const DATASETS = { items, sales, saleLines, expenses, customers };

export type DatasetName = keyof typeof DATASETS;

export interface ExportRequest {
  datasets: readonly DatasetName[];
  range: DayRange;
}

function fileNameOf({ file, dated }: Dataset, { from, to }: DayRange, now: Day): string {
  if (!dated || (from === ALL_DAYS.from && to === ALL_DAYS.to)) {
    return `${file}-${dated ? 'all-' : ''}${now}.csv`;
  }
  return from === to ? `${file}-${to}.csv` : `${file}-${from}-to-${to}.csv`;
}

/**
 * Writes one CSV file for each dataset, and shares them once all are whole. Resolves with the
 * number of rows, or null if the owner closed the share sheet.
 */
export async function exportData(
  books: Books,
  request: ExportRequest,
  job: Job = {},
): Promise<number | null> {
  const { files } = books.device;
  const { from, to } = request.range;
  const range = inOrder({ from: check(dayRule, from), to: check(dayRule, to) });
  const datasets = request.datasets.map(name => DATASETS[name]);
  const written: OutboxFile[] = [];
  let done = 0;
  try {
    // One transaction, so that the files agree with each other whatever is saved meanwhile.
    await books.db.transaction().execute(async db => {
      await requirePlan(db, books.now(), { limit: 'export' });
      const scope = { db, range, currency: (await readSettings(db)).currency };
      const total = sum(await Promise.all(datasets.map(dataset => dataset.count(scope))));
      for (const dataset of datasets) {
        const name = fileNameOf(dataset, range, today(books));
        const file = await writeCsv({ ...books, db }, name, async addRows => {
          await addRows([dataset.headers]);
          await dataset.read(scope, async rows => {
            await addRows(rows);
            done += rows.length;
            advance(job, done / Math.max(total, 1));
          });
        });
        written.push(file);
      }
    });
    advance(job, 1);
  } catch (error) {
    await Promise.all(written.map(file => files.discard(file).catch(() => {})));
    throw error;
  }
  return (await files.share(written, CSV_TYPE)) ? done : null;
}
