import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ImportPlan, Step } from '../../api/import/plan';
import { useFormat } from '../books/business';
import { Choices } from '../ui/Choices';
import { Column } from '../ui/Layout';
import { listDefaults } from '../screen/PagedList';
import { space } from '../ui/theme';
import { StepRow } from './StepRow';

const keyOf = (step: Step) => String(step.row.row);
const renderStep = ({ item }: { item: Step }) => <StepRow step={item} />;

/** Every row of the file, or those with problems. `children` scroll with them, above. */
export function StepList({
  plan: { steps, toCheck },
  children,
}: {
  plan: ImportPlan;
  children?: ReactNode;
}): ReactElement {
  const format = useFormat();
  const [filter, setFilter] = useState<'all' | 'problems'>('all');
  const header = (
    <Column gap="md" style={(Boolean(children) || toCheck.length > 0) && styles.header}>
      {children}
      {toCheck.length > 0 && (
        <Choices
          label="Show"
          choices={[
            { value: 'all', label: format.count(steps.length, 'row') },
            { value: 'problems', label: format.count(toCheck.length, 'to check', 'to check') },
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
        data={filter === 'problems' && toCheck.length > 0 ? toCheck : steps}
        keyExtractor={keyOf}
        renderItem={renderStep}
        ListHeaderComponent={header}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.md } });
