import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { columnName } from '../../api/import/columns';
import { FIELD_LABELS, SHOWN_FIELDS, type ShownField } from '../../api/import/headings';
import type { Readable } from '../../api/import/preview';
import { assignColumn } from '../../api/import/readItems';
import { Key } from '../ui/Key';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { listDefaults } from '../screen/PagedList';
import { Screen } from '../screen/Screen';
import { Sheet } from '../screen/Sheet';
import { Toggle } from '../ui/Toggle';
import { JobProgress } from '../job/JobProgress';
import type { JobState } from '../job/useJob';
import type { Revise } from './useImport';
import { columnsText } from './words';

interface Props {
  preview: Readable;
  job: JobState;
  revise: Revise;
  onClose: () => void;
}

/** Lists the fields, and then the file's columns for the one that was tapped. */
export function ColumnsSheet({ preview, job, revise, onClose }: Props): ReactElement {
  const { reading, corrections } = preview;
  const { headings, mapping, examples } = reading;
  const [field, setField] = useState<ShownField | null>(null);

  if (field) {
    const choose = (column: number | null) => {
      revise({ corrections: assignColumn(corrections, mapping, field, column) });
      setField(null);
    };
    const title = `Column for ${FIELD_LABELS[field]}`;
    return (
      <Sheet label={title} onClose={() => setField(null)}>
        <Screen title={title} scroll={false}>
          <FlashList
            {...listDefaults}
            data={[null, ...headings.keys()].map(column => ({ column }))}
            renderItem={({ item: { column } }) => (
              <ListRow
                title={column === null ? 'None' : columnName(headings, column)}
                detail={column === null ? undefined : examples[column]}
                selected={
                  column === null ? mapping[field].length === 0 : mapping[field].includes(column)
                }
                onPress={() => choose(column)}
              />
            )}
          />
        </Screen>
      </Sheet>
    );
  }
  return (
    <Sheet label="Columns" onClose={onClose}>
      <Screen
        title="Columns"
        footer={
          <JobProgress job={job}>
            <Key label="Done" tone="main" shape="large" onPress={onClose} />
          </JobProgress>
        }
      >
        <Toggle
          label="The file has headings"
          hint="Turn this off if its first row is an item."
          value={!corrections.noHeadings}
          onChange={has => revise({ corrections: { ...corrections, noHeadings: !has } })}
        />
        <Column>
          {SHOWN_FIELDS.map(shown => (
            <ListRow
              key={shown}
              title={FIELD_LABELS[shown]}
              value={columnsText(reading, shown) || 'None'}
              valueDetail={mapping[shown].map(column => examples[column]).find(Boolean)}
              onPress={() => job.label === null && setField(shown)}
            />
          ))}
        </Column>
      </Screen>
    </Sheet>
  );
}
