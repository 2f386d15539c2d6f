import { EmptyState } from '../../component/EmptyState';
import { Tile, TileGrid } from '../../component/TileGrid';
import { useAppSelector } from '../../store/hooks';
import { selectAlbums, selectAlbumPhotos } from '../../store/library/librarySlice';
import { isTimeLapse, type TimeLapse } from '../../store/library/model/album';
import { albumCaption } from '../../store/library/model/titles';
import { Thumbnail } from '../shared/Thumbnail';
import { ALBUM_STATES, counted } from '../shared/words';

interface Props {
  onOpen(albumId: string): void;
}

function AlbumTile({ album, width, onOpen }: Props & { album: TimeLapse; width: number }) {
  const shots = useAppSelector(state => selectAlbumPhotos(state, album.id));
  const { word, icon } = ALBUM_STATES[album.state];
  const summary = `${word}, ${counted(shots.length, 'shot')}`;
  return (
    <Tile
      name={`${album.title}, ${summary}`}
      width={width}
      captions={[{ text: albumCaption(album) }, { text: summary, before: icon }]}
      onPress={() => onOpen(album.id)}
    >
      <Thumbnail photo={shots[0]} />
    </Tile>
  );
}

export function AlbumGrid({ onOpen }: Props) {
  const albums = useAppSelector(selectAlbums).filter(isTimeLapse);
  return albums.length === 0 ? (
    <EmptyState icon="timelapse" message="No time lapses yet. Start one from Live View." />
  ) : (
    <TileGrid
      items={albums}
      captions={2}
      renderTile={(album, width) => <AlbumTile album={album} width={width} onOpen={onOpen} />}
    />
  );
}
