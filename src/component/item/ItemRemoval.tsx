import type { ReactElement } from 'react';
import type { ItemDetail } from '../../api/item/findItems';
import { deleteItem, setItemArchived } from '../../api/item/saveItem';
import { useAsk } from '../screen/ask';
import { Key } from '../ui/Key';
import { Cells } from '../ui/Layout';
import { useToast } from '../screen/toast';
import { useSave } from '../form/useSave';

interface Props {
  item: ItemDetail;
  onDeleted: () => void;
}

/** Archive and Delete. An item that has been sold can only be archived. */
export function ItemRemoval({ item, onDeleted }: Props): ReactElement {
  const ask = useAsk();
  const toast = useToast();
  const { save } = useSave();

  const archive = () =>
    save(async books => {
      await setItemArchived(books, item.id, true);
      toast('Item archived');
    });

  const remove = async () => {
    if (item.hasSales) {
      const answer = await ask({
        title: "This item can't be deleted",
        text: `${item.name} is on a sale, and your records need it. Archived, it stays out of your lists and inventory value.`,
        answers: item.archived ? [] : [{ label: 'Archive' }],
        cancel: item.archived ? 'OK' : 'Cancel',
      });
      return answer && archive();
    }
    const answer = await ask({
      title: 'Delete this item?',
      text: `${item.name} goes, with its stock and history. This can't be undone.`,
      answers: [{ label: 'Delete', tone: 'danger' }],
    });
    if (answer && (await save(books => deleteItem(books, item.id)))) {
      toast('Item deleted');
      onDeleted();
    }
  };

  return (
    <Cells>
      {!item.archived && <Key label="Archive" icon="archive-outline" onPress={archive} />}
      <Key label="Delete" icon="trash-can-outline" tone="danger" onPress={remove} />
    </Cells>
  );
}
