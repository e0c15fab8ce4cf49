import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { NameCursor } from '../../api/database/fragments';
import type { Item } from '../../api/item/item';
import { fillEarlierLines, firstCostSchema, listUncostedItems } from '../../api/item/missingCosts';
import { updateItem } from '../../api/item/saveItem';
import { useFormat } from '../books/business';
import { FormNumber } from '../form/form';
import { useSave } from '../form/useSave';
import { priceText } from '../scanner/ItemListRow';
import { useLeaveGuard } from '../screen/leaving';
import { PagedList } from '../screen/PagedList';
import { Screen } from '../screen/Screen';
import { Sheet } from '../screen/Sheet';
import { useToast } from '../screen/toast';
import { EmptyState } from '../ui/EmptyState';
import { Key } from '../ui/Key';
import { Panel } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Toolbar } from '../ui/Toolbar';
import { useFillingText } from './FillOffer';

function CostForm({ item }: { item: Item }) {
  const format = useFormat();
  const form = useForm({
    resolver: zodResolver(firstCostSchema),
    defaultValues: { unitCost: item.unitCost },
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const { save, saving } = useSave(form);
  const toast = useToast();
  const typed = firstCostSchema.safeParse(useWatch({ control: form.control }));
  const filling = useFillingText(item.id, typed.data?.unitCost ?? null);
  const isFirst = item.unitCost === null;
  const submit = form.handleSubmit(values =>
    save(async books => {
      await (isFirst ? updateItem(books, item.id, values) : fillEarlierLines(books, item.id));
      toast(`Costs filled in for ${item.name}`);
      leave();
    }),
  );
  return (
    <Screen
      title={item.name}
      footer={
        <Key
          label={isFirst ? 'Save' : 'Fill in'}
          tone="main"
          shape="large"
          busy={saving}
          onPress={submit}
        />
      }
    >
      <Panel>
        <FormNumber
          control={form.control}
          name="unitCost"
          kind="cost"
          label="Unit cost"
          autoFocus={isFirst}
          readOnly={!isFirst}
          hint={
            isFirst
              ? `Sale price: ${priceText(item, format)}. Enter 0 if it cost you nothing.`
              : 'The cost that the item has now'
          }
          onSubmitEditing={() => submit()}
        />
      </Panel>
      {filling && <Notice text={filling} />}
    </Screen>
  );
}

export function MissingCostsScreen(): ReactElement {
  const format = useFormat();
  const [opened, setOpened] = useState<Item | null>(null);
  return (
    <Screen title="Missing costs" scroll={false}>
      <Toolbar>
        <Text color="muted">When goods sell with no cost, the whole price counts as profit.</Text>
      </Toolbar>
      <PagedList<Item, NameCursor>
        queryKey={['uncostedItems']}
        read={listUncostedItems}
        row={item => (
          <ListRow
            title={item.name}
            detail={item.unitCost === null ? 'Give it a cost' : 'Fill in from its cost now'}
            badge={item.unitCost === null ? { label: 'No cost', tone: 'warning' } : undefined}
            value={item.unitCost === null ? undefined : format.cost(item.unitCost, 'list')}
            onPress={() => setOpened(item)}
          />
        )}
        empty={
          <EmptyState
            icon="check"
            title="No costs are missing"
            text="Everything sold from stock has a cost, so your profit is complete."
          />
        }
      />
      {opened && (
        <Sheet label={opened.name} onClose={() => setOpened(null)}>
          <CostForm item={opened} />
        </Sheet>
      )}
    </Screen>
  );
}
