import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { Item } from '../../api/item/item';
import { deliverySchema, receiveStock } from '../../api/stock/receiveStock';
import { addLot } from '../../api/ledger/stock';
import type { ScreenProps } from '../../navigation/routes';
import { useFormat } from '../books/business';
import { Figure } from '../ui/Figure';
import { FormNumber } from '../form/form';
import { Key } from '../ui/Key';
import { Cells, Display, Panel } from '../ui/Layout';
import { useLeaveGuard } from '../screen/leaving';
import { Screen } from '../screen/Screen';
import { Text } from '../ui/Text';
import { useToast } from '../screen/toast';
import { useSave } from '../form/useSave';
import { quantityWidth } from '../item/quantityWidth';
import { WithItem } from '../item/WithItem';

function DeliveryForm({ item }: { item: Item }) {
  const format = useFormat();
  const toast = useToast();
  const form = useForm({
    resolver: zodResolver(deliverySchema),
    defaultValues: { quantity: null, unitCost: item.unitCost },
  });
  const { control } = form;
  const leave = useLeaveGuard(form.formState.isDirty);
  const { save, saving } = useSave(form);
  const stock = (quantity: number) => format.quantity(quantity, item.unit);
  const submit = form.handleSubmit(delivery =>
    save(async books => {
      await receiveStock(books, item.id, delivery);
      toast(`Received ${stock(delivery.quantity)}`);
      leave();
    }),
  );

  const typed = deliverySchema.safeParse(useWatch({ control })).data;
  const after = typed && addLot(item, typed);
  return (
    <Screen
      title="Receive stock"
      footer={<Key label="Save" tone="main" shape="large" busy={saving} onPress={submit} />}
    >
      <Display gap="xs">
        <Figure
          label={after ? 'New average cost' : 'Average cost'}
          amount={(after ?? item).unitCost}
          variant="hero"
          onDisplay
        />
        <Text variant="label" color="glowMuted">
          {after
            ? `Was ${format.money(item.unitCost)}. Stock goes from ${stock(item.quantity)} to ${stock(after.quantity)}.`
            : `${stock(item.quantity)} in stock`}
        </Text>
      </Display>
      <Panel>
        <Text variant="heading">{item.name}</Text>
        <Cells min={quantityWidth(item.unit)}>
          <FormNumber
            control={control}
            name="quantity"
            kind="quantity"
            label="Quantity received"
            suffix={item.unit}
            autoFocus
          />
          <FormNumber
            control={control}
            name="unitCost"
            kind="money"
            label={item.unit ? `Cost per ${item.unit}` : 'Cost of each'}
          />
        </Cells>
      </Panel>
    </Screen>
  );
}

export function ReceiveStockScreen({ route }: ScreenProps<'ReceiveStock'>): ReactElement {
  return <WithItem id={route.params.id}>{item => <DeliveryForm item={item} />}</WithItem>;
}
