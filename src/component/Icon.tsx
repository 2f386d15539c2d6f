import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { iconSize, useColors, type ColorName } from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  color: ColorName;
  size?: keyof typeof iconSize;
}

/** Always beside a word or inside a named control, so screen readers skip it. */
export function Icon({ name, color, size = 'medium' }: Props) {
  const colors = useColors();
  return (
    <MaterialDesignIcons aria-hidden name={name} color={colors[color]} size={iconSize[size]} />
  );
}
