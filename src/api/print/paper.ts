import type { Paper } from '../device/pdfTypes';

const A4: Paper = { width: 595, height: 842 };
const LETTER: Paper = { width: 612, height: 792 };

const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function paperFor(country: string): Paper {
  return LETTER_COUNTRIES.includes(country) ? LETTER : A4;
}
