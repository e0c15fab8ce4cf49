import type { ReactElement } from 'react';
import { Screen } from '../common/Screen';

export function CustomerEditScreen(): ReactElement {
  return <Screen title="CustomerEdit">{null}</Screen>;
}
