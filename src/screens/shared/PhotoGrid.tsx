import { memo, useState } from 'react';
import { Tile, TileGrid, type TileShape } from '../../component/TileGrid';
import type { Photo } from '../../store/library/model/photo';
import { pageCaption, photoCaption } from '../../store/library/model/titles';
import { shapeFor, Thumbnail } from './Thumbnail';

interface TileEvents {
  onOpen(id: string): void;
  onToggle(id: string): void;
}

interface TileProps extends TileEvents {
  photo: Photo;
  width: number;
  shape: TileShape;
  /** Its number in a set. */
  page: number | undefined;
  /** Undefined while not selecting. */
  selected: boolean | undefined;
}

const PhotoTile = memo(function OnePhoto({
  photo,
  width,
  shape,
  page,
  selected,
  onOpen,
  onToggle,
}: TileProps) {
  const selecting = selected !== undefined;
  const tick = selected ? 'check-circle' : 'checkbox-blank-circle-outline';
  return (
    <Tile
      name={page ? `${photo.title}, page ${page}` : photo.title}
      width={width}
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      captions={[
        {
          text: page ? pageCaption(photo, page) : photoCaption(photo),
          before: selecting ? tick : undefined,
          after: photo.annotated && !selecting ? 'draw' : undefined,
        },
      ]}
      onPress={() => (selecting ? onToggle : onOpen)(photo.id)}
      onLongPress={() => onToggle(photo.id)}
    >
      <Thumbnail photo={photo} shape={shape} />
    </Tile>
  );
});

interface Props extends TileEvents {
  photos: Photo[];
  numbered: boolean;
  selection: ReadonlySet<string> | null;
}

export function PhotoGrid({ photos, numbered, selection, ...events }: Props) {
  // Chosen once, so that the tiles hold still when photos come, go or move.
  const [shape] = useState(() => shapeFor(photos));
  return (
    <TileGrid
      items={photos}
      captions={1}
      shape={shape}
      renderTile={(photo, width, index) => (
        <PhotoTile
          {...events}
          photo={photo}
          width={width}
          shape={shape}
          page={numbered ? index + 1 : undefined}
          selected={selection?.has(photo.id)}
        />
      )}
    />
  );
}
