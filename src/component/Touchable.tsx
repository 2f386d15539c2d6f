import { useRef } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { opacity, size } from '../theme';
import { claimTap } from './SecondTap';

interface Props extends Omit<PressableProps, 'style'> {
  name: string;
  /** Quick taps each count. Only for a control that stays where it is, such as Capture or Undo. */
  repeats?: boolean;
  style?: ViewProps['style'];
}

/** Every control is one of these: it has a role, a name and a thumb's size, and shows a press. */
export function Touchable({
  name,
  role = 'button',
  style,
  disabled,
  repeats,
  onPress,
  ...pressable
}: Props) {
  const working = useRef(false);
  // Work that takes a while, such as a share, returns its promise, and is not begun twice.
  const pressOnce = async (event: GestureResponderEvent) => {
    if (!working.current && claimTap(event)) {
      working.current = true;
      try {
        await onPress?.(event);
      } finally {
        working.current = false;
      }
    }
  };
  return (
    <Pressable
      {...pressable}
      role={role}
      aria-label={name}
      disabled={disabled}
      onPress={repeats ? onPress : pressOnce}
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
