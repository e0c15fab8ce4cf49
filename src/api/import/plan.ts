import type { Db } from '../database/tables';
import { stage, type Job } from '../job';
import { readPlan } from '../pro/limits';
import { customers } from './customers';
import { delivery } from './delivery';
import { keysOf, type Values } from './fields';
import { items } from './items';
import type { KindName } from './kinds';
import type { Known } from './match';
import { inTurn } from './pace';
import type { Reading } from './readRows';
import { sameKey, type ImportRow } from './row';
import { readKnown, type Action, type ImportChoices, type Findings } from './step';
import type { Step, Target } from './step';
import { fitNotes, withWholeName } from './text';

export const TARGETS: Record<KindName, Target> = { items, delivery, customers };

export type Counts = Record<Action, number>;

export interface ImportPlan extends Findings {
  steps: Step[];
  /** The steps that have problems or a question. */
  toCheck: Step[];
  counts: Counts;
  /** All that a row could stand for. */
  known: readonly Known[];
}

/** The books keep one spelling of these, whatever a file has. */
const NAMED: readonly (keyof Values)[] = ['category', 'supplier', 'product'];
const NONE: readonly string[] = [];

function problemsOf(row: ImportRow, updating: boolean): readonly string[] {
  const messages = row.problems.flatMap(({ general, message, onUpdate = message }) =>
    general ? [] : ((updating ? onUpdate : message) ?? []),
  );
  return messages.length > 0 ? messages : NONE;
}

function differences({ given, wholeName }: ImportRow, existing: Known): Values {
  const wanted = { ...given };
  if (wholeName) {
    // The owner's own notes are never cut to make room.
    const notes = withWholeName(given.notes ?? existing.notes ?? '', wholeName);
    Object.assign(wanted, fitNotes(notes) === notes && { notes });
  }
  const differs = (field: keyof Values) =>
    NAMED.includes(field)
      ? sameKey(String(wanted[field])) !== sameKey(String(existing[field] ?? ''))
      : wanted[field] !== existing[field];
  return Object.fromEntries(
    keysOf(wanted)
      .filter(differs)
      .map(field => [field, wanted[field]]),
  );
}

/** Decides each row against the books as they are. The preview and the import both use it. */
export async function planImport(
  db: Db,
  now: number,
  { kind, rows, source }: Pick<Reading, 'kind' | 'rows' | 'source'>,
  choices: ImportChoices,
  job: Job,
  seen: readonly Known[] = [],
): Promise<ImportPlan> {
  const target = TARGETS[kind.name];
  const known = await readKnown(db, target, seen, job);
  const { found, doubts } = await target.match(rows, known, choices.answers, stage(job, 0.2, 0.7));

  const decide = (row: ImportRow): Step => {
    const [existing, doubt] = [found.get(row), doubts.get(row)];
    const step = (action: Action, values: Values, problems: readonly string[]): Step => ({
      row,
      action,
      existing,
      doubt,
      values,
      problems,
    });
    if (choices.answers[row.row] === 'leaveOut') {
      return step('leftOut', {}, NONE);
    }
    if (row.leftOut || !existing) {
      return step(
        row.leftOut ? 'leftOut' : doubt ? 'ask' : 'add',
        row.given,
        problemsOf(row, false),
      );
    }
    if (kind.name === 'delivery') {
      return step('receive', row.given, problemsOf(row, true));
    }
    return choices.existing === 'update'
      ? step('update', differences(row, existing), problemsOf(row, true))
      : step('skip', {}, NONE);
  };
  const steps: Step[] = [];
  await inTurn(rows, stage(job, 0.7, 0.9), row => steps.push(decide(row)));
  const findings = await target.refine(db, steps, known, {
    ...choices,
    exact: source.own === true,
  });

  let room = kind.name === 'customers' ? Infinity : (await readPlan(db, now)).itemsLeft;
  const counts: Counts = {
    add: 0,
    update: 0,
    receive: 0,
    unchanged: 0,
    skip: 0,
    ask: 0,
    overLimit: 0,
    leftOut: 0,
  };
  for (const step of steps) {
    if (step.action === 'update' && keysOf(step.values).length === 0) {
      step.action = 'unchanged';
    } else if (step.action === 'add' && !step.values.archived && room-- <= 0) {
      step.action = 'overLimit';
    }
    counts[step.action] += 1;
  }
  const toCheck = steps.filter(step => step.problems.length > 0 || step.action === 'ask');
  return { ...findings, steps, toCheck, counts, known };
}

/** Answers every open question at once. `same` settles only the rows that have a likely match. */
export function answerAll(
  { steps }: ImportPlan,
  choices: ImportChoices,
  answer: 'same' | 'new' | 'leaveOut',
): ImportChoices {
  const answers = { ...choices.answers };
  for (const { row, action, doubt } of steps) {
    const one = answer === 'same' ? doubt?.likely?.id : answer;
    if (action === 'ask' && one !== undefined) {
      answers[row.row] = one;
    }
  }
  return { ...choices, answers };
}
