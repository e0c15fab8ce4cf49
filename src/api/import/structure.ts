import { MAX_NAME } from '../value/rules';
import { openLine, type Entry } from './entry';
import { isNumberField, type Field } from './fields';
import { filledCount, isFilled, type Line } from './lines';
import { readRow, type Conventions } from './readRow';
import { leaveOut, quote, sameKey, type ImportRow } from './row';
import { TYPED_SHEET } from './sources';
import { cut, plainText } from './text';

// What each line of a sheet is: a row to import, a later variant, a heading, a total or a note.

const TOTAL = /^(grand |sub-? ?)?(totals?|totale|totaal|summe|gesamt|итого|合計|合计):?$/i;
/** A line that someone drew across the page. */
const RULE = /^[-=_*`~#]{3,}$/;
const OWN_CELLS: readonly Field[] = ['variant', 'sku', 'barcode', 'quantity', 'salePrice'];

const firstCell = (entry: Entry) => entry.cells.find(isFilled)?.trim() ?? '';
const looksLikeHeading = (text: string) =>
  text.endsWith(':') || (text === text.toUpperCase() && text !== text.toLowerCase());

function nameOf({ text }: Entry): string {
  const person = `${text('firstName')} ${text('lastName')}`.trim();
  // In French, "Nom" beside "Prénom" is the surname.
  const whole = text('firstName') && !text('lastName') && !text('name').includes(person);
  return plainText(
    (whole ? `${person} ${text('name')}` : text('name')) || person || text('company'),
  );
}

/** Makes a judge of the lines of a typed sheet, in order, which knows its sections and totals. */
function outliner(file: Conventions, lines: readonly Line[]) {
  const { kind, mapping, source } = file;
  const hasFigures = kind.fields.some(field => isNumberField(field) && mapping[field].length > 0);
  // With no name it can be no item, whatever stands in the columns that are not read.
  const standsAlone = (entry: Entry) =>
    filledCount(entry.cells) === 1 ||
    (!nameOf(entry) &&
      kind.fields.filter(field => field !== 'notes' && entry.text(field)).length < 2);
  const isLone = (line?: Line) => line !== undefined && standsAlone(openLine(line, file));
  let lastFull = lines.length - 1;
  while (isLone(lines[lastFull])) {
    lastFull -= 1;
  }
  let section = '';
  let closed = false;

  function reasonFor(entry: Entry, at: number): string | undefined {
    const [name, first] = [nameOf(entry), firstCell(entry)];
    const label = name || first;
    const hasCode = [entry.text('sku'), entry.text('barcode')].some(code => code && code !== label);
    const ofSection = section ? sameKey(label).replace(sameKey(section), '').trim() : label;
    if (!hasCode && TOTAL.test(ofSection)) {
      closed = true;
      return 'it is a total.';
    }
    if (!standsAlone(entry) || !hasFigures || lastFull < 0 || RULE.test(first)) {
      closed = false;
      return undefined;
    }
    // A name alone may be an item that has no figures yet, so something must set a heading apart.
    const afterGap = at > 0 && lines[at - 1].row < entry.row - 1;
    if (at > lastFull) {
      closed ||= kind.name === 'items' && (afterGap || section !== '');
      return closed ? 'it is a note under the list.' : undefined;
    }
    const leads = !isLone(lines[at + 1]) && (at === 0 || afterGap || section !== '');
    if (
      kind.name !== 'items' ||
      !(name ? leads || looksLikeHeading(first) : /\p{L}/u.test(first))
    ) {
      return undefined;
    }
    section = cut(plainText(first).replace(/\s*:$/, ''), MAX_NAME);
    return `it is a heading, so the items under it are in ${quote(section)}.`;
  }

  return (entry: Entry, at: number) => ({
    reason: source === TYPED_SHEET && !entry.mend?.keep ? reasonFor(entry, at) : undefined,
    section,
  });
}

/** Makes a reader for the lines of one file, in order. It gives null for a line that says nothing. */
export function lineReader(
  file: Conventions,
  lines: readonly Line[],
  wideIsUsual: boolean,
): (entry: Entry, at: number) => ImportRow | null {
  const { kind, headings, mapping, source } = file;
  const outline = outliner(file, lines);
  /** The first line of each product, by its handle or, for a parent, its name. */
  const products = new Map<string, Line>();
  let previous: Line | undefined;

  return (entry, at) => {
    const { cells, text } = entry;
    const typed = nameOf(entry);
    const handle = text('handle');
    const isParent = source.parent?.test(text('rowType'));
    if (typed && (handle || isParent)) {
      products.set(handle || typed, lines[at]);
    }
    const repeatsHeadings =
      headings.length > 1 && headings.every((heading, i) => heading === (cells[i]?.trim() ?? ''));
    const isExtra = !typed && mapping.handle.length > 0 && !OWN_CELLS.some(text);
    // An extra image or component has a row of its own, and so does a parent.
    if (repeatsHeadings || (isParent ? !text('quantity') : isExtra)) {
      return null;
    }
    // Later variants leave the name to the first, and a variation is called "Parent - Variant".
    const parentName = source.parent ? typed.slice(0, Math.max(0, typed.lastIndexOf(' - '))) : '';
    const firstLine = typed
      ? products.get(parentName)
      : (products.get(handle) ?? (!handle && text('variant') ? previous : undefined));
    const first = firstLine && openLine(firstLine, file);
    const row = readRow(entry, typed || (first ? nameOf(first) : ''), file, first);
    if (typed && first) {
      row.given.product = cut(parentName, MAX_NAME);
      row.given.variant = cut(typed.slice(parentName.length + 3), MAX_NAME);
    }
    if (typed) {
      previous = lines[at];
    }

    const { reason, section } = outline(entry, at);
    if (reason) {
      return leaveOut(
        { ...row, given: { name: cut(typed || firstCell(entry), MAX_NAME) } },
        reason,
        true,
      );
    }
    if (section) {
      row.given.category ??= section;
    }
    if (isParent) {
      return leaveOut(row, 'it only groups its variations, and its stock is not shared out.');
    }
    if (filledCount(cells.slice(headings.length)) > 0 && !entry.mend?.keep) {
      const advice = 'A cell may need quotation marks around it.';
      return leaveOut(row, `it has more cells than there are headings. ${advice}`, true);
    }
    const named = row.given.name && !(RULE.test(typed) && filledCount(cells) === 1);
    if (!named && !(kind.name === 'delivery' && (row.given.sku || row.given.barcode))) {
      return leaveOut(row, 'it has no name.');
    }
    if (cells.length > headings.length && !wideIsUsual) {
      row.problems.push({ message: 'It has an extra separator, so its cells may have shifted.' });
    }
    return row;
  };
}
