import { barcodeKey, isProductCode } from './barcode';

test.each([
  ['01234505', '0012000003455'],
  ['04252614', '0042100005264'],
  ['01234531', '0012300000451'],
  ['01234543', '0012340000053'],
  ['01234565', '0012345000065'],
])('UPC-E %s expands to %s', (short, long) => {
  expect(barcodeKey(short)).toBe(long);
});

test.each(['96385074', '4006381333931', '01234560', '00042', 'mug-042', '12-34 5'])(
  '%s is its own key',
  code => {
    expect(barcodeKey(code)).toBe(code);
  },
);

test('a product code needs its check digit', () => {
  const codes = ['4006381333931', '4006381333932', '96385074', '96385075', '04252614', 'mug'];
  expect(codes.filter(isProductCode)).toEqual(['4006381333931', '96385074', '04252614']);
});

test.each([
  '4 006381 333931',
  '400-6381-33393-1',
  '04006381333931',
  '٤٠٠٦٣٨١٣٣٣٩٣١',
  '４００６３８１３３３９３１',
  '\u202a4006381333931\u202c',
])('%j, typed or pasted, is what a scanner reads', code => {
  expect(barcodeKey(code)).toBe('4006381333931');
});

test("no two of a shop's own EAN-8 codes share a key, though many pass for UPC-E", () => {
  const codes = Array.from({ length: 200_000 }, (_, n) => String(n).padStart(8, '0')).filter(
    isProductCode,
  );
  expect(new Set(codes.map(barcodeKey)).size).toBe(codes.length);
});
