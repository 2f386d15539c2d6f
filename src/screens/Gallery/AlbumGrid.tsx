import { useMemo } from 'react';
import { Tile, type TileShape } from '../../component/Tile';
import { TileGrid } from '../../component/TileGrid';
import { useAppSelector } from '../../store/hooks';
import { asSections } from '../../store/lib/GridLayout';
import { selectAlbumPhotos } from '../../store/library/librarySlice';
import { isSet, type Album } from '../../store/library/model/album';
import { timeLapseCaption } from '../../store/library/model/titles';
import { shapeFor, Thumbnail } from '../shared/Thumbnail';
import { albumSummary } from '../shared/words';

interface TileProps {
  album: Album;
  shape: TileShape;
  onOpen(albumId: string): void;
}

function AlbumTile({ album, shape, onOpen }: TileProps) {
  const photos = useAppSelector(state => selectAlbumPhotos(state, album.id));
  const summary = albumSummary(album, photos.length);
  return (
    <Tile
      name={`${album.title}, ${summary.text}`}
      captions={[{ text: isSet(album) ? album.title : timeLapseCaption(album) }, summary]}
      onPress={() => onOpen(album.id)}
    >
      <Thumbnail photo={photos[0]} shape={shape} />
    </Tile>
  );
}

interface Props extends Pick<TileProps, 'onOpen'> {
  /** At least one, and all of one kind. */
  albums: Album[];
  subject: string;
}

export function AlbumGrid({ albums, subject, onOpen }: Props) {
  const shape = useAppSelector(state =>
    isSet(albums[0]!) ? shapeFor(albums, ({ id }) => selectAlbumPhotos(state, id)[0]) : 'wide',
  );
  const sections = useMemo(() => asSections(albums), [albums]);
  return (
    <TileGrid
      sections={sections}
      captions={2}
      shape={shape}
      subject={subject}
      renderTile={album => <AlbumTile album={album} shape={shape} onOpen={onOpen} />}
    />
  );
}
