import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';
import type { Locale } from '../value/format';

/** Every screen formats with this tag, so one that Intl refuses would stop the app at launch. */
function usable(tag: string): string {
  // The library renames Latin America (419) to UN, which Intl would format as Spain.
  const standard = tag.replace(/-UN$/, '-419');
  try {
    Intl.NumberFormat(standard);
    return standard;
  } catch {
    return 'en';
  }
}

export function readLocale(): Locale {
  const { decimalSeparator, groupingSeparator } = getNumberFormatSettings();
  return {
    tag: usable(getLocales()[0].languageTag),
    country: getCountry(),
    currency: getCurrencies()[0] ?? 'USD',
    marks: { decimal: decimalSeparator, group: groupingSeparator },
  };
}
