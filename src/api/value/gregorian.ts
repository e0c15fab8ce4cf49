import { plainCharacters } from './text';

const FALLBACK = 'en-GB';
const checked = new Map<string, string>();

/**
 * A tag that writes Gregorian dates as near to the locale's way as this engine can. Hermes on iOS
 * drops the `calendar` option, so the calendar goes in the tag, and a sample shows whether it took.
 */
export function gregorianTag(tag: string): string {
  let result = checked.get(tag);
  if (!result) {
    const asked = `${tag.replace(/-u-.*/, '')}-u-ca-gregory`;
    const sample = new Intl.DateTimeFormat(asked, { year: 'numeric', timeZone: 'UTC' });
    result = plainCharacters(sample.format(Date.UTC(2033, 10, 22))).includes('2033')
      ? asked
      : FALLBACK;
    checked.set(tag, result);
  }
  return result;
}
