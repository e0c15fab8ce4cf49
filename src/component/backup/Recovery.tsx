import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { recoverFrom, startAfresh, type BooksLost, type Place } from '../../api/backup/recovery';
import { checkCopyFile, checkFile, type CheckedFile } from '../../api/backup/restoreBackup';
import type { Job } from '../../api/job';
import { createFormat } from '../../api/value/format';
import { FormatContext } from '../books/business';
import { JobProgress } from '../job/JobProgress';
import { ShareLogKey } from '../job/LogSection';
import { AskProvider, useAsk } from '../screen/ask';
import { Key } from '../ui/Key';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { COLUMN, space, themed } from '../ui/theme';
import { Copies } from './Copies';
import { RecoveryPreview } from './RestorePreview';
import { useBareJob, useRemains } from './useRecovery';
import { CHECKING, RESTORING } from './words';

const WHAT_HAPPENED = {
  damaged: {
    title: 'Your books are damaged',
    text: "Part of their file can't be read, so its figures can't be trusted.",
  },
  missing: {
    title: 'Your books are missing',
    text: 'This device had books, but their file is now empty.',
  },
};

interface Props {
  place: Place;
  how: BooksLost['how'];
  onDone: () => void;
}

function Choose({ place, how, onDone }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const remains = useRemains(place);
  const [chosen, setChosen] = useState<CheckedFile>();
  const job = useBareJob();
  const ask = useAsk();
  if (!remains) {
    return null;
  }
  const { copies, held } = remains;
  const busy = job.label !== null;

  const check = (work: (progress: Job) => Promise<CheckedFile | undefined>) =>
    job.run(CHECKING, async progress => setChosen(await work(progress)));
  const pick = () =>
    check(async progress => {
      const file = await place.device.files.pick();
      return file ? checkFile(file, progress) : undefined;
    });
  const restore = (file: CheckedFile) =>
    job.run(RESTORING, progress => recoverFrom(place, file, progress).then(onDone));
  const startAgain = async () => {
    const text = 'The app starts empty. The damaged file and your copies stay on this device.';
    if (
      await ask({
        title: 'Start with new books?',
        text,
        answers: [{ label: 'Start again', tone: 'danger' }],
      })
    ) {
      await job.run({ label: 'Starting again', failure: "Couldn't start again." }, () =>
        startAfresh(place).then(onDone),
      );
    }
  };

  const ways =
    copies.length > 0 ? 'Go back to a copy, or restore a backup.' : 'Restore a backup to carry on.';
  return (
    <Column fill style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="title" role="heading" aria-level={1}>
          {WHAT_HAPPENED[how].title}
        </Text>
        {chosen ? (
          <>
            <RecoveryPreview backup={chosen} held={held} />
            <Key
              label="Choose another"
              tone="quiet"
              disabled={busy}
              onPress={() => setChosen(undefined)}
            />
          </>
        ) : (
          <>
            <Text color="muted">{`${WHAT_HAPPENED[how].text} ${ways} You'll see what would be lost first, and nothing is deleted.`}</Text>
            <Copies
              copies={copies}
              disabled={busy}
              onChoose={copy => check(progress => checkCopyFile(place.device, copy, progress))}
            />
            <Key label="Try opening them again" tone="quiet" disabled={busy} onPress={onDone} />
            <ShareLogKey tone="quiet" />
            <Key label="Start with new books" tone="danger" disabled={busy} onPress={startAgain} />
          </>
        )}
      </ScrollView>
      <Column gap="sm" style={styles.footer}>
        <JobProgress job={job}>
          <Key
            label={chosen ? 'Restore this backup' : 'Choose a backup'}
            tone="main"
            shape="large"
            onPress={() => (chosen ? restore(chosen) : pick())}
          />
        </JobProgress>
      </Column>
    </Column>
  );
}

/** Takes the app's place when the books cannot be used. */
export function Recovery(props: Props): ReactElement {
  const { locale } = props.place.device;
  const format = useMemo(() => createFormat(locale, locale.currency), [locale]);
  return (
    <FormatContext value={format}>
      <AskProvider>
        <Choose {...props} />
      </AskProvider>
    </FormatContext>
  );
}

const useStyles = themed(colors => ({
  page: { width: '100%', maxWidth: COLUMN, alignSelf: 'center' },
  content: { padding: space.lg, paddingTop: space.xl, gap: space.lg },
  footer: {
    padding: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
