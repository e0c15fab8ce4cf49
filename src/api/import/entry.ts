import type { Mapping } from './columns';
import { FIELDS, isNumberField, type Field } from './fields';
import type { Kind } from './kinds';
import { cellsOf, type Line } from './lines';
import type { Source } from './sources';

/**
 * Follows a workbook's number that has three decimals, such as 2.375, whose point could pass for
 * grouping. `trim` takes it off, so the cell is unchanged when it is read as text.
 */
export const EXACT = '\ufeff';
const THREE_EXACT_DECIMALS = new RegExp(`(\\.\\d{3})${EXACT}$`);

/** What the owner has changed about one row in the preview. */
export interface Mend {
  cells?: Partial<Record<Field, string>>;
  /** It only looks like a total, a heading or a duplicate. */
  keep?: boolean;
}

/** Where the cells of one file are. */
export interface Layout {
  kind: Kind;
  source: Source;
  headings: readonly string[];
  mapping: Mapping;
  mends: Readonly<Record<number, Mend>>;
}

/** A line, with its cells by field. */
export interface Entry {
  row: number;
  cells: string[];
  mend: Mend | undefined;
  /** The field's cells that hold anything. */
  texts: (field: Field) => string[];
  text: (field: Field) => string;
}

export function openLine(line: Line, { mapping, mends }: Pick<Layout, 'mapping' | 'mends'>): Entry {
  const cells = cellsOf(line);
  const mend: Mend | undefined = mends[line.row];
  const texts = (field: Field) => {
    const typed = mend?.cells?.[field];
    const found: string[] = [];
    for (const cell of typed === undefined ? mapping[field].map(at => cells[at] ?? '') : [typed]) {
      const exact = cell.endsWith(EXACT) && isNumberField(field);
      const text = (
        exact ? cell.replace(THREE_EXACT_DECIMALS, (_, part) => `${part}0`) : cell
      ).trim();
      if (text) {
        found.push(text);
      }
    }
    return found;
  };
  const text = (field: Field) => {
    if (!mend && mapping[field].length === 0) {
      return '';
    }
    const { join } = FIELDS[field];
    return join ? texts(field).join(join) : (texts(field)[0] ?? '');
  };
  return { row: line.row, cells, mend, texts, text };
}
