import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { size, useColors, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  name: string;
  /** 0–1. */
  progress: number;
  icon: IconName;
  color: ColorName;
}

export function ProgressRing({ name, progress, icon, color }: Props) {
  const colors = useColors();
  const percent = Math.round(progress * 100);
  return (
    <View
      role="progressbar"
      aria-label={name}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <CircularProgress
        size={size.target}
        width={size.ring}
        rotation={0}
        fill={percent}
        tintColor={colors[color]}
        backgroundColor={colors.block}
      >
        {() => <Icon name={icon} color={color} />}
      </CircularProgress>
    </View>
  );
}
