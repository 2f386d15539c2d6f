import { StyleSheet, View } from 'react-native';
import type { Point, Rect, Size } from '../../store/lib/geometry';
import { clamp } from '../../store/lib/numbers';
import { radius, size, themed } from '../../theme';
import { Icon } from '../Icon';
import { PictureCanvas } from '../stage/StageCanvases';
import type { PictureProps } from '../stage/useDrawnPicture';
import { useFollowing } from '../stage/useFollowing';

const ZOOM = 3;
const RADIUS = size.magnifier / 2;

interface Props extends Omit<PictureProps, 'place'> {
  /** Where the picture lies on the stage. */
  area: Rect;
  stage: Size;
  /** The spot under the finger. */
  at: Point;
}

/** Shows what the finger hides: above it or, where there is no room, beside it. */
export function Magnifier({ area, stage, at, ...picture }: Props) {
  const styles = useStyles();
  const place = useFollowing({
    x: RADIUS - (at.x - area.x) * ZOOM,
    y: RADIUS - (at.y - area.y) * ZOOM,
    width: area.width * ZOOM,
    height: area.height * ZOOM,
  });
  const away = RADIUS + size.field;
  const fitsAbove = at.y >= away + RADIUS;
  const x = fitsAbove ? at.x : at.x + (at.x < stage.width / 2 ? away : -away);
  const y = fitsAbove ? at.y - away : Math.max(at.y, RADIUS);
  const left = clamp(x, RADIUS, stage.width - RADIUS) - RADIUS;
  return (
    <View aria-hidden testID="magnifier" style={[styles.glass, { left, top: y - RADIUS }]}>
      <PictureCanvas {...picture} place={place} />
      <View style={styles.rim} />
      <Icon name="plus" color="strip" size="large" />
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    glass: {
      position: 'absolute',
      width: size.magnifier,
      height: size.magnifier,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      overflow: 'hidden',
      backgroundColor: colors.stage,
      pointerEvents: 'none',
    },
    rim: {
      position: 'absolute',
      inset: 0,
      borderRadius: radius.pill,
      borderWidth: size.ring,
      borderColor: colors.signal,
    },
  }),
);
