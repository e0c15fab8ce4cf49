import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Key } from '../ui/Key';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { radius, space, themed } from '../ui/theme';
import type { JobState } from './useJob';

interface Props {
  job: Omit<JobState, 'run'>;
  /** The keys that start the work. The progress bar takes their place while it runs. */
  children: ReactNode;
}

export function JobProgress({ job, children }: Props): ReactElement {
  const styles = useStyles();
  const { label, percent, problem, cancel } = job;
  if (label === null) {
    return (
      <>
        {problem ? <Notice tone="danger" text={problem} /> : null}
        {children}
      </>
    );
  }
  return (
    <Row gap="lg" style={styles.row}>
      <Column
        fill
        gap="sm"
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Row>
          <Column fill>
            <Text variant="label">{label}</Text>
          </Column>
          <Text variant="label" color="muted">{`${percent}%`}</Text>
        </Row>
        <View style={styles.track}>
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      </Column>
      <Key label="Cancel" onPress={cancel} />
    </Row>
  );
}

const useStyles = themed(colors => ({
  // As tall as a large key, so that the footer holds still.
  row: { minHeight: 60 },
  track: { borderRadius: radius.sm, overflow: 'hidden', backgroundColor: colors.line },
  done: { height: space.md, backgroundColor: colors.main },
}));
