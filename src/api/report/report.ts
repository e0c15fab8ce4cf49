import { read, type Books } from '../books';
import type { Page } from '../database/page';
import type { Db } from '../database/tables';
import { requirePlan } from '../pro/limits';
import { Refusal } from '../refusal';
import { inOrder, type Day, type DayRange } from '../value/day';
import { CALENDAR, OUTSIDE_CALENDAR } from '../value/typedDay';
import {
  readDayPage,
  readItemPage,
  type DayRow,
  type ItemCursor,
  type ItemSales,
} from './breakdown';
import { profitAndLoss, type ProfitAndLoss } from './profit';
import { readTrend, type Trend } from './trend';

// What the Reports screen reads. Each throws LimitReached for a range that the plan does not cover.

export interface Report {
  range: DayRange;
  statement: ProfitAndLoss;
  trend: Trend;
}

async function reportable(books: Books, range: DayRange): Promise<Db> {
  await requirePlan(books.db, books.now(), { limit: 'reports', range });
  return books.db;
}

export async function getReport(books: Books, anyWay: DayRange): Promise<Report> {
  const range = inOrder(anyWay);
  await reportable(books, range);
  // The trend has a bucket for every month, so its length needs a bound.
  if (range.from < CALENDAR.from || range.to > CALENDAR.to) {
    throw new Refusal(OUTSIDE_CALENDAR);
  }
  return read(books, async db => ({
    range,
    statement: await profitAndLoss({ db }, range),
    trend: await readTrend(db, range),
  }));
}

export async function salesByItem(
  books: Books,
  range: DayRange,
  cursor: ItemCursor | null = null,
): Promise<Page<ItemSales, ItemCursor>> {
  return readItemPage(await reportable(books, range), range, cursor);
}

export async function salesByDay(
  books: Books,
  range: DayRange,
  cursor: Day | null = null,
): Promise<Page<DayRow, Day>> {
  return readDayPage(await reportable(books, range), range, cursor);
}
