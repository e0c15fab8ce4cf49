import { CATEGORY_COLOURS } from './categoryColours';
import { palettes } from './theme';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const part = parseInt(pair, 16) / 255;
    return part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

test.each(['light', 'dark'])('text can be read on every category colour in %s', scheme => {
  for (const { ground, ink } of CATEGORY_COLOURS.map(colour => colour[scheme])) {
    for (const text of [ink, palettes[scheme].ink, palettes[scheme].muted]) {
      const ratio = luminance(ground) / luminance(text);
      expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(4.5);
    }
  }
});
