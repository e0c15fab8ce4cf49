import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Key } from '../ui/Key';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { space, themed } from '../ui/theme';
import { useUnwatchedJob, type BackgroundJob } from './background';

function Strip({ job, top }: { job: BackgroundJob; top: number }) {
  const styles = useStyles();
  const { label, percent, problem, handOver, dismiss } = job;
  return (
    <Row role="status" style={[styles.strip, { paddingTop: top + space.xs }]}>
      <Column fill>
        <Text variant="label" color={problem ? 'danger' : 'onTint'} maxFontSizeMultiplier={1.3}>
          {problem ?? (handOver ? 'Your file is ready' : `${label} · ${percent}%`)}
        </Text>
      </Column>
      {handOver && <Key label="Get the file" shape="small" onPress={handOver} />}
      <Key
        label={problem ? 'Dismiss' : 'Stop'}
        icon="close"
        shape="icon"
        tone="quiet"
        onPress={dismiss}
      />
    </Row>
  );
}

/** Shows, above every screen, the work that was started on another. */
export function WithBackgroundStrip({ children }: { children: ReactNode }): ReactElement {
  const job = useUnwatchedJob();
  const insets = useSafeAreaInsets();
  const shown = job !== undefined;
  const below = useMemo(() => (shown ? { ...insets, top: 0 } : insets), [shown, insets]);
  return (
    <Column fill>
      {job && <Strip job={job} top={insets.top} />}
      <SafeAreaInsetsContext value={below}>{children}</SafeAreaInsetsContext>
    </Column>
  );
}

const useStyles = themed(colors => ({
  strip: {
    backgroundColor: colors.tint,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingBottom: space.xs,
  },
}));
