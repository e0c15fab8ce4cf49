import { readPeriod, writePeriod } from './periodLink';

test.each(['lastMonth', 'all', { from: '2026-03-01', to: '2026-03-15' }])(
  '%j survives an address',
  period => expect(readPeriod(writePeriod(period))).toEqual(period),
);

test('reversed dates are swapped', () => {
  expect(readPeriod('2026-03-15_2026-03-01')).toEqual({ from: '2026-03-01', to: '2026-03-15' });
});

test.each(['', 'soon', 'toString', '2026-03-01', '2026-02-31_2026-03-01', '0001-01-01_2026-03-01'])(
  '"%s" is no period',
  text => expect(readPeriod(text)).toBeUndefined(),
);
