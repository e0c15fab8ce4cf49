import { useState, type ReactElement } from 'react';
import { checkBackup, checkSafetyCopy } from '../../api/backup/restoreBackup';
import { restoreBackup, type CheckedBackup } from '../../api/backup/restoreBackup';
import type { SafetyCopy } from '../../api/backup/safetyCopies';
import type { Job } from '../../api/job';
import type { ScreenProps } from '../../navigation/routes';
import { useBooks } from '../books/books';
import { EmptyState } from '../ui/EmptyState';
import { Key } from '../ui/Key';
import { Screen } from '../screen/Screen';
import { useToast } from '../screen/toast';
import { JobProgress } from '../job/JobProgress';
import { RestorePreview } from './RestorePreview';
import { SafetyCopies } from './SafetyCopies';
import { useJob } from '../job/useJob';

const CHECKING = {
  label: 'Checking the backup',
  failure: "Couldn't read that file. Save it to this device and choose it again.",
};
const RESTORING = {
  label: 'Restoring',
  failure: "Couldn't restore, so nothing has changed. Check your free space and try again.",
};

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactElement {
  const [backup, setBackup] = useState<CheckedBackup>();
  const books = useBooks();
  const job = useJob();
  const toast = useToast();
  const busy = job.label !== null;

  const check = (work: (progress: Job) => Promise<CheckedBackup>) => {
    setBackup(undefined);
    return job.run(CHECKING, async (_, progress) => setBackup(await work(progress)));
  };
  const pick = () =>
    books.device.files.pick().then(
      file => file && check(progress => checkBackup(books, file, progress)),
      () => toast("Couldn't open that file; try again"),
    );
  const checkCopy = (copy: SafetyCopy) => check(progress => checkSafetyCopy(books, copy, progress));
  const restore = (checked: CheckedBackup) =>
    job.run(RESTORING, async (_, progress) => {
      await restoreBackup(books, checked, progress);
      setBackup(undefined);
      toast(`${checked.contents.business} is restored.`);
      // Any screen beneath still shows the old books. A first set-up goes to Home by itself.
      if (checked.replaces) {
        navigation.reset({ routes: [{ name: 'Home' }] });
      }
    });

  return (
    <Screen
      title="Restore"
      footer={
        <JobProgress job={job}>
          <Key
            label={backup ? 'Restore this backup' : 'Choose a backup'}
            icon={backup ? 'backup-restore' : 'folder-open-outline'}
            tone="main"
            shape="large"
            onPress={() => (backup ? restore(backup) : pick())}
          />
        </JobProgress>
      }
    >
      {backup ? (
        <>
          <RestorePreview backup={backup} />
          <Key label="Choose another file" tone="quiet" disabled={busy} onPress={pick} />
        </>
      ) : (
        <>
          <EmptyState
            icon="backup-restore"
            title="Bring your books back"
            text="Choose a .backup file made in Settings, on this device or another. You'll see what it holds before anything changes."
          />
          <SafetyCopies disabled={busy} onChoose={checkCopy} />
        </>
      )}
    </Screen>
  );
}
