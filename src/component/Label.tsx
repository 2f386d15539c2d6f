import { Text, type TextProps } from 'react-native';
import { type, useColors, type ColorName } from '../theme';

interface Props extends TextProps {
  kind?: keyof typeof type;
  color?: ColorName;
}

export function Label({ kind = 'body', color = 'text', style, ...text }: Props) {
  const colors = useColors();
  return <Text {...text} style={[type[kind], { color: colors[color] }, style]} />;
}
