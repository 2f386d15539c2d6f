import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Dialog } from '../component/Dialog';
import { NoticeLayer } from '../component/Notice';
import { BackButton, Screen, ScreenTitle } from '../component/Screen';
import { ToolButton } from '../component/ToolButton';
import type { ScreenProps } from '../navigation/routes';
import { saveCopy } from '../store/capture/capture';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { usePhotoPicture } from '../store/library/hooks';
import { selectPhoto } from '../store/library/librarySlice';
import type { Photo } from '../store/library/model/photo';
import {
  boardDiscarded,
  photoShown,
  selectMarksUnsaved,
  typingEnded,
} from '../store/marks/marksSlice';
import { MarkedStage, TextEntry, useIsTyping } from './shared/annotation';
import { Notices } from './shared/Notices';
import { SavedCard } from './shared/SavedCard';
import { UnreadablePhoto } from './shared/UnreadablePhoto';

export function AnnotateCopy({ navigation, route }: ScreenProps<'AnnotateCopy'>) {
  const { photoId, albumId } = route.params;
  const dispatch = useAppDispatch();
  const original = useAppSelector(state => selectPhoto(state, photoId));
  const unsaved = useAppSelector(state => selectMarksUnsaved(state, 'copy'));
  const typing = useIsTyping('copy');
  const { slot, error } = usePhotoPicture(original?.fileUri ?? '');
  const marking = useRef(false);
  const onMarking = useCallback((now: boolean) => (marking.current = now), []);
  const [saving, setSaving] = useState(false);
  const [copy, setCopy] = useState<Photo | null>(null);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  // Marks that were made during the save are not in the copy, so the screen stays open with them.
  const finish = useEffectEvent(({ id }: Photo) => {
    if (!unsaved && !marking.current && !typing) {
      navigation.popTo('PhotoViewer', albumId ? { photoId, albumId, copyId: id } : { photoId: id });
    }
  });
  useEffect(() => {
    if (copy) {
      finish(copy);
    }
  }, [copy]);

  useLayoutEffect(() => {
    dispatch(photoShown(photoId));
    return () => {
      // A screen that has thrown is unmounted too, but its route stays, and so do its marks.
      if (!navigation.getState().routes.some(({ key }) => key === route.key)) {
        dispatch(boardDiscarded({ board: 'copy' }));
      }
    };
  }, [dispatch, navigation, photoId, route.key]);

  const save = async () => {
    const picture = original && slot.hold();
    if (picture) {
      dispatch(typingEnded({ board: 'copy' }));
      setSaving(true);
      setCopy(await dispatch(saveCopy(picture, original)));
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
            <BackButton onPress={navigation.goBack} />
            <ScreenTitle>{`Copy of ${original?.title ?? ''}`}</ScreenTitle>
          </>
        )
      }
      toolbar={
        <ToolButton
          main
          label="Save copy"
          icon="content-save"
          disabled={!unsaved || saving}
          onPress={save}
        />
      }
    >
      <MarkedStage
        board="copy"
        name="Photo copy"
        picture={slot.shared}
        annotating
        onMarking={onMarking}
      >
        {copy && <SavedCard key={copy.id} photo={copy} />}
        <NoticeLayer>
          <UnreadablePhoto error={error} />
          <Notices />
        </NoticeLayer>
      </MarkedStage>
      {leaving && (
        <Dialog
          title="Discard your marks?"
          message={
            copy
              ? 'Those made since the last save are in no copy.'
              : 'This copy has not been saved.'
          }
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
