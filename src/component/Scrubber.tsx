import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { clamp } from '../store/lib/numbers';
import { radius, size, space, themed } from '../theme';
import { useMeasured } from './useMeasured';

const THUMB = size.swatch;

/** The track stops short of the edges, where a drag would be the system's Back. */
const INSET = space.medium + THUMB / 2;

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** By a screen reader's action or a key. */
const STEPS: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  End: Infinity,
  Home: -Infinity,
};

interface Props {
  name: string;
  /** From 0 to `count - 1`. */
  index: number;
  count: number;
  /** The value as a screen reader says it. */
  valueText: string;
  onChange(index: number): void;
  /** A finger has come down on it, or has left. */
  onHold(held: boolean): void;
}

/** Picks one of a row of things, by a tap or a drag anywhere on its strip. */
export function Scrubber({ name, index, count, valueText, onChange, onHold }: Props) {
  const styles = useStyles();
  const [measured, onLayout] = useMeasured();
  const grip = useRef({ id: '', trackX: 0 });
  const last = Math.max(0, count - 1);
  const length = Math.max(1, (measured?.width ?? 0) - 2 * INSET);
  const passed = last > 0 ? (length * clamp(index, 0, last)) / last : 0;

  const moveTo = (pageX: number) =>
    onChange(Math.round(clamp((pageX - grip.current.trackX) / length, 0, 1) * last));

  const grab = ({ nativeEvent: { identifier, pageX, locationX } }: GestureResponderEvent) => {
    grip.current = { id: String(identifier), trackX: pageX - locationX + INSET };
    onHold(true);
    moveTo(pageX);
  };

  // The responder is told of every finger, a resting hand's too.
  const follow = ({ nativeEvent: { touches } }: GestureResponderEvent) => {
    const touch = touches.find(({ identifier }) => String(identifier) === grip.current.id);
    if (touch) {
      moveTo(touch.pageX);
    }
  };

  const step = (by: string) => {
    if (STEPS[by]) {
      onChange(clamp(index + STEPS[by], 0, last));
    }
  };
  const onKeyDown: ViewProps['onKeyDown'] = ({ nativeEvent }) => step(nativeEvent.key);

  return (
    <View
      accessible
      tabIndex={0}
      role="slider"
      accessibilityRole="adjustable"
      aria-label={name}
      aria-valuemin={1}
      aria-valuemax={last + 1}
      aria-valuenow={index + 1}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      onKeyDown={onKeyDown}
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={follow}
      onResponderRelease={() => onHold(false)}
      onResponderTerminate={() => onHold(false)}
      style={styles.strip}
    >
      <View style={styles.track}>
        <View style={[styles.passed, { width: passed }]} />
        <View style={[styles.thumb, { transform: [{ translateX: passed }] }]} />
      </View>
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    strip: {
      height: size.target,
      justifyContent: 'center',
      paddingHorizontal: INSET,
      backgroundColor: colors.stage,
      // So that a touch's place is always measured from the strip, and never from the thumb.
      pointerEvents: 'box-only',
      userSelect: 'none',
    },
    track: { height: space.small, borderRadius: radius.pill, backgroundColor: colors.onStrip },
    passed: { height: space.small, borderRadius: radius.pill, backgroundColor: colors.signal },
    thumb: {
      position: 'absolute',
      left: -THUMB / 2,
      top: (space.small - THUMB) / 2,
      width: THUMB,
      height: THUMB,
      borderRadius: radius.pill,
      backgroundColor: colors.signal,
    },
  }),
);
