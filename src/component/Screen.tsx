import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, STRIP_TEXT_SCALE, themed } from '../theme';
import { Label } from './Label';

interface Props {
  header: ReactNode;
  /** Along the right edge in landscape, along the bottom in portrait. */
  toolbar?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: opaque strips around the content, clear of the system's bars. */
export function Screen({ header, toolbar, children }: Props) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const landscape = width > height;
  const insets = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <View style={[styles.screen, landscape && styles.across, insets]}>
      <View style={styles.main}>
        <View style={styles.header}>{header}</View>
        <View style={styles.content}>{children}</View>
      </View>
      {toolbar ? (
        <View role="toolbar" style={[styles.toolbar, !landscape && styles.across]}>
          {toolbar}
        </View>
      ) : null}
    </View>
  );
}

/** Takes the header's spare room. */
export function ScreenTitle({ children }: { children: string }) {
  return (
    <Label
      role="heading"
      kind="heading"
      color="onStrip"
      numberOfLines={1}
      maxFontSizeMultiplier={STRIP_TEXT_SCALE}
      style={useStyles().title}
    >
      {children}
    </Label>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.strip },
    across: { flexDirection: 'row' },
    main: { flex: 1 },
    header: {
      height: size.header,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.small,
      paddingHorizontal: space.medium,
    },
    title: { flex: 1, marginHorizontal: space.small },
    content: { flex: 1, backgroundColor: colors.ground, overflow: 'hidden' },
    toolbar: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.small,
      padding: space.small,
    },
  }),
);
