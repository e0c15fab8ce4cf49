import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { typography, useColors, type Colors } from './theme';

export type Variant = keyof typeof typography;

export interface Props extends TextProps {
  variant?: Variant;
  color?: keyof Colors;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'ink',
  align,
  style,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...rest}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
