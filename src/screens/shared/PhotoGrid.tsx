import { memo } from 'react';
import { Tile, TileGrid } from '../../component/TileGrid';
import type { Photo } from '../../store/library/model/photo';
import { Thumbnail } from './Thumbnail';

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

/** A shot's number is at the end of a title that is too long for a tile, so it goes first. */
const captionOf = ({ title }: Photo) => title.replace(/^(Time lapse .*) (#\d+.*)$/, '$2 $1');

const PhotoTile = memo(function OnePhoto({ photo, width, selected, onOpen, onToggle }: TileProps) {
  const selecting = selected !== undefined;
  const tick = selected ? 'check-circle' : 'checkbox-blank-circle-outline';
  return (
    <Tile
      name={photo.title}
      width={width}
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      captions={[
        {
          text: captionOf(photo),
          before: selecting ? tick : undefined,
          after: photo.annotated && !selecting ? 'draw' : undefined,
        },
      ]}
      onPress={() => (selecting ? onToggle : onOpen)(photo.id)}
      onLongPress={() => onToggle(photo.id)}
    >
      <Thumbnail photo={photo} />
    </Tile>
  );
});

interface Props extends TileEvents {
  photos: Photo[];
  selection: ReadonlySet<string> | null;
}

export function PhotoGrid({ photos, selection, ...events }: Props) {
  return (
    <TileGrid
      items={photos}
      captions={1}
      renderTile={(photo, width) => (
        <PhotoTile {...events} photo={photo} width={width} selected={selection?.has(photo.id)} />
      )}
    />
  );
}
