import { useState, type ReactElement } from 'react';
import type { Category } from '../../api/expense/categories';
import { Key } from '../ui/Key';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../screen/Screen';
import { Sheet } from '../screen/Sheet';

const ALL = 'All categories';

interface Props {
  categories: readonly Category[];
  value: Category | undefined;
  onChange: (id: number | undefined) => void;
}

export function CategoryFilter({ categories, value, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const row = (id: number | undefined, name: string) => (
    <ListRow
      key={id}
      title={name}
      selected={id === value?.id}
      onPress={() => {
        setOpen(false);
        onChange(id);
      }}
    />
  );
  return (
    <>
      <Key
        label={value?.name ?? ALL}
        name={value ? `Category ${value.name}` : ALL}
        icon="filter-outline"
        shape="small"
        selected={value ? true : undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet label="Filter by category" onClose={() => setOpen(false)}>
          <Screen title="Filter by category">
            <Column>
              {row(undefined, ALL)}
              {categories.map(({ id, name }) => row(id, name))}
            </Column>
          </Screen>
        </Sheet>
      )}
    </>
  );
}
