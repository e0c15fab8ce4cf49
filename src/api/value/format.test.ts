import { createFormat } from './format';

const formatIn = tag => createFormat({ tag, marks: { decimal: '.', group: ',' } }, 'USD');

afterEach(() => jest.restoreAllMocks());

test.each(['th-TH', 'fa-IR', 'ar-SA'])(
  '%s has Gregorian dates where `calendar` is ignored',
  tag => {
    const { DateTimeFormat } = Intl;
    const year = new Intl.NumberFormat(tag, { useGrouping: false }).format(2027);
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (name, style) => new DateTimeFormat(name, { ...style, calendar: undefined }),
      );
    expect(formatIn(tag).day('2027-01-05')).toContain(year);
  },
);

test.each(['ar-AE', 'he-IL', 'fa-IR'])('a date in %s keeps its own order among English', tag => {
  expect(formatIn(tag).day('2027-01-05')).toMatch(/^\u2068.+\u2069$/);
  expect(formatIn('en-US').day('2027-01-05')).toBe('Jan 5, 2027');
});
