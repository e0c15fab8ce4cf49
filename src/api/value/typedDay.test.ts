import fc from 'fast-check';
import { addDays } from './day';
import { CALENDAR, dayPattern, readDay, writeDay } from './typedDay';

const TODAY = '2026-03-10';

test.each([
  ['en-US', '3/1/2026', '2026-03-01'],
  ['en-GB', '3/1/2026', '2026-01-03'],
  ['de-DE', '3.1.26', '2026-01-03'],
  ['de-DE', '3,1', '2026-01-03'],
  ['ja-JP', '２６/３/１', '2026-03-01'],
  ['ar-EG', '٠٣/٠١/٢٠٢٦', '2026-01-03'],
  ['th-TH', '3/1/2026', '2026-01-03'],
  ['en-US', '03012026', '2026-03-01'],
  ['en-GB', '030126', '2026-01-03'],
  ['en-GB', '2026-03-01', '2026-03-01'],
  ['en-US', '2/29/2028', '2028-02-29'],
  ['en-US', '2/29/2026', null],
  ['en-US', '13/1/2026', null],
  ['en-US', '3/1/202', null],
  ['en-US', '3/1/2026/4', null],
  ['en-US', '3 March 26', null],
  ['en-US', '3', null],
  ['en-US', '', null],
])('in %s, "%s" is %s', (tag, text, day) => {
  expect(readDay(text, dayPattern(tag), TODAY)).toBe(day);
});

test('a day is written in the locale’s order, and reads back as itself', () => {
  expect(writeDay('2026-03-01', dayPattern('de-DE'))).toBe('01.03.2026');
  const tags = ['en-US', 'en-GB', 'en-CA', 'ko-KR', 'hu-HU', 'bg-BG', 'fa-IR', 'ar-SA', 'bn-BD'];
  fc.assert(
    fc.property(fc.constantFrom(...tags.map(dayPattern)), fc.nat(73_000), (pattern, offset) => {
      const day = addDays(CALENDAR.from, offset);
      expect(readDay(writeDay(day, pattern), pattern, TODAY)).toBe(day);
    }),
  );
});

test.each([
  ['12/30', '2027-01-05', undefined, '2026-12-30'],
  ['1/2', '2026-12-30', undefined, '2027-01-02'],
  ['1/6', '2027-01-05', '2027-01-05', '2026-01-06'],
  ['2/29', '2027-12-01', undefined, '2028-02-29'],
])('%s, typed on %s, is the nearest such day that is allowed', (text, today, latest, day) => {
  expect(readDay(text, dayPattern('en-US'), today, latest)).toBe(day);
});
