import { useEffect, useState } from 'react';
import { Button } from '../../component/Button';
import { Label } from '../../component/Label';
import { NoticeLayer } from '../../component/Notice';
import { Screen, ScreenTitle } from '../../component/Screen';
import { Stage } from '../../component/stage/Stage';
import { ToolButton } from '../../component/ToolButton';
import type { ScreenProps } from '../../navigation/routes';
import { selectAlbum, selectPhotos, selectShots } from '../../store/gallery/gallerySlice';
import { usePhotoPicture } from '../../store/gallery/hooks';
import { sharePhotos } from '../../store/gallery/manage';
import { useAppDispatch, useAppSelector, useViewServices } from '../../store/hooks';
import type { Photo } from '../../store/model/photos/photo';
import { STRIP_TEXT_SCALE } from '../../theme';
import { DeleteDialog } from '../shared/DeleteDialog';
import { GalleryNotice } from '../shared/GalleryNotice';
import { UnreadablePhoto } from '../shared/UnreadablePhoto';
import { useIsShowing } from '../shared/useIsShowing';
import { RenameDialog } from './RenameDialog';

type Props = ScreenProps<'PhotoViewer'>;

/** When the photo is deleted, the one that takes its place is shown; after the last, the grid. */
export function PhotoViewer({ navigation, route }: Props) {
  const { albumId } = route.params;
  const photos = useAppSelector(state =>
    albumId ? selectShots(state, albumId) : selectPhotos(state),
  );
  const found = photos.findIndex(({ id }) => id === route.params.photoId);
  const [lastFound, setLastFound] = useState(found);
  if (found >= 0 && found !== lastFound) {
    setLastFound(found);
  }
  const index = found >= 0 ? found : Math.min(lastFound, photos.length - 1);
  const photo = photos[index];

  useEffect(() => {
    if (!photo) {
      navigation.goBack();
    } else if (found < 0) {
      navigation.setParams({ photoId: photo.id });
    }
  }, [found, navigation, photo]);

  return (
    photo && (
      <Viewer
        from={
          navigation.getState().routes.some(({ name }) => name === 'Album') ? 'Album' : 'Gallery'
        }
        navigation={navigation}
        photos={photos}
        index={index}
        photo={photo}
      />
    )
  );
}

interface ViewerProps extends Pick<Props, 'navigation'> {
  from: string;
  photos: Photo[];
  index: number;
  photo: Photo;
}

function Viewer({ from, navigation, photos, index, photo }: ViewerProps) {
  const dispatch = useAppDispatch();
  const { fonts } = useViewServices();
  const showing = useIsShowing();
  const album = useAppSelector(state => selectAlbum(state, photo.albumId));
  const { slot, error } = usePhotoPicture(photo.fileUri);
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = () => setDialog(null);

  const turn = (step: number) => {
    const next = photos[index + step];
    if (next) {
      navigation.setParams({ photoId: next.id });
    }
  };

  return (
    <Screen
      header={
        <>
          <Button label={from} tone="strip" icon="arrow-left" onPress={navigation.goBack} />
          <ScreenTitle>{photo.title}</ScreenTitle>
          <ToolButton
            small
            label="Previous"
            icon="chevron-left"
            disabled={index === 0}
            onPress={() => turn(-1)}
          />
          <Label color="onStrip" maxFontSizeMultiplier={STRIP_TEXT_SCALE}>
            {index + 1} of {photos.length}
          </Label>
          <ToolButton
            small
            label="Next"
            icon="chevron-right"
            disabled={index === photos.length - 1}
            onPress={() => turn(1)}
          />
        </>
      }
      toolbar={
        <>
          {album && (
            <ToolButton
              label="Play"
              icon="play"
              onPress={() => navigation.navigate('Player', { albumId: album.id })}
            />
          )}
          <ToolButton
            label="Annotate"
            icon="draw"
            disabled={error !== null}
            onPress={() => navigation.navigate('AnnotateCopy', { photoId: photo.id })}
          />
          <ToolButton label="Rename" icon="form-textbox" onPress={() => setDialog('rename')} />
          <ToolButton
            main
            label="Share"
            icon="share-variant"
            onPress={() => dispatch(sharePhotos([photo]))}
          />
          <ToolButton
            label="Upload"
            icon="cloud-upload"
            onPress={() => navigation.navigate('UploadSheet', { photoIds: [photo.id] })}
          />
          <ToolButton label="Delete" icon="delete" onPress={() => setDialog('delete')} />
        </>
      }
    >
      <Stage
        name={photo.title}
        picture={slot.shared}
        pictureKey={photo.id}
        fonts={fonts}
        hidden={!showing}
        onSwipe={turn}
      >
        <NoticeLayer>
          <UnreadablePhoto error={error} />
          <GalleryNotice />
        </NoticeLayer>
      </Stage>
      {dialog === 'rename' && <RenameDialog photo={photo} onClose={closeDialog} />}
      {dialog === 'delete' && <DeleteDialog photos={[photo]} onClose={closeDialog} />}
    </Screen>
  );
}
