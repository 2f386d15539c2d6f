import { useEffect, useState } from 'react';
import { EmptyState } from '../../component/EmptyState';
import { ToolButton } from '../../component/ToolButton';
import type { ScreenProps } from '../../navigation/routes';
import { sharePhotos } from '../../store/export/share';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAlbum, selectAlbumPhotos } from '../../store/library/librarySlice';
import { renameAlbum } from '../../store/library/manage';
import { isSet } from '../../store/library/model/album';
import { PhotoBrowser } from '../shared/PhotoBrowser';
import { RenameDialog } from '../shared/RenameDialog';
import { AlbumBar } from '../shared/TimeLapseBar';
import { SET_ICON } from '../shared/words';
import { DeleteAlbumDialog } from './DeleteAlbumDialog';

export function Album({
  navigation,
  route: {
    params: { albumId },
  },
}: ScreenProps<'Album'>) {
  const dispatch = useAppDispatch();
  const album = useAppSelector(state => selectAlbum(state, albumId));
  const photos = useAppSelector(state => selectAlbumPhotos(state, albumId));
  const deleting = useAppSelector(state => state.timeLapse.deleting.includes(albumId));
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = () => setDialog(null);

  useEffect(() => {
    if (!album) {
      navigation.goBack();
    }
  }, [album, navigation]);

  if (!album) {
    return null;
  }

  const disabled = photos.length === 0 || deleting;

  return (
    <PhotoBrowser
      // To album puts another album on this screen.
      key={albumId}
      title={album.title}
      photos={deleting ? [] : photos}
      album={album}
      toolbar={
        <>
          {!isSet(album) && (
            <ToolButton
              main
              label="Play"
              icon="play"
              disabled={disabled}
              onPress={() => navigation.navigate('Player', { albumId })}
            />
          )}
          <ToolButton
            main={isSet(album)}
            label="PDF"
            icon="file-document"
            disabled={disabled}
            onPress={() => navigation.navigate('PdfSheet', { albumId })}
          />
          <ToolButton
            label="Share"
            icon="share-variant"
            disabled={disabled}
            onPress={() => dispatch(sharePhotos(photos))}
          />
          <ToolButton
            label="Upload"
            icon="cloud-upload"
            disabled={disabled}
            onPress={() => navigation.navigate('UploadSheet', { albumId })}
          />
          <ToolButton
            label="Rename"
            icon="form-textbox"
            disabled={deleting}
            onPress={() => setDialog('rename')}
          />
          <ToolButton
            label="Delete"
            icon="delete"
            disabled={deleting}
            onPress={() => setDialog('delete')}
          />
        </>
      }
      otherwise={
        deleting ? (
          <EmptyState message="Deleting…" />
        ) : isSet(album) ? (
          <EmptyState
            icon={SET_ICON}
            message="This album has no pages. Select photos in Gallery and press To album."
          />
        ) : (
          <EmptyState icon="timelapse" message="This time lapse has no shots." />
        )
      }
    >
      {!isSet(album) && <AlbumBar album={album} kept={photos.length} />}
      {dialog === 'rename' && (
        <RenameDialog
          title={album.title}
          onRename={title => dispatch(renameAlbum(albumId, title))}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && <DeleteAlbumDialog album={album} onClose={closeDialog} />}
    </PhotoBrowser>
  );
}
