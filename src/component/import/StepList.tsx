import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Readable } from '../../api/import/preview';
import type { Step } from '../../api/import/step';
import { useFormat } from '../books/business';
import { listDefaults } from '../screen/PagedList';
import { Choices } from '../ui/Choices';
import { Column } from '../ui/Layout';
import { space } from '../ui/theme';
import { StepRow } from './StepRow';

const keyOf = (step: Step) => String(step.row.row);

interface Props {
  preview: Readable;
  onOpen: (row: number) => void;
  /** These scroll with the rows, above them. */
  children?: ReactNode;
}

/** Every row of the file, or those that change something, or those with problems. */
export function StepList({ preview: { plan, kind }, onOpen, children }: Props): ReactElement {
  const format = useFormat();
  const [filter, setFilter] = useState('all');
  const views = useMemo(() => {
    const { steps, toCheck } = plan;
    const changes = steps.filter(step => step.action === 'update');
    return [
      { value: 'all', steps, label: format.count(steps.length, 'row') },
      {
        value: 'changes',
        steps: changes.length < steps.length ? changes : [],
        label: format.count(changes.length, 'to update', 'to update'),
      },
      {
        value: 'problems',
        steps: toCheck,
        label: format.count(toCheck.length, 'to check', 'to check'),
      },
    ].filter(view => view.value === 'all' || view.steps.length > 0);
  }, [plan, format]);
  const shown = views.find(view => view.value === filter) ?? views[0];

  const header = (
    <Column gap="md" style={(Boolean(children) || views.length > 1) && styles.header}>
      {children}
      {views.length > 1 && (
        <Choices label="Show" choices={views} value={shown.value} onChange={setFilter} />
      )}
    </Column>
  );
  return (
    <Column fill>
      <FlashList
        {...listDefaults}
        data={shown.steps}
        keyExtractor={keyOf}
        renderItem={({ item }) => <StepRow step={item} kind={kind} onOpen={onOpen} />}
        ListHeaderComponent={header}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.md } });
