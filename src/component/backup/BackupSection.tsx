import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getLastBackup } from '../../api/backup/lastBackup';
import { useRead } from '../books/books';
import { Key } from '../ui/Key';
import { Cells, Panel, Section } from '../ui/Layout';
import { Loaded } from '../ui/Loaded';
import { Text } from '../ui/Text';
import { JobProgress } from '../job/JobProgress';
import { useBackup } from './useBackup';
import { BACKUP_CAUTION } from './words';
import { useMoment } from '../date/useMoment';

export function BackupSection(): ReactElement {
  const { dispatch } = useNavigation();
  const moment = useMoment();
  const { job, backUp } = useBackup();
  const query = useRead(['lastBackup'], getLastBackup);
  return (
    <Section title="Backup">
      <Loaded query={query}>
        {last => (
          <Panel gap="xs" accessible>
            <Text variant="strong">
              {last ? `Last backup: ${moment(last.madeAt)}` : 'No backup yet'}
            </Text>
            <Text color="muted">
              {`One file with all your books, for a new phone or a lost one. ${BACKUP_CAUTION}`}
            </Text>
          </Panel>
        )}
      </Loaded>
      <JobProgress job={job}>
        <Cells min={150}>
          <Key
            label="Back up now"
            icon="tray-arrow-up"
            shape="small"
            onPress={() => backUp('sharing')}
          />
          <Key
            label="Save to a file"
            icon="content-save-outline"
            shape="small"
            onPress={() => backUp('saving')}
          />
          <Key
            label="Restore a backup"
            icon="backup-restore"
            shape="small"
            // In place of Settings, which so asks about unsaved changes before a restore and not after.
            onPress={() => dispatch(StackActions.replace('Restore'))}
          />
        </Cells>
      </JobProgress>
    </Section>
  );
}
