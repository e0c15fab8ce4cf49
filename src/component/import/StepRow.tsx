import { memo, type ReactElement } from 'react';
import type { Action, Step } from '../../api/import/plan';
import type { Format } from '../../api/value/format';
import type { BadgeProps } from '../ui/Badge';
import { useFormat } from '../books/business';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { radius, space, themed, useColors } from '../ui/theme';

const BADGES: Record<Action, BadgeProps | undefined> = {
  add: undefined,
  update: { label: 'Update', tone: 'good' },
  unchanged: { label: 'Unchanged', tone: 'neutral' },
  skip: { label: 'Skipped', tone: 'neutral' },
  overLimit: { label: 'Needs Pro', tone: 'warning' },
  leftOut: { label: 'Left out', tone: 'danger' },
};

function detailOf({ row, fields, existing }: Step, format: Format): string {
  const stock = fields?.tracked
    ? `${format.quantity(fields.quantity, fields.unit)} in stock`
    : fields && 'Not tracked';
  const archived = (existing ? existing.archived : row.archived) && 'Archived';
  const was = existing && existing.name !== fields?.name && `Was ${existing.name}`;
  return [`Row ${row.row}`, was, archived, stock, fields?.sku, fields?.barcode]
    .filter(Boolean)
    .join(' · ');
}

function ProblemLine({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.problem}>
      <Icon name="alert-outline" size={18} color={useColors().warning} />
      <Column fill>
        <Text variant="caption" color="warning">
          {text}
        </Text>
      </Column>
    </Row>
  );
}

/** A row of the file, as its item will be after the import. */
export const StepRow = memo(function StepRow({ step }: { step: Step }) {
  const styles = useStyles();
  const format = useFormat();
  const { row, fields, action, problems } = step;
  return (
    <Column style={styles.step}>
      <ListRow
        title={fields?.name ?? (row.given.name || 'No name')}
        detail={detailOf(step, format)}
        badge={BADGES[action]}
        value={fields ? format.money(fields.salePrice) : undefined}
        valueDetail={
          fields
            ? fields.unitCost === null
              ? 'No cost'
              : `Cost ${format.cost(fields.unitCost, 'list')}`
            : undefined
        }
      />
      {problems.map((text, index) => (
        <ProblemLine key={index} text={text} />
      ))}
    </Column>
  );
});

const useStyles = themed(colors => ({
  step: { marginBottom: 2, borderRadius: radius.sm, backgroundColor: colors.surface },
  problem: { alignItems: 'flex-start', paddingHorizontal: space.md, paddingBottom: space.sm },
}));
