import type { ReactElement } from 'react';
import { Screen } from '../common/Screen';

export function PrivacyScreen(): ReactElement {
  return <Screen title="Privacy">{null}</Screen>;
}
