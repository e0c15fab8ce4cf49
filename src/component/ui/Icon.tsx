import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the name. */
export const Icon = memo(function Icon({ name, size = 22, color }: Props) {
  return <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />;
});
