import { EmptyState } from '../../component/EmptyState';
import { Tile, TileGrid, type TileShape } from '../../component/TileGrid';
import { useAppSelector } from '../../store/hooks';
import { selectAlbumPhotos, selectAlbums } from '../../store/library/librarySlice';
import { isSet, type Album } from '../../store/library/model/album';
import { albumCaption } from '../../store/library/model/titles';
import { shapeFor, Thumbnail } from '../shared/Thumbnail';
import { ALBUM_STATES, counted, SET_ICON } from '../shared/words';

const EMPTY = {
  set: {
    icon: SET_ICON,
    message: 'No albums yet. Scan from Live View, or select photos under All and press To album.',
  },
  timelapse: { icon: 'timelapse', message: 'No time lapses yet. Start one from Live View.' },
} as const;

interface TileProps {
  album: Album;
  width: number;
  shape: TileShape;
  onOpen(albumId: string): void;
}

function summaryOf(album: Album, count: number) {
  if (isSet(album)) {
    return { text: counted(count, 'page'), before: SET_ICON };
  }
  const { word, icon } = ALBUM_STATES[album.state];
  return { text: `${word}, ${counted(count, 'shot')}`, before: icon };
}

function AlbumTile({ album, width, shape, onOpen }: TileProps) {
  const photos = useAppSelector(state => selectAlbumPhotos(state, album.id));
  const summary = summaryOf(album, photos.length);
  return (
    <Tile
      name={`${album.title}, ${summary.text}`}
      width={width}
      captions={[{ text: albumCaption(album) }, summary]}
      onPress={() => onOpen(album.id)}
    >
      <Thumbnail photo={photos[0]} shape={shape} />
    </Tile>
  );
}

export function AlbumGrid({ kind, onOpen }: Pick<TileProps, 'onOpen'> & { kind: Album['kind'] }) {
  const albums = useAppSelector(selectAlbums).filter(album => album.kind === kind);
  const shape = useAppSelector(state =>
    kind === 'set'
      ? shapeFor(albums.flatMap(({ id }) => selectAlbumPhotos(state, id)[0] ?? []))
      : 'wide',
  );
  return albums.length === 0 ? (
    <EmptyState {...EMPTY[kind]} />
  ) : (
    <TileGrid
      items={albums}
      captions={2}
      shape={shape}
      renderTile={(album, width) => (
        <AlbumTile album={album} width={width} shape={shape} onOpen={onOpen} />
      )}
    />
  );
}
