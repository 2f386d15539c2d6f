import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { radius, size, space, STRIP_TEXT_SCALE, themed } from '../theme';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';

export const TILE_SHAPES = {
  wide: { aspect: 16 / 9, width: size.tile, shortWidth: size.tile },
  page: { aspect: 3 / 4, width: size.pageTile, shortWidth: size.shortPageTile },
};

export type TileShape = keyof typeof TILE_SHAPES;

export const tileHeight = (width: number, shape: TileShape, captions: number) =>
  (width - 2 * size.ring) / TILE_SHAPES[shape].aspect + 2 * size.ring + captions * size.badge;

export const tickFor = (selected: boolean): IconName =>
  selected ? 'check-circle' : 'checkbox-blank-circle-outline';

interface CaptionProps {
  text: string;
  before?: IconName;
  after?: IconName;
}

interface TileProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'onPress' | 'onLongPress'
> {
  name: string;
  captions: CaptionProps[];
  /** The thumbnail. */
  children: ReactNode;
}

export function Tile({ captions, children, ...touchable }: TileProps) {
  const styles = useStyles();
  const checked = touchable['aria-checked'] === true;
  const ink = checked ? 'onSignal' : 'text';
  return (
    <Touchable {...touchable} style={[styles.tile, checked && styles.checked]}>
      {children}
      {captions.map(({ text, before, after }, line) => (
        <View key={line} style={styles.caption}>
          {before && <Icon name={before} color={ink} size="small" />}
          <Label
            kind="caption"
            color={ink}
            numberOfLines={1}
            maxFontSizeMultiplier={STRIP_TEXT_SCALE}
            style={styles.words}
          >
            {text}
          </Label>
          {after && <Icon name={after} color={ink} size="small" />}
        </View>
      ))}
    </Touchable>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    tile: {
      padding: size.ring,
      borderRadius: radius.block,
      backgroundColor: colors.block,
    },
    checked: { backgroundColor: colors.signal },
    caption: {
      height: size.badge,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.small,
      paddingHorizontal: space.small,
    },
    words: { flex: 1 },
  }),
);
