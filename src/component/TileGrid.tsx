import { useMemo, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GridLayout, type Section } from '../store/lib/GridLayout';
import { size, space, useRoom } from '../theme';
import { TILE_SHAPES, tileHeight, type TileShape } from './Tile';
import { useKeptPlace } from './useKeptPlace';
import { useMeasured } from './useMeasured';

const GAP = space.medium;

interface Props<Item> {
  /** At least one. */
  sections: Section<Item>[];
  /** How many each tile has. Rows of one known height let a grid of any length scroll. */
  captions: number;
  shape: TileShape;
  /** What is being looked for. When that changes, the grid starts from the top. */
  subject?: string;
  renderTile(item: Item, index: number, section: Section<Item>): ReactElement;
  /** It has `size.target` of height. */
  renderHeading?(section: Section<Item>): ReactElement;
}

/**
 * Draws only the tiles in and near view. It is not a FlatList, which makes every tile anew and loses
 * its place when the number of columns changes.
 */
export function TileGrid<Item extends { id: string }>({
  sections,
  captions,
  shape,
  subject,
  renderTile,
  renderHeading,
}: Props<Item>) {
  // By the window, so that the toolbar's arrival narrows the tiles but does not shuffle them.
  const window = useWindowDimensions();
  const least = TILE_SHAPES[shape][useRoom().short ? 'shortWidth' : 'width'];
  const columns = Math.max(2, Math.floor(window.width / (least + GAP * 1.5)));
  const [measured, onLayout] = useMeasured();
  const room = measured ?? window;
  const width = Math.floor((room.width - GAP) / columns - GAP);
  const rowHeight = Math.round(tileHeight(width, shape, captions)) + GAP;
  const headingHeight = renderHeading ? size.target : 0;
  const layout = useMemo(
    () => new GridLayout(sections, { columns, rowHeight, headingHeight }),
    [sections, columns, rowHeight, headingHeight],
  );
  const margin = renderHeading ? 0 : GAP;
  const height = margin + layout.height;
  const { offset, scrolling } = useKeptPlace(
    layout,
    { content: height, view: room.height },
    subject,
  );
  const spare = room.height / 2 + rowHeight;

  return (
    <ScrollView
      {...scrolling}
      scrollEventThrottle={16}
      automaticallyAdjustKeyboardInsets
      // Not `keyboardDismissMode`, which in a browser takes the grid's own scrolling for a drag.
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      onLayout={onLayout}
      contentContainerStyle={{ height }}
    >
      {layout
        .cellsBetween(offset - spare, offset + room.height + spare)
        .map(({ section, index, top }) =>
          index === undefined ? (
            <View key={section.id} style={[styles.heading, { top }]}>
              {renderHeading!(section)}
            </View>
          ) : (
            <View
              key={section.items[index]!.id}
              style={[
                styles.tile,
                { top: margin + top, start: GAP + (index % columns) * (width + GAP), width },
              ]}
            >
              {renderTile(section.items[index]!, index, section)}
            </View>
          ),
        )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  heading: { position: 'absolute', start: GAP, end: GAP },
  tile: { position: 'absolute' },
});
