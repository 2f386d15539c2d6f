import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { radius, space, themed } from '../theme';
import { Label } from './Label';

const FLASH_MS = 900;

/** Lights the edge of a picture, with a number, and fades. Key it by what it confirms. */
export function Flash({ count }: { count: number }) {
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fading = Animated.timing(opacity, {
      toValue: 0,
      delay: FLASH_MS / 2,
      duration: FLASH_MS / 2,
      useNativeDriver: Platform.OS !== 'web',
    });
    fading.start();
    return fading.stop;
  }, [opacity]);
  return (
    <Animated.View aria-hidden testID="flash" style={[styles.flash, { opacity }]}>
      <View style={styles.count}>
        <Label kind="huge" color="onSignal" allowFontScaling={false}>
          {count}
        </Label>
      </View>
    </Animated.View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    flash: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: space.large,
      borderColor: colors.signal,
      pointerEvents: 'none',
    },
    count: {
      paddingHorizontal: space.wide,
      borderRadius: radius.key,
      backgroundColor: colors.signal,
    },
  }),
);
