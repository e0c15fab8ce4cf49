import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { exportReport } from '../../api/export/exportReport';
import type { DayRange, Period } from '../../api/value/day';
import { Key } from '../ui/Key';
import { Cells } from '../ui/Layout';
import { JobProgress } from '../job/JobProgress';
import { useBackgroundJob } from '../job/background';

const WORDS = { label: 'Exporting the report', failure: "Couldn't export the report; try again" };

export function ReportActions({
  period,
  range,
}: {
  period: Period;
  range: DayRange;
}): ReactElement {
  const { navigate } = useNavigation();
  const job = useBackgroundJob('export');
  return (
    <JobProgress job={job}>
      <Cells>
        <Key
          label="All records"
          name="All records for your accountant"
          shape="large"
          onPress={() => navigate('Export', { period, everything: true })}
        />
        <Key
          label="Export CSV"
          tone="main"
          shape="large"
          onPress={() => job.run(WORDS, (books, run) => exportReport(books, range, run))}
        />
      </Cells>
    </JobProgress>
  );
}
