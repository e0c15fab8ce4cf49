import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Step } from '../../../api/transfer/import/plan';
import { useFormat } from '../../common/business';
import { Choices } from '../../common/Choices';
import { Column } from '../../common/Layout';
import { listDefaults } from '../../common/PagedList';
import { space } from '../../common/theme';
import { StepRow } from './StepRow';

const keyOf = (step: Step) => String(step.row.row);
const renderStep = ({ item }: { item: Step }) => <StepRow step={item} />;

/** Every row of the file, or those with problems. `children` scroll with them, above. */
export function StepList({
  steps,
  children,
}: {
  steps: readonly Step[];
  children?: ReactNode;
}): ReactElement {
  const format = useFormat();
  const [filter, setFilter] = useState<'all' | 'problems'>('all');
  const flawed = useMemo(() => steps.filter(step => step.problems.length > 0), [steps]);
  const header = (
    <Column gap="md" style={(Boolean(children) || flawed.length > 0) && styles.header}>
      {children}
      {flawed.length > 0 && (
        <Choices
          label="Show"
          choices={[
            { value: 'all', label: format.count(steps.length, 'row') },
            { value: 'problems', label: format.count(flawed.length, 'to check', 'to check') },
          ]}
          value={filter}
          onChange={setFilter}
        />
      )}
    </Column>
  );
  return (
    <Column fill>
      <FlashList
        {...listDefaults}
        data={filter === 'problems' && flawed.length > 0 ? flawed : steps}
        keyExtractor={keyOf}
        renderItem={renderStep}
        ListHeaderComponent={header}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.md } });
