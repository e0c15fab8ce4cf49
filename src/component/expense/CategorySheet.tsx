import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  categorySchema,
  createCategory,
  renameCategory,
  type Category,
} from '../../api/expense/categories';
import { FormText } from '../form/form';
import { Key } from '../ui/Key';
import { useLeaveGuard } from '../screen/leaving';
import { Screen } from '../screen/Screen';
import { Sheet } from '../screen/Sheet';
import { useSave } from '../form/useSave';

interface Props {
  /** The one to rename. Without it, a new one is added. */
  category?: Category;
  onAdded?: (id: number) => void;
  onClose: () => void;
  /** Shown under the name. */
  children?: ReactNode;
}

function CategoryForm({ title, category, onAdded, children }: Props & { title: string }) {
  const form = useForm({
    resolver: zodResolver(categorySchema),
    defaultValues: { name: category?.name ?? '' },
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const { save, saving } = useSave(form);
  const submit = form.handleSubmit(values =>
    save(async books => {
      if (category) {
        await renameCategory(books, category.id, values);
      } else {
        const id = await createCategory(books, values);
        onAdded?.(id);
      }
      leave();
    }),
  );
  return (
    <Screen
      title={title}
      footer={<Key label="Save" tone="main" shape="large" busy={saving} onPress={submit} />}
    >
      <FormText
        control={form.control}
        name="name"
        label="Name"
        autoFocus={!category}
        onSubmitEditing={() => submit()}
      />
      {children}
    </Screen>
  );
}

export function CategorySheet(props: Props): ReactElement {
  const title = props.category ? 'Edit category' : 'New category';
  return (
    <Sheet label={title} onClose={props.onClose}>
      <CategoryForm {...props} title={title} />
    </Sheet>
  );
}
