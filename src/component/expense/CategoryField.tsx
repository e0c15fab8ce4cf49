import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { listCategories } from '../../api/expense/categories';
import { useRead } from '../common/books';
import { Labelled } from '../common/Field';
import { Key } from '../common/Key';
import { Cells, Column } from '../common/Layout';
import { Loaded } from '../common/Loaded';
import { useWide } from '../common/pane';
import { CategorySheet } from './CategorySheet';

interface Props {
  value: number | null;
  onChange: (id: number) => void;
  error?: string;
}

/** A key for each category, and one to add another without leaving the form. */
export function CategoryField({ value, onChange, error }: Props): ReactElement {
  const query = useRead(['categories'], listCategories);
  const [adding, setAdding] = useState(false);
  const wide = useWide();
  return (
    <Labelled label="Category" error={error}>
      <Loaded query={query}>
        {categories => (
          <Column role="group" aria-label="Category">
            <Cells min={wide ? 170 : 90}>
              {categories.map(({ id, name }) => (
                <Key
                  key={id}
                  label={name}
                  shape="small"
                  selected={id === value}
                  onPress={() => onChange(id)}
                  style={styles.key}
                />
              ))}
              <Key
                label="New"
                name="New category"
                icon="plus"
                shape="small"
                onPress={() => setAdding(true)}
                style={styles.key}
              />
            </Cells>
          </Column>
        )}
      </Loaded>
      {adding && <CategorySheet onAdded={onChange} onClose={() => setAdding(false)} />}
    </Labelled>
  );
}

const styles = StyleSheet.create({ key: { flexGrow: 1 } });
