import { useRef, useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutRectangle,
  type ScrollViewInstance,
} from 'react-native';
import { PRESETS, type Period } from '../../api/value/day';
import { Icon } from '../ui/Icon';
import { Key } from '../ui/Key';
import { Row } from '../ui/Layout';
import { space, useColors } from '../ui/theme';
import { CalendarSheet } from './CalendarSheet';
import { PRESET_LABELS, useRange } from './period';

const MORE = 18;

interface Props {
  value: Period;
  onChange: (period: Period) => void;
  /** For lists and files, which can cover every day. */
  allTime?: boolean;
}

/** The one way to choose a period. Its keys slide sideways where they do not all fit. */
export function PeriodKeys({ value, onChange, allTime = false }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const range = useRange(value === 'all' ? 'today' : value);
  const colors = useColors();
  const [widths, setWidths] = useState({ room: 0, keys: 0 });
  const slides = widths.keys > widths.room + 1;
  const strip = useRef<ScrollViewInstance>(null);
  const opening = useRef<{ key?: LayoutRectangle; room?: number; done?: true }>({});

  // A screen may open on a period whose key lies out of view.
  const measured = (part: typeof opening.current) => {
    const { key, room, done } = Object.assign(opening.current, part);
    if (key && room && !done) {
      opening.current.done = true;
      if (key.x + key.width > room) {
        strip.current?.scrollTo({ x: key.x + (key.width - room) / 2, animated: false });
      }
    }
  };

  return (
    <Row gap="xs" role="group" aria-label="Period">
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent: { layout } }) => {
          setWidths(last => ({ ...last, room: layout.width }));
          measured({ room: layout.width });
        }}
        onContentSizeChange={keys => setWidths(last => ({ ...last, keys }))}
        contentContainerStyle={styles.keys}
      >
        {PRESETS.filter(preset => allTime || preset !== 'all').map(preset => (
          <View
            key={preset}
            style={styles.place}
            onLayout={({ nativeEvent }) =>
              preset === value && measured({ key: nativeEvent.layout })
            }
          >
            <Key
              label={PRESET_LABELS[preset]}
              shape="small"
              selected={preset === value}
              onPress={() => onChange(preset)}
              style={styles.key}
            />
          </View>
        ))}
      </ScrollView>
      <View style={[styles.more, !slides && styles.unseen]}>
        <Icon name="chevron-right" size={MORE} color={colors.muted} />
      </View>
      <Key
        label="Custom"
        shape="small"
        selected={typeof value !== 'string'}
        onPress={() => setPicking(true)}
        style={styles.key}
      />
      {picking && (
        <CalendarSheet
          mode="range"
          value={range}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  keys: { flexGrow: 1, gap: space.xs },
  // Says that there are more keys. It keeps its room, so that showing it moves nothing.
  more: { marginHorizontal: -MORE / 3, pointerEvents: 'none' },
  unseen: { opacity: 0 },
  place: { flexGrow: 1 },
  key: { paddingHorizontal: space.xs },
});
