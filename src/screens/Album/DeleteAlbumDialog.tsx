import { Dialog } from '../../component/Dialog';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAlbumPhotos, selectAlbums } from '../../store/library/librarySlice';
import { countInOtherAlbums, isTimeLapse, type Album } from '../../store/library/model/album';
import { albumDeleteRequested } from '../../store/timelapse/timeLapseSlice';
import { useUnsentWarning } from '../shared/useUnsentWarning';
import { alsoTakes, counted, sentences, STOPS_FIRST } from '../shared/words';

export function DeleteAlbumDialog({ album, onClose }: { album: Album; onClose(): void }) {
  const dispatch = useAppDispatch();
  const photos = useAppSelector(state => selectAlbumPhotos(state, album.id));
  const elsewhere = countInOtherAlbums(photos, useAppSelector(selectAlbums), [album.id]);
  const { known, warning } = useUnsentWarning(photos);
  const any = photos.length > 0;

  const remove = (withPhotos: boolean) => () => {
    onClose();
    dispatch(albumDeleteRequested({ id: album.id, withPhotos }));
  };
  const question = sentences(
    isTimeLapse(album) && album.state === 'running' && STOPS_FIRST,
    any && `Its ${counted(photos.length, 'photo')} can stay under All, or be deleted for good.`,
  );

  return (
    <Dialog
      title="Delete this album?"
      message={question}
      warning={sentences(alsoTakes(elsewhere), warning)}
      other={any ? { label: 'Keep photos', onPress: remove(false) } : undefined}
      confirm={{
        label: any ? 'Delete photos' : 'Delete',
        tone: 'danger',
        disabled: !known,
        onPress: remove(any),
      }}
      onCancel={onClose}
    />
  );
}
