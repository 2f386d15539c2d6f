import { memo } from 'react';
import { Tile, TileGrid } from '../../component/TileGrid';
import type { Photo } from '../../store/library/model/photo';
import { photoCaption } from '../../store/library/model/titles';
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
          text: photoCaption(photo),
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
