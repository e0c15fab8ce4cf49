import { getLocales } from 'react-native-localize';
import { createFormat } from '../value/format';
import { readLocale } from './locale';

test.each([
  ['de-DE', '1.234,50\u00a0$'],
  // How the library reports Latin American Spanish, which writes a point where Spain has a comma.
  ['es-UN', 'USD\u00a01,234.50'],
  ['en-US@posix', '$1,234.50'],
  ['-US', '$1,234.50'],
])('a device that reports %s shows %s', (languageTag, amount) => {
  getLocales.mockReturnValueOnce([{ languageTag }]);
  expect(createFormat(readLocale(), 'USD').money(123450)).toBe(amount);
});
