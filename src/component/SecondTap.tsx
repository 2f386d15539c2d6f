// A tap often puts something else under the finger: another screen, a dialog, the next row. So for
// a moment after it, that spot takes no touch, and a double tap does what one tap does.
import { useSyncExternalStore } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { contains, type Rect } from '../store/lib/geometry';
import { themed } from '../theme';

const DOUBLE_TAP = { ms: 500, reach: 32 };

let covered: Rect | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
const watchers = new Set<() => void>();

function cover(spot: Rect | null): void {
  covered = spot;
  clearTimeout(timer);
  // A timer waits behind the touches that came before it, so a slow screen does not cut this short.
  timer = spot ? setTimeout(cover, DOUBLE_TAP.ms, null) : undefined;
  watchers.forEach(watcher => watcher());
}

function watch(watcher: () => void) {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

/** False for the second tap of two, if it came before the cover could be drawn. */
export function claimTap(event: GestureResponderEvent | undefined): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses at no place.
  if (!x || !y) {
    return true;
  }
  if (covered && contains(covered, { x, y })) {
    return false;
  }
  const { reach } = DOUBLE_TAP;
  cover({ x: x - reach, y: y - reach, width: 2 * reach, height: 2 * reach });
  return true;
}

/** Goes last in each window: the app's, and a dialog's. It also shields fields and the picture. */
export function SecondTapCover() {
  const styles = useStyles();
  const spot = useSyncExternalStore(watch, () => covered);
  if (!spot) {
    return null;
  }
  const { x: left, y: top, width, height } = spot;
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      style={[styles.cover, { left, top, width, height }]}
    />
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({ cover: { position: 'absolute', backgroundColor: colors.unseen } }),
);
