import type { ReactElement } from 'react';
import { deleteCategory, type CategoryUse } from '../../api/expense/categories';
import { useAsk } from '../screen/ask';
import { useFormat } from '../books/business';
import { Key } from '../ui/Key';
import { useToast } from '../screen/toast';
import { useSave } from '../form/useSave';

interface Props {
  category: CategoryUse;
  all: readonly CategoryUse[];
  onDeleted: () => void;
}

/** Delete. A category in use first asks where its expenses go, and both happen in one step. */
export function CategoryRemoval({ category, all, onDeleted }: Props): ReactElement {
  const ask = useAsk();
  const toast = useToast();
  const format = useFormat();
  const { save } = useSave();
  const { id, name, expenses, repeats } = category;
  const held =
    expenses > 0 ? format.count(expenses, 'expense') : format.count(repeats, 'repeating expense');

  const remove = (heir?: CategoryUse) =>
    save(async books => {
      await deleteCategory(books, id, { moveTo: heir?.id });
      toast(heir ? `Category deleted, and ${held} moved to ${heir.name}` : 'Category deleted');
      onDeleted();
    });

  const confirm = async () => {
    const title = 'Delete this category?';
    if (expenses + repeats === 0) {
      const answers = [{ label: 'Delete', tone: 'danger' }] as const;
      return (await ask({ title, text: `${name} holds no expenses.`, answers })) && remove();
    }
    const heirs = all
      .filter(other => other.id !== id)
      .map(heir => ({ heir, label: `Move to ${heir.name}`, tone: 'plain' as const }));
    const answer = await ask({
      title,
      text:
        heirs.length > 0
          ? `${name} holds ${held}. Choose the category that takes over.`
          : `${name} holds ${held}, with no other category to move to. Add one first.`,
      answers: heirs,
    });
    return answer && remove(heirs.find(({ label }) => label === answer)?.heir);
  };

  return <Key label="Delete" icon="trash-can-outline" tone="danger" onPress={confirm} />;
}
