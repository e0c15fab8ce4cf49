import { nameKey, tidyName } from '../value/text';

// Spares the owner typing the names of a product's variants one by one.

function listed(text: string): string[] {
  // "38,40" is two sizes, but in "0,5 l, 1,5 l" a comma before a digit is a decimal mark.
  const separator = /, |;|^0,/.test(text) ? /[;،、，]|,(?!\d)/ : /[,،、，]/;
  return text.split(separator).map(tidyName).filter(Boolean);
}

/** Every size in every colour, from two lists with commas. Either may be blank. */
export function combine(sizes: string, colours: string): string[] {
  const [first, second] = [listed(sizes), listed(colours)];
  return first.length > 0 && second.length > 0
    ? first.flatMap(size => second.map(colour => `${size} / ${colour}`))
    : [...first, ...second];
}

function wordsOf(name: string): string[] {
  return name.split(/[\s(),]+/).filter(word => !/^[-–:]*$/.test(word));
}

function isIn(name: string): (word: string) => boolean {
  const keys = wordsOf(name).map(nameKey);
  return word => keys.includes(nameKey(word));
}

/** The words that all the names have, as a guess at their product's name. */
export function sharedName(names: readonly string[]): string {
  return names.reduce((words, name) => words.filter(isIn(name)), wordsOf(names[0] ?? '')).join(' ');
}

/** The words of an item's name that are not its product's, as a guess at its size or colour. */
export function variantIn(name: string, product: string): string {
  const isShared = isIn(product);
  return wordsOf(name)
    .filter(word => !isShared(word))
    .join(' ');
}
