import type { ReactElement } from 'react';
import { isBackupDue, snoozeBackupReminder } from '../../api/transfer/backup/lastBackup';
import { useRead } from '../common/books';
import { Key } from '../common/Key';
import { Cells, Column, Panel } from '../common/Layout';
import { Text } from '../common/Text';
import { useSave } from '../common/useSave';
import { JobProgress } from './JobProgress';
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
