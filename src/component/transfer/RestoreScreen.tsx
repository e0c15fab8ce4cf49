import type { ReactElement } from 'react';
import { Screen } from '../common/Screen';

export function RestoreScreen(): ReactElement {
  return <Screen title="Restore">{null}</Screen>;
}
