import type { ReactElement } from 'react';
import { Key, type KeyProps } from './Key';
import { useLargeText } from './largeText';

/** A key in a screen's header. With large text it is only its icon, so that the title stays whole. */
export function HeaderKey({
  icon,
  ...key
}: Required<Pick<KeyProps, 'label' | 'icon' | 'onPress'>>): ReactElement {
  return useLargeText() ? (
    <Key {...key} icon={icon} shape="icon" />
  ) : (
    <Key {...key} shape="small" />
  );
}
