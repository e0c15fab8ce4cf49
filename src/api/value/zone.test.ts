import fc from 'fast-check';
import { dayOf, sameTimeOn } from './day';
import { createFormat } from './format';
import { gregorianTag } from './gregorian';
import { followZone, instantAt, offsetAt, wallTime } from './zone';

const LOCALE = {
  tag: 'en-US',
  country: 'US',
  currency: 'USD',
  marks: { decimal: '.', group: ',' },
};
const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2030, 0) });

afterEach(() => {
  followZone(null);
  global.setTimeZone('UTC');
  jest.restoreAllMocks();
});

test.each(['America/New_York', 'Asia/Kathmandu', 'Pacific/Auckland', 'America/Santiago'])(
  'an engine left in UTC reads the clock of %s as one that started there',
  zone => {
    const sample = fc.sample(instants, 300);
    const read = () =>
      sample.map(at => [offsetAt(at) + 0, dayOf(at), sameTimeOn('2026-09-06', at)]);
    global.setTimeZone(zone);
    const expected = read();
    global.setTimeZone('UTC');
    followZone(zone);
    expect(read()).toEqual(expected);
    expect(sample.map(at => wallTime(instantAt(wallTime(at))))).toEqual(sample.map(wallTime));
  },
);

test('times are written in the followed zone, and an unknown zone is let go', () => {
  const format = createFormat(LOCALE, 'USD');
  const at = Date.UTC(2026, 2, 31, 15, 30);
  followZone('Asia/Tokyo');
  expect([dayOf(at), format.time(at)]).toEqual(['2026-04-01', expect.stringMatching(/^12:30\sAM/)]);
  followZone('Mars/Olympus');
  expect(dayOf(at)).toBe('2026-03-31');
});

test.each([
  ['the option', 'th-TH', tag => tag, 'th-TH-u-ca-gregory'],
  ['the tag too', 'fa-IR', tag => tag.replace(/-u-.*/, ''), 'en-GB'],
])('dates stay Gregorian on an engine that drops the calendar of %s', (_, tag, heed, expected) => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (asked, options) => new DateTimeFormat(heed(asked), { ...options, calendar: undefined }),
    );
  expect(gregorianTag(tag)).toBe(expected);
  expect(createFormat({ ...LOCALE, tag }, 'USD').day('2026-03-10')).toContain('2026');
});
