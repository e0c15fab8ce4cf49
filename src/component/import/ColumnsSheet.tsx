import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { columnName } from '../../api/import/columns';
import { FIELDS, type Field } from '../../api/import/fields';
import { assignColumns } from '../../api/import/layout';
import type { Readable } from '../../api/import/preview';
import { Key } from '../ui/Key';
import { Column, Section } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { listDefaults } from '../screen/PagedList';
import { Screen } from '../screen/Screen';
import { Sheet } from '../screen/Sheet';
import { Toggle } from '../ui/Toggle';
import { JobProgress } from '../job/JobProgress';
import type { JobState } from '../job/useJob';
import type { Revise } from './useImport';
import { columnsText, shownFields } from './words';

const MOST_LISTED = 100;

interface Props {
  preview: Readable;
  job: JobState;
  revise: Revise;
  onClose: () => void;
}

/** Lists the fields, and then the file's columns for the one that was tapped. */
export function ColumnsSheet({ preview, job, revise, onClose }: Props): ReactElement {
  const { reading, corrections } = preview;
  const { headings, mapping, examples, unused } = reading;
  const [field, setField] = useState<Field | null>(null);

  if (field) {
    // A variant or an address may be several columns, so its list stays open.
    const several = Boolean(FIELDS[field].join);
    const choose = (column: number | null) => {
      const others = several ? mapping[field].filter(at => at !== column) : [];
      const dropped = several && others.length < mapping[field].length;
      const chosen = column === null ? [] : dropped ? others : [...others, column];
      revise({ corrections: assignColumns(corrections, mapping, field, chosen) });
      if (!several || column === null) {
        setField(null);
      }
    };
    const title = `${several ? 'Columns' : 'Column'} for ${FIELDS[field].label}`;
    return (
      <Sheet label={title} onClose={() => setField(null)}>
        <Screen
          title={title}
          scroll={false}
          footer={
            several ? (
              <Key label="Done" tone="main" shape="large" onPress={() => setField(null)} />
            ) : undefined
          }
        >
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
          hint="Turn this off if its first row is one to import."
          value={!corrections.noHeadings}
          onChange={has => revise({ corrections: { ...corrections, noHeadings: !has } })}
        />
        <Column>
          {shownFields(reading).map(shown => (
            <ListRow
              key={shown}
              title={FIELDS[shown].label}
              value={columnsText(reading, shown) || 'None'}
              valueDetail={mapping[shown].map(column => examples[column]).find(Boolean)}
              onPress={() => job.label === null && setField(shown)}
            />
          ))}
        </Column>
        {unused.length > 0 && (
          <Section title="Not used">
            <Column>
              {unused.slice(0, MOST_LISTED).map(column => (
                <ListRow
                  key={column}
                  title={columnName(headings, column)}
                  detail={examples[column]}
                />
              ))}
            </Column>
          </Section>
        )}
      </Screen>
    </Sheet>
  );
}
