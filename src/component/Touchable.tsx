import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { opacity, size } from '../theme';

interface Props extends Omit<PressableProps, 'style'> {
  name: string;
  style?: ViewProps['style'];
}

/** Every control is one of these: it has a role, a name and a thumb's size, and shows a press. */
export function Touchable({ name, role = 'button', style, disabled, ...pressable }: Props) {
  return (
    <Pressable
      {...pressable}
      role={role}
      aria-label={name}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled === true && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
