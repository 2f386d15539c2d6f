import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View, type PressableProps } from 'react-native';
import { radius, size, space, themed } from '../theme';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';

interface Props {
  name: string;
  /** Its button is at the end of the toolbar, and not in the header. */
  low?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** Floats over a corner of a screen's content. The strips stay in use, and a tap beside it closes it. */
export function Menu({ name, low, onClose, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.layer, low && styles.low]}>
      <Pressable aria-hidden focusable={false} style={styles.beside} onPress={onClose} />
      <View role="dialog" aria-label={name} style={styles.menu} onAccessibilityEscape={onClose}>
        <ScrollView contentContainerStyle={styles.items}>{children}</ScrollView>
      </View>
    </View>
  );
}

/** Items of which one is chosen, under a heading. */
export function MenuChoices({ name, children }: { name: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={name} style={styles.choices}>
      <Label role="heading" kind="caption" color="onStrip" style={styles.heading}>
        {name}
      </Label>
      {children}
    </View>
  );
}

interface ItemProps extends Pick<PressableProps, 'role'> {
  label: string;
  icon: IconName;
  onPress(): void;
  /** For a switch or a choice. */
  checked?: boolean;
  repeats?: boolean;
}

export function MenuItem({ label, icon, checked, ...touchable }: ItemProps) {
  const styles = useStyles();
  const ink = checked ? 'onSignal' : 'onStrip';
  return (
    <Touchable
      {...touchable}
      name={label}
      aria-checked={checked}
      style={[styles.item, checked && styles.checked]}
    >
      <Icon name={icon} color={ink} />
      <Label kind="label" color={ink} style={styles.label}>
        {label}
      </Label>
      {checked && <Icon name="check-bold" color={ink} size="small" />}
    </Touchable>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    layer: { position: 'absolute', inset: 0, alignItems: 'flex-end', padding: space.small },
    low: { justifyContent: 'flex-end' },
    beside: { position: 'absolute', inset: 0, backgroundColor: colors.unseen },
    menu: {
      flexShrink: 1,
      width: size.menu,
      borderRadius: radius.key,
      borderWidth: size.outline,
      borderColor: colors.onStrip,
      backgroundColor: colors.toolStrip,
    },
    items: { padding: space.small, gap: space.hair },
    choices: { gap: space.hair },
    heading: { paddingTop: space.small, paddingHorizontal: space.medium },
    item: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.medium,
      paddingHorizontal: space.medium,
      borderRadius: radius.key,
    },
    checked: { backgroundColor: colors.signal },
    label: { flex: 1 },
  }),
);
