import type { ReactElement } from 'react';
import { FIELD_LABELS, SHOWN_FIELDS, type ShownField } from '../../api/import/headings';
import type { NumberQuestion } from '../../api/import/marks';
import type { Readable } from '../../api/import/preview';
import { useFormat } from '../books/business';
import { Choices } from '../ui/Choices';
import { Key } from '../ui/Key';
import { Cells, Column, Display, Panel, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { EncodingKey } from './EncodingKey';
import type { Revise } from './useImport';
import { columnsText, planText } from './words';

const EXISTING = [
  { value: 'skip', label: 'Skip them' },
  { value: 'update', label: 'Update them' },
] as const;

const PRICE_FIELDS = ['unitCost', 'salePrice'] as const;
/** Listed even when the file has no column for them. */
const MAIN_FIELDS: readonly ShownField[] = ['name', 'quantity', ...PRICE_FIELDS];

interface Props {
  preview: Readable;
  revise: Revise;
}

function Summary({ preview: { fileName, reading, plan } }: Pick<Props, 'preview'>) {
  const format = useFormat();
  const { steps, counts } = plan;
  return (
    <Display gap="xs">
      <Text variant="label" color="glowMuted">
        {[reading.source.name, fileName].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="title" color="glow">
        {format.count(steps.length - counts.leftOut, 'item')}
      </Text>
      <Text variant="label" color="glowMuted">
        {planText(plan, format)}
      </Text>
    </Display>
  );
}

function Question({ preview, revise, question }: Props & { question: NumberQuestion }) {
  const { corrections } = preview;
  const { field, row, text, readings, answer } = question;
  const label = FIELD_LABELS[field];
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

function Existing({ preview: { plan, choices }, revise }: Props) {
  const format = useFormat();
  const count = plan.counts.skip + plan.counts.update + plan.counts.unchanged;
  if (count === 0 && choices.existing === 'skip') {
    return null;
  }
  return (
    <Panel>
      <Text variant="strong">
        {`${format.count(count, 'row matches an item', 'rows match items')} that you have`}
      </Text>
      <Choices
        label="Items that you have"
        choices={EXISTING}
        value={choices.existing}
        onChange={existing => revise({ choices: { ...choices, existing } })}
      />
      {choices.existing === 'update' && (
        <Toggle
          label="Update stock too"
          hint="Replaces your counts with the file's. A blank cell never changes anything."
          value={choices.updateStock}
          onChange={updateStock => revise({ choices: { ...choices, updateStock } })}
        />
      )}
    </Panel>
  );
}

/** A file without prices imports without fault, but makes every profit figure wrong. */
function MissingPrices({ preview, onColumns }: Pick<Props, 'preview'> & { onColumns: () => void }) {
  const { reading, plan } = preview;
  const missing = PRICE_FIELDS.filter(field => reading.mapping[field].length === 0);
  if (reading.hold || missing.length === 0 || plan.counts.add + plan.counts.overLimit === 0) {
    return null;
  }
  const names = missing.map(field => FIELD_LABELS[field].toLowerCase()).join(' or ');
  return (
    <Notice tone="warning" text={`No column was found for ${names}, so new items get 0.`}>
      <Key label="Choose the columns" shape="small" onPress={onColumns} />
    </Notice>
  );
}

function MatchedColumns({ reading }: Pick<Readable, 'reading'>) {
  const fields = SHOWN_FIELDS.filter(f => MAIN_FIELDS.includes(f) || columnsText(reading, f));
  return (
    <Column gap="xs">
      {fields.map(field => (
        <Row key={field} accessible>
          <Text variant="caption" color="muted">
            {FIELD_LABELS[field]}
          </Text>
          <Column fill>
            <Text
              variant="label"
              align="right"
              color={columnsText(reading, field) ? 'ink' : 'warning'}
            >
              {columnsText(reading, field) || 'No column'}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

/** What the file holds, and all that the owner can decide about it. */
export function Review({
  preview,
  revise,
  onColumns,
}: Props & { onColumns: () => void }): ReactElement {
  const { sheet, reading, encoding } = preview;
  const { hold, questions, remarks } = reading;
  const encodingKey = (
    <EncodingKey encoding={encoding} onChange={next => revise({ encoding: next })} />
  );
  return (
    <Column gap="md">
      <Summary preview={preview} />
      {hold?.needs === 'encoding' && (
        <Notice tone="warning" text={`${hold.message} Choose the one that makes it read well.`}>
          <Column fill>{encodingKey}</Column>
        </Notice>
      )}
      {hold?.needs === 'columns' && (
        <Notice tone="warning" text={`${hold.message} Choose the column that holds the names.`} />
      )}
      {hold?.needs === 'items' && <Notice tone="warning" text={hold.message} />}
      <MissingPrices preview={preview} onColumns={onColumns} />
      {questions.map(question => (
        <Question key={question.field} preview={preview} revise={revise} question={question} />
      ))}
      {remarks.map(({ row, message }) => (
        <Notice key={`${row} ${message}`} tone="warning" text={`Row ${row}: ${message}`} />
      ))}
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
