import type { ReactElement } from 'react';
import { Screen } from '../common/Screen';

export function CategoriesScreen(): ReactElement {
  return <Screen title="Categories">{null}</Screen>;
}
