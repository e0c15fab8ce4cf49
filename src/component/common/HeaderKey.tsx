import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Key, type KeyProps } from './Key';

/** The least width, at normal text size, that holds a title beside a worded key. */
const ROOM = 320;

/** A key in a screen's header. With large text it is only its icon, so that the title stays whole. */
export function HeaderKey({
  icon,
  ...key
}: Required<Pick<KeyProps, 'label' | 'icon' | 'onPress'>>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const tight = fontScale > 1.3 || width < ROOM * fontScale;
  return tight ? <Key {...key} icon={icon} shape="icon" /> : <Key {...key} shape="small" />;
}
