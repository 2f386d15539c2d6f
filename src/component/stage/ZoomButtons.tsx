import { StyleSheet, View } from 'react-native';
import type { Size } from '../../store/lib/geometry';
import type { ZoomLimit } from '../../store/marks/model/stage/viewport';
import { radius, size, space, themed } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

const HEIGHT = 2 * size.target;
/** Left free under the buttons, for the control in the stage's corner. */
const CORNER = size.toolHeight + 2 * space.medium;

/** How much of the stage's right side the buttons take: none, if it is too small for them. */
export const zoomGutter = ({ width, height }: Size) =>
  width >= size.tile && height >= CORNER + HEIGHT + space.small ? size.target + space.small : 0;

interface Props {
  stageSize: Size;
  limit: ZoomLimit;
  onZoom(step: 1 | -1): void;
}

export function ZoomButtons({ stageSize, limit, onZoom }: Props) {
  const styles = useStyles();
  const bottom = Math.max(CORNER, (stageSize.height - HEIGHT) / 2);
  const button = (name: string, icon: IconName, step: 1 | -1, disabled: boolean) => (
    <Touchable repeats {...{ name, disabled }} onPress={() => onZoom(step)} style={styles.button}>
      <Icon name={icon} color="onStrip" />
    </Touchable>
  );
  return (
    <View role="group" aria-label="Zoom" style={[styles.pill, { bottom }]}>
      {button('Zoom in', 'magnify-plus-outline', 1, limit === 'closest')}
      {button('Zoom out', 'magnify-minus-outline', -1, limit === 'whole')}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    pill: {
      position: 'absolute',
      right: space.small,
      borderRadius: radius.pill,
      backgroundColor: colors.scrim,
    },
    button: { alignItems: 'center', justifyContent: 'center' },
  }),
);
