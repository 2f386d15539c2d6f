import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../component/Icon';
import { Label } from '../../component/Label';
import { tickFor, Tile, type TileShape } from '../../component/Tile';
import { coverOf, isReel, type Entry, type Reel } from '../../store/library/model/entries';
import { captionOn, pageCaption, photoCaption } from '../../store/library/model/titles';
import { radius, space, STRIP_TEXT_SCALE, themed } from '../../theme';
import { Thumbnail } from './Thumbnail';
import { albumSummary, counted } from './words';

export interface TileEvents {
  onOpen(entry: Entry): void;
  /** Absent while nothing can be selected. */
  onToggle?(entries: Entry[]): void;
}

interface Props extends TileEvents {
  entry: Entry;
  shape: TileShape;
  /** The date of the heading that it is under. */
  day: string | undefined;
  /** Its number in a set. */
  page: number | undefined;
  /** Undefined while not selecting. */
  selected: boolean | undefined;
}

function ShotCount({ reel }: { reel: Reel }) {
  return (
    <View style={useStyles().count}>
      <Icon name="timelapse" color="onStrip" size="small" />
      <Label kind="caption" color="onStrip" maxFontSizeMultiplier={STRIP_TEXT_SCALE}>
        {counted(reel.count, 'shot')}
      </Label>
    </View>
  );
}

function nameOf(entry: Entry, page: number | undefined) {
  const more = isReel(entry) ? albumSummary(entry.album, entry.count).text : page && `page ${page}`;
  return more ? `${entry.title}, ${more}` : entry.title;
}

export const EntryTile = memo(function OneEntry({
  entry,
  shape,
  day,
  page,
  selected,
  onOpen,
  onToggle,
}: Props) {
  const selecting = selected !== undefined;
  const caption = page ? pageCaption(entry, page) : photoCaption(entry);
  const toggle = onToggle && (() => onToggle([entry]));
  return (
    <Tile
      name={nameOf(entry, page)}
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      captions={[
        {
          text: day ? captionOn(day, caption) : caption,
          before: selecting ? tickFor(selected) : undefined,
          after: !selecting && !isReel(entry) && entry.annotated ? 'draw' : undefined,
        },
      ]}
      onPress={selecting ? toggle : () => onOpen(entry)}
      onLongPress={toggle}
    >
      <Thumbnail photo={coverOf(entry)} shape={shape} />
      {isReel(entry) && <ShotCount reel={entry} />}
    </Tile>
  );
});

const useStyles = themed(colors =>
  StyleSheet.create({
    count: {
      position: 'absolute',
      top: space.small,
      start: space.small,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.hair,
      paddingVertical: space.hair,
      paddingHorizontal: space.small,
      borderRadius: radius.block,
      backgroundColor: colors.strip,
    },
  }),
);
