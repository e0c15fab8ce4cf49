import type { Job } from '../job';
import { openLine, type Layout } from './entry';
import { isNumberField, type NumberField } from './fields';
import type { Line } from './lines';
import { readNumber, type Mark } from './numbers';
import { inTurn } from './pace';

export type ColumnMarks = Partial<Record<NumberField, Mark>>;

/** A column whose numbers, such as 1,250, could be read two ways. */
export interface NumberQuestion {
  field: NumberField;
  row: number;
  text: string;
  /** What the cell means under each decimal mark, written with a point and no grouping. */
  readings: { value: Mark; label: string }[];
  answer: Mark | null;
}

interface Survey {
  field: NumberField;
  proven: Set<Mark>;
  doubt: { row: number; text: string } | null;
}

function readingsOf(text: string, field: NumberField): NumberQuestion['readings'] {
  return (['.', ','] as const).map(value => {
    const { whole = '', fraction = '' } = readNumber(text, field, value)?.decimal ?? {};
    return { value, label: whole + (fraction && `.${fraction}`) };
  });
}

const only = (marks: Set<Mark>) => (marks.size === 1 ? [...marks][0] : undefined);

/**
 * Finds each column's decimal mark: from its own cells, else from the other number columns when
 * they all agree, else from the owner. `ungrouped` is the mark of a file that never groups digits.
 */
export async function settleMarks(
  lines: readonly Line[],
  layout: Layout,
  { answers, ungrouped }: { answers: ColumnMarks; ungrouped: Mark | null },
  job: Job,
): Promise<{ marks: ColumnMarks; questions: NumberQuestion[] }> {
  const surveys = layout.kind.fields
    .filter(isNumberField)
    .map((field): Survey => ({ field, proven: new Set(), doubt: null }));
  await inTurn(lines, job, line => {
    const entry = openLine(line, layout);
    for (const survey of surveys) {
      for (const text of entry.texts(survey.field)) {
        const cell = /^\d*$/.test(text) ? null : readNumber(text, survey.field, '.');
        if (cell?.proves) {
          survey.proven.add(cell.proves);
        } else if (cell?.decimal.ambiguous) {
          survey.doubt ??= { row: line.row, text };
        }
      }
    }
  });

  const inFile = new Set([...surveys.flatMap(s => [...s.proven]), ...Object.values(answers)]);
  const marks: ColumnMarks = {};
  const questions: NumberQuestion[] = [];
  for (const { field, proven, doubt } of surveys) {
    if (!doubt) {
      continue;
    }
    const byDialect = inFile.size === 0 && ungrouped && doubt.text.includes(ungrouped);
    const settled = byDialect ? ungrouped : only(proven.size > 0 ? proven : inFile);
    marks[field] = answers[field] ?? settled;
    if (answers[field] || !settled) {
      const readings = readingsOf(doubt.text, field);
      questions.push({ field, ...doubt, readings, answer: answers[field] ?? null });
    }
  }
  return { marks, questions };
}
