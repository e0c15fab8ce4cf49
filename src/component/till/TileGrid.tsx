import { useEffect, useRef, useState, type ComponentRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../ui/theme';
import { useTillLayout } from './layout';

/** Rows that are kept drawn above and below the window, once the grid has been scrolled. */
const SPARE_ROWS = 3;
const GAP = space.sm - 2;

interface Props {
  count: number;
  cell: (index: number) => ReactNode;
  /** Scrolls back to the top when this changes. */
  shelf: unknown;
  onNearEnd?: () => void;
  header?: ReactNode;
  footer?: ReactNode;
}

/**
 * Tiles are all one size, so the rows in view follow from the scroll offset with nothing measured.
 * A new search or category redraws one screenful in place, where a general list lays out twice.
 */
export function TileGrid({ count, cell, shelf, onNearEnd, header, footer }: Props): ReactElement {
  const { columns, tileHeight } = useTillLayout();
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);
  const [height, setHeight] = useState(useWindowDimensions().height / 2);
  const [place, setPlace] = useState<{ shelf: unknown; row: number } | null>(null);
  const scrolled = place !== null && place.shelf === shelf;
  const [top, spare] = scrolled ? [place.row, SPARE_ROWS] : [0, 0];
  const rows = Math.ceil(count / columns);
  const inView = Math.ceil(height / tileHeight) + 1;
  const [first, end] = [Math.max(0, top - spare), Math.min(rows, top + inView + spare)];

  const stale = place !== null && !scrolled;
  useEffect(() => {
    if (stale) {
      scroll.current?.scrollTo({ y: 0, animated: false });
      setPlace(null);
    }
  }, [stale]);
  const nearEnd = end + SPARE_ROWS >= rows;
  useEffect(() => {
    if (nearEnd) {
      onNearEnd?.();
    }
  }, [nearEnd, onNearEnd]);

  const size = { width: `${100 / columns}%`, height: tileHeight } as const;
  const drawn = Array.from({ length: Math.max(0, end - first) }, (_, at) => first + at);
  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        const row = Math.max(0, Math.floor(nativeEvent.contentOffset.y / tileHeight));
        if (scrolled ? row !== top : nativeEvent.contentOffset.y > 0) {
          setPlace({ shelf, row });
        }
      }}
      // A covered screen measures 0 in the browser.
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
      contentContainerStyle={styles.content}
    >
      {header}
      <View style={[styles.rows, { height: rows * tileHeight, paddingTop: first * tileHeight }]}>
        {drawn.map(row => (
          <View key={row} style={styles.row}>
            {Array.from({ length: Math.min(columns, count - row * columns) }, (_, column) => (
              <View key={column} style={[styles.cell, size]}>
                {cell(row * columns + column)}
              </View>
            ))}
          </View>
        ))}
      </View>
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg },
  rows: { marginRight: -GAP },
  row: { flexDirection: 'row' },
  cell: { paddingRight: GAP, paddingBottom: GAP },
});
