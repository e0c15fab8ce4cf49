import { readFileSync } from 'node:fs';
import { PRIVACY } from './legalText';

test('docs/privacy.md says what the Privacy screen says', () => {
  const page = readFileSync(`${__dirname}/../../../docs/privacy.md`, 'utf8');
  expect(page.trim().split(/\r?\n\r?\n/)).toEqual([
    '# Privacy policy',
    PRIVACY.summary,
    ...PRIVACY.sections.flatMap(({ title, paragraphs }) => [`## ${title}`, ...paragraphs]),
  ]);
});
