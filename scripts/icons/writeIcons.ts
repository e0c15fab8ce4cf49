import { chromium } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { findChromium } from '../lib/chromium';
import { runCommand } from '../lib/command';
import { GLYPH, GRID, ground, ICON, silhouette, svg, till, vectorDrawable } from './till';
import type { Shape } from './till';

const RES = 'android/app/src/main/res';
const CATALOGUE = 'ios/SmallBusinessInventory/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_POINTS = 112;

const square = [ground(), ...till];
const rounded = [ground(16, ICON), ...till];

const drawings = {
  [`${RES}/drawable/ic_launcher_background.xml`]: vectorDrawable([ground()], GRID, 108),
  [`${RES}/drawable/ic_launcher_foreground.xml`]: vectorDrawable(till, GRID, 108),
  [`${RES}/drawable/ic_launcher_monochrome.xml`]: vectorDrawable(silhouette, GRID, 108),
  [`${RES}/drawable/ic_notification.xml`]: vectorDrawable(silhouette, GLYPH, 24),
  [`${RES}/drawable/launch_logo.xml`]: vectorDrawable(rounded, ICON, LAUNCH_POINTS),
  'web/public/icon.svg': svg(rounded, ICON),
};

type Picture = [path: string, shapes: Shape[], pixels: number];

const pictures: Picture[] = [
  [`${CATALOGUE}/AppIcon.appiconset/icon.png`, square, 1024],
  ['android/play-store-icon.png', square, 512],
  ...[1, 2, 3].map((scale): Picture => [
    `${CATALOGUE}/LaunchLogo.imageset/logo@${scale}x.png`,
    rounded,
    LAUNCH_POINTS * scale,
  ]),
  // Android 7 has no adaptive icons.
  ...Object.entries(DENSITIES).map(([density, scale]): Picture => [
    `${RES}/mipmap-${density}/ic_launcher.png`,
    rounded,
    48 * scale,
  ]),
];

runCommand(async () => {
  for (const [path, text] of Object.entries(drawings)) {
    writeFileSync(path, text);
  }
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const [path, shapes, pixels] of pictures) {
      await page.setViewportSize({ width: pixels, height: pixels });
      await page.setContent(`<body style="margin: 0; display: grid">${svg(shapes, ICON)}</body>`);
      // The App Store refuses an icon that has an alpha channel.
      await page.screenshot({ path, omitBackground: shapes !== square });
    }
  } finally {
    await browser.close();
  }
});
