import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View, type PressableProps } from 'react-native';
import { radius, size, space, STRIP_TEXT_SCALE, themed, useRoom } from '../theme';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';

export const TILE_SHAPES = {
  wide: { aspect: 16 / 9, width: size.tile, shortWidth: size.tile },
  page: { aspect: 3 / 4, width: size.pageTile, shortWidth: size.shortPageTile },
};

export type TileShape = keyof typeof TILE_SHAPES;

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
  width: number;
  captions: CaptionProps[];
  /** The thumbnail. */
  children: ReactNode;
}

export function Tile({ width, captions, children, ...touchable }: TileProps) {
  const styles = useStyles();
  const checked = touchable['aria-checked'] === true;
  const ink = checked ? 'onSignal' : 'text';
  return (
    <Touchable {...touchable} style={[styles.tile, { width }, checked && styles.checked]}>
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

interface Props<Item> {
  items: Item[];
  /** How many each tile has. Rows of one known height let a list of any length scroll. */
  captions: number;
  shape: TileShape;
  renderTile(item: Item, width: number, index: number): ReactElement;
}

export function TileGrid<Item extends { id: string }>({
  items,
  captions,
  shape,
  renderTile,
}: Props<Item>) {
  const styles = useStyles();
  // By the window, so that the toolbar's arrival narrows the tiles but does not shuffle them.
  const window = useWindowDimensions();
  const { aspect, ...widths } = TILE_SHAPES[shape];
  const least = useRoom().short ? widths.shortWidth : widths.width;
  const columns = Math.max(2, Math.floor(window.width / (least + space.medium * 1.5)));
  const [gridWidth, setGridWidth] = useState(window.width);
  const width = Math.floor((gridWidth - space.medium) / columns - space.medium);
  const rowHeight =
    (width - 2 * size.ring) / aspect + 2 * size.ring + captions * size.badge + space.medium;
  return (
    <FlatList
      key={columns}
      data={items}
      numColumns={columns}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => renderTile(item, width, index)}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      initialNumToRender={Math.ceil(window.height / rowHeight)}
      windowSize={5}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setGridWidth(layout.width)}
      contentContainerStyle={styles.grid}
    />
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    grid: { paddingBottom: space.medium },
    tile: {
      marginTop: space.medium,
      marginStart: space.medium,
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
