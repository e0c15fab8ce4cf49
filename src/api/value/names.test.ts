import { emailRule, nameRule } from './rules';
import { nameKey } from './text';

test.each(['\u200b', ' \u200d\u2060 ', '\u3164', '\u2800', '\u200f\u00a0'])(
  'a name of %j is blank',
  name => expect(nameRule.safeParse(name).error.issues[0].message).toBe('Enter a name'),
);

test.each([
  ['Market  fees', 'Market fees'],
  ['\u200b Market\u00a0\tfees', 'Market fees'],
  ['می\u200cخواهم', 'می\u200cخواهم'],
  ['👩\u200d🍳', '👩\u200d🍳'],
])('%j is saved as %j, and both have one key', (typed, saved) => {
  expect(nameRule.parse(typed)).toBe(saved);
  expect(nameKey(typed)).toBe(nameKey(saved.toUpperCase()));
});

test.each([
  'a@b.c,d',
  'a,b@c.de',
  'a@b..de',
  'a.@b.de',
  'a@-b.de',
  'a@b',
  'a@b@c.de',
  'a@b.de?cc=x',
])('%s is no email', text => expect(emailRule.safeParse(text).success).toBe(false));

test.each(['', "o'neil+shop@mail.example.co.uk", 'zoë@bücher.example', 'डाक@उदाहरण.भारत'])(
  '%j passes as an email',
  text => expect(emailRule.parse(text)).toBe(text),
);
