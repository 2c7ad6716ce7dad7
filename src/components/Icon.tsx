import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {getForegroundColor, useTheme, type ForegroundColor} from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({name, size = 22, color = 'text'}: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={getForegroundColor(theme, color)}
    />
  );
}
