export const getLocales = jest.fn(() => [{ languageTag: 'en-US' }]);
export const getCountry = jest.fn(() => 'US');
export const getCurrencies = jest.fn(() => ['USD']);
export const getNumberFormatSettings = jest.fn(() => ({
  decimalSeparator: '.',
  groupingSeparator: ',',
}));
export const getTimeZone = jest.fn(() => 'UTC');
