import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space, themed, useRoom } from '../theme';
import { Button } from './Button';
import { ScreenTitle } from './Screen';

interface Props {
  title: string;
  onClose(): void;
  /** A list or a scroll view, which is given no more than the window's height. */
  children: ReactNode;
}

/** A card over the screen beneath. It hangs from the top, clear of the keyboard. */
export function Sheet({ title, onClose, children }: Props) {
  const styles = useStyles();
  const { compact } = useRoom();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.scrim,
        compact && styles.tightScrim,
        { paddingTop: top, paddingBottom: bottom },
      ]}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.card, compact && styles.tightCard]}
      >
        <View style={styles.header}>
          <ScreenTitle>{title}</ScreenTitle>
          <Button label="Close" tone="strip" icon="close" onPress={onClose} />
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      paddingHorizontal: space.medium,
      backgroundColor: colors.scrim,
    },
    tightScrim: { paddingHorizontal: space.small },
    tightCard: { marginVertical: space.small },
    card: {
      flexShrink: 1,
      width: '100%',
      maxWidth: size.sheet,
      marginVertical: space.large,
      borderRadius: radius.block,
      overflow: 'hidden',
      backgroundColor: colors.ground,
    },
    header: {
      height: size.header,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: space.medium,
      backgroundColor: colors.strip,
    },
  }),
);
