import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ItemDetail } from '../../api/item/findItems';
import { BLANK_ITEM, fieldsOf, itemSchema, newItemSchema } from '../../api/item/item';
import { createItem, setItemArchived, updateItem } from '../../api/item/saveItem';
import type { ScreenProps } from '../../navigation/routes';
import { changedValues } from '../form/form';
import { Key } from '../ui/Key';
import { useLeaveGuard } from '../screen/leaving';
import { Notice } from '../ui/Notice';
import { Screen } from '../screen/Screen';
import { useToast } from '../screen/toast';
import { useSave } from '../form/useSave';
import { ItemFormFields } from './ItemFormFields';
import { ItemRemoval } from './ItemRemoval';
import { StockKeys } from './StockKeys';
import { WithItem } from './WithItem';

function ItemForm({
  item,
  name = '',
  barcode = '',
}: {
  item?: ItemDetail;
  name?: string;
  barcode?: string;
}) {
  const form = useForm({
    resolver: zodResolver(item ? itemSchema : newItemSchema),
    // Fields that the owner has not touched follow the books, as when stock is received.
    values: item ? fieldsOf(item) : { ...BLANK_ITEM, name, barcode },
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields } = form.formState;
  const leave = useLeaveGuard(Object.keys(dirtyFields).length > 0);
  const { save, saving } = useSave(form);
  const toast = useToast();
  const saveForm = form.handleSubmit(values =>
    save(async books => {
      await (item
        ? updateItem(books, item.id, changedValues(values, dirtyFields))
        : createItem(books, values));
      // In a long list the row may be out of sight.
      toast(item ? 'Item saved' : 'Item added');
      leave();
    }),
  );
  const submit = () => {
    // A mistake in a field that is no longer shown would block the save unseen.
    if (!form.getValues('tracked')) {
      form.resetField('quantity');
      form.resetField('lowStockThreshold');
    }
    return saveForm();
  };

  return (
    <Screen
      title={item?.name ?? 'New item'}
      footer={<Key label="Save" tone="main" shape="large" busy={saving} onPress={submit} />}
    >
      {item?.archived === 1 && (
        <Notice tone="neutral" icon="archive-outline" text="This item is archived.">
          <Key
            label="Unarchive"
            onPress={() => save(books => setItemArchived(books, item.id, false))}
          />
        </Notice>
      )}
      <ItemFormFields
        control={form.control}
        isNew={!item}
        stock={item?.quantity ?? 0}
        stockKeys={
          item?.tracked === 1 && (
            <StockKeys
              id={item.id}
              edited={Boolean(dirtyFields.quantity || dirtyFields.unitCost)}
            />
          )
        }
        onScan={code => form.setValue('barcode', code, { shouldDirty: true, shouldValidate: true })}
      />
      {item && <ItemRemoval item={item} onDeleted={() => leave()} />}
    </Screen>
  );
}

export function ItemEditor({
  id,
  name,
  barcode,
}: {
  id?: number;
  name?: string;
  barcode?: string;
}): ReactElement {
  return id === undefined ? (
    <ItemForm name={name} barcode={barcode} />
  ) : (
    <WithItem id={id}>{item => <ItemForm key={item.id} item={item} />}</WithItem>
  );
}

export function ItemEditScreen({ route }: ScreenProps<'ItemEdit'>): ReactElement {
  return <ItemEditor {...route.params} />;
}
