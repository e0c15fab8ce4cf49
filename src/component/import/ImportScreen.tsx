import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../ui/EmptyState';
import { HeaderKey } from '../ui/HeaderKey';
import { Key } from '../ui/Key';
import { Column, Panel } from '../ui/Layout';
import { useWide } from '../screen/pane';
import { Screen } from '../screen/Screen';
import { Scroll } from '../screen/Scroll';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { ColumnsSheet } from './ColumnsSheet';
import { EncodingKey } from './EncodingKey';
import { ImportKeys } from './ImportKeys';
import { Review } from './Review';
import { StepList } from './StepList';
import { useImport } from './useImport';
import { JobProgress } from '../job/JobProgress';

const TITLE = 'Import items';
const HINTS = [
  ['From a spreadsheet', 'Save it as CSV, with headings such as Name, Quantity, Cost and Price.'],
  [
    'From another app',
    'Export your items as CSV from Square, Shopify, Loyverse, WooCommerce, Zoho or Etsy.',
  ],
];

function Welcome() {
  return (
    <>
      <EmptyState
        icon="file-upload-outline"
        title="Bring your items in"
        text="You see every row first, and nothing changes until you import."
      />
      <Panel>
        {HINTS.map(([title, text]) => (
          <Column key={title} gap="xs">
            <Text variant="strong">{title}</Text>
            <Text color="muted">{text}</Text>
          </Column>
        ))}
      </Panel>
    </>
  );
}

export function ImportScreen(): ReactElement {
  const wide = useWide();
  const { preview, picks, job, pick, revise, start } = useImport();
  const [mapping, setMapping] = useState(false);

  if (!preview?.sheet) {
    return (
      <Screen
        title={TITLE}
        footer={
          <JobProgress job={job}>
            <Key label="Choose file" icon="file-outline" tone="main" shape="large" onPress={pick} />
          </JobProgress>
        }
      >
        {preview ? (
          <EmptyState icon="alert-outline" title={preview.fileName} text={preview.reason}>
            <EncodingKey encoding={preview.encoding} onChange={encoding => revise({ encoding })} />
          </EmptyState>
        ) : (
          <Welcome />
        )}
      </Screen>
    );
  }

  const review = <Review preview={preview} revise={revise} onColumns={() => setMapping(true)} />;
  return (
    <Screen
      title={TITLE}
      scroll={false}
      full={wide}
      actions={<HeaderKey label="Change file" icon="folder-open-outline" onPress={pick} />}
      footer={
        <JobProgress job={job}>
          <ImportKeys preview={preview} onImport={start} />
        </JobProgress>
      }
    >
      <Column key={picks} fill style={styles.panes}>
        {wide && (
          <Column style={styles.side}>
            <Scroll contentContainerStyle={styles.review}>{review}</Scroll>
          </Column>
        )}
        <StepList plan={preview.plan}>{!wide && review}</StepList>
      </Column>
      {mapping && (
        <ColumnsSheet
          preview={preview}
          job={job}
          revise={revise}
          onClose={() => setMapping(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  side: { width: '42%', minWidth: 340, maxWidth: 480 },
  review: { paddingLeft: space.lg, paddingBottom: space.lg },
});
