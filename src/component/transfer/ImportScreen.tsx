import type { ReactElement } from 'react';
import { Screen } from '../common/Screen';

export function ImportScreen(): ReactElement {
  return <Screen title="Import">{null}</Screen>;
}
