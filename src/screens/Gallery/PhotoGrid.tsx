import { memo, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../component/Icon';
import { Label } from '../../component/Label';
import { Touchable } from '../../component/Touchable';
import type { Photo } from '../../store/model/photos/photo';
import { radius, size, space, STRIP_TEXT_SCALE, themed } from '../../theme';
import { Thumbnail, THUMBNAIL_ASPECT } from '../shared/Thumbnail';

interface TileEvents {
  onOpen(id: string): void;
  onToggle(id: string): void;
}

interface TileProps extends TileEvents {
  photo: Photo;
  width: number;
  /** Undefined while not selecting. */
  selected: boolean | undefined;
}

const Tile = memo(function PhotoTile({ photo, width, selected, onOpen, onToggle }: TileProps) {
  const styles = useStyles();
  const selecting = selected !== undefined;
  const ink = selected ? 'onSignal' : 'text';
  return (
    <Touchable
      name={photo.title}
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      onPress={() => (selecting ? onToggle : onOpen)(photo.id)}
      onLongPress={() => onToggle(photo.id)}
      style={[styles.tile, { width }, selected && styles.selected]}
    >
      <Thumbnail photo={photo} />
      <View style={styles.caption}>
        {selecting && (
          <Icon
            name={selected ? 'check-circle' : 'checkbox-blank-circle-outline'}
            color={ink}
            size="small"
          />
        )}
        <Label
          kind="caption"
          color={ink}
          numberOfLines={1}
          maxFontSizeMultiplier={STRIP_TEXT_SCALE}
          style={styles.title}
        >
          {photo.title}
        </Label>
        {photo.annotated && !selecting && <Icon name="draw" color={ink} size="small" />}
      </View>
    </Touchable>
  );
});

interface Props extends TileEvents {
  photos: Photo[];
  selection: ReadonlySet<string> | null;
}

export function PhotoGrid({ photos, selection, ...events }: Props) {
  const styles = useStyles();
  // By the window, so that the toolbar's arrival narrows the tiles but does not shuffle them.
  const window = useWindowDimensions();
  const columns = Math.max(2, Math.floor(window.width / (size.tile + space.medium * 1.5)));
  const [gridWidth, setGridWidth] = useState(window.width);
  const width = Math.floor((gridWidth - space.medium) / columns - space.medium);
  const rowHeight =
    (width - 2 * size.ring) / THUMBNAIL_ASPECT + 2 * size.ring + size.badge + space.medium;
  return (
    <FlatList
      key={columns}
      data={photos}
      extraData={selection}
      numColumns={columns}
      keyExtractor={photo => photo.id}
      renderItem={({ item }) => (
        <Tile {...events} photo={item} width={width} selected={selection?.has(item.id)} />
      )}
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
    selected: { backgroundColor: colors.signal },
    caption: {
      height: size.badge,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.small,
      paddingHorizontal: space.small,
    },
    title: { flex: 1 },
  }),
);
