import { StyleSheet } from 'react-native';
import { radius, space, STRIP_TEXT_SCALE, useColors, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';

const TONES = {
  main: ['action', 'onAction'],
  plain: ['block', 'action'],
  danger: ['danger', 'onDanger'],
  strip: ['toolStrip', 'onStrip'],
  key: ['key', 'onKey'],
} satisfies Record<string, [ColorName, ColorName]>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  tone?: keyof typeof TONES;
  disabled?: boolean;
}

export function Button({ label, onPress, icon, tone = 'main', disabled }: ButtonProps) {
  const [fill, ink] = TONES[tone];
  const backgroundColor = useColors()[fill];
  return (
    <Touchable
      name={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.pill, { backgroundColor }]}
    >
      {icon && <Icon name={icon} color={ink} />}
      <Label kind="label" color={ink} maxFontSizeMultiplier={STRIP_TEXT_SCALE}>
        {label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingHorizontal: space.medium + space.hair,
    borderRadius: radius.pill,
  },
});
