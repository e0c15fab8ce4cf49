import { StyleSheet, type TextStyle } from 'react-native';
import { useScheme } from './scheme';

const light = {
  body: '#E9E5DD',
  surface: '#FCFBF8',
  key: '#FFFEFB',
  edge: '#BDB5A6',
  hint: '#767064',
  line: '#DAD4C8',
  outline: '#847D70',
  ink: '#22201C',
  muted: '#5B564C',
  main: '#0A6A65',
  mainEdge: '#05423F',
  onMain: '#FFFFFF',
  tint: '#CBE9E3',
  onTint: '#05423F',
  display: '#0B3534',
  displayEdge: '#051E1D',
  glow: '#8CF2DA',
  glowMuted: '#A9CEC7',
  glowLoss: '#FFB4A6',
  danger: '#A92818',
  dangerTint: '#FADDD7',
  warning: '#5E3B00',
  warningTint: '#FBDE9C',
  backdrop: '#0F0E0C8C',
};

export type Colors = typeof light;

const dark: Colors = {
  body: '#1B1A18',
  surface: '#2A2825',
  key: '#403D38',
  edge: '#0B0A09',
  hint: '#9A9488',
  line: '#45423C',
  outline: '#8F897D',
  ink: '#F3F0E9',
  muted: '#B9B3A6',
  main: '#6ADBC6',
  mainEdge: '#2C8F7F',
  onMain: '#04302D',
  tint: '#164844',
  onTint: '#B4F5E7',
  display: '#082B2A',
  displayEdge: '#020F0F',
  glow: '#8CF2DA',
  glowMuted: '#A9CEC7',
  glowLoss: '#FFB4A6',
  danger: '#FFA99A',
  dangerTint: '#55221B',
  warning: '#FBDE9C',
  warningTint: '#4D3809',
  backdrop: '#000000B3',
};

export const palettes = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 6, md: 10, lg: 14 } as const;
/** The smallest side of anything that can be tapped. */
export const TARGET = 48;
/** The widest that a column of text or a form gets. */
export const COLUMN = 680;
/** The most that text grows where it cannot scroll away, so that it leaves room for the content. */
export const PINNED_SCALE = 1.5;

// Each weight is a family of its own, named as its file is, which both phones resolve alike.
export const fonts = { regular: 'Rubik-Regular', medium: 'Rubik-Medium', bold: 'Rubik-SemiBold' };

const style = (fontFamily: string, fontSize: number, lineHeight: number) =>
  ({ fontFamily, fontSize, lineHeight, fontVariant: ['tabular-nums'] }) satisfies TextStyle;

export const typography = {
  hero: style(fonts.bold, 40, 46),
  title: style(fonts.bold, 22, 28),
  heading: style(fonts.bold, 17, 22),
  strong: style(fonts.medium, 16, 22),
  body: style(fonts.regular, 16, 22),
  label: style(fonts.medium, 14, 18),
  caption: style(fonts.regular, 13, 18),
};

export { useScheme };

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Makes a hook for styles that depend on the colours. Each scheme's sheet is built once. */
export function themed<Styles extends Record<string, TextStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<keyof typeof palettes, Styles>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  };
}
