import { useEffect, useState } from 'react';
import { Dialog } from '../component/Dialog';
import { EmptyState } from '../component/EmptyState';
import { ToolButton } from '../component/ToolButton';
import type { ScreenProps } from '../navigation/routes';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectTimeLapse, selectAlbumPhotos } from '../store/library/librarySlice';
import { albumDeleteRequested } from '../store/timelapse/timeLapseSlice';
import { PhotoBrowser } from './shared/PhotoBrowser';
import { AlbumBar } from './shared/TimeLapseBar';
import { useUnsentWarning } from './shared/useUnsentWarning';
import { counted } from './shared/words';

export function Album({
  navigation,
  route: {
    params: { albumId },
  },
}: ScreenProps<'Album'>) {
  const dispatch = useAppDispatch();
  const album = useAppSelector(state => selectTimeLapse(state, albumId));
  const shots = useAppSelector(state => selectAlbumPhotos(state, albumId));
  const deleting = useAppSelector(state => state.timeLapse.deleting.includes(albumId));
  const { known, warning } = useUnsentWarning(shots);
  const [asking, setAsking] = useState(false);

  useEffect(() => {
    if (!album) {
      navigation.goBack();
    }
  }, [album, navigation]);

  if (!album) {
    return null;
  }

  const remove = (withPhotos: boolean) => () => {
    setAsking(false);
    dispatch(albumDeleteRequested({ id: albumId, withPhotos }));
  };
  const disabled = shots.length === 0 || deleting;
  const question = [
    album.state === 'running' && 'The time lapse stops first.',
    shots.length > 0 &&
      `Its ${counted(shots.length, 'photo')} can stay under All, or be deleted for good.`,
  ];

  return (
    <PhotoBrowser
      title={album.title}
      photos={deleting ? [] : shots}
      albumId={albumId}
      toolbar={
        <>
          <ToolButton
            main
            label="Play"
            icon="play"
            disabled={disabled}
            onPress={() => navigation.navigate('Player', { albumId })}
          />
          <ToolButton
            label="Upload"
            icon="cloud-upload"
            disabled={disabled}
            onPress={() => navigation.navigate('UploadSheet', { albumId })}
          />
          <ToolButton
            label="Delete"
            icon="delete"
            disabled={deleting}
            onPress={() => setAsking(true)}
          />
        </>
      }
      otherwise={
        deleting ? (
          <EmptyState message="Deleting…" />
        ) : (
          <EmptyState icon="timelapse" message="This time lapse has no shots." />
        )
      }
    >
      <AlbumBar album={album} kept={shots.length} />
      {asking && (
        <Dialog
          title="Delete this album?"
          message={question.filter(Boolean).join(' ')}
          warning={warning}
          other={shots.length > 0 ? { label: 'Keep photos', onPress: remove(false) } : undefined}
          confirm={{
            label: shots.length > 0 ? 'Delete photos' : 'Delete',
            tone: 'danger',
            disabled: !known,
            onPress: remove(shots.length > 0),
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </PhotoBrowser>
  );
}
