import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { Size } from '../../store/lib/geometry';
import type { CoverPlace } from '../../store/marks/model/stage/Cover';
import { radius, size, space, themed, useRoom } from '../../theme';
import { Button } from '../Button';
import { Icon } from '../Icon';

const NUDGES = [
  { name: 'increment', label: 'Reveal more' },
  { name: 'decrement', label: 'Cover more' },
];

const HANDLE: Size = { width: size.words, height: size.field };
const SMALL_HANDLE: Size = { width: size.toolWidth, height: size.field };

export const useHandleSize = () => (useRoom().compact ? SMALL_HANDLE : HANDLE);

function useLoweredTo(place: SharedValue<CoverPlace>, part: keyof CoverPlace) {
  return useAnimatedStyle(() => ({ transform: [{ translateY: place.value[part] }] }));
}

interface Props {
  place: SharedValue<CoverPlace>;
  /** The share of the picture that shows. */
  line: number;
  onNudge(steps: number): void;
}

/** The cover and its handle. Their touches are the stage's, so two fingers zoom there too. */
export function CoverView({ place, line, onNudge }: Props) {
  const styles = useStyles();
  const percent = Math.round(line * 100);
  return (
    <>
      <Animated.View style={[styles.cover, useLoweredTo(place, 'edge')]} />
      <Animated.View style={[styles.row, useLoweredTo(place, 'handle')]}>
        <View
          accessible
          role="slider"
          accessibilityRole="adjustable"
          aria-label="Cover handle"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          aria-valuetext={`${percent}% revealed`}
          accessibilityActions={NUDGES}
          onAccessibilityAction={({ nativeEvent }) =>
            onNudge(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          style={[styles.handle, useHandleSize()]}
        >
          <Icon name="arrow-up-down-bold" color="onSignal" size="large" />
        </View>
      </Animated.View>
    </>
  );
}

/** Rides beside the handle. It goes outside the stage's gesture, which would take its tap. */
export function RemoveCover({ place, onPress }: Pick<Props, 'place'> & { onPress(): void }) {
  const styles = useStyles();
  const { compact } = useRoom();
  const paddingRight = useHandleSize().width / 2 + (compact ? space.medium : space.wide);
  return (
    <Animated.View style={[styles.beside, { paddingRight }, useLoweredTo(place, 'handle')]}>
      <Button iconOnly label="Remove cover" icon="close-thick" tone="strip" onPress={onPress} />
    </Animated.View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    cover: {
      ...StyleSheet.absoluteFill,
      borderTopWidth: size.ring,
      borderColor: colors.signal,
      backgroundColor: colors.cover,
      // Without a graphics card, Chromium leaves out the wrong half of a canvas that something
      // opaque half covers. This little cannot be seen through.
      opacity: Platform.OS === 'web' ? 0.999 : 1,
    },
    row: { position: 'absolute', top: 0, left: 0, right: 0, alignItems: 'center' },
    handle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderBottomLeftRadius: radius.key,
      borderBottomRightRadius: radius.key,
      backgroundColor: colors.signal,
    },
    beside: { position: 'absolute', top: space.small, right: '50%', pointerEvents: 'box-none' },
  }),
);
