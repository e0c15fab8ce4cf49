import { currencyDecimals } from './currency';
import { noonOf, type Day, type DayRange } from './day';
import { writeUnits, type Marks } from './decimal';
import { mulDiv } from './exact';
import { COST_DECIMALS, QUANTITY_DECIMALS, RATE_DECIMALS } from './units';
import type { Money, Quantity, Rate, UnitCost } from './units';

export interface Locale {
  /** A BCP 47 tag, such as `en-GB`. */
  tag: string;
  /** An ISO 3166 code, such as `GB`. */
  country: string;
  currency: string;
  marks: Marks;
}

/** Writes figures and dates for people to read. */
export interface Format {
  locale: Locale;
  currency: string;
  /** The currency's number of decimals. */
  decimals: number;
  money: (amount: Money) => string;
  /** With as few extra decimals as it needs, and in a list with at most two. */
  cost: (cost: UnitCost, place?: 'list') => string;
  quantity: (quantity: Quantity, unit?: string) => string;
  rate: (rate: Rate) => string;
  count: (count: number, one: string, many?: string) => string;
  day: (day: Day, style?: DayStyle) => string;
  range: (range: DayRange) => string;
  time: (instant: number) => string;
}

const DATE_STYLES = {
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short' },
  month: { month: 'short', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = Exclude<keyof typeof DATE_STYLES, 'time'>;

export function createFormat(locale: Locale, currency: string): Format {
  const decimals = currencyDecimals(currency);
  const inCurrency = (places: number) => {
    const formatter = new Intl.NumberFormat(locale.tag, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: places,
    });
    // The app's typeface has no full-width yen sign.
    return (units: number) => formatter.format(shown(units, places)).replace('￥', '¥');
  };
  const fine = inCurrency(decimals + COST_DECIMALS);
  const plain = new Intl.NumberFormat(locale.tag, { maximumFractionDigits: RATE_DECIMALS });
  // Hermes formats numbers only. A double carries 15 digits to the screen unchanged.
  const shown = (units: number, places: number) => Number(writeUnits(units, places));

  const dateFormats = new Map<string, Intl.DateTimeFormat>();
  const date = (at: Date, style: keyof typeof DATE_STYLES) => {
    // A formatter keeps the time zone it was made in, and the device can travel.
    const key = `${style} ${at.getTimezoneOffset()}`;
    const formatter =
      dateFormats.get(key) ??
      // Periods and the date picker are Gregorian, so March must not be named as a Persian month.
      new Intl.DateTimeFormat(locale.tag, { ...DATE_STYLES[style], calendar: 'gregory' });
    dateFormats.set(key, formatter);
    return formatter.format(at);
  };
  const day: Format['day'] = (value, style = 'full') => date(noonOf(value), style);
  const range: Format['range'] = ({ from, to }) => {
    const [first, last] = [day(from), day(to)];
    if (from === to || from.slice(0, 4) !== to.slice(0, 4)) {
      return from === to ? last : `${first} – ${last}`;
    }
    // The one year goes at whichever end the locale writes it.
    return first.startsWith(from.slice(0, 4))
      ? `${first} – ${day(to, 'short')}`
      : `${day(from, 'short')} – ${last}`;
  };

  return {
    locale,
    currency,
    decimals,
    money: inCurrency(decimals),
    cost: (cost, place) => fine(place === 'list' ? mulDiv(cost, 1, 100) * 100 : cost),
    quantity: (quantity, unit) =>
      plain.format(shown(quantity, QUANTITY_DECIMALS)) + (unit ? ` ${unit}` : ''),
    rate: rate => `${plain.format(shown(rate, RATE_DECIMALS))}%`,
    count: (count, one, many = `${one}s`) => `${plain.format(count)} ${count === 1 ? one : many}`,
    day,
    range,
    time: instant => date(new Date(instant), 'time'),
  };
}
