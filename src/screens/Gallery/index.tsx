import { useCallback, useState } from 'react';
import { Button } from '../../component/Button';
import { EmptyState } from '../../component/EmptyState';
import { NoticeLayer } from '../../component/Notice';
import { Screen, ScreenTitle } from '../../component/Screen';
import { ToolButton } from '../../component/ToolButton';
import { useAndroidBack } from '../../component/useAndroidBack';
import type { ScreenProps } from '../../navigation/routes';
import { selectPhotos } from '../../store/gallery/gallerySlice';
import { openLibrary, sharePhotos } from '../../store/gallery/manage';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { DeleteDialog } from '../shared/DeleteDialog';
import { GalleryNotice } from '../shared/GalleryNotice';
import { PhotoGrid } from './PhotoGrid';

function toggled(selection: ReadonlySet<string> | null, id: string): ReadonlySet<string> {
  const next = new Set(selection);
  if (!next.delete(id)) {
    next.add(id);
  }
  return next;
}

export function Gallery({ navigation }: ScreenProps<'Gallery'>) {
  const dispatch = useAppDispatch();
  const photos = useAppSelector(selectPhotos);
  const status = useAppSelector(state => state.gallery.status);
  const openError = useAppSelector(state => state.gallery.openError);
  const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);
  const [deleting, setDeleting] = useState(false);

  const selected = selection ? photos.filter(photo => selection.has(photo.id)) : [];
  const endSelecting = () => setSelection(null);
  const toggle = useCallback((id: string) => setSelection(now => toggled(now, id)), []);
  const open = useCallback(
    (photoId: string) => navigation.navigate('PhotoViewer', { photoId }),
    [navigation],
  );

  useAndroidBack(selection !== null, endSelecting);

  return (
    <Screen
      header={
        selection ? (
          <>
            <Button label="Done" tone="key" icon="check-bold" onPress={endSelecting} />
            <ScreenTitle>{`${selected.length} selected`}</ScreenTitle>
          </>
        ) : (
          <>
            <Button label="Back" tone="strip" icon="arrow-left" onPress={navigation.goBack} />
            <ScreenTitle>Gallery</ScreenTitle>
            {photos.length > 0 && (
              <Button
                label="Select"
                tone="strip"
                icon="check-circle-outline"
                onPress={() => setSelection(new Set())}
              />
            )}
          </>
        )
      }
      toolbar={
        selection && (
          <>
            <ToolButton
              main
              label="Share"
              icon="share-variant"
              disabled={selected.length === 0}
              onPress={() => dispatch(sharePhotos(selected))}
            />
            <ToolButton
              label="Delete"
              icon="delete"
              disabled={selected.length === 0}
              onPress={() => setDeleting(true)}
            />
          </>
        )
      }
    >
      {status === 'opening' ? (
        <EmptyState message="Opening Gallery…" />
      ) : status === 'failed' ? (
        <EmptyState icon="alert" message={`Gallery could not be opened. ${openError}`}>
          <Button label="Retry" icon="refresh" onPress={() => dispatch(openLibrary())} />
        </EmptyState>
      ) : photos.length === 0 ? (
        <EmptyState icon="image-multiple" message="No images yet. Capture from Live View." />
      ) : (
        <PhotoGrid photos={photos} selection={selection} onOpen={open} onToggle={toggle} />
      )}
      <NoticeLayer>
        <GalleryNotice />
      </NoticeLayer>
      {deleting && (
        <DeleteDialog
          photos={selected}
          onClose={confirmed => {
            setDeleting(false);
            if (confirmed) {
              endSelecting();
            }
          }}
        />
      )}
    </Screen>
  );
}
