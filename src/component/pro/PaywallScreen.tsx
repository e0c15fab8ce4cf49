import type { ReactElement } from 'react';
import { Screen } from '../common/Screen';

export function PaywallScreen(): ReactElement {
  return <Screen title="Paywall">{null}</Screen>;
}
