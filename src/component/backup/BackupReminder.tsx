import type { ReactElement } from 'react';
import { isBackupDue, snoozeBackupReminder } from '../../api/backup/lastBackup';
import { useRead } from '../books/books';
import { Key } from '../ui/Key';
import { Cells, Column, Panel } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useSave } from '../form/useSave';
import { JobProgress } from '../job/JobProgress';
import { BACKUP_CAUTION, useBackup } from './useBackup';

export function BackupReminder(): ReactElement | null {
  const due = useRead(['backupDue'], isBackupDue).data;
  const { job, backUp } = useBackup();
  const { save } = useSave();
  if (!due) {
    return null;
  }
  return (
    <Panel>
      <Column gap="xs" accessible>
        <Text variant="strong">Time for a backup</Text>
        <Text color="muted">{`Some sales have gone a month without one. ${BACKUP_CAUTION}`}</Text>
      </Column>
      <JobProgress job={job}>
        <Cells min={110}>
          <Key label="Back up now" tone="warning" shape="small" onPress={backUp} />
          <Key label="Not now" shape="small" onPress={() => save(snoozeBackupReminder)} />
        </Cells>
      </JobProgress>
    </Panel>
  );
}
