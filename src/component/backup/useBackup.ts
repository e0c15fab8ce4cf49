import { makeBackup } from '../../api/backup/makeBackup';
import { useBackgroundJob } from '../job/background';
import type { JobState } from '../job/useJob';
import { useAsk } from '../screen/ask';
import { useToast } from '../screen/toast';

const WORDS = { label: 'Backing up', failure: "Couldn't finish the backup. Try again." };

export function useBackup(): {
  job: JobState;
  backUp: (by: 'sharing' | 'saving') => Promise<void>;
} {
  const job = useBackgroundJob('backup');
  const toast = useToast();
  const ask = useAsk();
  const wasSent = async () =>
    (await ask({
      title: 'Was the backup sent?',
      text: "The other app didn't say. Save to a file always does.",
      answers: [{ label: 'Yes, it was sent' }],
      cancel: 'No',
    })) !== null;
  const backUp = (by: 'sharing' | 'saving') =>
    job.run(WORDS, async (books, progress) => {
      if (await makeBackup(books, progress, { by, wasSent })) {
        toast('Backup made. Keep it somewhere other than this device.');
      }
    });
  return { job, backUp };
}
