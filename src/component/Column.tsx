import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space, size, useRoom } from '../theme';

/** A screen's or a sheet's form: one column that scrolls, and stays clear of the keyboard. */
export function Column({ children }: { children: ReactNode }) {
  const { compact } = useRoom();
  return (
    <ScrollView
      contentContainerStyle={[styles.column, compact && styles.tight]}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    gap: space.large,
    padding: space.large,
  },
  tight: { gap: space.medium, padding: space.medium },
});
