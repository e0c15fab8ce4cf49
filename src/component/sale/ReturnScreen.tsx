import type { ReactElement } from 'react';
import { Screen } from '../screen/Screen';

export function ReturnScreen(): ReactElement {
  return <Screen title="Return">{null}</Screen>;
}
