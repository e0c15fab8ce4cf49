import { useState, type ReactElement } from 'react';
import { listCategoryUse, type CategoryUse } from '../../api/expense/categories';
import { useRead } from '../books/books';
import { useFormat } from '../books/business';
import { EmptyState } from '../ui/EmptyState';
import { Key } from '../ui/Key';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { Screen } from '../screen/Screen';
import { CategoryRemoval } from './CategoryRemoval';
import { CategorySheet } from './CategorySheet';

export function CategoriesScreen(): ReactElement {
  const format = useFormat();
  const query = useRead(['categoryUse'], listCategoryUse);
  const [opened, setOpened] = useState<CategoryUse | 'new' | null>(null);
  const close = () => setOpened(null);

  return (
    <Screen
      title="Categories"
      footer={
        <Key
          label="Add category"
          icon="plus"
          tone="main"
          shape="large"
          onPress={() => setOpened('new')}
        />
      }
    >
      <Loaded query={query}>
        {categories => (
          <Column>
            {categories.map(category => (
              <ListRow
                key={category.id}
                title={category.name}
                detail={format.count(category.expenses, 'expense')}
                onPress={() => setOpened(category)}
              />
            ))}
            {categories.length === 0 && (
              <EmptyState
                icon="shape-outline"
                title="No categories"
                text="Every expense needs one. Add a category such as Rent or Supplies."
              />
            )}
            {opened === 'new' && <CategorySheet onClose={close} />}
            {opened && opened !== 'new' && (
              <CategorySheet category={opened} onClose={close}>
                <CategoryRemoval category={opened} all={categories} onDeleted={close} />
              </CategorySheet>
            )}
          </Column>
        )}
      </Loaded>
    </Screen>
  );
}
