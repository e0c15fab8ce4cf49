import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, useColors, type Colors } from './theme';

/** Each tone's ground and ink. */
export const TONES = {
  main: ['main', 'onMain'],
  good: ['tint', 'onTint'],
  warning: ['warningTint', 'warning'],
  danger: ['dangerTint', 'danger'],
  neutral: ['line', 'ink'],
} as const satisfies Record<string, readonly [keyof Colors, keyof Colors]>;

export interface BadgeProps {
  label: string;
  tone: keyof typeof TONES;
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  const [ground, ink] = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[ground] }]}>
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.sm, paddingHorizontal: space.sm, paddingVertical: 2 },
});
