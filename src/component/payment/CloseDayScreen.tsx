import type { ReactElement } from 'react';
import { Screen } from '../screen/Screen';

export function CloseDayScreen(): ReactElement {
  return <Screen title="Close the day">{null}</Screen>;
}
