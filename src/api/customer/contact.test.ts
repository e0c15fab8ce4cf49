import { callUrl, emailUrl } from './contact';

test.each([
  ['(555) 010-0199', 'tel:5550100199'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(+49) 30/123456', 'tel:+4930123456'],
  ['555 0100 / 555 0101', 'tel:5550100'],
  ['Mobile: 555.0100 ext. 12', 'tel:5550100'],
  ['٠٥٠ ١٢٣ ٤٥٦٧', 'tel:0501234567'],
  ['*21*5550100#', null],
  ['ask at the stall', null],
  ['', null],
])('the phone number "%s" is called as %s', (phone, url) => {
  expect(callUrl(phone)).toBe(url);
});

test('an email address stays one address', () => {
  expect(emailUrl('zoe@example.com')).toBe('mailto:zoe@example.com');
  expect(emailUrl('a+b,c@example.com?body=hi&x')).toBe(
    'mailto:a%2Bb%2Cc@example.com%3Fbody%3Dhi%26x',
  );
});
