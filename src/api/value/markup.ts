/** HTML that is safe to print. Only `markup` makes it, so text cannot slip in unescaped. */
class Markup {
  constructor(readonly source: string) {}
}

export type { Markup };

type Part = Markup | string | number | false | null | readonly Part[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function sourceOf(part: Part): string {
  if (part instanceof Markup) {
    return part.source;
  }
  if (part === false || part === null) {
    return '';
  }
  return typeof part === 'object'
    ? part.map(sourceOf).join('')
    : String(part).replace(/[&<>"']/g, character => ENTITIES[character]);
}

/** A template tag that escapes every value but other markup. `false` and `null` print nothing. */
export function markup(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(
    parts.reduce<string>((all, part, at) => all + sourceOf(part) + strings[at + 1], strings[0]),
  );
}
