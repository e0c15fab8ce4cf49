import { makeBackup } from '../../api/backup/makeBackup';
import { useToast } from '../screen/toast';
import { useJob, type JobState } from '../job/useJob';

export const BACKUP_CAUTION = "The file holds your customers' details, so keep it private.";

const WORDS = {
  label: 'Backing up',
  failure: "Couldn't finish the backup. Check your free space and try again.",
};

export function useBackup(): { job: JobState; backUp: () => Promise<void> } {
  const job = useJob();
  const toast = useToast();
  const backUp = () =>
    job.run(WORDS, async (books, progress) => {
      if (await makeBackup(books, progress)) {
        toast('Backup made. Keep it somewhere other than this device.');
      }
    });
  return { job, backUp };
}
