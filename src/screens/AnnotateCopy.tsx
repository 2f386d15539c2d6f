import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Button } from '../component/Button';
import { Dialog } from '../component/Dialog';
import { NoticeLayer } from '../component/Notice';
import { Screen, ScreenTitle } from '../component/Screen';
import { ToolButton } from '../component/ToolButton';
import type { ScreenProps } from '../navigation/routes';
import { savePicture } from '../store/gallery/capture';
import { selectPhoto } from '../store/gallery/gallerySlice';
import { usePhotoPicture } from '../store/gallery/hooks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { boardDiscarded, selectMarks } from '../store/marks/marksSlice';
import { MarkedStage, TextEntry, useIsTyping } from './shared/annotation';
import { GalleryNotice } from './shared/GalleryNotice';
import { UnreadablePhoto } from './shared/UnreadablePhoto';

export function AnnotateCopy({ navigation, route }: ScreenProps<'AnnotateCopy'>) {
  const dispatch = useAppDispatch();
  const original = useAppSelector(state => selectPhoto(state, route.params.photoId));
  const marked = useAppSelector(state => selectMarks(state, 'copy').length > 0);
  const typing = useIsTyping('copy');
  const { slot, error } = usePhotoPicture(original?.fileUri ?? '');
  const [saving, setSaving] = useState(false);
  const [copyId, setCopyId] = useState<string>();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(marked && !copyId, ({ data }) => setLeaving(data.action));

  useEffect(() => {
    if (copyId) {
      navigation.popTo('PhotoViewer', { photoId: copyId });
    }
  }, [copyId, navigation]);

  useEffect(
    () => () => {
      dispatch(boardDiscarded({ board: 'copy' }));
    },
    [dispatch],
  );

  const save = async () => {
    const picture = slot.hold();
    if (picture) {
      setSaving(true);
      const copy = await dispatch(savePicture(picture, 'copy', original?.sourceCameraId));
      setCopyId(copy?.id);
      setSaving(false);
    }
  };

  return (
    <Screen
      header={
        typing ? (
          <TextEntry board="copy" />
        ) : (
          <>
            <Button label="Back" tone="strip" icon="arrow-left" onPress={navigation.goBack} />
            <ScreenTitle>{`Copy of ${original?.title ?? ''}`}</ScreenTitle>
          </>
        )
      }
      toolbar={
        <ToolButton
          main
          label="Save copy"
          icon="content-save"
          disabled={!marked || saving}
          onPress={save}
        />
      }
    >
      <MarkedStage board="copy" name="Photo copy" picture={slot.shared} annotating>
        <NoticeLayer>
          <UnreadablePhoto error={error} />
          <GalleryNotice />
        </NoticeLayer>
      </MarkedStage>
      {leaving && (
        <Dialog
          title="Discard your marks?"
          message="This copy has not been saved."
          confirm={{
            label: 'Discard',
            tone: 'danger',
            onPress: () => navigation.dispatch(leaving),
          }}
          onCancel={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
}
