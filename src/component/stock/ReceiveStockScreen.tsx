import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { Item } from '../../api/item/item';
import { newRequestId } from '../../api/books';
import { receipt } from '../../api/ledger/movements';
import { deliveryLineSchema, receiveStock } from '../../api/stock/delivery';
import type { ScreenProps } from '../../navigation/routes';
import { useFormat } from '../books/business';
import { Reading } from '../ui/Figure';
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
    resolver: zodResolver(deliveryLineSchema),
    defaultValues: { itemId: item.id, quantity: null, unitCost: item.unitCost },
  });
  const { control } = form;
  const leave = useLeaveGuard(form.formState.isDirty);
  const { save, saving } = useSave(form);
  const stock = (quantity: number) => format.quantity(quantity, item.unit);
  const submit = form.handleSubmit(delivery =>
    save(async books => {
      await receiveStock(books, { id: await newRequestId(books), lines: [delivery] });
      toast(`Received ${stock(delivery.quantity)}`);
      leave();
    }),
  );

  const typed = deliveryLineSchema.safeParse(useWatch({ control })).data;
  const after = typed && {
    quantity: item.quantity + typed.quantity,
    unitCost: receipt(
      item.unitCost === null ? { ...item, quantity: 0 } : item,
      typed.quantity,
      typed.total,
    ).costAfter,
  };
  const cost = (unitCost?: number | null) =>
    typeof unitCost === 'number' ? format.cost(unitCost) : 'Not set';
  return (
    <Screen
      title="Receive stock"
      footer={<Key label="Save" tone="main" shape="large" busy={saving} onPress={submit} />}
    >
      <Display gap="xs">
        <Reading
          label={after ? 'New average cost' : 'Average cost'}
          value={cost((after ?? item).unitCost)}
          variant="hero"
          onDisplay
        />
        <Text variant="label" color="glowMuted">
          {after
            ? `Was ${cost(item.unitCost)}. Stock goes from ${stock(item.quantity)} to ${stock(after.quantity)}.`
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
            kind="cost"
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
