import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAnnounce } from './announce';
import { TONES } from './Badge';
import { Icon, type IconName } from './Icon';
import { Column, Panel, Row } from './Layout';
import { Text } from './Text';
import { space, useColors } from './theme';

// The keys sit beside the message while it keeps this much room, and under it otherwise.
const MESSAGE_WIDTH = 300;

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
  const { fontScale } = useWindowDimensions();
  const urgent = tone === 'warning' || tone === 'danger';
  useAnnounce(urgent ? text : undefined);
  return (
    <Panel gap="sm" style={[styles.notice, { backgroundColor: colors[ground] }]}>
      <Row
        role={urgent ? 'alert' : undefined}
        aria-live={urgent ? 'polite' : undefined}
        style={[styles.message, { flexBasis: MESSAGE_WIDTH * fontScale }]}
      >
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
      {children ? (
        <Row wrap style={styles.keys}>
          {children}
        </Row>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: space.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  message: { flexGrow: 1, flexShrink: 1 },
  keys: { flexShrink: 1, justifyContent: 'flex-end' },
});
