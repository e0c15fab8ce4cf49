import type { ReactElement } from 'react';
import { Screen } from '../common/Screen';

export function ExportScreen(): ReactElement {
  return <Screen title="Export">{null}</Screen>;
}
