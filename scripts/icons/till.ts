// The one drawing behind every icon. It sits on Android's 108-unit adaptive grid, inside the
// central circle of 66 that no launcher crops. The colours are those of LOOK.md.

export interface Shape {
  path: string;
  fill: string;
}

/** The square of the grid that a picture shows. */
export interface Frame {
  from: number;
  size: number;
}

export const GRID: Frame = { from: 0, size: 108 };
/** What a launcher shows of the grid. */
export const ICON: Frame = { from: 18, size: 72 };
/** Close around the till. */
export const GLYPH: Frame = { from: 26, size: 56 };

const TEAL = '#0A6A65';
const TEAL_EDGE = '#05423F';
const CASE = '#FCFBF8';
const CASE_EDGE = '#BDB5A6';
const DISPLAY = '#0B3534';
const GLOW = '#8CF2DA';
const AMBER = '#FBDE9C';

function box(x: number, y: number, width: number, height: number, radius: number): string {
  const corner = (dx: number, dy: number) => `a${radius},${radius} 0 0 1 ${dx},${dy}`;
  const across = width - 2 * radius;
  const down = height - 2 * radius;
  return (
    `M${x + radius},${y}h${across}${corner(radius, radius)}v${down}${corner(-radius, radius)}` +
    `h${-across}${corner(-radius, -radius)}v${-down}${corner(radius, -radius)}z`
  );
}

const head = box(38, 27, 32, 18, 4);
const screen = box(40.5, 29.5, 27, 13, 2);
const bars = [3, 5, 7, 9].map((height, at) => box(44 + at * 5.5, 40.5 - height, 3.5, height, 1));
const post = 'M50,45h8v3h-8z';
const body = 'M38,48h32q3,0 3.6,3l3,16h-45.2l3,-16q0.6,-3 3.6,-3z';
const key = (at: number, drop = 0) => box(38.5 + at * 11, 52.5 + drop, 9, 8, 2);
const keys = (drop = 0) => [0, 1, 2].map(at => key(at, drop)).join('');
const drawer = box(30.5, 69, 47, 9, 3);
const handle = box(48, 72.25, 12, 2.5, 1.25);

export const ground = (radius = 0, { from, size }: Frame = GRID): Shape => ({
  path: box(from, from, size, size, radius),
  fill: TEAL,
});

export const till: Shape[] = [
  { path: `${post}M33,66h42v4h-42z`, fill: CASE_EDGE },
  { path: head + body, fill: CASE },
  { path: screen, fill: DISPLAY },
  { path: bars.join(''), fill: GLOW },
  { path: keys(2), fill: TEAL_EDGE },
  { path: keys(), fill: TEAL },
  { path: drawer, fill: AMBER },
  { path: handle, fill: TEAL_EDGE },
];

/** One colour, with the details cut out, for the system to tint. */
export const silhouette: Shape[] = [
  { path: [head, screen, ...bars, post, body, keys(1), drawer, handle].join(''), fill: '#FFFFFF' },
];

export function svg(shapes: Shape[], { from, size }: Frame): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${from} ${from} ${size} ${size}" fill-rule="evenodd">`,
    ...shapes.map(({ path, fill }) => `  <path fill="${fill}" d="${path}"/>`),
    '</svg>\n',
  ].join('\n');
}

export function vectorDrawable(shapes: Shape[], { from, size }: Frame, dp: number): string {
  return [
    '<!-- Written by "npm run icons". -->',
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `    android:width="${dp}dp" android:height="${dp}dp"`,
    `    android:viewportWidth="${size}" android:viewportHeight="${size}">`,
    `    <group android:translateX="${-from}" android:translateY="${-from}">`,
    ...shapes.map(
      ({ path, fill }) =>
        `        <path android:fillColor="${fill}" android:fillType="evenOdd" android:pathData="${path}" />`,
    ),
    '    </group>',
    '</vector>\n',
  ].join('\n');
}
