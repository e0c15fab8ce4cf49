import type { ReactElement } from 'react';
import { columnName, EVERYWHERE } from '../../api/import/columns';
import { FIELDS } from '../../api/import/fields';
import type { NumberQuestion } from '../../api/import/marks';
import type { Readable } from '../../api/import/preview';
import { useFormat } from '../books/business';
import { Labelled } from '../form/Field';
import { Choices } from '../ui/Choices';
import { Key } from '../ui/Key';
import { Cells, Column, Display, Panel } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { EncodingKey } from './EncodingKey';
import { Doubts, Existing } from './Matches';
import { Beside } from './Beside';
import type { Revise } from './useImport';
import { columnsText, fieldsInUse, planText, WORDS } from './words';

const LACKS = [
  ['unitCost', 'have no cost until you give one'],
  ['salePrice', 'get a price of 0'],
] as const;
const MOST_UNUSED = 12;

interface Props {
  preview: Readable;
  revise: Revise;
}

function Summary({ preview: { file, kind, reading, plan } }: Pick<Props, 'preview'>) {
  const format = useFormat();
  const { steps, counts, total } = plan;
  const figure = format.count(steps.length - counts.leftOut, WORDS[kind].row);
  return (
    <Display gap="xs">
      <Text variant="label" color="glowMuted">
        {[reading.source.name, file.name].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="title" color="glow">
        {total
          ? `${figure}, ${kind === 'customers' ? 'owing ' : ''}${format.money(total)}`
          : figure}
      </Text>
      <Text variant="label" color="glowMuted">
        {planText(plan, kind, format)}
      </Text>
    </Display>
  );
}

function Question({ preview, revise, question }: Props & { question: NumberQuestion }) {
  const { corrections } = preview;
  const { field, row, text, readings, answer } = question;
  const label = FIELDS[field].label;
  const { marks } = useFormat().locale;
  return (
    <Notice
      tone={answer ? 'good' : 'warning'}
      icon="help-circle-outline"
      text={`${label} in row ${row} is “${text}”. Which number is that? Others like it are read the same way.`}
    >
      <Column fill>
        <Choices
          label={`${label} in row ${row}`}
          choices={readings.map(r => ({ ...r, label: r.label.replace('.', marks.decimal) }))}
          value={answer}
          onChange={mark =>
            revise({
              corrections: { ...corrections, marks: { ...corrections.marks, [field]: mark } },
            })
          }
        />
      </Column>
    </Notice>
  );
}

/** Which part of the file is read, where it has several. */
function Parts({ preview: { sheet, reading, corrections }, revise }: Props) {
  const { locations, location } = reading;
  return (
    <>
      {sheet.tables.length > 1 && (
        <Labelled label="Sheet">
          <Choices
            label="Sheet"
            choices={sheet.tables.map(({ name }) => ({ value: name, label: name }))}
            value={sheet.name}
            onChange={sheetName => sheetName !== sheet.name && revise({ sheetName })}
          />
        </Labelled>
      )}
      {locations.length > 0 && (
        <Labelled label="Stock at">
          <Choices
            label="Stock at"
            choices={locations.map(value => ({
              value,
              label: value === EVERYWHERE ? 'All, added up' : value,
            }))}
            value={location}
            onChange={next => revise({ corrections: { ...corrections, location: next } })}
          />
        </Labelled>
      )}
    </>
  );
}

/** A file without prices imports without fault, but makes every profit figure wrong. */
function MissingPrices({ preview, onColumns }: Pick<Props, 'preview'> & { onColumns: () => void }) {
  const { kind, reading, plan } = preview;
  const missing = LACKS.filter(([field]) => reading.mapping[field].length === 0);
  const adds = plan.counts.add + plan.counts.overLimit;
  if (kind !== 'items' || reading.hold || missing.length === 0 || adds === 0) {
    return null;
  }
  const names = missing.map(([field]) => FIELDS[field].label.toLowerCase()).join(' or ');
  const result = missing.map(([, lack]) => lack).join(', and ');
  return (
    <Notice tone="warning" text={`No column was found for ${names}, so new items ${result}.`}>
      <Key label="Choose the columns" shape="small" onPress={onColumns} />
    </Notice>
  );
}

function MatchedColumns({ reading }: Pick<Readable, 'reading'>) {
  const { unused, headings } = reading;
  const names = unused.slice(0, MOST_UNUSED).map(column => columnName(headings, column));
  const more = unused.length - names.length;
  return (
    <Column gap="xs">
      {fieldsInUse(reading).map(field => (
        <Beside key={field} label={FIELDS[field].label} accessible>
          <Text
            variant="label"
            align="right"
            color={columnsText(reading, field) ? 'ink' : 'warning'}
          >
            {columnsText(reading, field) || 'No column'}
          </Text>
        </Beside>
      ))}
      {names.length > 0 && (
        <Text variant="caption" color="warning">
          {`Not used: ${names.join(' · ')}${more > 0 ? `, and ${more} more under Columns` : ''}`}
        </Text>
      )}
    </Column>
  );
}

/** What the file holds, and all that the owner can decide about it. */
export function Review({
  preview,
  revise,
  onColumns,
  onOpen,
}: Props & { onColumns: () => void; onOpen: (row: number) => void }): ReactElement {
  const { sheet, reading, encoding, corrections } = preview;
  const { hold, questions, remarks, foreign } = reading;
  const { currency } = useFormat();
  const encodingKey = (
    <EncodingKey encoding={encoding} onChange={next => revise({ encoding: next })} />
  );
  return (
    <Column gap="md">
      <Summary preview={preview} />
      <Parts preview={preview} revise={revise} />
      {hold?.needs === 'encoding' && (
        <Notice tone="warning" text={`${hold.message} Choose the one that makes it read well.`}>
          <Column fill>{encodingKey}</Column>
        </Notice>
      )}
      {hold?.needs === 'columns' && (
        <Notice tone="warning" text={`${hold.message} Choose which column that is.`} />
      )}
      {hold?.needs === 'rows' && <Notice tone="warning" text={hold.message} />}
      {foreign && (
        <Notice tone={corrections.anyCurrency ? 'good' : 'warning'} text={foreign}>
          <Column fill>
            <Toggle
              label={`Take them as ${currency}`}
              value={corrections.anyCurrency ?? false}
              onChange={anyCurrency => revise({ corrections: { ...corrections, anyCurrency } })}
            />
          </Column>
        </Notice>
      )}
      <MissingPrices preview={preview} onColumns={onColumns} />
      {questions.map(question => (
        <Question key={question.field} preview={preview} revise={revise} question={question} />
      ))}
      {remarks.map(({ row, message }) => (
        <Notice key={`${row} ${message}`} tone="warning" text={`Row ${row}: ${message}`} />
      ))}
      <Doubts preview={preview} revise={revise} onOpen={onOpen} />
      <Existing preview={preview} revise={revise} />
      <Panel>
        <MatchedColumns reading={reading} />
        <Cells min={110}>
          <Key
            label="Columns"
            name="Change columns"
            icon="table-edit"
            shape="small"
            onPress={onColumns}
          />
          {!sheet.marked && hold?.needs !== 'encoding' && encodingKey}
        </Cells>
      </Panel>
    </Column>
  );
}
