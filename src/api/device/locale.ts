import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';
import type { Locale } from '../value/format';

export function readLocale(): Locale {
  const { decimalSeparator, groupingSeparator } = getNumberFormatSettings();
  return {
    tag: getLocales()[0].languageTag,
    country: getCountry(),
    currency: getCurrencies()[0] ?? 'USD',
    marks: { decimal: decimalSeparator, group: groupingSeparator },
  };
}
