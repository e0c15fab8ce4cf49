import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TONES } from './Badge';
import { Icon, type IconName } from './Icon';
import { Column, Panel, Row } from './Layout';
import { Text } from './Text';
import { space, useColors } from './theme';

interface Props {
  text: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Keys that act on the message. */
  children?: ReactNode;
}

/** A message that stays on the screen: a hint, a warning or an error. */
export function Notice({ text, tone = 'good', icon, children }: Props): ReactElement {
  const colors = useColors();
  const [ground, ink] = TONES[tone];
  const urgent = tone === 'warning' || tone === 'danger';
  return (
    <Panel gap="sm" style={[styles.notice, { backgroundColor: colors[ground] }]}>
      <Row role={urgent ? 'alert' : undefined} aria-live={urgent ? 'polite' : undefined}>
        <Icon
          name={icon ?? (urgent ? 'alert-outline' : 'information-outline')}
          color={colors[ink]}
        />
        <Column fill>
          <Text variant="label" color={ink}>
            {text}
          </Text>
        </Column>
      </Row>
      {children ? <Row wrap>{children}</Row> : null}
    </Panel>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.md } });
