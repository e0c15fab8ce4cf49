import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 22, color }: Props): ReactElement {
  return <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />;
}
