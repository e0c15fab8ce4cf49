import { useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type NativeScrollEvent } from 'react-native';
import { sum } from '../../api/value/exact';
import { Choices } from '../ui/Choices';
import { Column } from '../ui/Layout';
import { useWide } from '../screen/pane';
import { Scroll } from '../screen/Scroll';
import { space } from '../ui/theme';
import { Toolbar } from '../ui/Toolbar';

interface Chapter {
  label: string;
  content: ReactNode;
}

/** How far above a chapter's top the page counts as having reached it. */
const LEAD = 120;

/** A long page with keys that jump to its parts. A tablet shows the two halves side by side. */
export function Chapters({ halves }: { halves: readonly (readonly Chapter[])[] }): ReactElement {
  const wide = useWide();
  const labels = halves.flat().map(chapter => chapter.label);
  const scroll = useRef<ComponentRef<typeof Scroll>>(null);
  const heights = useRef(new Map<string, number>());
  const [current, setCurrent] = useState(labels[0]);

  // From heights, since a browser reports no layout for a view that only moves.
  const topOf = (label: string) =>
    sum(labels.slice(0, labels.indexOf(label)).map(above => heights.current.get(above) ?? 0));
  const follow = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) => {
    const offset = contentOffset.y;
    if (offset + layoutMeasurement.height < contentSize.height - 1) {
      setCurrent(labels.filter(label => topOf(label) - LEAD <= offset).at(-1) ?? labels[0]);
    } else {
      // The last chapters are too short to reach the top, so one that was jumped to stays chosen.
      setCurrent(chosen => (topOf(chosen) >= offset - 1 ? chosen : labels[labels.length - 1]));
    }
  };
  const jump = (label: string) => {
    scroll.current?.scrollTo({ y: topOf(label), animated: false });
    setCurrent(label);
  };

  return (
    <>
      {!wide && (
        <Toolbar>
          <Choices
            label="Go to"
            choices={labels.map(label => ({ value: label, label }))}
            value={current}
            onChange={jump}
          />
        </Toolbar>
      )}
      <Scroll
        ref={scroll}
        onScroll={({ nativeEvent }) => follow(nativeEvent)}
        scrollEventThrottle={16}
        contentContainerStyle={[styles.page, wide && styles.halves]}
      >
        {halves.map(half => (
          <Column key={half[0].label} fill={wide}>
            {half.map(({ label, content }) => (
              <Column
                key={label}
                gap="xl"
                style={styles.chapter}
                onLayout={({ nativeEvent }) => {
                  heights.current.set(label, nativeEvent.layout.height);
                }}
              >
                {content}
              </Column>
            ))}
          </Column>
        ))}
      </Scroll>
    </>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.lg },
  halves: { flexDirection: 'row', gap: space.xl },
  chapter: { paddingBottom: space.xl },
});
