import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Badge, type BadgeProps } from './Badge';
import { Column, Row } from './Layout';
import { selection } from './selection';
import { Text } from './Text';
import { radius, space, themed } from './theme';

interface Props {
  title: string;
  detail?: string;
  badge?: BadgeProps;
  /** The figure at the end of the row. */
  value?: string;
  valueDetail?: string;
  /** Strikes the value through. */
  cancelled?: boolean;
  /** Open in the pane beside the list. */
  selected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  badge,
  value,
  valueDetail,
  cancelled = false,
  selected = false,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Column fill style={styles.text}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {detail || badge ? (
          <Row wrap style={styles.details}>
            {detail ? (
              <Text variant="caption" color="muted" numberOfLines={2} style={styles.detail}>
                {detail}
              </Text>
            ) : null}
            {badge && <Badge {...badge} />}
          </Row>
        ) : null}
      </Column>
      {value ? (
        <Column style={[styles.text, styles.figures]}>
          <Text variant="strong" align="right" style={cancelled && styles.cancelled}>
            {value}
          </Text>
          {valueDetail ? (
            <Text variant="caption" color="muted" align="right">
              {valueDetail}
            </Text>
          ) : null}
        </Column>
      ) : null}
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={[title, detail, badge?.label, value, valueDetail].filter(Boolean).join(', ')}
      {...selection(selected || undefined)}
      onPress={onPress}
      style={({ pressed }) => [styles.row, (pressed || selected) && styles.selected]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = themed(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 64,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    marginBottom: 2,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.tint },
  text: { gap: 2 },
  details: { rowGap: 2 },
  detail: { flexShrink: 1 },
  figures: { maxWidth: '55%' },
  cancelled: { textDecorationLine: 'line-through', color: colors.muted },
}));
