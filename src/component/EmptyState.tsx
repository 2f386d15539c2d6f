import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { size, space, useColors, useRoom } from '../theme';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';

interface Props {
  /** Without one, a spinner shows that the message is about waiting. */
  icon?: IconName;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, message, children }: Props) {
  const colors = useColors();
  const { compact } = useRoom();
  return (
    <View style={[styles.empty, compact && styles.tight]}>
      {icon ? (
        <Icon name={icon} color="action" size={compact ? 'large' : 'huge'} />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={colors.action} />
      )}
      <Label kind="heading" style={styles.message}>
        {message}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.large,
    padding: space.wide,
  },
  tight: { gap: space.small, padding: space.medium },
  message: { maxWidth: size.dialog, textAlign: 'center' },
});
