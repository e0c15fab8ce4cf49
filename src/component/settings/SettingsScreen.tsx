import type { ReactElement } from 'react';
import { Screen } from '../common/Screen';

export function SettingsScreen(): ReactElement {
  return <Screen title="Settings">{null}</Screen>;
}
