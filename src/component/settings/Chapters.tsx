import { useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type NativeScrollEvent } from 'react-native';
import { Choices } from '../common/Choices';
import { Column } from '../common/Layout';
import { useWide } from '../common/pane';
import { Scroll } from '../common/Scroll';
import { space } from '../common/theme';
import { Toolbar } from '../common/Toolbar';

interface Chapter {
  label: string;
  content: ReactNode;
}

/** How far above a chapter's top the page counts as having reached it. */
const LEAD = 120;

function OneColumn({ chapters }: { chapters: readonly Chapter[] }) {
  const scroll = useRef<ComponentRef<typeof Scroll>>(null);
  const heights = useRef<number[]>([]);
  const [current, setCurrent] = useState(0);
  // From heights, since a browser reports no layout for a view that only moves.
  const topOf = (index: number) => heights.current.slice(0, index).reduce((a, b) => a + b, 0);
  const follow = ({ contentOffset }: NativeScrollEvent) =>
    setCurrent(chapters.slice(1).filter((_, at) => topOf(at + 1) - LEAD <= contentOffset.y).length);
  const jump = (index: number) => {
    scroll.current?.scrollTo({ y: topOf(index), animated: false });
    setCurrent(index);
  };
  return (
    <>
      <Toolbar>
        <Choices
          label="Go to"
          choices={chapters.map(({ label }, value) => ({ value, label }))}
          value={current}
          onChange={jump}
        />
      </Toolbar>
      <Scroll
        ref={scroll}
        onScroll={({ nativeEvent }) => follow(nativeEvent)}
        scrollEventThrottle={16}
        contentContainerStyle={styles.page}
      >
        {chapters.map(({ label, content }, index) => (
          <Column
            key={label}
            gap="xl"
            style={styles.chapter}
            onLayout={({ nativeEvent }) => {
              heights.current[index] = nativeEvent.layout.height;
            }}
          >
            {content}
          </Column>
        ))}
      </Scroll>
    </>
  );
}

/** A long page with keys that jump to its parts. A tablet shows the two halves side by side. */
export function Chapters({ halves }: { halves: readonly (readonly Chapter[])[] }): ReactElement {
  if (!useWide()) {
    return <OneColumn chapters={halves.flat()} />;
  }
  return (
    <Scroll contentContainerStyle={[styles.page, styles.halves]}>
      {halves.map(half => (
        <Column key={half[0].label} fill>
          {half.map(({ label, content }) => (
            <Column key={label} gap="xl" style={styles.chapter}>
              {content}
            </Column>
          ))}
        </Column>
      ))}
    </Scroll>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.lg },
  halves: { flexDirection: 'row', gap: space.xl },
  chapter: { paddingBottom: space.xl },
});
